import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { HEAT_COLORS, SPACING } from '@/constants/theme';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import type { YearMonth } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

interface AgendaMonthHeadingProps {
  month: YearMonth;
  outstandingTotal: MinorUnits;
}

export function AgendaMonthHeading({
  month,
  outstandingTotal,
}: AgendaMonthHeadingProps): ReactElement {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const amount = format.amount(outstandingTotal, useSetting('homeCurrency'));
  return (
    <HStack justify="space-between" align="baseline" wraps style={styles.month}>
      <Text role="heading" variant="tabTitle">
        {format.monthYear(month)}
      </Text>
      <Text variant="subtitle" color="textSecondary">
        {t('month.left', { amount })}
      </Text>
    </HStack>
  );
}

interface AgendaDayHeadingProps {
  day: CalendarDay;
  cashBalance: MinorUnits | undefined;
}

export function AgendaDayHeading({ day, cashBalance }: AgendaDayHeadingProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { colors } = useTheme();
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const isToday = day.date === useToday();
  const dateText = format.weekdayDate(day.date);

  return (
    <HStack accessible role="heading" style={styles.day}>
      <View style={[styles.heat, { backgroundColor: colors[HEAT_COLORS[day.heatLevel].fill] }]} />
      <VStack isFlexible gap="none">
        <Text weight="medium" color={isToday ? 'accent' : 'text'}>
          {isToday ? `${t('common:relative.today')} · ${dateText}` : dateText}
        </Text>
        {cashBalance !== undefined && (
          <Text variant="caption" color={cashBalance < 0 ? 'negative' : 'textSecondary'}>
            {t('cash.afterShort', { amount: format.amount(cashBalance, currency) })}
          </Text>
        )}
      </VStack>
      {day.dueItems.length > 1 && day.outstandingTotal > 0 && (
        <Amount amount={day.outstandingTotal} currency={currency} color="textSecondary" />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  month: { rowGap: 0, paddingTop: SPACING.xl, paddingHorizontal: SPACING.xs },
  day: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  heat: { alignSelf: 'stretch', width: 6, marginVertical: 2, borderRadius: 3 },
});
