import type { Language } from '@duemap/contracts';
import { createCoalescingQueue } from '@/stores/coalescingQueue';
import { combineStopFunctions } from '@/stores/combineStopFunctions';
import type { Stores } from '@/stores/createStores';
import { showToast } from '@/stores/toasts/toastStore';
import { requestNotificationPermission } from './notificationPermission';
import { reconcileNotifications } from './reconcileNotifications';
import { hasPushReminder } from './reminderUsage';
import { watchReminderInputs } from './watchReminderInputs';

function configurePush({ services, i18n: { t } }: Stores): Promise<void> {
  return services.push.configure({
    channels: {
      reminders: t('reminders:title'),
      prices: t('reminders:notification.pricesChannel'),
      budgets: t('reminders:notification.budgetsChannel'),
    },
    markPaid: t('reminders:notification.markPaid'),
  });
}

function showSyncError(stores: Stores): void {
  showToast(stores, { message: stores.i18n.t('reminders:errors.scheduling'), tone: 'error' });
}

/** Asks for the permission when a save leaves a push reminder on, at most once per launch. */
function promptAfterFirstSave(stores: Stores): () => void {
  const unsubscribe = stores.reminders.subscribe(() => {
    if (!hasPushReminder(stores)) return;
    unsubscribe();
    requestNotificationPermission(stores, 'reminders').catch(() => showSyncError(stores));
  });
  return unsubscribe;
}

/** Keeps the pending notifications current. Returns the function that stops it. */
export function startReminderSync(stores: Stores): () => void {
  const enqueue = createCoalescingQueue();
  let configuredLanguage: Language | null = null;

  async function syncNotifications(): Promise<void> {
    const { language } = stores.settings.getState();
    if (language !== configuredLanguage) await configurePush(stores);
    configuredLanguage = language;
    await reconcileNotifications(stores);
  }

  function requestSync(): void {
    enqueue(syncNotifications).catch(() => showSyncError(stores));
  }

  return combineStopFunctions([
    watchReminderInputs(stores, requestSync),
    promptAfterFirstSave(stores),
    stores.reminders.permission.subscribe(({ status }, previous) => {
      if (previous.status === 'undetermined' && status === 'granted') requestSync();
    }),
  ]);
}
