import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { billOf, readersOnly } from '../bills/access';
import { actorOn } from '../bills/stored';
import { lockBill } from '../bills/read';
import { billNotFound, Refused } from '../http/errors';
import type { Routes } from '../services';
import * as calls from './calls';
import { MAX_PHOTO_MEGABYTES, notAPhoto, photoTooLarge, reencode } from './reencode';

const PHOTO = '/bills/:shareCode/photo';

/** Receipts carry card digits, so the photo is the host's alone. */
async function hostOnly(request: FastifyRequest): Promise<void> {
  const stored = billOf(request);
  const { participantId } = actorOn(stored, request.caller);
  if (!stored.bill.participants.some(({ id, isHost }) => isHost && id === participantId)) {
    throw new Refused({ status: 403, code: 'forbidden', message: 'Only the host can do that' });
  }
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const file = await request.file().catch(notAPhoto);
  if (file?.fieldname !== 'photo') notAPhoto();
  return file.toBuffer().catch(() => {
    if (file.file.truncated) throw photoTooLarge();
    notAPhoto();
  });
}

export const photoRoutes: Routes = async (app, { services }) => {
  const { db } = services;
  await app.register(multipart, {
    limits: { files: 1, fields: 0, fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024 },
  });
  app.addHook('onRequest', readersOnly(services));
  app.addHook('onRequest', hostOnly);

  // The upload is a stream, which the handler checks as it reads.
  const unchecked = { validatorCompiler: () => () => true };

  app.post(PHOTO, { schema: calls.setPhoto, ...unchecked }, async (request, reply) => {
    const { id, shareCode, status } = billOf(request).bill;
    if (status === 'locked')
      throw new Refused({ status: 423, code: 'locked', message: 'This bill is locked' });
    const jpeg = await reencode(await readUpload(request));
    await db.transaction().execute(async (trx) => {
      if ((await lockBill(trx, shareCode)) === undefined) throw billNotFound();
      await trx
        .insertInto('photos')
        .values({ bill_id: id, jpeg })
        .onConflict((conflict) => conflict.column('bill_id').doUpdateSet({ jpeg }))
        .execute();
    });
    return reply.code(204).send();
  });

  app.get(PHOTO, { schema: calls.getPhoto }, async (request, reply) => {
    const { jpeg } = await db
      .selectFrom('photos')
      .select('jpeg')
      .where('bill_id', '=', billOf(request).bill.id)
      .executeTakeFirstOrThrow(
        () => new Refused({ status: 404, code: 'no_photo', message: 'This bill has no photo' }),
      );
    return reply.type('image/jpeg').send(jpeg);
  });
};
