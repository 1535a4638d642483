import { noticeOf, personRow, totalFor } from '@receipt-splitting/client/table';
import { isolateName } from '@receipt-splitting/core';
import type { Key } from '@receipt-splitting/words';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useWords } from '../../hooks/useWords';
import { KEYS, read, write } from '../../platform/storage';
import { Note } from '../common/Note';
import { PillButton } from '../common/PillButton';
import { OfflineBanner } from './OfflineBanner';
import { PaidChip } from './PaidChip';
import type { BillProps } from './billProps';

interface Props extends BillProps {
  storageBlocked: boolean;
  onOpen: (participantId: string) => void;
}

/** A note that stays away once it is dismissed, on later visits too. */
function OnceNote({ shareCode, text }: { shareCode: string; text: string }): VNode | null {
  const [told, setTold] = useState(() => read(KEYS.told(shareCode)));
  if (told === text) return null;
  const dismiss = (): void => {
    write(KEYS.told(shareCode), text);
    setTold(text);
  };
  return (
    <Note role="status" tone="calm" onDismiss={dismiss}>
      {text}
    </Note>
  );
}

function TotalBar({ bill, rows, alerts, state, onOpen }: Props): VNode | null {
  const words = useWords();
  const total = totalFor(bill, bill.viewerId, words);
  const viewer = personRow(bill, bill.viewerId, words);
  if (!total || !viewer) return null;

  // The row that says so may be far off the screen.
  const naming = (key: Key, ids: { has(id: string): boolean }): string | false => {
    const names = rows.filter(({ id }) => ids.has(id)).map(({ name }) => isolateName(name));
    return names.length > 0 && words.say(key, { items: words.list(names) });
  };
  const warning =
    naming('guest.bill.notSavedYet', state.unsavedItemIds) ||
    (bill.status === 'open' && naming('guest.bill.checkTaps', alerts));
  const party =
    viewer.standing === 'covered'
      ? viewer.note
      : viewer.amount !== total.amount &&
        words.say('guest.bill.withOthers', { amount: viewer.amount });

  return (
    <div class="total-bar">
      {bill.status === 'open' && total.switches.length > 0 && (
        <p role="status" class="mb-2 text-caption text-accent">
          {total.switches.join(' ')}
        </p>
      )}
      <div class="flex flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <p role="status" aria-atomic="true" class="flex-1">
          <span class="flex min-h-5 flex-wrap items-center gap-x-2">
            <span class="section-label">{total.label}</span>{' '}
            {viewer.standing === 'paid' && <PaidChip />}
          </span>{' '}
          <span class="large-amount" data-long={total.amount.length > 11 || undefined}>
            {total.amount}
          </span>
        </p>
        <PillButton
          label={words.say('breakdown.title')}
          variant="compact"
          onPress={() => onOpen(viewer.id)}
        />
      </div>
      {party && <p class="text-caption">{party}</p>}
      <p
        class={`min-h-4 text-caption ${warning ? 'line-clamp-2 text-warning' : 'hides-when-tight text-muted'}`}
      >
        {warning || total.caveat}
      </p>
    </div>
  );
}

/** All that comes and goes while people claim. It grows upwards, and so moves no row. */
export function BillFooter(props: Props): VNode {
  const { bill, state, storageBlocked } = props;
  const words = useWords();
  const news =
    bill.viewerId &&
    (noticeOf(bill, words) ??
      (storageBlocked && bill.status === 'open' && words.say('guest.forgetful')));
  return (
    <>
      <div class="footer-notes">
        {state.offline ? (
          <OfflineBanner />
        ) : (
          news && <OnceNote shareCode={bill.shareCode} text={news} />
        )}
      </div>
      <TotalBar {...props} />
    </>
  );
}
