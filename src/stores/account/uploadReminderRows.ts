import type { ReminderUpload } from '@duemap/contracts';
import { planEmailRows } from '@/domain/reminders/emailRows';
import { ServerError } from '@/services/server';
import type { Stores } from '@/stores/createStores';
import { getReminderEvents } from '@/stores/reminders/getReminderEvents';
import { getReminderUsage } from '@/stores/reminders/reminderUsage';
import { refreshSession } from './session';

function createUpload(stores: Stores): ReminderUpload {
  const { language, region, privacyMode } = stores.settings.getState();
  const rows = planEmailRows(getReminderEvents(stores), {
    today: stores.today.getState().today,
    privacyMode,
    readOnlyIds: getReminderUsage(stores).readOnlyIds,
  });
  return { language, region, privacyMode, rows };
}

async function uploadChangedRows(stores: Stores): Promise<void> {
  const { account, settings, services } = stores;
  const { email } = settings.getState();
  if (email === null) return;
  const upload = createUpload(stores);
  const hash = await services.crypto.hashText(JSON.stringify([email, upload]));
  const previous = account.getState().upload;
  if (hash === previous?.hash) return;

  // A request that times out may still have replaced the rows, so the old hash no longer counts.
  if (previous) await account.saveUploadRecord({ ...previous, hash: '' });
  const { isUnsubscribed } = await services.server.replaceReminderRows(upload);
  await account.saveUploadRecord({ hash, isUnsubscribed });
}

function isSessionStale(error: unknown): boolean {
  return error instanceof ServerError && ['unauthenticated', 'limit'].includes(error.kind);
}

/**
 * Replaces the server's rows when they differ from the plan. An upload is always the whole plan, so
 * the next one to succeed carries every change and cancellation that was made offline.
 */
export function uploadReminderRows(stores: Stores): Promise<void> {
  return stores.account.runExclusively(async () => {
    try {
      await uploadChangedRows(stores);
      stores.account.setState({ isUploadPending: false });
    } catch (error) {
      stores.account.setState({ isUploadPending: true });
      if (isSessionStale(error)) await refreshSession(stores);
    }
  });
}
