import { button, field, total } from './support/editor';
import { expect, test } from './support/fixtures';

const ROWS = [
  ['2 Fish Tacos', '17.00'],
  ['1 Caesar Salad', '11.50'],
  ['3 Lemonade', '10.50'],
  ['1 Clam Chowder', '9.25'],
  ['1 Apple Pie', '6.75'],
  ['Subtotal', '55.00'],
  ['Sales Tax', '4.40'],
  ['Total', '59.40'],
];

async function scan(host, printer, heading, rows) {
  const cells = rows.map(([name, price]) => `<tr><td>${name}<td align="right">${price}`);
  await printer.setContent(
    `<body style="margin:40px"><h1 align="center">${heading}</h1><table width="100%" style="font:28px/1.6 monospace">${cells.join('')}</table>`,
  );
  const chooser = host.waitForEvent('filechooser');
  await button(host, 'Choose a photo').click();
  const buffer = await printer.screenshot();
  await (await chooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
  await host.waitForURL(/\/edit$/, { timeout: 90_000 });
}

test('a long receipt goes in as two photos, which can be checked beside the rows', async ({
  openHost,
  newPhone,
}) => {
  test.slow();
  const printer = await newPhone({ viewport: { width: 560, height: 420 } });
  const host = await openHost();
  await button(host, 'New bill').first().click();
  await button(host, 'Scan receipt').click();
  await scan(host, printer, 'Harbour Cafe', ROWS.slice(0, 4));
  await expect(field(host, 'Title')).toHaveValue('Harbour Cafe');
  await expect(host.getByText('The scan found no total')).toBeVisible();

  await field(host, 'Item 1 name').fill('Tacos');
  await button(host, 'Scan more').click();
  await scan(host, printer, '', ROWS.slice(2));
  await expect(host.getByText('Added 1 row. Those in both photos count once.')).toBeVisible();
  await expect(total(host)).toHaveText('$59.40');
  await expect(field(host, 'Item 1 name')).toHaveValue('Tacos');
  await expect(host.getByText(/no total|than the receipt/)).toHaveCount(0);

  await expect(async () => {
    await host.reload();
    await button(host, 'View receipt photo').click();
    await button(host, 'Photo 1 of 2. Show the next').click({ timeout: 2000 });
  }).toPass();
  const photo = host.getByRole('img', { name: 'Receipt photo' }).first();
  const shape = async () => {
    const { width, height } = await photo.boundingBox();
    return [Math.round(width), Math.round(height)];
  };
  await expect.poll(shape).toEqual([390, 293]);
  await button(host, 'Turn the photo').click();
  await button(host, 'Zoom in').click();
  await expect.poll(shape).toEqual([585, 780]);
  await field(host, 'Item 5 price').click();
  await expect(field(host, 'Item 5 price')).toBeInViewport({ ratio: 1 });

  await button(host, 'Delete the photo').click();
  await button(host, 'Delete').click();
  await expect(host.getByRole('button', { name: /Show the next/ })).toHaveCount(0);
  await expect(photo).toBeVisible();
});
