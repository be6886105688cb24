import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listCountedReminders } from '@/domain/reminders/reminderTargets';
import type { LimitUsage } from '@/domain/tiers/tierLimits';
import { useLimitUsage } from '@/hooks/useLimitUsage';
import { useScheduleSources } from '@/hooks/useSchedule';
import { useStores } from '@/hooks/useStores';

export function useReminderUsage(): LimitUsage {
  const sources = useScheduleSources();
  const { remindersByTargetId } = useStore(useStores().reminders);
  const reminders = useMemo(
    () => listCountedReminders(sources, remindersByTargetId),
    [sources, remindersByTargetId],
  );
  return useLimitUsage('reminders', reminders);
}
