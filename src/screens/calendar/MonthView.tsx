import { startTransition, useCallback, useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { WeekColumnsCard } from '@/components/schedule/WeekColumnsCard';
import { useContentPadding } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import type { IsoDate, YearMonth } from '@/domain/dates';
import { CalendarAlerts, type CalendarViewProps } from './CalendarAlerts';
import { MonthDetails } from './MonthDetails';
import { MonthFooter } from './MonthFooter';
import { MonthHeader } from './MonthHeader';
import { MonthPager } from './MonthPager';
import { useMonthReader } from './useCalendarData';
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
  onChooseDate: (date: IsoDate) => void;
  onShowMonth: (month: YearMonth) => void;
}

export function MonthView(props: MonthViewProps): ReactElement {
  const { position, onChooseDate, onShowMonth, ...viewProps } = props;
  const { month } = position;
  const { cash, onShowDate } = viewProps;
  const contentPadding = useContentPadding();
  const readMonth = useMonthReader();
  const { scrollViewProps, targetRef, scrollIntoView } =
    useScrollIntoView(DAY_PANEL_VISIBLE_HEIGHT);
  // A new month paints its grid first and its details next. A day tap paints both at once.
  const [settledPosition, setSettledPosition] = useState<MonthPosition | null>(null);
  useEffect(() => startTransition(() => setSettledPosition(position)), [position]);
  const detailsPosition = settledPosition?.month === month ? position : settledPosition;

  const selectDate = useCallback(
    (date: IsoDate) => {
      onChooseDate(date);
      scrollIntoView();
    },
    [onChooseDate, scrollIntoView],
  );

  return (
    <ScrollView
      {...scrollViewProps}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      <CalendarAlerts {...viewProps} />
      <WeekColumnsCard style={styles.card}>
        <MonthHeader month={month} days={readMonth(month)} onShowMonth={onShowMonth} />
        <MonthPager
          month={month}
          settledMonth={detailsPosition?.month}
          readMonth={readMonth}
          chosenDate={position.date}
          shortfallDate={cash?.shortfall?.date}
          onSelectDate={selectDate}
          onShowMonth={onShowMonth}
        />
        <MonthFooter onShowDate={onShowDate} />
      </WeekColumnsCard>
      {detailsPosition && (
        <MonthDetails
          {...viewProps}
          month={detailsPosition.month}
          days={readMonth(detailsPosition.month)}
          chosenDate={detailsPosition.date}
          dayPanelRef={targetRef}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  card: { paddingBottom: 2 },
});
