import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApi, createLiveBill } from '@receipt-splitting/client';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { expectBalances, expectFairShares } from '../../../packages/core/test/laws/checks';
import { buildServer } from '../src/app';
import { readSettings } from '../src/settings';
import { newDatabaseUrl } from './support';

// A seed fixes each client's stream of choices and faults. How they interleave is up to the machine.
const SEEDS = process.env.SIMULATION_SEEDS?.split(',').map(Number) ?? [1, 2, 3];
const GUESTS = 7;
const STEPS = 80;

/** The clients' timeouts, polls and retries run 20 times faster than life. */
const fastTimers = { setTimeout: (callback, ms) => setTimeout(callback, ms / 20), clearTimeout };

let dataDir, server, baseUrl;

beforeAll(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'simulation-'));
  server = await buildServer(
    readSettings({
      DATA_DIR: dataDir,
      DATABASE_URL: await newDatabaseUrl(),
      PUBLIC_URL: 'http://127.0.0.1',
      LOCAL_SIGN_IN: 'loopback',
      RATE_LIMITS: 'off',
    }),
  );
  baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(async () => {
  await server?.close();
  rmSync(dataDir, { recursive: true, force: true });
});

function createDice(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const below = (limit) => Math.floor(random() * limit);
  return { random, below, chance: (p) => random() < p, pick: (list) => list[below(list.length)] };
}

/** A `fetch` and a socket that drop, delay and repeat while `network.rough` holds. */
function createLink(network, dice) {
  const fault = (p) => network.rough && dice.chance(p);
  const lag = () => sleep(fault(0.3) ? dice.below(60) : 0);

  async function transmit(url, init) {
    network.inFlight++;
    try {
      await lag();
      const response = await fetch(url, init);
      const text = await response.text();
      if (response.status >= 500) network.serverErrors.push(`${init.method} ${url}: ${text}`);
      return { status: response.status, text: async () => text };
    } finally {
      network.inFlight--;
    }
  }

  return {
    async fetch(url, init) {
      if (fault(0.05)) throw new Error('Request lost');
      if (fault(0.1)) void transmit(url, init);
      const response = await transmit(url, init);
      await lag();
      if (fault(0.05)) throw new Error('Reply lost');
      return fault(0.02) ? new Promise(() => {}) : response;
    },
    openSocket(url) {
      const socket = new WebSocket(url);
      let dead = false;
      return {
        close: () => socket.terminate(),
        addEventListener(type, listener) {
          socket.addEventListener(type, (event) => {
            if (type !== 'message') return listener(event);
            if (fault(0.01)) socket.terminate();
            dead ||= fault(0.01);
            if (dead || fault(0.1)) return;
            void lag().then(() => listener(event));
            if (fault(0.1)) void lag().then(() => listener(event));
          });
        },
      };
    },
  };
}

function randomContents(dice) {
  const items = Array.from({ length: 10 }, (_, n) => ({
    id: `item${n}`,
    name: `Dish ${n}`,
    quantity: dice.pick([1, 1, 2, 4]),
    priceCents: 100 + dice.below(5000),
  }));
  return {
    items: items.filter((_, n) => n < 6 || dice.chance(0.7)),
    adjustments: ['discount', 'tax', 'service']
      .filter(() => dice.chance(0.5))
      .map((kind) => ({
        id: kind,
        kind,
        cents: dice.below(100),
        itemIds: ['item0', `item${1 + dice.below(5)}`],
      })),
    taxCents: dice.below(2000),
    tipCents: dice.below(4000),
    tipMode: dice.pick(['even', 'proportional']),
    serviceCents: dice.pick([0, 333]),
    discountCents: dice.pick([0, 500]),
  };
}

function guestCommand(bill, dice) {
  const own = { itemId: dice.pick(bill.items).id, participantId: bill.viewerId };
  const participantId = bill.viewerId;
  if (dice.chance(0.15)) {
    return dice.pick([
      { type: 'rename', participantId, displayName: dice.pick(['Sam', 'Jo']) },
      { type: 'setPayer', participantId: dice.pick(bill.participants).id, payerId: participantId },
      { type: 'setPayer', participantId, payerId: null },
      { type: 'removePerson', participantId },
    ]);
  }
  return dice.pick([
    { type: 'claim', ...own },
    { type: 'claim', ...own, share: true },
    { type: 'claim', ...own, portions: 1 + dice.below(3), ifLeft: dice.chance(0.5) },
    { type: 'unclaim', ...own },
    { type: 'setShared', itemId: own.itemId, shared: dice.chance(0.5) },
  ]);
}

function hostCommand(bill, dice) {
  const open = { type: 'setStatus', status: 'open', splitUnclaimed: dice.chance(0.5) };
  if (bill.status === 'locked') return open;
  if (bill.joiningClosed) return { type: 'setDetails', joiningClosed: false };
  const everyone = bill.participants.map(({ id }) => id);
  const participantId = dice.pick(everyone);
  return dice.pick([
    guestCommand(bill, dice),
    {
      type: 'setContents',
      contents: { ...randomContents(dice), contentsVersion: bill.contentsVersion },
    },
    open,
    { ...open, status: 'locked', version: dice.pick([undefined, bill.version]) },
    { type: 'setDetails', joiningClosed: dice.chance(0.5) },
    { type: 'setPayer', participantId, payerId: dice.pick([null, dice.pick(everyone)]) },
    {
      type: 'removePerson',
      participantId,
      moveClaimsTo: dice.pick([undefined, dice.pick(everyone)]),
    },
    { type: 'addPerson', id: `added${dice.below(3)}`, displayName: 'Sam' },
    { type: 'setPaid', participantId, paid: dice.chance(0.7) },
    {
      type: 'setClaimers',
      itemId: dice.pick(bill.items).id,
      participantIds: everyone.filter(() => dice.chance(0.5)),
    },
    { type: 'setTreated', participantId, treated: dice.chance(0.5) },
  ]);
}

async function play({ live, dice, isHost }) {
  const outcomes = [];
  while (outcomes.length < STEPS) {
    await sleep(dice.below(30));
    const { bill, offline } = live.getState();
    if (!bill || offline) continue;
    const command = (isHost ? hostCommand : guestCommand)(bill, dice);
    const vacant = bill.participants.find((person) => person.vacant);
    const joiner = vacant ? { participantId: vacant.id } : 'Sam';
    outcomes.push(bill.viewerId ? live.run(command) : live.join(joiner));
    if (bill.viewerId && dice.chance(0.1)) outcomes.push(live.run(command));
    if (dice.chance(0.02)) live.wake();
    if (dice.chance(0.6)) await outcomes.at(-1);
  }
  return Promise.all(outcomes);
}

const directApi = (headers) =>
  createApi({ baseUrl, fetch, headers: () => headers, timers: globalThis });

async function openBill(seed) {
  const { token } = await directApi({}).signIn({
    provider: 'local',
    subject: `host${seed}`,
    displayName: 'Ana',
  });
  const hostHeaders = { Authorization: `Bearer ${token}` };
  const api = directApi(hostHeaders);
  const { shareCode } = await api.createBill({
    id: `bill${seed}`,
    title: 'Dinner',
    currency: 'USD',
  });
  await api.send(shareCode, { type: 'setContents', contents: randomContents(createDice(seed)) });
  await api.send(shareCode, { type: 'setStatus', status: 'open' });
  return { shareCode, hostHeaders };
}

test.for(SEEDS)(
  '8 clients on a bad network end with the server’s bill (seed %i)',
  async (seed, { onTestFinished }) => {
    const { shareCode, hostHeaders } = await openBill(seed);
    const network = { rough: true, inFlight: 0, serverErrors: [] };
    const clients = Array.from({ length: GUESTS + 1 }, (_, seat) => {
      const isHost = seat === 0;
      const headers = isHost
        ? hostHeaders
        : { 'X-Guest-Token': `${seed}-${seat}-`.padEnd(32, 'a') };
      const [dice, faults] = [0, 50].map((stream) => createDice(seed * 100 + seat + stream));
      const link = createLink(network, faults);
      const live = createLiveBill({
        api: createApi({ baseUrl, fetch: link.fetch, headers: () => headers, timers: fastTimers }),
        shareCode,
        openSocket: link.openSocket,
        timers: fastTimers,
        signedIn: isHost,
        random: faults.random,
      });
      live.start();
      onTestFinished(live.stop);
      return { live, dice, isHost, headers };
    });

    const outcomes = (await Promise.all(clients.map(play))).flat();
    network.rough = false;

    // Nobody is woken: heartbeats, polls and reconnects alone must bring every client level.
    await vi.waitFor(
      async () => {
        expect(network.inFlight).toBe(0);
        for (const { live, headers } of clients) {
          const truth = await directApi(headers).getBill(shareCode);
          const { bill, offline, slowItemIds, unsavedItemIds } = live.getState();
          expect(bill).toEqual(truth);
          expect([offline, slowItemIds.size, unsavedItemIds.size]).toEqual([false, 0, 0]);
        }
      },
      { timeout: 20_000, interval: 100 },
    );

    const { bill } = clients[0].live.getState();
    expectFairShares(bill, bill);
    expectBalances(bill, bill);
    expect(network.serverErrors).toEqual([]);
    expect(outcomes.filter(({ error }) => error?.code === 'unexpected')).toEqual([]);
    expect(bill.version).toBeGreaterThan(STEPS);
  },
);
