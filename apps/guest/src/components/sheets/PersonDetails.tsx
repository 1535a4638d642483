import type { LiveBill } from '@receipt-splitting/client';
import {
  allows,
  payerAction,
  type AmountLine,
  type Breakdown,
} from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../hooks/useWords';
import { PaymentCard } from '../bill/PaymentCard';
import { Avatar } from '../common/Avatar';
import { Note } from '../common/Note';
import { PillButton } from '../common/PillButton';

function Lines({ label, lines }: { label: string; lines: AmountLine[] }): VNode | null {
  if (lines.length === 0) return null;
  return (
    <ul aria-label={label} class="amount-lines">
      {lines.map((line) => (
        <li key={line.key}>
          <span>
            {line.label} <small>{line.detail}</small>
          </span>{' '}
          <b>{line.amount}</b>
        </li>
      ))}
    </ul>
  );
}

interface Props {
  bill: BillView;
  breakdown: Breakdown;
  live: LiveBill;
  offline: boolean;
  onAsk: (kind: 'rename' | 'leave') => void;
}

function Actions({ bill, breakdown: { person }, live, offline, onAsk }: Props): VNode {
  const words = useWords();
  const attempt = useAttempt(offline);
  const payer = payerAction(bill, person.id, words);
  const participantId = person.id;
  const mayRename = allows(bill, { type: 'rename', participantId, displayName: person.stem });
  return (
    <div class="flex flex-wrap gap-2 *:flex-auto print:hidden">
      {attempt.error && (
        <Note role="alert" tone="warning">
          {attempt.error}
        </Note>
      )}
      {payer && (
        <PillButton
          label={payer.label}
          variant="quiet"
          loading={attempt.busy}
          disabled={offline}
          onPress={() => void attempt.make(() => live.run(payer.command))}
        />
      )}
      <PillButton label={words.say('breakdown.print')} variant="quiet" onPress={() => print()} />
      {mayRename && (
        <PillButton
          label={words.say('breakdown.rename')}
          variant="quiet"
          onPress={() => onAsk('rename')}
        />
      )}
      {allows(bill, { type: 'removePerson', participantId }) && (
        <PillButton
          label={words.say('breakdown.leave')}
          variant="quiet"
          onPress={() => onAsk('leave')}
        />
      )}
    </div>
  );
}

/** One person's breakdown. On paper it is their record of the bill. */
export function PersonDetails(props: Props): VNode {
  const words = useWords();
  const { person, date, items, charges, total, settling, payment, caveat } = props.breakdown;
  const totalLine = {
    key: 'total',
    label: words.say('breakdown.total'),
    detail: null,
    amount: total,
  };
  return (
    <div class="flex flex-col gap-3">
      <div class="flex flex-wrap items-center gap-x-4 pr-8">
        <Avatar person={person} size="large" />
        <div>
          <h2 class="text-small text-muted">
            {person.isViewer ? words.say('table.you', { name: person.name }) : person.name}
          </h2>
          <p class="large-amount text-accent" data-long={total.length > 10 || undefined}>
            {total}
          </p>
        </div>
      </div>
      <p class="text-small text-muted">
        <bdi>{props.bill.title}</bdi> · {date}
      </p>
      <div class="divide-y divide-divider rounded-card border border-divider px-4">
        {items.length > 0 ? (
          <>
            <Lines label={words.say('guest.bill.items')} lines={items} />
            <Lines label={words.say('guest.breakdown.charges')} lines={charges} />
            <Lines label={totalLine.label} lines={[totalLine]} />
          </>
        ) : (
          !person.withdrawn && (
            <p class="py-6 text-center text-small text-muted">
              {words.say('guest.breakdown.nothing')}
            </p>
          )
        )}
        <Lines label={words.say('guest.breakdown.settling')} lines={settling} />
      </div>
      {caveat && <p class="text-balance text-center text-caption text-muted">{caveat}</p>}
      {payment && person.standing !== 'nothing' && <PaymentCard payment={payment} />}
      <Actions {...props} />
    </div>
  );
}
