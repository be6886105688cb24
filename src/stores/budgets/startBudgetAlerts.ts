import type { Stores } from '@/stores/createStores';

export function startBudgetAlerts(_stores: Stores): () => void {
  return () => undefined;
}
