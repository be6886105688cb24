import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_COLORS, useGoalPlan } from '@/components/ledger/useGoalPlan';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { getGoalProgress, type SavingsGoal } from '@/domain/ledger/goals';
import { useToday } from '@/hooks/useStores';

export function GoalSummary({ goal }: { goal: SavingsGoal }): ReactElement {
  const { t } = useTranslation('ledger');
  const describePlan = useGoalPlan();
  const progress = getGoalProgress(goal, useToday());
  const color = GOAL_COLORS[progress.status];
  const { currency } = goal;
  return (
    <Card tint={color}>
      <Stat label={t('goals.saved')}>
        <Amount amount={goal.saved} currency={currency} variant="hero" />
      </Stat>
      <ProgressBar ratio={progress.ratio} label={goal.name} color={color} />
      <StatRow>
        <Stat label={t('goals.remaining')}>
          <Amount amount={progress.remaining} currency={currency} />
        </Stat>
        <Stat label={t('goals.target')} align="flex-end">
          <Amount amount={goal.target} currency={currency} />
        </Stat>
      </StatRow>
      {progress.status !== 'undated' && (
        <Text variant="subtitle" weight="medium" color={color}>
          {describePlan(progress, currency)}
        </Text>
      )}
    </Card>
  );
}
