import { useMemo } from 'react';
import type { AccountWithBalance } from '@/domain/ledger/accounts';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useLedger } from '@/hooks/useLedger';

/** Lists the asset accounts, then the tracked cards with what they owe as a negative balance. */
export function useAccountBalances(): AccountWithBalance[] {
  const { accounts, assetAccounts } = useLedger();
  const cardSummaries = useCardSummaries();
  return useMemo(() => {
    const cardAccounts = accounts.flatMap((account) => {
      const summary = cardSummaries.find(({ card }) => card.id === account.id);
      return summary ? { ...account, balance: 0 - summary.balance } : [];
    });
    return [...assetAccounts, ...cardAccounts];
  }, [accounts, assetAccounts, cardSummaries]);
}
