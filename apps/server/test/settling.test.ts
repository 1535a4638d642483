// Adjustments, the lock and payments, as a caller of the API meets them.
import { expect, test } from 'vitest';
import { CONTENTS, line, seedBill, startServer } from './support';

/** Zoe, who has an account, owes $26, and Sam, a guest, $13. */
async function dine(contents) {
  const server = await startServer();
  const bill = await seedBill(server, { contents });
  const { host, call } = bill;
  const [zoe, sam] = [await bill.join('Zoe', await server.signIn('Zoe')), await bill.join('Sam')];
  await call(zoe, 'PUT', `/items/a/claims/${zoe.id}`, {});
  await call(sam, 'PUT', `/items/b/claims/${sam.id}`, {});
  return {
    server,
    bill,
    host,
    call,
    zoe,
    sam,
    lock: (more) => call(host, 'PUT', '/status', { status: 'locked', ...more }),
    pay: ({ id }, paidCents) =>
      call(host, 'PUT', `/participants/${id}/paid`, { paid: true, paidCents }),
    link: (who, { id }, payer) =>
      call(who, 'PUT', `/participants/${id}/payer`, { payerId: payer?.id ?? null }),
    totals: async () => (await bill.read()).shares.map((share) => share.totalCents),
    row: async (who, role) => (await server.call(who, 'GET', `/bills?role=${role}`)).body.bills[0],
  };
}

const COMP = { id: 'comp', kind: 'discount', cents: 3000, itemIds: ['b'], label: 'On the house' };
const STEAK_AND_SALMON = {
  items: [line('a', 4000), line('b', 3000)],
  taxCents: 320,
  tipCents: 0,
  tipMode: 'proportional',
};

test('an adjustment falls on its items, stays if left out, and goes with them', async () => {
  const { bill, host, call, totals, row } = await dine({
    ...STEAK_AND_SALMON,
    adjustments: [COMP],
  });
  expect(await totals()).toEqual([0, 4320, 0]);
  expect((await row(host, 'hosted')).totalCents).toBe(4320);
  await call(host, 'PUT', '/contents', { ...STEAK_AND_SALMON, tipCents: 1400 });
  expect((await bill.read()).adjustments).toEqual([COMP]);
  expect(await totals()).toEqual([0, 5120, 600]);
  await call(host, 'PUT', '/contents', { ...STEAK_AND_SALMON, items: [line('a', 4000)] });
  expect((await bill.read()).adjustments).toEqual([]);
});

test.each([
  [{ adjustments: [{ ...COMP, cents: 3001 }] }, 'adjustments.0.cents', 'discountOverItem'],
  [{ items: [line('a', 4000), line('b', 2999)] }, 'adjustments.0.cents', 'discountOverItem'],
  [{ adjustments: [{ ...COMP, itemIds: ['z'] }] }, 'adjustments.0.itemIds', 'adjustsNoItem'],
  [{ discountCents: 4001 }, 'discountCents', 'discountOverSubtotal'],
])('contents with %j are refused', async (change, field, reason) => {
  const { host, call } = await dine({ ...STEAK_AND_SALMON, adjustments: [COMP] });
  expect(await call(host, 'PUT', '/contents', { ...STEAK_AND_SALMON, ...change })).toMatchObject({
    status: 400,
    body: { code: 'invalid', field, reason },
  });
});

test('the lock takes the version that the host saw, and a second lock changes nothing', async () => {
  const { bill, call, sam, lock } = await dine();
  const { version } = await bill.read();
  await call(sam, 'DELETE', `/items/b/claims/${sam.id}`);
  expect(await lock({ version, payHandle: '@hana' })).toMatchObject({
    status: 409,
    body: { code: 'conflict', reason: 'billMoved' },
  });
  expect(await bill.read()).toMatchObject({ status: 'open', payHandle: null });
  await lock({ version: version + 1, splitUnclaimed: true, payHandle: '@hana' });
  const locked = await bill.read();
  expect(locked).toMatchObject({ status: 'locked', payHandle: '@hana', toCollectCents: 3900 });
  expect((await lock({ version, payHandle: '@other' })).status).toBe(200);
  expect(await bill.read()).toEqual(locked);
});

test('both lists follow a couple from the lock to settled', async () => {
  const { host, zoe, sam, lock, pay, link, row } = await dine();
  await lock();
  expect((await link(sam, sam, zoe)).status).toBe(403);
  await link(zoe, sam, zoe);
  await pay(zoe, 2000);
  expect(await row(zoe, 'joined')).toMatchObject({
    totalCents: 3900,
    shareCents: 2600,
    owedCents: 3900,
    dueCents: 1900,
    toCollectCents: 1900,
    settled: false,
    paidCount: 0,
  });
  await pay(zoe, 3900);
  const settled = { toCollectCents: 0, settled: true, paidCount: 2, payerCount: 2 };
  expect(await row(host, 'hosted')).toMatchObject({ ...settled, owedCents: 0, dueCents: 0 });
  await link(sam, sam, null);
  expect(await row(zoe, 'joined')).toMatchObject({ dueCents: -1300, toCollectCents: 1300 });
});

test('a deleted account’s share is still to collect, until the host removes the entry', async () => {
  const { server, bill, host, call, zoe, sam, lock, pay, totals, row } = await dine();
  await lock();
  await pay(sam);
  await server.call(zoe, 'DELETE', '/me');
  const before = await bill.read();
  expect(before).toMatchObject({ unassigned: { totalCents: 2600 }, toCollectCents: 2600 });
  expect(before.balances[1]).toMatchObject({ owedCents: 2600, paidCents: 0, dueCents: 0 });
  expect(await row(host, 'hosted')).toMatchObject({ toCollectCents: 2600, settled: false });

  await call(host, 'PUT', '/status', { status: 'open' });
  expect((await bill.read()).claims).toEqual(before.claims);
  expect((await call(host, 'PUT', `/items/b/claims/${zoe.id}`, { share: true })).status).toBe(404);
  await call(host, 'DELETE', `/participants/${zoe.id}`);
  await call(sam, 'PUT', `/items/a/claims/${sam.id}`, {});
  expect(await totals()).toEqual([0, 3900]);
});

test('on an open bill a deleted account’s claims go, unless someone has paid', async () => {
  const contents = { ...CONTENTS, tipMode: 'even' };
  const unpaid = await dine(contents);
  await unpaid.server.call(unpaid.zoe, 'DELETE', '/me');
  expect(await unpaid.totals()).toEqual([0, 0, 1700]);

  const { server, bill, zoe, sam, pay, totals } = await dine(contents);
  await pay(zoe);
  await pay(sam);
  await server.call(zoe, 'DELETE', '/me');
  expect(await totals()).toEqual([0, 0, 1400]);
  expect(await bill.read()).toMatchObject({
    toCollectCents: 0,
    participants: [{}, { displayName: 'Deleted user', paidCents: 2500 }, {}],
  });
});
