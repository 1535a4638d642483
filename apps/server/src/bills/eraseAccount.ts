import { applyEvents, withdrawal, type BillEvent } from '@receipt-splitting/core';
import type { Db } from '../db/tables';
import type { Publish } from '../live/rooms';
import { messageOf } from './billMessage';
import { stampAfter } from './cache';
import { writeWithdrawal } from './holders';
import { lockUser, readBill } from './read';
import { eraseBill, writeBill } from './write';

/** A step holds its bills and, on SQLite, the whole server. It ends at whichever comes first. */
const STEP = { bills: 50, ms: 25 };

async function withdraw(trx: Db, shareCode: string, userId: string): Promise<BillEvent[]> {
  const before = await readBill(trx, shareCode);
  const participantId = before?.owners.get(userId);
  // The host may have removed them while the lock was awaited.
  if (!before || !participantId) return [];
  const { bill } = before;
  const events = withdrawal(bill, participantId);
  const after = { ...applyEvents(bill, events), version: bill.version + 1 };
  await writeBill(trx, bill, after, stampAfter(before, events));
  await writeWithdrawal(trx, bill, participantId);
  return events;
}

/**
 * Deletes some of a user's own bills and withdraws them from some of other people's. With the last of
 * those, it deletes the user and gives true.
 */
export async function eraseAccountStep(
  trx: Db,
  publish: Publish,
  userId: string,
): Promise<boolean> {
  // For the rest of this step, the user can neither make nor join a bill.
  await lockUser(trx, userId);
  const entries = await trx
    .selectFrom('participants')
    .select('bill_id')
    .where('user_id', '=', userId)
    .limit(STEP.bills)
    .execute();
  const bills = await trx
    .selectFrom('bills')
    .select(['id', 'share_code as shareCode', 'host_user_id as hostId', 'version'])
    .where((where) => where.or(entries.map(({ bill_id: id }) => where('id', '=', id))))
    .orderBy('share_code')
    .forUpdate()
    .execute();

  const deadline = performance.now() + STEP.ms;
  for (const { id, shareCode, hostId, version } of bills) {
    if (performance.now() > deadline) return false;
    if (hostId === userId) {
      await eraseBill(trx, id);
      await publish(shareCode, messageOf(version + 1, [{ type: 'bill.deleted' }]));
      continue;
    }
    const events = await withdraw(trx, shareCode, userId);
    if (events.length > 0) await publish(shareCode, messageOf(version + 1, events));
    await trx
      .updateTable('participants')
      .set({ user_id: null })
      .where('bill_id', '=', id)
      .where('user_id', '=', userId)
      .execute();
  }
  if (entries.length === STEP.bills) return false;
  await trx.deleteFrom('users').where('id', '=', userId).execute();
  return true;
}
