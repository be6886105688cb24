import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoAccountState } from '@/components/ledger/NoAccountState';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { VStack } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';
import { useFormat } from '@/hooks/useStores';
import { AccountActions } from './AccountActions';
import { AccountStrip } from './AccountStrip';
import { FilterChips } from './FilterChips';
import { MonthCard } from './MonthCard';
import { ToolChips } from './ToolChips';
import { TransactionList } from './TransactionList';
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
        <ToolChips accountId={undefined} />
        <NoAccountState />
      </TabScreen>
    );
  }

  const header = (
    <VStack>
      {!isSearching && (
        <>
          <AccountStrip selectedId={accountId} onSelect={(id) => setParams({ accountId: id })} />
          {accountId !== undefined && <AccountActions accountId={accountId} />}
          <ToolChips accountId={accountId} />
          <MonthCard
            month={month}
            filter={filter}
            onChangeMonth={(value) => setParams({ month: value })}
          />
        </>
      )}
      <FilterChips params={params} isSearching={isSearching} />
    </VStack>
  );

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
        <VStack style={styles.search}>
          <SearchField
            placeholder={t('search.placeholder')}
            value={searchText}
            onChange={setSearchText}
            autoFocus
          />
        </VStack>
      )}
      <TransactionList
        key={String(isSearching)}
        filter={filter}
        header={header}
        emptyState={emptyState}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
