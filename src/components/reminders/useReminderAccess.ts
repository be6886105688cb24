import { useStore } from 'zustand';
import type { Reminder, ReminderTarget } from '@/domain/reminders/reminder';
import { useStores } from '@/hooks/useStores';
import { useReminderUsage } from './useReminderUsage';

export function useReminder(targetId: string): Reminder | undefined {
  return useStore(useStores().reminders, (state) => state.remindersByTargetId.get(targetId));
}

/** `readOnly`: on, but beyond the tier's limit. `limitReached`: off, with no room to turn it on. */
export function useReminderAccess(
  target: ReminderTarget,
): 'editable' | 'readOnly' | 'limitReached' {
  const { canAdd, readOnlyIds } = useReminderUsage();
  const reminder = useReminder(target.targetId);
  if (readOnlyIds.has(target.targetId)) return 'readOnly';
  return target.isDemo || canAdd || reminder?.enabled ? 'editable' : 'limitReached';
}
