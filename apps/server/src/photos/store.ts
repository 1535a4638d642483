import { randomUUID } from 'node:crypto';
import { LIMITS, type Bill } from '@receipt-splitting/core';
import { sql } from 'kysely';
import { lockUser } from '../bills/read';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { billNotFound, Refused } from '../http/errors';
import type { Quotas } from '../settings';

const MEGABYTE = 2 ** 20;
/** Neither engine reads a photo to tell its length. */
const BYTES = sql<number>`length(jpeg)`;

interface Place {
  id: string;
  position: number;
  bytes: number;
}

function photosOf(db: Db, billId: string) {
  return db.selectFrom('photos').where('bill_id', '=', billId).orderBy('position');
}

function placesIn(db: Db, billId: string): Promise<Place[]> {
  return photosOf(db, billId)
    .select(['id', 'position', BYTES.as('bytes')])
    .execute();
}

/** The bytes of one host's photos, or of everyone's. */
async function storedBytes(db: Db, hostId?: string): Promise<number> {
  const all = db.selectFrom('photos').select((query) => query.fn.sum(BYTES).as('bytes'));
  const counted = hostId
    ? all.innerJoin('bills', 'bills.id', 'bill_id').where('host_user_id', '=', hostId)
    : all;
  return Number((await counted.executeTakeFirstOrThrow()).bytes);
}

export function refuseLocked({ status }: Pick<Bill, 'status'>): void {
  if (status === 'locked') throw new Refused({ status: 423, code: 'locked', reason: 'locked' });
}

/** The bill may have been locked or deleted while a photo was on its way. */
async function holdOpenBill(trx: Db, billId: string): Promise<void> {
  const bill = trx.selectFrom('bills').select('status').where('id', '=', billId).forUpdate();
  refuseLocked(await bill.executeTakeFirstOrThrow(billNotFound));
}

function noRoom(): Refused {
  return new Refused({ status: 507, code: 'storage_full', reason: 'noRoomForPhotos' });
}

/** Where a photo goes: last, or with no id, in the first one's place. A repeat goes nowhere. */
function placeFor(places: Place[], id: string | undefined): Place | undefined {
  if (!id) return places[0] ?? { id: randomUUID(), position: 0, bytes: 0 };
  if (places.some((place) => place.id === id)) return undefined;
  if (places.length < LIMITS.photos)
    return { id, position: (places.at(-1)?.position ?? -1) + 1, bytes: 0 };
  const values = { limit: LIMITS.photos };
  throw new Refused({ status: 409, code: 'bill_full', reason: 'tooManyPhotos', values });
}

export interface Destination {
  billId: string;
  hostId: string;
  /** Without one, the photo replaces the first. */
  id?: string;
}

export class PhotoStore {
  readonly #storage: Storage;
  readonly #db: Db;
  readonly #quotas: Quotas;

  constructor(storage: Storage, quotas: Quotas) {
    this.#storage = storage;
    this.#db = storage.db;
    this.#quotas = quotas;
  }

  list(billId: string): Promise<{ id: string }[]> {
    return photosOf(this.#db, billId).select('id').execute();
  }

  /** The photo with this id or, without one, the first. */
  async read(billId: string, id?: string): Promise<Buffer> {
    const photos = photosOf(this.#db, billId).select('jpeg').limit(1);
    const photo = await (id ? photos.where('id', '=', id) : photos).executeTakeFirst();
    if (photo) return photo.jpeg;
    throw new Refused({ status: 404, code: 'no_photo', reason: id ? 'photoNotFound' : 'noPhoto' });
  }

  /** Checks the limits before the work of `encode`, and again as it writes. */
  async save({ billId, hostId, id }: Destination, encode: () => Promise<Buffer>): Promise<void> {
    const places = await placesIn(this.#db, billId);
    const likely = placeFor(places, id);
    if (!likely) return;
    await this.#refuseOverQuota(this.#db, hostId, 1 - likely.bytes);
    await this.#refuseShortOfRoom();
    const jpeg = await encode();
    await this.#storage.reserveFor(places.reduce((sum, { bytes }) => sum + bytes, jpeg.length));
    await this.#refuseShortOfRoom();

    const write = (): Promise<void> =>
      this.#db.transaction().execute(async (trx) => {
        await lockUser(trx, hostId);
        await holdOpenBill(trx, billId);
        const place = placeFor(await placesIn(trx, billId), id);
        if (!place) return;
        await this.#refuseOverQuota(trx, hostId, jpeg.length - place.bytes);
        await trx
          .insertInto('photos')
          .values({ bill_id: billId, id: place.id, position: place.position, jpeg })
          .onConflict((conflict) => conflict.columns(['bill_id', 'id']).doUpdateSet({ jpeg }))
          .execute();
      });
    await (likely.bytes > 0 ? this.#storage.erase(write) : write());
  }

  delete(billId: string, id: string): Promise<void> {
    return this.#storage.erase(() =>
      this.#db.transaction().execute(async (trx) => {
        await holdOpenBill(trx, billId);
        await trx.deleteFrom('photos').where('bill_id', '=', billId).where('id', '=', id).execute();
      }),
    );
  }

  async #refuseShortOfRoom(): Promise<void> {
    if (!(await this.#storage.hasRoomFor('photo'))) throw noRoom();
  }

  async #refuseOverQuota(db: Db, hostId: string, addedBytes: number): Promise<void> {
    const { accountPhotoMegabytes: megabytes, serverPhotoMegabytes } = this.#quotas;
    if ((await storedBytes(db, hostId)) + addedBytes > megabytes * MEGABYTE) {
      const values = { megabytes };
      throw new Refused({ status: 409, code: 'over_quota', reason: 'photoQuota', values });
    }
    if (serverPhotoMegabytes === undefined) return;
    if ((await storedBytes(db)) + addedBytes > serverPhotoMegabytes * MEGABYTE) throw noRoom();
  }
}
