import { z } from 'zod';
import { allowBlank, createIntegerField } from '@/domain/fieldSchemas';
import { MAX_REPEAT_DAYS, reminderChoicesSchema, type ReminderSettings } from './reminder';

export interface ReminderFormValues extends Omit<ReminderSettings, 'repeatEveryDays'> {
  repeatEveryDays: string;
}

/** The `reminder` field of an item's form. */
export const reminderField: z.ZodType<ReminderSettings, ReminderFormValues> =
  reminderChoicesSchema.extend({
    enabled: z.boolean(),
    repeatEveryDays: allowBlank(createIntegerField(1, MAX_REPEAT_DAYS, 'reminders:errors.repeat')),
  });

export function toReminderFormValues(settings: ReminderSettings): ReminderFormValues {
  const { enabled, offsetDays, repeatEveryDays, channels } = settings;
  return { enabled, offsetDays, repeatEveryDays: repeatEveryDays?.toString() ?? '', channels };
}
