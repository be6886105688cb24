import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Flame from 'lucide-react-native/icons/flame';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useHasRoomForIcon } from '@/components/schedule/useHasRoomForIcon';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Stat, StatRow } from '@/components/ui/Stat';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import {
  findBusiestDay,
  findBusiestWeek,
  findLargestCardId,
  type PeriodTotals,
} from '@/domain/calendar/periodSummary';
import type { IsoDate, YearMonth } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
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
  const hasRoomForIcon = useHasRoomForIcon();
  const busiestDay = findBusiestDay(days);
  const busiestWeek = findBusiestWeek(days);

  return (
    <Section title={format.monthYear(month)}>
      <Card>
        <StatRow>
          <Stat label={t('summary.due')}>
            <Amount amount={totals.dueTotal} currency={currency} />
          </Stat>
          <Stat label={t('summary.paid')}>
            <Amount amount={totals.paidTotal} currency={currency} />
          </Stat>
          <Stat label={t('summary.left')}>
            <Amount amount={totals.outstandingTotal} currency={currency} />
          </Stat>
        </StatRow>
        <ProgressBar
          ratio={totals.paidTotal / totals.dueTotal}
          label={t('summary.progress')}
          color="positive"
        />
      </Card>
      {busiestDay && busiestWeek && (
        <RowGroup>
          <Row
            icon={hasRoomForIcon ? Flame : undefined}
            title={t('summary.busiestDay')}
            subtitle={format.weekdayDate(busiestDay.date)}
            trailing={<Amount amount={busiestDay.outstandingTotal} currency={currency} />}
            onPress={() => onShowDate(busiestDay.date)}
          />
          <Row
            icon={hasRoomForIcon ? CalendarDays : undefined}
            title={t('summary.busiestWeek')}
            subtitle={formatDateRange(format, busiestWeek)}
            trailing={<Amount amount={busiestWeek.total} currency={currency} />}
            onPress={() => onShowDate(busiestWeek.startDate)}
          />
          {hasCards && (
            <Row
              icon={hasRoomForIcon ? CalendarSync : undefined}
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
