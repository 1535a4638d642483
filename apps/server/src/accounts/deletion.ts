// What outlasts an account. It is noted before the deletion, and holds once `user_id` has emptied.
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../db/tables';
import { revokeAppleGrant } from './apple';
import type { AppleSettings } from '../providerSettings';
import { ProviderFault } from './refusals';
import { holdUser } from './store';

/** Notes the account's sessions, so that its devices can be told, and the token to revoke at Apple. */
export function prepareDeletion(db: Db, userId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await holdUser(trx, userId);
    await trx
      .insertInto('deleted_sessions')
      .columns(['token_hash', 'user_id', 'used_at'])
      .expression(
        trx
          .selectFrom('sessions')
          .select(['token_hash', 'user_id', 'used_at'])
          .where('user_id', '=', userId),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto('apple_revocations')
      .columns(['refresh_token', 'client_id', 'user_id'])
      .expression(
        trx
          .selectFrom('users')
          .select(['apple_refresh_token', 'apple_client_id', 'id'])
          .where('id', '=', userId)
          .where('apple_refresh_token', 'is not', null),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function endedByDeletion(db: Db, tokenHash: string): Promise<boolean> {
  const found = await db
    .selectFrom('deleted_sessions')
    .select('token_hash')
    .where('token_hash', '=', tokenHash)
    .where('user_id', 'is', null)
    .executeTakeFirst();
  return found !== undefined;
}

/** A token stays in the queue until Apple has said that it is dead. */
export async function revokeDeletedGrants(
  db: Db,
  apple: AppleSettings,
  log: FastifyBaseLogger,
): Promise<void> {
  const grants = await db
    .selectFrom('apple_revocations')
    .select(['client_id as clientId', 'refresh_token as refreshToken'])
    .where('user_id', 'is', null)
    .execute();
  for (const grant of grants) {
    try {
      await revokeAppleGrant(apple, grant);
    } catch (error) {
      if (!(error instanceof ProviderFault)) throw error;
      log.warn(`A deleted account's access will be revoked later. ${error.detail}`);
      if (error.problem.code === 'provider_unreachable') return;
      continue;
    }
    await db
      .deleteFrom('apple_revocations')
      .where('refresh_token', '=', grant.refreshToken)
      .execute();
  }
}
