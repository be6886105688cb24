import { z } from 'zod';
import { createIntegerField, nameField } from '@/domain/fieldSchemas';
import { reminderField } from '@/domain/reminders/reminderForm';

const MAX_POINTS = 999_999_999;

/** A separator before exactly three digits, as in `42,000` or `42.000`. Points have no fraction. */
const GROUP_SEPARATOR = /[.,\s'’٬](?=[\d٠-٩]{3}(?![\d٠-٩]))/g;

export const rewardSchema = z.object({
  program: nameField,
  points: z
    .string()
    .transform((text) => text.replace(GROUP_SEPARATOR, ''))
    .pipe(createIntegerField(0, MAX_POINTS, 'rewards:errors.points')),
  expiryDate: z.string().nullable(),
  reminder: reminderField,
});
