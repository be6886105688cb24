import { useMemo } from 'react';
import {
  collectPayoffDebts,
  toCardDebt,
  toLoanDebt,
  type PayoffDebts,
} from '@/domain/payoff/payoffDebts';
import { useCardSummaries } from './useCardSummaries';
import { useLoanSummaries } from './useLoanSummaries';
import { useRates } from './useStores';

export function usePayoffDebts(): PayoffDebts {
  const cards = useCardSummaries();
  const loans = useLoanSummaries();
  const rates = useRates();
  return useMemo(
    () => collectPayoffDebts([...cards.map(toCardDebt), ...loans.map(toLoanDebt)], rates),
    [cards, loans, rates],
  );
}
