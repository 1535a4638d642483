import type { Page } from '@playwright/test';
import { expect } from './support/fixtures';
import type { LossyProxy } from './support/lossyProxy';
import { banner, expectStored, item, join, lock, test as base, total } from './support/smallBill';

/** A call gives up after 8 s, and a page that is offline looks again every 2 s. */
const TIMEOUT_MS = 8000;
const RECOVERY_MS = 2000;

const test = base.extend<{ sam: Page }>({
  sam: async ({ phone, bill, lossyProxy }, provide) => {
    await join(phone, { ...bill, url: lossyProxy.via(bill.url) });
    await provide(phone);
  },
});

async function tapIntoSilence(page: Page, proxy: LossyProxy): Promise<void> {
  const sent = page.waitForRequest('**/claims/*');
  await item(page, 'Nachos').click();
  await sent;
  await expect.poll(proxy.dropped).toBeGreaterThan(0);
}

/** Lets time pass on the page until nothing is waiting to be saved. */
const settle = (page: Page): Promise<void> =>
  expect(async () => {
    await page.clock.runFor(RECOVERY_MS);
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0, { timeout: 500 });
  }).toPass();

test('a tap in a silent outage says that it is not saved, until it is', async ({
  sam,
  bill,
  lossyProxy,
}) => {
  lossyProxy.dropAll();
  await tapIntoSilence(sam, lossyProxy);
  await sam.clock.runFor(3 * TIMEOUT_MS);
  await expect(banner(sam)).toBeVisible();
  await expect(item(sam, 'Nachos')).toBeChecked();
  await expect(item(sam, 'Nachos')).toContainText('Not saved yet');
  await expect(item(sam, 'Burger')).toBeDisabled();
  await expectStored(bill, []);

  lossyProxy.restore();
  await settle(sam);
  await expectStored(bill, ['Sam: Nachos']);
  await expect(item(sam, 'Nachos')).toBeChecked();
  await expect(sam.getByText('Not saved')).toHaveCount(0);
});

for (const reloads of [false, true]) {
  test(`a lost tap that the lock beats is reported${reloads ? ' after a reload' : ''}`, async ({
    sam,
    bill,
    lossyProxy,
  }) => {
    lossyProxy.dropAll();
    await tapIntoSilence(sam, lossyProxy);
    await lock(bill);
    if (reloads) await sam.goto('about:blank');
    lossyProxy.restore();
    if (reloads) await sam.goBack();

    await sam.clock.resume();
    await expect(sam.getByText('Nachos was not saved')).toBeInViewport();
    await expect(total(sam)).toContainText('$0.00');
  });
}

test('a lost tap is sent again after a reload', async ({ sam, bill, lossyProxy }) => {
  lossyProxy.dropAll();
  await tapIntoSilence(sam, lossyProxy);
  await sam.goto('about:blank');
  lossyProxy.restore();
  await expectStored(bill, []);

  await sam.clock.resume();
  await sam.goto(lossyProxy.via(bill.url));
  await expectStored(bill, ['Sam: Nachos']);
  await expect(item(sam, 'Nachos')).toBeChecked();
});

test('a tap whose answer is lost stays ticked with no error, lock or not', async ({
  sam,
  bill,
  lossyProxy,
}) => {
  lossyProxy.dropAnswers();
  await tapIntoSilence(sam, lossyProxy);
  await expectStored(bill, ['Sam: Nachos']);
  await sam.clock.runFor(3 * TIMEOUT_MS);
  await lock(bill);

  lossyProxy.restore();
  await settle(sam);
  await expect(sam.getByText('This bill is locked')).toBeVisible();
  await expect(item(sam, 'Nachos')).toBeChecked();
  await expect(sam.getByRole('alert')).toHaveCount(0);
});
