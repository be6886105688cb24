import type { Stores } from '@/stores/createStores';

export async function processLoanAutopay(_stores: Stores): Promise<void> {}
