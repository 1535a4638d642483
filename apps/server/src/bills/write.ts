import type { Bill, Claim } from '@receipt-splitting/core';
import { inBatches } from '../db/batches';
import type { Db } from '../db/tables';
import { changesById, claimChanges } from './changes';
import { billColumns, itemColumns, participantColumns } from './rows';

type Parts = Pick<Bill, 'items' | 'participants' | 'claims'>;

async function removeRows(
  trx: Db,
  table: 'items' | 'participants',
  billId: string,
  rows: { id: string }[],
): Promise<void> {
  for (const ids of inBatches(rows.map((row) => row.id))) {
    await trx.deleteFrom(table).where('bill_id', '=', billId).where('id', 'in', ids).execute();
  }
}

async function writeItems(trx: Db, before: Parts, bill: Bill): Promise<void> {
  const { removed, changed, added } = changesById(before.items, bill.items);
  await removeRows(trx, 'items', bill.id, removed);
  for (const item of changed) {
    await trx
      .updateTable('items')
      .set(itemColumns(item))
      .where('bill_id', '=', bill.id)
      .where('id', '=', item.id)
      .execute();
  }
  const rows = added.map((item) => ({ bill_id: bill.id, id: item.id, ...itemColumns(item) }));
  for (const batch of inBatches(rows)) await trx.insertInto('items').values(batch).execute();
}

async function writeParticipants(trx: Db, before: Parts, bill: Bill): Promise<void> {
  const { removed, changed, added } = changesById(before.participants, bill.participants);
  await removeRows(trx, 'participants', bill.id, removed);
  for (const person of changed) {
    await trx
      .updateTable('participants')
      .set(participantColumns(person))
      .where('bill_id', '=', bill.id)
      .where('id', '=', person.id)
      .execute();
  }
  const rows = added.map((person, ordinal) => ({
    bill_id: bill.id,
    id: person.id,
    added_in_version: bill.version,
    ordinal,
    ...participantColumns(person),
  }));
  for (const batch of inBatches(rows)) await trx.insertInto('participants').values(batch).execute();
}

function claimersByItem(claims: Claim[]): Map<string, string[]> {
  const claimers = new Map<string, string[]>();
  for (const { itemId, participantId } of claims) {
    claimers.set(itemId, [...(claimers.get(itemId) ?? []), participantId]);
  }
  return claimers;
}

async function writeClaims(trx: Db, before: Parts, bill: Bill): Promise<void> {
  const { removed, changed, added } = claimChanges(before.claims, bill.claims);
  for (const [itemId, participantIds] of claimersByItem(removed)) {
    await trx
      .deleteFrom('claims')
      .where('bill_id', '=', bill.id)
      .where('item_id', '=', itemId)
      .where('participant_id', 'in', participantIds)
      .execute();
  }
  for (const claim of changed) {
    await trx
      .updateTable('claims')
      .set({ portions: claim.portions })
      .where('bill_id', '=', bill.id)
      .where('item_id', '=', claim.itemId)
      .where('participant_id', '=', claim.participantId)
      .execute();
  }
  const rows = added.map((claim, ordinal) => ({
    bill_id: bill.id,
    item_id: claim.itemId,
    participant_id: claim.participantId,
    portions: claim.portions,
    added_in_version: bill.version,
    ordinal,
  }));
  for (const batch of inBatches(rows)) await trx.insertInto('claims').values(batch).execute();
}

async function writeParts(trx: Db, before: Parts, bill: Bill): Promise<void> {
  await writeItems(trx, before, bill);
  await writeParticipants(trx, before, bill);
  await writeClaims(trx, before, bill);
}

/** Stores the difference between two states of a bill, whatever command made it. */
export async function writeBill(trx: Db, before: Bill, after: Bill, stamp: string): Promise<void> {
  await trx
    .updateTable('bills')
    .set({ ...billColumns(after), stamp })
    .where('id', '=', after.id)
    .execute();
  await writeParts(trx, before, after);
}

/** Stores a new bill. Returns false, storing nothing, if its id is taken. */
export async function insertBill(trx: Db, bill: Bill, hostUserId: string): Promise<boolean> {
  const inserted = await trx
    .insertInto('bills')
    .values({
      id: bill.id,
      share_code: bill.shareCode,
      host_user_id: hostUserId,
      created_at: bill.createdAt,
      ...billColumns(bill),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) await writeParts(trx, { items: [], participants: [], claims: [] }, bill);
  return inserted !== undefined;
}

/** Items, participants and claims go with it. */
export async function eraseBill(trx: Db, billId: string): Promise<void> {
  await trx.deleteFrom('bills').where('id', '=', billId).execute();
}
