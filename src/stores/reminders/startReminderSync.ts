import type { Stores } from '@/stores/createStores';

export function startReminderSync(_stores: Stores): () => void {
  return () => undefined;
}
