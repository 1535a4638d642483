import type { Page } from '@playwright/test';
import { test, expect } from './support/fixtures';
import { total } from './support/smallBill';
import { item, person, press, seat } from './support/table';

const ITEMS = [
  { name: 'Margaritas', priceCents: 4800, quantity: 4 },
  { name: 'Nachos', priceCents: 1200 },
  { name: 'Platter', priceCents: 3000 },
  { name: 'Bread', priceCents: 1320 },
  { name: 'Steak', priceCents: 4400 },
  { name: 'Risotto', priceCents: 2100 },
  // Mistyped: the receipt says $9.00, and the host corrects it at the table.
  { name: 'Soup', priceCents: 700 },
  { name: 'Salmon', priceCents: 2600 },
  { name: 'Burger', priceCents: 1800 },
  { name: 'Tacos', priceCents: 1500 },
  { name: 'Cake', priceCents: 3300 },
];
const SUBTOTAL = 26_920;
/** With $23.70 tax, a 20% tip and $10.00 service, less a $20.00 discount. */
const RECEIPT_TOTAL = 33_674;
/** Everyone but Sam pays an eleventh of the bread, Sam's steak and the cake. */
const COMMON = 120 + 400 + 300;
const ITEMS_CENTS: Record<string, number> = {
  Maya: COMMON + 2600,
  Sam: 0,
  'Sam (2)': COMMON + 2100,
  Priya: COMMON + 2400 + 1500,
  Omar: COMMON + 1200,
  Zoë: COMMON + 400,
  李明: COMMON + 400,
  'Leo 🎉': COMMON + 400 + 1200,
  Ana: COMMON + 2000,
  نور: COMMON + 1000,
  '</script>': COMMON + 1800,
  Grandma: COMMON + 900,
};

const dollars = (cents: number): string => `$${(cents / 100).toFixed(2)}`;
const centsIn = (text: string): number => Number(/\$(\d+)\.(\d\d)/.exec(text)!.slice(1).join(''));
/** Acts, then waits until the server has accepted the write that follows. */
async function saved(page: Page, action: () => Promise<void>): Promise<void> {
  const answer = page.waitForResponse((response) => response.request().method() !== 'GET');
  await action();
  expect((await answer).ok()).toBe(true);
}

const claim = (page: Page, name: string): Promise<void> =>
  saved(page, () => item(page, name).click());
const submit = (page: Page, name: string): Promise<void> => saved(page, () => press(page, name));

async function shareAfterRefusal(page: Page, name: string): Promise<void> {
  await item(page, name).click();
  await expect(page.getByRole('alert')).toContainText('mark as shared to split');
  await submit(page, 'Share it');
}

test('a birthday of twelve sums to the receipt', async ({ seedBill, openGuest, openHost }) => {
  test.setTimeout(480_000);
  const bill = await seedBill({
    title: 'Sam’s 30th 🎂',
    payHandle: '@maya-pays',
    items: ITEMS,
    taxCents: 2370,
    tipPercent: 20,
  });
  const host = await openHost(bill, { permissions: ['clipboard-read', 'clipboard-write'] });
  const phones = new Map<string, Page>();
  const phone = (name: string): Page => phones.get(name)!;

  await test.step('ten guests join, two of them Sams', async () => {
    for (const name of Object.keys(ITEMS_CENTS).slice(1, -1)) {
      phones.set(name, await openGuest(bill, name.replace(' (2)', '')));
    }
    await claim(phone('Sam'), 'Steak');
    await claim(phone('Sam (2)'), 'Risotto');
    await claim(phone('</script>'), 'Burger');
    await claim(host, 'Salmon');
    await expect(item(phone('Ana'), 'Risotto')).toContainText('Sam (2)');
    await phone('</script>').reload();
    await expect(item(phone('</script>'), 'Burger')).toContainText('</script>');
  });

  await test.step('Priya had 2 of the 4 margaritas', async () => {
    await claim(phone('Priya'), 'Margaritas');
    await submit(phone('Priya'), 'Count of Margaritas: one more');
    await expect(item(phone('Omar'), 'Margaritas')).toContainText('2 of 4 taken');
    await claim(phone('Omar'), 'Margaritas');
    await expect(item(phone('Leo 🎉'), 'Margaritas')).toContainText('3 of 4 taken');
    await claim(phone('Leo 🎉'), 'Margaritas');
  });

  await test.step('refused claims turn into shared dishes', async () => {
    await claim(phone('Zoë'), 'Nachos');
    await shareAfterRefusal(phone('李明'), 'Nachos');
    await expect(item(phone('Leo 🎉'), 'Nachos')).toContainText('Shared');
    await claim(phone('Leo 🎉'), 'Nachos');

    const ana = phone('Ana');
    await claim(phone('نور'), 'Platter');
    await shareAfterRefusal(ana, 'Platter');
    await press(ana, 'Options for Platter');
    await submit(ana, 'Portions: one more');
    await press(ana, 'Close');
    await expect(item(ana, 'Platter')).toContainText('$20.00 yours');
    await expect(ana.getByText('May still change with a shared item')).toBeVisible();
  });

  await test.step('the host claims for Grandma, who has no phone', async () => {
    await press(host, 'Add a person');
    await host.getByRole('textbox', { name: 'Name' }).fill('Grandma');
    await submit(host, 'Add');
    await expect(host.getByText('Claiming for Grandma')).toBeVisible();
    await claim(host, 'Soup');
    await expect(item(phone('Omar'), 'Soup')).toContainText('Grandma');
  });

  await test.step('Priya’s second browser is merged into her first', async () => {
    const duplicate = await openGuest(bill, 'Priya');
    await claim(duplicate, 'Tacos');
    await press(host, /^Priya \(2\), /);
    await press(host, 'Remove or merge');
    await host.getByRole('radio', { name: 'Priya', exact: true }).click();
    await submit(host, 'Merge into Priya');
    await expect(duplicate.getByText('Your items are under Priya.')).toBeVisible();
    await expect(item(duplicate, 'Margaritas')).toBeChecked();
    await expect(item(phone('Priya'), 'Tacos')).toBeChecked();
  });

  await test.step('everyone shares the bread, and treats Sam', async () => {
    await press(host, 'Options for Bread');
    await item(host, 'Everyone').click();
    await submit(host, 'Save');
    await expect(item(phone('Omar'), 'Bread')).toContainText('$1.10 yours');

    await press(host, /^Sam, /);
    await press(host, 'Treat Sam');
    await submit(host, 'Treat');
    await expect(total(phone('Sam'))).toContainText('$0.00');
    await expect(item(phone('Sam'), 'Steak')).toBeChecked();
    await press(host, 'Back');
  });

  await test.step('the host corrects the bill, and the tip follows', async () => {
    await press(host, 'Bill options');
    await press(host, 'Edit items');
    await expect(host.getByRole('radio', { name: '20%' })).toBeChecked();
    await host.getByLabel('Item 7 price').fill('9');
    await press(host, 'Add service charge');
    await host.getByRole('textbox', { name: 'Service charge' }).fill('10');
    await press(host, 'Add discount');
    await host.getByRole('textbox', { name: 'Discount' }).fill('20');
    await submit(host, 'Save');
    for (const page of phones.values()) {
      await expect(page.getByRole('banner')).toContainText(dollars(RECEIPT_TOTAL));
      await expect(page.getByText(/^\$41\.2\d unclaimed$/)).toBeVisible();
    }
    await press(phone('Zoë'), 'Unclaimed');
    await expect(phone('Zoë').getByRole('checkbox')).toHaveText([/Cake/]);
  });

  await test.step('Omar pays early, then the lock splits the cake', async () => {
    const omar = total(phone('Omar'));
    await saved(host, () => host.getByRole('switch', { name: 'Paid: Omar' }).click());
    await expect(omar).toContainText('Paid');
    const paid = centsIn(await omar.innerText());

    await press(host, 'Lock bill');
    await expect(host.getByText(/^\$41\.2\d is still unclaimed$/)).toBeVisible();
    await expect(host.getByRole('button', { name: 'Leave it unassigned' })).toBeVisible();
    await submit(host, 'Split it among 11 people');

    const { participants, shares } = await bill.read();
    const owed = shares[participants.findIndex((p) => p.displayName === 'Omar')]!.totalCents;
    await expect(phone('Omar').getByRole('region', { name: 'Pay Maya' })).toContainText(
      dollars(owed - paid),
    );
    await expect(host.getByText(`${dollars(owed - paid)} still due`)).toBeVisible();
    await expect(host.getByText('0/11 paid').last()).toBeVisible();
  });

  await test.step('a sceptic checks the breakdown by eye', async () => {
    await press(phone('Leo 🎉'), 'Breakdown');
    await expect(phone('Leo 🎉').getByRole('dialog').getByRole('listitem')).toHaveText([
      /^1 of 4 Margaritas.*\$12\.00$/,
      /^⅓ of Nachos.*\$4\.00$/,
      /^1\/12 of Bread.*\$1\.10$/,
      /^Your part of Sam’s treat.*\$4\.10$/,
      /^Your part of what nobody claimed.*\$3\.00$/,
      /^Items +\$24\.20$/,
      /^Tax 9% of \$23\.70 \$2\.1[34]$/,
      /^Tip 9% of \$53\.84 \$4\.84$/,
      /^Service charge 9% of \$10\.00 \$0\.(89|90)$/,
      /^Discount 9% of \$20\.00 −\$1\.(79|80)$/,
      /^Total +\$30\.2\d$/,
    ]);
  });

  await test.step('the summary, every phone and the receipt agree', async () => {
    await press(host, 'Bill options');
    await press(host, 'Share summary');
    await expect(host.getByRole('dialog')).toBeHidden();
    const summary = await host.evaluate(() => navigator.clipboard.readText());
    expect(summary).toContain('Pay @maya-pays');
    const lines = summary.replace(/[\u2068\u2069]/g, '').split('\n');

    let sum = 0;
    for (const [name, itemsCents] of Object.entries(ITEMS_CENTS)) {
      const owed = centsIn(lines.find((line) => line.startsWith(`${name}: `)) ?? '$0.00');
      // Tax, tip, service and discount each round by less than a cent.
      expect(Math.abs(owed - (itemsCents * RECEIPT_TOTAL) / SUBTOTAL), name).toBeLessThan(4);
      if (phones.has(name))
        await expect(phone(name).locator('footer')).toContainText(dollars(owed));
      sum += owed;
    }
    expect(sum).toBe(RECEIPT_TOTAL);
    const { shares } = await bill.read();
    expect(shares.map((share) => share.itemsCents)).toEqual(Object.values(ITEMS_CENTS));
  });
});

const PARTY = {
  items: [
    { name: 'Lobster', priceCents: 4800 },
    { name: 'Burger', priceCents: 1800 },
    { name: 'Margarita', quantity: 4, priceCents: 4800 },
    { name: 'Curry', priceCents: 1600 },
    { name: 'Paella', priceCents: 4000 },
  ],
  taxCents: 1700,
  tipCents: 3400,
};

for (const when of ['first', 'last'] as const) {
  test(`a treat given ${when} comes to the same, and can be taken back`, async ({
    seedBill,
    openGuest,
    openHost,
  }) => {
    const bill = await seedBill(PARTY);
    const host = await openHost(bill);
    const [bea, ana] = [await openGuest(bill, 'Bea'), await openGuest(bill, 'Ana')];
    async function switchTreat(action: string, confirm: string): Promise<void> {
      await person(host, 'Bea').click();
      await press(host, action, confirm, 'Back');
    }

    if (when === 'first') await switchTreat('Treat Bea', 'Treat');
    for (const dish of ['Lobster', 'Margarita']) await claim(bea, dish);
    for (const dish of ['Burger', 'Margarita']) await claim(ana, dish);
    await seat(bill, { Maya: { Margarita: 2 }, Dev: { Curry: null } });
    await press(host, 'Options for Paella');
    await item(host, 'Everyone').click();
    await submit(host, 'Save');
    if (when === 'last') await switchTreat('Treat Bea', 'Treat');

    // Bea's $70.00 goes three ways, and tax and tip add 30%.
    await expect(total(bea)).toContainText('$0.00');
    await expect(bea.getByText('You’re being treated')).toBeVisible();
    await expect(item(bea, 'Lobster')).toBeChecked();
    await expect(total(ana)).toContainText('$82.33');
    await expect(person(host, 'Dev')).toContainText(/\$64\.1[23]/);

    await switchTreat('Stop treating Bea', 'Stop treating');
    await expect(total(bea)).toContainText('$91.00');
    await expect(total(ana)).toContainText('$52.00');
  });
}
