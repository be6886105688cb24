import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from '@/stores/createStores';

export async function createLoansStore(_core: CoreStores): Promise<StoreApi<object>> {
  return createStore(() => ({}));
}
