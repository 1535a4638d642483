import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { button, field, fillRow, openEditor, startBill, total } from './support/editor';
import { expect, test } from './support/fixtures';

type Row = [name: string, quantity: string, price: string];

/** Types with the keyboard alone, and ends in the Tax field. */
async function typeRows(host: Page, rows: Row[]) {
  for (const [index, row] of rows.entries()) {
    for (const text of row) {
      await host.keyboard.type(text);
      await host.keyboard.press('Enter');
    }
    const next = field(host, `Item ${index + 2} name`);
    await expect(next).toBeFocused();
    await expect(next).toBeInViewport({ ratio: 1 });
  }
  await host.keyboard.press('Enter');
  await expect(field(host, 'Tax')).toBeFocused();
}

/** Saves, and gives what a camera reads from the QR code. */
async function saveAndScan(host: Page): Promise<string> {
  await button(host, 'Save & share').click();
  const png = PNG.sync.read(await host.getByRole('img', { name: 'QR code' }).screenshot());
  const code = jsQR(new Uint8ClampedArray(png.data), png.width, png.height);
  expect(code, 'the QR code decodes').not.toBeNull();
  return code!.data;
}

const readBill = async (link: string) => (await fetch(link.replace('/b/', '/api/bills/'))).json();

test('check 10: a typed bill opens, and its QR code leads to it', async ({
  openHost,
  openGuest,
  server,
}) => {
  const host = await openHost();
  await startBill(host, 'Taco night');
  await typeRows(host, [
    ['Nachos', '', '12'],
    ['Margarita', '4', '48.00'],
  ]);
  await host.keyboard.type('5.25');
  await expect(total(host)).toHaveText('$65.25');

  const url = await saveAndScan(host);
  expect(url).toMatch(new RegExp(`^${server.url}/b/[0-9A-Za-z]{10}$`));
  expect(await readBill(url)).toMatchObject({
    status: 'open',
    taxCents: 525,
    items: [
      { name: 'Nachos', quantity: 1, priceCents: 1200 },
      { name: 'Margarita', quantity: 4, priceCents: 4800 },
    ],
  });
  const guest = await openGuest({ url }, 'Sam');
  await expect(guest.getByRole('checkbox', { name: 'Nachos' })).toBeVisible();
});

test('ten lines go in by keyboard, in the room that a phone’s keyboard leaves', async ({
  openHost,
}) => {
  const host = await openHost();
  await startBill(host, 'Long lunch');
  await host.setViewportSize({ width: 390, height: 480 });
  await typeRows(
    host,
    Array.from({ length: 10 }, (_, at): Row => [`Dish ${at}`, '', '10']),
  );
  await expect(field(host, 'Tax')).toBeInViewport({ ratio: 1 });
  await host.getByRole('radio', { name: '18%' }).click();
  await expect(total(host)).toHaveText('$118.00');
  expect(await readBill(await saveAndScan(host))).toMatchObject({ tipPercent: 18, tipCents: 1800 });
});

test('bad input is explained beside its field and kept, even through a reload', async ({
  openHost,
}) => {
  const host = await openHost();
  await button(host, 'New bill').first().click();
  await field(host, 'Title').fill('');
  await button(host, 'Enter manually').click();
  await expect(field(host, 'Title')).toHaveAttribute('aria-invalid', 'true');
  await field(host, 'Title').fill('Typos');
  await button(host, 'Enter manually').click();
  await button(host, 'Save & share').click();
  await expect(field(host, 'Item 1 name')).toHaveAccessibleDescription('Add at least one item');

  const mistakes = [
    ['Item 1 name', 'x'.repeat(81), /80/, '</script> 🌮'],
    ['Item 1 quantity', '0', /1 to 99/, '2'],
    ['Item 1 price', '12.345', /2 decimals/, '12.34'],
    ['Tax', '-1', /negative/, '1'],
    ['Tip', 'lots', /Enter an amount/, '2'],
  ] as const;
  for (const [label, typed] of mistakes) await field(host, label).fill(typed);
  await expect.poll(() => host.evaluate(() => JSON.stringify(localStorage))).toContain('lots');
  await host.reload();
  await button(host, 'Save & share').click();
  await expect(field(host, 'Item 1 name')).toBeFocused();

  for (const [label, typed, message, corrected] of mistakes) {
    await expect(field(host, label)).toHaveValue(typed);
    await expect(field(host, label)).toHaveAccessibleDescription(message);
    await field(host, label).fill(corrected);
    await expect(field(host, label)).toHaveAttribute('aria-invalid', 'false');
  }
  expect(await readBill(await saveAndScan(host))).toMatchObject({
    items: [{ name: '</script> 🌮', quantity: 2, priceCents: 1234 }],
  });
});

test('a tap that leaves a bad field still lands', async ({ seedBill, openHost, server }) => {
  const bill = await seedBill({
    items: ['Soup', 'Tea'].map((name) => ({ name, priceCents: 600 })),
  });
  const host = await openHost();
  await host.goto(`${server.url}/bills/${bill.shareCode}/edit`);
  await field(host, 'Item 1 price').fill('6.005');
  await button(host, 'Remove item 2').click();
  await expect(host.getByText('Removed Tea.')).toBeVisible();
  await expect(field(host, 'Item 1 price')).toHaveAccessibleDescription(/2 decimals/);
});

test('an edit outlasts an outage and a save from another device', async ({
  seedBill,
  openHost,
  server,
}) => {
  const bill = await seedBill({ items: [{ name: 'Soup', priceCents: 600 }] });
  const host = await openHost(bill);
  await host.goto(`${server.url}/bills/${bill.shareCode}/edit`);
  await field(host, 'Item 1 price').fill('7');

  await server.stop();
  await expect(button(host, 'Save')).toBeDisabled();
  await server.start();
  await bill.call('PUT', '/contents', {
    items: bill.items,
    taxCents: 99,
    tipCents: 0,
    tipMode: 'even',
  });

  await button(host, 'Save').click();
  await button(host, 'Save my version').click();
  await host.waitForURL(`**/bills/${bill.shareCode}`);
  expect(await bill.read()).toMatchObject({ taxCents: 0, items: [{ priceCents: 700 }] });
});

test('on a bill of 200 items, saving goes to a mistake far off the screen', async ({
  seedBill,
  openHost,
  server,
}) => {
  const items = Array.from({ length: 200 }, (_, at) => ({ name: `Dish ${at}`, priceCents: 100 }));
  const bill = await seedBill({ items });
  const host = await openHost(bill);
  await host.goto(`${server.url}/bills/${bill.shareCode}/edit`);
  const scrollTo = async (row: number, pixels: number) => {
    await host.mouse.move(8, 400);
    await expect(async () => {
      await host.mouse.wheel(0, pixels);
      await expect(field(host, `Item ${row} price`)).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [0] });
  };

  await scrollTo(90, 800);
  await field(host, 'Item 90 price').fill('oops');
  await scrollTo(20, -800);
  await button(host, 'Save').click();
  await expect(field(host, 'Item 90 price')).toBeFocused();
  await host.keyboard.press('ControlOrMeta+a');
  await host.keyboard.type('2');
  await expect(total(host)).toHaveText('$201.00');
  await button(host, 'Save').click();
  await host.waitForURL(`**/bills/${bill.shareCode}`);
  expect((await bill.read()).items).toHaveLength(200);
});

test('the tip’s address brings its field into view, under a long list', async ({
  seedBill,
  openHost,
  server,
}) => {
  const items = Array.from({ length: 60 }, (_, at) => ({ name: `Dish ${at}`, priceCents: 100 }));
  const bill = await seedBill({ items });
  const host = await openHost();
  await host.goto(`${server.url}/bills/${bill.shareCode}/edit?focus=tip`);
  await expect(field(host, 'Item 61 name')).toBeAttached();
  await expect(field(host, 'Tip')).toBeFocused();
  await expect(field(host, 'Tip')).toBeInViewport({ ratio: 1 });
});

test('keys typed fast into the middle of a name keep their place', async ({ openHost }) => {
  const host = await openHost();
  const draft = await startBill(host, 'Lunch');
  await fillRow(host, 1, 'Fish chips', '9');
  await field(host, 'Item 1 name').focus();
  await field(host, 'Item 1 name').evaluate((input) => input.setSelectionRange(5, 5));
  await host.keyboard.type('and a lot of ', { delay: 10 });
  await expect(field(host, 'Item 1 name')).toHaveValue('Fish and a lot of chips');
  await expect
    .poll(async () => (await draft.read()).items[0]?.name)
    .toBe('Fish and a lot of chips');
});

const dishes = (length) =>
  Array.from({ length }, (_, at) => ({ name: `Dish ${at + 1}`, priceCents: 1200 }));

test('a long sum or price moves no row, and shows whole', async ({ seedBill, openHost }) => {
  const host = await openHost(await seedBill({ items: dishes(40) }));
  await openEditor(host);
  const price = field(host, 'Item 35 price');
  await price.fill('1');
  await price.evaluate((input) => input.scrollIntoView({ block: 'center' }));
  await host.waitForTimeout(500);
  const { y } = await price.boundingBox();
  await host.keyboard.type('2345.50+250.25', { delay: 60 });
  await expect(total(host)).toHaveText('$13,063.75');
  expect(await price.evaluate((box) => box.scrollWidth - box.clientWidth)).toBeLessThan(2);
  await host.keyboard.press('Enter');
  await expect(price).toHaveValue('12595.75');
  expect((await price.boundingBox()).y).toBe(y);
  await expect(field(host, 'Item 36 name')).toBeFocused();
});

test('Enter selects the next field, so typing replaces it', async ({ seedBill, openHost }) => {
  const host = await openHost(await seedBill({ items: dishes(1), taxCents: 100 }));
  await openEditor(host);
  await field(host, 'Item 1 name').click();
  for (const text of ['', '2', '24', '']) {
    await host.keyboard.type(text);
    await host.keyboard.press('Enter');
  }
  await host.keyboard.type('3');
  await expect(field(host, 'Item 1 quantity')).toHaveValue('2');
  await expect(total(host)).toHaveText('$27.00');
});

test('the signs take no double tap: on a price that they cover, or on themselves', async ({
  seedBill,
  openHost,
}) => {
  const host = await openHost(await seedBill({ items: dishes(20) }), { hasTouch: true });
  await openEditor(host);
  await field(host, 'Item 1 price').tap();
  const plus = host.getByRole('button').filter({ hasText: /^\+$/ });
  const { x, y } = await plus.boundingBox();
  await plus.dblclick();
  await expect(field(host, 'Item 1 price')).toHaveValue('12.00+');
  await field(host, 'Item 1 price').fill('12');
  await field(host, 'Item 1 name').tap();
  await expect(plus).toBeHidden();

  const price = field(host, 'Item 12 price');
  await host.touchscreen.tap(x + 30, y + 8);
  await expect(price).toBeFocused();
  await host.waitForTimeout(150);
  await host.touchscreen.tap(x + 30, y + 8);
  await expect(plus).toBeVisible();
  await expect(price).toHaveValue('12.00');
});

test('with text twice the size, a row shows all of its fields', async ({ openHost }) => {
  const host = await openHost();
  await host.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
  await host.reload();
  await startBill(host, 'Lunch');
  await fillRow(host, 1, 'Caesar salad', '128.50');
  await field(host, 'Item 1 quantity').fill('12');
  for (const cell of ['name', 'quantity', 'price']) {
    const input = field(host, `Item 1 ${cell}`);
    await expect(input).toHaveCSS('font-size', '32px');
    await expect(input).toBeInViewport({ ratio: 1 });
    expect(await input.evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
  }
});

// The guest takes the first of two equal lines, and so half of the tax.
const CURRENCIES = [
  {
    name: 'yen',
    locale: 'en-US',
    search: 'yen',
    price: '1,200',
    tax: '240',
    cents: 1200,
    shown: ['¥1,200', '¥120', '¥1,320'],
  },
  {
    name: 'dinars',
    locale: 'en-US',
    search: 'kuwait',
    price: '3.250',
    tax: '0.65',
    cents: 3250,
    shown: ['KWD 3.250', 'KWD 0.325', 'KWD 3.575'],
  },
  {
    name: 'rupiah',
    locale: 'id-ID',
    price: 'Rp 1.250.000',
    tax: '275.000',
    cents: 125_000_000,
    shown: ['Rp 1.250.000,00', 'Rp 137.500,00', 'Rp 1.387.500,00'],
  },
  {
    name: 'euros',
    locale: 'de-DE',
    price: '12,50',
    tax: '4,76',
    cents: 1250,
    shown: ['12,50 €', '2,38 €', '14,88 €'],
  },
];

for (const { name, locale, search, price, tax, cents, shown } of CURRENCIES) {
  test(`${name} are right from typing to the guest’s breakdown`, async ({
    openHost,
    openGuest,
  }) => {
    const host = await openHost(undefined, { locale });
    await startBill(host, 'Abroad', search);
    await typeRows(host, [
      ['Special', '', price],
      ['Other', '', price],
    ]);
    await host.keyboard.type(tax);
    const cutOff = (input: HTMLElement) => input.scrollWidth > input.clientWidth;
    expect(await field(host, 'Item 1 price').evaluate(cutOff)).toBe(false);
    const url = await saveAndScan(host);
    expect((await readBill(url)).items[0].priceCents).toBe(cents);

    const guest = await openGuest({ url }, 'Sam', { locale });
    await guest.getByRole('checkbox', { name: 'Special' }).click();
    await guest
      .getByRole('button', { name: /breakdown/i })
      .first()
      .click();
    for (const amount of shown) await expect(guest.getByRole('dialog')).toContainText(amount);
  });
}
