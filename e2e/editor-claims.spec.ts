// Editing a bill while people claim from it.
import { backOnBill, button, field, fillRow, openEditor, total } from './support/editor';
import { expect, test } from './support/fixtures';

const STEAK = { name: 'Steak', priceCents: 4000 };
const SALMON = { name: 'Salmon', priceCents: 3000 };

async function claim(bill, name, place, more = {}) {
  await bill.call('POST', '/participants', { id: name, displayName: name });
  await bill.call('PUT', `/items/${bill.items[place].id}/claims/${name}`, { share: true, ...more });
}

async function totals(bill) {
  const { shares } = await bill.read();
  const guests = shares.filter(({ participantId }) => participantId !== bill.hostId);
  return Object.fromEntries(guests.map((share) => [share.participantId, share.totalCents]));
}

test('removing an item names who has claimed it since, though the socket is silent', async ({
  seedBill,
  openHost,
  server,
}) => {
  const bill = await seedBill({ items: [STEAK, SALMON] });
  const host = await openHost();
  await host.routeWebSocket(/live/, () => {});
  await host.goto(`${server.url}/bills/${bill.shareCode}/edit`);
  await button(host, 'Remove item 2').click();
  await claim(bill, 'Ben', 1);
  await button(host, 'Save').click();
  const sheet = host.getByRole('dialog');
  await expect(sheet).toContainText('Salmon is removed. It was claimed by Ben.');
  await expect(sheet).toContainText('−$30.00');

  await claim(bill, 'Cy', 1);
  await button(host, 'Save anyway').click();
  await expect(sheet).toContainText('claimed by Ben and Cy');
  await button(host, 'Save anyway').click();
  await backOnBill(host, bill);
  expect((await bill.read()).items).toMatchObject([STEAK]);
});

test('a retyped row keeps its claims or drops them, as the host says', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill({ items: [STEAK, SALMON] });
  await claim(bill, 'Ana', 0);
  await claim(bill, 'Ben', 1);
  const host = await openHost(bill);
  await openEditor(host);
  await field(host, 'Item 1 name').fill('Rib-eye');
  await fillRow(host, 2, 'Lobster', '60');
  await button(host, 'Save').click();
  await expect(host.getByText('Salmon becomes Lobster. It was claimed by Ben.')).toBeVisible();
  await host
    .getByRole('radiogroup', { name: 'Lobster' })
    .getByRole('radio', { name: 'Drop claims' })
    .click();
  await button(host, 'Save anyway').click();
  await backOnBill(host, bill);
  expect(await totals(bill)).toEqual({ Ana: 4000, Ben: 0 });
});

test('+1 keeps the unit price, and asks only where portions would move', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill({ items: [{ name: 'IPA', quantity: 2, priceCents: 1600 }, SALMON] });
  await claim(bill, 'Sam', 0);
  await claim(bill, 'Ana', 1, { portions: 2 });
  await claim(bill, 'Ben', 1);
  const host = await openHost(bill);
  await openEditor(host);
  await button(host, '+1 of item 1').click({ clickCount: 3 });
  await expect(field(host, 'Item 1 price')).toHaveValue('40.00');
  await button(host, 'Save').click();
  await backOnBill(host, bill);
  expect(await totals(bill)).toEqual({ Sam: 1600, Ana: 2000, Ben: 1000 });

  await openEditor(host);
  await button(host, '+1 of item 2').click();
  await button(host, 'Save').click();
  await expect(host.getByRole('dialog')).toContainText(/Salmon changes the amount for Ana and Ben/);
});

test('a negative row becomes a discount on the dish above it', async ({ seedBill, openHost }) => {
  const bill = await seedBill({ items: [STEAK, SALMON], taxCents: 320 });
  await claim(bill, 'Ana', 0);
  await claim(bill, 'Ben', 1);
  const host = await openHost(bill);
  await openEditor(host);
  await fillRow(host, 3, 'Comp', '-35');
  await button(host, 'Make it a discount').click();
  await expect(host.getByRole('dialog').getByRole('checkbox', { name: 'Salmon' })).toBeChecked();
  await button(host, 'Done').click();
  await expect(host.getByRole('dialog')).toContainText('on Salmon are more than its price');
  await button(host, 'On the house: $30.00 off').click();
  await button(host, 'Done').click();
  await expect(total(host)).toHaveText('$43.20');
  await button(host, 'Save').click();
  await backOnBill(host, bill);
  expect(await totals(bill)).toEqual({ Ana: 4320, Ben: 0 });
});

test('a tax on some items goes and comes back with them', async ({ seedBill, openHost }) => {
  const bill = await seedBill({ items: [STEAK, { name: 'Wine', priceCents: 2000 }] });
  const host = await openHost(bill);
  await openEditor(host);
  await button(host, 'Discount or tax on some items').click();
  const sheet = host.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Tax' }).click();
  await sheet.getByRole('checkbox', { name: 'Wine' }).click();
  await field(host, 'Amount').fill('2');
  await button(host, 'Done').click();
  await expect(host.getByRole('button', { name: /On Wine/ })).toContainText('+$2.00');

  await button(host, 'Remove item 2').click();
  await expect(total(host)).toHaveText('$40.00');
  await button(host, 'Undo').click();
  await button(host, 'Save').click();
  await backOnBill(host, bill);
  expect((await bill.read()).adjustments).toMatchObject([
    { kind: 'tax', cents: 200, itemIds: [bill.items[1].id] },
  ]);
});
