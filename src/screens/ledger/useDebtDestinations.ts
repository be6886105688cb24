import HandCoins from 'lucide-react-native/icons/hand-coins';
import { createAccountDestination, type Destination } from '@/components/ledger/EntryAccountFields';
import { useLedger } from '@/hooks/useLedger';
import { useLoanSummaries } from '@/hooks/useLoanSummaries';

/** Lists the cards and loans that a transfer can pay, and `paidDebtId` even when it is paid off. */
export function useDebtDestinations(paidDebtId: string | undefined): Destination[] {
  const cards = useLedger().accounts.filter(({ type }) => type === 'card');
  const loans = useLoanSummaries().filter(
    ({ loan, balance }) => balance > 0 || loan.id === paidDebtId,
  );
  return [
    ...cards.map(createAccountDestination),
    ...loans.map(({ loan }) => ({
      ...loan,
      option: { value: loan.id, label: loan.name, subtitle: loan.currency, icon: HandCoins },
    })),
  ];
}
