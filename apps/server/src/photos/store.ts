import { randomUUID } from 'node:crypto';
import { LIMITS, type Bill } from '@receipt-splitting/core';
import type { Db } from '../db/tables';
import { billNotFound, Refused } from '../http/errors';

function photosOf(db: Db, billId: string) {
  return db.selectFrom('photos').where('bill_id', '=', billId).orderBy('position');
}

export function listPhotos(db: Db, billId: string): Promise<{ id: string }[]> {
  return photosOf(db, billId).select('id').execute();
}

/** The photo with this id or, without one, the first. */
export async function readPhoto(db: Db, billId: string, id?: string): Promise<Buffer> {
  const photos = photosOf(db, billId).select('jpeg').limit(1);
  const photo = await (id ? photos.where('id', '=', id) : photos).executeTakeFirst();
  if (photo) return photo.jpeg;
  throw new Refused({ status: 404, code: 'no_photo', reason: id ? 'photoNotFound' : 'noPhoto' });
}

export function refuseLocked({ status }: Pick<Bill, 'status'>): void {
  if (status === 'locked')
    throw new Refused({ status: 423, code: 'locked', reason: 'photosLocked' });
}

/** Whether the photo is still to be added. Throws if the bill has no place for it. */
export function isNewPhoto(photos: { id: string }[], id: string): boolean {
  if (photos.some((photo) => photo.id === id)) return false;
  if (photos.length < LIMITS.photos) return true;
  const values = { limit: LIMITS.photos };
  throw new Refused({ status: 409, code: 'bill_full', reason: 'tooManyPhotos', values });
}

/** Holds the bill's row, since the bill may have been locked or deleted while a photo arrived. */
function changePhotos(
  db: Db,
  billId: string,
  change: (trx: Db, photos: { id: string; position: number }[]) => Promise<unknown>,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const bill = trx.selectFrom('bills').select('status').where('id', '=', billId).forUpdate();
    refuseLocked(await bill.executeTakeFirstOrThrow(billNotFound));
    await change(trx, await photosOf(trx, billId).select(['id', 'position']).execute());
  });
}

export function addPhoto(db: Db, billId: string, id: string, jpeg: Buffer): Promise<void> {
  return changePhotos(db, billId, async (trx, photos) => {
    if (!isNewPhoto(photos, id)) return;
    const position = (photos.at(-1)?.position ?? -1) + 1;
    await trx.insertInto('photos').values({ bill_id: billId, id, position, jpeg }).execute();
  });
}

export function replaceFirstPhoto(db: Db, billId: string, jpeg: Buffer): Promise<void> {
  return changePhotos(db, billId, (trx, [first = { id: randomUUID(), position: 0 }]) =>
    trx
      .insertInto('photos')
      .values({ bill_id: billId, ...first, jpeg })
      .onConflict((conflict) => conflict.columns(['bill_id', 'id']).doUpdateSet({ jpeg }))
      .execute(),
  );
}

export function deletePhoto(db: Db, billId: string, id: string): Promise<void> {
  return changePhotos(db, billId, (trx) =>
    trx.deleteFrom('photos').where('bill_id', '=', billId).where('id', '=', id).execute(),
  );
}
