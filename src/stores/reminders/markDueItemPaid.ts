import { getListedAmount } from '@/domain/calendar/dueAmounts';
import { getFormatter } from '@/i18n/formatter';
import type { Stores } from '@/stores/createStores';
import { processElapsedDays } from '@/stores/processElapsedDays';
import { payDueItem } from '@/stores/schedule/payDueItem';
import { getScheduleSources } from '@/stores/schedule/scheduleSources';
import { showToast } from '@/stores/toasts/toastStore';
import { getReminderSchedule } from './getReminderEvents';

/** Runs a notification's Mark paid action. A notification can be older than the item's state. */
export async function markDueItemPaid(stores: Stores, dueItemId: string): Promise<void> {
  const { t } = stores.i18n;
  // The statement may have closed while the app was in the background.
  await processElapsedDays(stores);
  const { dueItems } = getReminderSchedule(getScheduleSources(stores));
  const item = dueItems.find(({ id }) => id === dueItemId);
  if (!item?.isPayable) {
    const outcome = item?.status === 'paid' ? 'alreadyPaid' : 'notPayable';
    showToast(stores, { message: t(`reminders:markPaid.${outcome}`), tone: 'info' });
    return;
  }

  const undo = await payDueItem(stores, item, 'full');
  const amount = getFormatter(stores.settings.getState()).amount(
    getListedAmount(item, 'full'),
    item.currency,
  );
  showToast(stores, { message: t('reminders:markPaid.done', { name: item.name, amount }), undo });
}
