import { randomUUID } from 'node:crypto';
import {
  applyEvents,
  canRead,
  decide,
  newBill,
  type Bill,
  type BillMessage,
  type Command,
} from '@receipt-splitting/core';
import type { Caller } from '../accounts/caller';
import { holdUser } from '../accounts/store';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { billNotFound, Refused } from '../http/errors';
import type { Publish, Rooms } from '../live/rooms';
import { newShareCode, SHARE_CODE } from '../secrets';
import { messageOf } from './billMessage';
import { BillCache, stampAfter } from './cache';
import { eraseAccountStep } from './eraseAccount';
import { writeOwner } from './holders';
import { lockBill, lockUser, readBill, readRevision, readSnapshot } from './read';
import { actorOn, ownerKey, type StoredBill } from './stored';
import { entryTaken, storeChange } from './storeChange';
import { eraseBill, insertBill } from './write';

export interface Outcome {
  message: BillMessage;
  /** The bill after the command, or as it last was if the command deleted it. */
  stored: StoredBill;
}

/**
 * The one way in which bills are read and changed. The rules themselves live in core.
 * Locks go in one order, so that writers never deadlock: a user, then bills by share code.
 */
export class BillService {
  readonly #storage: Storage;
  readonly #db: Db;
  readonly #rooms: Rooms;
  readonly #billsPerAccount: number;
  readonly #cache = new BillCache();

  constructor(storage: Storage, rooms: Rooms, billsPerAccount: number) {
    this.#storage = storage;
    this.#db = storage.db;
    this.#rooms = rooms;
    this.#billsPerAccount = billsPerAccount;
    rooms.subscribe({ hear: (shareCode, message) => this.#cache.follow(shareCode, message) });
  }

  /** The bill, if it exists and this caller may see it. */
  async find(shareCode: string, caller: Caller | null): Promise<StoredBill | undefined> {
    if (!SHARE_CODE.test(shareCode)) return undefined;
    const revision = await readRevision(this.#db, shareCode);
    if (!revision) return undefined;
    const stored =
      this.#cache.get(shareCode, revision) ?? (await readSnapshot(this.#db, shareCode));
    if (!stored) return undefined;
    this.#cache.set(stored);
    return canRead(stored.bill, actorOn(stored, caller)) ? stored : undefined;
  }

  /** Creates a draft. Repeating the call returns the same bill, to its host only. */
  async create(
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
    const hasRoom = await this.#storage.hasRoomFor('bill');
    return this.#db.transaction().execute(async (trx) => {
      await lockUser(trx, user.id);
      await holdUser(trx, user.id);
      const hosted = trx.selectFrom('bills').where('host_user_id', '=', user.id);
      const own = await hosted.select('share_code').where('id', '=', bill.id).executeTakeFirst();
      const existing = own && (await this.#lock(trx, own.share_code));
      if (existing) return existing;

      const limit = this.#billsPerAccount;
      const { count } = await hosted
        .select(({ fn }) => fn.countAll().as('count'))
        .executeTakeFirstOrThrow();
      if (Number(count) >= limit)
        throw new Refused({
          status: 409,
          code: 'over_quota',
          reason: 'billQuota',
          values: { limit },
        });
      if (!hasRoom)
        throw new Refused({ status: 507, code: 'storage_full', reason: 'noRoomForBills' });
      if (!(await insertBill(trx, bill, user.id)))
        throw new Refused({ status: 409, code: 'conflict', field: 'id', reason: 'idTaken' });
      await writeOwner(trx, bill.id, hostId, host);
      return { bill, stamp: '', owners: new Map([[ownerKey(host), hostId]]), notices: new Map() };
    });
  }

  /** Locks the bill, decides, stores and commits, which tells the room. Throws a refusal. */
  async run(shareCode: string, caller: Caller | null, command: Command): Promise<Outcome> {
    const transaction = (): Promise<Outcome> =>
      this.#rooms.transact(shareCode, (trx, publish) =>
        this.#apply(trx, publish, shareCode, caller, command),
      );
    if (command.type === 'delete') return this.#storage.erase(transaction);
    const outcome = await transaction();
    // Only a committed state may be cached.
    this.#cache.set(outcome.stored);
    return outcome;
  }

  /**
   * Deletes a user with the bills that they host, and withdraws them from everyone else's. It takes as
   * many transactions as it needs, and the account goes last, so a call that was cut short can be repeated.
   */
  async eraseAccount(userId: string): Promise<void> {
    const step = (): Promise<boolean> =>
      this.#rooms.transact(userId, (trx, publish) => eraseAccountStep(trx, publish, userId));
    while (!(await this.#storage.erase(step)));
  }

  async #apply(
    trx: Db,
    publish: Publish,
    shareCode: string,
    caller: Caller | null,
    command: Command,
  ): Promise<Outcome> {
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
    const after = { bill, stamp: stampAfter(before, events) };
    return { stored: await storeChange(trx, before, after, command, caller), message };
  }

  /** What it reads stays out of the cache: an earlier write in this transaction may have made it. */
  async #lock(trx: Db, shareCode: string): Promise<StoredBill | undefined> {
    const revision = await lockBill(trx, shareCode);
    return revision && (this.#cache.get(shareCode, revision) ?? readBill(trx, shareCode));
  }
}
