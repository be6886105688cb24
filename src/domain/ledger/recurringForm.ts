import type { Region } from '@duemap/contracts';
import { z } from 'zod';
import type { IsoDate } from '@/domain/dates';
import { createIntegerField, nameField } from '@/domain/fieldSchemas';
import { createEntrySchema, type EntryFormValues, type TransferParty } from './entryForm';
import type { RecurringInput, RecurringInterval } from './recurring';

export const FREQUENCIES = [
  'weekly',
  'biweekly',
  'monthly',
  'quarterly',
  'yearly',
  'custom',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

const INTERVALS: Record<Exclude<Frequency, 'custom'>, RecurringInterval> = {
  weekly: { intervalUnit: 'day', intervalCount: 7 },
  biweekly: { intervalUnit: 'day', intervalCount: 14 },
  monthly: { intervalUnit: 'month', intervalCount: 1 },
  quarterly: { intervalUnit: 'month', intervalCount: 3 },
  yearly: { intervalUnit: 'month', intervalCount: 12 },
};

const dayCountField = createIntegerField(1, 365, 'ledger:recurring.dayCountInvalid');

/** `date` is the next occurrence. */
export interface RecurringFormValues extends EntryFormValues {
  frequency: Frequency;
  /** The interval of the `custom` frequency. */
  dayCount: string;
  endDate: IsoDate | null;
}

export function getFrequency({ intervalUnit, intervalCount }: RecurringInterval): Frequency {
  const frequency = FREQUENCIES.find(
    (name) =>
      name !== 'custom' &&
      INTERVALS[name].intervalUnit === intervalUnit &&
      INTERVALS[name].intervalCount === intervalCount,
  );
  return frequency ?? 'custom';
}

/** Returns `null` when the frequency is `custom` and `dayCount` is not a valid count. */
export function parseInterval(frequency: Frequency, dayCount: string): RecurringInterval | null {
  if (frequency !== 'custom') return INTERVALS[frequency];
  const { data: intervalCount } = dayCountField.safeParse(dayCount);
  return intervalCount === undefined ? null : { intervalUnit: 'day', intervalCount };
}

export function createRecurringSchema(
  region: Region,
  parties: readonly TransferParty[],
): z.ZodType<Omit<RecurringInput, 'id'>, RecurringFormValues> {
  const timingSchema = z.object({
    note: nameField,
    frequency: z.enum(FREQUENCIES),
    dayCount: z.string(),
    endDate: z.string().nullable(),
  });
  return z
    .intersection(createEntrySchema(region, parties), timingSchema)
    .transform(({ date, frequency, dayCount, ...values }, context) => {
      const interval = parseInterval(frequency, dayCount);
      if (interval) return { ...values, ...interval, nextDate: date };
      const message = 'ledger:recurring.dayCountInvalid';
      context.addIssue({ code: 'custom', path: ['dayCount'], message });
      return z.NEVER;
    });
}
