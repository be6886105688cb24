import { countMonthsBetween, getDayOfMonth, type IsoDate } from '@/domain/dates';
import type { Currency, MinorUnits } from '@/domain/money';
import { getWholePercentRatio } from './totals';

export interface GoalContribution {
  id: string;
  goalId: string;
  date: IsoDate;
  /** Negative for a withdrawal. */
  amount: MinorUnits;
  isDemo: boolean;
}

/** Earmarks money that is already in an account, so it never adds to net worth. */
export interface SavingsGoal {
  id: string;
  name: string;
  currency: Currency;
  target: MinorUnits;
  dueDate: IsoDate | null;
  /** The sum of `contributions`. */
  saved: MinorUnits;
  /** Newest first. */
  contributions: GoalContribution[];
  createdAt: number;
  isDemo: boolean;
}

export type GoalProgress = { ratio: number; remaining: MinorUnits } & (
  | { status: 'reached' | 'undated' }
  | { status: 'late'; dueDate: IsoDate }
  | { status: 'scheduled'; dueDate: IsoDate; monthlyAmount: MinorUnits }
);

export function getGoalProgress(
  { target, saved, dueDate }: Pick<SavingsGoal, 'target' | 'saved' | 'dueDate'>,
  today: IsoDate,
): GoalProgress {
  const progress = {
    ratio: getWholePercentRatio(saved, target),
    remaining: Math.max(0, target - saved),
  };
  if (progress.remaining === 0) return { ...progress, status: 'reached' };
  if (dueDate === null) return { ...progress, status: 'undated' };
  if (dueDate < today) return { ...progress, status: 'late', dueDate };

  const hasPartialMonth = getDayOfMonth(dueDate) > getDayOfMonth(today);
  const monthCount = Math.max(1, countMonthsBetween(today, dueDate) + Number(hasPartialMonth));
  const monthlyAmount = Math.ceil(progress.remaining / monthCount);
  return { ...progress, status: 'scheduled', dueDate, monthlyAmount };
}
