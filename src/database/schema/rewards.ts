import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createdAtColumn, idColumn, isDemoColumn } from './columns';

export const rewards = sqliteTable('rewards', {
  ...idColumn,
  program: text('program').notNull(),
  points: integer('points').notNull(),
  expiryDate: text('expiry_date'),
  ...createdAtColumn,
  ...isDemoColumn,
});
