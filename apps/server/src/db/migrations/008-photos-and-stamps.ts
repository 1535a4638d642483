import { sql, type Kysely } from 'kysely';
import { ownedBy, required } from './columns';

/** Each bill's one photo becomes the first of several. Neither engine changes a key in place. */
async function allowSeveralPhotos(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('photos').renameTo('single_photos').execute();
  await db.schema
    .createTable('photos')
    .addColumn('bill_id', 'text', ownedBy('bills.id'))
    .addColumn('id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('jpeg', 'bytea', required)
    .addPrimaryKeyConstraint('photos_key', ['bill_id', 'id'])
    .execute();
  await sql`insert into photos select bill_id, 'first', 0, jpeg from single_photos`.execute(db);
  await db.schema.dropTable('single_photos').execute();
}

export async function addPhotosAndStamps(db: Kysely<unknown>): Promise<void> {
  await allowSeveralPhotos(db);
  await db.schema
    .alterTable('bills')
    .addColumn('stamp', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
}
