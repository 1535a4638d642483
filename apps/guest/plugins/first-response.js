import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const EARLY_SCRIPT = fileURLToPath(new URL('../src/early/main.ts', import.meta.url));

async function compileEarlyScript(target) {
  const lib = { entry: EARLY_SCRIPT, formats: ['iife'], name: 'early' };
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'warn',
    build: { lib, target, write: false },
  });
  return output[0].code.trim();
}

/**
 * Writes `index.html`, which the server fills in. It holds the styles and the early script, and
 * names the main script. That and the fonts stay separate files: the first screen needs neither.
 */
export function firstResponse(template) {
  return {
    name: 'first-response',
    apply: 'build',
    enforce: 'post',
    applyToEnvironment: ({ name }) => name === 'client',
    async generateBundle(_options, bundle) {
      const only = (extension) => {
        const names = Object.keys(bundle).filter((name) => name.endsWith(extension));
        if (names.length !== 1) this.error(`Expected one ${extension} file, found ${names.length}`);
        return names[0];
      };
      const { base, build: settings } = this.environment.config;
      const parts = {
        styles: `<style>${String(bundle[only('.css')].source).trim()}</style>`,
        // `modulepreload` would also compile it, just as the first screen is being laid out.
        script: `<link rel="preload" as="script" crossorigin id="script" href="${base}${only('.js')}">`,
        early: `<script>${await compileEarlyScript(settings.target)}</script>`,
      };
      delete bundle[only('.css')];
      const source = template
        .replace(/<!-- .*? -->/g, '')
        .replace(/>\s+</g, '><')
        .replace(/<!--(styles|script|early)-->/g, (_, name) => parts[name]);
      this.emitFile({ type: 'asset', fileName: 'index.html', source });
    },
  };
}
