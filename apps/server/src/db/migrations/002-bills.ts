import type { Kysely } from 'kysely';
import { key, ownedBy, required } from './columns';

export async function createBills({ schema }: Kysely<unknown>): Promise<void> {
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
