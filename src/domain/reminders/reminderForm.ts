import { z } from 'zod';
import { allowBlank, createIntegerField } from '@/domain/fieldSchemas';
import {
  MAX_REPEAT_DAYS,
  REMINDER_CHANNELS,
  REMINDER_OFFSETS,
  type ReminderSettings,
} from './reminder';

export interface ReminderFormValues extends Omit<ReminderSettings, 'repeatEveryDays'> {
  repeatEveryDays: string;
}

/** The `reminder` field of an item's form. */
export const reminderField: z.ZodType<ReminderSettings, ReminderFormValues> = z.object({
  enabled: z.boolean(),
  offsetDays: z.array(z.literal(REMINDER_OFFSETS)).min(1, 'reminders:errors.offsetRequired'),
  repeatEveryDays: allowBlank(createIntegerField(1, MAX_REPEAT_DAYS, 'reminders:errors.repeat')),
  channels: z.array(z.enum(REMINDER_CHANNELS)).min(1, 'reminders:errors.channelRequired'),
});

export function toReminderFormValues(settings: ReminderSettings): ReminderFormValues {
  const { enabled, offsetDays, repeatEveryDays, channels } = settings;
  return { enabled, offsetDays, repeatEveryDays: repeatEveryDays?.toString() ?? '', channels };
}
