import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { Refused, type Cause } from '../http/errors';

export const MAX_PHOTO_MEGABYTES = 15;
const MAX_MEGAPIXELS = 50;
const MAX_SIDE = 20_000;
const MAX_DECODING_BYTES = 112 * 2 ** 20;
/** About as many rows as resizing holds at a time. */
const ROWS_IN_FLIGHT = 1000;
const MAX_SECONDS = 15;
const MAX_STORED_SIDE = 3000;

// Even reading a header runs that format's parser, so only these three may run.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// No image is opened twice, and the other cores are for claims.
sharp.cache(false);
sharp.concurrency(1);
const oneAtATime = pLimit(1);

function tooLarge(cause: Cause): Refused {
  return new Refused({ status: 413, code: 'too_large', field: 'photo', ...cause });
}

export function photoTooLarge(): Refused {
  const values = { megabytes: MAX_PHOTO_MEGABYTES, megapixels: MAX_MEGAPIXELS };
  return tooLarge({ reason: 'photoTooLarge', values });
}

export function notAPhoto(): never {
  throw new Refused({ status: 400, code: 'invalid', field: 'photo', reason: 'notAPhoto' });
}

/** Most files stream through row by row. The others are held whole as well. */
function decodingBytes(image: Metadata): number {
  const { format, width, height, channels } = image;
  const pixelBytes = channels * (image.depth === 'ushort' ? 2 : 1);
  const rows = width * pixelBytes * Math.min(height, ROWS_IN_FLIGHT);
  if (format === 'webp') return rows + width * height * 4;
  if (!image.isProgressive) return rows;
  if (format === 'png') return rows + width * height * pixelBytes;
  // Two bytes a coefficient. "4:2:0" stands for any subsampling, which at least halves the colour.
  return rows + width * height * 2 * (image.chromaSubsampling === '4:2:0' ? 2 : channels);
}

function refuseCostly(image: Metadata): void {
  if (image.width * image.height > MAX_MEGAPIXELS * 1e6) throw photoTooLarge();
  if (Math.max(image.width, image.height) > MAX_SIDE)
    throw tooLarge({ reason: 'photoTooLong', values: { pixels: MAX_SIDE } });
  if (decodingBytes(image) > MAX_DECODING_BYTES) throw tooLarge({ reason: 'photoTooDemanding' });
}

/** An upright JPEG with no metadata, and so no place or time. */
export async function reencode(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) notAPhoto();
  return oneAtATime(async () => {
    const image = sharp(upload, { limitInputPixels: false });
    refuseCostly(await image.metadata().catch(notAPhoto));
    return image
      .autoOrient()
      .resize(MAX_STORED_SIDE, MAX_STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .timeout({ seconds: MAX_SECONDS })
      .toBuffer()
      .catch(({ message }: Error) => {
        if (message.includes('timeout')) throw tooLarge({ reason: 'photoTooDemanding' });
        notAPhoto();
      });
  });
}
