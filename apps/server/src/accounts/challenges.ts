import type { Db } from '../db/tables';
import { hashToken, newSessionToken } from '../secrets';
import { signInFailed } from './refusals';
import { holdUser } from './store';

const LIFETIME_MS = 10 * 60_000;

/** Whom a passkey under construction is for: an account, or a new one with this id and name. */
export interface Purpose {
  user_id: string | null;
  new_user_id: string | null;
  display_name: string | null;
}

/** A random value that is good for one sign-in or one new passkey. */
export async function issueChallenge(db: Db, purpose?: Purpose): Promise<string> {
  const challenge = newSessionToken();
  const expires_at = new Date(Date.now() + LIFETIME_MS).toISOString();
  await db.transaction().execute(async (trx) => {
    if (purpose?.user_id) await holdUser(trx, purpose.user_id);
    await trx
      .insertInto('challenges')
      .values({ hash: hashToken(challenge), expires_at, ...purpose })
      .execute();
  });
  return challenge;
}

/** Uses the challenge up, whatever becomes of the attempt. */
export function spendChallenge(db: Db, challenge: string): Promise<Purpose> {
  return db
    .deleteFrom('challenges')
    .where('hash', '=', hashToken(challenge))
    .where('expires_at', '>', new Date().toISOString())
    .returning(['user_id', 'new_user_id', 'display_name'])
    .executeTakeFirstOrThrow(() => signInFailed());
}

/**
 * Remembers a provider's token until it expires, and refuses it the second time, unless the same
 * `deviceKey` comes with it: Android gives an app the same Google token for an hour.
 */
export async function spendIdToken(
  db: Db,
  { idToken, deviceKey }: { idToken: string; deviceKey?: string },
  expires: Date,
): Promise<void> {
  // One signature has several spellings, so only the signed part identifies a token.
  const hash = hashToken(idToken.slice(0, idToken.lastIndexOf('.')));
  const device_hash = deviceKey ? hashToken(deviceKey) : null;
  await db
    .insertInto('spent_tokens')
    .values({ hash, device_hash, expires_at: expires.toISOString() })
    .onConflict((conflict) =>
      conflict
        .column('hash')
        .doUpdateSet({ device_hash })
        .whereRef('spent_tokens.device_hash', '=', 'excluded.device_hash'),
    )
    .returning('hash')
    .executeTakeFirstOrThrow(() => signInFailed());
}
