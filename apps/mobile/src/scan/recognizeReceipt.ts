import type { RecognizedLine } from '@receipt-splitting/core';
import { recognizeText } from 'expo-mlkit-ocr';
import type { RecognizeOptions } from './types';

/** Reads an upright photo on the phone itself. */
export async function recognizeReceipt(
  uri: string,
  { onProgress }: RecognizeOptions = {},
): Promise<RecognizedLine[]> {
  const { blocks } = await recognizeText(uri);
  onProgress?.(1);
  return blocks
    .flatMap((block) => block.lines)
    .map(({ text, boundingBox: { x, y, width, height } }) => ({
      text,
      corners: [
        { x, y },
        { x: x + width, y },
        { x: x + width, y: y + height },
        { x, y: y + height },
      ],
    }));
}
