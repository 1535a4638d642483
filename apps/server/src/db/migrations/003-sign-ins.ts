import type { Kysely } from 'kysely';
import { key, ownedBy, required } from './columns';

export async function createSignIns({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('passkeys')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('public_key', 'text', required)
    .addColumn('counter', 'bigint', required)
    .execute();
  await schema.createIndex('passkeys_by_user').on('passkeys').column('user_id').execute();
  await schema
    .createTable('challenges')
    .addColumn('hash', 'text', key)
    .addColumn('user_id', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('display_name', 'text')
    .addColumn('expires_at', 'text', required)
    .execute();
  await schema
    .createTable('spent_tokens')
    .addColumn('hash', 'text', key)
    .addColumn('expires_at', 'text', required)
    .execute();
}
