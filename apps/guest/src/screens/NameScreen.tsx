import type { LiveBill, LiveState } from '@receipt-splitting/client';
import { checkText, LIMITS, type BillView } from '@receipt-splitting/core';
import { errorText } from '@receipt-splitting/words';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { hostLine } from '../components/bill/hostLine';
import { OfflineBanner } from '../components/bill/OfflineBanner';
import { ReceiptPicture } from '../components/bill/ReceiptPicture';
import { Frame } from '../components/common/Frame';
import { Note } from '../components/common/Note';
import { PillButton } from '../components/common/PillButton';
import { useWords } from '../hooks/useWords';

interface Props {
  bill: BillView;
  state: LiveState;
  locale: string;
  onJoin: LiveBill['join'];
}

export function NameScreen({ bill, state, locale, onJoin }: Props): VNode {
  const words = useWords();
  const field = useRef<HTMLInputElement>(null);
  const [error, setError] = useState<string | null>(null);
  const [joining, setJoining] = useState(false);
  useLayoutEffect(() => field.current?.focus(), []);

  async function submit(event: Event): Promise<void> {
    event.preventDefault();
    const name = checkText(field.current?.value ?? '', LIMITS.displayName);
    if (!name.ok) {
      setError(errorText(words, name));
      return field.current?.focus();
    }
    setJoining(true);
    const outcome = await onJoin(name.text);
    setJoining(false);
    if (!outcome.ok) setError(outcome.error.message);
  }

  return (
    <Frame title={bill.title} subtitle={hostLine(bill, locale)}>
      <OfflineBanner offline={state.offline} />
      {bill.notice ? (
        <div role="alert">
          <Note tone="warning">
            The host removed you from this bill. Join again, unless you had joined twice.
          </Note>
        </div>
      ) : (
        <ReceiptPicture />
      )}
      <div class="text-balance px-2 text-center">
        <h2 class="text-title font-semibold">Pay for what you had</h2>
        <p class="mt-1 text-small text-muted">
          Tap your items and see your share, with tax and tip.
        </p>
      </div>
      <form noValidate onSubmit={(event) => void submit(event)} class="mt-2 flex flex-col px-2">
        <label for="name" class="mb-1.5 text-small font-semibold">
          Your name
        </label>
        <input
          ref={field}
          id="name"
          dir="auto"
          autofocus
          autocomplete="given-name"
          autocapitalize="words"
          spellcheck={false}
          enterkeyhint="go"
          aria-required="true"
          aria-invalid={!!error}
          aria-describedby="name-error"
          onInput={() => setError(null)}
          class={`min-h-14 w-full rounded-card border bg-card px-4 !outline-2 !-outline-offset-1 ${error ? 'border-danger !outline-danger' : 'border-field'}`}
        />
        <div id="name-error" class="min-h-8 py-1.5 text-small text-danger">
          {error && <p role="alert">{error}</p>}
        </div>
        <PillButton label="Join the bill" loading={joining} disabled={state.offline} />
        <p class="mt-4 text-center text-caption text-muted">No app or account needed.</p>
        <a
          href={`receipt-splitting://bills/${bill.shareCode}`}
          class="flex min-h-11 items-center self-center px-3 text-small font-semibold text-accent"
        >
          Open in the app
        </a>
      </form>
    </Frame>
  );
}
