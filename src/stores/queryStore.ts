import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, LiveQuery } from '@/database/database';

/** Creates a store that holds the result of `query` and follows every committed write. */
export async function createQueryStore<State>(
  database: Database,
  query: LiveQuery<State>,
): Promise<StoreApi<State>> {
  const initialState = await database.read(query.load);
  const store = createStore<State>(() => initialState);
  database.observe(query, (state) => store.setState(state, true));
  return store;
}
