import { applyEvents, paidTally, reckon, totalOf } from '@receipt-splitting/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { expectBalances, expectFairShares } from '../../../packages/core/test/laws/checks';
import { CONTENTS, line, listen, newGuest, seedBill, startServer } from './support';

const ITEM_IDS = ['a', 'b', 'c', 'd'];
const item = fc.constantFrom(...ITEM_IDS);
const seat = fc.nat(4);
const cents = fc.oneof(fc.nat(5000), fc.nat(10 ** 11));
const lines = fc.uniqueArray(fc.tuple(item, cents, fc.integer({ min: 1, max: 4 })), {
  minLength: 2,
  selector: ([id]) => id,
});

/** A generator of calls. `build` takes a function from a seat to a participant id, then values. */
const calls = (weight, values, build) => ({
  weight,
  arbitrary: fc.tuple(...values).map((drawn) => (at) => build(at, ...drawn)),
});

const anyCall = fc.oneof(
  calls(
    12,
    [item, seat, fc.constantFrom(undefined, null, 1, 2), fc.boolean()],
    (at, id, n, portions, share) => ['PUT', `/items/${id}/claims/${at(n)}`, { portions, share }],
  ),
  calls(2, [item, seat], (at, id, n) => ['DELETE', `/items/${id}/claims/${at(n)}`]),
  calls(1, [item, fc.boolean()], (_, id, shared) => ['PUT', `/items/${id}/shared`, { shared }]),
  calls(3, [item, fc.array(seat, { maxLength: 4 })], (at, id, seats) => [
    'PUT',
    `/items/${id}/claimers`,
    { participantIds: seats.map(at) },
  ]),
  calls(2, [], () => ['PUT', '/membership', { displayName: 'Sam' }, newGuest()]),
  calls(2, [seat], (_, n) => ['POST', '/participants', { id: `p${n}`, displayName: 'Pat' }]),
  calls(1, [seat], (at, n) => ['DELETE', `/participants/${at(n)}`]),
  calls(2, [seat, seat], (at, n, to) => [
    'DELETE',
    `/participants/${at(n)}?moveClaimsTo=${at(to)}`,
  ]),
  calls(2, [seat, fc.boolean()], (at, n, paid) => ['PUT', `/participants/${at(n)}/paid`, { paid }]),
  calls(2, [seat, fc.boolean()], (at, n, treated) => [
    'PUT',
    `/participants/${at(n)}/treated`,
    { treated },
  ]),
  calls(2, [seat, fc.option(seat)], (at, n, payer) => [
    'PUT',
    `/participants/${at(n)}/payer`,
    { payerId: payer === null ? null : at(payer) },
  ]),
  calls(1, [seat], (at, n) => ['PATCH', `/participants/${at(n)}`, { displayName: 'Jo' }]),
  calls(2, [seat], (at, n) => ['PUT', '/membership', { participantId: at(n) }, newGuest()]),
  calls(1, [fc.boolean()], (_, joiningClosed) => ['PATCH', '', { joiningClosed }]),
  calls(1, [fc.boolean()], (_, splitUnclaimed) => [
    'PUT',
    '/status',
    { status: 'locked', splitUnclaimed },
  ]),
  calls(4, [fc.boolean()], (_, splitUnclaimed) => [
    'PUT',
    '/status',
    { status: 'open', splitUnclaimed },
  ]),
  calls(1, [fc.constantFrom('@a', '🍕', null)], (_, payHandle) => ['PATCH', '', { payHandle }]),
  calls(
    2,
    [
      lines,
      cents,
      fc.constantFrom(null, 12.5),
      fc.constantFrom('even', 'proportional'),
      fc.option(fc.constantFrom('discount', 'tax', 'service')),
    ],
    (_, drawn, amount, tipPercent, tipMode, kind) => [
      'PUT',
      '/contents',
      {
        ...CONTENTS,
        items: drawn.map((values) => line(...values)),
        adjustments: kind
          ? [{ id: 'x', kind, cents: drawn[1][1], itemIds: [drawn[0][0], drawn[1][0]] }]
          : undefined,
        serviceCents: amount,
        discountCents: drawn[0][1],
        receiptTotalCents: amount,
        tipPercent,
        tipMode,
      },
    ],
  ),
);

test('a call’s events turn the old bill into the one that the server returns and stores', async () => {
  const server = await startServer();
  // It reads each state back from the database, or on PostgreSQL may follow it by notification.
  const reader = await startServer({ DATA_DIR: server.dataDir });
  const contents = { ...CONTENTS, items: ITEM_IDS.map((id, n) => line(id, 1000, n + 1)) };
  const finished = [];

  await fc.assert(
    fc.asyncProperty(fc.array(anyCall, { minLength: 30, maxLength: 50 }), async (steps) => {
      const bill = await seedBill(server, { contents });
      const { socket, messages } = await listen(server, bill);
      let view = await bill.read();
      for (const step of steps) {
        const people = view.participants;
        const [method, path, body, guest] = step((n) => people[n % people.length].id);
        const answer = await bill.call(guest ?? bill.host, method, path, body);
        expect(answer.status).toBeLessThan(500);
        if (answer.status === 200) {
          // A join answers with the bill, so its events are those that the room hears.
          const heard = () => messages.find(({ version }) => version === answer.body.version);
          const { events } = guest
            ? await vi.waitUntil(heard, { interval: 5, timeout: 20_000 })
            : answer.body;
          const version = view.version + Math.min(events.length, 1);
          const next = applyEvents(view, events);
          view = { ...next, ...reckon(next), version };
          expect(answer.body.version).toBe(version);
        }
        expect(await bill.read()).toEqual(view);
        expect((await reader.call(bill.host, 'GET', bill.path)).body).toEqual(view);
      }
      socket.close();
      expectFairShares(view, view);
      expectBalances(view, view);
      const { bills } = (await server.call(bill.host, 'GET', '/bills?limit=1')).body;
      expect(bills).toMatchObject([
        {
          totalCents: totalOf(view),
          ...paidTally(view.participants, view),
          toCollectCents: view.toCollectCents,
          settled: view.settled,
          owedCents: view.balances[0].owedCents,
        },
      ]);
      finished.push({ bill, view });
    }),
    { seed: 20270106, numRuns: 25 },
  );

  await Promise.all([server.app.close(), reader.app.close()]);
  const reopened = await startServer({ DATA_DIR: server.dataDir });
  for (const { bill, view } of finished) {
    expect((await reopened.call(bill.host, 'GET', bill.path)).body).toEqual(view);
  }
}, 180_000);
