import type { Locator, Page } from '@playwright/test';
import type { BillView } from '@receipt-splitting/core';
import { expect } from './fixtures';
import type { SeededBill } from './seed';

export const field = (page: Page, label: string): Locator =>
  page.getByRole('textbox', { name: label, exact: true });
export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
export const total = (page: Page): Locator => page.getByTestId('editor-total');

export interface StartedBill {
  /** Calls the bill's API as its host. */
  call(method: string, path: string, body?: unknown): Promise<unknown>;
  read(): Promise<BillView>;
}

/** From the dashboard to the editor of a new draft. */
export async function startBill(
  host: Page,
  title: string,
  currencySearch?: string,
): Promise<StartedBill> {
  await button(host, 'New bill').first().click();
  await field(host, 'Title').fill(title);
  if (currencySearch) await chooseCurrency(host, currencySearch);
  const creating = host.waitForResponse((answer) => answer.request().method() === 'POST');
  await button(host, 'Enter manually').click();
  await expect(field(host, 'Item 1 name')).toBeFocused();

  const created = await creating;
  const url = `${created.url()}/${(await created.json()).shareCode}`;
  const authorization = created.request().headers().authorization!;
  const call: StartedBill['call'] = async (method, path, body) => {
    const headers = { authorization, ...(body ? { 'content-type': 'application/json' } : {}) };
    return (await fetch(url + path, { method, headers, body: JSON.stringify(body) })).json();
  };
  return { call, read: () => call('GET', '') as Promise<BillView> };
}

export async function chooseCurrency(host: Page, search: string): Promise<void> {
  await host.getByRole('button', { name: /^Currency:/ }).click();
  await field(host, 'Search by name or code').fill(search);
  await host.getByRole('dialog').getByRole('radio').first().click();
}

export async function fillRow(host: Page, row: number, name: string, price: string): Promise<void> {
  await field(host, `Item ${row} name`).fill(name);
  await field(host, `Item ${row} price`).fill(price);
}

/** From Bill live to its editor. */
export async function openEditor(host: Page): Promise<void> {
  await button(host, 'Bill options').click();
  await host.getByRole('dialog').getByRole('button', { name: 'Edit items' }).click();
  await expect(field(host, 'Item 1 name')).toBeVisible();
}

export const backOnBill = (host: Page, bill: SeededBill): Promise<void> =>
  host.waitForURL(`**/bills/${bill.shareCode}`);
