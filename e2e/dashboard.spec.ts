import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

const DINNER = { title: 'Taco night', items: [{ name: 'Tacos', priceCents: 2000 }] };
const button = (page, name) => page.getByRole('button', { name });

async function signIn(page, name) {
  await page.getByLabel('Your name').fill(name);
  await button(page, 'Continue').click();
}

test('check 9: a new account starts with no bills and a way to make one', async ({ openHost }) => {
  const host = await openHost();
  await expect(host.getByText('No bills yet')).toBeVisible();
  await button(host, 'New bill').click();
  await expect(host).toHaveURL(/\/new$/);
});

test('a link opened while signed out is followed, and going back refreshes the list', async ({
  seedBill,
  newPhone,
  server,
}) => {
  const bill = await seedBill(DINNER);
  const host = await newPhone();
  await host.goto(`${server.url}/bills/${bill.shareCode}`);
  await signIn(host, bill.subject);
  await expect(host.getByRole('checkbox', { name: 'Tacos' })).toBeVisible();

  await bill.call('PUT', '/status', { status: 'locked' });
  await button(host, 'Back').click();
  await expect(button(host, /^Taco night.*Locked.*\$20\.00/)).toBeVisible();
});

test('the list outlasts the server, and the offline banner leaves by itself', async ({
  seedBill,
  newPhone,
  server,
}) => {
  const bill = await seedBill(DINNER);
  const host = await newPhone();
  await host.goto(server.url);
  await signIn(host, bill.subject);
  await expect(button(host, /^Taco night/)).toBeVisible();

  await server.stop();
  await host.getByRole('radio', { name: 'Joined' }).click();
  await expect(host.getByText('No bills yet')).toBeVisible();
  await host.getByRole('radio', { name: 'Hosted' }).click();
  await expect(host.getByText('You’re offline')).toBeVisible();
  await expect(button(host, /^Taco night/)).toBeVisible();

  await server.start();
  await expect(host.getByText('You’re offline')).toBeHidden({ timeout: 10_000 });
});

test('settings last, and the next account sees nothing of the one before', async ({
  seedBill,
  newPhone,
  server,
}) => {
  const bill = await seedBill(DINNER);
  const host = await newPhone();
  await host.goto(`${server.url}/settings`);
  await signIn(host, bill.subject);
  await host.getByLabel('Default payment handle').fill('@maya');
  await button(host, 'Save changes').click();
  await expect(host.getByText('Changes saved')).toBeVisible();
  await host.reload();
  await expect(host.getByLabel('Default payment handle')).toHaveValue('@maya');

  await host.getByRole('tab', { name: 'Bills' }).click();
  await expect(button(host, /^Taco night/)).toBeVisible();
  await host.getByRole('tab', { name: 'Settings' }).click();
  await button(host, 'Sign out').click();
  await signIn(host, 'Noor');
  await expect(host.getByText('No bills yet')).toBeVisible();
});

test('a session that the server no longer knows returns to sign-in', async ({ openHost }) => {
  const host = await openHost();
  await host.evaluate(() => localStorage.setItem('receipt-splitting.session', 'x'.repeat(43)));
  await host.reload();
  await expect(host.getByText('Your session has ended')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`sign-in, dashboard and settings meet WCAG AA in ${colorScheme}`, async ({
    seedBill,
    newPhone,
    server,
  }) => {
    const bill = await seedBill(DINNER);
    const page = await newPhone({ colorScheme });
    const audit = async (landmark) => {
      await expect(landmark).toBeVisible();
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      expect(violations).toEqual([]);
    };
    await page.goto(server.url);
    await audit(button(page, 'Continue'));
    await signIn(page, bill.subject);
    await audit(button(page, /^Taco night/));
    await page.goto(`${server.url}/settings`);
    await audit(button(page, 'Sign out'));
  });
}
