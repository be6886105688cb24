export type SqlValue = string | number | null;

/** One open SQLite database. The entry point supplies the driver. */
export interface SqlConnection {
  /** Runs one statement that returns no rows. */
  execute(sql: string, parameters: SqlValue[]): Promise<void>;
  /** Runs one statement and returns each row as an array in column order. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
