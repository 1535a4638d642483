import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

export const LUNCH: [string, string][] = [
  ['2 Fish Tacos', '17.00'],
  ['1 Caesar Salad', '11.50'],
  ['3 Lemonade', '10.50'],
  ['Subtotal', '39.00'],
  ['Sales Tax', '3.12'],
  ['Total', '42.12'],
];

/** Draws a receipt on `printer`, a page of its own. */
export async function printReceipt(printer: Page, rows = LUNCH): Promise<Sharp> {
  const cells = rows.map(
    ([name, price]) => `<tr><td>${name}</td><td align="right">${price}</td></tr>`,
  );
  await printer.setViewportSize({ width: 560, height: 520 });
  await printer.setContent(
    `<body style="margin:40px"><h1>Harbour Cafe</h1><table width="100%" style="font:28px/1.6 monospace">${cells.join('')}</table>`,
  );
  return sharp(await printer.screenshot());
}

/** From the bill list to the Scan screen of a new bill. */
export async function startScan(host: Page): Promise<void> {
  await host.getByRole('button', { name: 'New bill' }).first().click();
  await host.getByLabel('Title').fill('Lunch');
  await host.getByRole('button', { name: 'Scan receipt' }).click();
  await host.getByRole('heading', { name: 'Scan receipt' }).waitFor();
}

export async function choosePhoto(
  host: Page,
  buffer: Buffer,
  mimeType = 'image/jpeg',
): Promise<void> {
  const chooser = host.waitForEvent('filechooser');
  await host.getByRole('button', { name: 'Choose a photo' }).click();
  await (await chooser).setFiles({ name: 'receipt', mimeType, buffer });
}
