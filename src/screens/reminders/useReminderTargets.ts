import { useMemo } from 'react';
import { listReminderTargets, type NamedTarget } from '@/domain/reminders/reminderTargets';
import { useScheduleSources } from '@/hooks/useSchedule';

export function useReminderTargets(): NamedTarget[] {
  const sources = useScheduleSources();
  return useMemo(() => listReminderTargets(sources), [sources]);
}
