import { formatAmount, subtotalOf, type BillView, type Claim } from '@receipt-splitting/core';

export interface Progress {
  /** Of the items alone, before tax and tip. */
  unclaimedCents: number;
  amount: string;
  /** "$38.50 unclaimed", "$38.50 unassigned" once locked, or "Everything is claimed". */
  text: string;
  /** The claimed part of the subtotal, 0–1. */
  fraction: number;
  done: boolean;
}

export function progressOf(bill: BillView, locale: string): Progress {
  const { itemsCents, totalCents } = bill.unassigned;
  // On a comped meal the items cost nothing, and only tax and tip can be left over.
  const unclaimedCents = itemsCents || totalCents;
  const amount = formatAmount(unclaimedCents, bill.currency, locale);
  const done = unclaimedCents === 0;
  const state = bill.status === 'locked' ? 'unassigned' : 'unclaimed';
  return {
    unclaimedCents,
    amount,
    text: done ? 'Everything is claimed' : `${amount} ${state}`,
    fraction: itemsCents ? 1 - itemsCents / subtotalOf(bill.items) : Number(done),
    done,
  };
}

/** What may still move a person's total as others claim. Null when nothing would. */
export function totalCaveat(bill: BillView, participantId: string | null): string | null {
  const isOwn = (claim: Claim): boolean => claim.participantId === participantId;
  if (bill.status !== 'open' || !bill.claims.some(isOwn)) return null;
  const sharedIds = new Set(bill.items.filter((item) => item.shared).map((item) => item.id));
  const causes = [
    bill.claims.some((claim) => isOwn(claim) && sharedIds.has(claim.itemId)) && 'a shared item',
    bill.tipMode === 'even' && bill.tipCents > 0 && 'the even tip',
  ].filter(Boolean);
  return causes.length ? `May change if more people join ${causes.join(' or ')}` : null;
}
