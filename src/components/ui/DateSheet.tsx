import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SEVENTH_WIDTH, TOUCH_TARGET } from '@/constants/theme';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthRange,
  getWeekStart,
  getYearMonth,
  listDates,
  MONTHS_PER_YEAR,
  type IsoDate,
} from '@/domain/dates';
import { REGION_PROFILES } from '@/domain/regions';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const GRID_DAY_COUNT = 6 * DAYS_PER_WEEK;

const BACKWARD_STEPS = [
  { icon: ChevronsLeft, labelKey: 'actions.previousYear', monthCount: -MONTHS_PER_YEAR },
  { icon: ChevronLeft, labelKey: 'actions.previousMonth', monthCount: -1 },
] as const;

const FORWARD_STEPS = [
  { icon: ChevronRight, labelKey: 'actions.nextMonth', monthCount: 1 },
  { icon: ChevronsRight, labelKey: 'actions.nextYear', monthCount: MONTHS_PER_YEAR },
] as const;

export interface DateSheetProps {
  title: string;
  value: IsoDate | null;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** Adds a button that chooses `null`. */
  isOptional?: boolean;
  onChange: (date: IsoDate | null) => void;
  onClose: () => void;
}

/** Picks a calendar date in the app's language, with the region's first weekday. */
export function DateSheet(props: DateSheetProps): ReactElement {
  const { title, value, minDate, maxDate, isOptional, onChange, onClose } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { firstWeekday } = REGION_PROFILES[useSetting('region')];
  const [month, setMonth] = useState(getYearMonth(value ?? today));
  const startDate = getWeekStart(getMonthRange(month).startDate, firstWeekday);
  const dates = listDates({ startDate, endDate: addDays(startDate, GRID_DAY_COUNT - 1) });

  function selectDate(date: IsoDate | null): void {
    onClose();
    onChange(date);
  }

  function renderStep(step: (typeof BACKWARD_STEPS | typeof FORWARD_STEPS)[number]): ReactElement {
    return (
      <IconButton
        key={step.labelKey}
        icon={step.icon}
        label={t(step.labelKey)}
        variant="plain"
        isDirectional
        onPress={() => setMonth(addMonths(month, step.monthCount))}
      />
    );
  }

  function renderDay(date: IsoDate): ReactElement {
    if (getYearMonth(date) !== month) return <View key={date} style={styles.cell} />;
    const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
    const unselectedColor = date === today ? 'accent' : 'text';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={format.date(date)}
        aria-checked={date === value}
        disabled={isDisabled}
        onPress={() => selectDate(date)}
        style={[styles.cell, date === value && styles.selected, isDisabled && styles.disabled]}
      >
        <Text weight="medium" color={date === value ? 'onAccent' : unselectedColor}>
          {getDayOfMonth(date)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <HStack gap="none">
        {BACKWARD_STEPS.map(renderStep)}
        <Text weight="semibold" isCentered aria-live="polite" style={styles.month}>
          {format.monthYear(month)}
        </Text>
        {FORWARD_STEPS.map(renderStep)}
      </HStack>
      <HStack gap="none" style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <Text
            key={date}
            aria-hidden
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.weekday}
          >
            {format.narrowWeekday(date)}
          </Text>
        ))}
      </HStack>
      <HStack gap="none" wraps style={styles.grid}>
        {dates.map(renderDay)}
      </HStack>
      {isOptional && value !== null && (
        <Button label={t('actions.clear')} variant="secondary" onPress={() => selectDate(null)} />
      )}
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  month: { flex: 1 },
  // On a narrow phone the grid extends into the gutters, so that each day is a full touch target.
  grid: { width: '100%', minWidth: DAYS_PER_WEEK * TOUCH_TARGET, alignSelf: 'center' },
  weekday: { width: SEVENTH_WIDTH },
  cell: {
    width: SEVENTH_WIDTH,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
}));
