// Zod schemas from the text of a form field to its value. Each message is a key of the
// `validation` translations.
import type { MinorUnits, Region } from '@duemap/contracts';
import { z } from 'zod';
import { analyzeAmountInput, normalizeDigits } from './amountInput';

const MAX_NAME_LENGTH = 60;
const MAX_RATE_PERCENT = 1000;

type FieldSchema<Value> = z.ZodType<Value, string>;

export const nameField: FieldSchema<string> = z
  .string()
  .trim()
  .min(1, 'required')
  .max(MAX_NAME_LENGTH, 'nameTooLong');

export function createAmountField(region: Region): FieldSchema<MinorUnits> {
  return z.string().transform((text, context) => {
    const result = analyzeAmountInput(text, region);
    if ('amount' in result) return result.amount;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}

export function createPositiveAmountField(region: Region): FieldSchema<MinorUnits> {
  return createAmountField(region).refine((amount) => amount > 0, 'amountPositive');
}

export function createIntegerField(min: number, max: number, message: string): FieldSchema<number> {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform(normalizeDigits)
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, message)
    .transform(Number);
}

/** A non-negative number with a decimal point or comma and no grouping. */
export function createDecimalField(max: number, message: string): FieldSchema<number> {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform((text) =>
      normalizeDigits(text)
        .replace(/[,٫]/, '.')
        .replace(/\s*[%٪]\s*/, ''),
    )
    .refine((text) => /^(\d+\.?\d*|\.\d+)$/.test(text) && Number(text) <= max, message)
    .transform(Number);
}

export const dayOfMonthField = createIntegerField(1, 31, 'dayOfMonth');
export const ratePercentField = createDecimalField(MAX_RATE_PERCENT, 'ratePercent');

/** Gives `null` for a blank field, and validates any other text with `field`. */
export function allowBlank<Value>(field: FieldSchema<Value>): FieldSchema<Value | null> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}
