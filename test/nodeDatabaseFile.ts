import { readFile, rm } from 'node:fs/promises';
import Libsql from 'libsql';
import type { SqlValue } from '@/database/sqlConnection';
import type { DatabaseFile } from '@/services/databaseFile';

/** Real SQLite for Node. With no `path` the database is in memory and outlives its connections. */
export function createNodeDatabaseFile(path?: string): DatabaseFile {
  let memoryDatabase = new Libsql(':memory:');
  return {
    async open() {
      const database = path ? new Libsql(path) : memoryDatabase;
      return {
        execute: async (sql, parameters) => void database.prepare(sql).run(parameters),
        query: async (sql, parameters) =>
          database.prepare(sql).raw(true).all(parameters) as SqlValue[][],
        async close() {
          if (path) database.close();
        },
      };
    },
    async readBytes() {
      if (!path) throw new Error('readBytes needs a database path');
      return new Uint8Array(await readFile(path));
    },
    async remove() {
      memoryDatabase = new Libsql(':memory:');
      if (!path) return;
      await Promise.all(['', '-wal', '-shm'].map((suffix) => rm(path + suffix, { force: true })));
    },
  };
}
