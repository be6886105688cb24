import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from '@/database/database';
import { insertValueRows } from '@/database/insertRows';
import { ALL_TABLES } from '@/database/tables';
import type { TableDumps } from '@/domain/backup';
import { sumBy } from '@/domain/money';
import type { ProgressListener } from '@/domain/progress';

const PAGE_ROW_COUNT = 5000;

function listColumnNames(table: SQLiteTable): string[] {
  return Object.values(getTableColumns(table)).map((column) => column.name);
}

/** Reads every row of every table, in insertion order. */
export async function dumpTables(db: Sql, onProgress?: ProgressListener): Promise<TableDumps> {
  const rowCounts = await Promise.all(ALL_TABLES.map((table) => db.$count(table)));
  const totalRowCount = sumBy(rowCounts, (rowCount) => rowCount);
  const dumps: TableDumps = {};
  let dumpedRowCount = 0;

  for (const [index, table] of ALL_TABLES.entries()) {
    const columns = listColumnNames(table);
    const selection = sql.join(
      columns.map((name) => sql.identifier(name)),
      sql`, `,
    );
    const rows: unknown[][] = [];
    for (let offset = 0; offset < (rowCounts[index] ?? 0); offset += PAGE_ROW_COUNT) {
      const page = await db.values(
        sql`select ${selection} from ${table} order by rowid limit ${PAGE_ROW_COUNT} offset ${offset}`,
      );
      rows.push(...page);
      dumpedRowCount += page.length;
      onProgress?.(dumpedRowCount / totalRowCount);
    }
    dumps[getTableName(table)] = { columns, rows };
  }
  return dumps;
}

/** Replaces the rows of every table. A table that `dumps` lacks ends up empty. */
export async function replaceTables(
  db: Sql,
  dumps: TableDumps,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalRowCount = sumBy(Object.values(dumps), (dump) => dump.rows.length);
  let restoredRowCount = 0;

  // The tables are in no particular order, so references are checked at commit.
  await db.run(sql`pragma defer_foreign_keys = on`);
  for (const table of ALL_TABLES) await db.delete(table);
  for (const table of ALL_TABLES) {
    const { columns = [], rows = [] } = dumps[getTableName(table)] ?? {};
    await insertValueRows(db, table, columns, rows, {
      onProgress: (insertedCount) =>
        onProgress?.((restoredRowCount + insertedCount) / totalRowCount),
    });
    restoredRowCount += rows.length;
  }
}
