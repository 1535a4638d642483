import { randomUUID } from 'node:crypto';
import type { User } from '@receipt-splitting/core';
import { Outage } from '../db/outage';
import type { Db } from '../db/tables';
import { hashToken, newSessionToken } from '../secrets';
import type { AppleGrant } from './apple';
import { updateDrafts } from './drafts';
import { unauthorized } from './refusals';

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

const accountDeleted = (): Error => unauthorized('accountDeleted');

/** A session last used before this time has lapsed. */
export const idleSince = (): string => daysAgo(SESSION_IDLE_DAYS);

/** Keeps the account from being deleted until the transaction ends. Refuses if it already is. */
export function holdUser(trx: Db, userId: string): Promise<User> {
  return trx
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .forKeyShare()
    .executeTakeFirstOrThrow(accountDeleted);
}

/**
 * Finds or creates the account, and gives its id. A subject is unique only within its provider.
 * `admit` is called for a new account, and refuses it by throwing, which undoes the transaction.
 */
export async function createUser(
  trx: Db,
  identity: Identity,
  admit: () => void,
  newId: string = randomUUID(),
): Promise<string> {
  const grant = {
    apple_client_id: identity.appleGrant?.clientId ?? null,
    apple_refresh_token: identity.appleGrant?.refreshToken ?? null,
  };
  const { id } = await trx
    .insertInto('users')
    .values({
      id: newId,
      provider: identity.provider,
      auth_subject: identity.subject,
      display_name: identity.displayName,
      created_at: daysAgo(0),
      ...grant,
    })
    .onConflict((conflict) => conflict.columns(['provider', 'auth_subject']).doUpdateSet(grant))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (id === newId) admit();
  return id;
}

export async function openSession(db: Db, userId: string): Promise<Session> {
  if (!db.isTransaction) return db.transaction().execute((trx) => openSession(trx, userId));
  const user = await holdUser(db, userId);
  const token = newSessionToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, used_at: daysAgo(0) })
    .execute();
  return { token, user };
}

export function startSession(db: Db, identity: Identity, admit: () => void): Promise<Session> {
  return db
    .transaction()
    .execute(async (trx) => openSession(trx, await createUser(trx, identity, admit)));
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
    .where('used_at', '>', idleSince())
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

export function changeUser(
  db: Db,
  userId: string,
  changes: Partial<Pick<User, 'displayName' | 'defaultPayHandle'>>,
): Promise<User> {
  return db.transaction().execute(async (trx) => {
    const before = await trx
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow(accountDeleted);
    const { displayName = before.displayName, defaultPayHandle = before.defaultPayHandle } =
      changes;
    if (displayName === before.displayName && defaultPayHandle === before.defaultPayHandle)
      return before;
    const after = { ...before, displayName, defaultPayHandle };
    await trx
      .updateTable('users')
      .set({ display_name: displayName, default_pay_handle: defaultPayHandle })
      .where('id', '=', userId)
      .execute();
    await updateDrafts(trx, before, after);
    return after;
  });
}
