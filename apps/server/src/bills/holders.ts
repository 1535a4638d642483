// Which account or browser holds each entry of a bill, and what became of the entries that went.
import type { Bill, Notice } from '@receipt-splitting/core';
import type { Selectable } from 'kysely';
import type { Caller } from '../accounts/caller';
import type { Db, Tables } from '../db/tables';
import { ownerKey, type Holders } from './stored';

/** Anyone can join and leave without end, so a bill remembers only the latest to have gone. */
const REMEMBERED_DEPARTURES = 200;

type Entry = Pick<
  Selectable<Tables['participants']>,
  'id' | 'user_id' | 'guest_token_hash' | 'is_host'
>;

const keysOf = (entry: Entry): string[] =>
  [entry.user_id, entry.guest_token_hash].filter((key) => key !== null);

function readEntries(trx: Db, billId: string): Promise<Entry[]> {
  return trx
    .selectFrom('participants')
    .select(['id', 'user_id', 'guest_token_hash', 'is_host'])
    .where('bill_id', '=', billId)
    .execute();
}

export async function readHolders(trx: Db, billId: string, known?: Entry[]): Promise<Holders> {
  const entries = known ?? (await readEntries(trx, billId));
  const departures = await trx
    .selectFrom('departures')
    .select(['owner', 'kind', 'heir_id', 'carries_on'])
    .where('bill_id', '=', billId)
    .execute();

  const owners = new Map(entries.flatMap((entry) => keysOf(entry).map((key) => [key, entry.id])));
  const notices = new Map<string, Notice>();
  for (const { owner, kind, heir_id: heirId, carries_on: carriesOn } of departures) {
    const heir = entries.find(({ id }) => id === heirId);
    if (!heir) {
      notices.set(owner, { kind: kind === 'left' ? 'left' : 'removed' });
      continue;
    }
    if (carriesOn) owners.set(owner, heir.id);
    for (const key of [owner, ...(heir.is_host ? [] : keysOf(heir))]) {
      notices.set(key, { kind: 'merged', intoId: heir.id });
    }
  }
  return { owners, notices };
}

/** Records whose entry this is. */
export async function writeOwner(
  trx: Db,
  billId: string,
  participantId: string,
  caller: Caller,
): Promise<void> {
  await trx
    .updateTable('participants')
    .set(caller.user ? { user_id: caller.user.id } : { guest_token_hash: caller.tokenHash })
    .where('bill_id', '=', billId)
    .where('id', '=', participantId)
    .execute();
  await trx
    .deleteFrom('departures')
    .where('bill_id', '=', billId)
    .where('owner', '=', ownerKey(caller))
    .execute();
}

async function forgetOldDepartures(trx: Db, billId: string): Promise<void> {
  const gone = trx.selectFrom('departures').where('bill_id', '=', billId);
  const latest = gone.select('owner').orderBy('version', 'desc').limit(REMEMBERED_DEPARTURES);
  await trx
    .deleteFrom('departures')
    .where('bill_id', '=', billId)
    .where('carries_on', '=', 0)
    .where('owner', 'not in', latest)
    .execute();
}

/**
 * Records what becomes of those who hold an entry, before it goes. In a merge they carry on as the
 * heir, unless that is an account's: the host's and members' rights are theirs alone.
 */
export async function writeDeparture(
  trx: Db,
  { id: billId, version }: Bill,
  participantId: string,
  notice: Notice,
): Promise<void> {
  const entries = await readEntries(trx, billId);
  const leaver = entries.find(({ id }) => id === participantId)!;
  const heir = entries.find(({ id }) => notice.kind === 'merged' && id === notice.intoId);
  const carriesOn = heir?.user_id === null;
  const fate = { kind: notice.kind, heir_id: heir?.id ?? null, version };

  await trx
    .updateTable('departures')
    .set(carriesOn ? fate : { ...fate, carries_on: 0 })
    .where('bill_id', '=', billId)
    .where('heir_id', '=', participantId)
    .execute();
  for (const owner of keysOf(leaver)) {
    const userId = owner === leaver.user_id ? owner : null;
    await trx
      .insertInto('departures')
      .values({ ...fate, bill_id: billId, owner, user_id: userId, carries_on: Number(carriesOn) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if (carriesOn && leaver.user_id) {
    // The bill stays among those that the account has joined.
    const entry = trx.updateTable('participants').where('bill_id', '=', billId);
    await entry.set({ user_id: null }).where('id', '=', leaver.id).execute();
    await entry.set({ user_id: leaver.user_id }).where('id', '=', heir.id).execute();
  }
  await forgetOldDepartures(trx, billId);
}

/** A deleted account's entry stays, but nobody holds it: the browsers that shared it have left. */
export async function writeWithdrawal(trx: Db, bill: Bill, participantId: string): Promise<void> {
  await writeDeparture(trx, bill, participantId, { kind: 'left' });
  await trx
    .updateTable('participants')
    .set({ guest_token_hash: null })
    .where('bill_id', '=', bill.id)
    .where('id', '=', participantId)
    .execute();
}
