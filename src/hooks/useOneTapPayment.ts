import { useState } from 'react';
import { playSuccessHaptic } from '@/services/haptics';
import type { Stores } from '@/stores/createStores';
import { showErrorToast, showToast } from '@/stores/toasts/toastStore';
import type { Undo } from '@/stores/undo';
import { useStores } from './useStores';

const DOUBLE_TAP_INTERVAL_MS = 500;

// Shared by all pay buttons: after a payment, the next debt or installment moves under the finger.
const lastTapTimes = new WeakMap<Stores, number>();

interface OneTapPayment {
  /** Runs `logPayment`, then plays a haptic and shows `message` with Undo. Ignores a double tap. */
  pay(logPayment: () => Promise<Undo>, message: string): void;
  /** True from the tap until the write has settled. */
  isPaying: boolean;
}

export function useOneTapPayment(): OneTapPayment {
  const stores = useStores();
  const [isPaying, setIsPaying] = useState(false);

  async function payAndNotify(logPayment: () => Promise<Undo>, message: string): Promise<void> {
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

  function pay(logPayment: () => Promise<Undo>, message: string): void {
    const tapTime = performance.now();
    if (tapTime - (lastTapTimes.get(stores) ?? -Infinity) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimes.set(stores, tapTime);
    setIsPaying(true);
    payAndNotify(logPayment, message)
      .catch((error: unknown) => {
        lastTapTimes.delete(stores);
        showErrorToast(stores, error);
      })
      .finally(() => setIsPaying(false));
  }

  return { pay, isPaying };
}
