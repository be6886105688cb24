import { useCallback, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { useDayCells } from '@/components/schedule/useDayCells';
import { Card } from '@/components/ui/Card';
import { useContentPadding } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { findBusiestDay, findInitialDay, sumDays } from '@/domain/calendar/periodSummary';
import { addMonths, getMonthRange, getYear, type IsoDate, type YearMonth } from '@/domain/dates';
import { useCalendarDays } from '@/hooks/useSchedule';
import { useToday } from '@/hooks/useStores';
import { CalendarAlerts, type CalendarViewProps } from './CalendarAlerts';
import { CalendarEmptyState, useHasDueItems } from './CalendarEmptyState';
import { DayPanel } from './DayPanel';
import { HolidayCoverageNote } from './HolidayCoverageNote';
import { MonthFooter } from './MonthFooter';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthSummary } from './MonthSummary';
import { SwipePager } from './SwipePager';
import { useCalendarFilters } from './useCalendarData';
import { useScrollIntoView } from './useScrollIntoView';

/** The day's heading and first row, above the home indicator. */
const DAY_PANEL_VISIBLE_HEIGHT = 140;

export interface MonthPosition {
  month: YearMonth;
  /** `null` until the user chooses a day of `month`. */
  date: IsoDate | null;
}

interface MonthViewProps extends CalendarViewProps {
  position: MonthPosition;
  onShowMonth: (month: YearMonth) => void;
}

export function MonthView({ position, onShowMonth, ...viewProps }: MonthViewProps): ReactElement {
  const { month } = position;
  const { cash, onShowDate, onOpenItem } = viewProps;
  const today = useToday();
  const contentPadding = useContentPadding();
  const hasDueItems = useHasDueItems();
  const days = useCalendarDays(getMonthRange(month), useCalendarFilters());
  const cells = useDayCells(days, cash?.shortfall?.date);
  const totals = useMemo(() => sumDays(days), [days]);
  const { scrollViewProps, targetRef, scrollIntoView } =
    useScrollIntoView(DAY_PANEL_VISIBLE_HEIGHT);

  const selectedDay =
    days.find(({ date }) => date === position.date) ?? findInitialDay(days, today);
  const isEmpty =
    !hasDueItems && days.every((day) => day.status === 'free' && day.milestones.length === 0);
  const selectDate = useCallback(
    (date: IsoDate) => {
      onShowDate(date);
      scrollIntoView();
    },
    [onShowDate, scrollIntoView],
  );

  return (
    <ScrollView
      {...scrollViewProps}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      <CalendarAlerts {...viewProps} onShowDate={selectDate} />
      <Card style={styles.card}>
        <MonthHeader month={month} totals={totals} onShowMonth={onShowMonth} />
        <SwipePager onTurnPage={(step) => onShowMonth(addMonths(month, step))}>
          <MonthGrid
            month={month}
            cells={cells}
            selectedDate={selectedDay?.date}
            onSelectDate={selectDate}
          />
        </SwipePager>
        <MonthFooter onShowDate={onShowDate} />
      </Card>
      <HolidayCoverageNote year={getYear(month)} />
      <MissingRateBanner
        currencies={[...totals.missingCurrencies, ...(cash?.missingCurrencies ?? [])]}
      />
      {isEmpty && <CalendarEmptyState />}
      {!isEmpty && selectedDay && (
        <View ref={targetRef}>
          <DayPanel
            key={selectedDay.date}
            day={selectedDay}
            isBusiest={selectedDay === findBusiestDay(days)}
            nextDueDay={days.find((day) => day.date > selectedDay.date && day.status !== 'free')}
            cashBalance={cash?.balances.get(selectedDay.date)}
            onShowDate={onShowDate}
            onOpenItem={onOpenItem}
          />
        </View>
      )}
      {totals.dueTotal > 0 && (
        <MonthSummary month={month} days={days} totals={totals} onShowDate={onShowDate} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  card: { gap: 0, paddingHorizontal: 6, paddingTop: SPACING.sm, paddingBottom: 2 },
});
