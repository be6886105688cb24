/** The `categoryId` that selects the transactions without a category. */
export const UNCATEGORIZED_PARAM = 'none';

export type LedgerTabParams =
  { month?: string; accountId?: string; categoryId?: string } | undefined;

export type LedgerRoutes = {
  TransactionForm: { transactionId?: string; accountId?: string } | undefined;
  AccountForm: { accountId?: string } | undefined;
  Categories: undefined;
  Recurring: undefined;
  RecurringForm: { recurringId?: string } | undefined;
  Goals: undefined;
  GoalDetail: { goalId: string };
  GoalForm: { goalId?: string } | undefined;
  Budgets: undefined;
};
