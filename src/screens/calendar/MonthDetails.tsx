import { memo, useMemo, type Ref } from 'react';
import { View } from 'react-native';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { findBusiestDay, findSelectedDay, sumDays } from '@/domain/calendar/periodSummary';
import { getYear, type IsoDate, type YearMonth } from '@/domain/dates';
import { useToday } from '@/hooks/useStores';
import type { CalendarViewProps } from './CalendarAlerts';
import { CalendarEmptyState, useHasDueItems } from './CalendarEmptyState';
import { DayPanel } from './DayPanel';
import { HolidayCoverageNote } from './HolidayCoverageNote';
import { MonthSummary } from './MonthSummary';

interface MonthDetailsProps extends CalendarViewProps {
  month: YearMonth;
  days: readonly CalendarDay[];
  chosenDate: IsoDate | null;
  dayPanelRef: Ref<View>;
}

/** Everything under the grid: notices, the selected day and the month's summary. */
export const MonthDetails = memo(function MonthDetails(props: MonthDetailsProps) {
  const { month, days, chosenDate, dayPanelRef, cash, onShowDate, onOpenItem } = props;
  const totals = useMemo(() => sumDays(days), [days]);
  const selectedDay = findSelectedDay(days, chosenDate, useToday());
  const isEmpty =
    !useHasDueItems() && days.every((day) => day.status === 'free' && day.milestones.length === 0);

  return (
    <>
      <HolidayCoverageNote year={getYear(month)} />
      <MissingRateBanner
        currencies={[...totals.missingCurrencies, ...(cash?.missingCurrencies ?? [])]}
      />
      {isEmpty && <CalendarEmptyState />}
      {!isEmpty && selectedDay && (
        <View ref={dayPanelRef}>
          <DayPanel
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
    </>
  );
});
