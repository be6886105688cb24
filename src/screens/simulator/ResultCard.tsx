import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart, type LineSeries } from '@/components/charts/LineChart';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { VStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { SIMULATED_MONTHS } from '@/domain/decisions/simulation';
import type { Simulation } from '@/domain/decisions/simulationTotals';
import { useFormat } from '@/hooks/useStores';
import { useMonthLabel } from './useMonthLabel';

interface ResultCardProps {
  /** `null` until something is planned. */
  plan: Simulation | null;
  /** Minimum payments and no spending. */
  baseline: Simulation;
}

function toPoints({ months }: Simulation): LineSeries['points'] {
  return months.map(({ monthNumber, balance }) => ({ x: monthNumber, y: balance }));
}

export const ResultCard = memo(function ResultCard({
  plan,
  baseline,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation('decisions');
  const format = useFormat();
  const getMonthLabel = useMonthLabel();
  const { currency, endBalance } = plan ?? baseline;
  const difference = endBalance - baseline.endBalance;
  const date = getMonthLabel(SIMULATED_MONTHS.length);
  const series = useMemo<LineSeries[]>(() => {
    const baselineSeries = { label: t('simulator.minimumOnly'), points: toPoints(baseline) };
    if (!plan) return [{ ...baselineSeries, color: 'accent' }];
    return [
      { label: t('simulator.plan'), color: 'accent', points: toPoints(plan) },
      { ...baselineSeries, color: 'gray', isDashed: true },
    ];
  }, [plan, baseline, t]);

  function describeDifference(): string {
    if (!plan) return t('simulator.baselineOnly');
    if (difference === 0) return t('simulator.same');
    const amount = format.amount(Math.abs(difference), currency);
    return t(difference < 0 ? 'simulator.lower' : 'simulator.higher', { amount });
  }

  function renderInterest(simulation: Simulation): ReactElement | string {
    if (!simulation.hasInterestFigure) return t('simulator.interestUnknown');
    return <Amount amount={simulation.totalInterest} currency={currency} />;
  }

  const comparison = describeDifference();
  return (
    <Card>
      <VStack gap="none" accessible>
        <Text variant="subtitle" color="textSecondary">
          {t('simulator.balanceOn', { date })}
        </Text>
        <Amount amount={endBalance} currency={currency} variant="hero" />
        <Text variant="subtitle" color={difference < 0 ? 'positive' : 'textSecondary'}>
          {comparison}
        </Text>
      </VStack>
      <LineChart
        series={series}
        currency={currency}
        summary={t('simulator.chartSummary', {
          date,
          comparison,
          amount: format.amount(endBalance, currency),
        })}
        emptyMessage={t('simulator.noCards')}
        formatX={getMonthLabel}
        includesZero
      />
      <StatRow>
        <Stat label={t('simulator.totalInterest')}>{renderInterest(plan ?? baseline)}</Stat>
        {plan && (
          <Stat label={t('simulator.minimumOnly')} align="flex-end">
            {renderInterest(baseline)}
          </Stat>
        )}
      </StatRow>
    </Card>
  );
});
