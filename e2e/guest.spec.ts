import { expect, test } from './support/fixtures';
import { button, doubleTap, idOf, item, total } from './support/smallBill';

async function openBreakdown(page) {
  await button(page, 'Breakdown').click();
  return (label) => page.getByRole('dialog').getByRole('listitem').filter({ hasText: label });
}

async function markShared(page, name) {
  await button(page, `Options for ${name}`).click();
  await page.getByRole('switch', { name: 'Shared' }).click();
  await button(page, 'Close').click();
}

const TWO_DISHES = {
  items: [
    { name: 'A', priceCents: 2000 },
    { name: 'B', priceCents: 1000 },
  ],
  taxCents: 300,
  tipCents: 600,
  payHandle: '@maya-pays',
};

for (const [title, tipMode, expected] of [
  [
    'check 1: tax and tip follow what each person had',
    'proportional',
    [
      ['$2.00', '$4.00', '$26.00'],
      ['$1.00', '$2.00', '$13.00'],
    ],
  ],
  [
    'check 3: an even tip is equal while tax stays in proportion',
    'even',
    [
      ['$2.00', '$3.00', '$25.00'],
      ['$1.00', '$3.00', '$14.00'],
    ],
  ],
] as const) {
  test(title, async ({ seedBill, openGuest }) => {
    const bill = await seedBill({ ...TWO_DISHES, tipMode });
    const guests = [await openGuest(bill, 'P1'), await openGuest(bill, 'P2')];
    await item(guests[0], 'A').click();
    await item(guests[1], 'B').click();
    for (const [index, [tax, tip, owed]] of expected.entries()) {
      await expect(total(guests[index])).toContainText(owed);
      const line = await openBreakdown(guests[index]);
      await expect(line('Tax').getByText(tax, { exact: true })).toBeVisible();
      await expect(line('Tip').getByText(tip, { exact: true })).toBeVisible();
      await expect(guests[index].getByRole('dialog')).toContainText(owed);
    }
  });
}

test('check 2: the first of three sharers carries the extra cent', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill({ items: [{ name: 'Nachos', priceCents: 1000 }] });
  const guests = [
    await openGuest(bill, 'Ana'),
    await openGuest(bill, 'Ben'),
    await openGuest(bill, 'Cy'),
  ];
  await markShared(guests[2], 'Nachos');
  for (const [index, guest] of guests.entries()) {
    await expect(item(guest, 'Nachos')).toContainText('Shared');
    await item(guest, 'Nachos').click();
    await expect.poll(async () => (await bill.read()).claims.length).toBe(index + 1);
  }
  for (const [index, owed] of ['$3.34', '$3.33', '$3.33'].entries()) {
    await expect(total(guests[index])).toContainText(owed);
  }
  await expect(item(guests[0], 'Nachos')).toContainText('+1');
  const line = await openBreakdown(guests[0]);
  await expect(line('⅓ of Nachos')).toContainText('$3.34');
});

test('check 5: a second claim is refused, and one tap shares the item', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill(TWO_DISHES);
  const [first, second] = [await openGuest(bill, 'P1'), await openGuest(bill, 'P2')];
  await item(first, 'A').click();
  await expect(item(second, 'A')).toContainText('P1');
  await item(second, 'A').click();
  await expect(second.getByRole('alert')).toContainText(
    'Already claimed by P1 — mark as shared to split',
  );
  await expect(item(second, 'A')).not.toBeChecked();
  expect((await bill.read()).claims).toHaveLength(1);

  await button(second, 'Share it').click();
  await expect(item(second, 'A')).toBeChecked();
  await expect(total(first)).toContainText('$13.00');

  await button(first, 'Options for A').click();
  await first.getByRole('switch', { name: 'Shared' }).click();
  await expect(first.getByRole('dialog').getByRole('alert')).toBeVisible();
  await expect(first.getByRole('switch', { name: 'Shared' })).toBeChecked();
});

test('check 6: a locked bill is read-only, and anyone can read it', async ({
  seedBill,
  openGuest,
  newPhone,
}) => {
  const bill = await seedBill(TWO_DISHES);
  const guest = await openGuest(bill, 'Sam');
  await item(guest, 'A').click();
  await expect.poll(async () => (await bill.read()).claims.length).toBe(1);
  await bill.call('PUT', '/status', { status: 'locked' });
  await expect(guest.getByText('This bill is locked')).toBeVisible();
  for (const name of ['A', 'B']) {
    await expect(item(guest, name)).toBeDisabled();
    await item(guest, name).click({ force: true });
  }
  await expect(total(guest)).toContainText('$26.00');
  expect((await bill.read()).claims).toHaveLength(1);

  const visitor = await newPhone();
  await visitor.goto(bill.url);
  await visitor.getByRole('button', { name: /Sam/ }).click();
  await expect(visitor.getByRole('dialog')).toContainText('$26.00');

  await bill.call('PUT', '/status', { status: 'open' });
  await expect(item(guest, 'B')).toBeEnabled();
  await expect(visitor.getByLabel('Your name')).toBeVisible();
});

test('a bad name gets a message and stays in the field', async ({ seedBill, newPhone }) => {
  const bill = await seedBill(TWO_DISHES);
  const page = await newPhone();
  await page.goto(bill.url);
  const field = page.getByLabel('Your name');
  for (const name of ['  ', 'x'.repeat(31)]) {
    await field.fill(name);
    await field.press('Enter');
    await expect(field).toHaveAccessibleDescription(/\w/);
    await expect(field).toHaveValue(name);
  }
  await field.fill('</script>');
  await field.press('Enter');
  await item(page, 'A').click();
  await expect.poll(async () => (await bill.read()).claims.length).toBe(1);
  await page.reload();
  await expect(item(page, 'A')).toContainText('</script>');
});

test('a returning guest sees their claims before any call answers', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill(TWO_DISHES);
  const guest = await openGuest(bill, 'Sam');
  await item(guest, 'A').click();
  await expect.poll(async () => (await bill.read()).claims.length).toBe(1);
  await guest.route('**/api/**', () => {});
  await guest.reload();
  await expect(item(guest, 'A')).toBeChecked();
  await expect(total(guest)).toContainText('$26.00');
});

test('a guest says how many they had, and takes portions of a platter', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill({
    items: [
      { name: 'Margarita', quantity: 4, priceCents: 4800 },
      { name: 'Platter', priceCents: 3000 },
    ],
  });
  const [sam, ana] = [await openGuest(bill, 'Sam'), await openGuest(bill, 'Ana')];
  await item(sam, 'Margarita').click();
  await doubleTap(button(sam, 'Count of Margarita: one more'));
  await expect(total(sam)).toContainText('$36.00');
  await expect(item(ana, 'Margarita')).toContainText('3 of 4 taken');
  await expect(ana.getByText('$42.00 unclaimed')).toBeVisible();

  await markShared(ana, 'Platter');
  await item(ana, 'Platter').click();
  await expect(item(sam, 'Platter')).toContainText('Ana');
  await item(sam, 'Platter').click();
  await button(ana, 'Options for Platter').click();
  await ana.getByRole('group', { name: 'Portions' }).getByLabel('one more').click();
  await expect(total(sam)).toContainText('$46.00');
});

for (const width of [320, 390]) {
  test(`no row moves while others claim, ${width} wide`, async ({ seedBill, openGuest }) => {
    const items = Array.from({ length: 10 }, (_, index) => ({
      name: `Dish ${index}`,
      priceCents: 12_000,
      quantity: 1 + (index % 2),
    }));
    const bill = await seedBill({ items });
    const guest = await openGuest(bill, 'Sam', { viewport: { width, height: 700 } });
    await button(guest, 'Unclaimed').click();
    await guest.evaluate(() => document.fonts.ready);
    const places = () =>
      guest
        .getByRole('checkbox')
        .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().toJSON()));
    const before = await places();

    const participantIds = Array.from({ length: 11 }, (_, index) => `person-${index}`);
    for (const id of participantIds)
      await bill.call('POST', '/participants', { id, displayName: `Bartholomew Longname ${id}` });
    for (const { id } of bill.items)
      await bill.call('PUT', `/items/${id}/claimers`, { participantIds });
    await bill.call('PUT', '/participants/person-0/treated', {});
    await bill.call('PUT', '/status', { status: 'open', splitUnclaimed: true });
    await expect(guest.getByText('The table splits what')).toBeVisible();
    await expect(item(guest, 'Dish 9')).toContainText('+9');
    expect(await places()).toEqual(before);

    await item(guest, 'Dish 1').getByText('Dish 1').click();
    await expect(button(guest, 'We shared it')).toBeVisible();
    expect(await places()).toEqual(before);
    await button(guest, 'Mine').click();
    await expect(guest.getByRole('checkbox')).toHaveCount(1);
    await button(guest, 'Unclaimed').click();
    await expect(guest.getByRole('checkbox')).toHaveCount(0);
  });
}

for (const hasClipboard of [true, false]) {
  test(`amount and handle copy ${hasClipboard ? 'with' : 'without'} the clipboard API`, async ({
    seedBill,
    openGuest,
  }) => {
    const guest = await openGuest(await seedBill(TWO_DISHES), 'Sam', {
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const clipboard = await guest.evaluateHandle(() => navigator.clipboard);
    if (!hasClipboard)
      await guest.evaluate(
        () => void Object.defineProperty(navigator, 'clipboard', { value: undefined }),
      );
    await item(guest, 'A').click();
    await openBreakdown(guest);
    for (const [name, text] of [
      ['Copy amount', '26.00'],
      ['Copy payment handle', '@maya-pays'],
    ]) {
      await button(guest, name).click();
      await expect(button(guest, name)).toHaveText('Copied');
      expect(await clipboard.evaluate((board) => board.readText())).toBe(text);
    }
  });
}

test('a removed guest is told and can join again, until the bill is deleted', async ({
  seedBill,
  openGuest,
}) => {
  const bill = await seedBill(TWO_DISHES);
  const guest = await openGuest(bill, 'Sam');
  await bill.call('DELETE', `/participants/${await idOf(bill, 'Sam')}`);
  await expect(guest.getByRole('alert')).toContainText('The host removed you');
  await guest.getByLabel('Your name').fill('Sam');
  await button(guest, 'Join the bill').click();
  await expect(item(guest, 'A')).toBeEnabled();

  await bill.call('DELETE', '');
  await expect(guest.getByText('Bill not found')).toBeVisible();
  expect((await guest.reload()).status()).toBe(404);
  await expect(guest.getByText('Bill not found')).toBeVisible();
});
