import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, expectTotals, item, joinAsMember } from './support/table';

const DINNER = {
  currency: 'EUR',
  items: [
    { name: 'Paella', priceCents: 3000 },
    { name: 'Dal', priceCents: 1000 },
    { name: 'Tarte', priceCents: 500 },
  ],
  taxCents: 450,
};

const total = (page: Page, label: string): Locator =>
  page.getByRole('status').filter({ hasText: label });
const radio = (page: Page, name: string): Locator => page.getByRole('radio', { name, exact: true });
const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });

/** Which languages' words, and whether the Devanagari typeface, a page goes on to fetch. */
function watchFetches(page: Page): Set<string> {
  const fetched = new Set<string>();
  page.on('request', (request) => {
    const [, what] = /(?:words-|\/web\/|poppins-)(\w\w|devanagari)-/.exec(request.url()) ?? [];
    if (what) fetched.add(what);
  });
  return fetched;
}

test('three guests share one bill, each in their own language', async ({ seedBill, newPhone }) => {
  const bill = await seedBill(DINNER);
  async function arrive(locale: string, label: string, name: string) {
    const page = await newPhone({ locale });
    const fetched = watchFetches(page);
    await page.goto(bill.url);
    await page.getByLabel(label).fill(name);
    await page.getByLabel(label).press('Enter');
    await expect(item(page, 'Paella')).toBeVisible();
    return { page, fetched };
  }
  const jonas = await arrive('de-AT', 'Dein Name', 'Jonas');
  const lea = await arrive('fr-FR', 'Ton nom', 'Léa');
  const asha = await arrive('hi-IN', 'आपका नाम', 'आशा');

  await item(jonas.page, 'Paella').click();
  await item(asha.page, 'Dal').click();
  await expectTotals(bill, [0, 3300, 0, 1100]);
  // A refusal is worded for whoever gets it.
  await expect(item(lea.page, 'Paella')).toContainText('Jonas');
  await item(lea.page, 'Paella').click();
  await expect(lea.page.getByText(/Déjà choisi par .?Jonas/)).toBeVisible();
  await button(lea.page, 'Partager').click();

  await expect(total(jonas.page, 'Deine Summe')).toContainText('€ 16,50');
  await expect(total(lea.page, 'Ton total')).toContainText('16,50 €');
  await expect(total(asha.page, 'आपका कुल')).toContainText('€11.00');
  await expect(jonas.page).toHaveTitle('Rechnung teilen');
  await expect(asha.page.locator('html')).toHaveAttribute('lang', 'hi');

  const leaver = await joinAsMember(bill, 'Ben', 'Tarte');
  await bill.call('PUT', '/status', { status: 'locked' });
  await leaver.deleteAccount();
  await expect(jonas.page.getByText('Gelöschtes Konto')).toBeVisible();
  await expect(lea.page.getByText('Compte supprimé')).toBeVisible();
  await expect(asha.page.getByText('मिटाया गया यूज़र')).toBeVisible();

  expect([jonas, lea, asha].map(({ fetched }) => [...fetched].sort())).toEqual([
    ['de'],
    ['fr'],
    ['devanagari', 'hi'],
  ]);
});

test('a guest switches language without losing anything, and it is remembered', async ({
  seedBill,
  newPhone,
  server,
}) => {
  const bill = await seedBill(DINNER);
  const page = await newPhone({ locale: 'de-DE' });
  await page.goto(bill.url);
  await page.getByLabel('Dein Name').fill('Inés');

  await page.route('**/words-es-*', (route) => route.abort(), { times: 1 });
  await page.getByLabel('Sprache').selectOption('Español');
  await expect(page.getByRole('alert')).toContainText('Die Sprache konnte nicht geladen werden');
  await expect(page.getByLabel('Sprache')).toHaveValue('de');

  await page.getByLabel('Sprache').selectOption('Español');
  await expect(page.getByLabel('Tu nombre')).toHaveValue('Inés');
  await button(page, 'Unirme a la cuenta').click();
  await expect(item(page, 'Dal')).toContainText('Sin marcar');
  await page.getByLabel('Idioma').selectOption('English');
  await expect(item(page, 'Dal')).toContainText('Unclaimed');
  await expect(item(page, 'Dal')).toContainText('10,00 €');
  await expect(page).toHaveTitle('Split the bill');

  await page.getByLabel('Language').selectOption('Français');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await page.goto(`${server.url}/b/no-such-bill`);
  await expect(page.getByRole('heading', { name: 'Addition introuvable' })).toBeVisible();
});

test('the app follows the device, until Settings chooses for every screen', async ({
  seedBill,
  newPhone,
  server,
}) => {
  const bill = await seedBill(DINNER);
  const createdAt = new Date((await bill.read()).createdAt);
  const day = (locale: string): string =>
    createdAt.toLocaleDateString(locale, { day: 'numeric', month: 'short' });
  const page = await newPhone({ locale: 'de-DE' });
  const fetched = watchFetches(page);
  await page.goto(server.url);
  await page.getByLabel('Dein Name').fill(bill.subject);
  await button(page, 'Weiter').click();
  await expect(button(page, /^Dinner, /)).toContainText(day('de'));
  expect([...fetched]).toEqual(['de']);

  await tab(page, 'Einstellungen').click();
  await page.getByRole('textbox', { name: 'Dein Name' }).fill(' ');
  await button(page, 'Änderungen speichern').click();
  await expect(page.getByText('Das darf nicht leer sein')).toBeVisible();
  await button(page, 'Sprache, Deutsch').click();
  await expect(radio(page, 'Wie dieses Gerät')).toBeChecked();
  await page.route('**/web/hi-*', (route) => route.abort(), { times: 1 });
  await radio(page, 'हिन्दी').click();
  await expect(page.getByText('Die Sprache konnte nicht geändert werden')).toBeVisible();
  await radio(page, 'हिन्दी').click();

  await expect(page.getByText('इसे खाली नहीं छोड़ सकते')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
  await tab(page, 'बिल').click();
  await expect(button(page, /^Dinner, /)).toContainText(day('hi'));
  await expect(button(page, /^Dinner, /)).toContainText('49,50 €');

  await page.goto(`${server.url}/bills/${bill.shareCode}`);
  await expect(button(page, 'बिल के विकल्प')).toBeVisible();
  await page.goto(`${server.url}/settings`);
  await button(page, 'भाषा, हिन्दी').click();
  await radio(page, 'डिवाइस की भाषा').click();
  await expect(tab(page, 'Rechnungen')).toBeVisible();
});

test('a change of the device’s language reaches an open bill', async ({ seedBill, openHost }) => {
  const page = await openHost(await seedBill(DINNER));
  await expect(page.getByText('Unclaimed', { exact: true }).first()).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', { value: ['nl-NL', 'es-ES'] });
    dispatchEvent(new Event('languagechange'));
  });
  await expect(page.getByText('Sin marcar', { exact: true }).first()).toBeVisible();
  await item(page, 'Dal').click();
  await expect(item(page, 'Dal')).toBeChecked();
});

test('the app opens in English while its language is stalled', async ({ newPhone, server }) => {
  const page = await newPhone({ locale: 'de-DE' });
  const stalled = new Promise((resolve) => void page.route('**/web/de-*', resolve));
  await page.goto(server.url, { waitUntil: 'commit' });
  await expect(page.getByLabel('Your name')).toBeVisible({ timeout: 15_000 });
  await (await stalled).continue();
  await expect(page.getByLabel('Dein Name')).toBeVisible();
});

test('the installed app changes language with no connection', async ({ openHost, server }) => {
  const page = await openHost(undefined, { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.goto(`${server.url}/settings`);
  await button(page, 'Language, English').click();
  await radio(page, 'Français').click();
  await expect(tab(page, 'Additions')).toBeVisible();
  const reopened = await page.context().newPage();
  await reopened.goto(server.url);
  await expect(tab(reopened, 'Additions')).toBeVisible();
});
