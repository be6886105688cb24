import bundledMigrations from './migrations/bundle.json';
import type { SqlConnection } from './sqlConnection';

export const SCHEMA_VERSION = bundledMigrations.length;

/** Runs `work` atomically. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin', []);
  try {
    const result = await work();
    await connection.execute('commit', []);
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and a second rollback then fails.
    await connection.execute('rollback', []).catch(() => undefined);
    throw error;
  }
}

/** Applies the pending migrations in one transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly (readonly string[])[] = bundledMigrations,
): Promise<void> {
  const [versionRow] = await connection.query('pragma user_version', []);
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) {
    throw new Error(`Database user_version ${version} exceeds schema version ${migrations.length}`);
  }
  if (version === migrations.length) return;

  // Rebuilding a table drops it, which must not cascade to the rows that reference it.
  await connection.execute('pragma foreign_keys = off', []);
  await runTransaction(connection, async () => {
    for (const statement of migrations.slice(version).flat()) {
      await connection.execute(statement, []);
    }
    await connection.execute(`pragma user_version = ${migrations.length}`, []);
  });
}
