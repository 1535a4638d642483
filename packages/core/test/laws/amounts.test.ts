// The laws about any one bill, on every bill that random evenings pass through.
import { describe, expect, test } from 'vitest';
import { linesOf, reckon, splitBill } from '../../src';
import { expectBalances, expectFairShares, expectWithin, withAccounts } from './checks';
import { ZERO, exact, sum } from './fraction';
import { forEachBill } from './histories';
import { PARTS, adjustedOn, hadOf, tableOf } from './oracle';

const KINDS = ['discount', 'tax', 'service'];
const added = (list, field) => list.reduce((cents, entry) => cents + entry[field], 0);
const linesFor = (lines, id) => lines.filter((line) => line.participantId === id);

describe('Whole', () => {
  test('each share is within rounding of its exact fraction', () => {
    forEachBill((bill) => {
      expectFairShares(bill, splitBill(bill));
      if (bill.participants.some((person) => person.withdrawn)) {
        expectFairShares(withAccounts(bill), splitBill(withAccounts(bill)));
      }
    });
  });

  test('with everything claimed, or split among a table, nothing is unassigned', () => {
    forEachBill((bill) => {
      const isClaimed = (item) => !sum([...hadOf(bill, item).values()]).isBelow(1);
      if (tableOf(bill).length === 0) return;
      if (!bill.splitUnclaimed && !bill.items.every(isClaimed)) return;
      const { unassigned } = splitBill(withAccounts(bill));
      expect(PARTS.map((part) => unassigned[part])).toEqual([0, 0, 0, 0, 0]);
    });
  });

  test('a claim’s line is within a cent of its part, and adjustments follow its cents', () => {
    forEachBill((bill) => {
      const { lines, gifts } = linesOf(bill);
      for (const item of bill.items) {
        const all = lines.filter((line) => line.itemId === item.id);
        expect(added(all, 'cents')).toBe(item.priceCents);
        for (const kind of KINDS) {
          const own = bill.adjustments.filter((a) => a.kind === kind).length;
          expectWithin(added(all, `${kind}Cents`), adjustedOn(bill, item, kind), own, kind);
        }
        for (const [id, had] of hadOf(bill, item)) {
          const [line] = linesFor([...lines, ...gifts], id).filter(
            ({ itemId, reason }) => itemId === item.id && reason === 'own',
          );
          expectWithin(exact(line.fraction[0]).over(line.fraction[1]), had, 0, 'The fraction');
          expectWithin(line.cents, had.times(item.priceCents), 1, `${id}’s ${item.id}`);
          const part = item.priceCents > 0 ? exact(line.cents).over(item.priceCents) : had;
          for (const field of KINDS.map((kind) => `${kind}Cents`)) {
            expectWithin(line[field], part.times(added(all, field)), 1, field);
          }
        }
      }
    });
  });

  test('the claimed portion of a charge rounds half up, and divides to within a cent', () => {
    forEachBill((entered) => {
      const bill = withAccounts(entered);
      const { lines } = linesOf(bill);
      const { shares } = splitBill(bill);
      const own = bill.participants.map(({ id }) => linesFor(lines, id));
      const seats = bill.participants.map(({ id }) => +tableOf(bill).includes(id));
      for (const part of ['taxCents', 'serviceCents', 'discountCents', 'tipCents']) {
        const isTip = part === 'tipCents';
        const cost = (list) => added(list, 'cents') - (isTip ? 0 : added(list, 'discountCents'));
        const isEven = cost(lines) === 0 || (isTip && bill.tipMode === 'even');
        const weights = isEven ? seats : own.map(cost);
        const weight = sum(weights);
        const parts = shares.map((share, n) => share[part] - (isTip ? 0 : added(own[n], part)));
        const claimed = weight.isZero ? ZERO : weight.over(isEven ? weight : cost(lines));
        const { top, bottom } = claimed.times(bill[part]).plus(exact(1).over(2));
        expect(sum(parts).top, part).toBe(top / bottom);
        if (weight.isZero) continue;
        parts.forEach((cents, n) => {
          expectWithin(cents, sum(parts).times(weights[n]).over(weight), 1, part);
        });
      }
    });
  });
});

test('no part is negative, and none is a fraction of a cent', () => {
  forEachBill((bill) => {
    const { shares, unassigned, toCollectCents } = reckon(bill);
    const amounts = [
      toCollectCents,
      ...[...shares, unassigned].flatMap((own) => [...PARTS, 'totalCents'].map((p) => own[p])),
      ...linesOf(bill).lines.flatMap((line) => [
        line.cents - line.discountCents,
        ...KINDS.map((kind) => line[`${kind}Cents`]),
      ]),
    ];
    expect(amounts.filter((cents) => cents < 0 || !Number.isSafeInteger(cents))).toEqual([]);
  });
});

test('neither switch piles odd cents on one person', () => {
  forEachBill((bill) => {
    const common = linesOf(bill)
      .lines.filter((line) => line.reason !== 'own')
      .map((line) => ({ ...line, netCents: line.cents - line.discountCents }));
    for (const field of ['netCents', 'discountCents', 'taxCents', 'serviceCents']) {
      const carried = tableOf(bill).map((id) => added(linesFor(common, id), field));
      expect(Math.max(...carried) - Math.min(...carried), field).toBeLessThanOrEqual(1);
    }
  });
});

test('balances, what is to collect and "settled" follow from shares and payments', () => {
  forEachBill((bill) => {
    expectBalances(bill, reckon(bill));
    // Few random evenings end with everyone paid up to within a few cents.
    const { shares } = splitBill(withAccounts(bill));
    const participants = bill.participants.map((person, seat) => ({
      ...person,
      paid: true,
      paidCents: Math.max(shares[seat].totalCents + ((bill.claims.length + seat) % 9) - 4, 0),
    }));
    const paidUp = { ...bill, status: 'locked', participants };
    expectBalances(paidUp, reckon(paidUp));
  });
});
