import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { INTERVAL_UNITS } from '@/domain/ledger/recurring';
import { TRANSACTION_TYPES } from '@/domain/ledger/transactions';
import { createdAtColumn, idColumn, isDemoColumn } from './columns';
import { accounts, categories } from './ledger';

export const recurringRules = sqliteTable('recurring_rules', {
  ...idColumn,
  note: text('note').notNull(),
  type: text('type', { enum: TRANSACTION_TYPES }).notNull(),
  accountId: text('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  amount: integer('amount').notNull(),
  categoryId: text('category_id').references(() => categories.id, { onDelete: 'set null' }),
  toAccountId: text('to_account_id').references(() => accounts.id, { onDelete: 'cascade' }),
  toAmount: integer('to_amount'),
  intervalUnit: text('interval_unit', { enum: INTERVAL_UNITS }).notNull(),
  intervalCount: integer('interval_count').notNull(),
  monthlyDay: integer('monthly_day').notNull(),
  nextDate: text('next_date').notNull(),
  endDate: text('end_date'),
  ...createdAtColumn,
  ...isDemoColumn,
});
