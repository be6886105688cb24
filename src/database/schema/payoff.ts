import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PAYOFF_METHODS } from '@/domain/payoff/payoffPlan';
import { currencyColumn, isDemoColumn } from './columns';

/** Holds the chosen payoff plan, in at most one row. */
export const payoffChoices = sqliteTable('payoff_choices', {
  method: text('method', { enum: PAYOFF_METHODS }).primaryKey(),
  extraPayment: integer('extra_payment').notNull(),
  ...currencyColumn,
  ...isDemoColumn,
});
