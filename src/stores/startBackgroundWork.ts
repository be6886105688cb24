import { addDays, toLocalDate, toLocalInstant } from '@/domain/dates';
import { startAccountSync } from './account/startAccountSync';
import { startBudgetAlerts } from './budgets/startBudgetAlerts';
import { combineStopFunctions } from './combineStopFunctions';
import type { Stores } from './createStores';
import { startPendingDeletion } from './deletion/accountDeletion';
import { startFeedSync } from './deals/startFeedSync';
import { startNetWorthRecording } from './insights/recordNetWorth';
import { startAppLock } from './lock/startAppLock';
import { startPendingDebits } from './payments/startPendingDebits';
import { processElapsedDays } from './processElapsedDays';
import { startReminderSync } from './reminders/startReminderSync';
import { showErrorToast } from './toasts/toastStore';

export function updateToCurrentDate(stores: Stores): Promise<void> {
  return processElapsedDays(stores).catch((error: unknown) => showErrorToast(stores, error));
}

/** Processes elapsed days on return to the foreground and at each midnight. */
function startDayRollover(stores: Stores): () => void {
  const { clock, activity } = stores.services;
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleMidnight(): void {
    const now = clock.now();
    const midnight = toLocalInstant(addDays(toLocalDate(now), 1), 0);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(rollOver, midnight.getTime() - now.getTime());
  }

  function rollOver(): void {
    scheduleMidnight();
    void updateToCurrentDate(stores);
  }

  scheduleMidnight();
  const unsubscribe = activity.onForeground(rollOver);
  return () => {
    clearTimeout(midnightTimer);
    unsubscribe();
  };
}

/** Starts the work that no screen triggers. Returns the function that stops it. */
export function startBackgroundWork(stores: Stores): () => void {
  return combineStopFunctions([
    startDayRollover(stores),
    startAppLock(stores),
    startPendingDeletion(stores),
    startReminderSync(stores),
    startBudgetAlerts(stores),
    startPendingDebits(stores),
    startNetWorthRecording(stores),
    startFeedSync(stores),
    startAccountSync(stores),
  ]);
}
