// A signed-in device shows a code, and another asks with it. The code alone opens nothing: the
// first device must then enter the number that the asking one shows.
import { randomInt } from 'node:crypto';
import type { Db } from '../db/tables';
import { Refused } from '../http/errors';
import { hashToken } from '../secrets';
import { invalid, signInFailed, unauthorized } from './refusals';
import { holdUser, openSession, type Session } from './store';

/** Crockford's base 32, which leaves out the letters that look like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LIFETIME_MS = 5 * 60_000;

export const CODE_STATES = ['none', 'shown', 'asked', 'approved'] as const;

/** `secret` is made by the asking device. The first one to arrive has the code to itself. */
export interface Asker {
  code: string;
  secret: string;
}

export interface SignInRequest {
  displayName: string;
  checkNumber: string;
  approved: boolean;
}

const now = (): string => new Date().toISOString();
const unknownCode = (): Refused => signInFailed('signInCodeUnknown');
const randomText = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

function hashCode(typed: string): string {
  const letters = typed.normalize('NFKC').toUpperCase();
  return hashToken(letters.replace(/O/g, '0').replace(/[IL]/g, '1').replace(/\W/g, ''));
}

export async function withdrawCode(db: Db, sessionHash: string): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('session_hash', '=', sessionHash).execute();
}

/** A session has one code at a time, which ends with it. */
export async function issueCode(db: Db, sessionHash: string): Promise<string> {
  const code = `${randomText(ALPHABET, 5)}-${randomText(ALPHABET, 5)}`;
  const fresh = {
    code_hash: hashCode(code),
    check_number: randomText('0123456789', 3),
    asker_hash: null,
    approved: 0,
    expires_at: new Date(Date.now() + LIFETIME_MS).toISOString(),
  };
  await db.transaction().execute(async (trx) => {
    await trx
      .selectFrom('sessions')
      .select('token_hash')
      .where('token_hash', '=', sessionHash)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => unauthorized('sessionEnded'));
    await trx
      .insertInto('sign_in_codes')
      .values({ session_hash: sessionHash, ...fresh })
      .onConflict((conflict) => conflict.column('session_hash').doUpdateSet(fresh))
      .execute();
  });
  return code;
}

export async function stateOfCode(
  db: Db,
  sessionHash: string,
): Promise<(typeof CODE_STATES)[number]> {
  const row = await db
    .selectFrom('sign_in_codes')
    .select(['asker_hash', 'approved'])
    .where('session_hash', '=', sessionHash)
    .where('expires_at', '>', now())
    .executeTakeFirst();
  if (!row) return 'none';
  if (row.approved) return 'approved';
  return row.asker_hash ? 'asked' : 'shown';
}

export async function approveCode(db: Db, sessionHash: string, checkNumber: string): Promise<void> {
  await db
    .updateTable('sign_in_codes')
    .set({ approved: 1 })
    .where('session_hash', '=', sessionHash)
    .where('asker_hash', 'is not', null)
    .where('check_number', '=', checkNumber)
    .where('expires_at', '>', now())
    .returning('approved')
    .executeTakeFirstOrThrow(() => invalid('checkNumber', 'checkNumberWrong'));
}

function requestOf(db: Db, { code, secret }: Asker) {
  return db
    .selectFrom('sign_in_codes')
    .innerJoin('sessions', 'sessions.token_hash', 'session_hash')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['users.id', 'display_name as displayName', 'check_number as checkNumber', 'approved'])
    .where('code_hash', '=', hashCode(code))
    .where('asker_hash', '=', hashToken(secret))
    .where('expires_at', '>', now())
    .executeTakeFirstOrThrow(unknownCode);
}

/** Safe to repeat, which is how the asking device learns that it was approved. */
export async function askWithCode(db: Db, asker: Asker): Promise<SignInRequest> {
  await db
    .updateTable('sign_in_codes')
    .set({ asker_hash: hashToken(asker.secret) })
    .where('code_hash', '=', hashCode(asker.code))
    .where('asker_hash', 'is', null)
    .execute();
  const { displayName, checkNumber, approved } = await requestOf(db, asker);
  return { displayName, checkNumber, approved: approved === 1 };
}

export function signInWithCode(db: Db, asker: Asker): Promise<Session> {
  return db.transaction().execute(async (trx) => {
    const { id, approved } = await requestOf(trx, asker);
    if (!approved) throw signInFailed('signInCodeUnapproved');
    await holdUser(trx, id);
    await trx
      .deleteFrom('sign_in_codes')
      .where('code_hash', '=', hashCode(asker.code))
      .returning('approved')
      .executeTakeFirstOrThrow(unknownCode);
    return openSession(trx, id);
  });
}
