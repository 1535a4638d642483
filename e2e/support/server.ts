import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../dist/server/main.js', import.meta.url));

export interface RunningServer {
  url: string;
  dataDir: string;
  pid(): number;
  start(): Promise<void>;
  /** Sends SIGKILL unless told otherwise, and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
  restart(): Promise<void>;
  /** Stops the server and deletes its data. */
  dispose(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/**
 * Runs the built server as its own process, on loopback, with an empty database.
 * Its log goes to the file descriptor `logs`, if given. `launcher` is a command to run it under. `main` names another build's entry.
 */
export async function startServer(
  settings: Record<string, string> = {},
  logs: 'ignore' | number = 'ignore',
  launcher: string[] = [],
  main = MAIN,
): Promise<RunningServer> {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const dataDir = mkdtempSync(join(tmpdir(), 'receipt-splitting-'));
  const env = {
    PORT: String(port),
    PUBLIC_URL: url,
    DATA_DIR: dataDir,
    LOCAL_SIGN_IN: 'loopback',
    ...settings,
  };
  let child: ChildProcess;
  const running = (): boolean => child.exitCode === null && child.signalCode === null;

  async function start(): Promise<void> {
    const [program, ...words] = [...launcher, process.execPath, main];
    child = spawn(program!, words, { env, stdio: ['ignore', logs, 'inherit'] });
    for (let attempt = 0; attempt < 1200 && running(); attempt += 1) {
      const health = await fetch(`${url}/healthz`).catch(() => null);
      if (health?.ok) return;
      await sleep(50);
    }
    child.kill('SIGKILL');
    throw new Error('The server did not start');
  }

  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    if (running()) {
      child.kill(signal);
      await once(child, 'exit');
    }
    return child.exitCode;
  }

  await start();
  return {
    url,
    dataDir,
    pid: () => child.pid!,
    start,
    stop,
    restart: () => stop().then(start),
    dispose: () => stop().then(() => rmSync(dataDir, { recursive: true })),
  };
}
