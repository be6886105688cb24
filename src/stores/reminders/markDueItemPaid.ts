import type { Stores } from '@/stores/createStores';

export async function markDueItemPaid(_stores: Stores, _dueItemId: string): Promise<void> {}
