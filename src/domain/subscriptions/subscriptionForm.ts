import { CURRENCIES, type Region } from '@duemap/contracts';
import { z } from 'zod';
import type { IsoDate } from '@/domain/dates';
import { createPositiveAmountField, nameField } from '@/domain/fieldSchemas';
import type { ReminderSettings } from '@/domain/reminders/reminder';
import { reminderField, type ReminderFormValues } from '@/domain/reminders/reminderForm';
import { SUBSCRIPTION_CYCLES, type SubscriptionInput } from './subscription';

export interface SubscriptionFormValues extends Omit<
  SubscriptionInput,
  'id' | 'amount' | 'nextChargeDate'
> {
  amount: string;
  nextChargeDate: IsoDate | null;
  reminder: ReminderFormValues;
}

export type SubscriptionFormOutput = Omit<SubscriptionInput, 'id'> & { reminder: ReminderSettings };

export function createSubscriptionSchema(
  region: Region,
): z.ZodType<SubscriptionFormOutput, SubscriptionFormValues> {
  return z.object({
    name: nameField,
    amount: createPositiveAmountField(region),
    currency: z.enum(CURRENCIES),
    cycle: z.enum(SUBSCRIPTION_CYCLES),
    nextChargeDate: z.string().nullable().pipe(z.string('required')),
    hasTrial: z.boolean(),
    shiftsToBusinessDay: z.boolean(),
    billedToCardId: z.string().nullable(),
    reminder: reminderField,
  });
}
