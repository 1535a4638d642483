import type { Page } from '@playwright/test';
import { expect } from './support/fixtures';
import {
  blockSockets,
  button,
  doubleTap,
  expectStored,
  hostClaims,
  item,
  join,
  test,
  total,
} from './support/smallBill';

const CLAIMS = '**/claims/*';

/** Keeps these requests from leaving until the returned function is called. */
async function hold(page: Page, pattern: string): Promise<() => void> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}

const holdClaims = (page: Page): Promise<() => void> => hold(page, CLAIMS);

test('a tap shows at once, and a slow one spins with its row disabled', async ({ phone, bill }) => {
  await join(phone, bill);
  const release = await holdClaims(phone);
  const nachos = item(phone, 'Nachos');
  const spinner = nachos.and(phone.locator('[data-mark=slow][aria-busy=true]'));

  await nachos.click();
  await expect(nachos).toBeChecked();
  await expect(total(phone)).toContainText('$13.20');
  await expect(spinner).toBeHidden();
  await expectStored(bill, []);

  await phone.clock.runFor(2000);
  await expect(spinner).toBeVisible();
  await expect(nachos).toBeDisabled();
  await expect(item(phone, 'Burger')).toBeEnabled();
  await nachos.click({ force: true });

  release();
  await expect(nachos).toBeEnabled();
  await expect(spinner).toBeHidden();
  await expect(nachos).toBeChecked();
  await expectStored(bill, ['Sam: Nachos']);
});

test('a name sent before the script has started is not lost', async ({ phone, bill }) => {
  await phone.goto(bill.url);
  await phone.getByLabel('Your name').fill('Sam');
  await phone.keyboard.press('Enter');
  await expect(phone.getByRole('button', { name: 'Join the bill' })).toHaveCSS('opacity', '0.5');

  await phone.clock.runFor(100);
  await expect(total(phone)).toContainText('$0.00');
  expect((await bill.read()).participants[1]!.displayName).toBe('Sam');
});

/** Keeps the page's script from arriving until the returned function is called. */
const holdScript = (page: Page): Promise<() => void> => hold(page, '**/b/assets/*.js');

test('a tap before the script has arrived is stored without it, once', async ({
  openGuest,
  bill,
}) => {
  const sam = await openGuest(bill, 'Sam');
  const release = await holdScript(sam);
  await sam.reload({ waitUntil: 'domcontentloaded' });
  await doubleTap(item(sam, 'Nachos'));
  await item(sam, 'Burger').click();
  await expectStored(bill, ['Sam: Nachos', 'Sam: Burger']);

  release();
  await expect(total(sam)).toContainText('$33.00');
  await item(sam, 'Nachos').click();
  await expectStored(bill, ['Sam: Burger']);
});

test('an early tap that is lost is repeated, and one that is refused says so', async ({
  openGuest,
  bill,
}) => {
  const sam = await openGuest(bill, 'Sam');
  const release = await holdScript(sam);
  await sam.reload({ waitUntil: 'domcontentloaded' });
  await sam.route(CLAIMS, (route) => route.abort(), { times: 1 });
  await item(sam, 'Nachos').click();
  await hostClaims(bill, 'Burger');
  await item(sam, 'Burger').click();

  release();
  await expect(sam.getByRole('alert')).toContainText('Burger Already claimed by Maya');
  await expectStored(bill, ['Maya: Burger', 'Sam: Nachos']);
});

test('a script that fails to arrive is fetched again', async ({ openGuest, bill }) => {
  const sam = await openGuest(bill, 'Sam');
  await sam.route('**/b/assets/*.js', (route) => route.abort());
  await sam.reload();
  await button(sam, 'Breakdown').click();
  await expect(sam.getByRole('dialog')).toContainText('Nothing claimed');
});

test('taps that lose a race each say why on their row, while it is true', async ({
  phone,
  bill,
}) => {
  await blockSockets(phone);
  await join(phone, bill);
  const release = await holdClaims(phone);
  for (const name of ['Nachos', 'Burger']) {
    await item(phone, name).click();
    await hostClaims(bill, name);
  }
  await expect(total(phone)).toContainText('$33.00');

  release();
  await expect(phone.getByRole('alert')).toHaveText([
    /Nachos Already claimed by Maya/,
    /Burger Already claimed by Maya/,
  ]);
  await expect(total(phone)).toContainText('$0.00');

  await bill.call('DELETE', `/items/${bill.items[1]!.id}/claims/${bill.hostId}`);
  await phone.clock.runFor(10_000);
  await expect(phone.getByRole('alert')).toHaveText([/Nachos/]);
  await button(phone, 'Share it').click();
  await expect(total(phone)).toContainText('$6.60');
  await expectStored(bill, ['Maya: Nachos', 'Sam: Nachos']);
});

test('a tap that arrives after the lock rolls back with the reason', async ({ phone, bill }) => {
  await join(phone, bill);
  const release = await holdClaims(phone);
  await item(phone, 'Nachos').click();
  await bill.call('PUT', '/status', { status: 'locked' });
  release();

  await expect(phone.getByRole('alert')).toContainText(/locked/i);
  await expect(item(phone, 'Nachos')).not.toBeChecked();
  await expectStored(bill, []);
});

test('taps faster than the network end as the last one left them', async ({ phone, bill }) => {
  await join(phone, bill);
  const release = await holdClaims(phone);
  let answers = 0;
  phone.on('response', (response) => (answers += Number(response.url().includes('/claims/'))));
  for (const name of ['Nachos', 'Burger', 'Nachos', 'Burger', 'Burger'])
    await item(phone, name).click();
  release();

  await expect.poll(() => answers).toBe(5);
  await expectStored(bill, ['Sam: Burger']);
  await expect(item(phone, 'Nachos')).not.toBeChecked();
  await expect(item(phone, 'Burger')).toBeChecked();
  await expect(total(phone)).toContainText('$19.80');
});

test('lost replies leave one guest with one claim', async ({ phone, bill }) => {
  await blockSockets(phone);
  await phone.route(/\/membership$|\/claims\//, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await join(phone, bill);
  const checked = phone.waitForResponse(`**/api/bills/${bill.shareCode}`);
  await item(phone, 'Nachos').click();
  await checked;

  await expectStored(bill, ['Sam: Nachos']);
  expect((await bill.read()).participants).toHaveLength(2);
  await expect(item(phone, 'Nachos')).toBeChecked();
  await expect(phone.getByRole('alert')).toBeHidden();
});

test('a claim lost on its way is sent again', async ({ phone, bill }) => {
  await join(phone, bill);
  await phone.route(CLAIMS, (route) => route.abort('connectionreset'), { times: 1 });
  await item(phone, 'Nachos').click();

  await expectStored(bill, ['Sam: Nachos']);
  await expect(item(phone, 'Nachos')).toBeChecked();
});
