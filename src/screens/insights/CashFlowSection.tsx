import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useFormat, useSetting } from '@/hooks/useStores';
import type { MonthlyCashFlow } from './useCashFlows';

interface CashFlowSectionProps {
  cashFlows: readonly MonthlyCashFlow[];
}

export const CashFlowSection = memo(function CashFlowSection({ cashFlows }: CashFlowSectionProps) {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const currency = useSetting('homeCurrency');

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
});
