import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { currencyColumn, isDemoColumn } from './columns';

/** A month has one row for the user's own items and one for the demo's, which Clear demo removes. */
export const netWorthSnapshots = sqliteTable(
  'net_worth_snapshots',
  {
    month: text('month').notNull(),
    value: integer('value').notNull(),
    /** The home currency when the snapshot was taken. */
    ...currencyColumn,
    ...isDemoColumn,
  },
  (table) => [primaryKey({ columns: [table.month, table.isDemo] })],
);
