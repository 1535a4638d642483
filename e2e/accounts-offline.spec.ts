import { expect, test } from './support/fixtures';
import { giveAuthenticator } from './support/passkeys';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const openSettings = (page) => page.getByLabel('Settings', { exact: true }).first().click();
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const tokenOf = (page) => page.evaluate(() => localStorage.getItem('receipt-splitting.session'));
const DINNER = { title: 'Taco night', items: [{ name: 'Tacos', priceCents: 1200 }] };
const SERVER_CALLS = /\/(api|healthz)/;

async function signInAs(page, name) {
  await page.getByLabel('Your name').fill(name);
  await button(page, 'Continue').click();
}

const callAs = (token, method, url) =>
  fetch(url, { method, headers: { authorization: `Bearer ${token}` } });

/** The server gets the next such call, and the page does not get its answer. */
function loseAnswer(page, method, path) {
  let lost = false;
  return page.route(`**/api${path}`, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

test('a bill that was joined is listed and readable after a cold start offline', async ({
  page,
  server,
  seedBill,
}) => {
  const bill = await seedBill(DINNER);
  await page.goto(`${server.url}/bills/${bill.shareCode}`);
  await signInAs(page, 'Jo');
  const tacos = page.getByRole('checkbox', { name: 'Tacos' });
  await expect.poll(async () => (await bill.read()).participants).toHaveLength(2);
  await tacos.click();
  await expect.poll(() => stored(page)).toContain(`itemId\\":\\"${bill.items[0].id}`);

  await page.route(SERVER_CALLS, (route) => route.abort());
  await page.routeWebSocket(SERVER_CALLS, (socket) => socket.close());
  await page.goto(server.url);
  await page.getByText('Joined', { exact: true }).click();
  await page.getByText('Taco night').click();
  await expect(tacos).toBeChecked();
  await expect(tacos).toBeDisabled();
  await expect(page.getByText(/You’re offline/).last()).toBeVisible();
});

test('a bill that was deleted meanwhile leaves the device', async ({ seedBill, openHost }) => {
  const bill = await seedBill(DINNER);
  const host = await openHost(bill);
  await expect.poll(() => stored(host)).toContain('Tacos');
  await host.goto('about:blank');
  await bill.call('DELETE', '');
  await host.goBack();
  await expect(host.getByText('Bill not found')).toBeVisible();
  await expect.poll(() => stored(host)).not.toContain('Tacos');
});

test('after a session expires on a bill, only the same person returns to it', async ({
  server,
  seedBill,
  openHost,
}) => {
  const bill = await seedBill({ ...DINNER, subject: 'Eve' });
  const page = await openHost(bill);
  async function expire() {
    await expect(page.getByRole('checkbox', { name: 'Tacos' })).toBeVisible();
    await callAs(await tokenOf(page), 'DELETE', `${server.url}/api/sessions/current`);
    await page.reload();
    await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  }
  await expire();
  await signInAs(page, 'Eve');
  await expire();
  await signInAs(page, 'Omar');
  await expect(page.getByText('No bills yet')).toBeVisible();
  expect((await bill.read()).participants).toHaveLength(1);
});

test('a Wi-Fi login page is offline, and a sign-out there reaches the server later', async ({
  server,
  openHost,
}) => {
  const host = await openHost();
  const token = await tokenOf(host);
  let probes = 0;
  await host.route(SERVER_CALLS, (route) => {
    if (route.request().url().endsWith('/healthz')) probes += 1;
    return route.fulfill({ contentType: 'text/html', body: '<h1>Accept our terms</h1>' });
  });
  await openSettings(host);
  await expect.poll(() => probes).toBeGreaterThan(1);
  await expect(host.getByText(/You’re offline/).last()).toBeVisible();
  await button(host, 'Sign out').click();
  await button(host, 'Sign out anyway').click();
  await host.reload();
  await expect(host.getByText(/You’re offline/)).toBeVisible();
  const status = async () => (await callAs(token, 'GET', `${server.url}/api/me`)).status;
  expect(await status()).toBe(200);

  await host.unroute(SERVER_CALLS);
  await expect.poll(status).toBe(401);
  await expect.poll(() => stored(host)).not.toContain(token);
});

test('a passkey sign-up whose answer is lost makes one account', async ({ page, server }) => {
  await page.goto(server.url);
  const passkeys = await giveAuthenticator(page);
  await loseAnswer(page, 'POST', '/passkeys');
  async function signUp() {
    await button(page, 'New here? Create a passkey').click();
    await page.getByLabel('Name on your bills').fill('Noor');
    await button(page, 'Create passkey').click();
  }
  await Promise.all([page.waitForEvent('requestfailed'), signUp()]);
  await page.reload();
  await signUp();
  await expect(page.getByText('No bills yet')).toBeVisible();
  expect(await passkeys()).toBe(1);
});

test('a deletion whose answer is lost ends in "deleted", on every device', async ({
  seedBill,
  openHost,
}) => {
  await seedBill(DINNER);
  const [phone, laptop] = [await openHost(), await openHost()];
  await loseAnswer(phone, 'DELETE', '/me');
  await openSettings(phone);
  await button(phone, 'Delete account').click();
  await phone.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(phone, 'Delete my account').click();
  await expect(phone.getByText('Your account has been deleted.')).toBeVisible();
  await laptop.reload();
  await expect(laptop.getByText('Your account has been deleted.')).toBeVisible();
  for (const page of [phone, laptop])
    await expect.poll(() => stored(page)).not.toMatch(/Taco|Maya/);
});
