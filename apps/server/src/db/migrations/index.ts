import { DEFAULT_MIGRATION_TABLE, Migrator, type Migration } from 'kysely';
import type { Db } from '../tables';
import { createAccounts } from './001-accounts';
import { createBills } from './002-bills';
import { createSignIns } from './003-sign-ins';
import { createPhotos } from './004-photos';
import { indexJoinedBills } from './005-joined-bills';
import { markLeftovers } from './006-leftovers';
import { storeDecisions } from './007-decisions';
import { addPhotosAndStamps } from './008-photos-and-stamps';
import { createAccountUpkeep } from './009-account-upkeep';

/** They run in name order. A released migration never changes: add another. */
const migrations: Record<string, Migration> = {
  '001-accounts': { up: createAccounts },
  '002-bills': { up: createBills },
  '003-sign-ins': { up: createSignIns },
  '004-photos': { up: createPhotos },
  '005-joined-bills': { up: indexJoinedBills },
  '006-leftovers': { up: markLeftovers },
  '007-decisions': { up: storeDecisions },
  '008-photos-and-stamps': { up: addPhotosAndStamps },
  '009-account-upkeep': { up: createAccountUpkeep },
};

/** Throws if the database has had a migration that this release does not know. It only reads. */
export async function refuseNewerDatabase(db: Db): Promise<void> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return;
  const unknown = await db
    .withTables<{ [DEFAULT_MIGRATION_TABLE]: { name: string } }>()
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select('name')
    .where('name', 'not in', Object.keys(migrations))
    .executeTakeFirst();
  if (!unknown) return;
  throw new Error(
    `This database is from a newer release of Receipt Splitting (it has migration ${unknown.name}), and was left as it is. Upgrade, or restore a backup made by this release.`,
  );
}

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
