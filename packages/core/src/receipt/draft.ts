// Turns a reading into a draft that a bill accepts.
import { LIMITS } from '../limits';
import { sum } from '../money/allocate';
import { placeDiscounts } from './discounts';
import { toItems } from './items';
import type { Reading } from './search';
import type { Role, Step } from './tally';
import type { ReceiptAmounts } from './types';

export const stepsAs = (role: Role, { steps }: Reading): Step[] =>
  steps.filter((step) => step.role === role).sort((a, b) => a.entry.row - b.entry.row);

/** A row that was left out by a guess may belong to the item beside it. */
function withDoubts(items: Step[], { steps }: Reading): Step[] {
  const doubted = steps
    .filter(
      ({ role, guess, amongItems, entry }) =>
        guess && amongItems && role !== 'item' && entry.kind === 'item',
    )
    .map(({ entry }) => items.filter((item) => item.entry.row < entry.row).pop() ?? items[0]);
  return items.map((item) => (doubted.includes(item) ? { ...item, guess: true } : item));
}

export function toAmounts(reading: Reading): ReceiptAmounts {
  const centsAs = (role: Role): number => sum(stepsAs(role, reading).map((step) => step.cents));
  const within = (most: number, cents: number): number => (cents <= most ? cents : 0);
  const { items, adjustments, billCents } = placeDiscounts(
    stepsAs('item', reading)
      .filter(({ cents }) => cents <= LIMITS.amountCents)
      .slice(0, LIMITS.items),
    stepsAs('discount', reading),
  );
  const discountable =
    sum(items.map(({ cents }) => cents)) - sum(adjustments.map(({ cents }) => cents));
  // A bill has no field for rounding. It divides as a service charge or a discount would.
  const rounding = centsAs('rounding');
  const { totalCents } = reading;
  return {
    items: toItems(withDoubts(items, reading)),
    adjustments,
    taxCents: within(LIMITS.amountCents, centsAs('tax')),
    tipCents: within(LIMITS.amountCents, centsAs('tip')),
    serviceCents: within(LIMITS.amountCents, centsAs('service') + Math.max(rounding, 0)),
    discountCents: within(
      Math.min(LIMITS.amountCents, discountable),
      billCents + Math.max(-rounding, 0),
    ),
    totalCents: totalCents !== null && totalCents <= LIMITS.amountCents ? totalCents : null,
  };
}
