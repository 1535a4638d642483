import { checkText, LIMITS } from '@receipt-splitting/core';
import { errorText } from '@receipt-splitting/words';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { Attempt } from '../../hooks/useAttempt';
import { useWords } from '../../hooks/useWords';
import { KEYS, read, write } from '../../platform/storage';
import { PillButton } from './PillButton';

interface Props {
  /** Without it, the field starts with the name that was last given on this device. */
  initial?: string;
  autofocus: boolean;
  submitLabel: string;
  attempt: Attempt;
  offline: boolean;
  onSubmit: (name: string) => void;
}

export function NameForm(props: Props): VNode {
  const { initial, autofocus, attempt } = props;
  const words = useWords();
  const field = useRef<HTMLInputElement>(null);

  useLayoutEffect(() => {
    const input = field.current!;
    // Someone may have started typing before the script arrived.
    if (input.value) return;
    input.value = initial ?? read(KEYS.name) ?? '';
    if (!autofocus) return;
    input.focus();
    input.select();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only an untouched field is filled
  }, []);

  function submit(event: Event): void {
    event.preventDefault();
    const name = checkText(field.current!.value, LIMITS.displayName);
    if (!name.ok) {
      attempt.setError(errorText(words, name));
      return field.current!.focus();
    }
    write(KEYS.name, name.text);
    props.onSubmit(name.text);
  }

  return (
    <form noValidate onSubmit={submit} class="flex flex-col">
      <label for="name" class="mb-1.5 text-small font-semibold">
        {words.say('guest.join.name')}
      </label>
      <input
        ref={field}
        id="name"
        dir="auto"
        autofocus={autofocus}
        autocomplete="given-name"
        autocapitalize="words"
        spellcheck={false}
        enterkeyhint="go"
        aria-required="true"
        aria-invalid={!!attempt.error}
        aria-describedby="name-error"
        onInput={() => attempt.setError(null)}
        class={`min-h-14 w-full rounded-card border bg-card px-4 !outline-2 !-outline-offset-1 ${attempt.error ? 'border-danger !outline-danger' : 'border-field'}`}
      />
      <div id="name-error" class="min-h-8 py-1.5 text-small text-danger">
        {attempt.error && <p role="alert">{attempt.error}</p>}
      </div>
      <PillButton label={props.submitLabel} loading={attempt.busy} disabled={props.offline} />
    </form>
  );
}
