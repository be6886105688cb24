import { useMemo } from 'react';
import { useStore } from 'zustand';
import { summarizeCards, type CardSummary } from '@/domain/cards/cardSummary';
import type { DateContext } from '@/domain/dateContext';
import type { LimitUsage } from '@/domain/tiers/tierLimits';
import { useAppNavigation } from './useAppNavigation';
import { useLimitUsage } from './useLimitUsage';
import { useSetting, useStores, useToday } from './useStores';

export function useDateContext(): DateContext {
  const today = useToday();
  const region = useSetting('region');
  return useMemo(() => ({ today, region }), [today, region]);
}

export function useCardSummaries(): CardSummary[] {
  return summarizeCards(useStore(useStores().cards), useDateContext());
}

export function useCardSummary(cardId: string | undefined): CardSummary | undefined {
  return useCardSummaries().find(({ card }) => card.id === cardId);
}

export function useCardLimitUsage(): LimitUsage {
  const { records } = useStore(useStores().cards);
  const cards = useMemo(() => records.map(({ card }) => card), [records]);
  return useLimitUsage('cards', cards);
}

/** Returns a function that opens the card form, or Plans at the tier's limit. */
export function useAddCard(): () => void {
  const navigation = useAppNavigation();
  const { canAdd } = useCardLimitUsage();
  return () => {
    if (canAdd) navigation.navigate('CardForm');
    else navigation.navigate('Plans', { reachedLimit: 'cards' });
  };
}
