import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { AUTOPAY_MODES } from '@/domain/cards/card';
import { createdAtColumn, currencyColumn, isDemoColumn } from './columns';
import { accounts, categories } from './ledger';

export const cards = sqliteTable('cards', {
  /** A card shares its id, name and currency with its ledger account. */
  id: text('id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  name: text('name').notNull(),
  last4: text('last4'),
  ...currencyColumn,
  creditLimit: integer('credit_limit').notNull(),
  minimumDue: integer('minimum_due').notNull(),
  statementDay: integer('statement_day').notNull(),
  dueDay: integer('due_day').notNull(),
  aprPercent: real('apr_percent'),
  shiftsToBusinessDay: integer('shifts_to_business_day', { mode: 'boolean' }).notNull(),
  autopay: text('autopay', { enum: AUTOPAY_MODES }).notNull(),
  paymentAccountId: text('payment_account_id').references(() => accounts.id, {
    onDelete: 'set null',
  }),
  colorIndex: integer('color_index').notNull(),
  baseBalance: integer('base_balance').notNull(),
  balanceDate: text('balance_date').notNull(),
  openCycleKey: text('open_cycle_key').notNull(),
  autopayFromDate: text('autopay_from_date').notNull(),
  overdueMarkedCycleKey: text('overdue_marked_cycle_key'),
  overdueClearedCycleKey: text('overdue_cleared_cycle_key'),
  ...createdAtColumn,
  ...isDemoColumn,
});

const cardIdColumn = {
  cardId: text('card_id')
    .notNull()
    .references(() => cards.id, { onDelete: 'cascade' }),
};

export const cardStatements = sqliteTable(
  'card_statements',
  {
    ...cardIdColumn,
    cycleKey: text('cycle_key').notNull(),
    closingDate: text('closing_date').notNull(),
    nominalDueDate: text('nominal_due_date').notNull(),
    balance: integer('balance').notNull(),
    minimum: integer('minimum').notNull(),
    creditedAmount: integer('credited_amount').notNull(),
    isConfirmed: integer('is_confirmed', { mode: 'boolean' }).notNull(),
    ...isDemoColumn,
  },
  (table) => [primaryKey({ columns: [table.cardId, table.cycleKey] })],
);

export const cardCashBackRates = sqliteTable(
  'card_cash_back_rates',
  {
    ...cardIdColumn,
    categoryId: text('category_id')
      .notNull()
      .references(() => categories.id, { onDelete: 'cascade' }),
    percent: real('percent').notNull(),
    ...isDemoColumn,
  },
  (table) => [primaryKey({ columns: [table.cardId, table.categoryId] })],
);
