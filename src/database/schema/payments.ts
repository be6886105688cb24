import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PAYMENT_KINDS, PAYMENT_TARGET_TYPES } from '@/domain/payments';
import { createdAtColumn, idColumn, isDemoColumn } from './columns';

export const payments = sqliteTable(
  'payments',
  {
    ...idColumn,
    targetType: text('target_type', { enum: PAYMENT_TARGET_TYPES }).notNull(),
    targetId: text('target_id').notNull(),
    date: text('date').notNull(),
    amount: integer('amount').notNull(),
    kind: text('kind', { enum: PAYMENT_KINDS }).notNull(),
    cycleKey: text('cycle_key'),
    isAutomatic: integer('is_automatic', { mode: 'boolean' }).notNull(),
    ...createdAtColumn,
    ...isDemoColumn,
  },
  (table) => [index('payments_by_target').on(table.targetId, table.date)],
);
