import { randomUUID } from 'node:crypto';
import type { User } from '@receipt-splitting/core';
import type { Db } from '../db/tables';
import { hashToken, newSessionToken } from '../secrets';

const USER_COLUMNS = [
  'id',
  'provider',
  'display_name as displayName',
  'default_pay_handle as defaultPayHandle',
] as const;

export interface Identity {
  provider: string;
  subject: string;
  displayName: string;
}

/** Finds or creates the account. A subject is unique only within its provider. */
export function startSession(db: Db, identity: Identity): Promise<{ token: string; user: User }> {
  const now = new Date().toISOString();
  const token = newSessionToken();
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('users')
      .values({
        id: randomUUID(),
        provider: identity.provider,
        auth_subject: identity.subject,
        display_name: identity.displayName,
        created_at: now,
      })
      .onConflict((conflict) => conflict.columns(['provider', 'auth_subject']).doNothing())
      .execute();
    const user = await trx
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where('provider', '=', identity.provider)
      .where('auth_subject', '=', identity.subject)
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('sessions')
      .values({ token_hash: hashToken(token), user_id: user.id, created_at: now })
      .execute();
    return { token, user };
  });
}

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export function userOfSession(db: Db, tokenHash: string): Promise<User | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(USER_COLUMNS)
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
}

export async function changeUser(
  db: Db,
  user: User,
  changes: Partial<Pick<User, 'displayName' | 'defaultPayHandle'>>,
): Promise<User> {
  if (changes.displayName === undefined && changes.defaultPayHandle === undefined) return user;
  return db
    .updateTable('users')
    .set({ display_name: changes.displayName, default_pay_handle: changes.defaultPayHandle })
    .where('id', '=', user.id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}
