// Wraps the runtime's own loader, which takes only bytes: WebKit would then compile all 15 MB
// again for each worker. The runtime imports this file by its address.
import startRuntime from 'onnxruntime-web/ort-wasm-simd-threaded.mjs';

let compiled: WebAssembly.Module;

export function setCompiled(runtime: WebAssembly.Module): void {
  compiled = runtime;
}

export default function startCompiled(settings: object): Promise<unknown> {
  return new Promise((resolve, reject) => {
    startRuntime({
      ...settings,
      instantiateWasm(imports, done) {
        WebAssembly.instantiate(compiled, imports).then((ready) => done(ready, compiled), reject);
      },
    }).then(resolve, reject);
  });
}
