import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';
import { request, type SeededBill } from './seed';

export const item = (page: Page, name: string): Locator =>
  page.getByRole('checkbox', { name, exact: true });
export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });
/** A person's card in the app. */
export const person = (page: Page, name: string): Locator =>
  button(page, new RegExp(`^${name.replace(/[()]/g, '\\$&')}, `));

export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(page, name).click();
}

export function itemId(bill: SeededBill, name: string): string {
  return bill.items.find((one) => one.name === name)!.id;
}

/** The host adds people, whose ids are their names, and claims for them: a count, or plainly. */
export async function seat(
  bill: SeededBill,
  people: Record<string, Record<string, number | null>>,
): Promise<void> {
  for (const [name, claims] of Object.entries(people)) {
    const id = name === bill.subject ? bill.hostId : name;
    await bill.call('POST', '/participants', { id, displayName: name });
    for (const [dish, portions] of Object.entries(claims)) {
      const rivals = (await bill.read()).claims.some(
        (claim) => claim.itemId === itemId(bill, dish),
      );
      await bill.call('PUT', `/items/${itemId(bill, dish)}/claims/${id}`, {
        portions,
        share: rivals,
      });
    }
  }
}

/** Someone with an account joins through the API, and claims these items. */
export async function joinAsMember(bill: SeededBill, name: string, ...dishes: string[]) {
  const api = `${new URL(bill.url).origin}/api`;
  const identity = { provider: 'local', subject: name, displayName: name };
  const { token } = await request<{ token: string }>('POST', `${api}/sessions`, identity);
  const address = `${api}/bills/${bill.shareCode}`;
  const { viewerId } = await request<{ viewerId: string }>(
    'PUT',
    `${address}/membership`,
    {},
    token,
  );
  for (const dish of dishes) {
    await request(
      'PUT',
      `${address}/items/${itemId(bill, dish)}/claims/${viewerId}`,
      { share: true },
      token,
    );
  }
  return { id: viewerId, deleteAccount: () => request('DELETE', `${api}/me`, undefined, token) };
}

/** Waits until the server's totals, in joining order, are these. */
export async function expectTotals(bill: SeededBill, cents: number[]): Promise<void> {
  await expect
    .poll(async () => (await bill.read()).shares.map((share) => share.totalCents))
    .toEqual(cents);
}
