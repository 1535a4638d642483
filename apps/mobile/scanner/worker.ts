// The web build's text recogniser. It is bundled apart from the app and loaded only for a scan.
import { expose } from 'comlink';
import type { Progress, Recogniser, Recognition } from './contract';
import { loadModels, type Models } from './models';
import { practicePhoto } from './pictures';
import { readPage } from './readPage';

let reading: AbortController | undefined;
let percent = 0;
let onDownload: (() => void) | undefined;

const loading: Promise<Models> = loadModels((share) => {
  const before = percent;
  percent = Math.floor(100 * share);
  if (percent > before) onDownload?.();
});

/** A model runs one thing at a time, so each reading waits for the last to stop. */
let queue: Promise<unknown> = Promise.resolve();

function start(
  photo: () => Promise<ImageBitmap>,
  onProgress?: (progress: Progress) => void,
): Promise<Recognition> {
  reading?.abort();
  const { signal } = (reading = new AbortController());
  const result = queue.then(async () =>
    readPage(await loading, await photo(), (progress) => {
      signal.throwIfAborted();
      onProgress?.(progress);
    }),
  );
  queue = result.catch(() => undefined);
  return result;
}

const recogniser: Recogniser = {
  async prepare() {
    // Browsers compile WebAssembly for speed only once it has run. A real photo cuts this short.
    start(async () => practicePhoto()).catch(() => undefined);
    await loading;
  },
  read(photo, onProgress) {
    onDownload = () =>
      onProgress(percent < 100 ? { stage: 'downloading', percent } : { stage: 'searching' });
    onDownload();
    return start(() => createImageBitmap(photo), onProgress);
  },
  cancel: () => reading?.abort(),
};

expose(recogniser);
