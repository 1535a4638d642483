import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, item, person } from './support/table';

const DINNER = {
  items: [
    { name: 'Steak', priceCents: 2000 },
    { name: 'Salad', priceCents: 1000 },
  ],
  taxCents: 300,
  tipCents: 600,
};

async function addPerson(host: Page, name: string): Promise<void> {
  await button(host, 'Add a person').click();
  await host.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(host, 'Add').click();
  await expect(button(host, `Claiming for ${name}`)).toBeVisible();
}

async function claimFor(host: Page, claims: Record<string, string>): Promise<void> {
  for (const [name, dish] of Object.entries(claims)) {
    await addPerson(host, name);
    await item(host, dish).click();
    await expect(item(host, dish)).toBeChecked();
  }
}

async function expectBreakdown(host: Page, name: string, lines: string[]): Promise<void> {
  await person(host, name).click();
  for (const line of lines) await expect(host.getByRole('group', { name: line })).toBeVisible();
  await button(host, 'Back').click();
}

test('tax and tip follow what each person had', async ({ seedBill, openHost }) => {
  const host = await openHost(await seedBill(DINNER));
  await claimFor(host, { Ana: 'Steak', Ben: 'Salad' });
  await expectBreakdown(host, 'Ana', ['Tax, $2.00', 'Tip, $4.00', 'Total, $26.00']);
  await expectBreakdown(host, 'Ben', ['Tax, $1.00', 'Tip, $2.00', 'Total, $13.00']);
});

test('the first claimer of a shared item pays the odd cent', async ({ seedBill, openHost }) => {
  const host = await openHost(await seedBill({ items: [{ name: 'Nachos', priceCents: 1000 }] }));
  await host.getByRole('switch', { name: 'Shared: Nachos' }).click();
  await claimFor(host, { Ana: 'Nachos', Ben: 'Nachos', Cy: 'Nachos' });
  for (const share of ['Ana, $3.34', 'Ben, $3.33', 'Cy, $3.33'])
    await expect(button(host, share)).toBeVisible();
  await expectBreakdown(host, 'Ana', ['⅓ of Nachos, $3.34']);
});

test('switching to an even tip leaves the tax in proportion', async ({ seedBill, openHost }) => {
  const host = await openHost(await seedBill(DINNER));
  await claimFor(host, { Ana: 'Steak', Ben: 'Salad' });
  await button(host, 'Bill options').click();
  await button(host, 'Edit items').click();
  await host.getByRole('radio', { name: /even/i }).click();
  await button(host, 'Save').click();
  await expectBreakdown(host, 'Ana', ['Tax, $2.00', 'Tip, $3.00']);
  await expectBreakdown(host, 'Ben', ['Tax, $1.00', 'Tip, $3.00']);
});

test('a guest’s claim shows within 2 s and moves no row', async ({
  seedBill,
  openHost,
  openGuest,
}) => {
  const bill = await seedBill(DINNER);
  const host = await openHost(bill);
  const before = await item(host, 'Salad').boundingBox();
  const sam = await openGuest(bill, 'Sam');
  await sam.getByRole('checkbox', { name: 'Steak' }).click();
  await expect(item(host, 'Steak').locator('..').getByText('Sam', { exact: true })).toBeVisible({
    timeout: 2000,
  });
  expect(await item(host, 'Salad').boundingBox()).toEqual(before);

  await item(host, 'Steak').click();
  await expect(host.getByText('Already claimed by Sam — mark as shared to split')).toBeVisible();
  await button(host, 'Share it').click();
  await expect(button(host, 'Sam, $13.00')).toBeVisible();
});

const DRINKS = { items: [{ name: 'Margarita', quantity: 6, priceCents: 7200 }, ...DINNER.items] };

test('the stepper’s targets fit a narrow phone', async ({ seedBill, openHost }) => {
  const host = await openHost(await seedBill(DRINKS), { viewport: { width: 320, height: 640 } });
  await item(host, 'Margarita').click();
  for (const name of ['Count of Margarita: one more', 'All', 'We shared it']) {
    const { x, width, height } = (await button(host, name).boundingBox())!;
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(x + width).toBeLessThanOrEqual(320);
  }
  const { violations } = await new AxeBuilder({ page: host })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});

test('several units claimed for the viewer from another phone move no row', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(DRINKS);
  const host = await openHost(bill);
  const before = await item(host, 'Salad').boundingBox();
  const { viewerId } = await bill.read();
  await bill.call('PUT', `/items/${bill.items[0]!.id}/claims/${viewerId}`, { portions: 2 });
  await expect(item(host, 'Margarita')).toBeChecked();
  expect(await item(host, 'Salad').boundingBox()).toEqual(before);
});

test('a long bill scrolls to its people, whose totals follow a claim', async ({
  seedBill,
  openHost,
}) => {
  const items = Array.from({ length: 200 }, (_, at) => ({ name: `Dish ${at}`, priceCents: 100 }));
  const host = await openHost(await seedBill({ items }));
  await item(host, 'Dish 0').click();
  await expect(async () => {
    await host.mouse.wheel(0, 3000);
    await expect(host.getByRole('group', { name: 'Bill total, $200.00' })).toBeInViewport({
      timeout: 100,
    });
  }).toPass({ intervals: [50] });
  await item(host, 'Dish 199').click();
  await expect(button(host, 'Maya, $2.00, Host')).toBeVisible();
});

test('locking freezes the guest page and the totals', async ({ seedBill, openHost, openGuest }) => {
  const bill = await seedBill(DINNER);
  const host = await openHost(bill);
  const sam = await openGuest(bill, 'Sam');
  await sam.getByRole('checkbox', { name: 'Salad' }).click();
  await expect(button(host, 'Sam, $13.00')).toBeVisible();
  await button(host, 'Lock bill').click();
  await expect(host.getByText('$26.00 is still unclaimed')).toBeVisible();
  await button(host, 'Leave it unassigned').click();

  const steak = sam.getByRole('checkbox', { name: 'Steak' });
  await expect(steak).toBeDisabled();
  await steak.click({ force: true });
  expect((await bill.read()).claims).toHaveLength(1);
  await expect(button(host, 'Sam, $13.00')).toBeVisible();
  await expect(host.getByRole('group', { name: 'Unassigned, $26.00' })).toBeVisible();

  await button(host, 'Unlock').click();
  await expect(steak).toBeEnabled();
});

test('a paid mark reaches the dashboard', async ({ seedBill, openHost }) => {
  const host = await openHost(await seedBill(DINNER));
  await claimFor(host, { Ana: 'Steak', Ben: 'Salad' });
  await button(host, 'Lock bill').click();
  await button(host, 'Lock now').click();
  await expect(button(host, 'Unlock')).toBeVisible();
  await host.getByRole('switch', { name: 'Paid: Ben' }).click();
  await button(host, 'Back').click();
  await expect(button(host, 'Unlock')).toBeHidden();
  await expect(host.getByText('1/2 paid')).toBeVisible();
});

test('the host merges a duplicate, shares a dish, treats a guest and sends a summary', async ({
  seedBill,
  openHost,
  openGuest,
}) => {
  const bill = await seedBill({
    ...DINNER,
    items: [...DINNER.items, { name: 'Bread', priceCents: 600 }],
  });
  const host = await openHost(bill, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openGuest(bill, 'Sam');
  const again = await openGuest(bill, 'Sam');
  await again.getByRole('checkbox', { name: 'Steak' }).click();

  await person(host, 'Sam (2)').click();
  await button(host, 'Remove or merge').click();
  await host.getByRole('radio', { name: 'Sam', exact: true }).click();
  await button(host, 'Merge into Sam').click();
  await expect(button(host, 'Sam, $25.00')).toBeVisible();

  await item(host, 'Salad').click();
  await button(host, 'Options for Bread').click();
  await item(host, 'Everyone').click();
  await button(host, 'Save').click();
  await expect(button(host, 'Sam, $28.75')).toBeVisible();

  await person(host, 'Sam').click();
  await button(host, 'Treat Sam').click();
  await button(host, 'Treat').click();
  await expect(host.getByRole('group', { name: 'Total, $0.00' })).toBeVisible();
  await button(host, 'Back').click();

  await button(host, 'Bill options').click();
  await button(host, 'Share summary').click();
  await expect(host.getByText('Summary copied')).toBeVisible();
  expect(await host.evaluate(() => navigator.clipboard.readText())).toContain('$45.00');
});

test('deleting the bill asks first, then ends it for guests', async ({
  seedBill,
  openHost,
  openGuest,
}) => {
  const bill = await seedBill(DINNER);
  const host = await openHost(bill);
  const sam = await openGuest(bill, 'Sam');
  await button(host, 'Bill options').click();
  await button(host, 'Delete bill').click();
  await button(host, 'Delete for everyone').click();
  await expect(host.getByText('No bills yet')).toBeVisible();
  await expect(sam.getByText('Bill not found')).toBeVisible();
});
