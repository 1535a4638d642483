// From the lock to "Settled".
import { expect, test } from './support/fixtures';
import { button, expectTotals, itemId, joinAsMember, person, press, seat } from './support/table';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const dishes = (prices) =>
  Object.entries(prices).map(([name, priceCents]) => ({ name, priceCents }));
const heading = (host, name) =>
  expect(host.getByRole('heading', { name, exact: true })).toBeVisible();
const markPaid = (host, name) => host.getByRole('switch', { name: `Paid: ${name}` }).click();
const lock = (bill) => bill.call('PUT', '/status', { status: 'locked' });

async function record(host, name, amount) {
  await press(host, `Payment from ${name}`);
  await host.getByRole('textbox', { name: 'Paid so far' }).fill(amount);
  await press(host, 'Save');
}

test('an evening with a couple, cash, a second card, a late tip and a late payer', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill({
    items: dishes({ Soup: 1000, Steak: 4000, Fish: 3000, Pasta: 2500, Lamb: 5000, Salad: 1500 }),
  });
  await seat(bill, {
    Maya: { Soup: null },
    Alex: { Steak: null },
    Jo: { Fish: null },
    Cy: { Pasta: null },
    Dee: { Lamb: null },
    Lou: { Salad: null },
  });
  const host = await openHost(bill, CLIPBOARD);

  await test.step('the lock asks for a handle', async () => {
    await press(host, 'Lock bill');
    await host.getByRole('textbox', { name: 'Payment handle' }).fill('@maya');
    await press(host, 'Lock now');
    await heading(host, '$160.00 to collect');
    await expect(person(host, 'Alex')).toBeInViewport();
  });

  await test.step('Alex pays for Jo', async () => {
    await press(host, 'Payment from Jo', 'Who pays for Jo?');
    await host.getByRole('radio', { name: 'Alex' }).click();
    await expect(button(host, 'Alex, $70.00, With Jo')).toBeVisible();
    await expect(host.getByRole('switch', { name: 'Paid: Jo' })).toBeHidden();
    await markPaid(host, 'Alex');
    await heading(host, '$90.00 to collect');
  });

  await test.step('Cy gives $20 in cash, and Dee put $80 on her own card', async () => {
    await record(host, 'Cy', '20');
    await heading(host, '$70.00 to collect');
    await record(host, 'Dee', '80');
    await heading(host, '$20.00 to collect');
    await expect(host.getByText('$30.00 to pay back')).toBeVisible();
  });

  await test.step('a 20% tip comes late', async () => {
    await press(host, 'Unlock', 'Add tip');
    await host.getByRole('radio', { name: '20%' }).click();
    await press(host, 'Save', 'Lock bill');
    await heading(host, '$42.00 to collect');
    await expect(button(host, 'Alex, $84.00, With Jo · $14.00 still due')).toBeVisible();
    await markPaid(host, 'Alex');
    await markPaid(host, 'Cy');
    await heading(host, '$18.00 to collect');
  });

  await test.step('Lou is reminded, and pays the next day', async () => {
    await press(host, 'Payment from Lou', 'Remind');
    await expect(host.getByText('Reminder copied')).toBeVisible();
    expect(await host.evaluate(() => navigator.clipboard.readText())).toBe(
      `Hi Lou, you have $18.00 to pay for Dinner.\n\nPay @maya\n${bill.url}`,
    );
    await press(host, 'Back');
    await press(host, /^Dinner, .*\$18\.00 to collect, 4\/6 paid/);
    await markPaid(host, 'Lou');
    await heading(host, '$20.00 to pay back');
  });

  await test.step('the host pays Dee back', async () => {
    await press(host, 'Payment from Dee', 'I paid back $20.00');
    await heading(host, 'Settled');
    await press(host, 'Back');
    await expect(button(host, /^Dinner, .*Settled, 5\/6 paid/)).toBeVisible();
  });
});

test('what is unassigned keeps a bill from being settled, and a mark can be taken back', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill({ items: dishes({ Soup: 1560, Steak: 6240 }) });
  await seat(bill, { Ana: { Soup: null } });
  await lock(bill);
  const host = await openHost(bill);
  await markPaid(host, 'Ana');
  await heading(host, '$62.40 to collect');
  await markPaid(host, 'Ana');
  await press(host, 'Not paid');
  await heading(host, '$78.00 to collect');
});

test('a deleted account’s share of a locked bill is still to collect', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill({ items: dishes({ Soup: 1000, Steak: 5070 }) });
  await seat(bill, { Ana: { Soup: null } });
  const eve = await joinAsMember(bill, 'Eve', 'Steak');
  await lock(bill);
  const host = await openHost(bill);
  await markPaid(host, 'Ana');
  await eve.deleteAccount();
  await expect(button(host, 'Deleted user, $50.70')).toBeVisible();
  await heading(host, '$50.70 to collect');
});

test('once all have paid, a deleted account changes nothing, and its payment shows', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill({ items: dishes({ Paella: 10140 }), payHandle: '@maya' });
  await seat(bill, { Ana: { Paella: null } });
  const eve = await joinAsMember(bill, 'Eve', 'Paella');
  for (const id of ['Ana', eve.id])
    await bill.call('PUT', `/participants/${id}/paid`, { paid: true });
  await eve.deleteAccount();
  const host = await openHost(bill);
  await expect(button(host, 'Ana, $50.70')).toBeVisible();
  await expect(host.getByRole('switch', { name: 'Paid: Deleted user' })).toBeChecked();
  await press(host, 'Lock bill');
  await heading(host, 'Settled');
});

test('a stale screen records the amount that it showed', async ({ seedBill, openHost }) => {
  const bill = await seedBill({ items: dishes({ Steak: 3000, Cake: 1000 }) });
  await seat(bill, { Sam: { Steak: null } });
  const host = await openHost(bill);
  await host.routeWebSocket(/\/live$/, () => {});
  await host.reload();
  await expect(button(host, 'Sam, $30.00')).toBeVisible();
  await bill.call('PUT', `/items/${itemId(bill, 'Cake')}/claims/Sam`, {});
  await markPaid(host, 'Sam');
  await expect(button(host, 'Sam, $40.00, $10.00 still due')).toBeVisible();
});

test('a merge that moves a paid person by a cent leaves them paid', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill({ items: dishes({ Tea: 100, Bun: 100, Jam: 200 }), taxCents: 2 });
  await seat(bill, { Ana: { Tea: null }, Ben: { Bun: null }, Cy: { Jam: null } });
  await bill.call('PUT', '/participants/Ben/paid', { paid: true });
  await expectTotals(bill, [0, 101, 100, 201]);
  await bill.call('DELETE', '/participants/Ana?moveClaimsTo=Cy');
  await expectTotals(bill, [0, 101, 301]);
  const host = await openHost(bill);
  await expect(button(host, 'Ben, $1.01')).toBeVisible();
  await expect(host.getByRole('switch', { name: 'Paid: Ben' })).toBeChecked();
});

test('a member’s locked bill leads with what to pay, and their Joined row says the same', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill({ items: dishes({ Steak: 3000, Cake: 1000 }), payHandle: '@maya' });
  const { id } = await joinAsMember(bill, 'Sam', 'Steak');
  await bill.call('PUT', `/participants/${id}/paid`, { paid: true, paidCents: 2000 });
  await lock(bill);
  const sam = await openHost(
    { ...bill, subject: 'Sam' },
    { ...CLIPBOARD, viewport: { width: 320, height: 568 } },
  );
  await expect(sam.getByText('Pay Maya')).toBeVisible();
  for (const [name, copied] of [
    ['Copy amount', '10.00'],
    ['Copy payment handle', '@maya'],
  ]) {
    await expect(button(sam, name)).toBeInViewport({ ratio: 1 });
    await press(sam, name);
    await expect.poll(() => sam.evaluate(() => navigator.clipboard.readText())).toBe(copied);
  }
  await press(sam, /^Your total/, 'Print or save as PDF');
  await expect(sam.frameLocator('iframe').locator('body')).toContainText(
    /Steak.*Total.*\$30\.00.*Paid.*\$20\.00/s,
  );

  await bill.call('PUT', `/participants/${id}/paid`, { paid: true, paidCents: 4200 });
  await press(sam, 'Back');
  await expect(sam.getByText('Maya owes you $12.00')).toBeVisible();
  await expect(sam.getByText('Pay to')).toBeHidden();
  await press(sam, 'Back');
  await sam.getByRole('radio', { name: 'Joined' }).click();
  await expect(
    button(sam, /\$12\.00 to get back, 1\/1 paid, \$30\.00, of \$40\.00$/),
  ).toBeVisible();
});
