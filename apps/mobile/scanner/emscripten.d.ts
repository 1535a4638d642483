declare module 'onnxruntime-web/ort-wasm-simd-threaded.mjs' {
  export default function startRuntime(settings: {
    instantiateWasm(
      imports: WebAssembly.Imports,
      done: (instance: WebAssembly.Instance, module: WebAssembly.Module) => void,
    ): void;
  }): Promise<unknown>;
}
