import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HEAT_COLORS } from '@/constants/theme';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { HEAT_LEVELS } from '@/domain/calendar/heatLevel';
import { DAYS_PER_WEEK, getWeekday, isDateInRange, type DateRange } from '@/domain/dates';
import { REGION_PROFILES } from '@/domain/regions';
import { useSetting } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const CELL_PITCH = 14;
const WIDTH = DAYS_PER_WEEK * CELL_PITCH;
const HEIGHT = 6 * CELL_PITCH;

// Each shape starts at the top left corner of its cell.
const SQUARE = 'm4 1h6q3 0 3 3v6q0 3-3 3h-6q-3 0-3-3v-6q0-3 3-3z';
const CHECK_MARK = 'm4.5 7.2l1.8 1.8l3.2-3.8';
const EXCLAMATION_MARK = 'm7 4v3.4m0 2.5v.1';
const CIRCLE = 'm4.2 7a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0z';
const DOT = 'm6.8 7h.4';

interface MiniMonthProps {
  /** Every day of one month. */
  days: readonly CalendarDay[];
  outlinedRange: DateRange | null;
  /** Circles the days on which this card or loan is due. */
  circledTargetId?: string;
}

/** A month's heat with one path per shade and mark, so that a year needs few native views. */
export const MiniMonth = memo(function MiniMonth({
  days,
  outlinedRange,
  circledTargetId,
}: MiniMonthProps) {
  const { colors, isRightToLeft } = useTheme();
  const { firstWeekday } = REGION_PROFILES[useSetting('region')];
  const firstColumn = days[0]
    ? (getWeekday(days[0].date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK
    : 0;

  function tracePath(shape: string, isIncluded: (day: CalendarDay) => boolean): string {
    const shapes = days.map((day, index) => {
      if (!isIncluded(day)) return '';
      const column = (firstColumn + index) % DAYS_PER_WEEK;
      const row = Math.floor((firstColumn + index) / DAYS_PER_WEEK);
      const x = (isRightToLeft ? DAYS_PER_WEEK - 1 - column : column) * CELL_PITCH;
      return `M${x} ${row * CELL_PITCH}${shape}`;
    });
    return shapes.join('');
  }

  const isOverdue = ({ status }: CalendarDay): boolean => status === 'overdue';
  const fills = HEAT_LEVELS.map((level) => ({
    d: tracePath(SQUARE, (day) => day.heatLevel === level),
    fill: colors[HEAT_COLORS[level].fill],
  }));
  const marks = [
    { d: tracePath(CHECK_MARK, ({ status }) => status === 'paid'), stroke: colors.positive },
    {
      d: tracePath(
        DOT,
        (day) => day.heatLevel === 0 && day.status !== 'free' && day.status !== 'paid',
      ),
      stroke: colors.textSecondary,
    },
    { d: tracePath(SQUARE, isOverdue), fill: colors.negative },
    { d: tracePath(EXCLAMATION_MARK, isOverdue), stroke: colors.onAccent },
    {
      d: tracePath(
        SQUARE,
        ({ date }) => outlinedRange !== null && isDateInRange(date, outlinedRange),
      ),
      stroke: colors.text,
      strokeWidth: 0.9,
    },
    {
      d: tracePath(CIRCLE, (day) => day.dueItems.some((item) => item.targetId === circledTargetId)),
      fill: colors.text,
      stroke: colors.surface,
      strokeWidth: 1,
    },
  ];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {[...fills, ...marks].map(
          (path, index) =>
            path.d !== '' && (
              <Path key={index} fill="none" strokeWidth={1.5} strokeLinecap="round" {...path} />
            ),
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { aspectRatio: WIDTH / HEIGHT } });
