import { wrap, type Remote } from 'comlink';
import { DetectionService, normalizeInputToRgb, type OrtModule } from 'paddleocr';
import type { Asset, Assets } from './contract';
import type { LineReader, LineText } from './lineWorker';
import { pixelsOf, type Quad } from './pictures';
import { openModel, ort } from './runtime';

/** Filled in by the build. */
declare const ASSETS: Assets;

/** Each takes a core, and memory for a runtime and a model of its own. */
const MAX_LINE_WORKERS = 4;
/** Lines are looked for in a copy of this area, so that a long receipt keeps its detail. */
const SEARCH_PIXELS = 960 * 720;
/** A thumbnail's print is found more surely when it is a little larger. */
const MAX_ENLARGEMENT = 1.5;

export interface Models {
  findLines(photo: ImageBitmap): Promise<Quad[]>;
  /** Cuts each strip only when a worker is free for it. `onRead` may throw, to stop the rest. */
  readLines(strips: (() => ImageData)[], onRead?: (done: number) => void): Promise<LineText[]>;
}

const addressOf = ({ name }: Asset): URL => new URL(name, import.meta.url);

async function download(asset: Asset, onBytes: (count: number) => void): Promise<ArrayBuffer> {
  const response = await fetch(addressOf(asset));
  if (!response.ok || !response.body) throw new Error(`${asset.name} answered ${response.status}`);
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, next) {
      onBytes(chunk.length);
      next.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(counter)).arrayBuffer();
}

function startLineWorker(...files: Parameters<LineReader['open']>) {
  const worker = new Worker(addressOf(ASSETS.lineWorker), { type: 'module' });
  const reader = wrap<LineReader>(worker);
  return new Promise<{ reader: Remote<LineReader> }>((resolve, reject) => {
    worker.onerror = () => reject(new Error('A line worker did not load'));
    reader.open(...files).then(() => resolve({ reader }), reject);
  });
}

async function findLines(detector: DetectionService, photo: ImageBitmap): Promise<Quad[]> {
  const scale = Math.min(MAX_ENLARGEMENT, Math.sqrt(SEARCH_PIXELS / (photo.width * photo.height)));
  // The model takes sides that are multiples of 32.
  const fit = (side: number): number => Math.max(1, Math.round((side * scale) / 32)) * 32;
  const { width, height, data } = pixelsOf(photo, fit(photo.width), fit(photo.height));
  const image = normalizeInputToRgb({ width, height, data: new Uint8Array(data.buffer) });
  const boxes = await detector.run(image, { maxSideLength: Math.max(width, height) });
  return boxes.map(
    ({ points }) =>
      points!.map(({ x, y }) => ({
        x: (x * photo.width) / width,
        y: (y * photo.height) / height,
      })) as Quad,
  );
}

export async function loadModels(onDownload: (share: number) => void): Promise<Models> {
  const wanted = [ASSETS.runtime, ASSETS.detection, ASSETS.recognition, ASSETS.characters];
  const total = wanted.reduce((sum, { size }) => sum + size, 0);
  let received = 0;
  const get = (asset: Asset): Promise<ArrayBuffer> =>
    download(asset, (count) => onDownload((received += count) / total));
  const [runtime, detection, recognition, characters] = await Promise.all([
    get(ASSETS.runtime).then((bytes) => WebAssembly.compile(bytes)),
    get(ASSETS.detection),
    get(ASSETS.recognition),
    get(ASSETS.characters),
  ]);

  const length = Math.min(MAX_LINE_WORKERS, navigator.hardwareConcurrency);
  const alphabet = new TextDecoder().decode(characters);
  const [workers, session] = await Promise.all([
    Promise.all(Array.from({ length }, () => startLineWorker(runtime, recognition, alphabet))),
    openModel(runtime, detection),
  ]);
  const detector = new DetectionService(ort as unknown as OrtModule, session as never);

  return {
    findLines: (photo) => findLines(detector, photo),
    async readLines(strips, onRead) {
      const texts: LineText[] = [];
      const waiting = [...strips.entries()];
      let done = 0;
      await Promise.all(
        workers.map(async ({ reader }) => {
          for (let next = waiting.shift(); next; next = waiting.shift()) {
            const [index, cut] = next;
            texts[index] = await reader.read(cut());
            onRead?.((done += 1));
          }
        }),
      );
      return texts;
    },
  };
}
