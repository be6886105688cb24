import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { HEAT_COLORS, RADII, type ColorName } from '@/constants/theme';
import type { DayStatus } from '@/domain/calendar/calendarDays';
import type { HeatLevel } from '@/domain/calendar/heatLevel';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

/** Seven columns leave no room for larger text. The spoken label and the day list carry it. */
const MAX_TILE_FONT_SCALE = 1.15;
const TILE_PADDING = 3;
const TOTAL_HEIGHT = 16;

export interface DayMarks {
  dayOfMonth: number;
  status: DayStatus;
  heatLevel: HeatLevel;
  /** The compact total, when it is above zero. */
  totalText?: string;
  isToday?: boolean;
  isNonBusinessDay?: boolean;
  hasShift?: boolean;
  hasPayday?: boolean;
  hasMilestone?: boolean;
  hasShortfall?: boolean;
}

/** Returns the symbol that takes the position of the total on a day without one. */
function getMainSymbol(marks: DayMarks): { icon: LucideIcon; color: ColorName } | null {
  if (marks.status === 'paid') return { icon: Check, color: 'positive' };
  if (marks.status !== 'free') return { icon: Ellipsis, color: 'textSecondary' };
  if (marks.hasShift) return { icon: CornerDownRight, color: 'textSecondary' };
  return marks.hasMilestone ? { icon: Flag, color: 'textSecondary' } : null;
}

function getNumberColor({ heatLevel, isToday, isNonBusinessDay }: DayMarks): ColorName {
  if (heatLevel > 0) return HEAT_COLORS[heatLevel].text;
  if (isToday) return 'accent';
  return isNonBusinessDay ? 'textSecondary' : 'text';
}

function CornerBadge({ marks }: { marks: DayMarks }): ReactElement | null {
  const styles = useStyles();
  if (marks.status === 'overdue') {
    return (
      <View style={[styles.badge, styles.overdueBadge]}>
        <Text variant="micro" weight="bold" color="onAccent" allowFontScaling={false}>
          !
        </Text>
      </View>
    );
  }
  if (marks.hasShortfall) {
    return (
      <View style={[styles.badge, styles.shortfallBadge]}>
        <Icon icon={TriangleAlert} color="onAccent" size={11} />
      </View>
    );
  }
  if (!marks.hasShift || marks.status === 'free') return null;
  return (
    <View style={styles.badge}>
      <Icon icon={CornerDownRight} size={10} isDirectional />
    </View>
  );
}

/** The picture of one day. Its parent supplies the touch target and the spoken label. */
export function DayTile({ marks, weekday }: { marks: DayMarks; weekday?: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, heatLevel, totalText } = marks;
  const heat = HEAT_COLORS[heatLevel];
  const color = getNumberColor(marks);
  const symbol = totalText === undefined ? getMainSymbol(marks) : null;
  const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: MAX_TILE_FONT_SCALE };

  return (
    <View
      style={[
        styles.tile,
        totalText === undefined && !symbol && styles.blank,
        status !== 'free' && { backgroundColor: colors[heat.fill] },
        status === 'estimated' && [styles.estimated, { borderColor: colors[heat.text] }],
        status === 'overdue' && styles.overdue,
      ]}
    >
      {weekday !== undefined && (
        <Text {...textProps} variant="micro">
          {weekday}
        </Text>
      )}
      <Text
        {...textProps}
        weight={marks.isToday ? 'bold' : 'regular'}
        style={[styles.number, marks.isToday && { borderColor: colors[color] }]}
      >
        {marks.dayOfMonth}
      </Text>
      {symbol && (
        <View style={styles.symbol}>
          <Icon {...symbol} size={13} isDirectional={symbol.icon === CornerDownRight} />
        </View>
      )}
      {totalText !== undefined && (
        <Text
          {...textProps}
          variant="micro"
          weight="semibold"
          adjustsFontSizeToFit
          style={styles.total}
        >
          {totalText}
        </Text>
      )}
      <CornerBadge marks={marks} />
      {marks.hasPayday && <View style={styles.payday} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: TILE_PADDING,
    borderRadius: RADII.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  blank: { paddingBottom: TILE_PADDING + TOTAL_HEIGHT },
  estimated: { borderStyle: 'dashed' },
  overdue: { borderColor: colors.negative },
  number: { borderBottomWidth: 2, borderColor: 'transparent' },
  symbol: { height: TOTAL_HEIGHT, justifyContent: 'center' },
  total: {
    alignSelf: 'stretch',
    marginHorizontal: -2,
    maxWidth: '120%',
    letterSpacing: -0.4,
    lineHeight: TOTAL_HEIGHT,
    textAlign: 'center',
  },
  badge: {
    position: 'absolute',
    top: -8,
    start: -7,
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.border,
  },
  overdueBadge: { backgroundColor: colors.negative },
  shortfallBadge: { backgroundColor: colors.warning },
  payday: {
    position: 'absolute',
    top: -2,
    end: -2,
    width: 11,
    height: 11,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.positive,
  },
}));
