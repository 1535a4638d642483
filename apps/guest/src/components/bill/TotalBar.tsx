import { totalCaveat, type PersonRow } from '@receipt-splitting/client';
import { isolateName, type BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { PillButton } from '../common/PillButton';
import { PaidChip } from './PaidChip';

interface Props {
  bill: BillView;
  viewer: PersonRow;
  onOpen: () => void;
}

function noteFor(bill: BillView, viewer: PersonRow): string {
  const due = bill.status === 'locked' && viewer.dueCents > 0;
  if (due && bill.payHandle) return `Pay ${isolateName(bill.payHandle)}`;
  return totalCaveat(bill, viewer.id) ?? 'Includes your part of tax and tip';
}

export function TotalBar({ bill, viewer, onOpen }: Props): VNode {
  return (
    <div class="total-bar lifted clear-of-home-bar rounded-t-panel bg-card px-6 pt-4">
      <div class="flex flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <p role="status" aria-live="polite" aria-atomic="true" class="flex-1 whitespace-nowrap">
          <span class="flex min-h-5 flex-wrap items-center gap-x-2">
            <span class="section-label">Your total</span> <PaidChip person={viewer} />
          </span>{' '}
          <span class="text-[length:min(2rem,11vw)] font-semibold leading-tight">
            {viewer.amount}
          </span>
        </p>
        <PillButton label="Breakdown" variant="compact" onPress={onOpen} />
      </div>
      <p class="hides-when-tight text-caption text-muted">{noteFor(bill, viewer)}</p>
    </div>
  );
}
