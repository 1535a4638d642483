import { expect, test } from './support/fixtures';
import { giveAuthenticator } from './support/passkeys';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const openSettings = (page) => page.getByLabel('Settings', { exact: true }).first().click();
const DINNER = { title: 'Taco night', items: [{ name: 'Tacos', priceCents: 1200 }] };

async function signOutAndUsePasskey(page) {
  await button(page, 'Sign out').click();
  await button(page, 'Sign in with a passkey').click();
  await openSettings(page);
}

test('check 11: deleting the account ends its links and leaves an empty dashboard', async ({
  seedBill,
  openHost,
  openGuest,
}) => {
  const bill = await seedBill(DINNER);
  const guest = await openGuest(bill, 'Sam');
  const host = await openHost();
  await expect(host.getByText('Taco night')).toBeVisible();
  await openSettings(host);
  await button(host, 'Delete account').click();
  await expect(button(host, 'Delete my account')).toBeDisabled();
  await host.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(host, 'Delete my account').click();

  await expect(guest.getByRole('heading', { name: 'Bill not found' })).toBeVisible();
  await expect
    .poll(() => host.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Taco|Maya/);
  await host.getByLabel('Your name').fill(bill.subject);
  await button(host, 'Continue').click();
  await host.getByLabel('Bills', { exact: true }).first().click();
  await expect(host.getByText('No bills yet')).toBeVisible();
});

test('a passkey makes an account and signs in to it with no name', async ({ newPhone, server }) => {
  const page = await newPhone();
  await page.goto(server.url);
  await giveAuthenticator(page);
  await button(page, 'New here? Create a passkey').click();
  await page.getByLabel('Name on your bills').fill('Noor');
  await button(page, 'Create passkey').click();
  await openSettings(page);
  await expect(page.getByText(/One passkey is your only way in/)).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('This device already has a passkey for your account.')).toBeVisible();
  await signOutAndUsePasskey(page);
  await expect(page.getByText('Signed in with a passkey')).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveValue('Noor');
});

test('a passkey added in Settings opens the same account', async ({ openHost }) => {
  const host = await openHost();
  await giveAuthenticator(host);
  await openSettings(host);
  await button(host, 'Add a passkey').click();
  await expect(host.getByText('Passkey added')).toBeVisible();
  await signOutAndUsePasskey(host);
  await expect(host.getByText('Signed in with a local account')).toBeVisible();
});

test('a signed-out visitor signs in, lands on the bill and finds it under Joined', async ({
  seedBill,
  newPhone,
  server,
}) => {
  const bill = await seedBill(DINNER);
  const page = await newPhone();
  await page.goto(`${server.url}/bills/${bill.shareCode}`);
  await page.getByLabel('Your name').fill('Jo');
  await button(page, 'Continue').click();
  await expect(page.getByRole('checkbox', { name: 'Tacos' })).toBeEnabled();
  await expect.poll(async () => (await bill.read()).participants).toHaveLength(2);
  await page.goto(server.url);
  await page.getByText('Joined', { exact: true }).click();
  await expect(page.getByText('Taco night')).toBeVisible();
});

test('the dashboard shows after a cold start with the server out of reach', async ({
  seedBill,
  openHost,
}) => {
  await seedBill(DINNER);
  const host = await openHost();
  await expect
    .poll(() => host.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Taco night');
  await host.route(/\/(api|healthz)/, (route) => route.abort());
  await host.reload();
  await expect(host.getByText(/offline/i).first()).toBeVisible();
  await expect(host.getByText('Taco night')).toBeVisible();
});

test('a draft can be deleted', async ({ openHost }) => {
  const host = await openHost();
  await button(host, 'New bill').first().click();
  await host.getByLabel('Title').fill('Mistake');
  await button(host, 'Enter manually').click();
  await button(host, 'Delete draft').click();
  await button(host, 'Delete').click();
  await expect(host.getByText('No bills yet')).toBeVisible();
});

test('two devices each change one field, and the new name opens the same bills', async ({
  seedBill,
  openHost,
}) => {
  await seedBill(DINNER);
  const [phone, laptop] = [await openHost(), await openHost()];
  for (const page of [phone, laptop]) {
    await Promise.all([page.waitForResponse('**/api/me'), openSettings(page)]);
  }
  await phone.getByLabel('Default payment handle').fill('@maya');
  await button(phone, 'Save changes').click();
  await expect(phone.getByText('Changes saved')).toBeVisible();
  await laptop.getByLabel('Your name').fill('Maya K');
  await button(laptop, 'Save changes').click();
  await expect(laptop.getByLabel('Default payment handle')).toHaveValue('@maya');

  await button(laptop, 'Sign out').click();
  await button(laptop, 'Continue').waitFor();
  await laptop.getByLabel('Your name').fill('Maya K');
  await button(laptop, 'Continue').click();
  await expect(laptop.getByText('Taco night')).toBeVisible();
});

test('a code from one device signs in another, once its number is entered', async ({
  seedBill,
  openHost,
  newPhone,
  server,
}) => {
  await seedBill(DINNER);
  const [old, fresh, late] = [await openHost(), await newPhone(), await newPhone()];
  await openSettings(old);
  await button(old, 'Sign in another device').click();
  const code = await old.getByText(/^\w{5}-\w{5}$/).innerText();

  await fresh.goto(`${server.url}/sign-in#device=${code}`);
  await button(fresh, 'Ask to sign in').click();
  await expect(fresh.getByText(/To sign in as Maya/)).toBeVisible();
  const number = await fresh.getByText(/^\d{3}$/).innerText();

  await late.goto(server.url);
  await button(late, 'Use a code from another device').click();
  await late.getByLabel('Code', { exact: true }).fill(code);
  await button(late, 'Ask to sign in').click();
  await expect(late.getByText(/That code is wrong, used or expired/)).toBeVisible();

  const field = old.getByLabel('Number shown on that device');
  await field.fill(number === '000' ? '001' : '000');
  await button(old, 'Sign it in').click();
  await expect(old.getByText(/That isn’t the number/)).toBeVisible();
  await field.fill(number);
  await button(old, 'Sign it in').click();
  await expect(fresh.getByText('Taco night')).toBeVisible();
  expect(fresh.url()).toBe(`${server.url}/`);
});
