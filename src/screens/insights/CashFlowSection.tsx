import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { YearMonth } from '@/domain/dates';
import { useFormat, useSetting } from '@/hooks/useStores';
import { useCashFlows } from './useCashFlows';

const MONTH_COUNT = 6;

export function CashFlowSection({ month }: { month: YearMonth }): ReactElement | null {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const cashFlows = useCashFlows(month, MONTH_COUNT);
  if (!cashFlows) return null;

  const monthSummaries = cashFlows.map((cashFlow) =>
    t('cashFlow.monthSummary', {
      month: format.month(cashFlow.month),
      income: format.amount(cashFlow.income, currency),
      expense: format.amount(cashFlow.expense, currency),
    }),
  );

  return (
    <Section title={t('cashFlow.title')}>
      <Card>
        <BarChart
          series={[
            { label: t('cashFlow.income'), color: 'positive' },
            { label: t('cashFlow.expense'), color: 'accent' },
          ]}
          groups={cashFlows.map((cashFlow) => ({
            axisLabel: format.shortMonth(cashFlow.month),
            title: format.monthYear(cashFlow.month),
            amounts: [cashFlow.income, cashFlow.expense],
          }))}
          currency={currency}
          height={130}
          summary={monthSummaries.join(' ')}
          emptyMessage={t('cashFlow.empty')}
        />
      </Card>
    </Section>
  );
}
