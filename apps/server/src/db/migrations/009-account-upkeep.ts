import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { key, required } from './columns';

/** Empties in the very transaction that deletes the account, which is what puts the row in force. */
const untilDeleted = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.references('users.id').onDelete('set null');

export async function createAccountUpkeep({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('challenges').addColumn('new_user_id', 'text').execute();
  await schema.alterTable('spent_tokens').addColumn('device_hash', 'text').execute();
  await schema
    .createTable('sign_in_codes')
    .addColumn('session_hash', 'text', (column) =>
      key(column).references('sessions.token_hash').onDelete('cascade'),
    )
    .addColumn('code_hash', 'text', (column) => required(column).unique())
    .addColumn('check_number', 'text', required)
    .addColumn('asker_hash', 'text')
    .addColumn('approved', 'integer', required)
    .addColumn('expires_at', 'text', required)
    .execute();
  await schema
    .createTable('deleted_sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', untilDeleted)
    .addColumn('used_at', 'text', required)
    .execute();
  await schema
    .createIndex('deleted_sessions_by_user')
    .on('deleted_sessions')
    .column('user_id')
    .execute();
  await schema
    .createTable('apple_revocations')
    .addColumn('refresh_token', 'text', key)
    .addColumn('client_id', 'text', required)
    .addColumn('user_id', 'text', untilDeleted)
    .execute();
}
