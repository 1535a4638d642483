// Nothing typed is lost.
import {
  backOnBill,
  button,
  chooseCurrency,
  field,
  fillRow,
  openEditor,
  startBill,
  total,
} from './support/editor';
import { expect, test } from './support/fixtures';

const MENU = ['Soup', 'Tea', 'Cake'].map((name) => ({ name, priceCents: 600 }));
const names = async (bill) => (await bill.read()).items.map(({ name }) => name);

test('a draft saves by itself, so the list and another device have it', async ({ openHost }) => {
  const host = await openHost();
  await startBill(host, 'Taco night');
  await fillRow(host, 1, 'Nachos', '12+5');
  await fillRow(host, 2, 'Half a thou', '');
  await expect(field(host, 'Item 1 price')).toHaveValue('17.00');
  await field(host, 'Title').fill('Taco Tuesday');
  const address = host.url();
  await button(host, 'Back').click();
  await expect(host.getByRole('button', { name: /Taco Tuesday/ })).toContainText('$17.00');

  await host.getByRole('button', { name: /Taco Tuesday/ }).click();
  await expect(field(host, 'Item 2 name')).toHaveValue('Half a thou');
  const other = await openHost();
  await other.goto(address.replace(/edit$/, 'share'));
  await expect(other.getByText('This bill isn’t shared yet')).toBeVisible();
  await expect(other.getByRole('img', { name: 'QR code' })).toHaveCount(0);
  await button(other, 'Edit items').click();
  await expect(field(other, 'Item 1 name')).toHaveValue('Nachos');
});

test('a draft opens without the server, and is saved once that is back', async ({ openHost }) => {
  const host = await openHost();
  const draft = await startBill(host, 'Lunch');
  await fillRow(host, 1, 'Soup', '6');
  await expect.poll(() => names(draft)).toEqual(['Soup']);

  await host.route('**/api/**', (route) => route.abort());
  await host.reload();
  await expect(field(host, 'Item 1 name')).toHaveValue('Soup');
  await fillRow(host, 2, 'Tea', '3');
  await host.unrouteAll();
  await expect.poll(() => names(draft)).toEqual(['Soup', 'Tea']);
});

for (const restarts of [false, true]) {
  test(`a draft left without the server saves itself ${restarts ? 'at the next start' : 'once that is back'}`, async ({
    openHost,
  }) => {
    const host = await openHost();
    const draft = await startBill(host, 'Lunch');
    await host.route(/\/(api|healthz)/, (route) => route.abort());
    await fillRow(host, 1, 'Soup', '6');
    await fillRow(host, 2, 'Half a thou', '');
    await button(host, 'Back').click();
    await expect(host.getByText('You’re offline')).toBeVisible();
    expect(await names(draft)).toEqual([]);

    const dashboard = host.url();
    if (restarts) await host.goto('about:blank');
    await host.unrouteAll();
    if (restarts) await host.goto(dashboard);
    const row = host.getByRole('button', { name: /Lunch/ });
    await expect(row).toContainText('$6.00', { timeout: 10_000 });
    await row.click();
    await expect(field(host, 'Item 2 name')).toHaveValue('Half a thou');
  });
}

test('a reload just after typing keeps the title, the row and the handle', async ({ openHost }) => {
  const host = await openHost();
  const survives = async (label, text) => {
    await field(host, label).fill(text);
    await host.reload();
    await expect(field(host, label)).toHaveValue(text);
  };
  await button(host, 'New bill').first().click();
  await survives('Title', 'Ramen');
  await button(host, 'Enter manually').click();
  await survives('Item 1 name', 'Shoyu');
  await survives('Item 1 price', '14');
  await button(host, 'Save & share').click();
  await survives('Payment handle', '@maya');
  await button(host, 'Save').click();
  await expect(button(host, 'Save')).toBeHidden();
  const bill = await fetch(host.url().replace(/\/bills\/(\w+).*/, '/api/bills/$1'));
  expect((await bill.json()).payHandle).toBe('@maya');
});

test('a row typed during a slow save is kept', async ({ seedBill, openHost }) => {
  const bill = await seedBill({ items: MENU });
  const host = await openHost(bill);
  await openEditor(host);
  let resolve;
  const typed = new Promise((done) => (resolve = done));
  await host.route('**/contents', (route) => typed.then(() => route.continue()));
  await field(host, 'Item 1 price').fill('7');
  await button(host, 'Save').click();
  await fillRow(host, 4, 'Coffee', '3');
  resolve();

  await expect(host.getByText(/You typed more while it was saving/)).toBeVisible();
  await button(host, 'Save').click();
  await backOnBill(host, bill);
  expect(await names(bill)).toEqual(['Soup', 'Tea', 'Cake', 'Coffee']);
});

test('a save whose answer was lost is not taken for another device’s', async ({ openHost }) => {
  const host = await openHost();
  const draft = await startBill(host, 'Lunch');
  await host.route('**/api/**', async (route) => {
    if (route.request().method() === 'PUT') await route.fetch();
    await route.abort();
  });
  await fillRow(host, 1, 'Soup', '6');
  await expect.poll(() => names(draft)).toEqual(['Soup']);
  await fillRow(host, 2, 'Tea', '3');
  await host.reload();
  await host.unrouteAll({ behavior: 'ignoreErrors' });

  await button(host, 'Save & share').click();
  await expect(host.getByRole('img', { name: 'QR code' })).toBeVisible();
  expect(await names(draft)).toEqual(['Soup', 'Tea']);
});

test('a server’s failure is named as such, and goes with its cause', async ({ openHost }) => {
  const host = await openHost();
  const draft = await startBill(host, 'Lunch');
  await host.route('**/contents', (route) => route.fulfill({ status: 500, body: '' }));
  await fillRow(host, 1, 'Soup', '6');
  await expect(host.getByRole('alert')).toContainText(/Not saved yet.*Something went wrong/);
  await host.unrouteAll();
  await expect(host.getByRole('alert')).toHaveCount(0);
  expect(await names(draft)).toEqual(['Soup']);

  await button(host, 'Add discount').click();
  await field(host, 'Discount').fill('8');
  await button(host, 'Save & share').click();
  await expect(field(host, 'Discount')).toHaveAccessibleDescription(/more than the subtotal/);
  await field(host, 'Item 1 price').fill('16');
  await expect(host.getByRole('alert')).toHaveCount(0);
});

test('a double tap removes one row, and every removal can be undone', async ({
  seedBill,
  openHost,
}) => {
  const host = await openHost(await seedBill({ items: MENU }));
  await openEditor(host);
  await field(host, 'Item 3 price').press('Enter');
  await button(host, 'Remove item 1').dblclick();
  await expect(total(host)).toHaveText('$12.00');
  await button(host, 'Remove item 2').click();
  await expect(total(host)).toHaveText('$6.00');
  await button(host, 'Undo').click();
  await button(host, 'Undo').click();
  for (const [at, { name }] of MENU.entries()) {
    await expect(field(host, `Item ${at + 1} name`)).toHaveValue(name);
  }
});

test('leaving or discarding an open bill’s edit asks first', async ({ seedBill, openHost }) => {
  const bill = await seedBill({ items: MENU });
  const host = await openHost(bill);
  await openEditor(host);
  await fillRow(host, 4, 'Coffee', '3');
  await host.goBack();
  await button(host, 'Keep editing').click();
  await expect(host).toHaveURL(/\/edit$/);

  await host.reload();
  await fillRow(host, 5, 'Mint', '1');
  await button(host, 'Discard').click();
  await button(host, 'Keep editing').click();
  await button(host, 'Back').click();
  await button(host, 'Save changes').click();
  await backOnBill(host, bill);
  expect(await names(bill)).toEqual(['Soup', 'Tea', 'Cake', 'Coffee', 'Mint']);

  await openEditor(host);
  await field(host, 'Item 1 name').fill('Stew');
  await host.goBack();
  await button(host, 'Discard changes').click();
  await backOnBill(host, bill);
  await openEditor(host);
  await expect(field(host, 'Item 1 name')).toHaveValue('Soup');
});

test('the receipt total follows a change of currency, and can be corrected', async ({
  openHost,
}) => {
  const host = await openHost();
  const draft = await startBill(host, 'Sushi');
  await draft.call('PUT', '/contents', {
    items: [{ id: 'set', name: 'Set', quantity: 1, priceCents: 5300 }],
    taxCents: 0,
    tipCents: 0,
    tipMode: 'even',
    receiptTotalCents: 5290,
  });
  await host.reload();
  await expect(host.getByText('$0.10 more than the receipt')).toBeVisible();
  await chooseCurrency(host, 'yen');
  await expect(field(host, 'Receipt total')).toHaveValue('53');
  await expect(host.getByText(/than the receipt/)).toHaveCount(0);

  await field(host, 'Tip').fill('7');
  await expect(host.getByText('Matches the receipt, plus the tip')).toBeVisible();
  await field(host, 'Receipt total').fill('');
  await expect
    .poll(draft.read)
    .toMatchObject({ currency: 'JPY', tipCents: 7, receiptTotalCents: null });
});

test('a percent shows the German way, and stays the same tip as an amount', async ({
  seedBill,
  openHost,
  server,
}) => {
  const bill = await seedBill({ items: MENU, currency: 'EUR', tipPercent: 7.5 });
  const host = await openHost(undefined, { locale: 'de-DE' });
  await host.goto(`${server.url}/bills/${bill.shareCode}/edit?focus=tip`);
  const percent = host.locator('input:focus');
  await expect(percent).toHaveValue('7,5');
  await host.getByRole('radio').nth(3).click();
  await host.getByRole('radio').first().click();
  await expect(host.locator('input:focus')).toHaveValue('3,60');
  await expect(total(host)).toHaveText('21,60 €');
});

test('the last currency, tip and handle are offered again', async ({ seedBill, openHost }) => {
  await seedBill({ items: MENU, currency: 'GBP', tipPercent: 12.5, payHandle: '@maya' });
  const host = await openHost();
  await button(host, 'New bill').first().click();
  await expect(field(host, 'Title')).toHaveValue(/^(Breakfast|Lunch|Dinner), /);
  await button(host, 'Enter manually').click();
  await fillRow(host, 1, 'Pie', '4');
  await button(host, 'Times').click();
  await host.keyboard.type('2');
  await button(host, 'Tip 12.5%, as last time').click();
  await expect(total(host)).toHaveText('£9.00');

  await button(host, 'Save & share').click();
  await button(host, 'Use @maya, as last time').click();
  const link = host.url().replace('/bills/', '/api/bills/').replace('/share', '');
  await expect.poll(async () => (await (await fetch(link)).json()).payHandle).toBe('@maya');
});
