import { randomUUID } from 'node:crypto';
import type { User } from '@receipt-splitting/core';
import { Outage } from '../db/outage';
import type { Db } from '../db/tables';
import { signInRequired } from '../http/errors';
import { hashToken, newSessionToken } from '../secrets';
import type { AppleGrant } from './apple';

const DAY_MS = 24 * 60 * 60_000;
const SESSION_IDLE_DAYS = 90;

const USER_COLUMNS = [
  'id',
  'provider',
  'display_name as displayName',
  'default_pay_handle as defaultPayHandle',
] as const;

export interface Identity {
  provider: User['provider'];
  subject: string;
  displayName: string;
  appleGrant?: AppleGrant;
}

export interface Session {
  token: string;
  user: User;
}

const daysAgo = (days: number): string => new Date(Date.now() - days * DAY_MS).toISOString();

const accountDeleted = (): Error => signInRequired('This account has been deleted');

/** Keeps the account from being deleted until the transaction ends. Refuses if it already is. */
export function holdUser(trx: Db, userId: string): Promise<User> {
  return trx
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .forKeyShare()
    .executeTakeFirstOrThrow(accountDeleted);
}

/** Finds or creates the account, and gives its id. A subject is unique only within its provider. */
export async function createUser(db: Db, identity: Identity): Promise<string> {
  const grant = {
    apple_client_id: identity.appleGrant?.clientId ?? null,
    apple_refresh_token: identity.appleGrant?.refreshToken ?? null,
  };
  const { id } = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      provider: identity.provider,
      auth_subject: identity.subject,
      display_name: identity.displayName,
      created_at: daysAgo(0),
      ...grant,
    })
    .onConflict((conflict) => conflict.columns(['provider', 'auth_subject']).doUpdateSet(grant))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function openSession(db: Db, userId: string): Promise<Session> {
  if (!db.isTransaction) return db.transaction().execute((trx) => openSession(trx, userId));
  const user = await holdUser(db, userId);
  const token = newSessionToken();
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('used_at', '<', daysAgo(SESSION_IDLE_DAYS))
    .execute();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, used_at: daysAgo(0) })
    .execute();
  return { token, user };
}

export function startSession(db: Db, identity: Identity): Promise<Session> {
  return db.transaction().execute(async (trx) => openSession(trx, await createUser(trx, identity)));
}

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

/** A session lapses when long unused. Its use is recorded at most once a day. */
export async function userOfSession(db: Db, tokenHash: string): Promise<User | undefined> {
  const found = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select([...USER_COLUMNS, 'used_at as usedAt'])
    .where('token_hash', '=', tokenHash)
    .where('used_at', '>', daysAgo(SESSION_IDLE_DAYS))
    .executeTakeFirst();
  if (!found) return undefined;
  const { usedAt, ...user } = found;
  if (usedAt < daysAgo(1)) {
    await db
      .updateTable('sessions')
      .set({ used_at: daysAgo(0) })
      .where('token_hash', '=', tokenHash)
      .execute()
      .catch((error: unknown) => {
        // A full disk must not keep a member from reading.
        if (!(error instanceof Outage)) throw error;
      });
  }
  return user;
}

export async function appleGrantOf(db: Db, userId: string): Promise<AppleGrant | undefined> {
  return db
    .selectFrom('users')
    .select(['apple_client_id as clientId', 'apple_refresh_token as refreshToken'])
    .where('id', '=', userId)
    .where('apple_refresh_token', 'is not', null)
    .$castTo<AppleGrant>()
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
    .executeTakeFirstOrThrow(accountDeleted);
}
