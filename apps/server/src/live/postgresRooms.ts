import { setTimeout as sleep } from 'node:timers/promises';
import type { BillMessage } from '@receipt-splitting/core';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import { promptConnection } from '../db/postgres';
import type { Db } from '../db/tables';
import type { Publish, RoomListener, Rooms } from './rooms';

const CHANNEL = 'receipt_splitting';
/** PostgreSQL refuses a payload of this size or more. */
const PAYLOAD_LIMIT_BYTES = 8000;
const CHECK_EVERY_MS = 1000;

function payloadOf(shareCode: string, message: BillMessage): string {
  const payload = JSON.stringify([shareCode, message]);
  if (Buffer.byteLength(payload) < PAYLOAD_LIMIT_BYTES) return payload;
  return payloadOf(shareCode, { version: message.version, events: [{ type: 'bill.changed' }] });
}

function publisherOn(trx: Db): Publish {
  return async (shareCode, message) => {
    await sql`select pg_notify(${CHANNEL}, ${payloadOf(shareCode, message)})`.execute(trx);
  };
}

/** Rooms for every server on one database. Each hears its own writes as it hears the others'. */
export async function openPostgresRooms(
  db: Db,
  url: string,
  log: FastifyBaseLogger,
): Promise<Rooms> {
  const listeners: RoomListener[] = [];
  const closing = new AbortController();
  let client: pg.Client | undefined;

  function relay({ payload = '' }: pg.Notification): void {
    try {
      const [shareCode, message] = JSON.parse(payload) as Parameters<Publish>;
      for (const listener of listeners) listener.hear(shareCode, message);
    } catch (err) {
      log.warn({ err }, 'unreadable notification');
    }
  }

  async function hangUp(): Promise<void> {
    const old = client;
    client = undefined;
    await old?.end();
  }

  /** Only a query reveals a connection that died without a word, so one is sent in any case. */
  async function keepListening(): Promise<void> {
    try {
      if (client) return void (await client.query('select 1'));
      client = new pg.Client(promptConnection(url));
      // The next query reports the error.
      client.on('notification', relay).on('error', () => {});
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      await Promise.all(listeners.map((listener) => listener.catchUp?.()));
    } catch (err) {
      log.warn({ err }, 'not hearing the database');
      await hangUp();
    }
  }

  async function watch(): Promise<void> {
    const { signal } = closing;
    while (await sleep(CHECK_EVERY_MS, true, { signal }).catch(() => false)) await keepListening();
    await hangUp();
  }

  await keepListening();
  const watching = watch();
  return {
    transact: (_subject, work) => db.transaction().execute((trx) => work(trx, publisherOn(trx))),
    subscribe: (listener) => void listeners.push(listener),
    close() {
      closing.abort();
      return watching;
    },
  };
}
