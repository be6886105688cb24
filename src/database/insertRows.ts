import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from './database';

const BATCH_ROW_COUNT = 1000;

type InsertProgressListener = (insertedCount: number) => void;

/**
 * Inserts rows of driver values, ordered as `columnNames`. Each batch travels as one JSON parameter,
 * which avoids building and binding a statement with thousands of placeholders.
 */
export async function insertValueRows(
  db: Sql,
  table: SQLiteTable,
  columnNames: readonly string[],
  rows: readonly (readonly unknown[])[],
  onProgress?: InsertProgressListener,
): Promise<void> {
  const names = sql.join(
    columnNames.map((name) => sql.identifier(name)),
    sql`, `,
  );
  const values = sql.raw(
    columnNames.map((_, index) => `json_extract(cells, '$[${index}]')`).join(', '),
  );
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch = rows.slice(offset, offset + BATCH_ROW_COUNT);
    const json = JSON.stringify(batch);
    // Materializing each row as JSONB parses it once, and not once per column.
    await db.run(sql`
      insert into ${table} (${names})
      with batch (cells) as materialized (select jsonb(value) from json_each(${json}))
      select ${values} from batch`);
    onProgress?.(offset + batch.length);
  }
}

/** Inserts any number of complete rows. */
export function insertRows<Table extends SQLiteTable>(
  db: Sql,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onProgress?: InsertProgressListener,
): Promise<void> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const valueRows = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  const columnNames = columns.map(([, column]) => column.name);
  return insertValueRows(db, table, columnNames, valueRows, onProgress);
}
