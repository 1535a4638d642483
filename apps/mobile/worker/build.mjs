// Makes the web build in the folder given installable: it adds the icons and the service worker.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import sharp from 'sharp';

const folder = process.argv[2];
const locate = (path) => fileURLToPath(import.meta.resolve(path));

for (const size of [180, 192, 512]) {
  await sharp(locate('../assets/icon.png'))
    .resize(size)
    .png({ palette: true })
    .toFile(join(folder, `icon-${size}.png`));
}

const page = readFileSync(join(folder, 'index.html'));
// Their names change with their contents. Devanagari is large, and fetched only where it is read.
const hashed = readdirSync(folder, { recursive: true })
  .map((name) => `/${name.replaceAll(sep, '/')}`)
  .filter((url) => /^\/(_expo|assets)\/.*\.(js|css|woff2)$/.test(url) && !/devanagari/.test(url));
const files = [
  { url: '/index.html', revision: createHash('sha256').update(page).digest('hex') },
  ...hashed.sort().map((url) => ({ url, revision: null })),
];

await build({
  entryPoints: [locate('./sw.ts')],
  outdir: folder,
  bundle: true,
  minify: true,
  target: 'safari15.4',
  define: { FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
});
