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
  try {
    await postRecurringTransactions(stores, today);
    await processCardCycles(stores, today);
    await processLoanAutopay(stores, today);
  } finally {
    // Published any earlier, the date would show as overdue what autopay has yet to log.
    if (today !== stores.today.getState().today) stores.today.setState({ today });
  }
  await recordNetWorth(stores);
}
