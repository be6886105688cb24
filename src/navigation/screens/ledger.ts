import type { RouteScreens } from '@/constants/routes';
import type { LedgerRoutes } from '@/constants/routes/ledger';
import { AccountFormScreen } from '@/screens/accounts/AccountFormScreen';
import { BudgetsScreen } from '@/screens/budgets/BudgetsScreen';
import { CategoriesScreen } from '@/screens/categories/CategoriesScreen';
import { GoalDetailScreen } from '@/screens/goals/GoalDetailScreen';
import { GoalFormScreen } from '@/screens/goals/GoalFormScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { TransactionFormScreen } from '@/screens/ledger/TransactionFormScreen';
import { RecurringFormScreen } from '@/screens/recurring/RecurringFormScreen';
import { RecurringScreen } from '@/screens/recurring/RecurringScreen';

export const LEDGER_SCREENS = {
  TransactionForm: TransactionFormScreen,
  AccountForm: AccountFormScreen,
  Categories: CategoriesScreen,
  Recurring: RecurringScreen,
  RecurringForm: RecurringFormScreen,
  Goals: GoalsScreen,
  GoalDetail: GoalDetailScreen,
  GoalForm: GoalFormScreen,
  Budgets: BudgetsScreen,
} satisfies RouteScreens<LedgerRoutes>;
