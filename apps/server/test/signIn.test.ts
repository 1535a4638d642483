import { expect, test } from 'vitest';
import { startServer } from './support';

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
  const { status, body } = await attempt(await startServer({ TRUST_PROXY: 'true' }), options);
  expect(status).toBe(403);
  expect(body.message).toContain('LOCAL_SIGN_IN');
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
