import { idSchema } from '@receipt-splitting/core/schemas';
import type { FastifyRequest } from 'fastify';
import { badInput, Refused } from '../http/errors';
import { MAX_PHOTO_MEGABYTES, notAPhoto, photoTooLarge } from './reencode';

const MEGABYTE = 2 ** 20;
const MAX_ACCOUNT_BYTES = 32 * MEGABYTE;
const MAX_PROCESS_BYTES = 64 * MEGABYTE;

export const UPLOAD_LIMITS = {
  files: 1,
  fields: 1,
  fieldSize: 100,
  fileSize: MAX_PHOTO_MEGABYTES * MEGABYTE,
};

export interface Upload {
  id?: string;
  bytes: Buffer;
}

function idIn(name: string, value: unknown): string {
  if (name !== 'id') notAPhoto();
  const parsed = idSchema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw badInput('id', parsed.error.issues[0]!.message);
}

async function readForm(request: FastifyRequest, hold: (bytes: number) => void): Promise<Upload> {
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

/** Uploads wait in memory for their turn, so their bytes are counted as they arrive. */
export class Uploads {
  readonly #byAccount = new Map<string, number>();
  #total = 0;

  async receive<T>(
    request: FastifyRequest,
    userId: string,
    use: (upload: Upload) => Promise<T>,
  ): Promise<T> {
    let held = 0;
    const hold = (bytes: number): void => {
      held += bytes;
      if (this.#add(userId, bytes) <= MAX_ACCOUNT_BYTES && this.#total <= MAX_PROCESS_BYTES) return;
      throw new Refused({
        status: 429,
        code: 'rate_limited',
        reason: 'tooManyUploads',
        retryAfterSeconds: 2,
      });
    };
    try {
      const upload = await readForm(request, hold).catch((error: unknown) => {
        // A sender reads the refusal only once the rest has left it.
        request.raw.unpipe().resume();
        if (error instanceof Refused) throw error;
        notAPhoto();
      });
      return await use(upload);
    } finally {
      this.#add(userId, -held);
    }
  }

  #add(userId: string, bytes: number): number {
    this.#total += bytes;
    const held = (this.#byAccount.get(userId) ?? 0) + bytes;
    if (held > 0) this.#byAccount.set(userId, held);
    else this.#byAccount.delete(userId);
    return held;
  }
}
