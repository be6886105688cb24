import type { Region } from '@duemap/contracts';
import type { IsoDate } from './dates';

/** What a due date and a status depend on, besides the records. */
export interface DateContext {
  today: IsoDate;
  region: Region;
}

/** Wraps `derive` so that it returns the same result until the state, the date or the region changes. */
export function memoizeByDate<State extends object, Result>(
  derive: (state: State, context: DateContext) => Result,
): (state: State, context: DateContext) => Result {
  const cache = new WeakMap<State, DateContext & { result: Result }>();
  return (state, { today, region }) => {
    const cached = cache.get(state);
    if (cached?.today === today && cached.region === region) return cached.result;
    const result = derive(state, { today, region });
    cache.set(state, { today, region, result });
    return result;
  };
}
