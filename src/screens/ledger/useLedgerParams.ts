import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { TabRoutes } from '@/constants/routes';
import { UNCATEGORIZED_PARAM, type LedgerTabParams } from '@/constants/routes/ledger';
import { getYearMonth, isValidDate, type YearMonth } from '@/domain/dates';
import { useLedger } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useStores';

export interface LedgerParams {
  month: YearMonth;
  accountId: string | undefined;
  /** `null` selects the uncategorized transactions. */
  categoryId: string | null | undefined;
  setParams(changes: NonNullable<LedgerTabParams>): void;
}

/** Reads the tab's filters, and ignores one that names a deleted row or a malformed month. */
export function useLedgerParams(): LedgerParams {
  const { params = {} } = useRoute<RouteProp<TabRoutes, 'Ledger'>>();
  const { setParams } = useNavigation<BottomTabNavigationProp<TabRoutes, 'Ledger'>>();
  const { accounts, categories } = useLedger();
  const today = useToday();
  const category = categories.find(({ id }) => id === params.categoryId);
  return {
    month: params.month && isValidDate(`${params.month}-01`) ? params.month : getYearMonth(today),
    accountId: accounts.find(({ id }) => id === params.accountId)?.id,
    categoryId: params.categoryId === UNCATEGORIZED_PARAM ? null : category?.id,
    setParams,
  };
}
