import type { Command, Notice } from '@receipt-splitting/core';
import type { Caller } from '../accounts/caller';
import type { Db } from '../db/tables';
import { readHolders, writeDeparture, writeOwner } from './holders';
import { actorOn, type StoredBill } from './stored';
import { writeBill } from './write';

/** The entry that a command would make the caller's own. */
export function entryTaken(command: Command): string | undefined {
  if (command.type === 'join') return command.id;
  return command.type === 'takeOver' ? command.participantId : undefined;
}

/** Stores the bill that a command made, with any change in who holds its entries. */
export async function storeChange(
  trx: Db,
  before: StoredBill,
  { bill, stamp }: Pick<StoredBill, 'bill' | 'stamp'>,
  command: Command,
  caller: Caller | null,
): Promise<StoredBill> {
  const taken = entryTaken(command);
  if (command.type === 'removePerson') {
    const { participantId, moveClaimsTo } = command;
    const kind = actorOn(before, caller).participantId === participantId ? 'left' : 'removed';
    const notice: Notice = moveClaimsTo ? { kind: 'merged', intoId: moveClaimsTo } : { kind };
    await writeDeparture(trx, bill, participantId, notice);
  }
  await writeBill(trx, before.bill, bill, stamp);
  if (taken && caller) await writeOwner(trx, bill.id, taken, caller);
  const sameHolders = !taken && command.type !== 'removePerson';
  return { ...(sameHolders ? before : await readHolders(trx, bill.id)), bill, stamp };
}
