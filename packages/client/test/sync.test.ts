import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { claim, dinner } from './bills';
import { createTable, pass, startTable } from './table';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('follows events without fetching, and a heartbeat changes nothing', async () => {
  const { api, write, broadcast, claimers, state } = await startTable();
  const first = write(claim('steak', 'kim'));
  write({ type: 'unclaim', itemId: 'steak', participantId: 'kim' });
  const before = state();
  for (const message of [first, { version: 2, events: [] }, 'noise', null]) {
    broadcast(message);
    await pass(5000);
  }
  expect(state()).toBe(before);
  expect(claimers('steak')).toEqual([]);
  expect(api.getBill).not.toHaveBeenCalled();
});

test.each([
  ['a gap', (table) => table.write(claim('nachos', 'kim'))],
  ['a heartbeat from ahead', (table) => table.broadcast({ version: 1, events: [] })],
  [
    'a change too large to send',
    (table) => table.broadcast({ version: 1, events: [{ type: 'bill.changed' }] }),
  ],
])('refetches after %s', async (_, reveal) => {
  const table = await startTable();
  table.net.sockets = 'silent';
  table.write(claim('steak', 'kim'));
  table.net.sockets = 'work';
  reveal(table);
  await pass(50);
  expect(table.claimers('steak')).toEqual(['kim']);
  expect(table.api.getBill).toHaveBeenCalledTimes(1);
});

test('fetches again at once if the bill moved out of reach during a fetch', async () => {
  const { live, net, write, broadcast, claimers } = await startTable();
  live.wake();
  await pass(15);
  net.sockets = 'silent';
  write(claim('steak', 'kim'));
  net.sockets = 'work';
  broadcast({ version: 1, events: [] });
  await pass(50);
  expect(claimers('steak')).toEqual(['kim']);
});

test('a late fetch undoes neither newer events nor a join', async () => {
  const { live, net, write, claimers, state } = await startTable({ viewerId: null });
  net.replyMs = 1000;
  live.wake();
  await pass(20);
  net.replyMs = 10;
  write(claim('steak', 'kim'));
  void live.join('Lee');
  await pass(2000);
  expect(claimers('steak')).toEqual(['kim']);
  expect(state()).toMatchObject({ bill: { viewerId: 'new' } });
});

test.each([
  ['a heartbeat from behind', (table) => table.broadcast({ version: 0, events: [] })],
  ['a closed socket', (table) => table.sockets[0].emit('close')],
])('goes back with a restored database after %s, and follows it again', async (_, reveal) => {
  const table = await startTable();
  const backup = table.server.bill;
  table.write(claim('steak', 'kim'));
  table.write(claim('nachos', 'kim'));
  table.server.bill = backup;
  reveal(table);
  await pass(1100);
  expect(table.state().bill.claims).toEqual([]);
  table.write(claim('steak', 'sam'));
  expect(table.claimers('steak')).toEqual(['sam']);
});

test('takes a restored bill that has reached the same version by other claims', async () => {
  const { live, net, server, write, claimers } = await startTable();
  const backup = server.bill;
  write(claim('steak', 'kim'));
  net.sockets = 'silent';
  server.bill = backup;
  write(claim('steak', 'sam'));
  live.wake();
  await pass(50);
  expect(claimers('steak')).toEqual(['sam']);
});

test.each(['silent', 'throw'])('polls every 10 s while sockets are %s', async (sockets) => {
  const { api, write, claimers, state } = await startTable({}, { sockets });
  write(claim('steak', 'kim'));
  await pass(10_100);
  expect(claimers('steak')).toEqual(['kim']);
  await pass(50_100);
  expect(api.getBill).toHaveBeenCalledTimes(6);
  expect(state().offline).toBe(false);
});

test('gives up on a socket that never connects, with growing, jittered delays', async () => {
  const eager = await startTable({ random: () => 0 }, { sockets: 'silent' });
  const patient = await startTable({ random: () => 1 }, { sockets: 'silent' });
  await pass(8600);
  expect(eager.sockets.map((socket) => socket.closed)).toEqual([true, false]);
  expect(patient.sockets.map((socket) => socket.closed)).toEqual([true]);
  await pass(10_000);
  expect(patient.sockets).toHaveLength(2);
  await pass(500);
  expect(patient.sockets).toHaveLength(3);
});

test('notices a silent socket, catches up and replaces it', async () => {
  const { net, sockets, write, claimers } = await startTable();
  net.sockets = 'silent';
  write(claim('steak', 'kim'));
  net.sockets = 'work';
  await pass(26_100);
  expect(claimers('steak')).toEqual(['kim']);
  expect(sockets.map((socket) => socket.closed)).toEqual([true, false]);
});

test('is back within 2 s of a server that was down for long', async () => {
  const { net, sockets, write, claimers, state } = await startTable();
  net.down = true;
  sockets[0].emit('close');
  await pass(60_000);
  expect(state().offline).toBe(true);
  net.down = false;
  await pass(2100);
  expect(state().offline).toBe(false);
  write(claim('steak', 'kim'));
  expect(claimers('steak')).toEqual(['kim']);
});

test('takes the platform’s word about the network', async () => {
  const { live, state } = await startTable();
  live.setOnline(false);
  expect(state().offline).toBe(true);
  live.setOnline(true);
  await pass(50);
  expect(state().offline).toBe(false);
});

test('a failed first load says why and retries', async () => {
  const { live, net, state } = createTable({ initial: null });
  net.down = true;
  live.start();
  expect(state().phase).toBe('loading');
  await pass(50);
  expect(state()).toMatchObject({ phase: 'failed', error: { status: 0 } });
  net.down = false;
  await pass(2100);
  expect(state()).toMatchObject({ phase: 'ready', error: null });
});

test('a removed viewer is told, and can join again', async () => {
  const { live, write, state } = await startTable();
  write({ type: 'removePerson', participantId: 'sam' });
  await pass(50);
  expect(state()).toMatchObject({ bill: { viewerId: null, notice: { kind: 'removed' } } });
  void live.join('Sam');
  await pass(50);
  expect(state()).toMatchObject({ bill: { viewerId: 'new', notice: null } });
});

test('a merged viewer carries on as the other entry, and is never nobody', async () => {
  const { live, server, write, state } = await startTable();
  const viewers = new Set();
  live.subscribe(() => viewers.add(state().bill.viewerId));
  server.viewerId = 'kim';
  write({ type: 'removePerson', participantId: 'sam', moveClaimsTo: 'kim' });
  await pass(50);
  expect([...viewers]).toEqual(['kim']);
});

test('after an unknown event it shows the server’s amounts and predicts nothing', async () => {
  const { live, api, broadcast, state } = await startTable();
  const shares = [{ participantId: 'sam', totalCents: 777 }];
  api.getBill.mockResolvedValue({ ...state().bill, version: 1, shares });
  broadcast({ version: 1, events: [{ type: 'voucher.added' }] });
  await pass(50);
  void live.run(claim('steak', 'sam'));
  expect(state()).toMatchObject({ outdated: true, bill: { version: 1, shares, claims: [] } });
});

test('a bill that needs newer rules keeps the server’s amounts', async () => {
  const { live, api, state } = await startTable();
  const { rulesVersion } = state().bill;
  api.getBill.mockResolvedValue({
    ...state().bill,
    rulesVersion: rulesVersion + 1,
    toCollectCents: 7,
  });
  live.wake();
  await pass(50);
  expect(state()).toMatchObject({ outdated: true, bill: { toCollectCents: 7 } });
});

test('a fetch from before a join does not undo it, even at the same version', async () => {
  const { live, api, net, state } = await startTable({ viewerId: null });
  net.replyMs = 1000;
  live.wake();
  await pass(20);
  api.join = async () => ({ ...state().bill, viewerId: 'sam' });
  await live.join({ participantId: 'sam' });
  await pass(2000);
  expect(state().bill.viewerId).toBe('sam');
});

test('a remembered id that the server does not confirm is dropped', async () => {
  const { state } = await startTable({ viewerId: null, initial: dinner() });
  expect(state()).toMatchObject({ bill: { viewerId: null } });
});

test.each(['work', 'silent'])('a deleted bill is gone for good (sockets: %s)', async (sockets) => {
  const { write, state } = await startTable({}, { sockets });
  write({ type: 'delete' });
  await pass(10_100);
  expect(state().phase).toBe('gone');
  expect(vi.getTimerCount()).toBe(0);
});

test('stop leaves nothing running, and start catches up', async () => {
  const { live, sockets, write, claimers } = await startTable();
  live.stop();
  expect(sockets[0].closed).toBe(true);
  expect(vi.getTimerCount()).toBe(0);
  write(claim('steak', 'kim'));
  live.start();
  await pass(50);
  expect(claimers('steak')).toEqual(['kim']);
});
