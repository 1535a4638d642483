// The schemas of the calls about photos, for the OpenAPI document.
import { LIMITS } from '@receipt-splitting/core';
import { idSchema } from '@receipt-splitting/core/schemas';
import { z } from 'zod';
import { noAnswer } from '../openapi/answers';
import { SESSION } from '../openapi/security';
import { MAX_PHOTO_MEGABYTES } from './reencode';

const byHost = { tags: ['Photos'], security: SESSION, refusals: [403] as const };
const params = z.object({ photoId: idSchema });
const photo = z.file().describe(`A JPEG, PNG or WebP image of up to ${MAX_PHOTO_MEGABYTES} MB`);
const photoAnswer = z.object({ id: z.string() });
const upload = {
  ...byHost,
  consumes: ['multipart/form-data'],
  refusals: [403, 409, 423, 507] as const,
};
const download = {
  ...byHost,
  response: {
    200: {
      description: 'The photo',
      content: {
        'image/jpeg': { schema: z.custom<Buffer>().meta({ type: 'string', format: 'binary' }) },
      },
    },
  },
};

export const listPhotos = {
  ...byHost,
  operationId: 'listPhotos',
  summary: 'List the receipt’s photos',
  response: { 200: z.object({ photos: z.array(photoAnswer) }).describe('In the order of adding') },
};

export const addPhoto = {
  ...upload,
  operationId: 'addPhoto',
  summary: `Add a photo, without its metadata. A bill holds ${LIMITS.photos}`,
  body: z.object({ photo, id: idSchema.optional().describe('A repeat of an id adds nothing') }),
  response: { 200: photoAnswer.describe('The photo’s id') },
};

export const getPhoto = {
  ...download,
  operationId: 'getPhotoById',
  summary: 'Read one photo',
  params,
};

export const deletePhoto = {
  ...byHost,
  operationId: 'deletePhoto',
  summary: 'Delete one photo',
  params,
  response: { 204: noAnswer },
  refusals: [403, 423] as const,
};

export const setFirstPhoto = {
  ...upload,
  operationId: 'setPhoto',
  summary: 'Replace the first photo, or add it',
  body: z.object({ photo }),
  response: { 204: noAnswer },
};

export const getFirstPhoto = {
  ...download,
  operationId: 'getPhoto',
  summary: 'Read the first photo',
};
