import { randomUUID } from 'node:crypto';
import { finished } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { memberOf } from '../accounts/caller';
import { billOf, readersOnly } from '../bills/access';
import { actorOn } from '../bills/stored';
import { Refused } from '../http/errors';
import type { Routes } from '../services';
import { readForm, UPLOAD_LIMITS } from './form';
import { reencode } from './reencode';
import * as schemas from './routeSchemas';
import { PhotoStore, refuseLocked } from './store';
import { Transfers } from './transfers';

const FIRST = '/bills/:shareCode/photo';
const PHOTOS = '/bills/:shareCode/photos';
const PHOTO = `${PHOTOS}/:photoId`;

/** Receipts carry card digits, so photos are the host's alone. */
async function hostOnly(request: FastifyRequest): Promise<void> {
  const stored = billOf(request);
  const { participantId } = actorOn(stored, request.caller);
  if (!stored.bill.participants.some(({ id, isHost }) => isHost && id === participantId)) {
    throw new Refused({ status: 403, code: 'forbidden', reason: 'hostOnly' });
  }
}

const billIdOf = (request: FastifyRequest): string => billOf(request).bill.id;

export const photoRoutes: Routes = async (app, { services }) => {
  const photos = new PhotoStore(services.storage, services.settings.quotas);
  const transfers = new Transfers();
  await app.register(multipart, { limits: UPLOAD_LIMITS });
  app.addHook('onRequest', readersOnly(services));
  app.addHook('onRequest', hostOnly);

  // An upload is a stream, which is checked as it is read.
  const unchecked = { validatorCompiler: () => () => true };

  /** Stores the upload under the id that `choose` gives, and returns that id. */
  function receive<Id extends string | undefined>(
    request: FastifyRequest,
    choose: (sentId?: string) => Id,
  ): Promise<Id> {
    refuseLocked(billOf(request).bill);
    const hostId = memberOf(request).user.id;
    return transfers.run(hostId, async (hold) => {
      const upload = await readForm(request, hold);
      const id = choose(upload.id);
      await photos.save({ billId: billIdOf(request), hostId, id }, () =>
        reencode(upload.bytes, hostId),
      );
      return id;
    });
  }

  function send(request: FastifyRequest, reply: FastifyReply, id?: string): Promise<void> {
    return transfers.run(memberOf(request).user.id, async (hold) => {
      const jpeg = await photos.read(billIdOf(request), id);
      hold(jpeg.length);
      void reply.type('image/jpeg').send(jpeg);
      // The reader may hang up instead.
      await finished(reply.raw).catch(() => {});
    });
  }

  app.get(PHOTOS, { schema: schemas.listPhotos }, async (request) => ({
    photos: await photos.list(billIdOf(request)),
  }));

  app.post(PHOTOS, { schema: schemas.addPhoto, ...unchecked }, async (request) => ({
    id: await receive(request, (sentId) => sentId ?? randomUUID()),
  }));

  app.get(PHOTO, { schema: schemas.getPhoto }, (request, reply) =>
    send(request, reply, request.params.photoId),
  );

  app.delete(PHOTO, { schema: schemas.deletePhoto }, async (request, reply) => {
    await photos.delete(billIdOf(request), request.params.photoId);
    return reply.code(204).send();
  });

  app.post(FIRST, { schema: schemas.setFirstPhoto, ...unchecked }, async (request, reply) => {
    await receive(request, () => undefined);
    return reply.code(204).send();
  });

  app.get(FIRST, { schema: schemas.getFirstPhoto }, (request, reply) => send(request, reply));
};
