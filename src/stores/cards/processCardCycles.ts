import type { Stores } from '@/stores/createStores';

export async function processCardCycles(_stores: Stores): Promise<void> {}
