import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ACCOUNT_TYPES } from '@/domain/ledger/accounts';
import { CATEGORY_ICON_NAMES, CATEGORY_KINDS } from '@/domain/ledger/categories';
import { TRANSACTION_TYPES } from '@/domain/ledger/transactions';
import { createdAtColumn, currencyColumn, idColumn, isDemoColumn } from './columns';
import { payments } from './payments';

export const accounts = sqliteTable('accounts', {
  ...idColumn,
  name: text('name').notNull(),
  type: text('type', { enum: ACCOUNT_TYPES }).notNull(),
  ...currencyColumn,
  /** 0 for a tracked card, whose balance is in `cards`. */
  openingBalance: integer('opening_balance').notNull(),
  ...createdAtColumn,
  ...isDemoColumn,
});

export const categories = sqliteTable('categories', {
  ...idColumn,
  /** `null` for a built-in category that keeps its translated name. */
  name: text('name'),
  kind: text('kind', { enum: CATEGORY_KINDS }).notNull(),
  icon: text('icon', { enum: CATEGORY_ICON_NAMES }).notNull(),
  colorIndex: integer('color_index').notNull(),
});

export const transactions = sqliteTable(
  'transactions',
  {
    ...idColumn,
    accountId: text('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    /** In the account's currency. Negative for money that leaves the account. */
    amount: integer('amount').notNull(),
    type: text('type', { enum: TRANSACTION_TYPES }).notNull(),
    categoryId: text('category_id').references(() => categories.id, { onDelete: 'set null' }),
    toAccountId: text('to_account_id').references(() => accounts.id, { onDelete: 'set null' }),
    /** What a transfer adds to its destination, in the destination's currency. */
    toAmount: integer('to_amount'),
    note: text('note').notNull(),
    /** `note` through `normalizeSearchText`. */
    searchText: text('search_text').notNull(),
    /** Set on the transfer that mirrors a card or loan payment. */
    paymentId: text('payment_id').references(() => payments.id, { onDelete: 'set null' }),
    recurringId: text('recurring_id'),
    importId: text('import_id'),
    importHash: text('import_hash'),
    ...createdAtColumn,
    ...isDemoColumn,
  },
  (table) => [
    index('transactions_by_date').on(table.date, table.createdAt),
    index('transactions_by_account').on(table.accountId, table.date, table.amount),
    // Covers `sumCategories`, which then reads no table row.
    index('transactions_by_category').on(
      table.categoryId,
      table.accountId,
      table.type,
      table.date,
      table.amount,
    ),
    index('transactions_by_destination')
      .on(table.toAccountId, table.toAmount)
      .where(sql`to_account_id is not null`),
    index('transactions_by_payment')
      .on(table.paymentId)
      .where(sql`payment_id is not null`),
    index('transactions_by_rule')
      .on(table.recurringId)
      .where(sql`recurring_id is not null`),
  ],
);

export const savingsGoals = sqliteTable('savings_goals', {
  ...idColumn,
  name: text('name').notNull(),
  ...currencyColumn,
  target: integer('target').notNull(),
  dueDate: text('due_date'),
  ...createdAtColumn,
  ...isDemoColumn,
});

export const goalContributions = sqliteTable('goal_contributions', {
  ...idColumn,
  goalId: text('goal_id')
    .notNull()
    .references(() => savingsGoals.id, { onDelete: 'cascade' }),
  date: text('date').notNull(),
  amount: integer('amount').notNull(),
  ...isDemoColumn,
});
