import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Card } from '@/components/ui/Card';
import { useContentPadding } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { getMonthSpan, splitByMonth } from '@/domain/calendar/monthSpan';
import { sumDays } from '@/domain/calendar/periodSummary';
import { getYear, getYearMonth, MONTHS_PER_YEAR, type YearMonth } from '@/domain/dates';
import { useCalendarDays } from '@/hooks/useSchedule';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { CalendarEmptyState, useHasDueItems } from './CalendarEmptyState';
import { HeatScale } from './HeatScale';
import { HolidayCoverageNote } from './HolidayCoverageNote';
import { MiniMonth } from './MiniMonth';
import { PeriodArrows } from './PeriodArrows';
import { SwipePager } from './SwipePager';
import { useDeferredFilters } from './useCalendarData';
import { YearEndings } from './YearEndings';

interface YearMonthTileProps {
  month: YearMonth;
  days: readonly CalendarDay[];
  onPress: (month: YearMonth) => void;
}

const YearMonthTile = memo(function YearMonthTile({ month, days, onPress }: YearMonthTileProps) {
  const format = useFormat();
  const today = useToday();
  const currency = useSetting('homeCurrency');
  const { dueTotal } = sumDays(days);
  const isCurrent = month === getYearMonth(today);

  return (
    <Touchable
      aria-label={`${format.monthYear(month)}, ${format.amount(dueTotal, currency)}`}
      onPress={() => onPress(month)}
      style={styles.month}
    >
      <HStack justify="space-between" gap="none" wraps>
        <Text variant="caption" weight="semibold" color={isCurrent ? 'accent' : 'text'}>
          {format.shortMonth(month)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {dueTotal > 0 && format.compactAmount(dueTotal, currency)}
        </Text>
      </HStack>
      <MiniMonth
        days={days}
        outlinedRange={isCurrent ? { startDate: today, endDate: today } : null}
      />
    </Touchable>
  );
});

interface YearViewProps {
  initialMonth: YearMonth;
  onShowMonth: (month: YearMonth) => void;
}

export function YearView({ initialMonth, onShowMonth }: YearViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const contentPadding = useContentPadding();
  const hasDueItems = useHasDueItems();
  const [year, setYear] = useState(getYear(initialMonth));
  const shownYear = useDeferredValue(year);
  const days = useCalendarDays(
    getMonthSpan(`${shownYear}-01`, MONTHS_PER_YEAR),
    useDeferredFilters(),
  );
  const months = useMemo(() => splitByMonth(days), [days]);
  const { dueTotal, missingCurrencies } = sumDays(days);
  const firstEstimatedDay = days.find(({ status }) => status === 'estimated');

  function changeYear(step: number): void {
    setYear(year + step);
  }

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      <Card style={styles.card}>
        <HStack style={styles.header}>
          <VStack isFlexible gap="none">
            <Text role="heading" variant="title" aria-live="polite">
              {year}
            </Text>
            <Text variant="subtitle" color="textSecondary">
              {t('year.total', { amount: format.amount(dueTotal, currency) })}
            </Text>
          </VStack>
          <PeriodArrows unit="Year" onStep={changeYear} />
        </HStack>
        <SwipePager onTurnPage={changeYear}>
          <HStack gap="none" align="flex-start" wraps>
            {months.map(([month, monthDays], index) => (
              <YearMonthTile key={index} month={month} days={monthDays} onPress={onShowMonth} />
            ))}
          </HStack>
        </SwipePager>
        <HStack justify="space-between" wraps style={styles.footer}>
          <Text variant="caption" color="textSecondary">
            {firstEstimatedDay &&
              t('year.estimatedFrom', {
                month: format.month(getYearMonth(firstEstimatedDay.date)),
              })}
          </Text>
          <HeatScale />
        </HStack>
      </Card>
      <HolidayCoverageNote year={shownYear} />
      <MissingRateBanner currencies={missingCurrencies} />
      {hasDueItems || days.some(({ milestones }) => milestones.length > 0) ? (
        <YearEndings year={shownYear} days={days} />
      ) : (
        <CalendarEmptyState />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  card: { gap: SPACING.xs, padding: SPACING.md },
  header: { paddingStart: 6 },
  // Slightly under a third, so that rounding never wraps the last column.
  month: { width: '33.3%', gap: SPACING.xs, paddingHorizontal: 6, paddingTop: SPACING.sm },
  footer: { paddingHorizontal: 6, paddingVertical: SPACING.xs },
});
