import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { BUDGET_LEVELS } from '@/domain/budgets/budgets';
import { currencyColumn, isDemoColumn } from './columns';
import { categories } from './ledger';

export const budgets = sqliteTable('budgets', {
  categoryId: text('category_id')
    .primaryKey()
    .references(() => categories.id, { onDelete: 'cascade' }),
  monthlyLimit: integer('monthly_limit').notNull(),
  ...currencyColumn,
  alertAtPct: integer('alert_at_pct').notNull(),
  alertedLevel: text('alerted_level', { enum: BUDGET_LEVELS }).notNull(),
  alertedMonth: text('alerted_month'),
  ...isDemoColumn,
});
