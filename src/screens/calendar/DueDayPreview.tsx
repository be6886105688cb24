import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { splitByMonth } from '@/domain/calendar/monthSpan';
import { findBusiestWeek } from '@/domain/calendar/periodSummary';
import type { MinorUnits } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';
import { AmountLine } from './AmountLine';
import { formatDateRange } from './formatDateRange';
import { MiniMonth } from './MiniMonth';

interface DueDayPreviewProps {
  title: string;
  cardId: string;
  cardWeekTotal: MinorUnits;
  days: readonly CalendarDay[];
}

/** The heat of a few months, with their busiest week outlined and the card's due dates circled. */
export const DueDayPreview = memo(function DueDayPreview({
  title,
  cardId,
  cardWeekTotal,
  days,
}: DueDayPreviewProps) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const busiestWeek = findBusiestWeek(days);

  return (
    <VStack>
      <VStack gap="xs">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <AmountLine label={t('ease.cardWeek.title')} amount={cardWeekTotal} />
        {busiestWeek && (
          <AmountLine
            label={`${t('summary.busiestWeek')}\n${formatDateRange(format, busiestWeek)}`}
            amount={busiestWeek.total}
          />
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
