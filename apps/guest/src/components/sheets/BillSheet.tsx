import { breakdownOf } from '@receipt-splitting/client/table';
import type { VNode } from 'preact';
import { useCallback } from 'preact/hooks';
import { useWords } from '../../hooks/useWords';
import { Sheet } from '../common/Sheet';
import { ItemDetails } from './ItemDetails';
import { LeaveQuestion, RenameForm } from './OwnEntry';
import { PersonDetails } from './PersonDetails';
import type { BillProps } from '../bill/billProps';

/** What the sheet shows, and the item or person that it is about. */
export interface Topic {
  kind: 'item' | 'person' | 'rename' | 'leave';
  id: string;
}

interface Props extends BillProps {
  topic: Topic;
  onChange: (topic: Topic | null) => void;
}

/** The bill's one sheet. It closes when what it is about leaves the bill. */
export function BillSheet({
  topic: { kind, id },
  bill,
  rows,
  alerts,
  state,
  live,
  onChange,
}: Props): VNode | null {
  const words = useWords();
  const close = useCallback(() => onChange(null), [onChange]);
  const { offline } = state;
  const sheet = (label: string, content: VNode): VNode => (
    <Sheet label={label} onClose={close}>
      {content}
    </Sheet>
  );

  if (kind === 'item') {
    const row = rows.find((one) => one.id === id);
    const held = offline || state.slowItemIds.has(id);
    return row
      ? sheet(
          row.name,
          <ItemDetails
            row={row}
            alert={alerts.get(id)}
            held={held}
            unsaved={state.unsavedItemIds.has(id)}
            live={live}
          />,
        )
      : null;
  }
  if (kind === 'person') {
    const breakdown = breakdownOf(bill, id, words);
    return (
      breakdown &&
      sheet(
        words.say('guest.breakdown.label', { name: breakdown.person.name }),
        <PersonDetails
          bill={bill}
          breakdown={breakdown}
          live={live}
          offline={offline}
          onAsk={(next) => onChange({ kind: next, id })}
        />,
      )
    );
  }
  if (id !== bill.viewerId) return null;
  const Content = kind === 'rename' ? RenameForm : LeaveQuestion;
  return sheet(
    words.say(`breakdown.${kind}`),
    <Content bill={bill} participantId={id} live={live} offline={offline} onDone={close} />,
  );
}
