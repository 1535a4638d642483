import { inBatches } from '../db/batches';
import type { Db } from '../db/tables';
import { readHolders } from './holders';
import { billFromRow, claimFromRow, itemFromRow, participantFromRow } from './rows';
import type { Revision, StoredBill } from './stored';

/** The current version of each of these bills that exists. */
export async function readVersions(db: Db, shareCodes: string[]): Promise<Map<string, number>> {
  const versions = new Map<string, number>();
  for (const batch of inBatches(shareCodes)) {
    const rows = await db
      .selectFrom('bills')
      .select(['share_code', 'version'])
      .where('share_code', 'in', batch)
      .execute();
    for (const row of rows) versions.set(row.share_code, row.version);
  }
  return versions;
}

function revisionOf(db: Db, shareCode: string) {
  return db.selectFrom('bills').select(['version', 'stamp']).where('share_code', '=', shareCode);
}

export function readRevision(db: Db, shareCode: string): Promise<Revision | undefined> {
  return revisionOf(db, shareCode).executeTakeFirst();
}

/** Holds the bill's row until the transaction ends. */
export function lockBill(trx: Db, shareCode: string): Promise<Revision | undefined> {
  return revisionOf(trx, shareCode).forUpdate().executeTakeFirst();
}

/** Until the transaction ends, the user gains no bill, entry or photo by any other. */
export async function lockUser(trx: Db, userId: string): Promise<void> {
  await trx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
}

/** Reads a whole bill as of one moment. It takes no lock and writes nothing. */
export function readSnapshot(db: Db, shareCode: string): Promise<StoredBill | undefined> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((trx) => readBill(trx, shareCode));
}

/** Reads a whole bill. The caller holds its lock or a snapshot, so the queries agree. */
export async function readBill(trx: Db, shareCode: string): Promise<StoredBill | undefined> {
  const row = await trx
    .selectFrom('bills')
    .selectAll()
    .where('share_code', '=', shareCode)
    .executeTakeFirst();
  if (!row) return undefined;
  const items = await trx
    .selectFrom('items')
    .selectAll()
    .where('bill_id', '=', row.id)
    .orderBy('position')
    .execute();
  const people = await trx
    .selectFrom('participants')
    .selectAll()
    .where('bill_id', '=', row.id)
    .orderBy('added_in_version')
    .orderBy('ordinal')
    .execute();
  const claims = await trx
    .selectFrom('claims')
    .select(['item_id', 'participant_id', 'portions'])
    .where('bill_id', '=', row.id)
    .orderBy('added_in_version')
    .orderBy('ordinal')
    .execute();

  return {
    bill: {
      ...billFromRow(row),
      items: items.map(itemFromRow),
      participants: people.map(participantFromRow),
      claims: claims.map(claimFromRow),
    },
    stamp: row.stamp,
    ...(await readHolders(trx, row.id, people)),
  };
}
