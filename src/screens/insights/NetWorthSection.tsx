import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart, type LineSeries } from '@/components/charts/LineChart';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { addMonths, countMonthsBetween, getYearMonth } from '@/domain/dates';
import { sumInHomeCurrency } from '@/domain/exchangeRates';
import { createSnapshots, listHoldings, sumSnapshotsByMonth } from '@/domain/insights/netWorth';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useLedger } from '@/hooks/useLedger';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLoanSummaries } from '@/hooks/useLoanSummaries';
import { useFormat, useRates, useToday } from '@/hooks/useStores';
import { createSnapshotsQuery } from '@/stores/insights/recordNetWorth';

const PAST_MONTH_COUNT = 24;

export const NetWorthSection = memo(function NetWorthSection() {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const rates = useRates();
  const currency = rates.homeCurrency;
  const month = getYearMonth(useToday());
  const { assetAccounts } = useLedger();
  const cards = useCardSummaries();
  const loans = useLoanSummaries();
  const pastSnapshots = useLiveQuery(
    useMemo(
      () => createSnapshotsQuery(addMonths(month, -PAST_MONTH_COUNT), addMonths(month, -1)),
      [month],
    ),
  );
  if (!pastSnapshots) return null;

  const holdings = listHoldings(assetAccounts, cards, loans);
  const snapshots = [...pastSnapshots, ...createSnapshots(month, holdings, rates)];
  // `x` counts months from the current one.
  const points = sumSnapshotsByMonth(snapshots, currency).map((snapshot) => ({
    x: countMonthsBetween(month, snapshot.month),
    y: snapshot.value,
  }));
  const series: LineSeries[] = [{ label: t('netWorth.title'), color: 'accent', points }];
  const assets = sumInHomeCurrency(
    holdings.filter(({ amount }) => amount > 0),
    rates,
  ).total;
  const netWorth = points.find(({ x }) => x === 0)?.y ?? 0;
  const isFirstMonth = holdings.length > 0 && points.length === 1;
  const firstPoint = points.find(({ x }) => x < 0);
  const change = firstPoint && {
    color: netWorth >= firstPoint.y ? ('positive' as const) : ('negative' as const),
    label: t('netWorth.change', {
      amount: format.amount(netWorth - firstPoint.y, currency, {
        showsPlus: true,
        hidesCents: true,
      }),
      count: -firstPoint.x,
    }),
  };

  function getFootnote(): string | undefined {
    const otherCurrency = snapshots.find((snapshot) => snapshot.currency !== currency)?.currency;
    if (otherCurrency) return t('netWorth.otherCurrency', { currency: otherCurrency });
    return isFirstMonth ? t('netWorth.firstMonth') : undefined;
  }

  const summary = t('netWorth.summary', { amount: format.amount(netWorth, currency) });
  return (
    <Section title={t('netWorth.title')} footnote={getFootnote()}>
      <Card>
        {holdings.length > 0 && (
          <HStack justify="space-between" wraps>
            <Amount amount={netWorth} currency={currency} variant="figure" hidesCents />
            {change && <Badge {...change} />}
          </HStack>
        )}
        {!isFirstMonth && (
          <LineChart
            series={series}
            currency={currency}
            height={130}
            summary={change ? `${summary} ${change.label}` : summary}
            emptyMessage={t('netWorth.empty')}
            formatX={(x) => format.shortMonth(addMonths(month, x))}
            formatTooltipX={(x) => format.shortMonthYear(addMonths(month, x))}
          />
        )}
        {holdings.length > 0 && (
          <StatRow>
            <Stat label={t('netWorth.assets')}>
              <Amount amount={assets} currency={currency} />
            </Stat>
            <Stat label={t('netWorth.debts')} align="flex-end">
              <Amount amount={assets - netWorth} currency={currency} />
            </Stat>
          </StatRow>
        )}
      </Card>
    </Section>
  );
});
