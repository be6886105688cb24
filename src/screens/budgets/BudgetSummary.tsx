import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { getDailyAllowance, sumBudgets, type BudgetProgress } from '@/domain/budgets/budgets';
import { getYearMonth } from '@/domain/dates';
import { useFormat, useRates, useToday } from '@/hooks/useStores';
import { BudgetBar } from './BudgetBar';

export function BudgetSummary({ budgeted }: { budgeted: readonly BudgetProgress[] }): ReactElement {
  const { t } = useTranslation('budgets');
  const format = useFormat();
  const rates = useRates();
  const today = useToday();
  const { limit, spent, missingCurrencies } = sumBudgets(budgeted, rates);
  const remaining = limit - spent;
  const isOver = remaining < 0;
  const currency = rates.homeCurrency;
  const month = format.month(getYearMonth(today));

  return (
    <>
      <Card tint={isOver ? 'negative' : 'accent'}>
        <HStack align="flex-end" justify="space-between" wraps>
          <Stat label={t(isOver ? 'summary.over' : 'summary.left', { month })}>
            <Amount
              amount={Math.abs(remaining)}
              currency={currency}
              variant="hero"
              color={isOver ? 'negative' : 'text'}
            />
          </Stat>
          {remaining > 0 && (
            <Badge
              label={t('row.perDay', {
                amount: format.amount(getDailyAllowance(remaining, today), currency),
              })}
            />
          )}
        </HStack>
        <BudgetBar
          ratio={limit > 0 ? spent / limit : 0}
          label={t('summary.spent')}
          color={isOver ? 'negative' : 'accent'}
        />
        <StatRow>
          <Stat label={t('summary.spent')}>
            <Amount amount={spent} currency={currency} />
          </Stat>
          <Stat label={t('summary.budgeted')} align="flex-end">
            <Amount amount={limit} currency={currency} />
          </Stat>
        </StatRow>
      </Card>
      <MissingRateBanner currencies={missingCurrencies} />
    </>
  );
}
