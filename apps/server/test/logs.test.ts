import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { answerTo, requestOf, send, setScene, startWholeServer } from './routeCalls';
import { CALLS } from './routeTable';
import { eventually, listen, runSql } from './support';

/** What the scene and the table's calls type in. */
const TYPED = /Hana|Omar|Samira|Patricia|Zelda|Yusuf|Kimiko|Birthday|Sushi|apple-code/i;

// More than LOG_LEVEL can ask for.
const startChattyServer = () => startWholeServer({}, { logLevel: 'trace' });

function expectDiscreet({ logs }, scenes) {
  const text = logs.join('');
  expect(TYPED.exec(text)?.[0]).toBeUndefined();
  // Tokens, their hashes and ids are all long runs of hex or base64url.
  const withoutNames = text.replace(/"(stack|hostname)":"[^"]*"|"[A-Z_]+"/g, '');
  expect(/[\w-]{32,}/.exec(withoutNames)?.[0]).toBeUndefined();
  expect(scenes.filter(({ bill }) => text.includes(bill.shareCode))).toEqual([]);
}

test('no call leaves a token, code, name or title in the log, whether it works or not', async () => {
  const server = await startChattyServer();
  const scenes = [];
  for (const call of CALLS) {
    const scene = await setScene(server, 'open');
    scenes.push(scene);
    const request = await requestOf(scene, call, 'host');
    const headers = { ...request.headers, 'content-type': 'application/json' };
    await send(server, { ...request, headers, payload: '{"title": Sushi night' });
    await send(server, { ...request, pattern: `${call.pattern}/%zz` });
    await send(server, { ...request, pattern: `${call.pattern}/nothing.txt` });
    for (const role of ['expired', 'guest', 'host']) await answerTo(scene, call, role);
  }
  const routes = server.logs.map((line) => JSON.parse(line).req?.route);
  for (const { pattern } of CALLS) expect(routes).toContain(pattern);
  expectDiscreet(server, scenes);
});

test('a database error is logged by its code, without the values that it quotes', async () => {
  const server = await startChattyServer();
  const scene = await setScene(server, 'open');
  await runSql(server, 'create unique index "Kimiko" on participants (bill_id, display_name)');
  const twin = { id: 'twin', displayName: 'Patricia' };
  const answer = await scene.bill.call(scene.bill.host, 'POST', '/participants', twin);

  expect(answer.status).toBe(500);
  expect(JSON.stringify(answer.body)).not.toMatch(TYPED);
  const { err } = server.logs.map((line) => JSON.parse(line)).find((entry) => entry.err);
  expect(err.message).toMatch(/^(SQLITE_CONSTRAINT_UNIQUE|23505)$/);
  expect(err.stack).toContain('    at ');
  expectDiscreet(server, [scene]);
});

test('nor do broken connections and misplaced sockets', async () => {
  const server = await startChattyServer();
  const scene = await setScene(server, 'open');
  const { bill } = scene;

  const { socket, closed } = await listen(server, bill, { headers: bill.host.headers });
  socket.send('Sushi '.repeat(1000));
  await closed;
  await once(new WebSocket(`${server.url.replace('http', 'ws')}/b/${bill.shareCode}`), 'close');
  const raw = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  raw.end(`GET /b/${bill.shareCode} HTTP/1.1\r\nAuthorization : ${bill.host.token}\r\n\r\n`);
  await once(raw, 'close');

  await eventually(() =>
    expect(server.logs.join()).toMatch(/WS_ERR_.*no websocket handler.*HPE_/s),
  );
  expectDiscreet(server, [scene]);
});

test('nor do the ways in which libraries log', async () => {
  const server = await startChattyServer();
  const scene = await setScene(server, 'open');
  const err = Object.assign(new Error('Key (name)=(Omar)\n    at Omar’s'), { detail: 'Omar' });
  const { log } = server.app;
  server.logs.length = 0;

  log.error(err);
  log.warn({ err });
  log.warn({ err }, err.message);
  log.warn(`Reply was already sent in the "/b/${scene.bill.shareCode}" (GET) route`);
  expect(server.logs).toHaveLength(4);
  expectDiscreet(server, [scene]);
});
