import { scale, sum } from '../money/allocate';
import type { Charges, Participant, Share } from './types';

type Priced = readonly { priceCents: number }[];

export function subtotalOf(items: Priced): number {
  return sum(items.map((item) => item.priceCents));
}

export function withCharges(itemsCents: number, charges: Omit<Charges, 'tipMode'>): number {
  return (
    itemsCents + charges.taxCents + charges.tipCents + charges.serviceCents - charges.discountCents
  );
}

export function totalOf(bill: Omit<Charges, 'tipMode'> & { items: Priced }): number {
  return withCharges(subtotalOf(bill.items), bill);
}

/** The percent has at most two decimals. */
export function tipFromPercent(subtotalCents: number, percent: number): number {
  return scale(subtotalCents, Math.round(percent * 100), 10_000);
}

/** "1/2 paid": those who have paid in full, of those who owe something or are marked paid. */
export function paidTally(
  participants: readonly Pick<Participant, 'id' | 'paid' | 'paidCents'>[],
  shares: readonly Share[],
): { paidCount: number; payerCount: number } {
  const owed = new Map(shares.map((share) => [share.participantId, share.totalCents]));
  const payers = participants.filter(({ id, paid }) => paid || owed.get(id));
  return {
    paidCount: payers.filter(({ id, paidCents }) => (paidCents ?? 0) >= owed.get(id)!).length,
    payerCount: payers.length,
  };
}
