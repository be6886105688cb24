import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getGoalProgress, type SavingsGoal } from '@/domain/ledger/goals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat, useToday } from '@/hooks/useStores';
import { ProgressHeader } from './ProgressHeader';
import { GOAL_COLORS, useGoalPlan } from './useGoalPlan';

/** Shows a goal's progress and opens its detail. */
export function GoalCard({ goal }: { goal: SavingsGoal }): ReactElement {
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  const format = useFormat();
  const describePlan = useGoalPlan();
  const progress = getGoalProgress(goal, useToday());
  const color = GOAL_COLORS[progress.status];

  return (
    <Card onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}>
      <ProgressHeader
        icon={progress.status === 'reached' ? Trophy : Target}
        iconColor={color}
        title={goal.name}
        subtitle={t('goals.progress', {
          saved: format.amount(goal.saved, goal.currency),
          target: format.amount(goal.target, goal.currency),
        })}
        ratio={progress.ratio}
      />
      <ProgressBar ratio={progress.ratio} label={goal.name} color={color} />
      <Text variant="subtitle" color={color === 'accent' ? 'textSecondary' : color}>
        {describePlan(progress, goal.currency)}
      </Text>
    </Card>
  );
}
