import type { Locator, Page } from '@playwright/test';
import { launchOptions } from './support/chromium';
import { test, expect } from './support/fixtures';

/** Browsers trust localhost as they do HTTPS, which hides what a home network's address lacks. */
const PLAIN_HOST = 'dinner.test';
const DINNER = {
  title: 'Luigi’s',
  payHandle: '@maya-pays',
  items: [
    { name: 'Nachos', priceCents: 1200 },
    { name: 'Burger', priceCents: 1800 },
  ],
  taxCents: 300,
};

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, `--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`],
  },
});

const nachos = (page: Page): Locator => page.getByRole('checkbox', { name: 'Nachos' });
const total = (page: Page): Locator => page.getByRole('status').filter({ hasText: 'Your total' });

async function joinAndClaim(page: Page): Promise<void> {
  await page.getByLabel('Your name').fill('Sam');
  await page.getByRole('button', { name: 'Join the bill' }).click();
  const answer = page.waitForResponse('**/claims/*');
  await nachos(page).click();
  expect((await answer).ok()).toBe(true);
  await expect(total(page)).toContainText('$13.20');
}

test('with storage blocked a guest still claims, and is warned', async ({ seedBill, newPhone }) => {
  const bill = await seedBill(DINNER);
  const page = await newPhone();
  await page.addInitScript(() => {
    for (const store of ['localStorage', 'sessionStorage']) {
      Object.defineProperty(window, store, {
        get() {
          throw new DOMException('Access is denied', 'SecurityError');
        },
      });
    }
  });
  await page.goto(bill.url);
  await joinAndClaim(page);

  await expect(page.getByText('This browser won’t remember you')).toBeVisible();
  expect((await bill.read()).claims).toHaveLength(1);
});

test('closing and reopening the tab keeps the same guest', async ({ seedBill, newPhone }) => {
  const bill = await seedBill(DINNER);
  const first = await newPhone();
  await first.goto(bill.url);
  await joinAndClaim(first);
  await first.close();

  const second = await first.context().newPage();
  await second.goto(bill.url);
  await expect(nachos(second)).toBeChecked();
  await expect(second.getByText('won’t remember you')).toBeHidden();
  await nachos(second).click();
  await expect.poll(async () => (await bill.read()).claims).toEqual([]);
  expect((await bill.read()).participants).toHaveLength(2);
});

test('the token alone says who a guest is, whatever the cookie says', async ({
  seedBill,
  newPhone,
}) => {
  const bill = await seedBill(DINNER);
  const page = await newPhone();
  await page.goto(bill.url);
  await joinAndClaim(page);

  await page.context().clearCookies();
  await page.reload();
  await expect(nachos(page)).toBeChecked();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByLabel('Your name')).toBeVisible();
  await expect(page.getByText('removed you')).toBeHidden();
  await expect(page.getByRole('heading', { level: 1 })).toHaveCount(1);
});

test('the server draws a returning guest’s own screen, in their language', async ({
  seedBill,
  newPhone,
  openGuest,
}) => {
  const bill = await seedBill({ ...DINNER, currency: 'EUR' });
  const name = '<img src=x> $& </script>';
  const first = await openGuest(bill, name, { locale: 'de-DE' });
  await nachos(first).click();
  await expect.poll(async () => (await bill.read()).claims).toHaveLength(1);

  const storageState = await first.context().storageState();
  const unscripted = await newPhone({ storageState, locale: 'de-DE', javaScriptEnabled: false });
  await unscripted.goto(bill.url);
  await expect(nachos(unscripted)).toBeChecked();
  await expect(nachos(unscripted)).toContainText(name);
  await expect(total(unscripted)).toContainText('13,20 €');
});

test('joining and copying work over plain HTTP', async ({ seedBill, newPhone }) => {
  const bill = await seedBill(DINNER);
  const page = await newPhone();
  const url = new URL(bill.url);
  url.hostname = PLAIN_HOST;
  const heartbeat = page.waitForEvent('websocket').then((ws) => ws.waitForEvent('framereceived'));
  await page.goto(url.href);
  expect(await page.evaluate(() => [isSecureContext, 'clipboard' in navigator])).toEqual([
    false,
    false,
  ]);
  await heartbeat;
  await joinAndClaim(page);
  await page.getByRole('button', { name: 'Breakdown' }).click();

  const paymentApp = await page.context().newPage();
  await paymentApp.setContent('<input>');
  const field = paymentApp.getByRole('textbox');
  for (const [name, text] of [
    ['Copy amount', '13.20'],
    ['Copy payment handle', '@maya-pays'],
  ] as const) {
    await page.getByRole('button', { name }).click();
    await field.clear();
    await field.press('ControlOrMeta+V');
    await expect(field).toHaveValue(text);
  }
});

test('a link preview joins nobody and finds no name or amount', async ({ seedBill, newPhone }) => {
  const bill = await seedBill(DINNER);
  await bill.call('POST', '/participants', { id: 'grandma', displayName: 'Grandma' });
  const before = await bill.read();

  // Some previews only read the HTML; others run the page.
  for (const javaScriptEnabled of [false, true]) {
    const preview = await newPhone({ javaScriptEnabled, userAgent: 'WhatsApp/2.23.20.0' });
    await preview.goto(bill.url, { waitUntil: 'networkidle' });
    const tags = await preview
      .locator('title, meta')
      .evaluateAll((found) => found.map((tag) => tag.outerHTML).join('\n'));
    expect(tags).toContain('<title>Split the bill</title>');
    expect(tags).not.toMatch(/Luigi|Maya|Grandma|Nachos|\$|\d\.\d\d/i);
  }
  expect(await bill.read()).toEqual(before);
});

test('the page is unindexed and talks only to its server', async ({ seedBill, newPhone }) => {
  const bill = await seedBill(DINNER);
  const page = await newPhone();
  const hosts = new Set<string>();
  const referrers: Promise<string | null>[] = [];
  const errors: string[] = [];
  page.on('request', (request) => {
    hosts.add(new URL(request.url()).host);
    // Chromium ignores the page's policy for the fonts of an inline style; they are same-origin.
    if (request.resourceType() !== 'font') referrers.push(request.headerValue('referer'));
  });
  page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  const headers = (await page.goto(bill.url))!.headers();
  await joinAndClaim(page);
  await page.getByRole('button', { name: 'Breakdown' }).click();
  await expect(page.getByRole('dialog')).toContainText('@maya-pays');

  expect([...hosts]).toEqual([new URL(bill.url).host]);
  expect((await Promise.all(referrers)).filter(Boolean)).toEqual([]);
  expect(errors).toEqual([]);
  expect(headers['referrer-policy']).toBe('no-referrer');
  expect(headers['cache-control']).toContain('no-store');
  await expect(page.locator('meta[name=robots]')).toHaveAttribute('content', /noindex/);

  const policy = headers['content-security-policy'];
  expect(policy).toMatch(/default-src '(none|self)'/);
  expect(policy).toMatch(/script-src 'sha256-/);
  expect(policy).toContain("frame-ancestors 'none'");
  expect(policy).not.toMatch(/unsafe-|\*|https?:/);
});

test('a link that stops at /b/ is a page', async ({ server, newPhone }) => {
  const page = await newPhone();
  expect((await page.goto(`${server.url}/b/`))!.status()).toBe(404);
  await expect(page.getByRole('alert')).toContainText('The link may be incomplete');
});

test('the breakdown opens without what Safari 15.0 lacks', async ({ seedBill, newPhone }) => {
  const page = await newPhone();
  await page.addInitScript(`
    delete HTMLDialogElement.prototype.showModal;
    for (const name of ['at', 'findLast', 'findLastIndex', 'toSorted', 'toReversed'])
      delete Array.prototype[name];
    delete String.prototype.at;
    delete Object.hasOwn;
    delete window.structuredClone;`);
  const script = page.waitForResponse('**/b/assets/*.js').then((answer) => answer.text());
  await page.goto((await seedBill(DINNER)).url);
  expect(await script).not.toMatch(/\(\?<[=!]/);
  await joinAndClaim(page);
  await page.getByRole('button', { name: 'Breakdown' }).click();
  await expect(page.getByRole('dialog')).toContainText('$13.20');
});
