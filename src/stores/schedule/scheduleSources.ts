import type { Region } from '@duemap/contracts';
import { shallow } from 'zustand/vanilla/shallow';
import type { IsoDate } from '@/domain/dates';
import { combineStopFunctions } from '@/stores/combineStopFunctions';
import type { Stores } from '@/stores/createStores';

const SOURCE_NAMES = ['cards', 'loans', 'subscriptions', 'rewards', 'ledger', 'rates'] as const;

/** The state that a schedule and its totals are derived from. */
export type ScheduleSources = {
  [Name in (typeof SOURCE_NAMES)[number]]: ReturnType<Stores[Name]['getState']>;
} & { today: IsoDate; region: Region };

const latestSources = new WeakMap<Stores, ScheduleSources>();

/** Returns the same object until a source changes, so that it can key a cache. */
export function getScheduleSources(stores: Stores): ScheduleSources {
  const sources = {
    cards: stores.cards.getState(),
    loans: stores.loans.getState(),
    subscriptions: stores.subscriptions.getState(),
    rewards: stores.rewards.getState(),
    ledger: stores.ledger.getState(),
    rates: stores.rates.getState(),
    today: stores.today.getState().today,
    region: stores.settings.getState().region,
  };
  const previousSources = latestSources.get(stores);
  if (previousSources && shallow(previousSources, sources)) return previousSources;
  latestSources.set(stores, sources);
  return sources;
}

export function subscribeToScheduleSources(stores: Stores, listener: () => void): () => void {
  const names = [...SOURCE_NAMES, 'today', 'settings'] as const;
  return combineStopFunctions(names.map((name) => stores[name].subscribe(listener)));
}

/** Wraps `derive` so that Home and the calendar share one result for each state of the sources. */
export function memoizeBySources<Result>(
  derive: (sources: ScheduleSources) => Result,
): (sources: ScheduleSources) => Result {
  const results = new WeakMap<ScheduleSources, Result>();
  return (sources) => {
    const result = results.get(sources) ?? derive(sources);
    results.set(sources, result);
    return result;
  };
}
