import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from './database';

const BATCH_ROW_COUNT = 1000;

interface InsertOptions {
  /** Whether a row replaces the stored one with its key, which is otherwise an error. */
  isUpsert?: boolean;
  onProgress?: (insertedCount: number) => void;
}

function createUpsertClause(columnNames: readonly string[]): SQL {
  const assignments = columnNames
    .map((name) => sql.identifier(name))
    .map((column) => sql`${column} = excluded.${column}`);
  // Without a `where`, SQLite would parse `on` as the start of a join constraint.
  return sql`where true on conflict do update set ${sql.join(assignments, sql`, `)}`;
}

/**
 * Inserts rows of driver values, ordered as `columnNames`. Each batch travels as one JSON parameter,
 * which avoids building and binding a statement with thousands of placeholders.
 */
export async function insertValueRows(
  db: Sql,
  table: SQLiteTable,
  columnNames: readonly string[],
  rows: readonly (readonly unknown[])[],
  { isUpsert, onProgress }: InsertOptions = {},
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
      select ${values} from batch ${isUpsert ? createUpsertClause(columnNames) : undefined}`);
    onProgress?.(offset + batch.length);
  }
}

/** Inserts any number of complete rows. */
export function insertRows<Table extends SQLiteTable>(
  db: Sql,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  options?: InsertOptions,
): Promise<void> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const valueRows = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  const columnNames = columns.map(([, column]) => column.name);
  return insertValueRows(db, table, columnNames, valueRows, options);
}
