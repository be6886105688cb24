import type { SqlConnection } from '@/database/sqlConnection';

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  /** Reads the raw file, so that the user can export a database that does not open. */
  readBytes(): Promise<Uint8Array>;
  /** Deletes the closed database. The next `open` creates an empty one. */
  remove(): Promise<void>;
}
