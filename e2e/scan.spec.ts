import { expect, test } from './support/fixtures';

const RECEIPT = [
  ['2 Fish Tacos', '17.00'],
  ['1 Caesar Salad', '11.50'],
  ['3 Lemonade', '10.50'],
  ['Subtotal', '39.00'],
  ['Sales Tax', '3.12'],
  ['Total', '42.12'],
];

async function startScan(host) {
  await host.getByRole('button', { name: 'New bill' }).first().click();
  await host.getByLabel('Title').fill('Lunch');
  await host.getByRole('button', { name: 'Scan receipt' }).click();
}

async function choosePhoto(host, buffer) {
  const chooser = host.waitForEvent('filechooser');
  await host.getByRole('button', { name: 'Choose a photo' }).click();
  await (await chooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
}

test('check 8: a denied camera is explained, and manual entry is offered', async ({ openHost }) => {
  const host = await openHost();
  await startScan(host);
  await expect(host.getByText(/only to photograph a receipt/)).toBeVisible();
  await host.getByRole('button', { name: 'Enter manually' }).click();
  await expect(host.getByRole('heading', { name: 'Edit items' })).toBeVisible();
});

test('a receipt image becomes an open bill, with nothing from another host', async ({
  openHost,
  newPhone,
  server,
}) => {
  const printer = await newPhone({ viewport: { width: 560, height: 520 } });
  const blank = await printer.screenshot();
  const rows = RECEIPT.map(
    ([name, price]) => `<tr><td>${name}</td><td align="right">${price}</td></tr>`,
  );
  await printer.setContent(
    `<body style="margin:40px"><h1>Harbour Cafe</h1><table width="100%" style="font:28px/1.6 monospace">${rows.join('')}</table>`,
  );

  const host = await openHost();
  const origins = new Set();
  host.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await startScan(host);
  await choosePhoto(host, blank);
  await expect(host.getByText("Couldn't read receipt")).toBeVisible({ timeout: 60_000 });

  const upload = host.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/photo'),
    { timeout: 90_000 },
  );
  await choosePhoto(host, await printer.screenshot());
  expect((await upload).ok()).toBe(true);
  await host.getByRole('button', { name: 'View receipt photo' }).waitFor();
  await host.reload();
  await host.getByRole('button', { name: 'View receipt photo' }).click();
  await expect(host.getByRole('img', { name: 'Receipt photo' }).first()).toBeVisible();
  await host.getByRole('button', { name: 'Close' }).click();
  await host.getByRole('button', { name: 'Save & share' }).click();
  await host.waitForURL(/\/share$/);

  const bill = await (
    await fetch(
      host
        .url()
        .replace('/bills/', '/api/bills/')
        .replace(/\/share$/, ''),
    )
  ).json();
  expect(bill).toMatchObject({ status: 'open', taxCents: 312, receiptTotalCents: 4212 });
  expect(bill.items.map((item) => [item.quantity, item.priceCents])).toEqual([
    [2, 1700],
    [1, 1150],
    [3, 1050],
  ]);
  origins.delete('null');
  expect([...origins]).toEqual([server.url]);
});
