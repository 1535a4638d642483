import { PROVIDER_SETTINGS, startIssuer } from '../apps/server/test/issuer';
import { launchOptions } from './support/chromium';
import { test as base, expect } from './support/fixtures';
import { startServer } from './support/server';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const HOSTS = {
  'accounts.google.com': 'google',
  'appleid.apple.com': 'apple',
  'login.microsoftonline.com': 'microsoft',
};

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  issuer: async ({}, provide) => {
    const issuer = await startIssuer();
    await provide(issuer);
    issuer.close();
  },
  server: async ({ issuer }, provide) => {
    const server = await startServer({
      ...PROVIDER_SETTINGS,
      ISSUER_URL: issuer.url,
      NODE_OPTIONS: `--import=${new URL('./support/localIssuer.mjs', import.meta.url)}`,
    });
    await provide(server);
    await server.dispose();
  },
});

// The providers' pages are answered here, and their names are not even looked up.
const args = [...launchOptions.args, '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'];
test.use({ launchOptions: { ...launchOptions, args } });

/** Each provider's page has one button, which answers as it was asked to, with `changes`. */
async function serveProviders(page, issuer, changes = {}) {
  const requests = [];
  await page.route(/^https:/, async (route) => {
    const url = new URL(route.request().url());
    const asked = Object.fromEntries(url.searchParams);
    if (!asked.state) return route.abort();
    requests.push(asked);
    const claims = issuer.claims(HOSTS[url.hostname], { aud: asked.client_id, nonce: asked.nonce });
    const answer = { state: asked.state, id_token: await issuer.sign(claims), ...changes };
    let form = `action="${asked.redirect_uri}#${new URLSearchParams(answer)}"`;
    let fields = '';
    if (asked.response_mode === 'form_post') {
      issuer.redirects.set('code', asked.redirect_uri);
      form = `method="post" action="${asked.redirect_uri}"`;
      fields = Object.entries({ ...answer, code: 'code', user: '{"name":{"firstName":"Ada"}}' })
        .map(([name, value]) => `<input type="hidden" name="${name}" value='${value}'>`)
        .join('');
    }
    await route.fulfill({ contentType: 'text/html', body: `<form ${form}>${fields}<button>Allow` });
  });
  return requests;
}

for (const provider of ['Google', 'Apple', 'Microsoft']) {
  test(`${provider} signs in by redirect, and the link that was opened is followed`, async ({
    page,
    issuer,
    server,
    seedBill,
  }) => {
    const bill = await seedBill({ items: [{ name: 'Tacos', priceCents: 1200 }] });
    const requests = await serveProviders(page, issuer);
    await page.goto(`${server.url}/bills/${bill.shareCode}`);
    await button(page, `Sign in with ${provider}`).click();
    await button(page, 'Allow').click();
    await expect.poll(async () => (await bill.read()).participants[1]?.displayName).toBe('Ada');
    expect(page.url()).toBe(`${server.url}/bills/${bill.shareCode}`);
    const path = provider === 'Apple' ? '/api/apple/callback' : '/sign-in';
    expect(requests).toMatchObject([{ redirect_uri: server.url + path }]);
  });
}

test('a refusal, a foreign answer and Back each leave Sign-in ready for another try', async ({
  page,
  issuer,
  server,
}) => {
  await serveProviders(page, issuer, { id_token: '', error: 'access_denied' });
  await page.goto(server.url);
  await button(page, 'Sign in with Google').click();
  await button(page, 'Allow').click();
  await expect(page.getByRole('alert')).toHaveText('Google sign-in was cancelled.');

  await serveProviders(page, issuer, { state: 'web.someone-elses' });
  await button(page, 'Try again').click();
  await button(page, 'Allow').click();
  await expect(page.getByRole('alert')).toHaveText('Google sign-in didn’t work.');

  await serveProviders(page, issuer);
  await button(page, 'Try again').click();
  await button(page, 'Allow').waitFor();
  await page.goBack();
  await button(page, 'Sign in with Google').click();
  await button(page, 'Allow').click();
  await expect(page.getByText('No bills yet')).toBeVisible();
});
