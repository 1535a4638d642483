import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, startCluster } from '../../../../e2e/support/postgres';
import { expectInStep, follow, rush, seedFeast, startProcess, UNAVAILABLE } from '../processes';
import { eventually, listen, newDatabaseUrl, runSql, seedBill, startServer } from '../support';

const NO_HEARTBEAT = { heartbeatMs: 3600_000 };

/** A database in a cluster that this test may stop. */
async function ownDatabase() {
  const cluster = await startCluster();
  onTestFinished(cluster.dispose);
  const url = new URL(await createDatabase(cluster.url));
  url.password = 'open-sesame';
  return { cluster, env: { DATABASE_URL: url.href } };
}

/** A relay to the database whose open connections can go silent, as when a router forgets them. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(target);
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = String(relay.address().port);
  return { url: url.href, silence: () => sockets.forEach((socket) => socket.unpipe()) };
}

const rename = (server, bill, title) => server.call(bill.host, 'PATCH', bill.path, { title });

test.for(['fast', 'immediate'])(
  'a restart of PostgreSQL (%s) during a rush leaves every client with the right bill',
  async (mode) => {
    const { cluster, env } = await ownDatabase();
    const servers = await Promise.all([startProcess(env), startProcess(env)]);
    const { bill, guests, claims, storedKeys } = await seedFeast(servers[0], 6);
    const clients = await Promise.all(guests.map((who, n) => follow(servers[n % 2], bill, who)));

    const acknowledged = await rush(servers[0], claims, 30, () => cluster.stop(mode));
    for (const server of servers) {
      expect(await claims[0].send(server)).toEqual(UNAVAILABLE);
      expect(await server.health()).toBe(503);
    }

    await cluster.start();
    for (const server of servers) {
      await eventually(async () => expect(await server.health()).toBe(200));
      expect((await claims.shift().send(server)).status).toBe(200);
    }
    await expectInStep(clients, bill);
    expect(await storedKeys(servers[1])).toEqual(expect.arrayContaining(acknowledged));
  },
);

test('in an outage, heartbeats call no bill deleted, and logs give nothing away', async () => {
  const { cluster, env } = await ownDatabase();
  const server = await startServer({ ...env, LOG_LEVEL: 'info' }, { heartbeatMs: 200 });
  const bill = await seedBill(server);
  const { socket, messages } = await listen(server, bill);
  await runSql(server, "notify receipt_splitting, 'Birthday dinner'");
  await eventually(() => expect(server.logs.join()).toContain('unreadable notification'));

  await cluster.stop();
  expect(await rename(server, bill, 'Secret')).toMatchObject(UNAVAILABLE);
  for (let beat = 0; beat < 4; beat += 1) await once(socket, 'ping');
  await expect(startServer(env)).rejects.toThrow(/^Check DATABASE_URL: (?!.*open-sesame)/);
  await cluster.start();

  const { version } = (await rename(server, bill, 'Secret')).body;
  await eventually(() => expect(messages.at(-1).version).toBe(version));
  expect(JSON.stringify(messages)).not.toContain('bill.deleted');
  expect(server.logs.join()).toContain('heartbeat failed');
  expect(server.logs.join()).not.toMatch(RegExp(`${bill.shareCode}|Secret|Birthday|open-sesame`));
});

test('connections that die silently are replaced, and rooms catch up', async () => {
  const writer = await startServer();
  const relay = await relayTo(writer.databaseUrl);
  const server = await startServer({ DATABASE_URL: relay.url }, NO_HEARTBEAT);
  const bill = await seedBill(writer);
  const { messages } = await listen(server, bill);

  relay.silence();
  const missed = await rename(writer, bill, 'Missed');
  expect(await rename(server, bill, 'Unheard')).toMatchObject(UNAVAILABLE);
  await eventually(() =>
    expect(messages.at(-1)).toEqual({ version: missed.body.version, events: [] }),
  );
  const heard = await rename(server, bill, 'Heard');
  await eventually(() => expect(messages.at(-1)).toEqual(heard.body));
});

test('a failover that loses the last write takes caches and screens back with it', async () => {
  const env = { DATABASE_URL: await newDatabaseUrl() };
  const servers = await Promise.all([startProcess(env), startProcess(env)]);
  const { bill, guests, claims, storedKeys } = await seedFeast(servers[0], 2);
  const clients = await Promise.all(guests.map((who, n) => follow(servers[n], bill, who)));
  await claims[0].send(servers[0]);
  await expectInStep(clients, bill);

  await runSql(
    servers[0],
    `begin; delete from claims; update bills set version = version - 1; commit;
     select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()`,
  );
  await expectInStep(clients, bill);
  expect(clients[1].live.getState().bill.claims).toEqual([]);

  await claims[3].send(servers[0]);
  await expectInStep(clients, bill);
  for (const server of servers) expect(await storedKeys(server)).toEqual([claims[3].key]);
});

test('a version that is written again, unheard, is not served from the cache', async () => {
  const server = await startServer({}, NO_HEARTBEAT);
  const other = await startServer({ DATA_DIR: server.dataDir });
  const bill = await seedBill(server);
  const claim = (by, item) =>
    by.call(bill.host, 'PUT', `${bill.path}/items/${item}/claims/${bill.host.id}`, {});
  const [{ stamp }] = await runSql(server, 'select stamp from bills');
  const lost = await claim(server, 'a');

  // The connections stay up, as they do behind a pooler.
  await runSql(
    server,
    `delete from claims; update bills set version = version - 1, stamp = '${stamp}'`,
  );
  expect((await claim(other, 'b')).body.version).toBe(lost.body.version);
  expect((await bill.read()).claims).toMatchObject([{ itemId: 'b' }]);
});

test('nor does it stay on a screen whose server missed the failover', async () => {
  const writer = await startServer();
  const relay = await relayTo(writer.databaseUrl);
  const server = await startServer({ DATABASE_URL: relay.url }, NO_HEARTBEAT);
  const bill = await seedBill(writer);
  const { live } = await follow(server, bill, await bill.join('Sam'));
  await rename(writer, bill, 'Lost');
  await eventually(() => expect(live.getState().bill.title).toBe('Lost'));

  relay.silence();
  await runSql(writer, 'update bills set version = version - 1');
  await rename(writer, bill, 'Kept');
  await eventually(() => expect(live.getState().bill.title).toBe('Kept'));
});

test('a write that fails as it commits is neither heard nor cached', async () => {
  const server = await startServer({}, NO_HEARTBEAT);
  const other = await startServer({ DATA_DIR: server.dataDir });
  const bill = await seedBill(server);
  const { messages } = await listen(server, bill);
  await runSql(
    server,
    `create function fail() returns trigger language plpgsql as 'begin raise disk_full; end';
     create constraint trigger fail after insert on claims initially deferred
       for each row execute function fail()`,
  );

  const claim = await bill.call(bill.host, 'PUT', `/items/a/claims/${bill.host.id}`, {});
  expect(claim).toMatchObject(UNAVAILABLE);
  // This takes the version that the failed write would have had.
  const { body } = await rename(other, bill, 'Renamed');
  expect(await bill.read()).toMatchObject({ title: 'Renamed', claims: [] });
  await eventually(() => expect(messages.slice(1)).toEqual([body]));
});

test('a frozen server does not keep a bill locked for the others', async () => {
  const env = { DATABASE_URL: await newDatabaseUrl() };
  const [frozen, other] = await Promise.all([startProcess(env), startProcess(env)]);
  const { claims } = await seedFeast(other, 4);

  // With eight claims under way, one of them holds the bill.
  await rush(frozen, claims.splice(0, 60), 20, async () => {
    process.kill(frozen.pid(), 'SIGSTOP');
    await eventually(async () => expect((await claims[0].send(other)).status).toBe(200));
    process.kill(frozen.pid(), 'SIGCONT');
  });
  await eventually(async () => expect((await claims[1].send(frozen)).status).toBe(200));
});
