import { UnsecuredJWT } from 'jose';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { readSettings } from '../src/settings';
import { ISSUERS, PROVIDER_SETTINGS, startIssuer } from './issuer';
import { eventually, runSql, startServer, storedRows } from './support';

const issuer = await startIssuer();
let server;

async function start(env = {}) {
  const { providers } = readSettings(PROVIDER_SETTINGS);
  for (const name of Object.keys(ISSUERS))
    Object.assign(providers[name], { keysUrl: `${issuer.url}/keys`, authUrl: issuer.url });
  server = await startServer(env, { providers });
}

async function restart(env = {}) {
  await server.app.close();
  await start({ DATA_DIR: server.dataDir, ...env });
}

beforeEach(async () => {
  Object.assign(issuer, { fault: null, revoked: [] });
  await start();
});
afterAll(issuer.close);

const call = (method, path, token, payload) =>
  server.app.inject({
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
  const payload = issuer.claims(provider, { nonce, ...claims });
  const idToken = signed ? await issuer.sign(payload) : new UnsecuredJWT(payload).encode();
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

test('a Google token without a nonce works again only on the device that first used it', async () => {
  const [own, other] = ['a', 'b'].map((letter) => letter.repeat(64));
  const attempt = async (sub) => ({ ...(await credentials('google', { sub })), nonce: undefined });
  const [android, iphone] = [await attempt('android'), await attempt('iphone')];
  const statuses = async (token, keys) => {
    const all = [];
    for (const deviceKey of keys) all.push((await signIn({ ...token, deviceKey })).statusCode);
    return all;
  };
  expect(await statuses(android, [own, other, undefined, own])).toEqual([200, 401, 401, 200]);
  expect(await statuses(iphone, [undefined, undefined, own])).toEqual([200, 401, 401]);
});

test('a Google token from the web must repeat its nonce', async () => {
  const attempt = await credentials('google', { nonce: 'another' });
  expect((await signIn(attempt)).statusCode).toBe(401);
});

test('Apple’s code from a browser is exchanged with the address that it was sent to', async () => {
  issuer.redirects.set('android', 'http://localhost:3000/api/apple/callback');
  const attempt = await credentials('apple', { aud: 'our.site', sub: 'android' });
  expect((await signIn(attempt)).statusCode).toBe(200);
});

test.each([
  ['web.1', '/sign-in#state=web.1&code=c'],
  ['1', 'receipt-splitting://sign-in?state=1&code=c'],
])('Apple’s answer with the state %s is passed on to %s', async (state, location) => {
  const answer = await server.app.inject({
    method: 'POST',
    url: '/api/apple/callback',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: `state=${state}&code=c`,
  });
  expect(answer.headers.location).toBe(location);
});

describe('a wrong setting is logged with its cause', () => {
  test('a client id that is not listed', async () => {
    const answer = await signIn(await credentials('google', { aud: 'ios.client' }));
    expect(answer.json().reason).toBe('providerNotSetUp');
    expect(server.logs.join()).toContain('for ios.client, which is not in GOOGLE_CLIENT_IDS');
  });

  test('a key that Apple does not know', async () => {
    await signIn(await credentials('apple'));
    issuer.fault = [400, 'invalid_client'];
    expect((await signIn(await credentials('apple'))).json().reason).toBe('providerNotSetUp');
    expect(server.logs.join()).toMatch(/invalid_client .*APPLE_KEY_ID/);
  });

  test('a key that is no key stops the start', () => {
    const APPLE_PRIVATE_KEY = PROVIDER_SETTINGS.APPLE_PRIVATE_KEY.slice(0, 60);
    expect(() => readSettings({ ...PROVIDER_SETTINGS, APPLE_PRIVATE_KEY })).toThrow(
      'APPLE_PRIVATE_KEY',
    );
  });
});

test.each([
  ['is down', [503], 'status 503'],
  ['answers invalid_client', [400, 'invalid_client'], 'invalid_client'],
])('while Apple %s, an account is deleted, and revoked later', async (_, fault, cause) => {
  const { token } = (await signIn(await credentials('apple'))).json();
  issuer.fault = fault;
  expect((await call('DELETE', '/me', token)).statusCode).toBe(204);
  await eventually(() => expect(server.logs.join()).toContain(cause));
  expect(await storedRows(server)).toMatchObject({ users: [], apple_revocations: [{}] });

  issuer.fault = null;
  await restart();
  await eventually(async () => expect((await storedRows(server)).apple_revocations).toEqual([]));
  expect(issuer.revoked).toEqual(['refresh-subject-1']);
});

test('with sign-up closed, accounts still sign in, and none is made', async () => {
  await signIn(await credentials('google'));
  await local('Maya');
  await restart({ SIGN_UP: 'closed' });
  expect((await json('GET', '/sign-in-options')).signUp).toBe(false);
  expect((await signIn(await credentials('google'))).statusCode).toBe(200);
  expect((await local('Maya')).token).toBeTruthy();

  const refusals = [
    (await signIn(await credentials('google', { sub: 'newcomer' }))).json(),
    await local('Newcomer'),
    await json('POST', '/passkey-options', null, { displayName: 'Newcomer' }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill('sign_up_closed'));
  expect((await storedRows(server)).users).toHaveLength(2);
});

test('what has expired is pruned, and nothing else', async () => {
  const [kept, idle, deleted] = [await local('Kim'), await local('Ida'), await local('Del')];
  await signIn(await credentials('google'));
  await call('DELETE', '/me', deleted.token);
  await call('POST', '/sign-in-code', kept.token);
  await call('POST', '/challenges');
  const expiring = ['challenges', 'spent_tokens', 'sign_in_codes'];
  for (const table of expiring) await runSql(server, `update ${table} set expires_at = '2001'`);
  await runSql(server, `update deleted_sessions set used_at = '2001'`);
  await runSql(server, `update sessions set used_at = '2001' where user_id = '${idle.user.id}'`);
  await call('POST', '/challenges');
  const counts = async () => {
    const rows = await storedRows(server);
    return [...expiring, 'deleted_sessions', 'sessions'].map((table) => rows[table].length);
  };
  expect(await counts()).toEqual([2, 1, 1, 1, 3]);
  await restart();
  await eventually(async () => expect(await counts()).toEqual([1, 0, 0, 0, 2]));
});

test('every device of a deleted account is told so, and an ended session is not', async () => {
  const [phone, laptop, left] = [await local('Del'), await local('Del'), await local('Del')];
  await call('DELETE', '/sessions/current', left.token);
  await call('DELETE', '/me', phone.token);
  expect((await json('DELETE', '/me', phone.token)).reason).toBe('accountDeleted');
  expect((await json('GET', '/me', laptop.token)).reason).toBe('accountDeleted');
  expect((await json('DELETE', '/me', left.token)).reason).toBe('sessionEnded');
});

test('an unreachable issuer can be retried, and a rotated key then works', async () => {
  await signIn(await credentials('google'));
  await issuer.rotateKey();
  const attempt = await credentials('google');
  // A provider's keys are refetched at most once a second.
  issuer.fault = [503];
  await vi.waitFor(
    async () => expect((await signIn(attempt)).json().code).toBe('provider_unreachable'),
    20_000,
  );
  expect(server.logs.join()).toContain('The keys of Google could not be fetched');
  issuer.fault = null;
  expect((await signIn(attempt)).statusCode).toBe(200);
});

test('a session ends at sign-out, and when long unused', async () => {
  const [left, idle] = [await local('Lee'), await local('Ida')];
  await call('DELETE', '/sessions/current', left.token);
  await runSql(
    server,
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
  await eventually(async () => expect((await storedRows(server)).apple_revocations).toEqual([]));
  expect(issuer.revoked).toEqual(['refresh-zq-subject']);
  expect((await json('GET', own)).message).toBe('Bill not found');
  const after = await json('GET', locked);
  expect(after.shares[0]).toEqual(before.shares[0]);
  expect(after.unassigned.totalCents).toBe(before.shares[1].totalCents);
  expect(after.participants[1]).toMatchObject({ displayName: 'Deleted user', withdrawn: true });
  expect((await json('GET', open)).claims).toHaveLength(1);

  const rows = await storedRows(server);
  const everything = JSON.stringify(rows);
  for (const trace of [leaver.user.id, 'zq-subject', 'Zq Name', '@zq-handle'])
    expect(everything).not.toContain(trace);
  expect(rows.photos.filter((photo) => photo.bill_id === 'own')).toEqual([]);
});

test('the Apple association file names the app', async () => {
  const file = (await server.app.inject('/.well-known/apple-app-site-association')).json();
  expect(file.webcredentials.apps).toEqual(['TEAM.our.app']);
});
