import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Flame from 'lucide-react-native/icons/flame';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { DebtProgress } from '@/components/debts/DebtProgress';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Stat } from '@/components/ui/Stat';
import { SPACING } from '@/constants/theme';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import {
  findBusiestDay,
  findBusiestWeek,
  findLargestCardId,
  type PeriodTotals,
} from '@/domain/calendar/periodSummary';
import type { IsoDate, YearMonth } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFormat, useSetting, useStores } from '@/hooks/useStores';
import { formatDateRange } from './formatDateRange';

interface MonthSummaryProps {
  month: YearMonth;
  days: readonly CalendarDay[];
  totals: PeriodTotals;
  onShowDate: (date: IsoDate) => void;
}

export const MonthSummary = memo(function MonthSummary({
  month,
  days,
  totals,
  onShowDate,
}: MonthSummaryProps) {
  const { t } = useTranslation('calendar');
  const navigation = useAppNavigation();
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const hasCards = useStore(useStores().cards, ({ records }) => records.length > 0);
  const isNarrow = useIsNarrow();
  const paidRatio = totals.paidTotal / totals.dueTotal;
  const busiestDay = findBusiestDay(days);
  const busiestWeek = findBusiestWeek(days);

  return (
    <Section title={format.monthYear(month)}>
      <Card style={styles.card}>
        <Stat label={t('summary.left')}>
          <Amount amount={totals.outstandingTotal} currency={currency} variant="figure" />
        </Stat>
        <DebtProgress
          ratio={paidRatio}
          color="positive"
          ratioLabel={format.percent(paidRatio)}
          amountLabel={t('sheet.paidSoFar', {
            paid: format.amount(totals.paidTotal, currency),
            total: format.amount(totals.dueTotal, currency),
          })}
        />
      </Card>
      {busiestDay && busiestWeek && (
        <RowGroup>
          <Row
            icon={isNarrow ? undefined : Flame}
            title={t('summary.busiestDay')}
            subtitle={format.weekdayDate(busiestDay.date)}
            trailing={<Amount amount={busiestDay.outstandingTotal} currency={currency} />}
            onPress={() => onShowDate(busiestDay.date)}
          />
          <Row
            icon={isNarrow ? undefined : CalendarDays}
            title={t('summary.busiestWeek')}
            subtitle={formatDateRange(format, busiestWeek)}
            trailing={<Amount amount={busiestWeek.total} currency={currency} />}
            onPress={() => onShowDate(busiestWeek.startDate)}
          />
          {hasCards && (
            <Row
              icon={isNarrow ? undefined : CalendarSync}
              iconColor="positive"
              title={t('ease.title')}
              subtitle={t('ease.subtitle')}
              showsChevron
              onPress={() =>
                navigation.navigate('EaseWeek', { cardId: findLargestCardId(days, busiestWeek) })
              }
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
