import { is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as schema from './schema';

export const ALL_TABLES: readonly SQLiteTable[] = Object.values<unknown>(schema).filter(
  (value): value is SQLiteTable => is(value, SQLiteTable),
);
