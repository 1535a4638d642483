import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../src';
import { claim } from './bills';
import { pass, startTable } from './table';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const steak = claim('steak', 'sam');
const noSteak = { ...steak, type: 'unclaim' };
const lock = { type: 'setStatus', status: 'locked' };
const refusals = (tab) =>
  tab
    .getState()
    .refusedTaps.map(({ command, error }) => [
      command.itemId,
      error.code === 'stale_tap' ? error.reason : error.code,
    ]);

/** A table whose viewer tapped just after the network went. */
async function tappedInOutage(commands = [steak], options = {}) {
  const table = await startTable(options, { sockets: 'silent' });
  table.net.down = true;
  const outcomes = commands.map(table.live.run);
  await pass(50);
  return { ...table, outcomes };
}

async function reload({ live, net, openTab }) {
  live.stop();
  net.down = false;
  const tab = openTab();
  tab.start();
  await pass(200);
  return tab;
}

test('an unanswered tap stays shown as unsaved, and is stored when the network returns', async () => {
  const { live, net, server, device, claimers, state, outcomes } = await tappedInOutage();
  await pass(60_000);
  expect(claimers('steak')).toEqual(['sam']);
  expect(state()).toMatchObject({ offline: true, unsavedItemIds: new Set(['steak']) });
  expect((await live.run(claim('nachos', 'sam'))).error.status).toBe(0);

  net.down = false;
  await pass(2100);
  expect(await outcomes[0]).toEqual({ ok: true });
  expect(server.bill.claims).toMatchObject([{ itemId: 'steak' }]);
  expect(state()).toMatchObject({ unsavedItemIds: new Set(), refusedTaps: [] });
  expect(device.taps).toBe('[]');
});

test('a tap is unsaved after 3 s, long before its call times out', async () => {
  const { live, api, state } = await startTable();
  api.send.mockReturnValue(new Promise(() => {}));
  void live.run(steak);
  await pass(2900);
  expect(state().unsavedItemIds.size).toBe(0);
  await pass(200);
  expect([...state().unsavedItemIds]).toEqual(['steak']);
});

test('taps outlast a reload, in their order', async () => {
  const counts = [1, 3, 2].map((portions) => claim('drinks', 'sam', { portions }));
  const table = await tappedInOutage([steak, ...counts, noSteak]);
  const tab = await reload(table);
  expect(table.server.bill.claims).toMatchObject([{ itemId: 'drinks', portions: 2 }]);
  expect(refusals(tab)).toEqual([]);
  expect(table.device.taps).toBe('[]');
});

test.each([429, 503])('a tap outlasts a %i', async (status) => {
  const { live, api, server } = await startTable();
  api.send.mockRejectedValueOnce(new ApiError(status, { code: 'busy' }));
  void live.run(steak);
  await pass(1000);
  expect(api.send).toHaveBeenCalledTimes(1);
  await pass(1100);
  expect(server.bill.claims).toHaveLength(1);
});

test('a tap that the lock beat is reported, after a reload too', async () => {
  const table = await tappedInOutage();
  table.write(lock);
  expect(refusals(await reload(table))).toEqual([['steak', 'locked']]);
});

test('a tap that beat the lock is saved, though its answer was lost', async () => {
  const table = await tappedInOutage();
  table.write(steak);
  table.write(lock);
  table.net.down = false;
  await pass(2100);
  expect(await table.outcomes[0]).toEqual({ ok: true });
  expect(refusals(table.live)).toEqual([]);
});

test('a refused tap that was taken back anyway is not reported', async () => {
  const table = await tappedInOutage([steak, noSteak]);
  table.write(lock);
  expect(refusals(await reload(table))).toEqual([]);
});

test.each([
  [
    'a count that the host has since set',
    'sam',
    claim('drinks', 'sam', { portions: 1 }),
    claim('drinks', 'sam', { portions: 3 }),
  ],
  [
    'a claim made since',
    'host',
    { type: 'setClaimers', itemId: 'drinks', participantIds: ['sam'] },
    claim('drinks', 'kim'),
  ],
])('a kept tap does not overwrite %s', async (_, viewerId, kept, since) => {
  const table = await tappedInOutage([kept], { viewerId });
  table.write(since);
  const { claims } = table.server.bill;
  expect(refusals(await reload(table))).toEqual([['drinks', 'tapOvertaken']]);
  expect(table.server.bill.claims).toBe(claims);
});

test('a tap from last night is reported, not sent', async () => {
  const table = await tappedInOutage();
  vi.setSystemTime(Date.now() + 12 * 3_600_000);
  expect(refusals(await reload(table))).toEqual([['steak', 'tapExpired']]);
  expect(table.server.bill.claims).toEqual([]);
});

test('a tap is not sent for whoever uses the device next', async () => {
  const table = await tappedInOutage();
  table.server.viewerId = 'host';
  await reload(table);
  expect(table.server.bill.claims).toEqual([]);
});

test('a sleeping tab does not repeat a tap that another has delivered and taken back', async () => {
  const table = await tappedInOutage();
  const other = await reload(table);
  expect(table.server.bill.claims).toHaveLength(1);
  void other.run(noSteak);
  await pass(50);
  table.live.start();
  await pass(5000);
  expect(table.server.bill.claims).toEqual([]);
});

test('two tabs keep each other’s taps', async () => {
  const table = await startTable();
  const other = table.openTab();
  table.net.down = true;
  void table.live.run(steak);
  await pass();
  void other.run(claim('nachos', 'sam'));
  await pass(50);
  await reload(table);
  expect(table.server.bill.claims.map(({ itemId }) => itemId).sort()).toEqual(['nachos', 'steak']);
});

test('a device that will not save still repeats the tap', async () => {
  const save = () => {
    throw new Error('Full');
  };
  const { net, server } = await tappedInOutage([steak], { outbox: { load: async () => [], save } });
  net.down = false;
  await pass(2100);
  expect(server.bill.claims).toHaveLength(1);
});

test.each([
  'nonsense',
  '{}',
  '[null, 3, {"command": {}}]',
  '[{"id":"a","at":1,"command":{"type":"delete"}}]',
  '[{"id":"a","at":1,"command":{"type":"setClaimers","itemId":"steak"}}]',
])('an outbox that holds %s is passed over', async (taps) => {
  const table = await startTable({ viewerId: 'host' });
  table.device.taps = taps;
  expect((await reload(table)).getState()).toMatchObject({ phase: 'ready', refusedTaps: [] });
  expect(table.api.send).not.toHaveBeenCalled();
});

test('a lock neither passes an unsaved tap nor fires later', async () => {
  const { net, server, outcomes } = await tappedInOutage([steak, lock], { viewerId: 'host' });
  await pass(10_000);
  expect((await outcomes[1]).error.status).toBe(0);
  net.down = false;
  await pass(2100);
  expect(server.bill).toMatchObject({ status: 'open', claims: [{ itemId: 'steak' }] });
});

test('each item keeps its own refusal, until the next command on it', async () => {
  const { live, write } = await startTable({}, { sockets: 'silent' });
  for (const itemId of ['steak', 'nachos']) {
    write(claim(itemId, 'kim'));
    void live.run(claim(itemId, 'sam'));
  }
  await pass(100);
  expect(refusals(live)).toEqual([
    ['steak', 'already_claimed'],
    ['nachos', 'already_claimed'],
  ]);
  void live.run({ ...steak, share: true });
  expect(refusals(live)).toEqual([['nachos', 'already_claimed']]);
  live.dismiss('nachos');
  expect(refusals(live)).toEqual([]);
});

test('a refusal outlasts the answer to the tap before it', async () => {
  const { live } = await startTable();
  for (const portions of [4, 5]) void live.run(claim('drinks', 'sam', { portions, ifLeft: true }));
  await pass(100);
  expect(refusals(live)).toEqual([['drinks', 'conflict']]);
});

test('a lost race is reported together with the bill that explains it', async () => {
  const { live, write, claimers, state } = await startTable({}, { sockets: 'silent' });
  write(claim('steak', 'kim'));
  const seen = new Set();
  live.subscribe(() => state().refusedTaps.length && seen.add(claimers('steak').join()));
  void live.run(steak);
  await pass(100);
  expect([...seen]).toEqual(['kim']);
});

test('a tap that lost a race to someone who then let go is stored', async () => {
  const { live, write, server } = await startTable({}, { sockets: 'silent' });
  write(claim('steak', 'kim'));
  void live.run(steak);
  await pass(15);
  write({ ...noSteak, participantId: 'kim' });
  await pass(100);
  expect(server.bill.claims).toMatchObject([{ participantId: 'sam' }]);
});
