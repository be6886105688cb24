import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Stat, StatRow } from '@/components/ui/Stat';
import { sumInHomeCurrency, type HomeTotal } from '@/domain/exchangeRates';
import { getGoalProgress, type SavingsGoal } from '@/domain/ledger/goals';
import type { MinorUnits } from '@/domain/money';
import { useRates, useToday } from '@/hooks/useStores';

/** What all goals hold and still need, in the home currency. */
export function GoalsTotal({ goals }: { goals: readonly SavingsGoal[] }): ReactElement {
  const { t } = useTranslation('ledger');
  const rates = useRates();
  const today = useToday();
  const currency = rates.homeCurrency;

  function sumGoals(getAmount: (goal: SavingsGoal) => MinorUnits): HomeTotal {
    const amounts = goals.map((goal) => ({ amount: getAmount(goal), currency: goal.currency }));
    return sumInHomeCurrency(amounts, rates);
  }

  const saved = sumGoals((goal) => goal.saved);
  const remaining = sumGoals((goal) => getGoalProgress(goal, today).remaining);
  const monthly = sumGoals((goal) => {
    const progress = getGoalProgress(goal, today);
    return progress.status === 'scheduled' ? progress.monthlyAmount : 0;
  });

  return (
    <>
      <Card tint="accent">
        <Stat label={t('goals.saved')}>
          <Amount amount={saved.total} currency={currency} variant="hero" />
        </Stat>
        <StatRow>
          <Stat label={t('goals.remaining')}>
            <Amount amount={remaining.total} currency={currency} />
          </Stat>
          {monthly.total > 0 && (
            <Stat label={t('goals.perMonth')} align="flex-end">
              <Amount amount={monthly.total} currency={currency} />
            </Stat>
          )}
        </StatRow>
      </Card>
      <MissingRateBanner
        currencies={[...saved.missingCurrencies, ...remaining.missingCurrencies]}
      />
    </>
  );
}
