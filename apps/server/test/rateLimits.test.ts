import { beforeEach, expect, test, vi } from 'vitest';
import { ALLOWANCES } from '../src/http/rateLimits';
import { listen, newGuest, seedBill, startServer } from './support';

// The clock stands still, so a slow machine cannot outlast the minute.
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
  return () => vi.useRealTimers();
});

/** Uses up an allowance, and returns the answer to one request more. */
async function exhaust(allowance, request) {
  for (let n = 0; n < ALLOWANCES[allowance].perMinute; n += 1) {
    expect((await request()).status).not.toBe(429);
  }
  return request();
}

async function limitedBill() {
  const server = await startServer({ RATE_LIMITS: 'on' });
  return { server, bill: await seedBill(server) };
}

test('one busy guest does not hold up the table', async () => {
  const { bill } = await limitedBill();
  const [busy, calm] = [await bill.join('Sam'), await bill.join('Ana')];
  const refused = await exhaust('caller', () => bill.call(busy, 'GET', ''));
  expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await bill.call(calm, 'GET', '')).status).toBe(200);
});

test('unknown codes count by address on API, page and socket alike', async () => {
  const { server, bill } = await limitedBill();
  const path = '/bills/AAAAAAAAAA';
  expect((await exhaust('unknownCode', () => server.call(newGuest(), 'GET', path))).status).toBe(
    429,
  );
  expect((await server.app.inject('/b/AAAAAAAAAA')).statusCode).toBe(429);
  await expect(listen(server, { path })).rejects.toThrow('429');

  const elsewhere = await server.call(null, 'GET', path, undefined, { remoteAddress: '192.0.2.7' });
  expect(elsewhere.status).toBe(404);
  expect((await bill.call(bill.host, 'GET', '')).status).toBe(200);
});

test('sign-ins, joins, unknown sessions and made-up guests count by address', async () => {
  const server = await startServer({ RATE_LIMITS: 'on' });
  const bill = await seedBill(server);
  const from = (who, method, path, body) =>
    server.call(who, method, path, body, { remoteAddress: `192.0.2.${path.length}` });
  const expired = () => ({ headers: { authorization: `Bearer ${newGuest().token}` } });
  const requests = {
    signIn: () => from(null, 'POST', '/sessions', {}),
    join: () => from(newGuest(), 'PUT', `${bill.path}/membership`, { displayName: 'Sam' }),
    unknownToken: () => from(expired(), 'GET', '/me'),
    stranger: () => from(newGuest(), 'GET', bill.path),
  };
  for (const [allowance, request] of Object.entries(requests)) {
    expect((await exhaust(allowance, request)).status).toBe(429);
  }
});
