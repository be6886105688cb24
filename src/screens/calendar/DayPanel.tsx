import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DueItemRow } from '@/components/schedule/DueItemRow';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Badge } from '@/components/ui/Badge';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Row } from '@/components/ui/Row';
import { Footnote } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { findHoliday } from '@/domain/dueDates/holidays';
import type { MinorUnits } from '@/domain/money';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useHolidayName } from '@/hooks/useShiftReason';
import { useFormat, useSetting } from '@/hooks/useStores';
import { AmountLine } from './AmountLine';
import type { CalendarViewProps } from './CalendarAlerts';
import { MilestoneRow } from './MilestoneRow';

interface DayPanelProps extends Pick<CalendarViewProps, 'onShowDate' | 'onOpenItem'> {
  day: CalendarDay;
  isBusiest: boolean;
  nextDueDay: CalendarDay | undefined;
  cashBalance: MinorUnits | undefined;
}

export function DayPanel(props: DayPanelProps): ReactElement {
  const { day, isBusiest, nextDueDay, cashBalance, onShowDate, onOpenItem } = props;
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const amountMode = useSetting('calendarAmountMode');
  const holiday = findHoliday(day.date, useSetting('region'));
  const getHolidayName = useHolidayName();
  const isNarrow = useIsNarrow();

  const rows = [
    // The rows hold no state, and index keys let another day reuse their views.
    ...day.dueItems.map((item, index) => (
      <DueItemRow
        key={index}
        item={item}
        amountMode={amountMode}
        isUnderDate
        onPress={onOpenItem}
      />
    )),
    ...day.shiftedItems.map((item) => (
      <Row
        key={item.id}
        icon={isNarrow ? undefined : KIND_APPEARANCES[item.kind].icon}
        iconColor="gray"
        title={item.name}
        subtitle={t('day.movedTo', { date: format.shortWeekdayDate(item.date) })}
        showsChevron
        onPress={() => onShowDate(item.date)}
      />
    )),
    ...day.milestones.map((milestone) => <MilestoneRow key={milestone.id} milestone={milestone} />),
  ];
  const emptyRow = (
    <Row
      key="empty"
      title={t('day.nothingDue')}
      subtitle={nextDueDay && t('day.nextPayment', { date: format.weekdayDate(nextDueDay.date) })}
      showsChevron={nextDueDay !== undefined}
      onPress={nextDueDay && (() => onShowDate(nextDueDay.date))}
    />
  );
  const hasTotal = day.dueItems.length > 1 && day.outstandingTotal > 0;
  const totals = (hasTotal || cashBalance !== undefined) && (
    <VStack gap="xs" style={styles.totals}>
      {hasTotal && <AmountLine label={t('day.total')} amount={day.outstandingTotal} />}
      {cashBalance !== undefined && <AmountLine label={t('cash.after')} amount={cashBalance} />}
    </VStack>
  );

  return (
    <VStack style={styles.panel}>
      <HStack style={styles.heading}>
        <Text role="heading" weight="medium" style={styles.label}>
          {format.weekdayDate(day.date)}
        </Text>
        {isBusiest && <Badge label={t('summary.busiestDay')} />}
      </HStack>
      {holiday && <Footnote>{t('day.holiday', { name: getHolidayName(holiday) })}</Footnote>}
      <CollapsibleRows
        listId={day.date}
        rows={rows.length > 0 ? rows : [emptyRow]}
        footer={totals}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACING.xs },
  heading: { minHeight: 28, paddingHorizontal: SPACING.xs },
  totals: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  label: { flex: 1 },
});
