import { readFileSync } from 'node:fs';
import { minify, transformWithOxc } from 'vite';

const EARLY_SCRIPT = new URL('../src/earlyTaps.ts', import.meta.url);

async function compileEarlyScript() {
  const { code } = await transformWithOxc(readFileSync(EARLY_SCRIPT, 'utf8'), 'earlyTaps.ts');
  return (await minify('earlyTaps.js', code)).code;
}

/**
 * Moves the scripts and the styles into the HTML, so the page arrives in one response.
 * Fonts stay separate files: text paints without them.
 */
export function inlinePage() {
  return {
    name: 'inline-page',
    apply: 'build',
    enforce: 'post',
    applyToEnvironment: ({ name }) => name === 'client',
    async generateBundle(_options, bundle) {
      const take = (extension) => {
        const names = Object.keys(bundle).filter((name) => name.endsWith(extension));
        if (names.length !== 1) this.error(`Expected one ${extension} file, found ${names.length}`);
        const file = bundle[names[0]];
        delete bundle[names[0]];
        return String(file.code ?? file.source).trim();
      };
      const script = take('.js').replaceAll('</script', '<\\/script');
      const styles = take('.css');
      const early = await compileEarlyScript();
      const page = bundle['index.html'];
      // Function replacements keep `$` in the code from being read as a pattern.
      page.source = String(page.source)
        .replace(/<script type="module"[^>]*><\/script>|<!-- .*? -->/g, '')
        .replace(/>\s+</g, '><')
        .replace('<!--early-->', () => `<script>${early}</script>`)
        .replace('</body>', () => `<script type="module">${script}</script></body>`)
        .replace(/<link rel="stylesheet"[^>]*>/, () => `<style>${styles}</style>`);
    },
  };
}
