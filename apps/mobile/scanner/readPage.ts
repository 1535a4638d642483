import type { Progress, Recognition, Turn } from './contract';
import type { LineText } from './lineWorker';
import type { Models } from './models';
import { lengthOf, readFrom, stripOf, turned, type Quad } from './pictures';

/** Below this, a line is a crease, a logo or a script that the model lacks. */
const MIN_CONFIDENCE = 0.5;
/** A reading is partial when more than this share of the print's length reads worse than `SURE`. */
const PARTIAL_SHARE = 0.3;
const SURE = 0.85;

/** To tell which way is up, the starts of a few lines are read both ways, a round at a time. */
const SAMPLE = {
  width: 256,
  perRound: 4,
  atMost: 12,
  /** A mean clarity that print reaches only when it is upright. */
  onlyUpright: 0.85,
  /** The lead in summed clarity that settles it otherwise. */
  clearLead: 1.5,
  /** Below this mean, neither way up is print. */
  minClarity: 0.4,
};
/** In line heights: the length of two or three rows. */
const FEW_LINES = 25;

/** Nonsense still reads with a confidence of about 0.7. This leaves it little weight. */
const clarityOf = ({ confidence }: LineText): number => confidence ** 4;

const totalLength = (quads: Quad[]): number =>
  quads.reduce((total, quad) => total + lengthOf(quad), 0);

const longestFirst = (quads: Quad[]): Quad[] =>
  [...quads].sort((a, b) => lengthOf(b) - lengthOf(a));

interface Survey {
  photo: ImageBitmap;
  quads: Quad[];
  /** What would stand the text upright. */
  turn: Turn;
  /** The length of print that would then be read, judged from a sample. */
  legible: number;
}

/** Finds the lines. Their shapes say whether they are sideways, and reading a few which way is up. */
async function survey(models: Models, photo: ImageBitmap): Promise<Survey> {
  const quads = await models.findLines(photo);
  const sideways = quads.map((quad) => readFrom(quad, 90));
  const axis = totalLength(sideways) > totalLength(quads) ? 90 : 0;
  const lines = longestFirst(axis === 90 ? sideways : quads);
  // The very longest are often rules of dashes, which read alike both ways.
  const usable = lines.slice(Math.floor(lines.length / 6));
  const stride = Math.ceil(usable.length / SAMPLE.atMost);
  const samples = usable.filter((_, index) => index % stride === 0);

  const clarityAt = async (sample: Quad[], turn: Turn): Promise<number> => {
    const strips = sample.map((quad) => () => stripOf(photo, readFrom(quad, turn), SAMPLE.width));
    return (await models.readLines(strips)).reduce((sum, line) => sum + clarityOf(line), 0);
  };
  let [asIs, flipped, count] = [0, 0, 0];
  while (count < samples.length && Math.abs(asIs - flipped) < SAMPLE.clearLead) {
    const sample = samples.slice(count, count + SAMPLE.perRound);
    asIs += await clarityAt(sample, 0);
    count += sample.length;
    if (asIs > SAMPLE.onlyUpright * count) break;
    flipped += await clarityAt(sample, 180);
  }
  const clarity = Math.max(asIs, flipped) / Math.max(1, count);
  return {
    photo,
    quads,
    turn: (asIs >= flipped ? axis : axis + 180) as Turn,
    legible: clarity < SAMPLE.minClarity ? 0 : totalLength(lines),
  };
}

/** Gives the photo upright, with the lines as found in it, and the turn that this took. */
async function standUpright(models: Models, taken: ImageBitmap): Promise<Omit<Survey, 'legible'>> {
  let [best, base] = [await survey(models, taken), 0];
  // Small print is often missed altogether when it is sideways.
  if (best.legible < FEW_LINES) {
    const across = await survey(models, turned(taken, 90));
    if (across.legible > best.legible) [best, base] = [across, 90];
  }
  const turn = ((base + best.turn) % 360) as Turn;
  if (best.turn === 0) return { ...best, turn };
  const photo = turned(best.photo, best.turn);
  return { photo, quads: await models.findLines(photo), turn };
}

/** Finds and reads a photo's lines, whichever way up it is. `report` may throw, to stop. */
export async function readPage(
  models: Models,
  taken: ImageBitmap,
  report: (progress: Progress) => void,
): Promise<Recognition> {
  report({ stage: 'searching' });
  const { photo, turn, quads: found } = await standUpright(models, taken);
  // The longest go first, so that the workers finish together.
  const quads = longestFirst(found);
  report({ stage: 'reading', done: 0, total: quads.length });
  const texts = await models.readLines(
    quads.map((quad) => () => stripOf(photo, quad)),
    (done) => report({ stage: 'reading', done, total: quads.length }),
  );
  const lines = quads.map((corners, index) => ({ corners, ...texts[index]! }));
  const unsure = lines.filter(({ confidence }) => confidence < SURE).map(({ corners }) => corners);
  return {
    lines: lines.filter(({ confidence }) => confidence >= MIN_CONFIDENCE),
    turn,
    partial: totalLength(unsure) > PARTIAL_SHARE * totalLength(quads),
  };
}
