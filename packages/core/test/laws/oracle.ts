// The rules of docs/shares.md in exact fractions, with no rounding. It imports only types from the
// product, so that a mistake there cannot repeat itself here.
import type { AdjustmentKind, Bill, Item } from '../../src';
import { Fraction, ZERO, exact, sum } from './fraction';

export const PARTS = [
  'itemsCents',
  'taxCents',
  'tipCents',
  'serviceCents',
  'discountCents',
] as const;
export type Part = (typeof PARTS)[number];

/** Everyone who has a claim and is not being treated. */
export const tableOf = (bill: Bill) =>
  bill.participants
    .filter((person) => !person.treated && bill.claims.some((c) => c.participantId === person.id))
    .map((person) => person.id);

/** The part of a line that each claimer had. */
export function hadOf(bill: Bill, item: Item) {
  const claims = bill.claims.filter((claim) => claim.itemId === item.id);
  const counted = claims.reduce((units, claim) => units + (claim.portions ?? 0), 0);
  const plain = claims.filter((claim) => claim.portions === null).length;
  const partOf = (portions: number | null) => {
    if (counted >= item.quantity) return new Fraction(portions ?? 1, counted + plain);
    if (portions !== null) return new Fraction(portions, item.quantity);
    return new Fraction(item.quantity - counted, item.quantity * plain);
  };
  return new Map(claims.map((claim) => [claim.participantId, partOf(claim.portions)]));
}

/** The part of a line that each person at the table pays for, after both switches. */
export function carriedOf(bill: Bill, item: Item, table: string[]) {
  const had = hadOf(bill, item);
  const unclaimed = exact(1).minus(sum([...had.values()]));
  const treats = sum([...had].filter(([id]) => !table.includes(id)).map(([, part]) => part));
  const common = bill.splitUnclaimed ? treats.plus(unclaimed) : treats;
  return new Map(table.map((id) => [id, common.over(table.length).plus(had.get(id) ?? ZERO)]));
}

/** What the adjustments of one kind come to on a line. */
export function adjustedOn(bill: Bill, item: Item, kind: AdjustmentKind) {
  const own = bill.adjustments.filter((a) => a.kind === kind && a.itemIds.includes(item.id));
  return sum(
    own.map(({ cents, itemIds }) => {
      const prices = sum(bill.items.filter((i) => itemIds.includes(i.id)).map((i) => i.priceCents));
      return prices.isZero
        ? new Fraction(cents, itemIds.length)
        : exact(cents).times(item.priceCents).over(prices);
    }),
  );
}

/** What the whole bill comes to, part by part. */
export function wholeOf(bill: Bill): Record<Part, number> {
  const adjusted = (kind: AdjustmentKind) =>
    bill.adjustments.reduce((cents, a) => cents + (a.kind === kind ? a.cents : 0), 0);
  return {
    itemsCents: bill.items.reduce((cents, item) => cents + item.priceCents, 0),
    taxCents: bill.taxCents + adjusted('tax'),
    tipCents: bill.tipCents,
    serviceCents: bill.serviceCents + adjusted('service'),
    discountCents: bill.discountCents + adjusted('discount'),
  };
}

/** Each person's exact share. A deleted account's is what it was. */
export function exactShares(bill: Bill) {
  const table = tableOf(bill);
  const lines = bill.items.map((item) => ({
    carried: carriedOf(bill, item, table),
    price: exact(item.priceCents),
    tax: adjustedOn(bill, item, 'tax'),
    service: adjustedOn(bill, item, 'service'),
    discount: adjustedOn(bill, item, 'discount'),
  }));
  const prices = sum(lines.map((line) => line.price));
  const costs = prices.minus(sum(lines.map((line) => line.discount)));

  const shareOf = (id: string): Record<Part, Fraction> => {
    const mine = (field: 'price' | AdjustmentKind) =>
      sum(lines.map((line) => line[field].times(line.carried.get(id) ?? ZERO)));
    const even = table.includes(id) ? new Fraction(1, table.length) : ZERO;
    const byCost = costs.isZero ? even : mine('price').minus(mine('discount')).over(costs);
    const byPrice = prices.isZero ? even : mine('price').over(prices);
    return {
      itemsCents: mine('price'),
      taxCents: mine('tax').plus(byCost.times(bill.taxCents)),
      tipCents: (bill.tipMode === 'even' ? even : byPrice).times(bill.tipCents),
      serviceCents: mine('service').plus(byCost.times(bill.serviceCents)),
      discountCents: mine('discount').plus(byCost.times(bill.discountCents)),
    };
  };
  return new Map(bill.participants.map(({ id }) => [id, shareOf(id)]));
}

/** Balances, what is to collect and whether the bill is settled, given what each entry owes. */
export function exactSettlement(bill: Bill, owed: Map<string, number>, unassignedCents: number) {
  let toCollectCents = unassignedCents;
  const balances = bill.participants.map((person) => {
    const group = bill.participants.filter((other) => (other.payerId ?? other.id) === person.id);
    const owedCents = group.reduce((cents, { id }) => cents + (owed.get(id) ?? 0), 0);
    const paidCents = group.reduce((cents, other) => cents + (other.paidCents ?? 0), 0);
    const gap = owedCents - paidCents;
    const isRounding = paidCents > 0 && Math.abs(gap) <= 3;
    const dueCents = person.isHost || person.withdrawn || isRounding ? 0 : gap;
    toCollectCents += Math.max(dueCents, 0);
    // A deleted account's share is among what is unassigned, unless it is paid or the host's to pay.
    if (person.withdrawn) toCollectCents -= isRounding ? owedCents : Math.min(owedCents, paidCents);
    if (person.withdrawn && person.payerId) toCollectCents -= owed.get(person.id) ?? 0;
    return { participantId: person.id, owedCents, paidCents, dueCents };
  });
  const settled =
    bill.status === 'locked' && toCollectCents === 0 && balances.every((b) => b.dueCents === 0);
  return { balances, toCollectCents, settled };
}
