import { randomUUID } from 'node:crypto';
import {
  applyEvents,
  canRead,
  decide,
  newBill,
  withdrawal,
  type Bill,
  type BillEvent,
  type BillMessage,
  type Command,
} from '@receipt-splitting/core';
import type { Caller } from '../accounts/caller';
import { holdUser } from '../accounts/store';
import type { Db } from '../db/tables';
import { billNotFound, Refused } from '../http/errors';
import type { Rooms } from '../live/rooms';
import { newShareCode, SHARE_CODE } from '../secrets';
import { BillCache } from './cache';
import { writeOwner, writeWithdrawal } from './holders';
import { lockBill, readBill, readSnapshot, readVersions } from './read';
import { actorOn, ownerKey, type StoredBill } from './stored';
import { entryTaken, storeChange } from './storeChange';
import { eraseBill, insertBill, writeBill } from './write';

/** Past this length, a refetch, which is compressed, costs a phone less than the events. */
const MAX_EVENTS_LENGTH = 64 * 1024;

export interface Outcome {
  message: BillMessage;
  /** The bill after the command, or as it last was if the command deleted it. */
  stored: StoredBill;
}

function messageOf(version: number, events: BillEvent[]): BillMessage {
  const fits = JSON.stringify(events).length <= MAX_EVENTS_LENGTH;
  return { version, events: fits ? events : [{ type: 'bill.changed' }] };
}

/**
 * The one way in which bills are read and changed. The rules themselves live in core.
 * Locks go in one order, so that writers never deadlock: a user, then bills by share code.
 */
export class BillService {
  readonly #db: Db;
  readonly #rooms: Rooms;
  readonly #cache = new BillCache();

  constructor(db: Db, rooms: Rooms) {
    this.#db = db;
    this.#rooms = rooms;
    rooms.subscribe({
      hear: (shareCode, message) => this.#cache.follow(shareCode, message),
      catchUp: async () => this.#cache.clear(),
    });
  }

  /** The bill, if it exists and this caller may see it. */
  async find(shareCode: string, caller: Caller | null): Promise<StoredBill | undefined> {
    if (!SHARE_CODE.test(shareCode)) return undefined;
    const version = (await readVersions(this.#db, [shareCode])).get(shareCode);
    if (version === undefined) return undefined;
    const stored = this.#cache.get(shareCode, version) ?? (await readSnapshot(this.#db, shareCode));
    if (!stored) return undefined;
    this.#cache.keep(stored);
    return canRead(stored.bill, actorOn(stored, caller)) ? stored : undefined;
  }

  /** Creates a draft. Repeating the call returns the same bill, to its host only. */
  create(
    host: Required<Caller>,
    details: Pick<Bill, 'id' | 'title' | 'currency'>,
  ): Promise<StoredBill> {
    const { user } = host;
    const hostId = randomUUID();
    const bill = newBill({
      ...details,
      shareCode: newShareCode(),
      payHandle: user.defaultPayHandle,
      host: { id: hostId, displayName: user.displayName },
      now: new Date().toISOString(),
    });
    return this.#db.transaction().execute(async (trx) => {
      await holdUser(trx, user.id);
      if (await insertBill(trx, bill, user.id)) {
        await writeOwner(trx, bill.id, hostId, host);
        return { bill, owners: new Map([[ownerKey(host), hostId]]), notices: new Map() };
      }
      const own = await trx
        .selectFrom('bills')
        .select('share_code')
        .where('id', '=', bill.id)
        .where('host_user_id', '=', user.id)
        .executeTakeFirst();
      const existing = own && (await this.#lock(trx, own.share_code));
      if (existing) return existing;
      throw new Refused({ status: 409, code: 'conflict', field: 'id', reason: 'idTaken' });
    });
  }

  /** Locks the bill, decides, stores and commits, which tells the room. Throws a refusal. */
  async run(shareCode: string, caller: Caller | null, command: Command): Promise<Outcome> {
    const outcome = await this.#rooms.transact(
      shareCode,
      async (trx, publish): Promise<Outcome> => {
        if (entryTaken(command) && caller?.user) await holdUser(trx, caller.user.id);
        const before = await this.#lock(trx, shareCode);
        if (!before) throw billNotFound();
        const actor = actorOn(before, caller);
        const decision = decide(before.bill, actor, command, new Date().toISOString());
        if (!decision.ok) throw new Refused(decision.refusal);
        const { events } = decision;
        if (events.length === 0) {
          return { stored: before, message: { version: before.bill.version, events } };
        }

        const version = before.bill.version + 1;
        const message = messageOf(version, events);
        await publish(shareCode, message);
        if (command.type === 'delete') {
          await eraseBill(trx, before.bill.id);
          return { stored: before, message };
        }
        const bill = { ...applyEvents(before.bill, events), version };
        return { stored: await storeChange(trx, before, bill, command, caller), message };
      },
    );

    // Only a committed state may be cached.
    if (command.type === 'delete') this.#cache.drop(shareCode);
    else this.#cache.keep(outcome.stored);
    return outcome;
  }

  /** Deletes a user with the bills that they host, and withdraws them from everyone else's. */
  async eraseAccount(userId: string): Promise<void> {
    const touched = await this.#rooms.transact(userId, async (trx, publish) => {
      // From here on, the user can neither make nor join a bill.
      await trx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
      const entered = trx
        .selectFrom('participants')
        .select('bill_id')
        .where('user_id', '=', userId);
      const bills = await trx
        .selectFrom('bills')
        .select(['share_code as shareCode', 'host_user_id as hostId', 'version'])
        .where('id', 'in', entered)
        .orderBy('share_code')
        .forUpdate()
        .execute();
      for (const { shareCode, hostId, version } of bills) {
        const events: BillEvent[] =
          hostId === userId
            ? [{ type: 'bill.deleted' }]
            : await this.#withdraw(trx, shareCode, userId);
        if (events.length > 0) await publish(shareCode, messageOf(version + 1, events));
      }
      await trx
        .updateTable('participants')
        .set({ user_id: null })
        .where('user_id', '=', userId)
        .execute();
      await trx.deleteFrom('users').where('id', '=', userId).execute();
      return bills;
    });
    for (const { shareCode } of touched) this.#cache.drop(shareCode);
  }

  async #withdraw(trx: Db, shareCode: string, userId: string): Promise<BillEvent[]> {
    const before = await this.#lock(trx, shareCode);
    const participantId = before?.owners.get(userId);
    // The host may have removed them while the lock was awaited.
    if (!before || !participantId) return [];
    const { bill } = before;
    const events = withdrawal(bill, participantId);
    await writeBill(trx, bill, { ...applyEvents(bill, events), version: bill.version + 1 });
    await writeWithdrawal(trx, bill, participantId);
    return events;
  }

  /** What it reads stays out of the cache: an earlier write in this transaction may have made it. */
  async #lock(trx: Db, shareCode: string): Promise<StoredBill | undefined> {
    const version = await lockBill(trx, shareCode);
    if (version === undefined) return undefined;
    return this.#cache.get(shareCode, version) ?? readBill(trx, shareCode);
  }
}
