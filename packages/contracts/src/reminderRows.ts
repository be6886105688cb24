import { z } from 'zod';
import { CURRENCIES, LANGUAGES, MAX_AMOUNT, REGIONS } from './values';

/** The rows of one user fit in one Firestore document. The app uploads the soonest ones. */
export const MAX_REMINDER_ROWS = 5_000;

/** Strict, so that an item's name cannot reach the server by accident. */
export const reminderRowSchema = z.strictObject({
  /** The item's opaque ID. The tier's limit counts distinct values. */
  targetId: z.string().min(1).max(64),
  targetType: z.enum(['card', 'loan', 'line', 'plan', 'subscription', 'reward']),
  event: z.enum(['payment', 'checkStatement', 'planEnd', 'trialEnd', 'expiry']),
  /** The date of `event`. */
  dueDate: z.iso.date(),
  /** Epoch milliseconds. */
  fireAt: z.int().positive().max(Date.UTC(2200, 0)),
  amountDue: z
    .strictObject({ amount: z.int().nonnegative().max(MAX_AMOUNT), currency: z.enum(CURRENCIES) })
    .nullable(),
});
export type ReminderRow = z.infer<typeof reminderRowSchema>;

export const reminderUploadSchema = z
  .strictObject({
    language: z.enum(LANGUAGES),
    region: z.enum(REGIONS),
    privacyMode: z.boolean(),
    rows: z.array(reminderRowSchema).max(MAX_REMINDER_ROWS),
  })
  .refine(({ privacyMode, rows }) => !privacyMode || rows.every((row) => row.amountDue === null), {
    message: 'amountDue must be null while privacyMode is true',
  });
export type ReminderUpload = z.infer<typeof reminderUploadSchema>;

export const reminderUploadResultSchema = z.object({
  /** The user followed an unsubscribe link. No mail is sent until they sign in again. */
  isUnsubscribed: z.boolean(),
});
export type ReminderUploadResult = z.infer<typeof reminderUploadResultSchema>;

export function countReminderTargets(rows: readonly ReminderRow[]): number {
  return new Set(rows.map((row) => row.targetId)).size;
}
