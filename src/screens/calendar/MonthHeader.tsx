import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { sumDays } from '@/domain/calendar/periodSummary';
import { addMonths, type YearMonth } from '@/domain/dates';
import { useFormat, useSetting } from '@/hooks/useStores';
import { MonthPickerSheet } from './MonthPickerSheet';
import { PeriodArrows } from './PeriodArrows';

interface MonthHeaderProps {
  month: YearMonth;
  days: readonly CalendarDay[];
  onShowMonth: (month: YearMonth) => void;
}

export const MonthHeader = memo(function MonthHeader({
  month,
  days,
  onShowMonth,
}: MonthHeaderProps) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const [isPicking, setIsPicking] = useState(false);

  function describeTotals(): string {
    const totals = sumDays(days);
    const left = format.amount(totals.outstandingTotal, currency);
    if (totals.paidTotal > 0) {
      return t('month.totals', { left, paid: format.amount(totals.paidTotal, currency) });
    }
    const isFree = totals.dueTotal === 0 && totals.missingCurrencies.length === 0;
    return isFree ? t('month.nothingDue') : t('month.left', { amount: left });
  }

  return (
    <View style={styles.header}>
      <HStack gap="xs">
        <Touchable
          accessibilityHint={t('month.jump')}
          onPress={() => setIsPicking(true)}
          style={styles.title}
        >
          <Text variant="title" aria-live="polite" style={styles.monthName}>
            {format.monthYear(month)}
          </Text>
          <Icon icon={ChevronDown} color="textSecondary" size={16} />
        </Touchable>
        <PeriodArrows unit="Month" onStep={(step) => onShowMonth(addMonths(month, step))} />
      </HStack>
      <Text variant="subtitle" color="textSecondary" style={styles.totals}>
        {describeTotals()}
      </Text>
      {isPicking && (
        <MonthPickerSheet
          month={month}
          onChange={onShowMonth}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingStart: SPACING.md, paddingEnd: SPACING.xs, paddingBottom: SPACING.sm },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  monthName: { flexShrink: 1 },
  totals: { marginTop: -SPACING.xs, pointerEvents: 'none' },
});
