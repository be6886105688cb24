import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createdAtColumn, currencyColumn, idColumn, isDemoColumn } from './columns';
import { payments } from './payments';

export const accounts = sqliteTable('accounts', {
  ...idColumn,
  name: text('name').notNull(),
  type: text('type', { enum: ['cash', 'checking', 'savings', 'card', 'other'] }).notNull(),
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
  kind: text('kind', { enum: ['income', 'expense'] }).notNull(),
  icon: text('icon').notNull(),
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
    type: text('type', { enum: ['income', 'expense', 'transfer'] }).notNull(),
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
    index('transactions_by_date').on(table.date),
    index('transactions_by_account').on(table.accountId, table.date, table.amount),
    index('transactions_by_payment').on(table.paymentId),
  ],
);
