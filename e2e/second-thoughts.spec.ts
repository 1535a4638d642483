import { expect, test } from './support/fixtures';
import { item, total } from './support/smallBill';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const question = (page) => page.getByRole('group', { name: 'How many did you have?' }).first();

const ROUND = {
  items: [
    { name: 'Beer', quantity: 12, priceCents: 7200 },
    { name: 'Wine', quantity: 4, priceCents: 4000 },
    { name: 'Burger', priceCents: 1800 },
    { name: 'Cake', priceCents: 700 },
  ],
  payHandle: '@maya-pays',
};

test('an unanswered count outlasts other taps, and takes one tap to answer', async ({
  seedBill,
  openGuest,
}) => {
  const sam = await openGuest(await seedBill(ROUND), 'Sam');
  await item(sam, 'Beer').click();
  await item(sam, 'Burger').click();
  await expect(item(sam, 'Beer')).toContainText('All 12 yours');
  await sam.screenshot({ path: test.info().outputPath('many.png') });
  await button(question(sam), '2').click();
  await expect(total(sam)).toContainText('$30.00');
  await button(sam, 'More').click();
  await expect(total(sam)).toContainText('$36.00');
  await item(sam, 'Cake').click();
  await expect(question(sam)).toBeHidden();
});

test('the news that a tap was not saved outlasts other taps', async ({ seedBill, openGuest }) => {
  const sam = await openGuest(await seedBill(ROUND), 'Sam');
  await sam.route('**/claims/*', (route) => route.abort(), { times: 2 });
  await item(sam, 'Burger').click();
  const news = sam.getByRole('alert').filter({ hasText: /Burger.*No connection/ });
  await expect(news).toBeVisible();
  await item(sam, 'Cake').click();
  await expect(total(sam)).toContainText('$7.00');
  await expect(news).toBeVisible();
  await item(sam, 'Burger').click();
  await expect(news).toBeHidden();
});

test('everyone sees when more units are counted than there are', async ({
  seedBill,
  openGuest,
  openHost,
}) => {
  const bill = await seedBill(ROUND);
  const screens = [await openHost(bill), await openGuest(bill, 'Sam')];
  for (const page of screens) {
    await item(page, 'Wine').click();
    await button(question(page), '3').click();
    await expect(item(screens[1], 'Wine')).toContainText('of 4 taken');
  }
  for (const page of screens) await expect(item(page, 'Wine')).toContainText('6 of 4 taken');
});

test('a locked line still tells who had how many', async ({ seedBill, openGuest, openHost }) => {
  const bill = await seedBill({ items: ROUND.items.slice(0, 1) });
  const sam = await openGuest(bill, 'Sam');
  for (const [id, portions] of Object.entries({ Ana: 1, Ben: 2, Cy: 10 })) {
    await bill.call('POST', '/participants', { id, displayName: id });
    await bill.call('PUT', `/items/${bill.items[0].id}/claims/${id}`, { portions });
  }
  const host = await openHost(bill);
  await button(host, 'Lock bill').click();
  await expect(host.getByText('Beer: 13 of 12 taken.')).toBeVisible();
  await button(host, 'Lock anyway').click();
  await host.getByRole('button', { name: /Ben ×2/ }).click();
  await expect(host.getByText('Cy ×10')).toBeVisible();
  await button(sam, 'Options for Beer').click();
  await expect(sam.getByRole('dialog')).toContainText('Cy ×10');
});

test('after paying, a guest copies only what is still due, and the host settles it', async ({
  seedBill,
  openGuest,
  openHost,
}) => {
  const bill = await seedBill(ROUND);
  const host = await openHost(bill);
  const sam = await openGuest(bill, 'Sam', { permissions: ['clipboard-read', 'clipboard-write'] });
  await item(sam, 'Burger').click();
  await expect.poll(async () => (await bill.read()).claims.length).toBe(1);
  await host.getByRole('switch', { name: 'Paid: Sam' }).click();
  await expect(total(sam)).toContainText('Paid');
  await item(sam, 'Cake').click();
  await expect(total(sam)).toContainText('$7.00 still due');
  await button(sam, 'Breakdown').click();
  await button(sam, 'Copy amount').click();
  expect(await sam.evaluate(() => navigator.clipboard.readText())).toBe('7.00');

  await host.clock.setFixedTime(Date.now());
  await host.getByRole('switch', { name: 'Settle: Sam' }).click();
  await expect(sam.getByRole('dialog')).not.toContainText(/still due/i);
  expect((await bill.read()).participants[1]).toMatchObject({ paid: true, paidCents: 2500 });

  await host.getByRole('switch', { name: 'Paid: Sam' }).click();
  await expect(sam.getByRole('dialog')).toContainText('$7.00 still due');
});

test('what the lock split is explained, and is unclaimed again after an unlock', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill(ROUND);
  await bill.call('PUT', `/items/${bill.items[0].id}/claims/${bill.hostId}`, {});
  const sam = await openGuest(bill, 'Sam');
  await item(sam, 'Wine').click();
  await button(question(sam), '3').click();
  await expect.poll(async () => (await bill.read()).claims.at(-1).portions).toBe(3);
  await bill.call('PUT', '/status', { status: 'locked', splitUnclaimed: true });
  await expect(total(sam)).toContainText('$47.50');
  await button(sam, 'Breakdown').click();
  await expect(sam.getByText('the host split what nobody claimed')).toHaveCount(3);
  await button(sam, 'Close').click();

  await bill.call('PUT', '/status', { status: 'open' });
  await expect(total(sam)).toContainText('$30.00');
  const late = await openGuest(bill, 'Lee');
  await item(late, 'Wine').click();
  await item(late, 'Cake').click();
  await expect(total(late)).toContainText('$17.00');
});
