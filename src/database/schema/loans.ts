import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LOAN_FREQUENCIES } from '@/domain/loans/amortization';
import { LOAN_ADJUSTMENT_KINDS, LOAN_KINDS } from '@/domain/loans/loan';
import { createdAtColumn, currencyColumn, idColumn, isDemoColumn } from './columns';
import { accounts } from './ledger';

export const loans = sqliteTable('loans', {
  ...idColumn,
  kind: text('kind', { enum: LOAN_KINDS }).notNull(),
  name: text('name').notNull(),
  ...currencyColumn,
  principal: integer('principal').notNull(),
  openingBalance: integer('opening_balance').notNull(),
  priorPaymentCount: integer('prior_payment_count').notNull(),
  shiftsToBusinessDay: integer('shifts_to_business_day', { mode: 'boolean' }).notNull(),
  autopayStartDate: text('autopay_start_date'),
  paymentAccountId: text('payment_account_id').references(() => accounts.id, {
    onDelete: 'set null',
  }),
  ...createdAtColumn,
  ...isDemoColumn,
});

const loanIdColumn = {
  loanId: text('loan_id')
    .notNull()
    .references(() => loans.id, { onDelete: 'cascade' }),
};

export const loanTerms = sqliteTable(
  'loan_terms',
  {
    ...loanIdColumn,
    firstIndex: integer('first_index').notNull(),
    firstDueDate: text('first_due_date').notNull(),
    anchorDay: integer('anchor_day').notNull(),
    frequency: text('frequency', { enum: LOAN_FREQUENCIES }).notNull(),
    annualRatePercent: real('annual_rate_percent'),
    paymentAmount: integer('payment_amount').notNull(),
    ...isDemoColumn,
  },
  (table) => [primaryKey({ columns: [table.loanId, table.firstIndex] })],
);

export const loanAdjustments = sqliteTable('loan_adjustments', {
  ...idColumn,
  ...loanIdColumn,
  kind: text('kind', { enum: LOAN_ADJUSTMENT_KINDS }).notNull(),
  date: text('date').notNull(),
  amount: integer('amount').notNull(),
  installmentIndex: integer('installment_index').notNull(),
  ...isDemoColumn,
});
