import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LineChart } from '@/components/charts/LineChart';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { ListCell } from '@/components/ui/ListCell';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useContentPadding } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import type { RootScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { fromEpochDay, getYearMonth, toEpochDay } from '@/domain/dates';
import { getRemainingTotals, listAllInstallments } from '@/domain/loans/installments';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import type { Installment } from '@/domain/loans/trackLoan';
import { useLoanSummary } from '@/hooks/useLoanSummaries';
import { useFormat } from '@/hooks/useStores';
import { InstallmentRow } from './InstallmentRow';
import { NeverEndsBanner } from './NeverEndsBanner';

interface ScheduleChartProps {
  summary: LoanSummary;
  installments: readonly Installment[];
}

function ScheduleChart({ summary, installments }: ScheduleChartProps): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { kind, currency } = summary.loan;
  const { paymentCount, interest } = getRemainingTotals(summary);
  const series = useMemo(() => {
    const points = installments
      .map(({ nominalDate, balance }) => ({ x: toEpochDay(nominalDate), y: balance }))
      .sort((left, right) => left.x - right.x);
    return [{ label: t('remainingBalance'), color: KIND_APPEARANCES[kind].iconColor, points }];
  }, [installments, kind, t]);

  return (
    <Card>
      <StatRow>
        <Stat label={t('paymentsLeft')}>{format.number(paymentCount)}</Stat>
        <Stat label={t('schedule.totalLeft')} align="flex-end">
          <Amount amount={summary.balance + interest} currency={currency} />
        </Stat>
      </StatRow>
      <LineChart
        series={series}
        currency={currency}
        summary={t('schedule.chart', { amount: format.amount(summary.balance, currency) })}
        emptyMessage={t('status.unused')}
        formatX={(x) => format.shortMonthYear(getYearMonth(fromEpochDay(x)))}
        formatTooltipX={(x) => format.date(fromEpochDay(x))}
        maxXTickCount={3}
        includesZero
      />
    </Card>
  );
}

export function LoanScheduleScreen({ route }: RootScreenProps<'LoanSchedule'>): ReactElement {
  const { t } = useTranslation('loans');
  const contentPadding = useContentPadding();
  const summary = useLoanSummary(route.params?.loanId);
  const installments = useMemo(() => (summary ? listAllInstallments(summary) : []), [summary]);
  if (!summary) return <NotFoundScreen />;

  const header = (
    <VStack gap="md" style={styles.header}>
      {summary.projection.outcome === 'paidOff' ? (
        <ScheduleChart summary={summary} installments={installments} />
      ) : (
        <NeverEndsBanner tracked={summary} />
      )}
      <Footnote>
        {t(summary.terms.annualRatePercent === null ? 'noRateNotice' : 'schedule.notice')}
      </Footnote>
    </VStack>
  );
  return (
    <StackScreen title={summary.loan.name} isScrollable={false}>
      <FlashList
        data={installments}
        keyExtractor={({ index }) => String(index)}
        CellRendererComponent={ListCell}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === installments.length - 1}>
            <InstallmentRow summary={summary} installment={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={header}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={contentPadding}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
