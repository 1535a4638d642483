// The web build's text recogniser. It is bundled apart from the app and loaded only for a scan.
import * as ort from 'onnxruntime-web/wasm';
import { PaddleOcrService, type OrtModule } from 'paddleocr';
import type { ScannerMessage } from '../src/scan/types';

const send = (message: ScannerMessage): void => postMessage(message);

async function asset(name: string): Promise<Response> {
  const response = await fetch(new URL(name, import.meta.url));
  if (!response.ok) throw new Error(`The recogniser's ${name} answered ${response.status}`);
  return response;
}

async function createService(): Promise<PaddleOcrService> {
  // Threads need a cross-origin isolated page, which plain HTTP on a home network cannot be.
  ort.env.wasm.numThreads = 1;
  const [detection, recognition, characters] = await Promise.all([
    asset('ch_PP-OCRv4_det_infer.onnx').then((file) => file.arrayBuffer()),
    asset('ch_PP-OCRv4_rec_infer.onnx').then((file) => file.arrayBuffer()),
    asset('ppocr_keys_v1.txt').then((file) => file.text()),
  ]);
  return PaddleOcrService.createInstance({
    ort: ort as unknown as OrtModule,
    detection: { modelBuffer: detection },
    recognition: {
      modelBuffer: recognition,
      charactersDictionary: [...characters.trimEnd().split('\n'), ' '],
    },
  });
}

async function recognize(photo: ImageBitmap): Promise<void> {
  const { width, height } = photo;
  const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
  canvas.drawImage(photo, 0, 0);
  const data = new Uint8Array(canvas.getImageData(0, 0, width, height).data.buffer);
  const results = await (
    await createService()
  ).recognize(
    { width, height, data },
    {
      onProgress({ type, progress }) {
        if (type === 'rec' && progress.total > 0)
          send({ progress: progress.current / progress.total });
      },
    },
  );
  send({
    lines: results.flatMap(({ text, box }) => (box.points ? [{ text, corners: box.points }] : [])),
  });
}

addEventListener('message', ({ data }: MessageEvent<ImageBitmap>) => {
  recognize(data).catch((error: unknown) => send({ failure: String(error) }));
});
