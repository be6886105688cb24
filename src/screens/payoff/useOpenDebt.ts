import type { DebtIdentity } from '@/domain/payoff/payoffDebts';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function useOpenDebt(): (debt: DebtIdentity) => void {
  const navigation = useAppNavigation();
  return ({ id, kind }) => {
    if (kind === 'card') navigation.navigate('CardDetail', { cardId: id });
    else navigation.navigate('LoanDetail', { loanId: id });
  };
}
