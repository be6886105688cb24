import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { getYear, getYearMonth, listMonths, MONTHS_PER_YEAR, type YearMonth } from '@/domain/dates';
import { useFormat, useToday } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';
import { PeriodArrows } from './PeriodArrows';

interface MonthPickerSheetProps {
  month: YearMonth;
  onChange: (month: YearMonth) => void;
  onClose: () => void;
}

export function MonthPickerSheet({
  month,
  onChange,
  onClose,
}: MonthPickerSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const currentMonth = getYearMonth(useToday());
  const [year, setYear] = useState(getYear(month));

  function selectMonth(option: YearMonth): void {
    onClose();
    onChange(option);
  }

  function renderOption(option: YearMonth): ReactElement {
    const unselectedColor = option === currentMonth ? 'accent' : 'text';
    return (
      <Touchable
        key={option}
        role="radio"
        aria-label={format.monthYear(option)}
        aria-checked={option === month}
        onPress={() => selectMonth(option)}
        style={[styles.option, option === month && styles.selected]}
      >
        <Text weight="medium" color={option === month ? 'onAccent' : unselectedColor}>
          {format.shortMonth(option)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet title={t('month.jump')} onClose={onClose}>
      <HStack justify="space-between" style={styles.year}>
        <Text variant="large" aria-live="polite">
          {year}
        </Text>
        <PeriodArrows unit="Year" onStep={(step) => setYear(year + step)} />
      </HStack>
      <HStack wraps>{listMonths(`${year}-01`, MONTHS_PER_YEAR).map(renderOption)}</HStack>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  year: { paddingStart: SPACING.xs },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
