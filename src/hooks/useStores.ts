import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { IsoDate } from '@/domain/dates';
import type { ExchangeRates } from '@/domain/exchangeRates';
import type { Settings } from '@/domain/settings';
import { getFormatter, type Formatter } from '@/i18n/formatter';
import type { Stores } from '@/stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresContext provider');
  return stores;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (settings) => settings[key]);
}

export function useToday(): IsoDate {
  return useStore(useStores().today, (state) => state.today);
}

export function useRates(): ExchangeRates {
  return useStore(useStores().rates);
}

/** Formats amounts and dates for the current language, region and Privacy Mode. */
export function useFormat(): Formatter {
  return useStore(useStores().settings, getFormatter);
}
