// Reads one line of print at a time. Several of these workers share a photo's lines.
import { expose } from 'comlink';
import { openModel, ort } from './runtime';

export interface LineText {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

/** Without a margin after it, the model loses a line's last character. */
const MARGIN = 16;

let session: ort.InferenceSession;
/** By the model's classes, of which the first is "no character here". */
let alphabet: string[];

function tensorOf({ data, width, height }: ImageData): ort.Tensor {
  const padded = width + MARGIN;
  const values = new Float32Array(3 * height * padded);
  for (let channel = 0; channel < 3; channel += 1) {
    for (let y = 0; y < height; y += 1) {
      const row = (channel * height + y) * padded;
      for (let x = 0; x < width; x += 1)
        values[row + x] = data[(y * width + x) * 4 + channel]! / 127.5 - 1;
    }
  }
  return new ort.Tensor('float32', values, [1, 3, height, padded]);
}

/** Takes the likeliest class at each step along the line, counting a run of one class once. */
function decode(odds: Float32Array): LineText {
  let [text, count, total, previous] = ['', 0, 0, 0];
  for (let step = 0; step < odds.length; step += alphabet.length) {
    let best = 0;
    for (let other = 1; other < alphabet.length; other += 1)
      if (odds[step + other]! > odds[step + best]!) best = other;
    if (best !== 0 && best !== previous) {
      text += alphabet[best];
      total += odds[step + best]!;
      count += 1;
    }
    previous = best;
  }
  return { text, confidence: count > 0 ? total / count : 0 };
}

const lineReader = {
  async open(runtime: WebAssembly.Module, model: ArrayBuffer, characters: string): Promise<void> {
    alphabet = ['', ...characters.trimEnd().split('\n'), ' '];
    session = await openModel(runtime, model);
  },
  async read(strip: ImageData): Promise<LineText> {
    const results = await session.run({ [session.inputNames[0]!]: tensorOf(strip) });
    return decode(results[session.outputNames[0]!]!.data as Float32Array);
  },
};

export type LineReader = typeof lineReader;
expose(lineReader);
