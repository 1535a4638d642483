import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseReceipt, subtotalOf } from '../src';
import { contentsSchema } from '../src/schemas';

/** Lays rows out as "left|right" boxes. The right column comes after the whole left one. */
function printed(rows, tilt = 0) {
  const box = (text, left, row) => {
    const at = (x, y) => ({ x, y: row * 30 + y + tilt * x });
    const right = left + text.length * 12;
    return { text, corners: [at(left, 0), at(right, 0), at(right, 24), at(left, 24)] };
  };
  const cells = rows.map((row) => row.split('|'));
  return [
    ...cells.map(([name], row) => box(name, 0, row)),
    ...cells.flatMap(([, price], row) => (price ? [box(price, 500 - price.length * 12, row)] : [])),
  ];
}
const read = (rows, currency = 'USD', tilt = 0) => parseReceipt(printed(rows, tilt), currency);
const lines = (draft) => draft.items.map((item) => [item.quantity, item.name, item.priceCents]);
const DINNER = [
  'Corner Grill',
  '2 Lager|12.00',
  'Chicken Tenders|9.50',
  'no sauce',
  'Water|0.00',
  'Toffee Cake|6.25',
  'Subtotal|27.75',
  'Tax|2.22',
  'Total|29.97',
];

test.each([0, 0.08, -0.08])('pairs two columns at a tilt of %s', (tilt) => {
  const draft = read([...DINNER, 'Cash|40.00', 'Change|10.03'], 'USD', tilt);
  expect(lines(draft)).toEqual([
    [2, 'Lager', 1200],
    [1, 'Chicken Tenders', 950],
    [1, 'Toffee Cake', 625],
  ]);
  expect(draft).toMatchObject({ taxCents: 222, tipCents: 0, discountCents: 0, totalCents: 2997 });
});

test('ignores a table of suggested tips', () => {
  const draft = read([...DINNER, 'Suggested gratuity', '18% Gratuity|5.00', 'Total|34.97']);
  expect(draft).toMatchObject({ tipCents: 0, totalCents: 2997 });
});

test('VAT inside the prices is no tax', () => {
  const draft = read(
    ['Schnitzel|16,00', '2 x Pils a 3,90|7,80', 'MwSt 19%|3,80', 'Summe EUR|23,80'],
    'EUR',
  );
  expect(lines(draft)).toEqual([
    [1, 'Schnitzel', 1600],
    [2, 'Pils', 780],
  ]);
  expect(draft).toMatchObject({ taxCents: 0, totalCents: 2380 });
});

test.each(['PROMO|3.00-', 'Birthday|-3.00', 'Coupon|3.00'])('%s is a discount', (row) => {
  const draft = read([
    'Pizza|15.00',
    'Salad|8.00',
    row,
    'Subtotal|20.00',
    'Tax|1.60',
    'Total|21.60',
  ]);
  expect(draft).toMatchObject({ discountCents: 300, taxCents: 160, totalCents: 2160 });
  expect(subtotalOf(draft.items)).toBe(2300);
});

test('reads gratuity, service and several taxes', () => {
  const draft = read([
    'Paella|40.00',
    'Subtotal|40.00',
    'State Tax|2.40',
    'City Tax|0.80',
    'Surcharge|1.20',
    'Gratuity 18%|7.20',
    'Amount Due|51.60',
  ]);
  expect(draft).toMatchObject({
    taxCents: 320,
    serviceCents: 120,
    tipCents: 720,
    totalCents: 5160,
  });
});

test('reads yen', () => {
  const draft = read(
    ['ラーメン|¥1,200', '餃子|¥480', '小計|¥1,680', '消費税|¥168', '合計|¥1,848', 'お預り|¥2,000'],
    'JPY',
  );
  expect(lines(draft)).toEqual([
    [1, 'ラーメン', 1200],
    [1, '餃子', 480],
  ]);
  expect(draft).toMatchObject({ taxCents: 168, totalCents: 1848 });
});

test('reads rupiah printed without decimals', () => {
  const draft = read(['Nasi Goreng|55.000', 'Es Teh|10.000', 'Total|65.000'], 'IDR');
  expect(lines(draft)).toEqual([
    [1, 'Nasi Goreng', 5500000],
    [1, 'Es Teh', 1000000],
  ]);
});

test('leaves a receipt that does not add up as printed', () => {
  const draft = read(['Soup|7.00', 'Stew|1B.00', 'Subtotal|25.00', 'Tax|2.00', 'Total|27.00']);
  expect(draft).toMatchObject({ items: [{ priceCents: 700 }], taxCents: 200, totalCents: 2700 });
});

test('any lines give a valid draft', () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      'Total',
      'Tax',
      'Promo',
      '120 x',
      '-9.99',
      '12.50',
      '1,200',
      '999999999999999.00',
    ),
  );
  const text = fc.array(word, { maxLength: 3 }).map((words) => words.join(' '));
  const point = fc.record({ x: fc.double(), y: fc.double() });
  const anywhere = fc.array(fc.record({ text, corners: fc.array(point, { maxLength: 5 }) }));
  const inRows = fc
    .array(
      fc.tuple(text, text).map((cells) => cells.join('|')),
      { maxLength: 20 },
    )
    .map((rows) => printed(rows));
  fc.assert(
    fc.property(
      fc.oneof(anywhere, inRows),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      (input, currency) => {
        const draft = parseReceipt(input, currency);
        const items = draft.items.map((item, at) => ({ ...item, id: `i${at}` }));
        expect(
          contentsSchema.safeParse({
            ...draft,
            items,
            tipMode: 'even',
            receiptTotalCents: draft.totalCents,
          }).error,
        ).toBeUndefined();
        expect(draft.discountCents).toBeLessThanOrEqual(subtotalOf(draft.items));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
