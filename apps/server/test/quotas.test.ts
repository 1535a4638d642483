import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { noisyPhoto } from './noisyPhoto';
import { photoForm } from './routeTable';
import { seedBill, startServer } from './support';

// Stored, it takes about 0.4 MB.
const bytes = await noisyPhoto(800);
const upload = (bill, id) => bill.call(bill.host, 'POST', '/photos', photoForm({ id, bytes }));
const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

test('an account hosts no more bills than its quota, and deleting one makes room', async () => {
  const server = await startServer({ ACCOUNT_BILLS: '3' });
  const first = await seedBill(server);
  const create = (id = randomUUID(), host = first.host) =>
    server.call(host, 'POST', '/bills', { id, title: 'Lunch', currency: 'USD' });

  expect(await statusesOf([create(), create(), create(), create()])).toEqual([200, 200, 409, 409]);
  expect((await create()).body).toMatchObject({ code: 'over_quota', values: { limit: 3 } });
  expect((await create((await first.read()).id)).body.shareCode).toBe(first.shareCode);
  expect((await create(undefined, await server.signIn('Zelda'))).status).toBe(200);
  await first.call(first.host, 'DELETE', '');
  expect((await create()).status).toBe(200);
});

test('an account’s photos stay within its quota, across its bills', async () => {
  const server = await startServer({ ACCOUNT_PHOTO_MB: '1' });
  const bills = [await seedBill(server), await seedBill(server), await seedBill(server)];
  await upload(bills[0], 'a');
  expect(await statusesOf([upload(bills[1]), upload(bills[2])])).toEqual([200, 409]);
  expect((await upload(bills[0], 'b')).body).toMatchObject({
    code: 'over_quota',
    message: expect.stringContaining('1 MB'),
  });

  const [{ call, host }] = bills;
  expect((await upload(bills[0], 'a')).status).toBe(200);
  expect((await call(host, 'POST', '/photo', photoForm({ bytes }))).status).toBe(204);
  const other = await seedBill(server, { host: await server.signIn('Zelda') });
  expect((await upload(other)).status).toBe(200);
  await call(host, 'DELETE', '/photos/a');
  expect((await upload(bills[0], 'b')).status).toBe(200);
});

test('everyone’s photos stay within the server’s quota', async () => {
  const server = await startServer({ SERVER_PHOTO_MB: '1' });
  const answers = [];
  for (const name of ['Ana', 'Ben', 'Cy'])
    answers.push(await upload(await seedBill(server, { host: await server.signIn(name) })));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 507]);
  expect(answers[2].body.code).toBe('storage_full');
});
