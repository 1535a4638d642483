// Treats, merges, splits and locks: each shows what it moves, and keeps what people said.
import { expect, test } from './support/fixtures';
import { button, expectTotals, item, itemId, person, press, seat } from './support/table';

const DINNER = {
  items: [
    { name: 'Wine', priceCents: 6000 },
    { name: 'Margarita', quantity: 4, priceCents: 4800 },
    { name: 'Burger', priceCents: 2000 },
  ],
  payHandle: '@maya',
};
const line = (page, name) => page.getByRole('group', { name });

test('the table carries a treated guest’s half, with whoever joins later', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(DINNER);
  await seat(bill, {
    Maya: { Burger: null },
    Bea: { Wine: null, Margarita: 1 },
    Ana: { Wine: null },
  });
  const host = await openHost(bill);
  await person(host, 'Bea').click();
  await press(host, 'Treat Bea');
  await expect(line(host, 'Ana, +$21.00, From $30.00 to $51.00')).toBeVisible();
  await press(host, 'Treat', 'Back');
  await expect(host.getByText('The table is treating Bea.')).toBeVisible();
  await seat(bill, { Dev: { Margarita: 3 } });
  await expectTotals(bill, [3400, 0, 4400, 5000]);
  await press(host, /^Your total/);
  await expect(line(host, 'Your part of Bea’s treat, $14.00')).toBeVisible();
});

test('turning Shared off cannot give someone the units that they did not count', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(DINNER);
  await seat(bill, { Ann: { Margarita: 1 } });
  const host = await openHost(bill);
  await host.getByRole('switch', { name: 'Shared: Margarita' }).click();
  await expect(host.getByText('Someone had only some of these, so it stays shared')).toBeVisible();
  await expectTotals(bill, [0, 1200]);
});

test('a merge and a removal show each amount that would move', async ({ seedBill, openHost }) => {
  const bill = await seedBill(DINNER);
  await seat(bill, {
    Ana: { Margarita: null },
    Sam: { Margarita: null },
    Sammy: { Margarita: null },
  });
  const host = await openHost(bill);
  await person(host, 'Sammy').click();
  await press(host, 'Remove or merge');
  await expect(line(host, 'Ana, +$8.00, From $16.00 to $24.00')).toBeVisible();
  await host.getByRole('radio', { name: 'Maya' }).click();
  await expect(line(host, 'Maya, +$16.00')).toBeVisible();
  await expect(line(host, 'Ana, +')).toBeHidden();
});

test('the split outlasts an unlock, so no amount moves, and can be turned off', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(DINNER);
  await seat(bill, { Maya: { Burger: null }, Sam: { Margarita: 4 } });
  const host = await openHost(bill);
  await press(host, 'Lock bill');
  await expect(line(host, 'Sam, +$30.00, From $48.00 to $78.00')).toBeVisible();
  await press(host, 'Split it among 2 people');
  await host.getByRole('switch', { name: 'Paid: Sam' }).click();
  await press(host, 'Unlock');
  await expect(host.getByText('The table splits what nobody claims.')).toBeVisible();
  await expect(host.getByRole('switch', { name: 'Paid: Sam' })).toBeChecked();
  await expectTotals(bill, [5000, 7800]);
  await press(host, 'Bill options', 'Stop splitting what’s unclaimed', 'Stop splitting');
  await expectTotals(bill, [2000, 4800]);
});

test('a lock from a stalled screen asks again', async ({ seedBill, openHost }) => {
  const bill = await seedBill(DINNER);
  await seat(bill, { Maya: { Wine: null, Margarita: 4 }, Ben: { Burger: null } });
  const host = await openHost(bill);
  await host.routeWebSocket(/\/live$/, () => {});
  await host.reload();
  await expect(host.getByText('Everything is claimed')).toBeVisible();
  await bill.call('DELETE', `/items/${itemId(bill, 'Burger')}/claims/Ben`);
  await press(host, 'Lock bill');
  await expect(host.getByText('$20.00 is still unclaimed')).toBeVisible();
  expect((await bill.read()).status).toBe('open');
  await press(host, 'Leave it unassigned');
  await expect(button(host, 'Unlock')).toBeVisible();
});

test('a comp shows on its row, and helps only the one who had the dish', async ({
  seedBill,
  openHost,
}) => {
  const items = [
    { name: 'Steak', priceCents: 4000 },
    { name: 'Salmon', priceCents: 3000 },
  ];
  const bill = await seedBill({ items });
  const comp = {
    id: 'comp',
    kind: 'discount',
    cents: 3000,
    itemIds: [itemId(bill, 'Salmon')],
    label: 'Comp',
  };
  await bill.call('PUT', '/contents', {
    ...(await bill.read()),
    taxCents: 320,
    adjustments: [comp],
  });
  await seat(bill, { Pat: { Steak: null } });
  const host = await openHost(bill);
  await item(host, 'Salmon').click();
  await expect(host.getByText('Comp −$30.00')).toBeVisible();
  await expectTotals(bill, [0, 4320]);
});
