import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import type { DatabaseFile } from '@/services/databaseFile';
import { DATABASE_NAME, openSqliteConnection } from '@/services/device/sqliteConnection';

async function withDatabase<Result>(
  work: (database: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    return await work(database);
  } finally {
    await database.closeAsync();
  }
}

async function applySeedDatabase(): Promise<void> {
  const base64 = await window.takeSeedDatabase?.();
  if (!base64) return;
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  await withDatabase((destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase }));
  await sourceDatabase.closeAsync();
}

/** expo-sqlite's WebAssembly build, stored in the browser's private file system. */
export const previewDatabaseFile: DatabaseFile = {
  async open() {
    await applySeedDatabase();
    return openSqliteConnection();
  },
  readBytes: () => withDatabase((database) => database.serializeAsync()),
  remove: () => deleteDatabaseAsync(DATABASE_NAME),
};
