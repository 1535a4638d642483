// Writes a Brotli and a gzip copy beside each file in a folder that gains from one.
// Usage: precompress.mjs FOLDER PREVIOUS. A file that the previous build shares takes its copies.
import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|json|txt|ttf|wasm|onnx|ort|bin)$/;
/** The best quality is a tenth smaller, and takes seconds for each megabyte. */
const quality = (bytes) => (bytes.length < 2_000_000 ? 11 : 9);
const ENCODINGS = {
  br: (bytes) =>
    promisify(brotliCompress)(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: quality(bytes) },
    }),
  gz: promisify(gzip),
};

const [folder, previous] = process.argv.slice(2);

async function precompress(name) {
  const [path, old] = [join(folder, name), join(previous, name)];
  const bytes = await readFile(path);
  const unchanged = existsSync(`${old}.br`) && bytes.equals(await readFile(old));
  for (const [suffix, encode] of Object.entries(ENCODINGS)) {
    if (unchanged) await copyFile(`${old}.${suffix}`, `${path}.${suffix}`);
    else await writeFile(`${path}.${suffix}`, await encode(bytes));
  }
}

const names = await readdir(folder, { recursive: true });
await Promise.all(names.filter((name) => COMPRESSIBLE.test(name)).map(precompress));
