import type { Locator, Page } from '@playwright/test';
import { test as base, expect } from './fixtures';
import type { SeededBill } from './seed';

export const test = base.extend<{ bill: SeededBill; phone: Page }>({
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

export { button, item } from './table';

export const total = (page: Page): Locator =>
  page.getByRole('status').filter({ hasText: 'Your total' });

export async function join(page: Page, bill: SeededBill): Promise<void> {
  await page.goto(bill.url);
  // The page starts its script after its first frame.
  const checked = page.waitForResponse(`**/api/bills/${bill.shareCode}`);
  await page.clock.runFor(100);
  await (await checked).finished();
  await page.getByLabel('Your name').fill('Sam');
  await page.getByRole('button', { name: 'Join the bill' }).click();
  await expect(total(page)).toContainText('$0.00');
}

/** Two taps in one place, whatever lies there by the second. */
export async function doubleTap(target: Locator): Promise<void> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await target.page().mouse.dblclick(x + width / 2, y + height / 2);
}

export async function idOf(bill: SeededBill, name: string): Promise<string> {
  return (await bill.read()).participants.find(({ displayName }) => displayName === name)!.id;
}

export const lock = (bill: SeededBill): Promise<unknown> =>
  bill.call('PUT', '/status', { status: 'locked' });

export function hostClaims(bill: SeededBill, name: string): Promise<unknown> {
  const { id } = bill.items.find((entry) => entry.name === name)!;
  return bill.call('PUT', `/items/${id}/claims/${bill.hostId}`, {});
}

/** Waits until the server holds exactly these claims, each as "Sam: Nachos" or "Sam: IPA ×2". */
export async function expectStored(bill: SeededBill, expected: string[]): Promise<void> {
  const stored = async (): Promise<string[]> => {
    const { claims, items, participants } = await bill.read();
    return claims.map(({ itemId, participantId, portions }) => {
      const person = participants.find(({ id }) => id === participantId)!;
      return `${person.displayName}: ${items.find(({ id }) => id === itemId)!.name}${portions ? ` ×${portions}` : ''}`;
    });
  };
  await expect.poll(async () => (await stored()).sort()).toEqual([...expected].sort());
}

export const blockSockets = (page: Page): Promise<void> =>
  page.routeWebSocket(/\/live$/, (socket) => socket.close());

export const banner = (page: Page): Locator =>
  page.getByRole('alert').filter({ hasText: 'You’re offline' });
