import { drawPhoto } from './drawPhoto.web';
import type { Turn } from './types';

/** Gives a shrunken, turned JPEG. The browser applies the camera's orientation as it decodes. */
export async function preparePhoto(uri: string, turn: Turn = 0): Promise<string> {
  const image = new Image();
  await new Promise((resolve, reject) => {
    Object.assign(image, { onload: resolve, onerror: reject, src: uri });
  });
  return drawPhoto(image, image, turn);
}
