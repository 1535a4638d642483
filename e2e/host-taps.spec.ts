// Clumsy thumbs, lost networks and identity, on Bill live.
import { expect, test } from './support/fixtures';
import {
  button,
  expectTotals,
  item,
  itemId,
  joinAsMember,
  person,
  press,
  seat,
} from './support/table';

const ROUND = {
  items: [
    { name: 'Margarita', quantity: 4, priceCents: 4800 },
    { name: 'Beer', quantity: 3, priceCents: 1800 },
    { name: 'Nachos', priceCents: 1200 },
    { name: 'Cake', priceCents: 700 },
  ],
  payHandle: '@maya',
};

test('two lines of several give one of each, and no row moves', async ({ seedBill, openHost }) => {
  const bill = await seedBill(ROUND);
  const host = await openHost(bill);
  const before = await item(host, 'Cake').boundingBox();
  await item(host, 'Margarita').dblclick();
  await item(host, 'Beer').click();
  await expectTotals(bill, [1200 + 600]);
  await button(host, 'Count of Beer: one more').dblclick();
  await expectTotals(bill, [1200 + 1800]);
  await press(host, 'Count of Beer: one more');
  await expect(host.getByText('There were only 3, taken by Maya ×3.')).toBeVisible();
  expect(await item(host, 'Cake').boundingBox()).toEqual(before);
});

test('a double tap is one action, on the thing aimed at', async ({ seedBill, openHost }) => {
  const bill = await seedBill(ROUND);
  await seat(bill, { Sam: { Nachos: null, Margarita: 4, Beer: 3 } });
  const host = await openHost(bill);
  await item(host, 'Nachos').click();
  await button(host, 'Share it').dblclick();
  await expectTotals(bill, [600, 7200]);

  await press(host, 'Options for Cake');
  await item(host.getByRole('dialog'), 'Sam').click();
  await button(host, 'Save').dblclick({ delay: 60 });
  await expectTotals(bill, [600, 7900]);
  expect((await bill.read()).status).toBe('open');

  await button(host, 'Lock bill').dblclick({ delay: 60 });
  await expect(host.getByText('$79.00 to collect')).toBeVisible();
  await host.getByRole('switch', { name: 'Paid: Sam' }).dblclick({ delay: 60 });
  await expect(host.getByRole('heading', { name: 'Settled' })).toBeVisible();
  await expect(host.getByRole('dialog')).toBeHidden();
});

test('a full line asks first, then warns', async ({ seedBill, openHost }) => {
  const bill = await seedBill(ROUND);
  await seat(bill, { Ana: { Margarita: 3 }, Ben: { Margarita: 1 } });
  const host = await openHost(bill);
  await item(host, 'Margarita').click();
  await expect(host.getByText('There were only 4, taken by Ana ×3 and Ben ×1.')).toBeVisible();
  await expectTotals(bill, [0, 3600, 1200]);
  await press(host, 'Take 1 anyway');
  await expect(host.getByText('5 of 4')).toBeVisible();
});

test('"+1" shows who shared a dish and claims nothing, locked too', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(ROUND);
  await seat(bill, { Ana: { Nachos: null }, Ben: { Nachos: null }, Cy: { Nachos: null } });
  const host = await openHost(bill);
  await press(host, 'Who had Nachos?');
  await expect(item(host.getByRole('dialog'), 'Cy')).toBeChecked();
  await press(host, 'Close');
  await bill.call('PUT', '/status', { status: 'locked' });
  await expect(button(host, 'Unlock')).toBeVisible();
  await press(host, 'Who had Nachos?');
  await expect(host.getByRole('dialog')).toContainText('Cy');
  await expectTotals(bill, [0, 400, 400, 400]);
});

test('each refusal stays on its row until it stops being true', async ({ seedBill, openHost }) => {
  const bill = await seedBill(ROUND);
  await seat(bill, { Ana: { Nachos: null }, Ben: { Cake: null } });
  const host = await openHost(bill);
  await item(host, 'Nachos').click();
  await item(host, 'Cake').click();
  await expect(host.getByText(/^Already claimed by/)).toHaveText([/Ana/, /Ben/]);
  await bill.call('DELETE', `/items/${itemId(bill, 'Nachos')}/claims/Ana`);
  await expect(host.getByText(/^Already claimed by/)).toHaveText([/Ben/]);
});

test('after a lock and an unlock, the host claims for themself again', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(ROUND);
  await seat(bill, { Dev: {} });
  const host = await openHost(bill);
  await press(host, 'Claiming for you');
  await host.getByRole('radio', { name: 'Dev' }).click();
  await press(host, 'Lock bill', 'Leave it unassigned', 'Unlock');
  await item(host, 'Cake').click();
  await expectTotals(bill, [700, 0]);
});

test('giving someone a line of several shows what it would cost them first', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(ROUND);
  await seat(bill, { Ben: {} });
  const host = await openHost(bill);
  await press(host, 'Options for Margarita');
  await item(host.getByRole('dialog'), 'Ben').click();
  await expect(host.getByRole('group', { name: 'Ben, +$48.00' })).toBeVisible();
});

test('a tap in a silent outage is kept across a reload, and saved', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(ROUND);
  const host = await openHost(bill);
  await host.route('**/claims/*', () => {});
  await item(host, 'Cake').click();
  await expect(host.getByText('Not saved yet')).toBeVisible();
  await host.goto('about:blank');
  await host.unrouteAll({ behavior: 'ignoreErrors' });
  await expectTotals(bill, [0]);
  await host.goBack();
  await expectTotals(bill, [700]);
});

test('a member fixes their name, and once removed is told and not added back', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(ROUND);
  const { id } = await joinAsMember(bill, 'Smaa', 'Cake');
  const member = await openHost({ ...bill, subject: 'Smaa' });
  await press(member, /^Your total/, 'Change name');
  await member.getByRole('textbox', { name: 'Name' }).fill('Sam');
  await press(member, 'Save', 'Back');
  await expect(member.getByText('Sam', { exact: true }).first()).toBeVisible();

  await bill.call('DELETE', `/participants/${id}`);
  await member.reload();
  await expect(member.getByText('The host removed you from this bill.')).toBeVisible();
  await expectTotals(bill, [0]);
  await press(member, 'Join this bill');
  await expectTotals(bill, [0, 0]);
});

test('a member whom the host had added is asked, and takes that entry over', async ({
  seedBill,
  openHost,
}) => {
  const bill = await seedBill(ROUND);
  await seat(bill, { Sam: { Cake: null } });
  const member = await openHost({ ...bill, subject: 'Sam Lee' });
  await expect(member.getByText('Are you Sam?')).toBeVisible();
  await press(member, 'Yes, I’m Sam');
  await expect(button(member, /^Your total \$7\.00/)).toBeVisible();
  await press(member, /^Your total/, 'Leave this bill', 'Leave');
  await expect(member.getByText('You left this bill.')).toBeVisible();
  await expectTotals(bill, [0]);
});

test('the host closes joining, and those already in carry on', async ({ seedBill, openHost }) => {
  const bill = await seedBill(ROUND);
  await joinAsMember(bill, 'Ana');
  const host = await openHost(bill);
  await expect(person(host, 'Ana')).toBeVisible();
  await press(host, 'Bill options', 'Close joining');
  await expect(host.getByText('Nobody new can join')).toBeVisible();
  await expect(joinAsMember(bill, 'Eve')).rejects.toThrow('403');
  await joinAsMember(bill, 'Ana', 'Cake');
  await expectTotals(bill, [0, 700]);
});
