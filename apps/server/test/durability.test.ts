import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { expectInStep, follow, rush, seedFeast, startProcess } from './processes';
import { eventually, listen, runSql, seedBill, startServer, storedRows } from './support';

test('20 kills during a rush of claims lose no acknowledged write', async () => {
  const server = await startProcess();
  const { bill, claims, storedKeys } = await seedFeast(server, 10);
  const { version } = await bill.read();
  const acknowledged = [];

  for (let kill = 0; kill < 20; kill += 1) {
    acknowledged.push(...(await rush(server, claims, 10 + kill, () => server.stop('SIGKILL'))));
    await server.start();
    const stored = await storedKeys(server);
    expect(stored).toEqual(expect.arrayContaining(acknowledged));
    // A write that was cut short is stored whole or not at all.
    expect((await bill.read()).version).toBe(version + stored.length);
  }
}, 300_000);

test('SIGTERM sends sockets away, finishes an open request, and exits cleanly', async () => {
  const server = await startProcess();
  const bill = await seedBill(server);
  const { closed } = await listen(server, bill);
  const slow = request(`${server.url}/api${bill.path}`, {
    method: 'PATCH',
    headers: { ...bill.host.headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');

  const exited = server.stop('SIGTERM');
  expect(await closed).toBe(1001);
  await expect(server.health()).rejects.toThrow();
  const [response] = await once(slow.end(JSON.stringify({ title: 'Just in time' })), 'response');
  const { version } = await json(response);
  expect([response.statusCode, await exited]).toEqual([200, 0]);

  await server.start();
  expect(await bill.read()).toMatchObject({ title: 'Just in time', version });
});

test('after SIGTERM and a new start, clients come back by themselves and hear claims', async () => {
  const server = await startProcess();
  const { bill, guests, claims } = await seedFeast(server, 4);
  const clients = await Promise.all(guests.map((guest) => follow(server, bill, guest)));

  await rush(server, claims, 20, () => server.stop('SIGTERM'));
  await eventually(() => expect(clients.map((c) => c.closeCodes[0])).toEqual(Array(4).fill(1001)));
  for (const { heard } of clients) heard.length = 0;
  await server.start();
  await eventually(() => clients.forEach(({ heard }) => expect(heard).not.toEqual([])));

  const { body } = await claims.shift().send(server);
  await eventually(() => clients.forEach(({ heard }) => expect(heard).toContainEqual(body)));
  await expectInStep(clients, bill);
});

test('a database from a newer release is refused and left as it is', async () => {
  const server = await startServer();
  await seedBill(server);
  await server.app.close();
  await runSql(server, "insert into kysely_migration values ('999-later', '2099-01-01')");
  const before = await storedRows(server);

  await expect(startServer({ DATA_DIR: server.dataDir })).rejects.toThrow('from a newer release');
  expect(await storedRows(server)).toEqual(before);
});
