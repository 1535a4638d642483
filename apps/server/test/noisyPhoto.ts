import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A square that hardly compresses, so that a few of them fill a quota. */
export function noisyPhoto(side) {
  const raw = { width: side, height: side, channels: 3 };
  return sharp(randomBytes(side * side * 3), { raw })
    .jpeg()
    .toBuffer();
}
