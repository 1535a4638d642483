import { expect, test } from 'vitest';
import { expectInStep, follow, rush, seedFeast, startProcess } from '../processes';
import { eventually, newDatabaseUrl, seedBill, startServer } from '../support';

async function startPair() {
  const env = { DATABASE_URL: await newDatabaseUrl() };
  return Promise.all([startProcess(env), startProcess(env)]);
}

test('servers that start at once on an empty database migrate it once', async () => {
  for (let round = 0; round < 3; round += 1) {
    const env = { DATABASE_URL: await newDatabaseUrl() };
    const servers = await Promise.all(Array.from({ length: 4 }, () => startServer(env)));
    const bill = await seedBill(servers[0]);
    for (const { call } of servers) expect((await call(null, 'GET', bill.path)).status).toBe(200);
    await Promise.all(servers.map(({ app }) => app.close()));
  }
});

test('a race for one item across two servers has one winner', async () => {
  const servers = await startPair();
  const { bill, guests } = await seedFeast(servers[0], 16);
  const winners = [];
  for (let item = 0; item < 10; item += 1) {
    const answers = await Promise.all(
      guests.map((guest, n) =>
        servers[n % 2].call(guest, 'PUT', `${bill.path}/items/i${item}/claims/${guest.id}`, {}),
      ),
    );
    const winner = answers.findIndex(({ status }) => status === 200);
    const refused = answers.filter(({ status }) => status === 409);
    expect(refused.map(({ body }) => body.claimedBy)).toEqual(Array(15).fill(`Guest ${winner}`));
    winners.push({ itemId: `i${item}`, participantId: guests[winner].id });
  }
  expect((await bill.read()).claims).toMatchObject(winners);
});

test('guests on either server hear every claim, once and in order', async () => {
  const servers = await startPair();
  const { bill, guests, claims } = await seedFeast(servers[0], 4);
  const clients = await Promise.all(guests.map((guest, n) => follow(servers[n % 2], bill, guest)));

  const answers = await Promise.all(claims.slice(0, 40).map(({ send }, n) => send(servers[n % 2])));
  const messages = answers.map(({ body }) => body).sort((a, b) => a.version - b.version);
  await eventually(() => {
    for (const { heard } of clients)
      expect(heard.filter(({ events }) => events.length > 0)).toEqual(messages);
  });
  await expectInStep(clients, bill);
});

test('killing one server leaves every client with the right bill', async () => {
  const [doomed, survivor] = await startPair();
  const { bill, guests, claims, storedKeys } = await seedFeast(survivor, 6);
  const clients = await Promise.all(
    guests.map((guest, n) => follow(n % 2 ? doomed : survivor, bill, guest)),
  );

  const acknowledged = await rush(doomed, claims, 30, () => doomed.stop('SIGKILL'));
  for (const { key, send } of claims.slice(0, 10)) {
    expect((await send(survivor)).status).toBe(200);
    acknowledged.push(key);
  }
  for (const client of clients) client.server = survivor;

  await expectInStep(clients, bill);
  expect(await storedKeys(survivor)).toEqual(expect.arrayContaining(acknowledged));
});

test('a change past the size of a notification reaches the other server’s guests', async () => {
  const [first, second] = await startPair();
  const { bill, guests } = await seedFeast(first, 1);
  const client = await follow(second, bill, guests[0]);
  // Under 8,000 characters, and over 8,000 bytes.
  const items = Array.from({ length: 35 }, (_, n) => ({
    id: `i${n}`,
    name: '寿'.repeat(80),
    quantity: 1,
    priceCents: 1,
  }));
  const contents = { items, taxCents: 0, tipCents: 0, tipMode: 'even' };
  const { body } = await bill.call(bill.host, 'PUT', '/contents', contents);

  await expectInStep([client], bill);
  expect(client.heard).toContainEqual({
    version: body.version,
    events: [{ type: 'bill.changed' }],
  });
});
