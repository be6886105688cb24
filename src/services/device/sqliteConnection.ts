import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/database/sqlConnection';

export const DATABASE_NAME = 'duemap.db';

export async function openSqliteConnection(directory?: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, directory);
  // Every write reloads the same queries, and preparing and finalizing are two more native calls each.
  const idleStatements = new Map<string, SQLiteStatement[]>();

  async function query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statements = idleStatements.get(sql) ?? [];
    idleStatements.set(sql, statements);
    // A statement has one cursor, so overlapping queries cannot share it.
    const statement = statements.pop() ?? (await database.prepareAsync(sql));
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      const rows = await result.getAllAsync();
      statements.push(statement);
      return rows;
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
  }

  return {
    query,
    async execute(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    async close() {
      await Promise.all([...idleStatements.values()].flat().map((item) => item.finalizeAsync()));
      await database.closeAsync();
    },
  };
}
