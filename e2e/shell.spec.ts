import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const DINNER = { items: [{ name: 'Steak', priceCents: 2000 }] };

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });

/** Two touches on one spot, a little apart, the second once `changed` has appeared or gone. */
async function doubleTap(control: Locator, changed: string): Promise<void> {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const input = await page.context().newCDPSession(page);
  // The page's animations stand still, so that a busy machine cannot outlast the guard.
  await input.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.locator(changed).first().waitFor({ state: 'attached' });
  await page.touchscreen.tap(x + width / 2 + 6, y + height / 2 - 6);
  await input.send('Animation.setPlaybackRate', { playbackRate: 1 });
  await expect(page.locator('[data-tap-shield]')).toHaveCount(0);
}

test('a double tap is one action: on a sheet, a flipping label and Back', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(DINNER);
  const host = await openHost(bill, { hasTouch: true });

  await doubleTap(button(host, 'Bill options'), 'role=dialog');
  await expect(host.getByRole('dialog')).toBeVisible();
  await button(host, 'Close').tap();

  await bill.call('PUT', '/status', { status: 'locked' });
  await doubleTap(host.getByRole('button', { name: /^Unlock/ }), 'role=button[name="Lock bill"]');
  await expect(host.getByRole('dialog')).toBeHidden();
  expect((await bill.read()).status).toBe('open');

  await host.getByRole('button', { name: /^Maya, / }).tap();
  await doubleTap(button(host, 'Back'), 'role=button[name="Bill options"]');
  await expect(host).toHaveURL(new RegExp(`/bills/${bill.shareCode}$`));
});

test('a key works on a control while its spot is guarded', async ({ seedBill, openHost }) => {
  const host = await openHost(await seedBill(DINNER));
  await button(host, 'Bill options').click({ trial: true });
  const input = await host.context().newCDPSession(host);
  await input.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await button(host, 'Bill options').click();
  await button(host, 'Close').press('Enter');
  await expect(host.getByRole('dialog')).toBeHidden();
  await button(host, 'Bill options').press('Enter');
  await expect(host.getByRole('dialog')).toBeAttached();
});

test('Back closes a sheet, and a closed sheet leaves no step behind', async ({
  seedBill,
  openHost,
  server,
}) => {
  const bill = await seedBill(DINNER);
  const host = await openHost();
  const address = `${server.url}/bills/${bill.shareCode}`;
  const sheet = host.getByRole('dialog');
  const entry = (): Promise<number> => host.evaluate('navigation.currentEntry.index');
  await host.getByRole('button', { name: /Dinner/ }).click();
  await expect(host).toHaveURL(address);
  const billEntry = await entry();

  await button(host, 'Bill options').click();
  await expect(sheet).toBeVisible();
  await host.goBack();
  await expect(sheet).toBeHidden();
  await expect(host).toHaveURL(address);

  await button(host, 'Bill options').click();
  await button(host, 'Close').click();
  await expect.poll(entry).toBe(billEntry);

  await button(host, 'Bill options').click();
  await sheet.getByRole('button', { name: 'Edit items' }).click();
  await expect(host).toHaveURL(`${address}/edit`);
  await host.goBack();
  await expect(host).toHaveURL(address);
  await expect.poll(entry).toBe(billEntry);

  await button(host, 'Bill options').click();
  await sheet.getByRole('button', { name: /^Delete/ }).click();
  await sheet.getByRole('button', { name: /^Delete/ }).click();
  await expect(host).toHaveURL(`${server.url}/`);
  await expect.poll(entry).toBe(billEntry - 1);
});
