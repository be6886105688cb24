import type { Sql } from '@/database/database';
import { upsertReminder } from '@/database/repositories/reminders';
import {
  areReminderSettingsEqual,
  createDefaultReminderSettings,
  type Reminder,
  type ReminderSettings,
  type ReminderTarget,
} from '@/domain/reminders/reminder';
import type { Stores } from '@/stores/createStores';
import { assertItemWritable } from '@/stores/tiers/tierGuards';
import { getCountedReminders, getReminderUsage } from './reminderUsage';

/** Returns the saved settings of `target`, or defaults that are on only within the tier's limit. */
export function getReminderSettings(stores: Stores, target: ReminderTarget): ReminderSettings {
  const saved = stores.reminders.getState().remindersByTargetId.get(target.targetId);
  if (saved) return saved;
  const isSignedIn = stores.settings.getState().email !== null;
  return {
    ...createDefaultReminderSettings(target.targetType),
    ...(isSignedIn && !target.isDemo && { channels: ['push', 'email'] }),
    enabled: target.isDemo || getReminderUsage(stores).canAdd,
  };
}

/**
 * Stores a reminder inside its item's transaction. Throws when it would exceed the tier's limit, or
 * change a read-only reminder other than by turning it off.
 */
export async function saveReminder(
  db: Sql,
  stores: Stores,
  target: ReminderTarget,
  settings: ReminderSettings,
): Promise<void> {
  const saved = stores.reminders.getState().remindersByTargetId.get(target.targetId);
  if (saved && areReminderSettingsEqual(saved, settings)) return;
  if (settings.enabled && !target.isDemo) {
    assertItemWritable(stores, 'reminders', getCountedReminders(stores), target.targetId);
  }
  const createdAt = saved?.enabled ? saved.createdAt : stores.services.clock.now().getTime();
  await upsertReminder(db, { ...settings, ...target, createdAt });
}

/** Changes the reminder of an existing item. */
export function updateReminder(
  stores: Stores,
  target: ReminderTarget,
  settings: ReminderSettings,
): Promise<void> {
  return stores.database.write((db) => saveReminder(db, stores, target, settings));
}

/** Returns the user's reminders that are on and editable, and send no email. */
export function listRemindersWithoutEmail(stores: Stores): Reminder[] {
  const { readOnlyIds } = getReminderUsage(stores);
  return getCountedReminders(stores).filter(
    ({ id, channels }) => !readOnlyIds.has(id) && !channels.includes('email'),
  );
}

export function addEmailChannel(stores: Stores): Promise<void> {
  return stores.database.write(async (db) => {
    for (const reminder of listRemindersWithoutEmail(stores)) {
      await upsertReminder(db, { ...reminder, channels: [...reminder.channels, 'email'] });
    }
  });
}
