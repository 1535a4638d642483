import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { firstResponse } from './plugins/first-response.js';

const tailwindConfig = fileURLToPath(new URL('tailwind.config.cjs', import.meta.url));

export default defineConfig({
  base: '/b/',
  plugins: [firstResponse(readFileSync(new URL('index.html', import.meta.url), 'utf8'))],
  css: { postcss: { plugins: [tailwindcss(tailwindConfig)] } },
  build: {
    outDir: '../../dist/guest',
    // Guests bring whatever phone they have.
    target: ['safari15', 'chrome100', 'firefox100'],
    assetsInlineLimit: 0,
    cssCodeSplit: false,
    modulePreload: false,
  },
  // The second build is `render.mjs`, with which the server draws the page's first screen.
  builder: {
    async buildApp(builder) {
      const { client, ssr } = builder.environments;
      await builder.build(client);
      ssr.config.build.emptyOutDir = false;
      await builder.build(ssr);
      const built = (name) => resolve(ssr.config.root, ssr.config.build.outDir, name);
      const { WORDS_FILES } = await import(pathToFileURL(built('render.mjs')).href);
      for (const { path, file } of WORDS_FILES) writeFileSync(built(path), JSON.stringify(file));
    },
  },
  environments: {
    client: {
      build: { rolldownOptions: { input: 'src/main.tsx', preserveEntrySignatures: 'strict' } },
    },
    ssr: {
      resolve: { noExternal: true },
      build: {
        target: 'node20',
        rolldownOptions: {
          input: 'src/render.tsx',
          output: { entryFileNames: 'render.mjs', codeSplitting: false },
        },
      },
    },
  },
});
