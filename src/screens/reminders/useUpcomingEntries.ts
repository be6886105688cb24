import { useMemo } from 'react';
import { useStore } from 'zustand';
import { addDays, type IsoDate } from '@/domain/dates';
import { MAX_QUEUED_DAYS } from '@/domain/reminders/notificationQueue';
import { REMINDER_HOUR } from '@/domain/reminders/reminder';
import { listReminderEvents, type ReminderEvent } from '@/domain/reminders/reminderEvents';
import { getPlanEndDate, planReminderDays } from '@/domain/reminders/reminderPlan';
import { useScheduleSources } from '@/hooks/useSchedule';
import { useStores, useToday } from '@/hooks/useStores';
import { getReminderSchedule } from '@/stores/reminders/getReminderEvents';

type UpcomingEntry =
  | { type: 'day'; key: string; date: IsoDate }
  | {
      type: 'event';
      key: string;
      date: IsoDate;
      event: ReminderEvent;
      isFirst: boolean;
      isLast: boolean;
    };

/** Flattens the next reminder days into list entries. Today counts until its reminders fire. */
export function useUpcomingEntries(): UpcomingEntry[] {
  const stores = useStores();
  const today = useToday();
  const { remindersByTargetId } = useStore(stores.reminders);
  const schedule = getReminderSchedule(useScheduleSources());
  const hasFiredToday = stores.services.clock.now().getHours() >= REMINDER_HOUR;

  return useMemo(() => {
    const days = planReminderDays(listReminderEvents(schedule, remindersByTargetId, today), {
      startDate: addDays(today, hasFiredToday ? 1 : 0),
      endDate: getPlanEndDate(today),
    });
    return days.slice(0, MAX_QUEUED_DAYS).flatMap(({ date, events }): UpcomingEntry[] => [
      { type: 'day', key: date, date },
      ...events.map((event, index) => ({
        type: 'event' as const,
        key: `${date}:${event.entry.id}`,
        date,
        event,
        isFirst: index === 0,
        isLast: index === events.length - 1,
      })),
    ]);
  }, [schedule, remindersByTargetId, today, hasFiredToday]);
}
