import { expect, test } from 'vitest';
import { CONTENTS, eventually, line, listen, seedBill, startServer } from './support';

const ROOMY = { bill: 100, address: 100, process: 100 };
const from = (address) => ({ headers: { 'x-forwarded-for': address } });

async function serverWith(limits) {
  const server = await startServer(
    { TRUST_PROXY: 'true', LOCAL_SIGN_IN: 'network' },
    { socketLimits: { ...ROOMY, ...limits } },
  );
  return { server, bill: await seedBill(server), other: await seedBill(server) };
}

test('a bill’s sockets are capped, however many arrive at once', async () => {
  const { server, bill, other } = await serverWith({ bill: 3 });
  const tries = await Promise.allSettled(Array.from({ length: 12 }, () => listen(server, bill)));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  expect(await bill.call(null, 'GET', '/live')).toMatchObject({
    status: 429,
    body: { message: 'A bill has at most 3 live connections' },
  });
  await listen(server, other);
});

test('an address’s sockets are capped across bills', async () => {
  const { server, bill, other } = await serverWith({ address: 2 });
  await listen(server, bill, from('192.0.2.1'));
  await listen(server, other, from('192.0.2.1'));
  await expect(listen(server, bill, from('192.0.2.1'))).rejects.toThrow('429');
  await listen(server, bill, from('192.0.2.2'));
});

test('a process’s sockets are capped, and a closed one makes room', async () => {
  const { server, bill, other } = await serverWith({ process: 2 });
  const { socket } = await listen(server, bill, from('192.0.2.1'));
  await listen(server, other, from('192.0.2.2'));
  await expect(listen(server, bill, from('192.0.2.3'))).rejects.toThrow('429');
  expect((await bill.call(null, 'GET', '')).status).toBe(200);
  socket.close();
  await eventually(() => listen(server, bill, from('192.0.2.3')));
});

test('a socket that stops reading is dropped, and its neighbour misses nothing', async () => {
  const server = await startServer({ DATABASE_URL: '' }, { heartbeatMs: 3600_000 });
  const bill = await seedBill(server);
  const [stalled, reading] = [await listen(server, bill), await listen(server, bill)];
  stalled.socket.pause();

  // Each save sends all the items, about 60 kB, until the system's buffers and then ours are full.
  const items = Array.from({ length: 180 }, (_, n) => ({
    ...line(`i${n}`, 1),
    name: '寿'.repeat(80),
  }));
  let saves = 0;
  while (server.app.websocketServer.clients.size === 2 && saves < 1000) {
    items[0].priceCents = ++saves;
    await bill.call(bill.host, 'PUT', '/contents', { ...CONTENTS, items });
    await new Promise(setImmediate);
  }

  stalled.socket.resume();
  expect(saves).toBeLessThan(1000);
  expect(await stalled.closed).toBe(1006);
  await eventually(() => expect(reading.messages).toHaveLength(1 + saves));
});

test('a socket that pings and never reads the answers is dropped', async () => {
  const server = await startServer({}, { heartbeatMs: 3600_000 });
  const { socket } = await listen(server, await seedBill(server));
  socket.on('error', () => {}).pause();
  const { clients } = server.app.websocketServer;
  // About 50 MB, far more than the system's buffers hold.
  for (let round = 0; round < 400 && clients.size > 0; round += 1) {
    for (let n = 0; n < 1000; n += 1) socket.ping(Buffer.alloc(125));
    await new Promise(setImmediate);
  }
  await eventually(() => expect(clients.size).toBe(0));
  socket.terminate();
});
