import sharp from 'sharp';
import { badInput, Refused } from '../http/errors';

export const MAX_PHOTO_MEGABYTES = 15;
const MAX_MEGAPIXELS = 50;
const MAX_STORED_SIDE = 3000;
const FORMATS = ['jpeg', 'png', 'webp'];

export function photoTooLarge(): Refused {
  const message = `A photo can be at most ${MAX_PHOTO_MEGABYTES} MB and ${MAX_MEGAPIXELS} megapixels`;
  return new Refused({ status: 413, code: 'too_large', field: 'photo', message });
}

export function notAPhoto(): never {
  throw badInput('photo', 'Send a JPEG, PNG or WebP image');
}

/** An upright JPEG with no metadata, and so no place or time. */
export async function reencode(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) notAPhoto();
  const image = sharp(upload, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(notAPhoto);
  if (!FORMATS.includes(format)) notAPhoto();
  if (width * height > MAX_MEGAPIXELS * 1e6) throw photoTooLarge();
  return image
    .autoOrient()
    .resize(MAX_STORED_SIDE, MAX_STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(notAPhoto);
}
