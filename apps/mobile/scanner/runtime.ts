import * as ort from 'onnxruntime-web/wasm';

export { ort };

/** The file that the build makes of loader.ts. */
declare const LOADER: string;

export async function openModel(
  runtime: WebAssembly.Module,
  model: ArrayBuffer,
): Promise<ort.InferenceSession> {
  const mjs = new URL(LOADER, import.meta.url).href;
  const loader: typeof import('./loader') = await import(mjs);
  loader.setCompiled(runtime);
  ort.env.wasm.wasmPaths = { mjs };
  // Threads need a cross-origin isolated page, which plain HTTP on a home network cannot be.
  ort.env.wasm.numThreads = 1;
  return ort.InferenceSession.create(model);
}
