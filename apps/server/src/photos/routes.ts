import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { memberOf } from '../accounts/caller';
import { billOf, readersOnly } from '../bills/access';
import { actorOn } from '../bills/stored';
import { Refused } from '../http/errors';
import type { Routes } from '../services';
import { reencode } from './reencode';
import * as schemas from './routeSchemas';
import * as store from './store';
import { UPLOAD_LIMITS, Uploads, type Upload } from './uploads';

const FIRST = '/bills/:shareCode/photo';
const PHOTOS = '/bills/:shareCode/photos';
const PHOTO = `${PHOTOS}/:photoId`;

/** Receipts carry card digits, so photos are the host's alone. */
async function hostOnly(request: FastifyRequest): Promise<void> {
  const stored = billOf(request);
  const { participantId } = actorOn(stored, request.caller);
  if (!stored.bill.participants.some(({ id, isHost }) => isHost && id === participantId)) {
    throw new Refused({ status: 403, code: 'forbidden', reason: 'photosHostOnly' });
  }
}

const billIdOf = (request: FastifyRequest): string => billOf(request).bill.id;

export const photoRoutes: Routes = async (app, { services }) => {
  const { db } = services;
  const uploads = new Uploads();
  await app.register(multipart, { limits: UPLOAD_LIMITS });
  app.addHook('onRequest', readersOnly(services));
  app.addHook('onRequest', hostOnly);

  // An upload is a stream, which is checked as it is read.
  const unchecked = { validatorCompiler: () => () => true };

  function receive<T>(request: FastifyRequest, use: (upload: Upload) => Promise<T>): Promise<T> {
    store.refuseLocked(billOf(request).bill);
    return uploads.receive(request, memberOf(request).user.id, use);
  }

  app.get(PHOTOS, { schema: schemas.listPhotos }, async (request) => ({
    photos: await store.listPhotos(db, billIdOf(request)),
  }));

  app.post(PHOTOS, { schema: schemas.addPhoto, ...unchecked }, (request) =>
    receive(request, async ({ id = randomUUID(), bytes }) => {
      const billId = billIdOf(request);
      if (store.isNewPhoto(await store.listPhotos(db, billId), id))
        await store.addPhoto(db, billId, id, await reencode(bytes));
      return { id };
    }),
  );

  app.get(PHOTO, { schema: schemas.getPhoto }, async (request, reply) => {
    const jpeg = await store.readPhoto(db, billIdOf(request), request.params.photoId);
    return reply.type('image/jpeg').send(jpeg);
  });

  app.delete(PHOTO, { schema: schemas.deletePhoto }, async (request, reply) => {
    await store.deletePhoto(db, billIdOf(request), request.params.photoId);
    return reply.code(204).send();
  });

  app.post(FIRST, { schema: schemas.setFirstPhoto, ...unchecked }, async (request, reply) => {
    await receive(request, async ({ bytes }) =>
      store.replaceFirstPhoto(db, billIdOf(request), await reencode(bytes)),
    );
    return reply.code(204).send();
  });

  app.get(FIRST, { schema: schemas.getFirstPhoto }, async (request, reply) => {
    const jpeg = await store.readPhoto(db, billIdOf(request));
    return reply.type('image/jpeg').send(jpeg);
  });
};
