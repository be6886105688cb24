import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ListCell } from '@/components/ui/ListCell';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useContentPadding } from '@/components/ui/Screen';
import { SectionHeader, type LabeledAction } from '@/components/ui/Section';
import type { LiveQuery } from '@/database/database';
import type { TransactionFilter } from '@/database/repositories/transactions';
import { countDaysBetween, getYear, type IsoDate } from '@/domain/dates';
import type { Transaction } from '@/domain/ledger/transactions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useFormat, useToday } from '@/hooks/useStores';
import { createTransactionsQuery, PAGE_ROW_COUNT } from '@/stores/ledger/ledgerQueries';
import { TransactionRow } from './TransactionRow';

/** Every row within this distance of the screen mounts when the tab opens or the month changes. */
const DRAW_DISTANCE = 100;

interface ListEntry {
  transaction: Transaction;
  viewedAccountId: string | undefined;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** The entries name their viewed account, so that rows keep their signs while the next filter loads. */
function createEntriesQuery(
  filter: TransactionFilter,
  pageCount: number,
): LiveQuery<{ entries: ListEntry[]; hasMore: boolean }> {
  const { tables, load } = createTransactionsQuery(filter, pageCount);
  return {
    tables,
    async load(db) {
      const { transactions, hasMore } = await load(db);
      const entries = transactions.map((transaction, index) => ({
        transaction,
        viewedAccountId: filter.accountId,
        isFirstOfDay: transaction.date !== transactions[index - 1]?.date,
        isLastOfDay: transaction.date !== transactions[index + 1]?.date,
      }));
      return { entries, hasMore };
    },
  };
}

function DayHeader({ date, action }: { date: IsoDate; action?: LabeledAction }): ReactElement {
  const format = useFormat();
  const today = useToday();
  const getRelativeDay = useRelativeDay();
  const fullDate = getYear(date) === getYear(today) ? format.weekdayDate(date) : format.date(date);
  const isAdjacent = Math.abs(countDaysBetween(today, date)) <= 1;
  return <SectionHeader title={isAdjacent ? getRelativeDay(date) : fullDate} action={action} />;
}

const ListItem = memo(function ListItem({
  transaction,
  isFirstOfDay,
  isLastOfDay,
  viewedAccountId,
  action,
}: ListEntry & Pick<TransactionListProps, 'action'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      {isFirstOfDay && <DayHeader date={transaction.date} action={action} />}
      <RowGroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <TransactionRow
          transaction={transaction}
          viewedAccountId={viewedAccountId}
          onPress={() => navigation.navigate('TransactionForm', { transactionId: transaction.id })}
        />
      </RowGroupItem>
    </>
  );
});

interface TransactionListProps {
  filter: TransactionFilter;
  header: ReactElement;
  /** Shown beside the first day's heading. */
  action?: LabeledAction;
  emptyState: ReactElement;
}

export function TransactionList({
  filter,
  header,
  action,
  emptyState,
}: TransactionListProps): ReactElement {
  const contentPadding = useContentPadding();
  // Compared by value, because a save rebuilds an equal filter and must not drop the loaded pages.
  const filterKey = JSON.stringify(filter);
  const [paging, setPaging] = useState({ filterKey, pageCount: 1 });
  const pageCount = paging.filterKey === filterKey ? paging.pageCount : 1;
  const pages = useLiveQuery(
    useMemo(() => createEntriesQuery(filter, pageCount), [filter, pageCount]),
  );

  // The month's arrows stay under the finger. Any other filter starts its results from the top.
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const scrollKey = JSON.stringify({ ...filter, range: undefined });
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollKey]);

  function loadNextPage(): void {
    if (!pages?.hasMore) return;
    setPaging({ filterKey, pageCount: pages.entries.length / PAGE_ROW_COUNT + 1 });
  }

  return (
    <FlashList
      ref={listRef}
      data={pages?.entries}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ transaction }) => transaction.id}
      getItemType={({ isFirstOfDay }) => (isFirstOfDay ? 'dayStart' : 'row')}
      renderItem={({ item, index }) => (
        <ListItem {...item} action={index === 0 ? action : undefined} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={pages && emptyState}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      // A new transaction must push the list down, not appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
    />
  );
}
