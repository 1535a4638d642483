import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, shrinkFactor } from './photoSize';
import type { Turn } from './types';

/** Gives a shrunken, turned JPEG. Rendering applies the camera's orientation to the pixels. */
export async function preparePhoto(uri: string, turn: Turn = 0): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const shrink = shrinkFactor(image.width, image.height);
  if (shrink < 1) context.resize({ width: Math.round(image.width * shrink) });
  if (turn !== 0) context.rotate(turn);
  if (shrink < 1 || turn !== 0) image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
