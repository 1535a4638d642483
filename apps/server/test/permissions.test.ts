import { describe, expect, test } from 'vitest';
import { CONTENTS, newGuest, seedBill, startServer } from './support';

const ROLES = ['host', 'member', 'guest', 'signedInStranger', 'unjoinedGuest', 'anonymous'];
const ANYONE = [200, 200, 200, 200, 200, 200];
const PARTICIPANTS = [200, 200, 200, 403, 403, 403];
const HOST = [200, 403, 403, 403, 403, 403];
const PARTICIPANTS_FROZEN = [423, 423, 423, 403, 403, 403];
const HOST_FROZEN = [423, 403, 403, 403, 403, 403];

// Method, path and body; then each role's status on an open bill, and on a locked one.
const CALLS = [
  ['GET', '', undefined, ANYONE, ANYONE],
  [
    'PUT',
    '/membership',
    { displayName: 'Kim' },
    [200, 200, 200, 200, 200, 401],
    [200, 200, 200, 200, 423, 401],
  ],
  ['PUT', '/items/a/claims/SELF', {}, PARTICIPANTS, PARTICIPANTS_FROZEN],
  ['DELETE', '/items/a/claims/SELF', undefined, PARTICIPANTS, PARTICIPANTS_FROZEN],
  ['PUT', '/items/a/shared', { shared: true }, PARTICIPANTS, PARTICIPANTS_FROZEN],
  ['PUT', '/items/a/claims/pat', {}, HOST, HOST_FROZEN],
  ['DELETE', '/items/b/claims/pat', undefined, HOST, HOST_FROZEN],
  ['PUT', '/items/a/claimers', { participantIds: ['pat'] }, HOST, HOST_FROZEN],
  ['PATCH', '', { payHandle: '@other' }, HOST, HOST_FROZEN],
  ['PUT', '/contents', { ...CONTENTS, taxCents: 1 }, HOST, HOST_FROZEN],
  ['POST', '/participants', { id: 'kim', displayName: 'Kim' }, HOST, HOST_FROZEN],
  ['DELETE', '/participants/pat', undefined, HOST, HOST_FROZEN],
  ['PUT', '/participants/SELF/treated', {}, HOST, HOST_FROZEN],
  ['PUT', '/participants/SELF/paid', { paid: true }, HOST, HOST],
  ['PUT', '/status', { status: 'locked' }, HOST, HOST],
  ['PUT', '/status', { status: 'open' }, HOST, HOST],
  ['DELETE', '', undefined, HOST, HOST],
];

async function seat(server, status) {
  const bill = await seedBill(server, { draft: status === 'draft' });
  const { host } = bill;
  await bill.call(host, 'POST', '/participants', { id: 'pat', displayName: 'Pat' });
  await bill.call(host, 'PUT', '/items/b/claims/pat', {});
  const people = {
    host,
    member: await bill.join('Omar', await server.signIn('Omar')),
    guest: await bill.join('Sam'),
    signedInStranger: await server.signIn('Zed'),
    unjoinedGuest: newGuest(),
    anonymous: {},
  };
  if (status === 'locked') await bill.call(host, 'PUT', '/status', { status });
  return { bill, people };
}

/** Makes the call as each role. A refusal must leave the bill as it was. */
async function statuses(status, method, path, body, roles = ROLES) {
  const server = await startServer();
  const answers = [];
  for (const role of roles) {
    const { bill, people } = await seat(server, status);
    const who = people[role];
    const before = await bill.read();
    const answer = await bill.call(who, method, path.replace('SELF', who.id ?? 'pat'), body);
    if (answer.status !== 200) expect(await bill.read()).toEqual(before);
    answers.push(answer.status);
  }
  return answers;
}

describe.each(CALLS)('%s B%s', (method, path, body, open, locked) => {
  test('on an open bill', async () => {
    expect(await statuses('open', method, path, body)).toEqual(open);
  });

  test('on a locked bill', async () => {
    expect(await statuses('locked', method, path, body)).toEqual(locked);
  });

  test('on someone else’s draft', async () => {
    const others = ['signedInStranger', 'unjoinedGuest', 'anonymous'];
    expect(await statuses('draft', method, path, body, others)).toEqual([404, 404, 404]);
  });
});

test('a guest of one bill is a stranger on another', async () => {
  const server = await startServer();
  const [first, second] = [await seedBill(server), await seedBill(server)];
  const sam = await first.join('Sam');
  expect((await second.read(sam)).viewerId).toBeNull();
  expect((await second.call(sam, 'PUT', `/items/a/claims/${sam.id}`, {})).status).toBe(403);
});

test.each([
  ['GET', '/me'],
  ['PATCH', '/me'],
  ['GET', '/bills'],
  ['POST', '/bills'],
  ['DELETE', '/sessions/current'],
])('%s %s needs a session', async (method, path) => {
  const server = await startServer();
  for (const who of [null, newGuest(), { headers: { authorization: 'Bearer unknown' } }]) {
    expect((await server.call(who, method, path)).status).toBe(401);
  }
});
