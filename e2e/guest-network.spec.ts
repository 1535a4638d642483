import type { Page, WebSocketRoute } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { expect } from './support/fixtures';
import {
  banner,
  blockSockets,
  expectStored,
  hostClaims,
  item,
  join,
  test,
  total,
} from './support/smallBill';

const POLL_MS = 10_000;
/** Longer than a page waits for a heartbeat, and than its first reconnection delay after that. */
const SILENCE_MS = 27_000;

/** Passes sockets through. `silence` leaves the current ones open, but carrying nothing. */
async function relaySockets(page: Page): Promise<{ silence(): Promise<void> }> {
  const heard = new Set<WebSocketRoute>();
  let silenced = new Set<WebSocketRoute>();
  await page.routeWebSocket(/\/live$/, (socket) => {
    socket.connectToServer().onMessage((message) => {
      heard.add(socket);
      if (!silenced.has(socket)) socket.send(message);
    });
  });
  return {
    async silence() {
      await expect.poll(() => heard.size).toBeGreaterThan(0);
      silenced = new Set(heard);
    },
  };
}

test('a socket that dies silently is noticed and replaced', async ({ phone, bill }) => {
  const sockets = await relaySockets(phone);
  await join(phone, bill);
  await sockets.silence();
  await hostClaims(bill, 'Nachos');
  await expect(item(phone, 'Nachos')).toContainText('Unclaimed');

  await phone.clock.runFor(SILENCE_MS);
  await expect(item(phone, 'Nachos')).toContainText('Maya');
  // With the clock still, only a new socket can bring this one.
  await hostClaims(bill, 'Burger');
  await expect(item(phone, 'Burger')).toContainText('Maya');
});

for (const event of ['visibilitychange', 'pageshow']) {
  test(`waking by ${event} refetches the bill`, async ({ phone, bill }) => {
    await blockSockets(phone);
    await join(phone, bill);
    await hostClaims(bill, 'Nachos');
    await expect(item(phone, 'Nachos')).toContainText('Unclaimed');

    await phone.evaluate((type) => {
      if (type === 'pageshow') dispatchEvent(new PageTransitionEvent(type, { persisted: true }));
      else document.dispatchEvent(new Event(type));
    }, event);
    await expect(item(phone, 'Nachos')).toContainText('Maya');
  });
}

test('with WebSockets blocked, polling carries the whole job', async ({ phone, bill }) => {
  await blockSockets(phone);
  await join(phone, bill);
  await item(phone, 'Burger').click();
  await expectStored(bill, ['Sam: Burger']);

  await hostClaims(bill, 'Nachos');
  await phone.clock.runFor(POLL_MS);
  await expect(item(phone, 'Nachos')).toContainText('Maya');

  await bill.call('PUT', '/status', { status: 'locked' });
  await phone.clock.runFor(POLL_MS);
  await expect(phone.getByText('This bill is locked')).toBeVisible();

  const sam = (await bill.read()).participants[1]!;
  await bill.call('PUT', `/participants/${sam.id}/paid`, { paid: true });
  await phone.clock.runFor(POLL_MS);
  await expect(total(phone)).toContainText(/Paid\s*\$19\.80/);
  await expect(banner(phone)).toBeHidden();
});

test('offline shows the banner and pauses claims until it ends', async ({ openGuest, bill }) => {
  const sam = await openGuest(bill, 'Sam');
  await sam.context().setOffline(true);
  await expect(banner(sam)).toBeVisible();
  await expect(item(sam, 'Burger')).toBeDisabled();
  await item(sam, 'Burger').click({ force: true });
  await expect(item(sam, 'Burger')).not.toBeChecked();
  await hostClaims(bill, 'Nachos');

  await sam.context().setOffline(false);
  await expect(banner(sam)).toBeHidden();
  await expect(item(sam, 'Nachos')).toContainText('Maya');
  await item(sam, 'Burger').click();
  await expectStored(bill, ['Maya: Nachos', 'Sam: Burger']);
});

test('every screen catches up after a restart', async ({ server, bill, openGuest, openHost }) => {
  const [host, sam, ana] = await Promise.all([
    openHost(bill),
    openGuest(bill, 'Sam'),
    openGuest(bill, 'Ana'),
  ]);
  const screens = [host, sam, ana];
  await expect(item(host, 'Nachos')).toBeVisible();
  let reloads = 0;
  for (const page of screens) page.on('request', (r) => (reloads += +r.isNavigationRequest()));

  await server.stop();
  for (const page of screens) await expect(banner(page)).toBeVisible();
  await server.start();
  await hostClaims(bill, 'Nachos');
  for (const page of screens) {
    await expect(page.getByText('$19.80 unclaimed')).toBeVisible({ timeout: 45_000 });
    await expect(banner(page)).toBeHidden();
  }

  await item(sam, 'Burger').click();
  for (const page of screens) await expect(page.getByText('Everything is claimed')).toBeVisible();
  expect(reloads).toBe(0);
});

test('a tap that the server cannot save yet says so, and is saved later', async ({
  server,
  bill,
  openGuest,
}) => {
  const sam = await openGuest(bill, 'Sam');
  const intruder = new Sqlite(`${server.dataDir}/bills.sqlite`).exec('begin immediate');
  await item(sam, 'Burger').click();
  await expect(item(sam, 'Burger')).toContainText('Not saved yet');
  await expect(banner(sam)).toBeHidden();

  intruder.close();
  await expectStored(bill, ['Sam: Burger']);
});

test('a link that the server cannot open now is a page that says why, and tries again', async ({
  server,
  bill,
  newPhone,
}) => {
  for (let guess = 0; guess < 300; guess += 1) await fetch(`${server.url}/api/bills/guess${guess}`);
  const page = await newPhone();
  const link = bill.url.replace(bill.shareCode, 'AAAAAAAAAA');
  await page.goto(link);
  await expect(page.getByRole('alert')).toContainText(
    /Can’t open the bill yet.*Too many unknown links/,
  );
  await page.screenshot({ path: test.info().outputPath('busy.png') });
  const retry = await page.waitForRequest(link);
  expect(retry.isNavigationRequest()).toBe(true);
});

test('a page that meets newer rules reloads once, and then shows no amount', async ({
  openGuest,
  bill,
}) => {
  const sam = await openGuest(bill, 'Sam');
  await sam.route(`**/api/bills/${bill.shareCode}`, async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, rulesVersion: json.rulesVersion + 1 } });
  });
  let loads = 0;
  sam.on('load', () => (loads += 1));
  await sam.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => loads).toBe(1);
  await expect(sam.getByRole('alert')).toContainText('This page needs an update');
  await sam.waitForLoadState('networkidle');
  await expect(sam.locator('#page')).not.toContainText('$');
  expect(loads).toBe(1);
});
