import { getTableName, type Table } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createSerialQueue } from '@/domain/serialQueue';
import { migrateDatabase, runTransaction } from './migrate';
import type { SqlConnection } from './sqlConnection';

/** The Drizzle query builder that repositories receive. */
export type Sql = SqliteRemoteDatabase;

export interface LiveQuery<Result> {
  /** The tables whose changes affect the result, including parents whose deletes cascade. */
  tables: readonly Table[];
  load(db: Sql): Promise<Result>;
}

/** Calls run one at a time, so a callback must use its `db` argument and never call back in. */
export interface Database {
  read<Result>(query: (db: Sql) => Promise<Result>): Promise<Result>;
  /** Runs `work` in one transaction. Observers have the new results when the promise resolves. */
  write<Result>(work: (db: Sql) => Promise<Result>): Promise<Result>;
  /** Reloads `query` with every write to its tables. Returns the unsubscribe function. */
  observe<Result>(query: LiveQuery<Result>, onResult: (result: Result) => void): () => void;
  close(): Promise<void>;
}

interface Observer {
  tableNames: string[];
  /** Loads the result and returns the function that publishes it. */
  prepare(): Promise<() => void>;
}

/** Holds the indexes of a 50,000-row ledger, which a restore or an import writes in random order. */
const PAGE_CACHE_KIBIBYTES = 16_384;

const WRITTEN_TABLE = /^\s*(?:insert(?: or \w+)? into|update|delete from) "(\w+)"/i;

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.query('pragma journal_mode = wal', []);
  await connection.execute(`pragma cache_size = -${PAGE_CACHE_KIBIBYTES}`, []);
  await migrateDatabase(connection);
  await connection.execute('pragma foreign_keys = on', []);

  const observers = new Set<Observer>();
  const writtenTableNames = new Set<string>();
  const enqueueTask = createSerialQueue();

  const db = drizzle(async (statement, parameters, method) => {
    const tableName = WRITTEN_TABLE.exec(statement)?.[1];
    if (tableName) writtenTableNames.add(tableName);
    if (method === 'run') {
      await connection.execute(statement, parameters);
      return { rows: [] };
    }
    const rows = await connection.query(statement, parameters);
    // Drizzle expects `undefined` from a `get` that matches no row, although its types omit it.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  // Observers reload inside the transaction, so that a failed reload also rolls the write back.
  async function commitAndPublish<Result>(work: (db: Sql) => Promise<Result>): Promise<Result> {
    writtenTableNames.clear();
    const { result, publishers } = await runTransaction(connection, async () => {
      const result = await work(db);
      const staleObservers = [...observers].filter(({ tableNames }) =>
        tableNames.some((name) => writtenTableNames.has(name)),
      );
      const publishers = await Promise.all(staleObservers.map((observer) => observer.prepare()));
      return { result, publishers };
    });
    for (const publish of publishers) publish();
    return result;
  }

  return {
    read: (query) => enqueueTask(() => query(db)),
    write: (work) => enqueueTask(() => commitAndPublish(work)),
    observe(query, onResult) {
      const observer: Observer = {
        tableNames: query.tables.map((table) => getTableName(table)),
        async prepare() {
          const result = await query.load(db);
          return () => {
            if (observers.has(observer)) onResult(result);
          };
        },
      };
      observers.add(observer);
      return () => observers.delete(observer);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
