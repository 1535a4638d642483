import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './server';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface Cluster {
  /** The superuser's address, for `createDatabase`. */
  url: string;
  start(): Promise<void>;
  /** `immediate` is a crash: nothing is flushed, and the next start replays the log. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  /** Stops the cluster and deletes its data. */
  dispose(): Promise<void>;
}

/** Debian keeps PostgreSQL's programs off the PATH. */
function programPath(name: string): string {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

async function run(name: string, ...args: string[]): Promise<void> {
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const [program = '', ...rest] = [...asUser, programPath(name), ...args];
  await promisify(execFile)(program, rest, { cwd: tmpdir() });
}

/** Runs one statement on a connection of its own. */
export async function query(url: string, sql: string): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Makes an empty database and gives its `DATABASE_URL`. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `bills_${randomBytes(8).toString('hex')}`;
  await query(clusterUrl, `create database ${name}`);
  return new URL(name, clusterUrl).href;
}

/** Starts a throwaway PostgreSQL on loopback, with its default durability. */
export async function startCluster(): Promise<Cluster> {
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  chmodSync(folder, 0o1777);
  const data = join(folder, 'data');
  // A language's collation, as most hosts have, orders text differently from SQLite.
  const locale = ['--encoding=UTF8', '--locale=C', '--locale-provider=icu', '--icu-locale=en-US'];
  await run('initdb', '-D', data, '--username=postgres', '--auth=trust', '--no-sync', ...locale);

  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
  const start = (): Promise<void> =>
    run('pg_ctl', 'start', '-D', data, '-l', join(folder, 'log'), '-o', options);
  async function stop(mode = 'fast'): Promise<void> {
    if (existsSync(join(data, 'postmaster.pid')))
      await run('pg_ctl', 'stop', '-D', data, '-m', mode);
  }

  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    dispose: () => stop('immediate').then(() => rmSync(folder, { recursive: true })),
  };
}
