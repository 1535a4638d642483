import { proxy, wrap, type Remote } from 'comlink';
import { WORKER_NAME, type Recogniser } from '../../scanner/contract';
import type { Recognition, RecognizeOptions } from './types';

/** A module that names one function, which returns a SIMD vector. */
const SIMD_PROBE = [0, 97, 115, 109, 1, 0, 0, 0, 1, 5, 1, 96, 0, 1, 123];
/** Long enough to check one photo's rows and scan the next. After it, the memory is given back. */
const KEEP_MS = 120_000;

interface Running {
  worker: Worker;
  recogniser: Remote<Recogniser>;
  /** Rejects if the worker or its models do not load, and otherwise never settles. */
  failure: Promise<never>;
}

let running: Running | undefined;
let idle: ReturnType<typeof setTimeout> | undefined;

function stop(): void {
  running?.worker.terminate();
  running = undefined;
}

function start(): Running {
  const worker = new Worker(`/scanner/${WORKER_NAME}`, { type: 'module' });
  const recogniser = wrap<Recogniser>(worker);
  const failure = new Promise<never>((_resolve, reject) => {
    worker.onerror = () => reject(new Error('The recogniser did not load'));
    recogniser.prepare().catch(reject);
  });
  failure.catch(() => running?.worker === worker && stop());
  return { worker, recogniser, failure };
}

/** Safari has both from 16.4, though not in Lockdown Mode. */
export function canRecognize(): boolean {
  return (
    typeof OffscreenCanvas !== 'undefined' &&
    typeof WebAssembly !== 'undefined' &&
    WebAssembly.validate(new Uint8Array(SIMD_PROBE))
  );
}

/** Gets the recogniser ready ahead of a photo. Returns the function that lets it go. */
export function holdRecogniser(): () => void {
  clearTimeout(idle);
  if (canRecognize()) running ??= start();
  return () => {
    idle = setTimeout(stop, KEEP_MS);
  };
}

/** Reads a photo in the browser, whichever way up it is. */
export async function recognizeReceipt(
  uri: string,
  { signal, onProgress }: RecognizeOptions,
): Promise<Recognition> {
  const photo = await (await fetch(uri)).blob();
  if (signal.aborted) throw new Error('The scan was cancelled');
  const { recogniser, failure } = (running ??= start());
  signal.addEventListener('abort', () => void recogniser.cancel());
  try {
    return await Promise.race([recogniser.read(photo, proxy(onProgress)), failure]);
  } catch (error) {
    // A runtime that has failed, as when memory ran out, does not recover.
    if (!signal.aborted) stop();
    throw error;
  }
}
