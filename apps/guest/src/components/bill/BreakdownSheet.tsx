import type { Breakdown, BreakdownLine } from '@receipt-splitting/client';
import type { VNode } from 'preact';
import { Avatar } from '../common/Avatar';
import { CopyRow } from '../common/CopyRow';
import { Sheet } from '../common/Sheet';
import { PaidChip } from './PaidChip';

function Lines({ label, lines }: { label: string; lines: BreakdownLine[] }): VNode {
  return (
    <ul aria-label={label} class="py-2 text-small">
      {lines.map((line) => (
        <li key={line.key} class="flex flex-wrap justify-between gap-x-3 py-1.5">
          <span class="flex-1 basis-[7rem]">
            {line.label} <span class="block text-caption text-muted">{line.detail}</span>
          </span>{' '}
          <span class="font-semibold">{line.amount}</span>
        </li>
      ))}
    </ul>
  );
}

interface Props {
  breakdown: Breakdown;
  payHandle: string | null;
  onClose: () => void;
}

export function BreakdownSheet({ breakdown, payHandle, onClose }: Props): VNode {
  const { person, items, charges, payment, copyAmount, caveat } = breakdown;
  return (
    <Sheet label={`Breakdown for ${person.name}`} onClose={onClose}>
      <div class="mb-4 flex flex-wrap items-center gap-x-4 pr-8">
        <Avatar person={person} size="large" />
        <div>
          <h2 class="text-small text-muted">
            {person.name}
            {person.isViewer && ' (you)'}
          </h2>
          <p class="text-amount font-semibold text-accent">{person.amount}</p>
          <PaidChip person={person} />
        </div>
      </div>
      <div class="divide-y divide-divider rounded-card border border-divider px-4">
        {items.length > 0 ? (
          <>
            <Lines label="Items" lines={items} />
            <Lines label="Charges" lines={charges} />
          </>
        ) : (
          <p class="py-6 text-center text-small text-muted">Nothing claimed, so nothing to pay.</p>
        )}
        {items.length > 0 && (
          <CopyRow
            label={payment.label}
            shown={payment.amount}
            text={copyAmount}
            buttonLabel="Copy amount"
          />
        )}
        {payHandle && (
          <CopyRow
            label="Pay to"
            shown={payHandle}
            text={payHandle}
            buttonLabel="Copy payment handle"
          />
        )}
      </div>
      {caveat && <p class="mt-3 text-balance text-center text-caption text-muted">{caveat}</p>}
    </Sheet>
  );
}
