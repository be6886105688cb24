import { CURRENCIES } from '@duemap/contracts';
import { z } from 'zod';
import type { IsoDate } from '@/domain/dates';
import { nameField } from '@/domain/fieldSchemas';
import type { ReminderSettings } from '@/domain/reminders/reminder';
import { reminderField, type ReminderFormValues } from '@/domain/reminders/reminderForm';
import {
  createLoanFiguresSchema,
  type LoanFigureValues,
  type LoanFormContext,
} from './loanFigures';
import type { LoanInput } from './loanInput';

export interface LoanFormValues
  extends
    LoanFigureValues,
    Pick<
      LoanInput,
      'name' | 'currency' | 'shiftsToBusinessDay' | 'isAutopay' | 'paymentAccountId'
    > {
  nextDueDate: IsoDate | null;
  reminder: ReminderFormValues;
}

export type LoanFormOutput = Omit<LoanInput, 'id' | 'kind'> & { reminder: ReminderSettings };

const detailsSchema = z.object({
  name: nameField,
  currency: z.enum(CURRENCIES),
  nextDueDate: z.string().nullable().pipe(z.string('required')),
  shiftsToBusinessDay: z.boolean(),
  isAutopay: z.boolean(),
  paymentAccountId: z.string().nullable(),
  reminder: reminderField,
});

export function createLoanSchema(
  context: LoanFormContext,
): z.ZodType<LoanFormOutput, LoanFormValues> {
  return z.intersection(detailsSchema, createLoanFiguresSchema(context));
}

/** Four interest-free payments, charged automatically two weeks apart from the day of purchase. */
export function getPayInFourValues(today: IsoDate): Partial<LoanFormValues> {
  return {
    balance: '',
    priorPaymentCount: '',
    annualRatePercent: '0',
    frequency: 'biweekly',
    paymentCount: '4',
    nextDueDate: today,
    isAutopay: true,
  };
}
