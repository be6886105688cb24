import { sumCards, type CardTotals } from '@/domain/cards/cardTotals';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useRates } from '@/hooks/useStores';

export function useCardTotals(): CardTotals {
  return sumCards(useCardSummaries(), useRates());
}
