import { useTranslation } from 'react-i18next';
import { hasSmallerMinimum, type AmountMode } from '@/domain/calendar/dueAmounts';
import type { DueItem } from '@/domain/schedule';
import { playSuccessHaptic } from '@/services/haptics';
import type { Stores } from '@/stores/createStores';
import { payDueItem } from '@/stores/schedule/payDueItem';
import { showErrorToast, showToast } from '@/stores/toasts/toastStore';
import { useStores } from './useStores';

const DOUBLE_TAP_INTERVAL_MS = 500;

// Shared by all rows: a paid row leaves its list, and the second tap lands on the next row.
const lastTapTimes = new WeakMap<Stores, number>();

/** Returns a function that pays an item with a haptic and an undo toast. It ignores a double tap. */
export function usePayDueItem(): (item: DueItem, mode: AmountMode) => void {
  const stores = useStores();
  const { t } = useTranslation('calendar');

  async function payAndNotify(item: DueItem, mode: AmountMode): Promise<void> {
    const undoPayment = await payDueItem(stores, item, mode);
    const isMinimum = item.missedMinimum || (mode === 'minimum' && hasSmallerMinimum(item));
    playSuccessHaptic();
    showToast(stores, {
      message: t(isMinimum ? 'pay.minimumPaid' : 'pay.paid', { name: item.name }),
      undo() {
        lastTapTimes.delete(stores);
        return undoPayment();
      },
    });
  }

  return (item, mode) => {
    const tapTime = performance.now();
    if (tapTime - (lastTapTimes.get(stores) ?? -Infinity) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimes.set(stores, tapTime);
    payAndNotify(item, mode).catch((error: unknown) => {
      lastTapTimes.delete(stores);
      showErrorToast(stores, error);
    });
  };
}
