import { JPEG_QUALITY, shrinkFactor } from './photoSize';
import type { Turn } from './types';

/**
 * Draws a picture straight at its final size, and gives the JPEG's address. A canvas at the
 * picture's own size would stay blank in Safari past 16.7 megapixels.
 */
export async function drawPhoto(
  source: CanvasImageSource,
  size: { width: number; height: number },
  turn: Turn = 0,
): Promise<string> {
  const shrink = shrinkFactor(size.width, size.height);
  const [width, height] = [Math.round(size.width * shrink), Math.round(size.height * shrink)];
  const canvas = document.createElement('canvas');
  [canvas.width, canvas.height] = turn % 180 === 0 ? [width, height] : [height, width];
  const context = canvas.getContext('2d')!;
  // JPEG would make a transparent background black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((turn * Math.PI) / 180);
  context.drawImage(source, -width / 2, -height / 2, width, height);
  const jpeg = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
  if (!jpeg) throw new Error('The picture is empty');
  return URL.createObjectURL(jpeg);
}
