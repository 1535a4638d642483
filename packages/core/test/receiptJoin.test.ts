import { expect, test } from 'vitest';
import { joinReceipts, receiptGap } from '../src';

/** Rows are "name price". */
const photo = (rows, rest = {}) => ({
  items: rows.map((row) => {
    const [name, price] = row.split(' ');
    return { name, quantity: 1, priceCents: Number(price) };
  }),
  adjustments: [],
  taxCents: 0,
  tipCents: 0,
  serviceCents: 0,
  discountCents: 0,
  totalCents: null,
  merchant: null,
  guessed: false,
  ...rest,
});
const names = (joined) => joined.items.map((item) => item.name).join(' ');
const TOP = photo(['Soup 500', 'Burger 900', 'Noodles 700']);
const BOTTOM = photo(['Burqer 900', 'Noodles 700', 'Cake 400'], {
  taxCents: 200,
  totalCents: 2700,
});

test('the overlap of a long receipt counts once, though it was read a little differently', () => {
  const joined = joinReceipts(TOP, BOTTOM);
  expect(names(joined)).toBe('Soup Burger Noodles Cake');
  expect(joined).toMatchObject({ taxCents: 200, totalCents: 2700, repeated: 2 });
});

test('the bottom may be taken first', () => {
  const joined = joinReceipts(BOTTOM, TOP);
  expect(names(joined)).toBe('Burqer Noodles Cake Soup');
  expect(receiptGap(joined)).toBe(0);
});

test('a row that the host has renamed is still the same row', () => {
  const renamed = photo(['Soup 500', 'Burger 900', 'Ramen 700']);
  expect(names(joinReceipts(renamed, BOTTOM))).toBe('Soup Burger Ramen Cake');
});

test.each([
  [1500, 'Soup Beer Beer Cake'],
  [1800, 'Soup Beer Beer Beer Cake'],
  [2100, 'Soup Beer Beer Beer Beer Cake'],
])('a total of %i says how many equal rows overlap', (totalCents, expected) => {
  const top = photo(['Soup 500', 'Beer 300', 'Beer 300']);
  const bottom = photo(['Beer 300', 'Beer 300', 'Cake 400'], { totalCents });
  expect(names(joinReceipts(top, bottom))).toBe(expected);
});

test('a second receipt adds its rows and charges, equal ones too', () => {
  const first = photo(['Soup 500', 'Beer 300'], { taxCents: 80, totalCents: 880 });
  const second = photo(['Beer 300', 'Cake 400'], { taxCents: 80, totalCents: 780 });
  const joined = joinReceipts(first, second);
  expect(names(joined)).toBe('Soup Beer Beer Cake');
  expect(joined).toMatchObject({ taxCents: 160, totalCents: 1660, repeated: 0 });
});

test('the same receipt twice adds nothing', () => {
  const whole = photo(['Soup 500', 'Beer 300'], { taxCents: 80, totalCents: 880 });
  expect(joinReceipts(whole, whole)).toEqual({ ...whole, repeated: 2 });
});

test('a whole receipt beside typed rows keeps both, and its total is not the bill’s', () => {
  const whole = photo(['Noodles 700', 'Cake 400'], { totalCents: 1100 });
  const joined = joinReceipts(TOP, whole);
  expect(names(joined)).toBe('Soup Burger Noodles Noodles Cake');
  expect(joined.totalCents).toBeNull();
});

test('with no rows at hand, the reading is the result', () => {
  const reading = { ...BOTTOM, merchant: 'Corner Grill' };
  expect(joinReceipts(photo([]), reading)).toEqual({ ...reading, repeated: 0 });
});

test('adjustments follow their items, and one in the overlap counts once', () => {
  const off = (cents, index) => ({ kind: 'discount', cents, itemIndexes: [index] });
  const joined = joinReceipts(
    { ...TOP, adjustments: [off(100, 2)] },
    { ...BOTTOM, adjustments: [off(100, 1), off(50, 2)], totalCents: 2550 },
  );
  expect(joined.adjustments).toEqual([off(100, 2), off(50, 3)]);
  expect(receiptGap(joined)).toBe(0);
});
