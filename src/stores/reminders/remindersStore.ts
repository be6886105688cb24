import type { StoreApi } from 'zustand/vanilla';
import { listReminders } from '@/database/repositories/reminders';
import { reminders } from '@/database/schema';
import type { Reminder } from '@/domain/reminders/reminder';
import type { CoreStores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';
import { createPermissionStore, type PermissionState } from './notificationPermission';

interface RemindersState {
  remindersByTargetId: ReadonlyMap<string, Reminder>;
}

interface RemindersStore extends StoreApi<RemindersState> {
  permission: StoreApi<PermissionState>;
}

export async function createRemindersStore({ database }: CoreStores): Promise<RemindersStore> {
  const store = await createQueryStore<RemindersState>(database, {
    tables: [reminders],
    async load(db) {
      const rows = await listReminders(db);
      return { remindersByTargetId: new Map(rows.map((row) => [row.targetId, row])) };
    },
  });
  return { ...store, permission: createPermissionStore() };
}
