// What the other scripts share. It runs before anything is installed, so it imports only Node.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = join(dirname(fileURLToPath(import.meta.url)), '..');

const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1' };
/** npm hands its flags down to scripts, but what they run is about the workspace alone. */
const NPM_ENV = {
  npm_config_global: '',
  npm_config_location: '',
  npm_config_allow_scripts: '',
  npm_config_dry_run: '',
};
const NOT_SOURCE = /^(?:node_modules|dist|ios|android|test|\..*|.*\.test\.tsx?)$/;

/** Runs a command line in a folder of the workspace, and throws if it fails. */
export function run(command, folder = '.', env = {}) {
  const { status } = spawnSync(command, {
    cwd: join(root, folder),
    env: { ...process.env, ...EXPO_ENV, ...NPM_ENV, ...env },
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) throw new Error(`"${command}" failed in ${folder}`);
}

function addToHash(hash, path) {
  const absolute = join(root, path);
  if (!existsSync(absolute)) return;
  if (!statSync(absolute).isDirectory())
    return void hash.update(path).update(readFileSync(absolute));
  for (const name of readdirSync(absolute).sort()) {
    if (!NOT_SOURCE.test(name)) addToHash(hash, join(path, name));
  }
}

export function fingerprint(paths) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const path of paths) addToHash(hash, path);
  return hash.digest('hex');
}

export function isStamped(stamp, value) {
  const file = join(root, stamp);
  return existsSync(file) && readFileSync(file, 'utf8') === value;
}

export function writeStamp(stamp, value) {
  const file = join(root, stamp);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, value);
}
