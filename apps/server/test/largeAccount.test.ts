import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventually, listen, runSql, seedBill, startServer, storedRows } from './support';

test('other tables carry on while a large account is deleted, and all of it goes', async () => {
  const server = await startServer();
  const other = await seedBill(server, { host: await server.signIn('Zelda') });
  const own = await seedBill(server);
  const leaver = await other.join('Hana', own.host);
  const { messages } = await listen(server, own);
  for (let n = 0; n < 300; n += 1)
    await server.call(leaver, 'POST', '/bills', { id: randomUUID(), title: 'A', currency: 'USD' });
  const billsLeft = async () => Number((await runSql(server, 'select count(*) n from bills'))[0].n);

  let answer;
  void server.call(leaver, 'DELETE', '/me').then((given) => (answer = given));
  const seen = [];
  while (!answer) {
    expect((await other.call(other.host, 'PATCH', '', { title: randomUUID() })).status).toBe(200);
    seen.push(await billsLeft());
  }
  expect(answer.status).toBe(204);
  expect(seen.filter((count) => count > 1 && count < 302)).not.toEqual([]);

  expect(await billsLeft()).toBe(1);
  expect(JSON.stringify(await storedRows(server))).not.toMatch(RegExp(`${leaver.user.id}|Hana`));
  await eventually(() => expect(messages.at(-1).events).toEqual([{ type: 'bill.deleted' }]));
});
