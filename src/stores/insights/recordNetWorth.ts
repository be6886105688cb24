import type { Stores } from '@/stores/createStores';

export async function recordNetWorth(_stores: Stores): Promise<void> {}
