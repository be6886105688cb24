import { useTranslation } from 'react-i18next';
import type { BudgetInput } from '@/domain/budgets/budgets';
import { useStores } from '@/hooks/useStores';
import { saveBudgets } from '@/stores/budgets/budgetActions';
import { requestNotificationPermission } from '@/stores/reminders/notificationPermission';
import { showErrorToast, showToast } from '@/stores/toasts/toastStore';

/** Returns a function that saves budgets, offers the undo, and asks to notify for the first one. */
export function useSaveBudgets(): (inputs: readonly BudgetInput[]) => Promise<void> {
  const { t } = useTranslation('budgets');
  const stores = useStores();

  function hasOwnBudget(): boolean {
    return stores.budgets.getState().budgets.some(({ isDemo }) => !isDemo);
  }

  return async (inputs) => {
    const hadOwnBudget = hasOwnBudget();
    const undo = await saveBudgets(stores, inputs);
    showToast(stores, { message: t('saved'), undo });
    if (hadOwnBudget || !hasOwnBudget()) return;
    requestNotificationPermission(stores, 'budgets').catch((error: unknown) =>
      showErrorToast(stores, error),
    );
  };
}
