import { createCoalescingQueue } from '@/stores/coalescingQueue';
import { combineStopFunctions } from '@/stores/combineStopFunctions';
import type { Stores } from '@/stores/createStores';
import { watchReminderInputs } from '@/stores/reminders/watchReminderInputs';
import { refreshSession } from './session';
import { uploadReminderRows } from './uploadReminderRows';

/** Keeps the session, the cached tier and the uploaded rows current. Returns the stop function. */
export function startAccountSync(stores: Stores): () => void {
  const { activity } = stores.services;
  const enqueueRefresh = createCoalescingQueue();
  const enqueueUpload = createCoalescingQueue();

  // A failure leaves the cache as it was, and the next foreground or reconnect tries again.
  function requestRefresh(): void {
    enqueueRefresh(() => stores.account.runExclusively(() => refreshSession(stores))).catch(
      () => undefined,
    );
  }

  function requestUpload(): void {
    enqueueUpload(() => uploadReminderRows(stores)).catch(() => undefined);
  }

  const stopFunctions = [
    activity.onForeground(requestRefresh),
    activity.onReconnect(requestRefresh),
    activity.onReconnect(requestUpload),
    watchReminderInputs(stores, requestUpload),
  ];
  requestRefresh();
  return combineStopFunctions(stopFunctions);
}
