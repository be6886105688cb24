import { CURRENCIES, type Region } from '@duemap/contracts';
import { z } from 'zod';
import { normalizeDigits } from '@/domain/amountInput';
import {
  allowBlank,
  createAmountField,
  createDecimalField,
  createPositiveAmountField,
  dayOfMonthField,
  nameField,
  ratePercentField,
} from '@/domain/fieldSchemas';
import type { Currency, MinorUnits } from '@/domain/money';
import type { ReminderSettings } from '@/domain/reminders/reminder';
import { reminderField, type ReminderFormValues } from '@/domain/reminders/reminderForm';
import { AUTOPAY_MODES, type AutopayMode, type CardInput } from './card';
import type { StatementFigures } from './cardEdits';

export interface CardFormValues {
  name: string;
  last4: string;
  currency: Currency;
  creditLimit: string;
  balance: string;
  minimumDue: string;
  statementDay: string;
  dueDay: string;
  aprPercent: string;
  shiftsToBusinessDay: boolean;
  autopay: AutopayMode;
  paymentAccountId: string | null;
  colorIndex: number;
  cashBackRates: { categoryId: string; percent: string }[];
  reminder: ReminderFormValues;
}

export type CardFormOutput = Omit<CardInput, 'id'> & { reminder: ReminderSettings };

const last4Field = z
  .string()
  .trim()
  .transform(normalizeDigits)
  .refine((text) => /^\d{4}$/.test(text), 'cards:errors.last4');

const cashBackRatesField = z
  .array(
    z.object({
      categoryId: z.string(),
      percent: allowBlank(createDecimalField(100, 'cards:errors.cashBack')),
    }),
  )
  .transform((rates) =>
    rates.flatMap(({ categoryId, percent }) => (percent ? [{ categoryId, percent }] : [])),
  );

function createAmountOrZeroField(region: Region): z.ZodType<MinorUnits, string> {
  return allowBlank(createAmountField(region)).transform((amount) => amount ?? 0);
}

export function createCardSchema(region: Region): z.ZodType<CardFormOutput, CardFormValues> {
  return z.object({
    name: nameField,
    last4: allowBlank(last4Field),
    currency: z.enum(CURRENCIES),
    creditLimit: createPositiveAmountField(region),
    balance: createAmountOrZeroField(region),
    minimumDue: createAmountOrZeroField(region),
    statementDay: dayOfMonthField,
    dueDay: dayOfMonthField,
    aprPercent: allowBlank(ratePercentField),
    shiftsToBusinessDay: z.boolean(),
    autopay: z.enum(AUTOPAY_MODES),
    paymentAccountId: z.string().nullable(),
    colorIndex: z.number(),
    cashBackRates: cashBackRatesField,
    reminder: reminderField,
  });
}

export function createStatementSchema(
  region: Region,
): z.ZodType<StatementFigures, Record<keyof StatementFigures, string>> {
  return z
    .object({ balance: createAmountField(region), minimum: createAmountOrZeroField(region) })
    .refine(({ balance, minimum }) => minimum <= balance, {
      path: ['minimum'],
      message: 'cards:errors.minimumAboveBalance',
    });
}
