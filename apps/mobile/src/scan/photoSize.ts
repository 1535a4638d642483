/** Enough for small print, whatever the receipt's shape. */
const MAX_PIXELS = 3_000_000;

/** The factor, at most 1, by which a photo is shrunk before it is read and stored. */
export function shrinkFactor(width: number, height: number): number {
  return Math.min(1, Math.sqrt(MAX_PIXELS / (width * height)));
}

export const JPEG_QUALITY = 0.92;
