import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/constants/theme';
import type { GoalProgress } from '@/domain/ledger/goals';
import type { Currency } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';

export const GOAL_COLORS: Record<GoalProgress['status'], ColorName> = {
  scheduled: 'accent',
  undated: 'accent',
  late: 'warning',
  reached: 'positive',
};

/** Returns a function that says what a goal still needs: "$200.00 a month until Jun 1, 2027". */
export function useGoalPlan(): (progress: GoalProgress, currency: Currency) => string {
  const { t } = useTranslation('ledger');
  const format = useFormat();
  return (progress, currency) =>
    t(`goals.plans.${progress.status}`, {
      amount: format.amount(
        'monthlyAmount' in progress ? progress.monthlyAmount : progress.remaining,
        currency,
      ),
      date: 'dueDate' in progress ? format.date(progress.dueDate) : '',
    });
}
