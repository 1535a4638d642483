// Builds the named parts (default: all) into dist/, skipping those whose inputs are unchanged.
import {
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fingerprint, isStamped, root, run, writeStamp } from './workspace.mjs';

const SHARED = ['package-lock.json', 'scripts/build.mjs', 'packages/core', 'packages/words'];
const FRONT_END = [...SHARED, 'packages/client', 'packages/theme'];

const PARTS = {
  server: {
    inputs: [...SHARED, 'package.json', 'apps/server'],
    build(out) {
      // The sibling packages are bundled; what the root package depends on is installed with it.
      const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
      const external = Object.keys(dependencies).map((name) => `--external:${name}`);
      run(
        `npx esbuild main=apps/server/src/main.ts decoder=apps/server/src/photos/decoder.js --bundle --platform=node --format=esm --log-level=warning --outdir=${out} ${external.join(' ')}`,
      );
    },
  },
  guest: {
    inputs: [...FRONT_END, 'apps/guest', 'scripts/precompress.mjs'],
    build(out) {
      run(`npx vite build --emptyOutDir --outDir ../../${out}`, 'apps/guest');
      run(`node scripts/precompress.mjs ${out}/assets dist/guest/assets`);
    },
  },
  scanner: {
    inputs: ['package-lock.json', 'apps/mobile/scanner', 'scripts/precompress.mjs'],
    build(out) {
      run(`npx tsx apps/mobile/scanner/build/main.ts ${out}`);
      run(`node scripts/precompress.mjs ${out} dist/scanner`);
    },
  },
  app: {
    inputs: [...FRONT_END, 'apps/mobile', 'scripts/load-hints.mjs', 'scripts/precompress.mjs'],
    async build(out) {
      // Expo exports only into its own project.
      run('npx expo export --platform web --output-dir dist/web', 'apps/mobile');
      renameSync(join(root, 'apps/mobile/dist/web'), join(root, out));
      run(`node scripts/load-hints.mjs ${out}`);
      run(`node apps/mobile/worker/build.mjs ${out}`);
      run(`node scripts/precompress.mjs ${out} dist/app`);
      await buildPart('scanner');
      cpSync(join(root, 'dist/scanner'), join(root, out, 'scanner'), { recursive: true });
    },
  },
};

/** Whether the lock's owner has died. A lock that was released meanwhile is not abandoned. */
function isAbandoned(lock) {
  try {
    process.kill(Number(readFileSync(lock, 'utf8')), 0);
    return false;
  } catch (error) {
    return error.code !== 'ENOENT';
  }
}

/** Two commands started together take turns, rather than write the same files. */
async function acquire(lock) {
  for (;;) {
    try {
      return writeFileSync(lock, String(process.pid), { flag: 'wx' });
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
      await sleep(300);
      if (isAbandoned(lock)) rmSync(lock, { force: true });
    }
  }
}

async function buildPart(name) {
  const lock = join(root, `dist/.${name}.lock`);
  const [stamp, staging, target] = [`dist/.${name}.built`, `dist/.${name}.next`, `dist/${name}`];
  await acquire(lock);
  try {
    const wanted = fingerprint(PARTS[name].inputs);
    if (isStamped(stamp, wanted) && existsSync(join(root, target))) return;
    console.error(`Building the ${name}…`);
    rmSync(join(root, staging), { recursive: true, force: true });
    await PARTS[name].build(staging);
    rmSync(join(root, target), { recursive: true, force: true });
    renameSync(join(root, staging), join(root, target));
    writeStamp(stamp, wanted);
  } finally {
    rmSync(lock, { force: true });
  }
}

// SKIP_BUILD lets `npm test` install packages without the build that `prepare` would run.
if (!process.env.SKIP_BUILD) {
  const named = process.argv.slice(2);
  mkdirSync(join(root, 'dist'), { recursive: true });
  for (const name of named.length > 0 ? named : Object.keys(PARTS)) await buildPart(name);
}
