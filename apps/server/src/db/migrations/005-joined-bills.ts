import type { Kysely } from 'kysely';

/** Lists the bills that a user joined without reading their entry on each bill that they host. */
export async function indexJoinedBills({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex('participants_by_role')
    .on('participants')
    .columns(['user_id', 'is_host', 'bill_id'])
    .where('user_id', 'is not', null)
    .execute();
}
