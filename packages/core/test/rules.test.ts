import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEvents, decide, newBill, splitBill, totalOf, uniqueNames } from '../src';

const NOW = '2027-01-01T20:00:00.000Z';
const as = (id) => ({ participantId: id, signedIn: id === 'host' });
const claim = (itemId, participantId, more = {}) => ({
  type: 'claim',
  itemId,
  participantId,
  ...more,
});
const contents = (items, more = {}) => ({
  type: 'setContents',
  contents: { items, taxCents: 0, tipCents: 0, tipMode: 'proportional', ...more },
});
const MENU = [
  { id: 'steak', name: 'Steak', quantity: 1, priceCents: 3000 },
  { id: 'nachos', name: 'Nachos', quantity: 1, priceCents: 1000 },
  { id: 'drinks', name: 'Margarita', quantity: 4, priceCents: 4800 },
];

function after(bill, ...commands) {
  return commands.reduce((current, command) => {
    const decision = decide(current, as('host'), command, NOW);
    if (!decision.ok) throw new Error(decision.refusal.message);
    return applyEvents(current, decision.events);
  }, bill);
}

const draft = newBill({
  id: 'b',
  shareCode: 'c',
  title: 'Dinner',
  currency: 'USD',
  payHandle: null,
  host: { id: 'host', displayName: 'Maya' },
  now: NOW,
});
const table = after(
  draft,
  contents(MENU),
  { type: 'setStatus', status: 'open' },
  { type: 'addPerson', id: 'sam', displayName: 'Sam' },
  { type: 'addPerson', id: 'sam2', displayName: 'sam' },
);
const owed = (bill) => splitBill(bill).shares.map((share) => share.totalCents);
const refusal = (bill, who, command) => decide(bill, as(who), command, NOW).refusal;

test('a second claim names the first claimer, and one step shares the item', () => {
  const bill = after(table, claim('nachos', 'sam2'));
  expect(uniqueNames(bill.participants).get('sam2')).toBe('sam (2)');
  expect(refusal(bill, 'sam', claim('nachos', 'sam'))).toMatchObject({
    status: 409,
    message: 'Already claimed by sam (2) — mark as shared to split',
  });
  const shared = after(bill, claim('nachos', 'sam', { share: true }));
  expect(owed(shared)).toEqual([0, 500, 500]);
  expect(
    refusal(shared, 'sam', { type: 'setShared', itemId: 'nachos', shared: false }).status,
  ).toBe(409);
});

test('a count below the quantity shares the item; unsharing clears it', () => {
  const bill = after(table, claim('drinks', 'sam', { portions: 1 }), claim('drinks', 'sam'));
  expect(bill.items[2].shared).toBe(true);
  expect(owed(bill)).toEqual([0, 1200, 0]);
  expect(owed(after(bill, { type: 'setShared', itemId: 'drinks', shared: false }))).toEqual([
    0, 4800, 0,
  ]);
});

test('guests act only for themselves, and only on an open bill', () => {
  expect(refusal(table, 'sam', claim('steak', 'sam2')).status).toBe(403);
  expect(refusal(table, 'sam', { type: 'setPaid', participantId: 'sam', paid: true }).status).toBe(
    403,
  );
  expect(refusal(draft, null, { type: 'join', id: 'x', displayName: 'X' }).status).toBe(404);
  const locked = after(table, { type: 'setStatus', status: 'locked' });
  expect(refusal(locked, 'sam', claim('steak', 'sam')).status).toBe(423);
  expect(refusal(locked, null, { type: 'join', id: 'x', displayName: 'X' }).status).toBe(423);
});

test('treating someone shares their dishes and frees their counted units', () => {
  const bill = after(table, claim('steak', 'sam'), claim('drinks', 'sam', { portions: 1 }));
  expect(refusal(bill, 'host', { type: 'treat', participantId: 'sam' }).status).toBe(409);
  const treated = after(
    bill,
    { type: 'setClaimers', itemId: 'nachos', participantIds: ['host', 'sam2'] },
    { type: 'treat', participantId: 'sam' },
  );
  expect(owed(treated)).toEqual([2000, 0, 2000]);
  expect(splitBill(treated).unassigned.itemsCents).toBe(4800);
});

test('locking can split what is left, leftover units included, among everyone with a claim', () => {
  const bill = after(table, claim('steak', 'host'), claim('drinks', 'sam', { portions: 1 }), {
    type: 'setStatus',
    status: 'locked',
    splitUnclaimed: true,
  });
  expect(owed(bill)).toEqual([3000 + 500 + 1800, 1200 + 500 + 1800, 0]);
});

test('unlocking takes back what the lock split, so a latecomer pays the right price', () => {
  const before = after(table, claim('steak', 'host'), claim('drinks', 'sam', { portions: 3 }));
  const locked = after(before, { type: 'setStatus', status: 'locked', splitUnclaimed: true });
  expect(owed(locked)).toEqual([3000 + 500 + 600, 3600 + 500 + 600, 0]);
  const reopened = after(locked, { type: 'setStatus', status: 'open' });
  expect(reopened).toEqual(before);
  const ownedUp = after(reopened, claim('drinks', 'sam2', { portions: 1 }));
  expect(owed(ownedUp)).toEqual([3000, 3600, 1200]);
});

test('a paid mark keeps its amount until the host states another', () => {
  const mark = { type: 'setPaid', participantId: 'sam', paid: true };
  const bill = after(table, claim('steak', 'sam'), mark, claim('nachos', 'sam'), mark);
  expect(bill.participants[1].paidCents).toBe(3000);
  const settle = { ...mark, paidCents: 4000 };
  const settled = after(bill, settle);
  expect(settled.participants[1]).toMatchObject({ paid: true, paidCents: 4000 });
  expect(decide(settled, as('host'), settle, NOW).events).toEqual([]);
});

test('units that a treat frees do not fall to a plain claim', () => {
  const bill = after(table, claim('drinks', 'sam', { portions: 3 }), claim('drinks', 'host'));
  const treated = after(bill, { type: 'treat', participantId: 'sam' });
  expect(owed(treated)).toEqual([1200, 0, 0]);
  expect(treated.claims).toEqual([{ itemId: 'drinks', participantId: 'host', portions: 1 }]);
});

test('in a merge, a plain claim counts as the units that it paid for', () => {
  const bill = after(table, claim('drinks', 'sam2', { portions: 1 }), claim('drinks', 'sam'));
  const merged = after(bill, { type: 'removePerson', participantId: 'sam2', moveClaimsTo: 'sam' });
  expect(merged.claims).toEqual([{ itemId: 'drinks', participantId: 'sam', portions: 3 }]);
});

test('merging keeps the earlier place and the larger count, and adds payments', () => {
  const bill = after(
    table,
    claim('drinks', 'sam2', { portions: 1 }),
    claim('drinks', 'host', { portions: 1 }),
    claim('drinks', 'sam', { portions: 2 }),
    { type: 'setPaid', participantId: 'sam', paid: true },
    { type: 'setPaid', participantId: 'sam2', paid: true },
    { type: 'removePerson', participantId: 'sam2', moveClaimsTo: 'sam' },
  );
  expect(bill.claims.map((c) => [c.participantId, c.portions])).toEqual([
    ['sam', 2],
    ['host', 1],
  ]);
  expect(bill.participants[1].paidCents).toBe(3600);
});

test('saving keeps the claims of remaining items, and refuses a stale editor', () => {
  const edit = contents(MENU.slice(1), { tipPercent: 10, contentsVersion: 1 });
  const bill = after(
    table,
    claim('steak', 'sam'),
    claim('nachos', 'sam', { share: true }),
    edit,
    edit,
  );
  expect(bill).toMatchObject({ tipCents: 580, contentsVersion: 2, claims: [{ itemId: 'nachos' }] });
  expect(bill.items[0].shared).toBe(true);
  expect(refusal(bill, 'host', contents(MENU, { contentsVersion: 1 })).code).toBe('stale_contents');
});

test('whatever happens, cents are conserved, no part is negative and a repeat changes nothing', () => {
  const person = fc.constantFrom('host', 'sam', 'sam2');
  const itemId = fc.constantFrom('steak', 'nachos', 'drinks');
  const cents = fc.oneof(fc.nat(5000), fc.integer({ min: 0, max: 1e11 }), fc.constant(0));
  const of = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
  const line = fc.record({
    id: itemId,
    name: fc.constant('Dish'),
    quantity: fc.integer({ min: 1, max: 6 }),
    priceCents: cents,
  });
  const command = fc.oneof(
    {
      weight: 6,
      arbitrary: of('claim', {
        itemId,
        participantId: person,
        portions: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 }),
        share: fc.boolean(),
      }),
    },
    of('unclaim', { itemId, participantId: person }),
    of('setShared', { itemId, shared: fc.boolean() }),
    of('setClaimers', { itemId, participantIds: fc.uniqueArray(person) }),
    of('treat', { participantId: person }),
    of('removePerson', { participantId: person, moveClaimsTo: person }),
    of('addPerson', { id: person, displayName: fc.constant('Sam') }),
    of('setStatus', {
      status: fc.constantFrom('open', 'open', 'locked'),
      splitUnclaimed: fc.boolean(),
    }),
    of('setContents', {
      contents: fc.record({
        items: fc.uniqueArray(line, { selector: (l) => l.id }),
        taxCents: cents,
        tipCents: cents,
        serviceCents: cents,
        discountCents: cents,
        tipMode: fc.constantFrom('even', 'proportional'),
      }),
    }),
  );
  fc.assert(
    fc.property(fc.array(command, { minLength: 10, maxLength: 40 }), (commands) => {
      let bill = table;
      for (const next of commands) {
        const decision = decide(bill, as('host'), next, NOW);
        if (!decision.ok) continue;
        bill = applyEvents(bill, decision.events);
        expect(decide(bill, as('host'), next, NOW)).toEqual({ ok: true, events: [] });
        const { shares, unassigned } = splitBill(bill);
        const parts = [...shares, unassigned];
        expect(parts.reduce((total, part) => total + part.totalCents, 0)).toBe(totalOf(bill));
        expect(parts.flatMap(Object.values).filter((value) => value < 0)).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
