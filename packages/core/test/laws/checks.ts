// Holds a bill's amounts against the oracle. The server's tests use these too.
import { expect } from 'vitest';
import { splitBill } from '../../src';
import { ZERO, exact, sum } from './fraction';
import {
  PARTS,
  adjustedOn,
  carriedOf,
  exactSettlement,
  exactShares,
  hadOf,
  tableOf,
  wholeOf,
} from './oracle';

/** Passes if `cents` is exact, or less than `slack` away. */
export function expectWithin(cents, wanted, slack, what) {
  const distance = exact(wanted).distanceTo(cents);
  if (distance.isZero || distance.isBelow(slack)) return;
  expect.fail(`${what} is ${cents}, not within ${slack} of ${wanted}`);
}

/** The bill as it was before any account was deleted. */
export const withAccounts = (bill) => ({
  ...bill,
  participants: bill.participants.map((person) => ({ ...person, withdrawn: false })),
});

/**
 * How far rounding can take each part of one person's share from its exact fraction. Each division
 * is off by less than a cent, and one that is weighted by rounded cents magnifies their error.
 */
export function slackOf(bill, id) {
  const table = tableOf(bill);
  if (!table.includes(id)) return Object.fromEntries(PARTS.map((part) => [part, ZERO]));
  const lines = bill.items.map((item) => {
    const had = hadOf(bill, item);
    const isLeft = bill.splitUnclaimed && sum([...had.values()]).isBelow(1);
    const common = [...had.keys()].filter((other) => !table.includes(other)).length + +isLeft;
    const roundings = exact(common).over(table.length).plus(+had.has(id));
    return { item, common, roundings, carried: carriedOf(bill, item, table).get(id) };
  });
  // What the table carries goes round once for each kind of amount, however many lines it is.
  const dealt = +lines.some((line) => line.common > 0);
  function adjustments(kind) {
    const errors = lines.flatMap(({ item, roundings, carried }) => {
      const own = bill.adjustments.filter((a) => a.kind === kind && a.itemIds.includes(item.id));
      if (own.length === 0) return [];
      const most = adjustedOn(bill, item, kind).plus(own.length);
      const perCent = item.priceCents > 0 ? most.over(item.priceCents) : ZERO;
      return carried.times(own.length).plus(roundings.times(perCent.plus(1)));
    });
    return errors.length > 0 ? sum(errors).plus(dealt) : ZERO;
  }

  const discounts = adjustments('discount');
  const items = sum(lines.map((line) => line.roundings)).plus(discounts.isZero ? dealt : 2 * dealt);
  const whole = wholeOf(bill);
  const costs = whole.itemsCents - (whole.discountCents - bill.discountCents);
  // Half a cent for the claimed portion, and one for its division.
  const charge = (cents, error, all) =>
    all > 0 ? error.times(cents).over(all).plus(exact(3).over(2)) : exact(1);
  const byCost = (cents) => (cents > 0 ? charge(cents, items.plus(discounts), costs) : ZERO);
  return {
    itemsCents: items,
    taxCents: adjustments('tax').plus(byCost(bill.taxCents)),
    tipCents: charge(bill.tipCents, items, bill.tipMode === 'even' ? 0 : whole.itemsCents),
    serviceCents: adjustments('service').plus(byCost(bill.serviceCents)),
    discountCents: discounts.plus(byCost(bill.discountCents)),
  };
}

/** Each share is within rounding of its exact fraction, and no cent is lost or made. */
export function expectFairShares(bill, { shares, unassigned }) {
  const exactly = exactShares(bill);
  bill.participants.forEach(({ id, withdrawn }, seat) => {
    const slack = slackOf(bill, id);
    for (const part of PARTS) {
      const [wanted, room] = withdrawn ? [0, 0] : [exactly.get(id)[part], slack[part]];
      expectWithin(shares[seat][part], wanted, room, `${id}’s ${part}`);
    }
  });
  const all = [...shares, unassigned];
  const added = PARTS.map((part) => [part, all.reduce((cents, own) => cents + own[part], 0)]);
  expect(Object.fromEntries(added)).toEqual(wholeOf(bill));
  expect(all.map((own) => own.totalCents)).toEqual(
    all.map((a) => a.itemsCents + a.taxCents + a.tipCents + a.serviceCents - a.discountCents),
  );
}

export function expectBalances(bill, { unassigned, balances, toCollectCents, settled }) {
  const { shares } = splitBill(withAccounts(bill));
  const owed = new Map(shares.map((share) => [share.participantId, share.totalCents]));
  expect({ balances, toCollectCents, settled }).toEqual(
    exactSettlement(bill, owed, unassigned.totalCents),
  );
}
