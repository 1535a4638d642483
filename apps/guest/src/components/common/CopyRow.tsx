import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { useWords } from '../../hooks/useWords';
import { copyText } from '../../platform/clipboard';
import { Icon } from './Icon';

const CONFIRMATION_MS = 2000;

interface Props {
  label: string;
  shown: string;
  /** What goes to the clipboard: an amount goes without its currency sign. */
  text: string;
  buttonLabel: string;
  isAmount?: boolean;
}

export function CopyRow({ label, shown, text, buttonLabel, isAmount }: Props): VNode {
  const words = useWords();
  const holder = useRef<HTMLElement>(null);
  const [outcome, setOutcome] = useState<'copied' | 'selected' | null>(null);
  const copied = outcome === 'copied';

  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setOutcome(null), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  async function copy(): Promise<void> {
    if (holder.current) setOutcome((await copyText(text, holder.current)) ? 'copied' : 'selected');
  }

  return (
    <div class="flex flex-wrap items-center gap-x-3 py-2.5">
      <p class="flex-1 basis-[7rem]">
        <span class="block text-caption text-muted">{label}</span>
        <bdi
          ref={holder}
          class={`select-all ${isAmount ? 'large-amount text-accent' : 'font-semibold'}`}
          data-long={shown.length > 10 || undefined}
        >
          {shown}
        </bdi>
      </p>
      <button
        type="button"
        aria-label={buttonLabel}
        onClick={() => void copy()}
        class="pressable flex min-h-11 items-center gap-1.5 rounded-full bg-tint px-4 text-small font-semibold text-accent"
      >
        <Icon name={copied ? 'check' : 'copy'} class="size-4" />
        {words.say(copied ? 'guest.copy.done' : 'guest.copy.action')}
      </button>
      <span
        role="status"
        class={outcome === 'selected' ? 'w-full text-caption text-muted' : 'sr-only'}
      >
        {copied && words.say('guest.copy.done')}
        {outcome === 'selected' && words.say('guest.copy.selected')}
      </span>
    </div>
  );
}
