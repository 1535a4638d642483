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
      if (body) expect(reply.json()).toMatchObject(body);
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

  test('drops the deleted user’s claims at unlock', async () => {
    const before = (await server.call(host, 'GET', bills.locked)).body;
    const { id } = before.participants.find(({ withdrawn }) => withdrawn);
    await server.call(host, 'PUT', `${bills.locked}/status`, { status: 'open' });
    const { claims } = (await server.call(host, 'GET', bills.locked)).body;
    expect(claims).toEqual(before.claims.filter(({ participantId }) => participantId !== id));
    expect(claims).toHaveLength(before.claims.length - 1);
  });
});
