import type { Kysely } from 'kysely';

export async function markLeftovers({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .alterTable('claims')
    .addColumn('leftover', 'smallint', (column) => column.notNull().defaultTo(0))
    .execute();
}
