import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { sumDays } from '@/domain/calendar/periodSummary';
import { addDays, DAYS_PER_WEEK } from '@/domain/dates';
import type { Currency } from '@/domain/money';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCalendarDays } from '@/hooks/useSchedule';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { NO_FILTERS } from '@/stores/calendar/calendarDays';
import { DayTile } from './DayTile';
import { useDayCells } from './useDayCells';
import { WeekColumnsCard } from './WeekColumnsCard';

interface WeekHeatStripProps {
  /** The missing rates that the screen already warns about. */
  warnedCurrencies?: readonly Currency[];
}

/** The seven days from today, with their total. A day opens the calendar on that date. */
export const WeekHeatStrip = memo(function WeekHeatStrip({
  warnedCurrencies = [],
}: WeekHeatStripProps) {
  const { t } = useTranslation('calendar');
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const currency = useSetting('homeCurrency');
  const range = { startDate: today, endDate: addDays(today, DAYS_PER_WEEK - 1) };
  const days = useCalendarDays(range, NO_FILTERS);
  const cells = useDayCells(days);
  const { outstandingTotal, missingCurrencies } = sumDays(days);

  return (
    <Section
      title={`${t('week.title')} · ${format.amount(outstandingTotal, currency)}`}
      action={{ label: t('title'), onPress: () => navigation.navigate('Calendar') }}
    >
      <WeekColumnsCard style={styles.strip}>
        {cells.map(({ date, marks, spokenLabel }) => (
          <Touchable
            key={date}
            aria-label={spokenLabel}
            onPress={() => navigation.navigate('Calendar', { date })}
            style={styles.day}
          >
            <DayTile marks={marks} weekday={format.shortWeekday(date)} />
          </Touchable>
        ))}
      </WeekColumnsCard>
      <MissingRateBanner
        currencies={missingCurrencies.filter((missing) => !warnedCurrencies.includes(missing))}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, padding: 2 },
});
