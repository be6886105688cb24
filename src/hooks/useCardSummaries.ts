import { useStore } from 'zustand';
import { summarizeCards, type CardSummary } from '@/domain/cards/cardSummary';
import { useSetting, useStores, useToday } from './useStores';

export function useCardSummaries(): CardSummary[] {
  const state = useStore(useStores().cards);
  return summarizeCards(state, { today: useToday(), region: useSetting('region') });
}
