import { recognizeText } from 'expo-mlkit-ocr';
import { lacksNames, placedLines, uprightness, type PhoneLine } from './phoneLines';
import { preparePhoto } from './preparePhoto';
import type { Recognition, RecognizeOptions, Turn } from './types';

const TURNS: Turn[] = [0, 90, 270, 180];

/** Every phone that runs the app has a recogniser, and it needs no preparing. */
export const canRecognize = (): boolean => true;
export const holdRecogniser = (): (() => void) => () => undefined;

/**
 * Reads a photo on the phone itself. The library gives neither a line's angle nor a confidence,
 * so the photo is turned and read again until its amounts lie as a receipt's do.
 */
export async function recognizeReceipt(
  uri: string,
  { signal }: RecognizeOptions,
): Promise<Recognition> {
  let best = { lines: [] as PhoneLine[], turn: TURNS[0]!, amounts: -1 };
  for (const turn of TURNS) {
    const { blocks } = await recognizeText(turn === 0 ? uri : await preparePhoto(uri, turn));
    // On Android, a line that ML Kit could not place has an empty box.
    const lines = blocks.flatMap((block) => block.lines).filter((line) => line.boundingBox.width);
    const { amounts, certain } = uprightness(lines);
    if (certain || amounts > best.amounts) best = { lines, turn, amounts };
    if (certain || signal.aborted) break;
  }
  return { lines: placedLines(best.lines), turn: best.turn, partial: lacksNames(best.lines) };
}
