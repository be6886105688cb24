import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { DueItemRow } from '@/components/schedule/DueItemRow';
import { ListCell } from '@/components/ui/ListCell';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useContentPadding } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { sumDays } from '@/domain/calendar/periodSummary';
import { useCalendarDays } from '@/hooks/useSchedule';
import { useToday } from '@/hooks/useStores';
import { getOutlookRange } from '@/stores/schedule/schedule';
import { AgendaDayHeading, AgendaMonthHeading } from './AgendaHeadings';
import { listAgendaRows, type AgendaRow } from './agendaRows';
import { CalendarAlerts, type CalendarViewProps } from './CalendarAlerts';
import { CalendarEmptyState } from './CalendarEmptyState';
import { MilestoneRow } from './MilestoneRow';
import { useDeferredFilters } from './useCalendarData';

export function AgendaView(props: CalendarViewProps): ReactElement {
  const { cash, onOpenItem } = props;
  const today = useToday();
  const filters = useDeferredFilters();
  const { amountMode } = filters;
  const contentPadding = useContentPadding();
  const days = useCalendarDays(getOutlookRange(today), filters);
  const rows = useMemo(() => listAgendaRows(days, today), [days, today]);

  const renderRow = useCallback(
    ({ item: row }: { item: AgendaRow }) => {
      if (row.type === 'month') {
        return <AgendaMonthHeading month={row.month} outstandingTotal={row.outstandingTotal} />;
      }
      if (row.type === 'day') {
        return <AgendaDayHeading day={row.day} cashBalance={cash?.balances.get(row.day.date)} />;
      }
      return (
        <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
          {row.type === 'dueItem' ? (
            <DueItemRow item={row.item} amountMode={amountMode} isUnderDate onPress={onOpenItem} />
          ) : (
            <MilestoneRow milestone={row.milestone} />
          )}
        </RowGroupItem>
      );
    },
    [cash, amountMode, onOpenItem],
  );

  return (
    <FlashList
      data={rows}
      CellRendererComponent={ListCell}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <VStack gap="md">
          <CalendarAlerts {...props} />
          <MissingRateBanner
            currencies={[...sumDays(days).missingCurrencies, ...(cash?.missingCurrencies ?? [])]}
          />
        </VStack>
      }
      ListEmptyComponent={CalendarEmptyState}
    />
  );
}
