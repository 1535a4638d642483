import type { Kysely } from 'kysely';
import { ownedBy, required } from './columns';

export async function createPhotos({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('photos')
    .addColumn('bill_id', 'text', (column) => ownedBy('bills.id')(column).primaryKey())
    .addColumn('jpeg', 'bytea', required)
    .execute();
}
