import { Kysely, PostgresDialect, sql, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { migrate, refuseNewerDatabase } from './migrations';
import { Outage } from './outage';
import type { Db, Tables } from './tables';

/** Clients give up after 8 s, so a database that has gone silent must be noticed before that. */
const PATIENCE_MS = 3000;
const POOL_SIZE = 10;

/**
 * SQLSTATEs of a lost connection, a read-only or timed-out session, a deadlock, a full disk or other
 * exhausted resource, a shutdown or cancelled statement, and an I/O error.
 */
const OUTAGE_CODES = /^(08|25006|25P03|40|53|57|58)/;

/**
 * Said once connected, since a pooler refuses them as start-up parameters. A server that freezes or
 * loses its network must not keep a bill locked for the others.
 */
const SESSION_SETTINGS = `set statement_timeout = ${PATIENCE_MS};
  set idle_in_transaction_session_timeout = ${PATIENCE_MS};
  set synchronous_commit = on`;

/** Settings for a connection on which nothing should take long. */
export function promptConnection(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
  };
}

/** A pooled connection that reports an `Outage`, and is never used again after one. */
async function borrow(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new Outage(error);
  });
  let outage: Outage | undefined;

  async function query(sql: string, parameters: unknown[]): Promise<pg.QueryResult> {
    // A rollback would only wait for a second timeout. Closing the connection does its job.
    if (outage) throw outage;
    try {
      return await client.query(sql, parameters);
    } catch (error) {
      if (error instanceof pg.DatabaseError && !OUTAGE_CODES.test(error.code ?? '')) throw error;
      throw (outage = new Outage(error));
    }
  }

  // The cast leaves out cursors, which nothing here uses.
  return { query, release: () => client.release(outage) } as unknown as PostgresPoolClient;
}

function connect(config: pg.PoolConfig): Db {
  const pool = new pg.Pool(config);
  // Unheard, these events end the process. The pool replaces the connection, and a query reports it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const dialect = new PostgresDialect({
    pool: { connect: () => borrow(pool), end: () => pool.end() },
  });
  return new Kysely<Tables>({ dialect });
}

/** SQL_ASCII converts nothing, so it too holds every name. */
async function refuseNarrowEncoding(db: Db): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]!.server_encoding;
  if (!['UTF8', 'SQL_ASCII'].includes(encoding)) {
    throw new Error(`the database's encoding is ${encoding}. Create one with UTF8`);
  }
}

/**
 * Connects and migrates, with no limit on how long a statement takes. Servers that start together take
 * turns, under Kysely's advisory lock.
 */
export async function openUnhurried(url: string): Promise<Db> {
  const db = connect({ connectionString: url, connectionTimeoutMillis: PATIENCE_MS });
  try {
    await refuseNarrowEncoding(db);
    await refuseNewerDatabase(db);
    await migrate(db);
    return db;
  } catch (cause) {
    await db.destroy();
    throw new Error(`Check DATABASE_URL: ${(cause as Error).message}`, { cause });
  }
}

export async function openPostgres(url: string): Promise<Db> {
  await (await openUnhurried(url)).destroy();
  const onConnect = (client: pg.ClientBase): Promise<unknown> => client.query(SESSION_SETTINGS);
  return connect({ ...promptConnection(url), max: POOL_SIZE, onConnect });
}
