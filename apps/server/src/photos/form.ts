import { idSchema } from '@receipt-splitting/core/schemas';
import type { FastifyRequest } from 'fastify';
import { badInput, Refused } from '../http/errors';
import { MAX_PHOTO_MEGABYTES, notAPhoto, photoTooLarge } from './reencode';
import type { Hold } from './transfers';

export const UPLOAD_LIMITS = {
  files: 1,
  fields: 1,
  fieldSize: 100,
  fileSize: MAX_PHOTO_MEGABYTES * 2 ** 20,
};

interface Upload {
  id?: string;
  bytes: Buffer;
}

function idIn(name: string, value: unknown): string {
  if (name !== 'id') notAPhoto();
  const parsed = idSchema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw badInput('id', parsed.error.issues[0]!.message);
}

async function readParts(request: FastifyRequest, hold: Hold): Promise<Upload> {
  const chunks: Buffer[] = [];
  let id: string | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      id = idIn(part.fieldname, part.value);
      continue;
    }
    if (part.fieldname !== 'photo') notAPhoto();
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      hold(chunk.length);
      chunks.push(chunk);
    }
    if (part.file.truncated) throw photoTooLarge();
  }
  return { id, bytes: Buffer.concat(chunks) };
}

export function readForm(request: FastifyRequest, hold: Hold): Promise<Upload> {
  return readParts(request, hold).catch((error: unknown) => {
    // A sender reads the refusal only once the rest has left it.
    request.raw.unpipe().resume();
    if (error instanceof Refused) throw error;
    notAPhoto();
  });
}
