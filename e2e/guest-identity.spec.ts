import type { Page } from '@playwright/test';
import { expect } from './support/fixtures';
import { button, expectStored, idOf, item, test, total } from './support/smallBill';

async function enterName(page: Page, name: string): Promise<void> {
  await page.getByLabel('Your name').fill(name);
  await page.keyboard.press('Enter');
}

/** Records whether the join form is ever on the page, in later loads too. */
async function watchForForm(page: Page): Promise<() => boolean> {
  let seen = false;
  await page.exposeFunction('sawForm', () => (seen = true));
  const watch = `new MutationObserver(() => document.querySelector('#name') && sawForm())
    .observe(document, { subtree: true, childList: true })`;
  await page.addInitScript(watch);
  await page.evaluate(watch);
  return () => seen;
}

test('a guest fixes their name, and the next bill remembers it', async ({
  bill,
  seedBill,
  openGuest,
}) => {
  const sam = await openGuest(bill, 'Smaa');
  await item(sam, 'Burger').click();
  await button(sam, 'Breakdown').click();
  await button(sam, 'Change name').click();
  await expect(sam.getByLabel('Your name')).toHaveValue('Smaa');
  await enterName(sam, 'Sam');
  await expect(sam.getByRole('dialog')).toBeHidden();
  await expectStored(bill, ['Sam: Burger']);

  const next = await seedBill({ items: [{ name: 'Tea', priceCents: 300 }] });
  await sam.goto(next.url);
  await expect(sam.getByLabel('Your name')).toHaveValue('Sam');
  expect((await next.read()).participants).toHaveLength(1);
});

test('a guest leaves after a question, and stays out', async ({ bill, openGuest }) => {
  const sam = await openGuest(bill, 'Sam');
  await item(sam, 'Burger').click();
  await button(sam, 'Breakdown').click();
  await button(sam, 'Leave this bill').click();
  await expectStored(bill, ['Sam: Burger']);
  await button(sam, 'Leave').click();
  await expect(sam.getByRole('alert')).toHaveText('You left this bill.');
  await sam.reload();
  await expect(sam.getByRole('alert')).toHaveText('You left this bill.');
  expect(await bill.read()).toMatchObject({ participants: [{ isHost: true }], claims: [] });
});

for (const away of [false, true]) {
  test(`a guest who is merged ${away ? 'while away' : 'live'} is told, and carries on`, async ({
    bill,
    openGuest,
  }) => {
    const [sam] = [await openGuest(bill, 'Sam'), await openGuest(bill, 'Samuel')];
    await item(sam, 'Burger').click();
    await expectStored(bill, ['Sam: Burger']);
    const sawForm = await watchForForm(sam);
    if (away) await sam.goto('about:blank');
    const [from, to] = [await idOf(bill, 'Sam'), await idOf(bill, 'Samuel')];
    await bill.call('DELETE', `/participants/${from}?moveClaimsTo=${to}`);
    if (away) await sam.goto(bill.url);

    await expect(sam.getByText('Your items are under Samuel')).toBeVisible();
    await item(sam, 'Nachos').click();
    await expectStored(bill, ['Samuel: Burger', 'Samuel: Nachos']);
    expect(sawForm()).toBe(false);
  });
}

test('a guest merged into the host can read, and joins again only by asking', async ({
  bill,
  openGuest,
}) => {
  const twin = await openGuest(bill, 'Maya');
  const { id } = (await bill.read()).participants[1]!;
  await bill.call('DELETE', `/participants/${id}?moveClaimsTo=${bill.hostId}`);
  await expect(twin.getByRole('alert')).toContainText('Your items are under Maya');
  await expect(item(twin, 'Burger')).toBeDisabled();
  await button(twin, 'Join as someone else').click();
  await enterName(twin, 'Jo');
  await expect(item(twin, 'Burger')).toBeEnabled();
});

test('a guest who was removed while the tab was closed is told', async ({ bill, openGuest }) => {
  const sam = await openGuest(bill, 'Sam');
  await sam.goto('about:blank');
  await bill.call('DELETE', `/participants/${await idOf(bill, 'Sam')}`);
  await sam.goto(bill.url);
  await expect(sam.getByRole('alert')).toHaveText('The host removed you from this bill.');
  await expect(button(sam, 'Join the bill')).toBeVisible();
  expect((await bill.read()).participants).toHaveLength(1);
});

test('someone whom the host added is asked, and takes over their entry', async ({
  bill,
  newPhone,
}) => {
  await bill.call('POST', '/participants', { id: 'sam', displayName: 'Sam' });
  await bill.call('PUT', `/items/${bill.items[1]!.id}/claims/sam`, {});
  const [namesake, sam] = [await newPhone(), await newPhone()];
  await namesake.goto(bill.url);
  await enterName(namesake, 'sam');
  await expect(namesake.getByRole('dialog', { name: 'Are you Sam?' })).toContainText('$19.80');
  await button(namesake, 'No, I’m someone else').click();
  await expect(namesake.getByText('sam (2) (you)')).toBeVisible();

  await sam.goto(bill.url);
  await button(sam, 'Are you Sam?').click();
  await button(sam, 'Yes, I’m Sam').click();
  await expect(item(sam, 'Burger')).toBeChecked();
  await item(sam, 'Nachos').click();
  await expectStored(bill, ['Sam: Burger', 'Sam: Nachos']);
});

test('closed joining keeps newcomers out, and those in carry on', async ({
  bill,
  openGuest,
  newPhone,
}) => {
  const sam = await openGuest(bill, 'Sam');
  await bill.call('PATCH', '', { joiningClosed: true });
  const late = await newPhone();
  await late.goto(bill.url);
  await expect(late.getByText('closed this bill to new people')).toBeVisible();
  await item(sam, 'Burger').click();
  await expect(total(sam)).toContainText('$19.80');
  await bill.call('PATCH', '', { joiningClosed: false });
  await expect(late.getByLabel('Your name')).toBeVisible();
});

test('a browser that is signed in goes on as its account, and the host to their bill', async ({
  bill,
  seedBill,
  openHost,
}) => {
  const maya = await openHost();
  await maya.goto(bill.url);
  await expect(button(maya, 'Lock bill')).toBeVisible();
  expect((await bill.read()).participants).toHaveLength(1);

  const zoes = await seedBill({ subject: 'Zoe', items: [{ name: 'Tea', priceCents: 300 }] });
  await maya.goto(zoes.url);
  await expect(maya).toHaveURL(new RegExp(`/bills/${zoes.shareCode}$`));
  await item(maya, 'Tea').click();
  await expectStored(zoes, ['Maya: Tea']);
});

test('a session that has ended leaves the browser a guest', async ({ bill, newPhone }) => {
  const page = await newPhone();
  await page.addInitScript(() => localStorage.setItem('receipt-splitting.session', 'ended'));
  await page.goto(bill.url);
  await enterName(page, 'Sam');
  await expect(total(page)).toContainText('$0.00');
});

test('a name with nothing to see is refused, and an unseen difference is none', async ({
  bill,
  openGuest,
  newPhone,
}) => {
  await openGuest(bill, 'Hana');
  const page = await newPhone();
  await page.goto(bill.url);
  for (const name of ['\u2800', '\u0301']) {
    await enterName(page, name);
    await expect(page.getByRole('alert')).toHaveText('This can’t be empty');
  }
  await enterName(page, 'Hana\u200b');
  await expect(page.getByText('(2) (you)')).toBeVisible();
});
