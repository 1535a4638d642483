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
import type { Db } from '../db/tables';
import { billNotFound, Refused } from '../http/errors';
import type { Rooms } from '../live/rooms';
import { newShareCode, SHARE_CODE } from '../secrets';
import { BillCache } from './cache';
import { lockBill, readBill, readVersions } from './read';
import { actorOn, ownerKey, type StoredBill } from './stored';
import { eraseBill, insertBill, writeBill, writeOwner } from './write';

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

function remainingOwners({ owners, bill }: StoredBill, after: Bill): StoredBill['owners'] {
  if (after.participants === bill.participants) return owners;
  const present = new Set(after.participants.map((person) => person.id));
  return new Map([...owners].filter(([, participantId]) => present.has(participantId)));
}

/** The one way in which bills are read and changed. The rules themselves live in core. */
export class BillService {
  readonly #db: Db;
  readonly #rooms: Rooms;
  readonly #cache = new BillCache();

  constructor(db: Db, rooms: Rooms) {
    this.#db = db;
    this.#rooms = rooms;
  }

  /** The bill, if it exists and this caller may see it. */
  async find(shareCode: string, caller: Caller | null): Promise<StoredBill | undefined> {
    if (!SHARE_CODE.test(shareCode)) return undefined;
    const version = (await readVersions(this.#db, [shareCode])).get(shareCode);
    if (version === undefined) return undefined;
    const stored =
      this.#cache.get(shareCode, version) ??
      (await this.#db.transaction().execute((trx) => this.#lock(trx, shareCode)));
    return stored && canRead(stored.bill, actorOn(stored, caller)) ? stored : undefined;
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
      if (await insertBill(trx, bill, user.id)) {
        await writeOwner(trx, bill.id, hostId, host);
        return { bill, owners: new Map([[ownerKey(host), hostId]]) };
      }
      const own = await trx
        .selectFrom('bills')
        .select('share_code')
        .where('id', '=', bill.id)
        .where('host_user_id', '=', user.id)
        .executeTakeFirst();
      const existing = own && (await this.#lock(trx, own.share_code));
      if (existing) return existing;
      throw new Refused({
        status: 409,
        code: 'conflict',
        field: 'id',
        message: 'That id is taken',
      });
    });
  }

  /** Locks the bill, decides, stores and commits; then tells the room. Throws a refusal. */
  async run(shareCode: string, caller: Caller | null, command: Command): Promise<Outcome> {
    const outcome = await this.#db.transaction().execute(async (trx): Promise<Outcome> => {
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
      if (command.type === 'delete') {
        await eraseBill(trx, before.bill.id);
        return { stored: before, message };
      }
      const bill = { ...applyEvents(before.bill, events), version };
      await writeBill(trx, before.bill, bill);
      let owners = remainingOwners(before, bill);
      if (command.type === 'join' && caller && actor.participantId === null) {
        await writeOwner(trx, bill.id, command.id, caller);
        owners = new Map(owners).set(ownerKey(caller), command.id);
      }
      return { stored: { bill, owners }, message };
    });

    // Only a committed state may be cached or announced.
    if (command.type === 'delete') this.#cache.drop(shareCode);
    else this.#cache.keep(outcome.stored);
    if (outcome.message.events.length > 0) this.#rooms.publish(shareCode, outcome.message);
    return outcome;
  }

  /** Deletes a user with the bills that they host, and withdraws them from everyone else's. */
  async eraseAccount(userId: string): Promise<void> {
    const messages = await this.#db.transaction().execute(async (trx) => {
      const entries = await trx
        .selectFrom('participants')
        .innerJoin('bills', 'bills.id', 'participants.bill_id')
        .select(['participants.id', 'is_host as isHost', 'share_code as shareCode', 'version'])
        .where('user_id', '=', userId)
        .orderBy('share_code')
        .execute();
      const told = new Map<string, BillMessage>();
      for (const { id, isHost, shareCode, version } of entries) {
        const before = isHost ? undefined : (await this.#lock(trx, shareCode))?.bill;
        const events: BillEvent[] = before ? withdrawal(before, id) : [{ type: 'bill.deleted' }];
        const next = (before?.version ?? version) + 1;
        if (before) await writeBill(trx, before, { ...applyEvents(before, events), version: next });
        told.set(shareCode, messageOf(next, events));
      }
      await trx
        .updateTable('participants')
        .set({ user_id: null })
        .where('user_id', '=', userId)
        .execute();
      await trx.deleteFrom('users').where('id', '=', userId).execute();
      return told;
    });
    for (const [shareCode, message] of messages) {
      this.#cache.drop(shareCode);
      this.#rooms.publish(shareCode, message);
    }
  }

  async #lock(trx: Db, shareCode: string): Promise<StoredBill | undefined> {
    const version = await lockBill(trx, shareCode);
    if (version === undefined) return undefined;
    const stored = this.#cache.get(shareCode, version) ?? (await readBill(trx, shareCode));
    this.#cache.keep(stored);
    return stored;
  }
}
