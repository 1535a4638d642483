import type { RecognizedLine } from '@receipt-splitting/core';
import type { recognizeText } from 'expo-mlkit-ocr';

export type PhoneLine = Awaited<
  ReturnType<typeof recognizeText>
>['blocks'][number]['lines'][number];

/** Two digits at the end of a line, but for a currency's sign or a tax code. */
const ENDS_IN_AMOUNT = /\d\d\D{0,4}$/;
const ENOUGH_AMOUNTS = 3;

const amountsOf = (lines: PhoneLine[]): PhoneLine[] =>
  lines.filter(({ text }) => ENDS_IN_AMOUNT.test(text));

const rightOf = ({ boundingBox: { x, width } }: PhoneLine): number => x + width;

/** A recogniser may read upside-down print correctly, and then its words run leftwards. */
function runsLeftwards({ elements }: PhoneLine): boolean {
  return (elements[0]?.boundingBox.x ?? 0) > (elements.at(-1)?.boundingBox.x ?? 0);
}

/** How many amounts lie level and on the right, and whether that settles which way is up. */
export function uprightness(lines: PhoneLine[]): { amounts: number; certain: boolean } {
  const left = Math.min(...lines.map(({ boundingBox }) => boundingBox.x));
  const right = Math.max(...lines.map(rightOf));
  const all = amountsOf(lines);
  const amounts = all.filter(
    (line) =>
      line.boundingBox.width > line.boundingBox.height &&
      rightOf(line) > right - (right - left) / 3 &&
      !runsLeftwards(line),
  ).length;
  return { amounts, certain: amounts >= ENOUGH_AMOUNTS && amounts > all.length / 2 };
}

/** The phones' recognisers know Latin letters only: of another script they give just the amounts. */
export function lacksNames(lines: PhoneLine[]): boolean {
  const worded = lines.filter(({ text }) => /[a-z]{3}/i.test(text));
  return worded.length < amountsOf(lines).length / 2;
}

export function placedLines(lines: PhoneLine[]): RecognizedLine[] {
  return lines.map(({ text, boundingBox: { x, y, width, height } }) => ({
    text,
    corners: [
      { x, y },
      { x: x + width, y },
      { x: x + width, y: y + height },
      { x, y: y + height },
    ],
  }));
}
