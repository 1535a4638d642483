import { expect, test } from 'vitest';
import { ACCOUNTS_PER_DAY } from '../src/accounts/signUp';
import { assertion, newPasskey, registration } from './authenticator';
import { startServer, storedRows } from './support';

async function register(server, who, from = {}) {
  const passkey = newPasskey();
  const options = await server.call(who, 'POST', '/passkey-options', { displayName: 'Noor' }, from);
  const request = registration(passkey, options.body.challenge ?? '');
  const answer = await server.call(who, 'POST', '/passkeys', request, from);
  const headers = { authorization: `Bearer ${answer.body.token}` };
  return { passkey, options, request, answer, headers };
}

async function signIn(server, passkey, from) {
  const { challenge } = (await server.call(null, 'POST', '/challenges')).body;
  return server.call(null, 'POST', '/sessions', assertion(passkey, challenge), from);
}

test('an account’s passkeys share one user handle, and are counted', async () => {
  const server = await startServer();
  const first = await register(server);
  const [second, stranger] = [await register(server, first), await register(server)];
  expect(second.options.body.user.id).toBe(first.options.body.user.id);
  expect(stranger.options.body.user.id).not.toBe(first.options.body.user.id);
  expect((await server.call(first, 'GET', '/passkeys')).body).toEqual({ count: 2 });
});

test('a repeated sign-up makes no second account, gives no session, and says why', async () => {
  const server = await startServer();
  const { request } = await register(server);
  const repeat = await server.call(null, 'POST', '/passkeys', request);
  expect(repeat).toMatchObject({ status: 400, body: { reason: 'passkeyAlreadyAdded' } });
  expect(await storedRows(server)).toMatchObject({ users: [{}], sessions: [{}] });
});

test('a deleted account’s passkey is not met with "Try again"', async () => {
  const server = await startServer();
  const noor = await register(server);
  await server.call(noor, 'DELETE', '/me');
  const { status, body } = await signIn(server, noor.passkey);
  expect([status, body.reason]).toEqual([401, 'passkeyUnknown']);
});

test('a passkey from another address is logged as a matter of PUBLIC_URL', async () => {
  const server = await startServer({ PUBLIC_URL: 'http://localhost:4000' });
  expect((await register(server)).answer.body.reason).toBe('passkeysNotSetUp');
  expect(server.logs.join()).toContain('PUBLIC_URL');
});

test('a network makes only so many accounts in a day, and its people still sign in', async () => {
  const server = await startServer({}, { rateLimits: true });
  // A sign-up takes two calls. Only the second has to come from the network that is counted.
  const campus = { remoteAddress: '192.0.2.7' };
  async function signUp(from) {
    const passkey = newPasskey();
    const { body } = await server.call(null, 'POST', '/passkey-options', { displayName: 'Noor' });
    const answer = await server.call(
      null,
      'POST',
      '/passkeys',
      registration(passkey, body.challenge),
      from,
    );
    return { ...answer, passkey };
  }
  let last;
  for (let made = 0; made < ACCOUNTS_PER_DAY; made += 1) last = await signUp(campus);
  expect(last.status).toBe(200);

  const refused = await signUp(campus);
  expect(refused).toMatchObject({ status: 429, body: { reason: 'tooManyAccounts' } });
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(23 * 3600);
  expect((await register(server, null, campus)).options.status).toBe(429);
  expect((await storedRows(server)).users).toHaveLength(ACCOUNTS_PER_DAY);
  expect((await signIn(server, last.passkey, campus)).status).toBe(200);
  expect((await signUp({ remoteAddress: '192.0.2.8' })).status).toBe(200);
});
