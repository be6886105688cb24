import { createContext, memo, useCallback, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useDayCells, type DayCell } from '@/components/schedule/useDayCells';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { findSelectedDay } from '@/domain/calendar/periodSummary';
import {
  addDays,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekStart,
  listDates,
  type IsoDate,
  type YearMonth,
} from '@/domain/dates';
import { REGION_PROFILES } from '@/domain/regions';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { playSelectionHaptic } from '@/services/haptics';
import type { MonthReader } from '@/stores/calendar/calendarDays';
import { DayOption } from './DayOption';

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0 };

// Cell contents bypass `markedDates`, which react-native-calendars deep-compares on every render.
// It then holds only the selection, and a tap redraws two cells.
const MonthCellsContext = createContext<readonly DayCell[]>([]);

interface GridDayProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

function GridDay({ date, marking, onPress }: GridDayProps): ReactElement | null {
  const cells = useContext(MonthCellsContext);
  const cell = date && cells[date.day - 1];
  if (!cell) return null;
  return (
    <DayOption
      marks={cell.marks}
      spokenLabel={cell.spokenLabel}
      isSelected={marking?.selected === true}
      onPress={() => onPress?.(date)}
    />
  );
}

function WeekdayNames(): ReactElement {
  const format = useFormat();
  const startDate = getWeekStart(useToday(), REGION_PROFILES[useSetting('region')].firstWeekday);
  return (
    <View aria-hidden style={styles.weekdays}>
      {listDates({ startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) }).map((date) => (
        <Text key={date} variant="caption" color="textSecondary" isCentered style={styles.weekday}>
          {format.narrowWeekday(date)}
        </Text>
      ))}
    </View>
  );
}

export interface MonthGridProps {
  /** Read once by react-native-calendars, so key the grid by it. */
  month: YearMonth;
  readMonth: MonthReader;
  chosenDate: IsoDate | null;
  shortfallDate: IsoDate | undefined;
  onSelectDate: (date: IsoDate) => void;
}

export const MonthGrid = memo(function MonthGrid(props: MonthGridProps) {
  const { month, readMonth, chosenDate, shortfallDate, onSelectDate } = props;
  const { firstWeekday } = REGION_PROFILES[useSetting('region')];
  const days = readMonth(month);
  const cells = useDayCells(days, shortfallDate);
  const selectedDay = findSelectedDay(days, chosenDate, useToday());
  const selectDay = useCallback(
    ({ dateString }: DateData) => {
      playSelectionHaptic();
      onSelectDate(dateString);
    },
    [onSelectDate],
  );

  return (
    <MonthCellsContext value={cells}>
      <Calendar
        current={getMonthRange(month).startDate}
        firstDay={firstWeekday}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayNames}
        dayComponent={GridDay}
        markedDates={selectedDay && { [selectedDay.date]: { selected: true } }}
        onDayPress={selectDay}
        theme={GRID_THEME}
        style={GRID_STYLE}
      />
    </MonthCellsContext>
  );
});

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
});
