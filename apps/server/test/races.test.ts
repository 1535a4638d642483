import { expect, test } from 'vitest';
import { runSql, seedBill, startServer, storedRows } from './support';

const ROUNDS = 15;
const statuses = (answers) => answers.map(({ status }) => status);

test('first sign-ins at once make one account', async () => {
  const server = await startServer();
  const sessions = await Promise.all(Array.from({ length: 12 }, () => server.signIn('Hana')));
  expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
});

test('repeats of POST /bills at once make one bill', async () => {
  const server = await startServer();
  const host = await server.signIn('Hana');
  const details = { id: 'one', title: 'Lunch', currency: 'USD' };
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => server.call(host, 'POST', '/bills', details)),
  );
  expect(statuses(answers)).toEqual(Array(12).fill(200));
  expect(new Set(answers.map(({ body }) => body.shareCode)).size).toBe(1);
});

test('what a user does while their account is deleted is undone or refused', async () => {
  const server = await startServer();
  const bill = await seedBill(server);
  for (let round = 0; round < ROUNDS; round += 1) {
    const leaver = await server.signIn(`Leaver ${round}`);
    const calls = [
      () => bill.call(leaver, 'PUT', '/membership', {}),
      () =>
        server.call(leaver, 'POST', '/bills', {
          id: `b${round}`,
          title: 'Leaver',
          currency: 'USD',
        }),
      () => server.call(leaver, 'PATCH', '/me', { displayName: 'Leaver' }),
      () => server.call(leaver, 'POST', '/passkey-options', {}),
    ];
    const deletion = server.call(leaver, 'DELETE', '/me');
    await new Promise((resolve) => setTimeout(resolve, round % 5));
    const answers = await Promise.all(calls.map((call) => call()));
    expect((await deletion).status).toBe(204);
    for (const status of statuses(answers)) expect([200, 401]).toContain(status);
  }
  const rows = await storedRows(server);
  expect(JSON.stringify([rows, await bill.read()])).not.toContain('Leaver');
});

test('two people on each other’s bills delete their accounts at once, amid claims', async () => {
  const server = await startServer();
  for (let round = 0; round < ROUNDS; round += 1) {
    const people = [await server.signIn('Ana'), await server.signIn('Sam')];
    const claims = [];
    for (const [n, host] of people.entries()) {
      const bill = await seedBill(server, { host });
      await bill.join(undefined, people[1 - n]);
      const guest = await bill.join('Kim');
      claims.push(() => bill.call(guest, 'PUT', `/items/a/claims/${guest.id}`, {}));
    }
    const deletions = Promise.all(people.map((who) => server.call(who, 'DELETE', '/me')));
    const answers = await Promise.all(claims.map((claim) => claim()));
    expect(statuses(await deletions)).toEqual([204, 204]);
    for (const status of statuses(answers)) expect([200, 404]).toContain(status);
  }
  expect(await storedRows(server)).toMatchObject({ users: [], bills: [], claims: [] });
});

test('bills made in one millisecond are each listed once, whatever the collation', async () => {
  const server = await startServer();
  const host = await server.signIn('Hana');
  const codes = [];
  while (codes.length < 12) codes.push((await seedBill(server, { host, draft: true })).shareCode);
  await runSql(server, "update bills set created_at = '2027-01-01T00:00:00.000Z'");

  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await server.call(host, 'GET', `/bills?limit=2${cursor}`);
    listed.push(...body.bills.map(({ shareCode }) => shareCode));
    cursor = body.nextCursor && `&cursor=${body.nextCursor}`;
  }
  expect(listed.sort()).toEqual(codes.sort());
});
