import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from './database';

const BATCH_ROW_COUNT = 1000;

/**
 * Inserts any number of complete rows. Each batch travels as one JSON parameter, which is about ten
 * times faster than binding every value through the query builder.
 */
export async function insertRows<Table extends SQLiteTable>(
  db: Sql,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onProgress?: (insertedCount: number) => void,
): Promise<void> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));

  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch: readonly Record<string, unknown>[] = rows.slice(offset, offset + BATCH_ROW_COUNT);
    const json = JSON.stringify(
      batch.map((row) =>
        columns.map(([key, column]) =>
          row[key] === null ? null : column.mapToDriverValue(row[key]),
        ),
      ),
    );
    await db.run(sql`insert into ${table} (${names}) select ${values} from json_each(${json})`);
    onProgress?.(offset + batch.length);
  }
}
