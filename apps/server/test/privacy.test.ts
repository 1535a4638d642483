import { expect, test } from 'vitest';
import { hashToken } from '../src/secrets';
import { eventually, listen, seedBill, startServer } from './support';

test('the claims that a locked bill keeps of a deleted user say nothing of who it was', async () => {
  const server = await startServer();
  const leaver = await server.signIn('Leopold');
  await server.call(leaver, 'PATCH', '/me', { defaultPayHandle: '@leo-pays' });
  const bills = [await seedBill(server), await seedBill(server)];
  for (const bill of bills) {
    const { id } = await bill.join(undefined, leaver);
    await bill.call(leaver, 'PUT', `/items/a/claims/${id}`, {});
    await bill.call(bill.host, 'PUT', '/status', { status: 'locked' });
    await bill.call(bill.host, 'PUT', `/participants/${id}/paid`, { paid: true });
  }
  const { messages } = await listen(server, bills[0]);

  await server.call(leaver, 'DELETE', '/me');
  await eventually(() => expect(messages.flatMap(({ events }) => events)).not.toEqual([]));
  const [first, second] = [await bills[0].read(null), await bills[1].read()];

  // A field added to these must be weighed against docs/privacy.md.
  const entry = first.participants[1];
  expect(entry).toEqual({
    id: expect.any(String),
    displayName: 'Deleted user',
    isHost: false,
    payerId: null,
    treated: false,
    vacant: false,
    withdrawn: true,
    joinedAt: expect.any(String),
    paid: true,
    paidAt: expect.any(String),
    paidCents: 2600,
  });
  expect(first.claims).toEqual([{ itemId: 'a', participantId: entry.id, portions: null }]);
  expect(second.participants[1].id).not.toBe(entry.id);

  const shown = JSON.stringify([first, second, messages]);
  for (const trace of ['Leopold', '@leo-pays', leaver.user.id, hashToken(leaver.token)]) {
    expect(shown).not.toContain(trace);
  }
});
