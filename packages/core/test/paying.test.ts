import { expect, test } from 'vitest';
import { applyEvents, paidTally, reckon, withdrawal } from '../src';
import { after, claim, link, LOCK, owed, pay, refusal, remove, table, UNLOCK } from './table';

/** The host owes $10, Sam $30 and the other Sam $48. */
const dinner = after(
  table,
  claim('nachos', 'host'),
  claim('steak', 'sam'),
  claim('drinks', 'sam2'),
);
const locked = after(dinner, LOCK);
const dues = (bill) => reckon(bill).balances.map((balance) => balance.dueCents);
const tally = (bill) => Object.values(paidTally(bill.participants, reckon(bill))).join('/');
const deleted = (bill, id) => applyEvents(bill, withdrawal(bill, id));

test('a bill is settled when every guest has paid, whatever the host had', () => {
  expect(reckon(locked)).toMatchObject({ toCollectCents: 7800, settled: false });
  const paid = after(locked, pay('sam'), pay('sam2'));
  expect(reckon(paid)).toMatchObject({ toCollectCents: 0, settled: true });
  expect(tally(paid)).toBe('2/3');
  expect(reckon(after(paid, UNLOCK)).settled).toBe(false);
});

test('what is unassigned, or owed back, keeps a bill from being settled', () => {
  const partly = after(table, claim('steak', 'sam'), LOCK, pay('sam'));
  expect(reckon(partly)).toMatchObject({ toCollectCents: 5800, settled: false });
  const card = after(locked, pay('sam', 4200), pay('sam2'));
  expect(dues(card)).toEqual([0, -1200, 0]);
  expect(reckon(card)).toMatchObject({ toCollectCents: 0, settled: false });
});

test('a mark keeps its amount until the host states another', () => {
  const bill = after(table, claim('steak', 'sam'), pay('sam'), claim('nachos', 'sam'), pay('sam'));
  expect([dues(bill)[1], tally(bill)]).toEqual([1000, '0/1']);
  expect(dues(after(bill, pay('sam', 4000)))[1]).toBe(0);
});

test('after a payment, up to three cents are rounding', () => {
  const due = (cents) => dues(after(locked, pay('sam', cents)))[1];
  expect([2996, 2997, 3003, 3004].map(due)).toEqual([4, 0, 0, -4]);
  expect(tally(after(locked, pay('sam', 2997)))).toBe('1/3');
});

test('one person pays for another: one balance and one mark, with the shares as they were', () => {
  const couple = after(locked, link('sam2', 'sam'));
  expect([dues(couple), owed(couple)]).toEqual([[0, 7800, 0], owed(locked)]);
  const paid = after(couple, pay('sam'));
  expect([reckon(paid).settled, tally(paid)]).toEqual([true, '2/3']);
  expect(after(couple, link('sam2', null))).toEqual(locked);
});

test('a guest can only take on someone who has paid nothing, and there are no chains', () => {
  expect(refusal(locked, 'sam', link('sam2', 'sam'))).toBeUndefined();
  expect(refusal(locked, 'sam', link('sam', 'sam2')).status).toBe(403);
  expect(refusal(locked, 'sam', link('host', 'sam')).status).toBe(403);
  expect(refusal(after(locked, pay('sam2', 1)), 'sam', link('sam2', 'sam')).status).toBe(403);
  const couple = after(locked, link('sam2', 'sam'));
  expect(refusal(couple, 'host', link('sam', 'host')).reason).toBe('payerChain');
  expect(refusal(couple, 'host', link('host', 'sam2')).reason).toBe('payerChain');
  for (const party of ['sam', 'sam2']) {
    expect(refusal(couple, party, link('sam2', null))).toBeUndefined();
  }
});

test('a link ends when the payer leaves, and follows them into a merge', () => {
  const couple = after(dinner, link('sam2', 'sam'));
  expect(dues(after(couple, remove('sam')))).toEqual([0, 4800]);
  const twice = after(couple, { type: 'addPerson', id: 'sam3', displayName: 'Sam' }, pay('sam'));
  expect(dues(after(twice, remove('sam', 'sam3')))).toEqual([0, 0, 0]);
});

test('a deleted account’s share of a locked bill is still to collect, less what it paid', () => {
  const bill = after(locked, pay('sam2'));
  expect(reckon(deleted(bill, 'sam'))).toMatchObject({ toCollectCents: 3000, settled: false });
  expect(reckon(deleted(after(bill, pay('sam', 2000)), 'sam')).toCollectCents).toBe(1000);
  expect(reckon(deleted(after(locked, pay('sam', 5000)), 'sam')).toCollectCents).toBe(4800);
});

test('once anyone has paid, a deleted account moves nothing; before, its claims go', () => {
  const shared = after(dinner, claim('steak', 'sam2', { share: true }));
  const paid = deleted(after(shared, pay('sam'), pay('sam2')), 'sam');
  expect(reckon(paid).toCollectCents).toBe(0);
  expect(reckon(paid).balances[1]).toMatchObject({ owedCents: 1500, paidCents: 1500, dueCents: 0 });
  expect(owed(deleted(shared, 'sam'))).toEqual([1000, 0, 7800]);
});

test.each(['sam', 'sam2'])('what a couple paid is not asked for again when %s is deleted', (id) => {
  const bill = deleted(after(locked, link('sam2', 'sam'), pay('sam')), id);
  expect(reckon(bill).settled).toBe(true);
  expect(bill.participants.map((person) => person.paidCents)).toEqual([null, 3000, 4800]);
});

test('what one of three paid for all is not asked for again when their account is deleted', () => {
  const three = after(locked, link('host', 'sam'), link('sam2', 'sam'), pay('sam2', 8800));
  const bill = deleted(three, 'sam2');
  expect(reckon(bill).settled).toBe(true);
  expect(bill.participants.map((person) => person.paidCents)).toEqual([1000, 3000, 4800]);
});

test('a deleted account that the host paid for stays the host’s, until the host undoes that', () => {
  const bill = deleted(after(locked, link('sam2', 'host'), pay('sam')), 'sam2');
  expect(reckon(bill).settled).toBe(true);
  expect(reckon(after(bill, link('sam2', null))).toCollectCents).toBe(4800);
});
