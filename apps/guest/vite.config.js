import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { inlinePage } from './plugins/inline-page.js';

const tailwindConfig = fileURLToPath(new URL('tailwind.config.cjs', import.meta.url));

export default defineConfig({
  base: '/b/',
  plugins: [inlinePage()],
  css: { postcss: { plugins: [tailwindcss(tailwindConfig)] } },
  build: {
    outDir: '../../dist/guest',
    // Guests bring whatever phone they have. Safari 15.4 is the first with <dialog>.
    target: ['safari15.4', 'chrome100', 'firefox100'],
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
    },
  },
  environments: {
    ssr: {
      resolve: { noExternal: true },
      build: {
        target: 'node20',
        rolldownOptions: { input: 'src/render.tsx', output: { entryFileNames: 'render.mjs' } },
      },
    },
  },
});
