import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PHONE } from './chromium';
import { startLossyProxy, type LossyProxy } from './lossyProxy';
import { seedBill, type SeededBill, type SeedOptions } from './seed';
import { startServer, type RunningServer } from './server';

interface Fixtures {
  server: RunningServer;
  /** In front of the server. Open `lossyProxy.via(url)` to go through it. */
  lossyProxy: LossyProxy;
  seedBill(options: SeedOptions): Promise<SeededBill>;
  /** A page in a browser context of its own. */
  newPhone(options?: BrowserContextOptions): Promise<Page>;
  /** A guest who has opened the link and given a name. */
  openGuest(
    bill: Pick<SeededBill, 'url'>,
    name: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
  /** The signed-in host: on the bill if one is given, otherwise on the dashboard. */
  openHost(bill?: SeededBill, options?: BrowserContextOptions): Promise<Page>;
}

/** So that a test's locale changes how amounts are written, and not the names of its controls. */
async function chooseEnglish(page: Page, url: string): Promise<void> {
  await page.context().addCookies([{ name: 'language', value: 'en', url }]);
  await page.addInitScript(() => localStorage.setItem('receipt-splitting.language', 'en'));
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  server: async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.dispose();
  },
  lossyProxy: async ({ server }, provide) => {
    const proxy = await startLossyProxy(server.url);
    await provide(proxy);
    await proxy.close();
  },
  seedBill: ({ server }, provide) => provide((options) => seedBill(server.url, options)),
  newPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  openGuest: ({ newPhone }, provide) =>
    provide(async (bill, name, options) => {
      const page = await newPhone(options);
      if (options?.locale) await chooseEnglish(page, bill.url);
      await page.goto(bill.url);
      const field = page.getByLabel('Your name');
      await field.fill(name);
      await field.press('Enter');
      await expect(field).toBeHidden();
      return page;
    }),
  openHost: ({ newPhone, server }, provide) =>
    provide(async (bill, options) => {
      const page = await newPhone(options);
      if (options?.locale) await chooseEnglish(page, server.url);
      await page.goto(server.url);
      await page.getByLabel('Your name').fill(bill?.subject ?? 'Maya');
      await page.getByRole('button', { name: 'Continue', exact: true }).click();
      await page.getByRole('button', { name: 'New bill' }).first().waitFor();
      if (bill) await page.goto(`${server.url}/bills/${bill.shareCode}`);
      return page;
    }),
});

export { expect };
