import { allocate, scale, sum } from '../money/allocate';
import { linesOf, type Claimed } from './lines';
import { withCharges } from './totals';
import type { Amounts, Charges, Split } from './types';

/** Raise it whenever a client that knows only the old arithmetic would show another amount. */
export const RULES_VERSION = 1;

export interface Splittable extends Claimed, Charges {}

const NOTHING: Amounts = {
  itemsCents: 0,
  taxCents: 0,
  tipCents: 0,
  serviceCents: 0,
  discountCents: 0,
  totalCents: 0,
};

/**
 * What falls to each entry, in joining order, and last what falls to nobody. A withdrawn entry
 * takes part like any other, so that a deleted account moves nobody else's amount.
 */
export function amountsBySeat(bill: Splittable): Amounts[] {
  const { lines, table } = linesOf(bill);
  const nobody = bill.participants.length;
  const seats = new Map<string | null, number>(bill.participants.map(({ id }, seat) => [id, seat]));
  const amounts = Array.from({ length: nobody + 1 }, () => ({ ...NOTHING }));
  for (const line of lines) {
    const own = amounts[seats.get(line.participantId) ?? nobody]!;
    own.itemsCents += line.cents;
    own.discountCents += line.discountCents;
    own.taxCents += line.taxCents;
    own.serviceCents += line.serviceCents;
  }

  const atTable = bill.participants.map(({ id }) => Number(table.includes(id)));
  const prices = amounts.map((own) => own.itemsCents);
  const costs = amounts.map((own) => own.itemsCents - own.discountCents);
  function divide(charge: Exclude<keyof Charges, 'tipMode'>, by: number[] | null): void {
    const all = sum(by ?? []);
    const weights = by && all > 0 ? by.slice(0, nobody) : atTable;
    const claimed = all > 0 ? scale(bill[charge], sum(weights), all) : bill[charge];
    const parts = allocate(claimed, weights);
    parts.push(bill[charge] - sum(parts));
    amounts.forEach((own, seat) => (own[charge] += parts[seat]!));
  }
  divide('taxCents', costs);
  divide('serviceCents', costs);
  divide('discountCents', costs);
  divide('tipCents', bill.tipMode === 'even' ? null : prices);

  for (const own of amounts) own.totalCents = withCharges(own.itemsCents, own);
  return amounts;
}

/** Gives the seats their names. What fell to a withdrawn entry is unassigned. */
export function sharesOf(participants: Claimed['participants'], amounts: Amounts[]): Split {
  const unassigned = { ...amounts[participants.length]! };
  const shares = participants.map(({ id, withdrawn }, seat) => {
    if (!withdrawn) return { participantId: id, ...amounts[seat]! };
    for (const part of Object.keys(NOTHING) as (keyof Amounts)[]) {
      unassigned[part] += amounts[seat]![part];
    }
    return { participantId: id, ...NOTHING };
  });
  return { shares, unassigned };
}

/** What each participant owes, and what is nobody's yet. Together they are the bill's total. */
export function splitBill(bill: Splittable): Split {
  return sharesOf(bill.participants, amountsBySeat(bill));
}
