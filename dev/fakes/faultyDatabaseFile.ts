import type { SqlConnection } from '@/database/sqlConnection';
import type { DatabaseFile } from '@/services/databaseFile';

const WRITE_STATEMENT = /^\s*(insert|update|delete|commit)/i;

/** Wraps a real database so that its writes, or opening it, fail on demand. */
export class FaultyDatabaseFile implements DatabaseFile {
  /** The number of write statements, commits included, that succeed before the disk is full. */
  remainingWriteCount = Infinity;
  failsToOpen = false;

  constructor(private readonly file: DatabaseFile) {}

  async open(): Promise<SqlConnection> {
    if (this.failsToOpen) throw new Error('SQLITE_NOTADB: file is not a database');
    const connection = await this.file.open();
    return {
      execute: async (sql, parameters) => connection.execute(this.checkWrite(sql), parameters),
      query: async (sql, parameters) => connection.query(this.checkWrite(sql), parameters),
      close: () => connection.close(),
    };
  }

  readBytes(): Promise<Uint8Array> {
    return this.file.readBytes();
  }

  remove(): Promise<void> {
    this.failsToOpen = false;
    return this.file.remove();
  }

  private checkWrite(sql: string): string {
    if (!WRITE_STATEMENT.test(sql)) return sql;
    if (this.remainingWriteCount <= 0) throw new Error('SQLITE_FULL: database or disk is full');
    this.remainingWriteCount -= 1;
    return sql;
  }
}
