import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { Refused, type Cause } from '../http/errors';

export const MAX_PHOTO_MEGABYTES = 15;
/** How a JPEG, a PNG and a WebP begin. Anything else is not worth a process. */
const SIGNATURE = /^(ffd8|89504e470d0a1a0a|52494646.{8}57454250)/;
const MAX_SECONDS = 30;
const DECODER = fileURLToPath(new URL('decoder.js', import.meta.url));
const TERMS = {
  megapixels: 50,
  memoryMegabytes: 230,
  storedSide: 3000,
  exitCodes: { notAPhoto: 20, tooLarge: 21 },
};

const oneAtATime = pLimit(1);
/** An account has one photo in that line, so that many of its own hold up nobody else's. */
const accountLines = new LRUCache<string, LimitFunction>({
  max: 1000,
  memoMethod: () => pLimit(1),
});

function tooLarge(cause: Cause): Refused {
  return new Refused({ status: 413, code: 'too_large', field: 'photo', ...cause });
}

export function photoTooLarge(): Refused {
  const values = { megabytes: MAX_PHOTO_MEGABYTES, megapixels: TERMS.megapixels };
  return tooLarge({ reason: 'photoTooLarge', values });
}

export function notAPhoto(): never {
  throw new Refused({ status: 400, code: 'invalid', field: 'photo', reason: 'notAPhoto' });
}

/** A small file can take gigabytes to decode, and only a process can be stopped and give it all back. */
async function decode(upload: Buffer): Promise<Buffer> {
  const decoding = promisify(execFile)(process.execPath, [DECODER, JSON.stringify(TERMS)], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: MAX_SECONDS * 1000,
    killSignal: 'SIGKILL',
  });
  decoding.child.stdin?.on('error', () => {}).end(upload);
  try {
    return (await decoding).stdout;
  } catch (error) {
    const { code, signal } = error as ExecFileException;
    if (code === TERMS.exitCodes.notAPhoto) notAPhoto();
    if (code === TERMS.exitCodes.tooLarge) throw photoTooLarge();
    throw signal === 'SIGKILL' ? tooLarge({ reason: 'photoTooDemanding' }) : error;
  }
}

/** An upright JPEG with no metadata, and so no place or time. */
export async function reencode(upload: Buffer, userId: string): Promise<Buffer> {
  if (!SIGNATURE.test(upload.toString('hex', 0, 12))) notAPhoto();
  return accountLines.memo(userId)(() => oneAtATime(decode, upload));
}
