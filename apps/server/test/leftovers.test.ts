// Release 0.2.0 split what was unclaimed at the lock by writing claims marked `leftover`.
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createAccounts } from '../src/db/migrations/001-accounts';
import { createBills } from '../src/db/migrations/002-bills';
import { createSignIns } from '../src/db/migrations/003-sign-ins';
import { createPhotos } from '../src/db/migrations/004-photos';
import { indexJoinedBills } from '../src/db/migrations/005-joined-bills';
import { markLeftovers } from '../src/db/migrations/006-leftovers';
import { newDatabaseUrl, startServer, tempDir } from './support';

const THEN = '2027-01-01T20:00:00.000Z';
const PEOPLE = ['p0', 'p1', 'p2', 'p3', 'p4', 'p5'];

async function openAsReleased(dataDir, databaseUrl) {
  const dialect = databaseUrl
    ? new PostgresDialect({ pool: new pg.Pool({ connectionString: databaseUrl }) })
    : new SqliteDialect({ database: new Sqlite(join(dataDir, 'bills.sqlite')) });
  const db = new Kysely({ dialect });
  const getMigrations = async () => ({
    '001-accounts': { up: createAccounts },
    '002-bills': { up: createBills },
    '003-sign-ins': { up: createSignIns },
    '004-photos': { up: createPhotos },
    '005-joined-bills': { up: indexJoinedBills },
    '006-leftovers': { up: markLeftovers },
  });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  expect(error).toBeUndefined();
  return db;
}

/** A line that a lock split: some people had counted units, and all of them share the rest. */
const splitLine = fc.record({
  price: fc.oneof(fc.nat(9999), fc.nat(10 ** 11)),
  people: fc.shuffledSubarray(PEOPLE, { minLength: 1 }),
  counts: fc.array(fc.constantFrom(null, null, 1, 2, 3, 11), { minLength: 6, maxLength: 6 }),
  unitsLeft: fc.integer({ min: 1, max: 30 }),
});

const quantityOf = ({ people, counts, unitsLeft }) =>
  people.reduce((units, _, n) => units + counts[n], unitsLeft);

/** What each of a line's people paid for it in that release. */
function centsThen(line) {
  const { price, people, counts, unitsLeft } = line;
  const whole = BigInt(quantityOf(line) * people.length);
  const quotas = people.map((id, n) => {
    const product = BigInt(price) * BigInt(counts[n] * people.length + unitsLeft);
    return { id, cents: Number(product / whole), remainder: Number(product % whole) };
  });
  const odd = quotas.reduce((left, { cents }) => left - cents, price);
  quotas.sort((a, b) => b.remainder - a.remainder);
  return Object.fromEntries(quotas.map(({ id, cents }, rank) => [id, cents + Number(rank < odd)]));
}

async function insertBill(db, id, lines) {
  const insert = (table, rows) => db.insertInto(table).values(rows).execute();
  const zeros = (...columns) => Object.fromEntries(columns.map((column) => [column, 0]));
  await insert('bills', {
    id,
    share_code: id,
    host_user_id: 'hana',
    title: 'Dinner',
    currency: 'USD',
    status: 'locked',
    tip_mode: 'even',
    created_at: THEN,
    locked_at: THEN,
    ...zeros('tax_cents', 'tip_cents', 'service_cents', 'discount_cents', 'total_cents'),
    ...zeros('version', 'contents_version', 'paid_count', 'payer_count'),
  });
  await insert(
    'participants',
    PEOPLE.map((person, ordinal) => ({
      bill_id: id,
      id: person,
      user_id: ordinal === 0 ? 'hana' : null,
      display_name: person,
      is_host: Number(ordinal === 0),
      joined_at: THEN,
      ordinal,
      ...zeros('paid', 'withdrawn', 'added_in_version'),
    })),
  );
  for (const [position, line] of lines.entries()) {
    const itemId = `item${position}`;
    const size = { quantity: quantityOf(line), price_cents: line.price };
    await insert('items', { bill_id: id, id: itemId, name: 'Beer', shared: 1, position, ...size });
    await insert(
      'claims',
      line.people.map((person, ordinal) => ({
        bill_id: id,
        item_id: itemId,
        participant_id: person,
        portions: line.counts[ordinal],
        leftover: 1,
        added_in_version: position,
        ordinal,
      })),
    );
  }
}

test('bills that 0.2.0 locked with a split come to the same cents', async () => {
  const [dataDir, databaseUrl] = [tempDir(), await newDatabaseUrl()];
  const bills = fc.sample(fc.array(splitLine, { minLength: 1, maxLength: 4 }), {
    seed: 1,
    numRuns: 60,
  });
  const codeOf = (n) => String(n).padStart(10, 'B');
  const db = await openAsReleased(dataDir, databaseUrl);
  await db.transaction().execute(async (trx) => {
    const names = { id: 'hana', auth_subject: 'Hana', display_name: 'Hana' };
    await trx
      .insertInto('users')
      .values({ ...names, provider: 'local', created_at: THEN })
      .execute();
    for (const [n, lines] of bills.entries()) await insertBill(trx, codeOf(n), lines);
  });
  await db.destroy();

  const server = await startServer({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
  for (const [n, lines] of bills.entries()) {
    const { body } = await server.call(null, 'GET', `/bills/${codeOf(n)}`);
    const owed = (id) => lines.reduce((cents, line) => cents + (centsThen(line)[id] ?? 0), 0);
    expect(body.shares.map((share) => share.totalCents)).toEqual(PEOPLE.map(owed));
  }
});
