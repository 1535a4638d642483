import { expect, test } from 'vitest';
import { linesOf, splitBill } from '../src';
import splits from './cases/splits.json';
import tables from './cases/tables.json';
import { after, claim, contents, owed, table, treat, UNLOCK } from './table';

test.each(splits)('split: $name', ({ bill, expected }) => {
  expect(splitBill(bill)).toEqual(expected);
});

test.each(tables)('table: $name', ({ bill, totalCents, unassignedCents }) => {
  const { shares, unassigned } = splitBill(bill);
  expect(Object.fromEntries(shares.map((s) => [s.participantId, s.totalCents]))).toEqual(
    totalCents,
  );
  expect(unassigned.totalCents).toBe(unassignedCents);
});

test('lines say who pays which cents, and why', () => {
  const bill = after(
    table,
    claim('steak', 'sam'),
    claim('drinks', 'host', { portions: 3 }),
    treat('sam'),
    { ...UNLOCK, splitUnclaimed: true },
  );
  expect(linesOf(bill).lines).toMatchObject([
    { itemId: 'steak', participantId: 'host', cents: 3000, fraction: [1, 1], reason: 'treat' },
    { itemId: 'nachos', participantId: 'host', cents: 1000, fraction: [1, 1], reason: 'unclaimed' },
    { itemId: 'drinks', participantId: 'host', cents: 3600, fraction: [3, 4], reason: 'own' },
    { itemId: 'drinks', participantId: 'host', cents: 1200, fraction: [1, 4], reason: 'unclaimed' },
  ]);
});

const mints = (priceCents) =>
  Array.from({ length: 31 }, (_, n) => ({ id: `m${n}`, name: 'Mint', quantity: 1, priceCents }));
const everyoneOn = (itemId) => ({
  type: 'setClaimers',
  itemId,
  participantIds: ['host', 'sam', 'sam2'],
});

test('the odd cents of a switch go round the table', () => {
  const bill = after(table, contents(mints(100)), everyoneOn('m0'), {
    ...UNLOCK,
    splitUnclaimed: true,
  });
  expect(owed(bill)).toEqual([1034, 1033, 1033]);
});

test('a comped dish that the table carries costs nobody a cent', () => {
  const itemIds = mints(0).map(({ id }) => id);
  const adjustments = [{ id: 'comp', kind: 'discount', cents: 3100, itemIds }];
  const bill = after(table, contents(mints(100), { adjustments }), everyoneOn('m0'), {
    ...UNLOCK,
    splitUnclaimed: true,
  });
  expect(owed(bill)).toEqual([0, 0, 0]);
});
