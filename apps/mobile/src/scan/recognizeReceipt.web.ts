import type { RecognizedLine } from '@receipt-splitting/core';
import type { RecognizeOptions, ScannerMessage } from './types';

/** Reads an upright photo in a worker, which lives for one scan. */
export async function recognizeReceipt(
  uri: string,
  { signal, onProgress }: RecognizeOptions = {},
): Promise<RecognizedLine[]> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  signal?.throwIfAborted();
  const worker = new Worker('/scanner/worker.js', { type: 'module' });
  return new Promise<RecognizedLine[]>((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(signal.reason));
    worker.onerror = () => reject(new Error('The recogniser did not load'));
    worker.onmessage = ({ data }: MessageEvent<ScannerMessage>) => {
      if ('progress' in data) onProgress?.(data.progress);
      else if ('lines' in data) resolve(data.lines);
      else reject(new Error(data.failure));
    };
    worker.postMessage(photo, [photo]);
  }).finally(() => worker.terminate());
}
