import { expect, test } from 'vitest';
import { eventually, listen, seedBill, startServer } from './support';

const NO_HEARTBEAT = { heartbeatMs: 3600_000 };

test('49 guests claim one item at once: one wins and 48 get 409', async () => {
  const server = await startServer({ RATE_LIMITS: 'on' }, NO_HEARTBEAT);
  const bill = await seedBill(server);
  const guests = await Promise.all(Array.from({ length: 49 }, (_, n) => bill.join(`Guest ${n}`)));
  const screens = await Promise.all(guests.map(() => listen(server, bill)));

  const answers = await Promise.all(
    guests.map(async ({ id, headers }) => {
      const url = `${server.url}/api${bill.path}/items/a/claims/${id}`;
      const response = await fetch(url, { method: 'PUT', headers });
      return { status: response.status, body: await response.json() };
    }),
  );

  const winner = answers.findIndex(({ status }) => status === 200);
  const refused = answers.filter(({ status }) => status === 409);
  expect(refused.map(({ body }) => body.claimedBy)).toEqual(Array(48).fill(`Guest ${winner}`));
  expect((await bill.read()).claims).toMatchObject([{ participantId: guests[winner].id }]);
  await eventually(() => {
    for (const { messages } of screens) expect(messages.slice(1)).toEqual([answers[winner].body]);
  });
});

test('a room hears each change once, in order, and nothing of repeats or other bills', async () => {
  const server = await startServer({}, NO_HEARTBEAT);
  const [bill, other] = [await seedBill(server), await seedBill(server)];
  const { version } = await bill.read();
  const { messages, closed } = await listen(server, bill);

  await other.join('Elsewhere');
  await Promise.all(['Ana', 'Kim', 'Sam'].map((name) => bill.join(name)));
  await bill.call(bill.host, 'PUT', '/items/a/shared', { shared: true });
  const repeat = await bill.call(bill.host, 'PUT', '/items/a/shared', { shared: true });
  await bill.call(bill.host, 'DELETE', '');

  expect(await closed).toBe(1000);
  expect(repeat.body).toEqual({ version: version + 4, events: [] });
  expect(messages.map((m) => [m.version - version, ...m.events.map((e) => e.type)])).toEqual([
    [0],
    [1, 'participant.joined'],
    [2, 'participant.joined'],
    [3, 'participant.joined'],
    [4, 'item.changed'],
    [5, 'bill.deleted'],
  ]);
  expect(await bill.read()).toEqual({
    code: 'bill_not_found',
    reason: 'billNotFound',
    message: 'Bill not found',
  });
});

test('heartbeats carry the stored version, even of a write that the room missed', async () => {
  const server = await startServer({}, { heartbeatMs: 100 });
  const bill = await seedBill(server);
  const { messages } = await listen(server, bill);
  const other = await startServer({ DATA_DIR: server.dataDir });
  const { body } = await other.call(bill.host, 'PATCH', bill.path, { title: 'Renamed' });
  await eventually(() => expect(messages.at(-1)).toEqual({ version: body.version, events: [] }));
});

test('a socket that stops answering pings is dropped', async () => {
  const server = await startServer({}, { heartbeatMs: 20 });
  const { closed } = await listen(server, await seedBill(server), { autoPong: false });
  expect(await closed).toBe(1006);
});

test('drafts and unknown bills have no socket', async () => {
  const server = await startServer();
  const draft = await seedBill(server, { draft: true });
  await expect(listen(server, draft, { headers: draft.host.headers })).rejects.toThrow('404');
  await expect(listen(server, { path: '/bills/AAAAAAAAAA' })).rejects.toThrow('404');
});

test('stopping says goodbye, and does not wait for a silent phone', async () => {
  const server = await startServer();
  const bill = await seedBill(server);
  const [awake, silent] = [await listen(server, bill), await listen(server, bill)];
  silent.socket.pause();
  await server.app.close();
  expect(await awake.closed).toBe(1001);
  silent.socket.terminate();
}, 20_000);
