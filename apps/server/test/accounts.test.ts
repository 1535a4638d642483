import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { exportJWK, exportPKCS8, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { buildServer } from '../src/app';
import { readSettings } from '../src/settings';
import { newDatabaseUrl, runSql, storedRows } from './support';

const TENANT = '9188040d-6c67-4c5b-b112-36a304b66dad';
const ISSUERS = {
  google: 'https://accounts.google.com',
  apple: 'https://appleid.apple.com',
  microsoft: `https://login.microsoftonline.com/${TENANT}/v2.0`,
};
const dataDir = mkdtempSync(join(tmpdir(), 'accounts-'));
const issuer = { key: null, published: [], revoked: [], down: false };
let app, settings, listener;

async function rotateKey() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  issuer.key = { privateKey, kid: `key-${issuer.published.length}` };
  issuer.published.push({ ...(await exportJWK(publicKey)), kid: issuer.key.kid });
}

beforeAll(async () => {
  await rotateKey();
  listener = createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request));
    if (request.url === '/revoke') issuer.revoked.push(form.get('token'));
    response.statusCode = issuer.down ? 503 : 200;
    response.end(
      JSON.stringify({ keys: issuer.published, refresh_token: `refresh-${form.get('code')}` }),
    );
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;
  settings = readSettings({
    DATA_DIR: dataDir,
    DATABASE_URL: await newDatabaseUrl(),
    PUBLIC_URL: 'http://localhost:3000',
    LOCAL_SIGN_IN: 'loopback',
    GOOGLE_CLIENT_IDS: 'our.app',
    MICROSOFT_CLIENT_ID: 'our.app',
    APP_ID: 'our.app',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: await exportPKCS8(
      (await generateKeyPair('ES256', { extractable: true })).privateKey,
    ),
  });
  for (const name of Object.keys(ISSUERS))
    Object.assign(settings.providers[name], { keysUrl: `${url}/keys`, authUrl: url });
  app = await buildServer(settings);
});

afterAll(async () => {
  await app.close();
  listener.close();
  rmSync(dataDir, { recursive: true });
});

const call = (method, path, token, payload) =>
  app.inject({
    method,
    url: `/api${path}`,
    payload,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
const json = async (...request) => (await call(...request)).json();
const signIn = (credentials) => call('POST', '/sessions', null, credentials);
const local = async (name) =>
  (await signIn({ provider: 'local', subject: name, displayName: name })).json();

async function credentials(provider, claims = {}, signed = true) {
  const { challenge: nonce } = await json('POST', '/challenges');
  const payload = {
    iss: ISSUERS[provider],
    aud: 'our.app',
    sub: 'subject-1',
    tid: TENANT,
    name: 'Ada',
    exp: Date.now() / 1000 + 60,
    nonce,
    ...claims,
  };
  const idToken = signed
    ? await new SignJWT(payload)
        .setProtectedHeader({ alg: 'RS256', kid: issuer.key.kid })
        .sign(issuer.key.privateKey)
    : new UnsecuredJWT(payload).encode();
  return { provider, idToken, nonce, authorizationCode: payload.sub };
}

async function openBill(token, id) {
  const path = `/bills/${(await json('POST', '/bills', token, { id, title: 'Dinner', currency: 'USD' })).shareCode}`;
  const items = [{ id: 'pie', name: 'Pie', quantity: 1, priceCents: 1001 }];
  await call('PUT', `${path}/contents`, token, {
    items,
    taxCents: 91,
    tipCents: 201,
    tipMode: 'even',
  });
  await call('PUT', `${path}/status`, token, { status: 'open' });
  return path;
}

function upload(path, token, bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes]), 'receipt.jpg');
  return call('POST', `${path}/photo`, token, form);
}
const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

describe.each(Object.keys(ISSUERS))('%s', (provider) => {
  test('a token signs in once, to the account of its subject', async () => {
    const first = await credentials(provider);
    const { user } = (await signIn(first)).json();
    expect(user).toMatchObject({ provider, displayName: 'Ada' });
    expect((await signIn(first)).statusCode).toBe(401);
    expect((await signIn(await credentials(provider))).json().user.id).toBe(user.id);
  });

  test.each([
    ['expired', { exp: 1 }, true],
    ['for another audience', { aud: 'other.app' }, true],
    ['from another issuer', { iss: 'https://login.microsoftonline.com/other/v2.0' }, true],
    ['unsigned', {}, false],
  ])('refuses a token that is %s', async (_, claims, signed) => {
    expect((await signIn(await credentials(provider, claims, signed))).json().code).toBe(
      'sign_in_failed',
    );
  });
});

test('refuses a nonce that the server did not issue', async () => {
  const forged = { ...(await credentials('microsoft', { nonce: 'mine' })), nonce: 'mine' };
  expect((await signIn(forged)).statusCode).toBe(401);
});

test('an unreachable issuer can be retried, and a rotated key then works', async () => {
  await signIn(await credentials('google'));
  const known = issuer.key;
  await rotateKey();
  const attempt = await credentials('google');
  // Other tests keep the old key: a provider's keys are refetched at most once a second.
  issuer.key = known;
  issuer.down = true;
  await vi.waitFor(
    async () => expect((await signIn(attempt)).json().code).toBe('provider_unreachable'),
    20_000,
  );
  issuer.down = false;
  expect((await signIn(attempt)).statusCode).toBe(200);
});

test('a session ends at sign-out, and when long unused', async () => {
  const [left, idle] = [await local('Lee'), await local('Ida')];
  await call('DELETE', '/sessions/current', left.token);
  await runSql(
    settings,
    `update sessions set used_at = '2001-01-01' where user_id = '${idle.user.id}'`,
  );
  for (const { token } of [left, idle])
    expect((await call('GET', '/me', token)).statusCode).toBe(401);
});

test('deletion leaves no trace, revokes Apple, and moves nobody’s locked amount', async () => {
  const leaver = (
    await signIn(await credentials('apple', { sub: 'zq-subject', name: 'Zq Name' }))
  ).json();
  const host = await local('Maya');
  await call('PATCH', '/me', leaver.token, { defaultPayHandle: '@zq-handle' });
  const own = await openBill(leaver.token, 'own');
  await upload(own, leaver.token, await picture(20, 20).png().toBuffer());
  const [open, locked] = [await openBill(host.token, 'open'), await openBill(host.token, 'locked')];
  for (const path of [open, locked]) {
    const { participants } = await json('PUT', `${path}/membership`, leaver.token, {});
    await call('PUT', `${path}/items/pie/claimers`, host.token, {
      participantIds: participants.map(({ id }) => id),
    });
  }
  await call('PUT', `${locked}/status`, host.token, { status: 'locked' });
  const before = await json('GET', locked);

  expect((await call('DELETE', '/me', leaver.token)).statusCode).toBe(204);
  expect(issuer.revoked).toEqual(['refresh-zq-subject']);
  expect((await json('GET', own)).message).toBe('Bill not found');
  const after = await json('GET', locked);
  expect(after.shares[0]).toEqual(before.shares[0]);
  expect(after.unassigned.totalCents).toBe(before.shares[1].totalCents);
  expect(after.participants[1]).toMatchObject({ displayName: 'Deleted user', withdrawn: true });
  expect((await json('GET', open)).claims).toHaveLength(1);

  const rows = await storedRows(settings);
  const everything = JSON.stringify(rows);
  for (const trace of [leaver.user.id, 'zq-subject', 'Zq Name', '@zq-handle'])
    expect(everything).not.toContain(trace);
  expect(rows.photos.filter((photo) => photo.bill_id === 'own')).toEqual([]);
});

test('the Apple association file names the app', async () => {
  const file = (await app.inject('/.well-known/apple-app-site-association')).json();
  expect(file.webcredentials.apps).toEqual(['TEAM.our.app']);
});
