import { scale, sum } from '../money/allocate';
import type { Adjustment, Charges } from './types';

type Priced = readonly { priceCents: number }[];

export function subtotalOf(items: Priced): number {
  return sum(items.map((item) => item.priceCents));
}

export function withCharges(itemsCents: number, charges: Omit<Charges, 'tipMode'>): number {
  return (
    itemsCents + charges.taxCents + charges.tipCents + charges.serviceCents - charges.discountCents
  );
}

export function totalOf(
  bill: Omit<Charges, 'tipMode'> & {
    items: Priced;
    adjustments?: readonly Pick<Adjustment, 'kind' | 'cents'>[];
  },
): number {
  const { adjustments = [] } = bill;
  const adjusted = sum(
    adjustments.map(({ kind, cents }) => (kind === 'discount' ? -cents : cents)),
  );
  return withCharges(subtotalOf(bill.items), bill) + adjusted;
}

/** The percent has at most two decimals. */
export function tipFromPercent(subtotalCents: number, percent: number): number {
  return scale(subtotalCents, Math.round(percent * 100), 10_000);
}
