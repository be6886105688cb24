import type { Stores } from '@/stores/createStores';

export async function postRecurringTransactions(_stores: Stores): Promise<void> {}
