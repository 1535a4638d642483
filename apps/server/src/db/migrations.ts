import {
  DEFAULT_MIGRATION_TABLE,
  Migrator,
  type ColumnDefinitionBuilder,
  type Kysely,
  type Migration,
} from 'kysely';
import type { Db } from './tables';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const ownedBy = (owner: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(owner).onDelete('cascade');

async function createAccounts({ schema }: Kysely<unknown>): Promise<void> {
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

async function createBills({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('bills')
    .addColumn('id', 'text', key)
    .addColumn('share_code', 'text', (column) => column.notNull().unique())
    .addColumn('host_user_id', 'text', ownedBy('users.id'))
    .addColumn('title', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('tax_cents', 'bigint', required)
    .addColumn('tip_cents', 'bigint', required)
    .addColumn('tip_mode', 'text', required)
    .addColumn('tip_percent', 'double precision')
    .addColumn('service_cents', 'bigint', required)
    .addColumn('discount_cents', 'bigint', required)
    .addColumn('receipt_total_cents', 'bigint')
    .addColumn('pay_handle', 'text')
    .addColumn('created_at', 'text', required)
    .addColumn('locked_at', 'text')
    .addColumn('version', 'integer', required)
    .addColumn('contents_version', 'integer', required)
    .addColumn('total_cents', 'bigint', required)
    .addColumn('paid_count', 'integer', required)
    .addColumn('payer_count', 'integer', required)
    .execute();
  await schema
    .createIndex('bills_by_host')
    .on('bills')
    .columns(['host_user_id', 'created_at', 'share_code'])
    .execute();
  await schema
    .createTable('items')
    .addColumn('bill_id', 'text', ownedBy('bills.id'))
    .addColumn('id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('quantity', 'integer', required)
    .addColumn('price_cents', 'bigint', required)
    .addColumn('shared', 'smallint', required)
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('items_key', ['bill_id', 'id'])
    .execute();
  await schema
    .createTable('participants')
    .addColumn('bill_id', 'text', ownedBy('bills.id'))
    .addColumn('id', 'text', required)
    .addColumn('user_id', 'text', (column) => column.references('users.id'))
    .addColumn('guest_token_hash', 'text')
    .addColumn('display_name', 'text', required)
    .addColumn('is_host', 'smallint', required)
    .addColumn('paid', 'smallint', required)
    .addColumn('paid_at', 'text')
    .addColumn('paid_cents', 'bigint')
    .addColumn('withdrawn', 'smallint', required)
    .addColumn('joined_at', 'text', required)
    .addColumn('added_in_version', 'integer', required)
    .addColumn('ordinal', 'integer', required)
    .addPrimaryKeyConstraint('participants_key', ['bill_id', 'id'])
    .addUniqueConstraint('participants_user', ['user_id', 'bill_id'])
    .addUniqueConstraint('participants_guest', ['bill_id', 'guest_token_hash'])
    .execute();
  await schema
    .createTable('claims')
    .addColumn('bill_id', 'text', required)
    .addColumn('item_id', 'text', required)
    .addColumn('participant_id', 'text', required)
    .addColumn('portions', 'integer')
    .addColumn('added_in_version', 'integer', required)
    .addColumn('ordinal', 'integer', required)
    .addPrimaryKeyConstraint('claims_key', ['bill_id', 'item_id', 'participant_id'])
    .addForeignKeyConstraint(
      'claims_item',
      ['bill_id', 'item_id'],
      'items',
      ['bill_id', 'id'],
      (link) => link.onDelete('cascade'),
    )
    .addForeignKeyConstraint(
      'claims_participant',
      ['bill_id', 'participant_id'],
      'participants',
      ['bill_id', 'id'],
      (link) => link.onDelete('cascade'),
    )
    .execute();
  await schema
    .createIndex('claims_by_participant')
    .on('claims')
    .columns(['bill_id', 'participant_id'])
    .execute();
}

async function createSignIns({ schema }: Kysely<unknown>): Promise<void> {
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

async function createPhotos({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('photos')
    .addColumn('bill_id', 'text', (column) => ownedBy('bills.id')(column).primaryKey())
    .addColumn('jpeg', 'bytea', required)
    .execute();
}

/** Lists the bills that a user joined without reading their entry on each bill that they host. */
async function indexJoinedBills({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex('participants_by_role')
    .on('participants')
    .columns(['user_id', 'is_host', 'bill_id'])
    .where('user_id', 'is not', null)
    .execute();
}

async function markLeftovers({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .alterTable('claims')
    .addColumn('leftover', 'smallint', (column) => column.notNull().defaultTo(0))
    .execute();
}

/** They run in name order. A released migration never changes: add another. */
const migrations: Record<string, Migration> = {
  '001-accounts': { up: createAccounts },
  '002-bills': { up: createBills },
  '003-sign-ins': { up: createSignIns },
  '004-photos': { up: createPhotos },
  '005-joined-bills': { up: indexJoinedBills },
  '006-leftovers': { up: markLeftovers },
};

/** Throws if the database has had a migration that this release does not know. It only reads. */
export async function refuseNewerDatabase(db: Db): Promise<void> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return;
  const unknown = await db
    .withTables<{ [DEFAULT_MIGRATION_TABLE]: { name: string } }>()
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select('name')
    .where('name', 'not in', Object.keys(migrations))
    .executeTakeFirst();
  if (!unknown) return;
  throw new Error(
    `This database is from a newer release of Receipt Splitting (it has migration ${unknown.name}), and was left as it is. Upgrade, or restore a backup made by this release.`,
  );
}

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
