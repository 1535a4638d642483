import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { Outage } from './outage';

const OUTAGE_CODES = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;
/** Lists of each length make a statement of their own, so the cache needs a bound. */
const MAX_STATEMENTS = 200;

function notingOutage<T>(step: () => T): T {
  try {
    return step();
  } catch (error) {
    const isOutage = error instanceof Sqlite.SqliteError && OUTAGE_CODES.test(error.code);
    throw isOutage ? new Outage(error) : error;
  }
}

/** The database as Kysely uses it, with each statement compiled once. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  function compile(sql: string): SqliteStatement {
    const compiled = notingOutage(() => database.prepare(sql));
    return {
      reader: compiled.reader,
      all: (parameters) => notingOutage(() => compiled.all(parameters)),
      run: (parameters) => notingOutage(() => compiled.run(parameters)),
      iterate: (parameters) => compiled.iterate(parameters),
    };
  }

  const statements = new LRUCache<string, SqliteStatement>({
    max: MAX_STATEMENTS,
    memoMethod: compile,
  });
  return {
    // A pragma may take effect as it is compiled.
    prepare: (sql) => (sql.startsWith('pragma') ? compile(sql) : statements.memo(sql)),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

/** A writer takes the write lock first, so it never fails halfway on another writer. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** Leaves out FOR UPDATE and its kin, which SQLite lacks: a writer already holds every row. */
class LockFreeCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }
}

/** SQLite can roll back a schema change, so an interrupted migration leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(database: Sqlite.Database): Dialect {
  return {
    createDriver: () => new ImmediateDriver({ database: reusingStatements(database) }),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new LockFreeCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
