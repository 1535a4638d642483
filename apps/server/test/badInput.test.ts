import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { newPasskey, registration } from './authenticator';
import { CONTENTS, line, newGuest, seedBill, startServer } from './support';

const withItem = (changes) => ({ ...CONTENTS, items: [{ ...line('a', 1), ...changes }] });
const lines = (length) => Array.from({ length }, (_, n) => line(`i${n}`, 1));

test.each([
  ['provider', 'POST', '/sessions', { provider: 'nobody', idToken: 'x' }],
  ['subject', 'POST', '/sessions', { provider: 'local', subject: ' ', displayName: 'A' }],
  ['displayName', 'PATCH', '/me', { displayName: 'x'.repeat(31) }],
  ['defaultPayHandle', 'PATCH', '/me', { defaultPayHandle: 7 }],
  ['role', 'GET', '/bills?role=all'],
  ['limit', 'GET', '/bills?limit=many'],
  ['cursor', 'GET', '/bills?cursor=abc'],
  ['id', 'POST', '/bills', { id: 'a b', title: 'T', currency: 'USD' }],
  ['title', 'POST', '/bills', { id: 'a', title: 'a\u0000b', currency: 'USD' }],
  ['currency', 'POST', '/bills', { id: 'a', title: 'T', currency: 'ZZZ' }],
  ['title', 'PATCH', 'B', { title: '' }],
  ['title', 'PATCH', 'B', { title: 'half a pair \ud83d' }],
  ['body', 'PUT', 'B/contents'],
  ['body', 'PUT', 'B/contents', []],
  ['items', 'PUT', 'B/contents', { ...CONTENTS, items: [] }],
  ['items', 'PUT', 'B/contents', { ...CONTENTS, items: [line('a', 1), line('a', 2)] }],
  ['items.0.priceCents', 'PUT', 'B/contents', withItem({ priceCents: 1.5 })],
  ['items.0.quantity', 'PUT', 'B/contents', withItem({ quantity: 0 })],
  ['items.0.name', 'PUT', 'B/contents', withItem({ name: 'x'.repeat(81) })],
  ['taxCents', 'PUT', 'B/contents', { ...CONTENTS, taxCents: -1 }],
  ['tipCents', 'PUT', 'B/contents', { ...CONTENTS, tipCents: '600' }],
  ['tipMode', 'PUT', 'B/contents', { ...CONTENTS, tipMode: 'fair' }],
  ['discountCents', 'PUT', 'B/contents', { ...CONTENTS, discountCents: 3001 }],
  ['status', 'PUT', 'B/status', { status: 'draft' }],
  ['displayName', 'PUT', 'B/membership', { displayName: '\n' }],
  ['id', 'POST', 'B/participants', { displayName: 'Kim' }],
  ['moveClaimsTo', 'DELETE', 'B/participants/p?moveClaimsTo=a&moveClaimsTo=b'],
  ['paid', 'PUT', 'B/participants/p/paid', { paid: 'yes' }],
  ['shared', 'PUT', 'B/items/a/shared', {}],
  ['itemId', 'PUT', 'B/items/%00/shared', { shared: true }],
  ['participantIds.0', 'PUT', 'B/items/a/claimers', { participantIds: [null] }],
])('a bad %s in %s %s is named and changes nothing', async (field, method, path, body) => {
  const server = await startServer();
  const bill = await seedBill(server);
  const before = await bill.read();
  const answer = await server.call(bill.host, method, path.replace('B', bill.path), body);
  expect(answer).toMatchObject({ status: 400, body: { code: 'invalid', field } });
  expect(await bill.read()).toEqual(before);
});

test.each([
  [400, 'body', 'application/json', '{"title":'],
  [400, 'body', 'application/json', '{"__proto__":{"title":"x"}}'],
  [415, 'Content-Type', 'text/plain', '{"title":"x"}'],
])('an unreadable body gets %i, naming %s', async (status, field, type, payload) => {
  const bill = await seedBill(await startServer());
  const who = { headers: { ...bill.host.headers, 'content-type': type } };
  expect(await bill.call(who, 'PATCH', '', payload)).toMatchObject({ status, body: { field } });
});

test.each([
  [200, 400, 'items', '/contents', (n) => ({ ...CONTENTS, items: lines(n) })],
  [10 ** 11, 400, 'items.0.priceCents', '/contents', (n) => withItem({ priceCents: n })],
  [99, 400, 'items.0.quantity', '/contents', (n) => withItem({ quantity: n })],
  [99, 400, 'portions', '/items/a/claims/HOST', (n) => ({ share: true, portions: n })],
  [256, 413, 'body', '/items/a/claims/HOST', (n) => ({ a: ' '.repeat(n * 1024 - 8) })],
])(
  'the limit of %i is reached, and then a %i names it and %s',
  async (limit, status, field, path, body) => {
    const bill = await seedBill(await startServer());
    const put = (n) => bill.call(bill.host, 'PUT', path.replace('HOST', bill.host.id), body(n));
    expect((await put(limit)).status).toBe(200);
    const message = expect.stringContaining(String(limit));
    expect(await put(limit + 1)).toMatchObject({ status, body: { field, message } });
  },
);

test('a passkey with an id longer than WebAuthn allows is refused', async () => {
  const server = await startServer();
  const options = await server.call(null, 'POST', '/passkey-options', { displayName: 'Kim' });
  const passkey = { ...newPasskey(), id: randomBytes(6000).toString('base64url') };
  const body = registration(passkey, options.body.challenge);
  expect((await server.call(null, 'POST', '/passkeys', body)).body.field).toBe('credential');
});

test('a guest needs a name and a long token', async () => {
  const bill = await seedBill(await startServer());
  const short = { headers: { 'x-guest-token': 'abc' } };
  expect((await bill.call(short, 'PUT', '/membership', {})).body.field).toBe('X-Guest-Token');
  expect((await bill.call(newGuest(), 'PUT', '/membership', {})).body.field).toBe('displayName');
});

test('an empty JSON body and unknown fields are harmless', async () => {
  const bill = await seedBill(await startServer());
  const who = { headers: { ...bill.host.headers, 'content-type': 'application/json' } };
  expect((await bill.call(who, 'PUT', `/items/a/claims/${bill.host.id}`)).status).toBe(200);
  const patched = await bill.call(bill.host, 'PATCH', '', { type: 'delete', status: 'locked' });
  expect(patched.body.events).toEqual([]);
});

test('odd addresses get a 4xx in the usual shape', async () => {
  const server = await startServer();
  for (const code of ['AAAAAAAAAA', 'short', '%00', '%zz', 'x'.repeat(500), 'AAAAAAAAAA/nothing']) {
    const { status, body } = await server.call(null, 'GET', `/bills/${code}`);
    expect(Math.floor(status / 100)).toBe(4);
    expect(Object.keys(body)).toEqual(['code', 'reason', 'message']);
  }
});

test('a refused name says why in a way that can be translated', async () => {
  const bill = await seedBill(await startServer());
  const { body } = await bill.call(bill.host, 'PATCH', '', { title: 'a'.repeat(61) });
  expect(body).toMatchObject({ field: 'title', reason: 'textTooLong', values: { count: 60 } });
});
