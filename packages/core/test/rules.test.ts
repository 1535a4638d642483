import { describe, expect, test } from 'vitest';
import { decide, splitBill, uniqueNames } from '../src';
import {
  after,
  as,
  claim,
  contents,
  draft,
  LOCK,
  MENU,
  NOW,
  owed,
  pay,
  refusal,
  remove,
  table,
  treat,
  UNLOCK,
} from './table';

const unshare = (itemId) => ({ type: 'setShared', itemId, shared: false });
const JOIN = { type: 'join', id: 'x', displayName: 'X' };

describe('claims', () => {
  test('a second claim names the first claimer, and one step shares the item', () => {
    const bill = after(table, claim('nachos', 'sam2'));
    expect(refusal(bill, 'sam', claim('nachos', 'sam'))).toMatchObject({
      status: 409,
      reason: 'alreadyClaimed',
      values: { name: 'sam (2)' },
    });
    const shared = after(bill, claim('nachos', 'sam', { share: true }));
    expect(owed(shared)).toEqual([0, 500, 500]);
    expect(refusal(shared, 'sam', unshare('nachos')).status).toBe(409);
  });

  test('a count below the quantity shares the item, and nobody can undo that', () => {
    const bill = after(table, claim('drinks', 'sam', { portions: 1 }), claim('drinks', 'sam'));
    expect(bill.items[2].shared).toBe(true);
    expect(owed(bill)).toEqual([0, 1200, 0]);
    expect(refusal(bill, 'sam2', unshare('drinks'))).toMatchObject({ code: 'conflict' });
  });

  test('the mark that a count gave goes with the last claim', () => {
    const bill = after(table, claim('drinks', 'sam', { portions: 1 }));
    expect(after(bill, { type: 'unclaim', itemId: 'drinks', participantId: 'sam' })).toEqual(table);
    expect(after(bill, remove('sam')).items).toEqual(table.items);
  });

  test('of two who reach for the last unit, the later is refused', () => {
    const last = (id) => claim('drinks', id, { portions: 1, ifLeft: true });
    const bill = after(table, claim('drinks', 'host', { portions: 3 }), last('sam'), last('sam'));
    expect(refusal(bill, 'sam2', last('sam2'))).toMatchObject({ status: 409, reason: 'noneLeft' });
  });

  test('guests act only for themselves, and only on an open bill', () => {
    expect(refusal(table, 'sam', claim('steak', 'sam2')).status).toBe(403);
    expect(refusal(table, 'sam', pay('sam')).status).toBe(403);
    expect(refusal(table, 'sam', treat('sam')).status).toBe(403);
    expect(refusal(draft, null, JOIN).status).toBe(404);
    const locked = after(table, LOCK);
    expect(refusal(locked, 'sam', claim('steak', 'sam')).status).toBe(423);
    expect(refusal(locked, null, JOIN).status).toBe(423);
  });
});

describe('switches', () => {
  test('a treat keeps the claims, and whoever joins the table later carries a part', () => {
    const bill = after(table, claim('steak', 'sam'), claim('drinks', 'sam', { portions: 1 }));
    const treated = after(bill, treat('sam'));
    expect(treated.claims).toEqual(bill.claims);
    expect(owed(treated)).toEqual([0, 0, 0]);
    const joined = after(
      treated,
      claim('nachos', 'host'),
      claim('drinks', 'sam2', { portions: 1 }),
    );
    expect(owed(joined)).toEqual([1000 + 2100, 0, 1200 + 2100]);
    expect(after(treated, treat('sam', false))).toEqual(bill);
  });

  test('what is unclaimed stays split through an unlock, until its owner claims it', () => {
    const bill = after(table, claim('steak', 'host'), claim('drinks', 'sam', { portions: 3 }));
    const locked = after(bill, { ...LOCK, splitUnclaimed: true });
    expect(owed(locked)).toEqual([3000 + 500 + 600, 3600 + 500 + 600, 0]);
    expect(after(locked, LOCK)).toEqual(locked);
    const reopened = after(locked, { ...UNLOCK, splitUnclaimed: true });
    expect(owed(reopened)).toEqual(owed(locked));
    expect(owed(after(reopened, claim('nachos', 'host')))).toEqual([4600, 4200, 0]);
    expect(after(locked, UNLOCK)).toEqual(bill);
  });

  test('the lock is for the version that the host saw', () => {
    const bill = { ...table, version: 8 };
    expect(refusal(bill, 'host', { ...LOCK, version: 7 })).toMatchObject({ reason: 'billMoved' });
    const locked = after(bill, { ...LOCK, version: 8, payHandle: '@maya' });
    expect(locked).toMatchObject({ status: 'locked', payHandle: '@maya' });
    expect(after(locked, { ...LOCK, version: 7, splitUnclaimed: true })).toEqual(locked);
  });
});

describe('people', () => {
  test('names that differ only in case or invisible characters are one name', () => {
    const names = ['Hana', 'Hana\u200b', 'HANA', 'Ha\u00adna'].map((displayName, id) => ({
      id,
      displayName,
    }));
    expect([...uniqueNames(names).values()].map((name) => name.slice(-3))).toEqual([
      'ana',
      '(2)',
      '(3)',
      '(4)',
    ]);
  });

  test('a merge keeps the earlier place and the larger count, and adds payments', () => {
    const bill = after(
      table,
      claim('drinks', 'sam2', { portions: 1 }),
      claim('drinks', 'host', { portions: 1 }),
      claim('drinks', 'sam', { portions: 2 }),
      pay('sam'),
      pay('sam2'),
      remove('sam2', 'sam'),
    );
    expect(bill.claims.map((c) => [c.participantId, c.portions])).toEqual([
      ['sam', 2],
      ['host', 1],
    ]);
    expect(bill.participants[1].paidCents).toBe(3600);
  });

  test('a merge invents no count', () => {
    const bill = after(table, claim('drinks', 'sam2', { portions: 1 }), claim('drinks', 'sam'));
    expect(after(bill, remove('sam2', 'sam')).claims).toEqual([
      { itemId: 'drinks', participantId: 'sam', portions: 1 },
    ]);
  });

  test('anyone but the host may leave, unless it would move a locked amount or lose a payment', () => {
    const bill = after(table, claim('steak', 'sam'));
    expect(refusal(bill, 'sam', remove('sam'))).toBeUndefined();
    expect(refusal(bill, 'sam', remove('sam2')).status).toBe(403);
    expect(refusal(bill, 'sam', remove('sam', 'sam2')).status).toBe(403);
    expect(refusal(bill, 'host', remove('host')).status).toBe(409);
    expect(refusal(after(bill, LOCK), 'sam', remove('sam')).status).toBe(423);
    expect(refusal(after(bill, LOCK), 'sam2', remove('sam2'))).toBeUndefined();
    expect(refusal(after(bill, pay('sam')), 'host', remove('sam')).reason).toBe('hasPaid');
    expect(decide(after(bill, remove('sam')), as(null), remove('sam'), NOW).events).toEqual([]);
  });

  test('closed joining refuses newcomers only', () => {
    const bill = after(table, { type: 'setDetails', joiningClosed: true });
    expect(refusal(bill, null, JOIN).status).toBe(403);
    expect(refusal(bill, null, { type: 'takeOver', participantId: 'sam' }).status).toBe(403);
    expect(refusal(bill, 'sam', JOIN)).toBeUndefined();
  });
});

describe('contents', () => {
  const resized = (id, quantity, priceCents) =>
    contents(MENU.map((item) => (item.id === id ? { ...item, quantity, priceCents } : item)));
  const comp = (cents, ...itemIds) => ({ id: 'comp', kind: 'discount', cents, itemIds });

  test('saving keeps the claims of remaining items, and refuses a stale editor', () => {
    const edit = contents(MENU.slice(1), { tipPercent: 10, contentsVersion: 1 });
    const bill = after(
      table,
      claim('steak', 'sam'),
      claim('nachos', 'sam', { share: true }),
      edit,
      edit,
    );
    expect(bill).toMatchObject({
      tipCents: 580,
      contentsVersion: 2,
      claims: [{ itemId: 'nachos' }],
    });
    expect(bill.items[0].shared).toBe(true);
    expect(refusal(bill, 'host', contents(MENU, { contentsVersion: 1 })).code).toBe(
      'stale_contents',
    );
  });

  test.each([
    ['a count of all', claim('drinks', 'sam', { portions: 4 }), resized('drinks', 6, 7200), 4800],
    ['a lone claim on several', claim('drinks', 'sam'), resized('drinks', 6, 7200), 4800],
    ['a lone claim on one', claim('steak', 'sam'), resized('steak', 2, 6000), 3000],
    [
      'lone portions of one',
      claim('steak', 'sam', { portions: 2 }),
      resized('steak', 2, 6000),
      3000,
    ],
  ])('another round leaves %s at what was said', (_, said, round, cents) => {
    const bill = after(table, said, round);
    expect(owed(bill)).toEqual([0, cents, 0]);
    expect(refusal(bill, 'sam2', claim(said.itemId, 'sam2', { portions: 1 }))).toBeUndefined();
  });

  test('adjustments are kept if left out, and follow their items out', () => {
    const bill = after(table, contents(MENU, { adjustments: [comp(400, 'steak', 'nachos')] }));
    expect(after(bill, contents(MENU)).adjustments).toEqual(bill.adjustments);
    expect(after(bill, contents(MENU.slice(1))).adjustments).toEqual([comp(400, 'nachos')]);
    expect(after(bill, contents(MENU.slice(2))).adjustments).toEqual([]);
    expect(splitBill(bill).unassigned.totalCents).toBe(8400);
  });

  test.each([
    ['adjustments.0.cents', { adjustments: [comp(1001, 'nachos')] }],
    ['adjustments.0.itemIds', { adjustments: [comp(1, 'soup')] }],
    ['discountCents', { adjustments: [comp(1000, 'nachos')], discountCents: 7801 }],
  ])('a discount that cannot be is refused, naming %s', (field, more) => {
    expect(refusal(table, 'host', contents(MENU, more))).toMatchObject({ status: 400, field });
  });
});
