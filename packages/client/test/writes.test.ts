import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { claim } from './bills';
import { pass, startTable } from './table';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const steak = claim('steak', 'sam');

test('a tap shows at once, with its total, and never flickers', async () => {
  const { live, state, claimers } = await startTable();
  const seen = [];
  live.subscribe(() => seen.push(claimers('steak').join()));
  const outcome = live.run(steak);
  expect(state().bill.shares[1].totalCents).toBe(2600);
  await pass(50);
  expect(await outcome).toEqual({ ok: true });
  expect(new Set(seen)).toEqual(new Set(['sam']));
});

test('a tap on a taken item is refused without a call', async () => {
  const { live, api, write } = await startTable();
  write(claim('steak', 'kim'));
  expect((await live.run(steak)).error).toMatchObject({
    status: 409,
    code: 'already_claimed',
    claimedBy: 'Kim',
  });
  expect(api.send).not.toHaveBeenCalled();
});

test('a tap that loses a race rolls back with the reason and shows the winner', async () => {
  const { live, write, claimers } = await startTable({}, { sockets: 'silent' });
  write(claim('steak', 'kim'));
  const outcome = live.run(steak);
  expect(claimers('steak')).toEqual(['sam']);
  await pass(50);
  expect((await outcome).error).toMatchObject({
    reason: 'alreadyClaimed',
    values: { name: 'Kim' },
  });
  expect(claimers('steak')).toEqual(['kim']);
});

test('a slow call marks its row until the answer comes', async () => {
  const { live, net, state } = await startTable({}, { sockets: 'silent' });
  net.replyMs = 3000;
  void live.run(claim('drinks', 'sam'));
  await pass(500);
  expect([...state().slowItemIds]).toEqual([]);
  await pass(200);
  expect([...state().slowItemIds]).toEqual(['drinks']);
  await pass(3000);
  expect([...state().slowItemIds]).toEqual([]);
});

test('a slow paid mark marks its person', async () => {
  const { live, net, state } = await startTable({ viewerId: 'host' }, { sockets: 'silent' });
  net.replyMs = 3000;
  void live.run({ type: 'setPaid', participantId: 'sam', paid: true });
  await pass(700);
  expect([...state().slowPersonIds]).toEqual(['sam']);
});

test('the same tap twice makes one call', async () => {
  const { live, api } = await startTable();
  const outcomes = Promise.all([live.run(steak), live.run(steak)]);
  await pass(50);
  expect(await outcomes).toEqual([{ ok: true }, { ok: true }]);
  expect(api.send).toHaveBeenCalledTimes(1);
});

test('quick taps on one row reach the server in order, and the last one stands', async () => {
  const { live, api, server, claimers } = await startTable();
  for (const type of ['claim', 'unclaim', 'claim', 'unclaim']) void live.run({ ...steak, type });
  expect(api.send).toHaveBeenCalledTimes(1);
  live.subscribe(() => expect(claimers('steak')).toEqual([]));
  await pass(200);
  expect(server.bill).toMatchObject({ version: 4, claims: [] });
});

test('locking waits for the taps before it', async () => {
  const { live, server } = await startTable({ viewerId: 'host' });
  void live.run(steak);
  void live.run({ type: 'setStatus', status: 'locked' });
  expect(live.getState().bill.status).toBe('open');
  await pass(100);
  expect(server.bill).toMatchObject({ status: 'locked', claims: [{ itemId: 'steak' }] });
});

test('the socket confirms a write whose answer is stuck', async () => {
  const { live, net } = await startTable();
  net.replyMs = 60_000;
  const outcome = live.run(steak);
  await pass(15);
  expect(await outcome).toEqual({ ok: true });
});

test.each([
  ['loseReplies', 1],
  ['loseRequests', 2],
])('a tap survives %s with no socket', async (fault, calls) => {
  const { live, api, net, claimers, state } = await startTable({}, { sockets: 'silent' });
  net[fault] = 1;
  const outcome = live.run(steak);
  await pass(200);
  expect(await outcome).toEqual({ ok: true });
  expect(claimers('steak')).toEqual(['sam']);
  expect(api.send).toHaveBeenCalledTimes(calls);
  expect(state().offline).toBe(false);
});

test('any other command fails when it goes unanswered', async () => {
  const { live, net, state } = await startTable({ viewerId: 'host' });
  net.down = true;
  const outcome = live.run({ type: 'setPaid', participantId: 'sam', paid: true });
  await pass(50);
  expect((await outcome).error).toMatchObject({ status: 0, reason: 'unreachable' });
  expect(state().bill.participants[1].paid).toBe(false);
});

test('a join whose answer is lost still joins', async () => {
  const { live, net, state } = await startTable({ viewerId: null });
  net.loseReplies = 1;
  const outcome = live.join('Lee');
  await pass(100);
  expect(await outcome).toEqual({ ok: true });
  expect(state().bill.viewerId).toBe('new');
});

test('deleting the bill succeeds and ends it', async () => {
  const { live, state } = await startTable({ viewerId: 'host' });
  const outcome = live.run({ type: 'delete' });
  await pass(100);
  expect(await outcome).toEqual({ ok: true });
  expect(state()).toMatchObject({ phase: 'gone', bill: null });
});

test('a call that is no command is repeated after an outage', async () => {
  const { live, api, net } = await startTable();
  net.down = true;
  const outcome = live.perform(async () => void (await api.send('code', steak)));
  await pass(30_000);
  net.down = false;
  await pass(2100);
  expect(await outcome).toEqual({ ok: true });
  expect(api.send).toHaveBeenCalledTimes(2);
});
