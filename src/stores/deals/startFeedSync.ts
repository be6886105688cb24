import type { Stores } from '@/stores/createStores';

export function startFeedSync(_stores: Stores): () => void {
  return () => undefined;
}
