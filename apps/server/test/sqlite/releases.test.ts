import { createHash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { assertion } from '../authenticator';
import { startServer, tempDir } from '../support';

// Each database was written by `releases/record.ts`. A recording never changes: if one fails here,
// the release in hand would lose someone's data.
const FOLDER = join(import.meta.dirname, 'releases');
const RELEASES = readdirSync(FOLDER).flatMap((name) => /^(.*)\.sqlite$/.exec(name)?.[1] ?? []);

/** A recorded answer, but for what the changelog says has changed. */
function carriedOver(body, answers) {
  const recorded = (shareCode) => answers.find((a) => a.body?.shareCode === shareCode).body;
  // Before 0.3.0, a list could keep counting someone who had come to owe more than they paid.
  const paidInFull = ({ participants, shares }) =>
    participants.filter((p, seat) => p.paid && p.paidCents >= shares[seat].totalCents).length;
  if (body.bills?.some((row) => !('settled' in row))) {
    const recount = (row) => row.paidCount && paidInFull(recorded(row.shareCode));
    return { ...body, bills: body.bills.map((row) => ({ ...row, paidCount: recount(row) })) };
  }
  // What a lock had split is now ordinary claims, which come to the same shares.
  const unmarked = ({ leftover, ...claim }) =>
    leftover ? { itemId: claim.itemId, participantId: claim.participantId } : claim;
  return body.claims ? { ...body, claims: body.claims.map(unmarked) } : body;
}

describe.each(RELEASES)('the database of release %s', (release) => {
  const { recordedAt, callers, passkey, bills, answers } = JSON.parse(
    readFileSync(join(FOLDER, `${release}.json`), 'utf8'),
  );
  const [host, guest] = [{ headers: callers.host }, { headers: callers.guest }];
  let server;

  beforeEach(async () => {
    // Sessions lapse, so every run takes place on the day of the recording.
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(recordedAt) });
    const dataDir = tempDir();
    copyFileSync(join(FOLDER, `${release}.sqlite`), join(dataDir, 'bills.sqlite'));
    server = await startServer({ DATA_DIR: dataDir, DATABASE_URL: '' });
    return () => vi.useRealTimers();
  });

  test('gives every answer that it gave then', async () => {
    for (const { caller, path, status, body, sha256 } of answers) {
      const reply = await server.app.inject({ url: `/api${path}`, headers: callers[caller] });
      expect(reply.statusCode, `${caller} ${path}`).toBe(status);
      // A later release may add fields.
      if (body) expect(reply.json()).toMatchObject(carriedOver(body, answers));
      else expect(createHash('sha256').update(reply.rawPayload).digest('hex')).toBe(sha256);
    }
  });

  test('signs its passkey in', async () => {
    const { challenge } = (await server.call(null, 'POST', '/challenges')).body;
    const session = await server.call(null, 'POST', '/sessions', assertion(passkey, challenge));
    const me = answers.find(({ caller, path }) => caller === 'member' && path === '/me');
    expect(session.body.user).toMatchObject(me.body);
  });

  test('takes a new claim after the stored ones', async () => {
    const before = (await server.call(guest, 'GET', bills.open)).body;
    await server.call(guest, 'PUT', `${bills.open}/items/c/claims/${before.viewerId}`, {});
    expect((await server.call(guest, 'GET', bills.open)).body).toMatchObject({
      version: before.version + 1,
      claims: [...before.claims, { itemId: 'c', participantId: before.viewerId }],
    });
  });

  test('moves no amount at unlock', async () => {
    const { shares, unassigned } = (await server.call(host, 'GET', bills.locked)).body;
    await server.call(host, 'PUT', `${bills.locked}/status`, { status: 'open' });
    const { body } = await server.call(host, 'GET', bills.locked);
    expect(body).toMatchObject({ status: 'open', shares, unassigned });
  });
});
