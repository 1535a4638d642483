import type { Kysely } from 'kysely';
import { ownedBy, required } from './columns';

interface Row {
  [column: string]: string | number | null;
}
type Db = Kysely<Record<'bills' | 'items' | 'participants' | 'claims', Row>>;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/**
 * A claim marked `leftover` paid for its count and an equal part of its item's other units. Beside
 * counts, it becomes the weight that it came to, which gives the same cents. Without any, it is a
 * plain claim already.
 */
async function weighLeftovers(db: Db): Promise<void> {
  const items = await db
    .selectFrom('claims')
    .innerJoin('items', (join) =>
      join.onRef('items.bill_id', '=', 'claims.bill_id').onRef('items.id', '=', 'claims.item_id'),
    )
    .select(['items.bill_id', 'items.id', 'items.quantity'])
    .where('claims.leftover', '=', 1)
    .where('claims.portions', 'is not', null)
    .distinct()
    .execute();
  for (const item of items) {
    const onItem = { bill_id: item.bill_id, item_id: item.id };
    const claims = await db
      .selectFrom('claims')
      .select(['participant_id', 'portions', 'leftover'])
      .where((eb) => eb.and(onItem))
      .execute();
    const sharers = claims.filter((claim) => claim.leftover || claim.portions === null);
    const unitsLeft = claims.reduce(
      (left, claim) => left - Number(claim.portions),
      Number(item.quantity),
    );
    const divisor = gcd(sharers.length, unitsLeft);
    for (const claim of claims) {
      const weight =
        Number(claim.portions) * sharers.length + (sharers.includes(claim) ? unitsLeft : 0);
      await db
        .updateTable('claims')
        .set({ portions: weight / divisor })
        .where((eb) => eb.and({ ...onItem, participant_id: claim.participant_id }))
        .execute();
    }
  }
}

/** Stores what the host decided beside the claims, and what became of entries that went. */
export async function storeDecisions(db: Db): Promise<void> {
  const { schema } = db;
  const addFlag = (table: string, name: string): Promise<void> =>
    schema
      .alterTable(table)
      .addColumn(name, 'smallint', (column) => column.notNull().defaultTo(0))
      .execute();

  await weighLeftovers(db);
  await schema.alterTable('claims').dropColumn('leftover').execute();

  await addFlag('bills', 'split_unclaimed');
  await addFlag('bills', 'joining_closed');
  await schema
    .alterTable('bills')
    .addColumn('adjustments', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
  await schema.alterTable('bills').addColumn('summary', 'text').execute();
  for (const column of ['total_cents', 'paid_count', 'payer_count']) {
    await schema.alterTable('bills').dropColumn(column).execute();
  }

  await addFlag('participants', 'treated');
  await addFlag('participants', 'vacant');
  await schema.alterTable('participants').addColumn('payer_id', 'text').execute();
  await db
    .updateTable('participants')
    .set({ vacant: 1 })
    .where('user_id', 'is', null)
    .where('guest_token_hash', 'is', null)
    .where('withdrawn', '=', 0)
    .execute();

  await schema
    .createTable('departures')
    .addColumn('bill_id', 'text', ownedBy('bills.id'))
    .addColumn('owner', 'text', required)
    .addColumn('user_id', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('kind', 'text', required)
    .addColumn('heir_id', 'text')
    .addColumn('carries_on', 'smallint', required)
    .addColumn('version', 'integer', required)
    .addPrimaryKeyConstraint('departures_key', ['bill_id', 'owner'])
    .execute();
  await schema.createIndex('departures_by_user').on('departures').column('user_id').execute();
}
