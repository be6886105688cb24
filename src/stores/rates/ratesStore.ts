import { and, eq } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/database/database';
import { manualRates } from '@/database/schema';
import { resolveExchangeRates, type ExchangeRates, type RateQuote } from '@/domain/exchangeRates';
import type { Currency } from '@/domain/money';
import type { Stores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';
import type { SettingsStore } from '@/stores/settings/settingsStore';

export interface RatesStore extends StoreApi<ExchangeRates> {
  /** Replaces the feed's quotes, which must name every pair of currencies that the feed covers. */
  setFeedQuotes(quotes: readonly RateQuote[]): void;
}

/** Holds the latest rate of each currency in the home currency, whether from the feed or by hand. */
export async function createRatesStore(
  database: Database,
  settings: SettingsStore,
): Promise<RatesStore> {
  const manualStore = await createQueryStore<{ quotes: RateQuote[] }>(database, {
    tables: [manualRates],
    async load(db) {
      const rows = await db.select().from(manualRates);
      return { quotes: rows.map((row) => ({ ...row, source: 'manual' })) };
    },
  });
  let feedQuotes: readonly RateQuote[] = [];

  function resolveRates(): ExchangeRates {
    const quotes = [...feedQuotes, ...manualStore.getState().quotes];
    return resolveExchangeRates(settings.getState().homeCurrency, quotes);
  }

  const store = createStore(resolveRates);
  manualStore.subscribe(() => store.setState(resolveRates()));
  settings.subscribe(({ homeCurrency }, previous) => {
    if (homeCurrency !== previous.homeCurrency) store.setState(resolveRates());
  });

  return {
    ...store,
    setFeedQuotes(quotes) {
      feedQuotes = quotes;
      store.setState(resolveRates());
    },
  };
}

/** Sets what one unit of `currency` is worth in the home currency. `null` removes the rate. */
export function setManualRate(
  stores: Stores,
  currency: Currency,
  rate: number | null,
): Promise<void> {
  const { homeCurrency } = stores.settings.getState();
  const { today } = stores.today.getState();
  return stores.database.write(async (db) => {
    for (const [base, quote] of [
      [currency, homeCurrency],
      [homeCurrency, currency],
    ] as const) {
      await db
        .delete(manualRates)
        .where(and(eq(manualRates.currency, base), eq(manualRates.quoteCurrency, quote)));
    }
    if (rate === null) return;
    await db
      .insert(manualRates)
      .values({ currency, quoteCurrency: homeCurrency, rate, date: today });
  });
}
