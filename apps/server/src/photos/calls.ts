// The schemas of the calls about photos, for the OpenAPI document.
import { z } from 'zod';
import { noAnswer } from '../openapi/answers';
import { SESSION } from '../openapi/security';
import { MAX_PHOTO_MEGABYTES } from './reencode';

const byHost = { tags: ['Photo'], security: SESSION };

export const setPhoto = {
  ...byHost,
  operationId: 'setPhoto',
  summary: 'Store the receipt’s photo, without its metadata',
  consumes: ['multipart/form-data'],
  body: z.object({
    photo: z.file().describe(`A JPEG, PNG or WebP image of up to ${MAX_PHOTO_MEGABYTES} MB`),
  }),
  response: { 204: noAnswer },
  refusals: [403, 423] as const,
};

export const getPhoto = {
  ...byHost,
  operationId: 'getPhoto',
  summary: 'Read the receipt’s photo',
  response: {
    200: {
      description: 'The photo',
      content: {
        'image/jpeg': { schema: z.custom<Buffer>().meta({ type: 'string', format: 'binary' }) },
      },
    },
  },
  refusals: [403] as const,
};
