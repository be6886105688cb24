import type { Stores } from '@/stores/createStores';

export function startAccountSync(_stores: Stores): () => void {
  return () => undefined;
}
