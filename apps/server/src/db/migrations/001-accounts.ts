import type { Kysely } from 'kysely';
import { key, ownedBy, required } from './columns';

export async function createAccounts({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('provider', 'text', required)
    .addColumn('auth_subject', 'text', required)
    .addColumn('display_name', 'text', required)
    .addColumn('default_pay_handle', 'text')
    .addColumn('apple_client_id', 'text')
    .addColumn('apple_refresh_token', 'text')
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('users_subject', ['provider', 'auth_subject'])
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('used_at', 'text', required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();
}
