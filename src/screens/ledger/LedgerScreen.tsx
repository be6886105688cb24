import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoAccountState } from '@/components/ledger/NoAccountState';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { VStack } from '@/components/ui/Stack';
import { getYearMonth } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';
import { useFormat, useToday } from '@/hooks/useStores';
import { AccountStrip } from './AccountStrip';
import { FilterChips } from './FilterChips';
import { MonthCard } from './MonthCard';
import { ToolChips } from './ToolChips';
import { TransactionList } from './TransactionList';
import { TransactionSearch } from './TransactionSearch';
import { useFilterChoices, type FilterName } from './useFilterChoices';
import { useLedgerParams } from './useLedgerParams';
import { useTransactionFilter } from './useTransactionFilter';

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const hasAccounts = useLedger().accounts.length > 0;
  const params = useLedgerParams();
  const { month, accountId, categoryId, setParams } = params;
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const filter = useTransactionFilter(params, searchText);
  const filterChoices = useFilterChoices(params);
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const isOtherMonth = month !== getYearMonth(useToday()) && !isSearching;
  const isFiltered =
    isSearching || isOtherMonth || accountId !== undefined || categoryId !== undefined;
  const selectAccount = useCallback((id?: string) => setParams({ accountId: id }), [setParams]);

  function openForm(): void {
    navigation.navigate('TransactionForm', { accountId });
  }

  function clearFilters(): void {
    setParams({ accountId: undefined, categoryId: undefined });
    if (isSearching) setSearchText('');
  }

  const actions = (
    <>
      {hasAccounts && (
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'search.close' : 'search.open')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      )}
      <AddButton accessibilityLabel={t('entry.add')} onPress={openForm} />
    </>
  );

  if (!hasAccounts) {
    return (
      <TabScreen title={t('common:tabs.ledger')} actions={actions}>
        <ToolChips />
        <NoAccountState />
      </TabScreen>
    );
  }

  const header = (
    <VStack>
      {!isSearching && (
        <>
          <AccountStrip selectedId={accountId} onSelect={selectAccount} />
          <ToolChips accountId={accountId} />
          <MonthCard
            month={month}
            filter={filter}
            onChangeMonth={(value) => setParams({ month: value })}
          />
        </>
      )}
      {isFiltered && (
        <FilterChips
          choices={filterChoices}
          onOpen={setOpenFilter}
          onResetMonth={isOtherMonth ? () => setParams({ month: undefined }) : undefined}
        />
      )}
    </VStack>
  );

  const filterAction = { label: t('list.filter'), onPress: () => setOpenFilter('category') };

  const emptyState =
    searchText || categoryId !== undefined ? (
      <EmptyState
        icon={SearchX}
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage')}
        action={{ label: t('list.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon={ReceiptText}
        title={t('list.emptyTitle', { month: format.month(month) })}
        message={t('list.emptyMessage')}
        action={{ label: t('list.emptyAction'), onPress: openForm }}
      />
    );

  return (
    <TabScreen title={t('common:tabs.ledger')} actions={actions} isScrollable={false}>
      {isSearching && (
        <TransactionSearch
          text={searchText}
          onChange={setSearchText}
          onClose={() => setSearchText(null)}
        />
      )}
      <TransactionList
        filter={filter}
        header={header}
        action={isFiltered ? undefined : filterAction}
        emptyState={emptyState}
      />
      {openFilter && (
        <OptionSheet {...filterChoices[openFilter]} onClose={() => setOpenFilter(null)} />
      )}
    </TabScreen>
  );
}
