import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/database/sqlConnection';

export const DATABASE_NAME = 'duemap.db';

export async function openSqliteConnection(directory?: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, directory);
  return {
    async execute(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
