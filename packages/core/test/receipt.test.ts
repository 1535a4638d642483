import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { joinReceipts, parseReceipt, receiptGap, subtotalOf } from '../src';
import { contentsSchema } from '../src/schemas';
import layouts from './cases/receipt-layouts.json';
import samples from './cases/receipt-rows.json';
import { inCells, inLines } from './support/printed';

const read = (rows, currency = 'USD', tilt = 0) => parseReceipt(inCells(rows, tilt), currency);
const lines = (draft) => draft.items.map((item) => [item.quantity, item.name, item.priceCents]);
const DINNER = [
  'Corner Grill',
  '2 Lager  12.00',
  'Chicken Tenders  9.50',
  'no sauce',
  'Water  0.00',
  'Toffee Cake  6.25',
  'Subtotal  27.75',
  'Tax  2.22',
  'Total  29.97',
];

test.each([0, 0.08, -0.08])('pairs two columns at a tilt of %s', (tilt) => {
  const draft = read([...DINNER, 'Cash  40.00', 'Change  10.03'], 'USD', tilt);
  expect(lines(draft)).toEqual([
    [2, 'Lager', 1200],
    [1, 'Chicken Tenders', 950],
    [1, 'Toffee Cake', 625],
  ]);
  expect(draft).toMatchObject({ taxCents: 222, tipCents: 0, discountCents: 0, totalCents: 2997 });
});

test('ignores a table of suggested tips', () => {
  const draft = read([...DINNER, 'Suggested gratuity', '18% Gratuity  5.00', 'Total  34.97']);
  expect(draft).toMatchObject({ tipCents: 0, totalCents: 2997 });
});

test('VAT inside the prices is no tax', () => {
  const draft = read(
    ['Schnitzel  16,00', '2 x Pils a 3,90  7,80', 'MwSt 19%  3,80', 'Summe EUR  23,80'],
    'EUR',
  );
  expect(lines(draft)).toEqual([
    [1, 'Schnitzel', 1600],
    [2, 'Pils', 780],
  ]);
  expect(draft).toMatchObject({ taxCents: 0, totalCents: 2380 });
});

test.each(['PROMO  3.00-', 'Birthday  -3.00', 'Coupon  3.00'])('%s is a discount', (row) => {
  const draft = read([
    'Pizza  15.00',
    'Salad  8.00',
    row,
    'Subtotal  20.00',
    'Tax  1.60',
    'Total  21.60',
  ]);
  expect(draft).toMatchObject({ discountCents: 300, taxCents: 160, totalCents: 2160 });
  expect(subtotalOf(draft.items)).toBe(2300);
});

test('reads gratuity, service and several taxes', () => {
  const draft = read([
    'Paella  40.00',
    'Subtotal  40.00',
    'State Tax  2.40',
    'City Tax  0.80',
    'Surcharge  1.20',
    'Gratuity 18%  7.20',
    'Amount Due  51.60',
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
    [
      'ラーメン  ¥1,200',
      '餃子  ¥480',
      '小計  ¥1,680',
      '消費税  ¥168',
      '合計  ¥1,848',
      'お預り  ¥2,000',
    ],
    'JPY',
  );
  expect(lines(draft)).toEqual([
    [1, 'ラーメン', 1200],
    [1, '餃子', 480],
  ]);
  expect(draft).toMatchObject({ taxCents: 168, totalCents: 1848 });
});

test('reads rupiah printed without decimals', () => {
  const draft = read(['Nasi Goreng  55.000', 'Es Teh  10.000', 'Total  65.000'], 'IDR');
  expect(lines(draft)).toEqual([
    [1, 'Nasi Goreng', 5500000],
    [1, 'Es Teh', 1000000],
  ]);
});

test('leaves a receipt that does not add up as printed', () => {
  const draft = read(['Soup  7.00', 'Stew  ##', 'Subtotal  25.00', 'Tax  2.00', 'Total  27.00']);
  expect(draft).toMatchObject({ items: [{ priceCents: 700 }], taxCents: 200, totalCents: 2700 });
});

describe.each([
  ['a box for each cell', inCells],
  ['a box for each row', inLines],
])('with %s', (_, layOut) => {
  test.each([...samples, ...layouts])(
    '$name',
    ({ rows, currency, prices, totalCents, adjustments, guessed }) => {
      const draft = parseReceipt(layOut(rows), currency);
      expect(draft.items.map((item) => item.priceCents)).toEqual(prices);
      expect(draft).toMatchObject({
        totalCents,
        adjustments: adjustments ?? [],
        guessed: !!guessed,
      });
      expect(receiptGap(draft)).toBe(0);
    },
  );
});

describe('a reading that is not sure', () => {
  const doubted = (draft) => draft.items.filter((item) => item.doubtful).map((item) => item.name);

  test('marks a price that only the sum could correct', () => {
    const draft = read(['Soup  7.00', 'Taco Trio  312.00', 'Tax  1.52', 'Total  20.52']);
    expect(lines(draft)[1]).toEqual([1, 'Taco Trio', 1200]);
    expect(doubted(draft)).toEqual(['Taco Trio']);
    expect(draft.guessed).toBe(true);
  });

  test('marks the dish beside a row that it left out', () => {
    const draft = read([
      'Soup  7.00',
      'Platter  20.00',
      'Ribs  13.00',
      'Tax  2.16',
      'Total  29.16',
    ]);
    expect(doubted(draft)).toEqual(['Platter']);
  });

  test('says so when it took the tax from the total', () => {
    const draft = read(['Soup  7.00', 'Stew  18.00', 'Subtotal  25.00', 'Tax', 'Total  27.00']);
    expect(draft).toMatchObject({ taxCents: 200, guessed: true });
  });

  test.each([
    ['USD', ['Subtotal  25.00']],
    ['USD', ['Total  25.00', 'Tax  2.00', 'Amount due']],
    ['MYR', ['Total  25.00', 'GST 6%  1.50', 'Nett']],
    ['EUR', ['Total  25.00', 'Discount  -5.00', 'To pay']],
    ['EUR', ['Subtotal  25.00']],
    ['EUR', ['Conta  25.00', 'Senha  5.00', 'Dinheiro  20.00']],
  ])('does not pass a sum off as the total: %s %j', (currency, rest) => {
    const draft = read(['Soup  7.00', 'Stew  18.00', ...rest], currency);
    expect(draft.totalCents === null || draft.guessed).toBe(true);
  });

  test('does not make an item of the subtotal when the dishes are lost', () => {
    expect(read(['Soup', 'Stew', 'Subtotal  25.00', 'Tax  2.00', 'Total  27.00']).items).toEqual(
      [],
    );
  });
});

test.each([
  [['Soup  8.00', 'Stew  20.00', '10% off  -2.00'], [1], 0],
  [['Soup  8.00', 'Stew  20.00', '10% off  -2.80'], [], 280],
  [['Soup  8.00', 'Stew  20.00', 'Discount Soup  -2.00'], [0], 0],
  [['Soup  8.00', 'Coupon  -10.00', 'Stew  20.00'], [], 1000],
])('places the discount in %j', (rows, itemIndexes, discountCents) => {
  const draft = read(rows);
  expect(draft.adjustments.flatMap((adjustment) => adjustment.itemIndexes)).toEqual(itemIndexes);
  expect(draft.discountCents).toBe(discountCents);
});

test.each([
  [['Corner Grill', '12 High Street'], 'Corner Grill'],
  [['Welcome to Luigi’s', 'Table 4'], 'Luigi’s'],
  [['** Guest Check **', 'BlueHeron LLC', 'Tel 555-010-0199'], 'Blue Heron'],
  [['Primo', 'Family Restaurant'], 'Primo'],
  [['Dine In', 'Server: Ana', 'Table 4'], null],
  [['orner', 'Steak House', '12 High Street'], null],
  [['Maria'], null],
])('the restaurant under %j is %s', (heading, merchant) => {
  expect(read([...heading, ...DINNER.slice(1)]).merchant).toBe(merchant);
});

test('two photos of one long receipt read as the whole does', () => {
  const [top, bottom] = [read(DINNER.slice(0, 4)), read(DINNER.slice(2))];
  expect(joinReceipts(top, bottom)).toEqual({ ...read(DINNER), merchant: null, repeated: 1 });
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
      fc.tuple(text, text).map((cells) => cells.join('  ')),
      { maxLength: 20 },
    )
    .map((rows) => inCells(rows));
  fc.assert(
    fc.property(
      fc.oneof(anywhere, inRows),
      fc.constantFrom('USD', 'JPY', 'KWD', 'EUR', 'IDR'),
      (input, currency) => {
        const draft = parseReceipt(input, currency);
        const items = draft.items.map((item, at) => ({ ...item, id: `i${at}` }));
        expect(
          contentsSchema.safeParse({
            ...draft,
            items,
            adjustments: draft.adjustments.map(({ itemIndexes, ...rest }, at) => ({
              ...rest,
              id: `a${at}`,
              itemIds: itemIndexes.map((index) => `i${index}`),
            })),
            tipMode: 'even',
            receiptTotalCents: draft.totalCents,
          }).error,
        ).toBeUndefined();
        expect(draft.discountCents).toBeLessThanOrEqual(subtotalOf(draft.items));
      },
    ),
    { seed: 1, numRuns: 120 },
  );
});
