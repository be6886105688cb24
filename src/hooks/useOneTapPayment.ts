import { playSuccessHaptic } from '@/services/haptics';
import type { Stores } from '@/stores/createStores';
import { showErrorToast, showToast } from '@/stores/toasts/toastStore';
import { useStores } from './useStores';

const DOUBLE_TAP_INTERVAL_MS = 500;

// Shared by all pay buttons: after a payment, the next debt or installment moves under the finger.
const lastTapTimes = new WeakMap<Stores, number>();

/** Logs a payment, and returns the function that undoes it. */
type LogPayment = () => Promise<() => Promise<unknown>>;

/** Returns a function that logs a payment with a haptic and an undo toast. It ignores a double tap. */
export function useOneTapPayment(): (logPayment: LogPayment, message: string) => void {
  const stores = useStores();

  async function payAndNotify(logPayment: LogPayment, message: string): Promise<void> {
    const undoPayment = await logPayment();
    playSuccessHaptic();
    showToast(stores, {
      message,
      undo() {
        lastTapTimes.delete(stores);
        return undoPayment();
      },
    });
  }

  return (logPayment, message) => {
    const tapTime = performance.now();
    if (tapTime - (lastTapTimes.get(stores) ?? -Infinity) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimes.set(stores, tapTime);
    payAndNotify(logPayment, message).catch((error: unknown) => {
      lastTapTimes.delete(stores);
      showErrorToast(stores, error);
    });
  };
}
