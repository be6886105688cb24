import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createdAtColumn, idColumn, isDemoColumn } from './columns';
import { accounts } from './ledger';

const accountIdColumn = {
  accountId: text('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
};

export const imports = sqliteTable('imports', {
  ...idColumn,
  ...accountIdColumn,
  fileName: text('file_name').notNull(),
  rowCount: integer('row_count').notNull(),
  startDate: text('start_date').notNull(),
  endDate: text('end_date').notNull(),
  /** What the import added to the account's opening balance to keep the entered balance. */
  balanceOffset: integer('balance_offset').notNull(),
  ...createdAtColumn,
  ...isDemoColumn,
});

export const importMappings = sqliteTable(
  'import_mappings',
  {
    ...accountIdColumn,
    /** From `getLayoutKey`. */
    layoutKey: text('layout_key').notNull(),
    /** A `StatementMapping` as JSON. */
    mapping: text('mapping').notNull(),
    ...isDemoColumn,
  },
  (table) => [primaryKey({ columns: [table.accountId, table.layoutKey] })],
);
