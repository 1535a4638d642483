import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createApi, createLiveBill } from '@receipt-splitting/client';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { startServer } from '../../../e2e/support/server';
import { CONTENTS, eventually, line, newDatabaseUrl, seedBill, signIn } from './support';

const BUILD = fileURLToPath(new URL('../../../scripts/build.mjs', import.meta.url));

execFileSync(process.execPath, [BUILD, 'server']);

/** The built server as a process of its own, killed when the test ends. */
export async function startProcess(env = {}, logs = undefined, launcher = undefined) {
  const databaseUrl = env.DATABASE_URL ?? (await newDatabaseUrl());
  const server = await startServer(
    { RATE_LIMITS: 'off', ...env, DATABASE_URL: databaseUrl },
    logs,
    launcher,
  );
  onTestFinished(server.dispose);

  async function call(who, method, path, payload) {
    const isForm = payload instanceof FormData;
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: { ...(!isForm && { 'content-type': 'application/json' }), ...who?.headers },
      body: isForm ? payload : JSON.stringify(payload),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  }

  const health = async () => (await fetch(`${server.url}/healthz`)).status;
  return { ...server, databaseUrl, call, health, signIn: (name) => signIn(call, name) };
}

/** The most memory that the process has held. Linux only. */
export function peakMegabytes(server) {
  return /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid()}/status`, 'utf8'))[1] / 1024;
}

export const UNAVAILABLE = {
  status: 503,
  body: {
    code: 'unavailable',
    reason: 'unavailable',
    message: expect.stringContaining('Try again'),
  },
};

/** A bill of 200 items and its guests. `claims` lists every claim that they could make. */
export async function seedFeast(server, guestCount) {
  const items = Array.from({ length: 200 }, (_, n) => line(`i${n}`, 100 + n));
  const bill = await seedBill(server, { contents: { ...CONTENTS, items } });
  const guests = [];
  while (guests.length < guestCount) guests.push(await bill.join(`Guest ${guests.length}`));
  const claims = items.flatMap(({ id }) =>
    guests.map((guest) => ({
      key: `${id} ${guest.id}`,
      send: (to) =>
        to.call(guest, 'PUT', `${bill.path}/items/${id}/claims/${guest.id}`, { share: true }),
    })),
  );
  const storedKeys = async (from) => {
    const { body } = await from.call(bill.host, 'GET', bill.path);
    return body.claims.map(({ itemId, participantId }) => `${itemId} ${participantId}`);
  };
  return { bill, guests, claims, storedKeys };
}

/**
 * Sends claims eight at a time, calls `strike` once `count` are acknowledged, and carries on until
 * the server fails. Gives the keys of all that were acknowledged.
 */
export async function rush(server, claims, count, strike) {
  const acknowledged = [];
  let struck;
  async function sender() {
    for (let claim; (claim = claims.shift());) {
      const answer = await claim.send(server).catch(() => ({ status: 503 }));
      if (answer.status === 503) return;
      expect(answer.status).toBe(200);
      if (acknowledged.push(claim.key) === count) struck = strike();
    }
  }
  await Promise.all(Array.from({ length: 8 }, sender));
  await struck;
  expect(acknowledged.length).toBeGreaterThanOrEqual(count);
  return acknowledged;
}

/** A real client. Setting `server` moves its new connections, as a load balancer would. */
export async function follow(server, bill, guest) {
  const client = { server, guest, closeCodes: [], phases: new Set(), heard: [] };
  const routed = (url) => url.replace('//balancer', `//${new URL(client.server.url).host}`);
  const live = createLiveBill({
    api: createApi({
      baseUrl: 'http://balancer',
      fetch: (url, init) => fetch(routed(url), init),
      headers: () => guest.headers,
      timers: globalThis,
    }),
    shareCode: bill.shareCode,
    openSocket: (url) =>
      new WebSocket(routed(url))
        .on('close', (code) => client.closeCodes.push(code))
        .on('message', (data) => client.heard.push(JSON.parse(String(data)))),
    timers: globalThis,
  });
  live.subscribe(() => client.phases.add(live.getState().phase));
  live.start();
  onTestFinished(live.stop);
  await eventually(() => expect(client.heard).not.toEqual([]));
  return Object.assign(client, { live });
}

/** Waits until each client, unprompted, shows what its server holds. */
export async function expectInStep(clients, bill) {
  await eventually(async () => {
    for (const { server, guest, live } of clients) {
      const { body } = await server.call(guest, 'GET', bill.path);
      expect(live.getState()).toMatchObject({ offline: false, bill: { version: body.version } });
      expect(live.getState().bill).toEqual(body);
    }
  });
  for (const { phases } of clients) expect(phases).not.toContain('gone');
}
