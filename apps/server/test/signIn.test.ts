import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { startNotice } from '../src/terminalText';
import { readSettings } from '../src/settings';
import { assertion, newPasskey, registration } from './authenticator';
import { seedBill, startServer } from './support';

const IDENTITY = { provider: 'local', subject: 'hana', displayName: 'Hana' };
const attempt = (server, options) => server.call(null, 'POST', '/sessions', IDENTITY, options);

test.each([
  { headers: { host: 'localhost:3000', origin: 'http://localhost:3000' } },
  { headers: { host: '127.0.0.1:3000' }, remoteAddress: '::ffff:127.0.0.1' },
  { headers: { host: '[::1]:3000' }, remoteAddress: '::1' },
])('loopback admits %j', async (options) => {
  expect((await attempt(await startServer(), options)).status).toBe(200);
});

test.each([
  { remoteAddress: '192.0.2.7' },
  { remoteAddress: '192.0.2.7', headers: { 'x-forwarded-for': '127.0.0.1' } },
  { headers: { host: 'split.example' } },
  { headers: { host: '127.0.0.1.example' } },
  { headers: { 'x-forwarded-for': '192.0.2.7' } },
  { headers: { 'x-forwarded-host': 'localhost' } },
  { headers: { forwarded: 'for=192.0.2.7' } },
  { headers: { 'x-real-ip': '192.0.2.7' } },
  { headers: { origin: 'https://other.example' } },
  { headers: { origin: 'null' } },
])('loopback refuses %j, naming the setting', async (options) => {
  const { status, body } = await attempt(await startServer(), options);
  expect(status).toBe(403);
  expect(body.message).toContain('LOCAL_SIGN_IN');
});

test.each([
  { TRUST_PROXY: '127.0.0.1' },
  { PUBLIC_URL: 'https://split.example' },
  { PUBLIC_URL: 'http://split.example:3000' },
  { PUBLIC_URL: 'https://localhost' },
  { PUBLIC_URL: 'http://192.168.1.20' },
])('with %j, loopback admits nobody, and its earlier sessions stop', async (env) => {
  const first = await startServer();
  const hana = await first.signIn('Hana');
  await first.app.close();

  const server = await startServer({ DATA_DIR: first.dataDir, ...env });
  const body = { reason: 'localSignInPublished' };
  expect(await attempt(server)).toMatchObject({ status: 403, body });
  expect(await server.call(hana, 'GET', '/me')).toMatchObject({ status: 401, body });
  expect((await server.call(null, 'GET', '/sign-in-options')).body.local).toBe(false);
  expect(startNotice(readSettings({ LOCAL_SIGN_IN: 'loopback', ...env }), 3000)).toContain(
    'not by name',
  );
});

test('links to the server’s own port on a home network leave loopback on', async () => {
  const server = await startServer({ PUBLIC_URL: 'http://192.168.1.20:3000' });
  expect((await attempt(server)).status).toBe(200);
});

test('with no settings, a request as a bare nginx passes it on is refused', async () => {
  const server = await startServer({ PUBLIC_URL: undefined });
  const { token } = await server.signIn('Hana');
  const { host, port } = new URL(server.url);
  async function status(version, route, body = '') {
    const socket = connect(Number(port), '127.0.0.1');
    socket.write(
      `${route} HTTP/${version}\r\nHost: ${host}\r\nConnection: close\r\nAuthorization: Bearer ${token}\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
    return Number((await text(socket)).split(' ')[1]);
  }
  expect(await status('1.1', 'POST /api/sessions', JSON.stringify(IDENTITY))).toBe(200);
  expect(await status('1.0', 'POST /api/sessions', JSON.stringify(IDENTITY))).toBe(403);
  expect(await status('1.1', 'GET /api/me')).toBe(200);
  expect(await status('1.0', 'GET /api/me')).toBe(401);
});

test('a passkey does not open an account made by name from elsewhere', async () => {
  const server = await startServer();
  const [hana, passkey] = [await server.signIn('Hana'), newPasskey()];
  const options = await server.call(hana, 'POST', '/passkey-options', {});
  await server.call(hana, 'POST', '/passkeys', registration(passkey, options.body.challenge));
  const { challenge } = (await server.call(null, 'POST', '/challenges')).body;
  const answer = await server.call(null, 'POST', '/sessions', assertion(passkey, challenge), {
    remoteAddress: '192.0.2.7',
  });
  expect(answer).toMatchObject({ status: 403, body: { reason: 'localSignInElsewhere' } });
});

test('network admits another device', async () => {
  const server = await startServer({ LOCAL_SIGN_IN: 'network' });
  expect((await attempt(server, { remoteAddress: '192.0.2.7' })).status).toBe(200);
});

test('it is off by default, and its sessions then stop working', async () => {
  const first = await startServer();
  const hana = await first.signIn('Hana');
  await first.app.close();

  const second = await startServer({ DATA_DIR: first.dataDir, LOCAL_SIGN_IN: undefined });
  const body = { message: expect.stringContaining('LOCAL_SIGN_IN') };
  expect(await attempt(second)).toMatchObject({ status: 403, body });
  expect(await second.call(hana, 'GET', '/me')).toMatchObject({ status: 401, body });
});

test('one subject is one account, and each session ends on its own', async () => {
  const server = await startServer();
  const [phone, laptop] = [await server.signIn('Hana'), await server.signIn('Hana')];
  expect(laptop.token).not.toBe(phone.token);

  await server.call(phone, 'PATCH', '/me', { defaultPayHandle: ' @hana ' });
  await server.call(phone, 'PATCH', '/me', { displayName: 'Hana B' });
  await server.call(phone, 'DELETE', '/sessions/current');
  expect((await server.call(phone, 'GET', '/me')).status).toBe(401);
  expect((await server.call(laptop, 'PATCH', '/me', {})).body).toEqual({
    ...phone.user,
    displayName: 'Hana B',
    defaultPayHandle: '@hana',
  });
  const cleared = await server.call(laptop, 'PATCH', '/me', { defaultPayHandle: '' });
  expect(cleared.body.defaultPayHandle).toBeNull();
});

test('a renamed account opens by either name, where the caller asks for that', async () => {
  const server = await startServer();
  const hana = await server.signIn('Hana');
  await server.call(hana, 'PATCH', '/me', { displayName: 'Hana B' });
  const opened = async (subject, orRenamed) =>
    (await server.call(null, 'POST', '/sessions', { ...IDENTITY, subject, orRenamed })).body.user
      .id;
  expect([await opened('Hana B', true), await opened('Hana', true)]).toEqual([
    hana.user.id,
    hana.user.id,
  ]);
  const namesake = await opened('Hana B');
  expect(namesake).not.toBe(hana.user.id);
  expect(await opened('Hana B', true)).toBe(namesake);
});

test('a draft takes the account’s new name and handle, and a shared bill keeps its own', async () => {
  const server = await startServer();
  const host = await server.signIn('Hana');
  const older = await seedBill(server, { host, draft: true });
  await server.call(host, 'PATCH', '/me', { defaultPayHandle: '@old' });
  const [draft, own, shared] = [
    await seedBill(server, { host, draft: true }),
    await seedBill(server, { host, draft: true }),
    await seedBill(server, { host }),
  ];
  await own.call(host, 'PATCH', '', { payHandle: '@work' });
  await server.call(host, 'PATCH', '/me', { displayName: 'Hana B', defaultPayHandle: '@new' });

  const seen = [];
  for (const bill of [older, draft, own, shared]) {
    await bill.call(host, 'PUT', '/status', { status: 'open' });
    const { participants, payHandle } = await bill.read();
    seen.push(`${participants[0].displayName} ${payHandle}`);
  }
  expect(seen).toEqual(['Hana B @new', 'Hana B @new', 'Hana B @work', 'Hana @old']);
});
