import * as ort from 'onnxruntime-web/wasm';

export { ort };

export function openModel(runtime: ArrayBuffer, model: ArrayBuffer): Promise<ort.InferenceSession> {
  // Threads need a cross-origin isolated page, which plain HTTP on a home network cannot be.
  ort.env.wasm.numThreads = 1;
  ort.env.wasm.wasmBinary = runtime;
  return ort.InferenceSession.create(model);
}
