import type { Locator, Page, WebSocketRoute } from '@playwright/test';
import { test as base, expect } from './support/fixtures';
import type { SeededBill } from './support/seed';

const CLAIMS = '**/claims/*';
const POLL_MS = 10_000;
/** Longer than a page waits for a heartbeat, and than its first reconnection delay after that. */
const SILENCE_MS = 27_000;

const test = base.extend<{ bill: SeededBill; phone: Page }>({
  bill: ({ seedBill }, provide) =>
    seedBill({
      items: [
        { name: 'Nachos', priceCents: 1200 },
        { name: 'Burger', priceCents: 1800 },
      ],
      taxCents: 300,
    }).then(provide),
  // Its clock moves only when a test moves it, so a busy machine fires no timeout or poll.
  phone: async ({ newPhone }, provide) => {
    const page = await newPhone();
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(3_600_000);
    await provide(page);
  },
});

const item = (page: Page, name: string): Locator => page.getByRole('checkbox', { name });
const total = (page: Page): Locator => page.getByRole('status').filter({ hasText: 'Your total' });
const banner = (page: Page): Locator =>
  page.getByRole('alert').filter({ hasText: 'You’re offline' });

async function join(page: Page, bill: SeededBill): Promise<void> {
  await page.goto(bill.url);
  // The page makes its first call after its first frame.
  const checked = page.waitForResponse(`**/api/bills/${bill.shareCode}`);
  await page.clock.runFor(100);
  await (await checked).finished();
  await page.getByLabel('Your name').fill('Sam');
  await page.getByRole('button', { name: 'Join the bill' }).click();
  await expect(total(page)).toContainText('$0.00');
}

function hostClaims(bill: SeededBill, name: string): Promise<unknown> {
  const { id } = bill.items.find((entry) => entry.name === name)!;
  return bill.call('PUT', `/items/${id}/claims/${bill.hostId}`, {});
}

/** Waits until the server holds exactly these claims, each as "Sam: Nachos". */
async function expectStored(bill: SeededBill, expected: string[]): Promise<void> {
  const stored = async (): Promise<string[]> => {
    const { claims, items, participants } = await bill.read();
    return claims.map(({ itemId, participantId }) => {
      const person = participants.find(({ id }) => id === participantId)!;
      return `${person.displayName}: ${items.find(({ id }) => id === itemId)!.name}`;
    });
  };
  await expect.poll(stored).toEqual(expected);
}

/** Keeps claims from reaching the server until the returned function is called. */
async function holdClaims(page: Page): Promise<() => void> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(CLAIMS, (route) => released.then(() => route.continue()));
  return release;
}

const blockSockets = (page: Page): Promise<void> =>
  page.routeWebSocket(/\/live$/, (socket) => socket.close());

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

test('taps before the script has started count once each', async ({ phone, bill }) => {
  await join(phone, bill);
  await phone.reload();
  await item(phone, 'Nachos').dblclick();
  await item(phone, 'Burger').click();
  await expect(item(phone, 'Nachos')).toHaveCSS('opacity', '0.5');
  await expectStored(bill, []);

  await phone.clock.runFor(100);
  await expect(total(phone)).toContainText('$33.00');
  await expect(item(phone, 'Nachos')).toHaveCSS('opacity', '1');
  await expect.poll(async () => (await bill.read()).claims).toHaveLength(2);
});

test('a tap that loses a race rolls back with the reason', async ({ phone, bill }) => {
  await blockSockets(phone);
  await join(phone, bill);
  const release = await holdClaims(phone);
  await item(phone, 'Nachos').click();
  await expect(total(phone)).toContainText('$13.20');

  await hostClaims(bill, 'Nachos');
  release();
  await expect(phone.getByRole('alert')).toContainText('Already claimed by Maya');
  await expect(item(phone, 'Nachos')).not.toBeChecked();
  await expect(total(phone)).toContainText('$0.00');

  await phone.getByRole('button', { name: 'Share it' }).click();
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
  await item(phone, 'Nachos').dblclick();
  await item(phone, 'Burger').click({ clickCount: 3 });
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
    await expect(page.getByText('$18.00 unclaimed')).toBeVisible({ timeout: 45_000 });
    await expect(banner(page)).toBeHidden();
  }

  await item(sam, 'Burger').click();
  for (const page of screens) await expect(page.getByText('Everything is claimed')).toBeVisible();
  expect(reloads).toBe(0);
});
