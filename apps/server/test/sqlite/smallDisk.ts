import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { tempDir } from '../support';

const OWN_MOUNTS = ['--user', '--map-root-user', '--mount'];

/** It takes Linux with user namespaces, but not root. CI fails rather than skip. */
export const canMount =
  Boolean(process.env.CI) || spawnSync('unshare', [...OWN_MOUNTS, 'true']).status === 0;

/** A real file system of this size, which only programs started under `launcher` can see. */
export async function smallDisk(megabytes) {
  const folder = tempDir();
  const mount = `mount -t tmpfs -o size=${megabytes}m none ${folder} && echo && cat`;
  const holder = spawn('unshare', [...OWN_MOUNTS, 'sh', '-c', mount]);
  onTestFinished(() => void holder.stdin.end());
  await once(holder.stdout, 'data');

  const enter = [`--target=${holder.pid}`, '--user', '--mount', '--preserve-credentials'];
  const shell = (line) => String(execFileSync('nsenter', [...enter, 'sh', '-c', line]));
  return {
    folder,
    launcher: ['nsenter', ...enter],
    /** As another program would, to the last byte. */
    fill: () => shell(`cat /dev/zero >> ${folder}/filler 2>/dev/null; true`),
    makeReadOnly: () => shell(`mount -o remount,bind,ro ${folder}`),
  };
}
