import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart, type LineSeries } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { sumBy } from '@/domain/money';
import { getPlanMonth } from '@/domain/payoff/payoffChoice';
import type { PayoffPlan } from '@/domain/payoff/payoffPlan';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';

/** The baseline is cut off at this multiple of the plan's length, so that the plan stays legible. */
const MAX_BASELINE_RATIO = 3;

function listPoints({ debts, months }: PayoffPlan, monthCount: number): LineSeries['points'] {
  return [
    { x: 0, y: sumBy(debts, ({ debt }) => debt.balance) },
    ...months.slice(0, monthCount).map(({ balance }, index) => ({ x: index + 1, y: balance })),
  ];
}

interface BalanceChartProps {
  plan: PayoffPlan;
  /** The plan that pays only the minimums. */
  baseline: PayoffPlan;
}

export const BalanceChart = memo(function BalanceChart({
  plan,
  baseline,
}: BalanceChartProps): ReactElement {
  const { t } = useTranslation('payoff');
  const format = useFormat();
  const today = useToday();
  const currency = useSetting('homeCurrency');
  const monthCount = plan.months.length;

  const series = useMemo((): LineSeries[] => {
    const points = listPoints(plan, monthCount);
    const planSeries: LineSeries = { label: t('chart.plan'), color: 'accent', points };
    if (plan === baseline) return [planSeries];
    const baselineRatio = baseline.monthCount === null ? 1 : MAX_BASELINE_RATIO;
    return [
      planSeries,
      {
        label: t('methods.minimums.name'),
        color: 'gray',
        isDashed: true,
        points: listPoints(baseline, monthCount * baselineRatio),
      },
    ];
  }, [plan, baseline, monthCount, t]);

  function formatMonth(monthNumber: number): string {
    return format.shortMonthYear(getPlanMonth(today, monthNumber));
  }

  const balance = sumBy(plan.debts, ({ debt }) => debt.balance);
  return (
    <Section title={t('chart.title')}>
      <Card>
        <LineChart
          series={series}
          currency={currency}
          summary={t('chart.summary', {
            amount: format.amount(balance, currency),
            month: formatMonth(monthCount),
          })}
          emptyMessage={t('empty.noDebts.title')}
          formatX={formatMonth}
          maxXTickCount={3}
          includesZero
        />
      </Card>
    </Section>
  );
});
