import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Enough for small print, whatever the receipt's shape. */
const MAX_PIXELS = 3_000_000;

/** Gives an upright, shrunken JPEG. Rendering applies the camera's orientation to the pixels. */
export async function preparePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const shrink = Math.sqrt(MAX_PIXELS / (image.width * image.height));
  if (shrink < 1)
    image = await context.resize({ width: Math.round(image.width * shrink) }).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 })).uri;
}
