import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from './database';
import { insertRows } from './insertRows';

/** The writes that take back an earlier write. They run in a later transaction. */
export type Revert = (db: Sql) => Promise<void>;

type RowSelection = readonly [table: SQLiteTable, condition: SQL | undefined];

/** Runs `reverts` in the order given. */
export function combineReverts(reverts: readonly Revert[]): Revert {
  return async (db) => {
    for (const revert of reverts) await revert(db);
  };
}

/** Reads the selected rows and returns the writes that restore them. List parent tables first. */
export async function captureRows(db: Sql, selections: readonly RowSelection[]): Promise<Revert> {
  const reverts: Revert[] = [];
  for (const [table, condition] of selections) {
    const rows = await db
      .select()
      .from(table)
      .where(condition)
      .orderBy(sql`rowid`);
    reverts.push((laterDb) => insertRows(laterDb, table, rows, { isUpsert: true }));
  }
  return combineReverts(reverts);
}
