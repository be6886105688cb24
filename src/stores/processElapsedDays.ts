import { toLocalDate } from '@/domain/dates';
import { processCardCycles } from './cards/processCardCycles';
import type { Stores } from './createStores';
import { recordNetWorth } from './insights/recordNetWorth';
import { postRecurringTransactions } from './ledger/postRecurringTransactions';
import { processLoanAutopay } from './loans/processLoanAutopay';

/**
 * Brings the records up to the clock's date. Every step is idempotent. Recurring transactions come
 * first, because a statement includes the purchases that they post.
 */
export async function processElapsedDays(stores: Stores): Promise<void> {
  const today = toLocalDate(stores.services.clock.now());
  if (today !== stores.today.getState().today) stores.today.setState({ today });
  await postRecurringTransactions(stores);
  await processCardCycles(stores);
  await processLoanAutopay(stores);
  await recordNetWorth(stores);
}
