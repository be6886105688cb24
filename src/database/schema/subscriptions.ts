import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SUBSCRIPTION_CYCLES } from '@/domain/subscriptions/subscription';
import { createdAtColumn, currencyColumn, idColumn, isDemoColumn } from './columns';
import { accounts } from './ledger';

const chargeColumns = {
  amount: integer('amount').notNull(),
  ...currencyColumn,
  billedToCardId: text('billed_to_card_id').references(() => accounts.id, { onDelete: 'set null' }),
};

export const subscriptions = sqliteTable('subscriptions', {
  ...idColumn,
  name: text('name').notNull(),
  ...chargeColumns,
  cycle: text('cycle', { enum: SUBSCRIPTION_CYCLES }).notNull(),
  startDate: text('start_date').notNull(),
  anchorDay: integer('anchor_day').notNull(),
  hasTrial: integer('has_trial', { mode: 'boolean' }).notNull(),
  isPaused: integer('is_paused', { mode: 'boolean' }).notNull(),
  shiftsToBusinessDay: integer('shifts_to_business_day', { mode: 'boolean' }).notNull(),
  ...createdAtColumn,
  ...isDemoColumn,
});

export const subscriptionCharges = sqliteTable(
  'subscription_charges',
  {
    subscriptionId: text('subscription_id')
      .notNull()
      .references(() => subscriptions.id, { onDelete: 'cascade' }),
    nominalDate: text('nominal_date').notNull(),
    date: text('date').notNull(),
    ...chargeColumns,
    ...isDemoColumn,
  },
  (table) => [primaryKey({ columns: [table.subscriptionId, table.nominalDate] })],
);
