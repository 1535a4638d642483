import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { ALLOWANCES } from '../src/http/rateLimits';
import { seedBill, startServer } from './support';

const FORWARDED = { 'x-forwarded-for': '192.0.2.7' };
const warnings = ({ logs }) => logs.map((line) => JSON.parse(line).msg);

test('an https address without TRUST_PROXY is warned of at start', async () => {
  const env = { PUBLIC_URL: 'https://split.example.com' };
  expect(warnings(await startServer(env))).toEqual([expect.stringContaining('TRUST_PROXY')]);
  expect(warnings(await startServer({ ...env, TRUST_PROXY: 'true' }))).toEqual([]);
});

test.each([
  ['', FORWARDED, ['TRUST_PROXY is not set']],
  ['10.0.0.1', FORWARDED, ['127.0.0.1, which TRUST_PROXY does not list']],
  ['true', {}, ['no X-Forwarded-For']],
  ['true', FORWARDED, []],
  ['127.0.0.0/8', FORWARDED, []],
  ['', {}, []],
])('with TRUST_PROXY=%s and %j, the log says %j, once', async (TRUST_PROXY, headers, said) => {
  const server = await startServer({ TRUST_PROXY });
  await server.app.inject('/healthz');
  for (let n = 0; n < 2; n += 1) await server.call({ headers }, 'GET', '/sign-in-options');
  expect(warnings(server)).toEqual(said.map((text) => expect.stringContaining(text)));
});

test.for(['true', '127.0.0.1'])(
  'with TRUST_PROXY=%s, a client’s own X-Forwarded-For earns it nothing',
  async (TRUST_PROXY) => {
    const server = await startServer({ TRUST_PROXY, RATE_LIMITS: 'on' });
    const signInFrom = async (chain) =>
      (await server.call({ headers: { 'x-forwarded-for': chain } }, 'POST', '/sessions', {}))
        .status;
    for (let n = 0; n < ALLOWANCES.signIn.perMinute; n += 1)
      await signInFrom(`198.51.100.${n}, 192.0.2.7`);
    expect(await signInFrom('203.0.113.1, 192.0.2.7')).toBe(429);
    expect(await signInFrom('192.0.2.8')).toBe(400);
  },
);

test('an empty chunked body is no body, and any other must be JSON', async () => {
  const server = await startServer();
  const bill = await seedBill(server);
  async function chunked(method, path, { body, type } = {}) {
    const headers = {
      ...bill.host.headers,
      'transfer-encoding': 'chunked',
      ...(type && { 'content-type': type }),
    };
    const sent = request(`${server.url}/api${path}`, { method, headers }).end(body);
    const [reply] = await once(sent, 'response');
    return reply.resume().statusCode;
  }
  const claim = `${bill.path}/items/a/claims/${bill.host.id}`;

  expect(await chunked('PUT', claim, { body: '{}' })).toBe(415);
  expect(await chunked('PUT', claim, { body: '{}', type: 'text/plain' })).toBe(415);
  expect(await chunked('POST', '/challenges')).toBe(200);
  expect(await chunked('PUT', claim, { type: 'text/plain' })).toBe(200);
  expect((await bill.read()).claims).toHaveLength(1);
  expect(await chunked('DELETE', `${bill.path}/photos/none`)).toBe(204);
  expect(await chunked('DELETE', bill.path)).toBe(200);
});
