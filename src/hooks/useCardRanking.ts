import { useMemo } from 'react';
import { rankCards, type CardRanking } from '@/domain/decisions/cardRanking';
import type { Money } from '@/domain/money';
import { useCardSummaries } from './useCardSummaries';
import { useRates, useToday } from './useStores';

/** Ranks no card for an amount of 0. */
export function useCardRanking({ amount, currency }: Money): CardRanking {
  const summaries = useCardSummaries();
  const today = useToday();
  const rates = useRates();
  return useMemo(
    () => rankCards(amount > 0 ? summaries : [], { amount, currency }, { today, rates }),
    [summaries, amount, currency, today, rates],
  );
}
