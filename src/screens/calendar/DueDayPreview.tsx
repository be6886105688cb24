import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { splitByMonth } from '@/domain/calendar/monthSpan';
import { findBusiestWeek } from '@/domain/calendar/periodSummary';
import { useFormat, useSetting } from '@/hooks/useStores';
import { formatDateRange } from './formatDateRange';
import { MiniMonth } from './MiniMonth';

interface DueDayPreviewProps {
  title: string;
  cardId: string;
  days: readonly CalendarDay[];
}

/** The heat of a few months, with their busiest week outlined and the card's due dates circled. */
export const DueDayPreview = memo(function DueDayPreview({ title, cardId, days }: DueDayPreviewProps) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const busiestWeek = findBusiestWeek(days);

  return (
    <VStack>
      <VStack accessible gap="none">
        <HStack>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          <Amount amount={busiestWeek?.total ?? 0} currency={currency} />
        </HStack>
        {busiestWeek && (
          <Text variant="subtitle" color="textSecondary">
            {`${t('summary.busiestWeek')} · ${formatDateRange(format, busiestWeek)}`}
          </Text>
        )}
      </VStack>
      <HStack aria-hidden gap="md">
        {splitByMonth(days).map(([month, monthDays]) => (
          <VStack key={month} isFlexible gap="xs">
            <Text variant="caption" color="textSecondary">
              {format.shortMonth(month)}
            </Text>
            <MiniMonth days={monthDays} outlinedRange={busiestWeek} circledTargetId={cardId} />
          </VStack>
        ))}
      </HStack>
    </VStack>
  );
});

const styles = StyleSheet.create({ title: { flex: 1 } });
