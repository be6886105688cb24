export type LedgerTabParams =
  { month?: string; accountId?: string; categoryId?: string } | undefined;

export type LedgerRoutes = {
  TransactionForm: { transactionId?: string } | undefined;
  AccountForm: { accountId?: string } | undefined;
  RecurringForm: { recurringId?: string } | undefined;
  Goals: undefined;
  Budgets: undefined;
};
