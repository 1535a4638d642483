// Sets the scene that `routeTable.ts` assumes, and makes its calls.
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { listen, newGuest, runSql, seedBill, startServer, tempDir } from './support';

const BUILDS = {
  'guest/index.html': '<!--page--><!--data-->',
  'guest/render.mjs': 'export const renderPage = () => ({ taps: {} });',
  'guest/assets/font.woff2': 'font',
  'app/index.html': '<div id="root"></div>',
  'app/main.js': 'start()',
};

/** A server with web builds, and so with every route. `routes` lists what Fastify registered. */
export async function startWholeServer(env = {}, overrides = {}) {
  const webDir = tempDir();
  for (const [name, text] of Object.entries(BUILDS)) {
    mkdirSync(dirname(join(webDir, name)), { recursive: true });
    writeFileSync(join(webDir, name), text);
  }
  const routes = new Set();
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const each of [method].flat()) routes.add(`${each} ${url}`);
    });
  subscribe('fastify.initialization', watch);
  const server = await startServer(env, { webDir, ...overrides }).finally(() =>
    unsubscribe('fastify.initialization', watch),
  );
  return { ...server, routes: [...routes] };
}

/** A bill in this status, with a photo, and someone in each role. Nobody can join a draft. */
export async function setScene(server, status) {
  const bill = await seedBill(server, { draft: status === 'draft' });
  const other = await seedBill(server, { host: await server.signIn('Zelda') });
  const { host } = bill;
  await bill.call(host, 'POST', '/participants', { id: 'pat', displayName: 'Patricia' });
  await bill.call(host, 'POST', '/participants', { id: 'lou', displayName: 'Louisa' });
  await bill.call(host, 'PUT', '/items/b/claims/pat', {});
  // An upload would start a decoder for each of hundreds of scenes.
  const jpeg = server.databaseUrl ? "'\\xffd8'" : "x'ffd8'";
  await runSql(
    server,
    `insert into photos select id, 'front', 0, ${jpeg} from bills where share_code = '${bill.shareCode}'`,
  );
  const people = {
    host,
    member: await bill.join('Omar', await server.signIn('Omar')),
    guest: await bill.join('Samira'),
    otherHost: other.host,
    otherGuest: await other.join('Yusuf'),
    anonymous: {},
    expired: { headers: { authorization: `Bearer ${newGuest().token}` } },
  };
  if (status === 'locked') await bill.call(host, 'PUT', '/status', { status });
  return { server, bill, people };
}

/** The parts of a call's good request, for `send`. */
export async function requestOf({ server, bill, people }, call, role) {
  const who = people[role];
  return {
    method: call.method,
    pattern: call.pattern,
    params: {
      shareCode: bill.shareCode,
      itemId: 'a',
      participantId: who.id ?? 'pat',
      ...call.params,
    },
    query: call.query,
    headers: { ...who.headers, ...(call.type && { 'content-type': call.type }) },
    payload: typeof call.body === 'function' ? await call.body({ server, who }) : call.body,
  };
}

export function send(server, { pattern, params, ...request }) {
  const url = pattern.replace(/:\w+|\*/g, (name) => params[name.replace(':', '')]);
  return server.app.inject({ url, ...request });
}

/** Makes the call as that role. A socket answers 101, with its first message. */
export async function answerTo(scene, call, role) {
  const request = await requestOf(scene, call, role);
  if (call.socket && call.method === 'GET') {
    const opened = await listen(scene.server, scene.bill, { headers: request.headers }).catch(
      () => null,
    );
    opened?.socket.terminate();
    if (opened)
      return { status: 101, type: 'application/json', text: JSON.stringify(opened.messages[0]) };
    // A refused upgrade shows no body, so the refusal is read from a plain request.
  }
  const reply = await send(scene.server, request);
  return {
    status: reply.statusCode,
    type: reply.headers['content-type']?.split(';')[0],
    text: reply.body,
  };
}
