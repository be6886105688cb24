import { CURRENCIES, type Region } from '@duemap/contracts';
import { z } from 'zod';
import type { IsoDate } from '@/domain/dates';
import {
  allowBlank,
  createAmountField,
  createPositiveAmountField,
  nameField,
} from '@/domain/fieldSchemas';
import type { Currency, MinorUnits } from '@/domain/money';
import type { SavingsGoal } from './goals';

interface GoalFormValues {
  name: string;
  currency: Currency;
  target: string;
  initialAmount: string;
  dueDate: IsoDate | null;
}

export interface GoalInput extends Pick<
  SavingsGoal,
  'id' | 'name' | 'currency' | 'target' | 'dueDate'
> {
  /** The first contribution of a new goal. An existing goal ignores it. */
  initialAmount: MinorUnits;
}

export function createGoalSchema(region: Region): z.ZodType<Omit<GoalInput, 'id'>, GoalFormValues> {
  return z.object({
    name: nameField,
    currency: z.enum(CURRENCIES),
    target: createPositiveAmountField(region),
    initialAmount: allowBlank(createAmountField(region)).transform((amount) => amount ?? 0),
    dueDate: z.string().nullable(),
  });
}

export function createContributionSchema(
  region: Region,
  maxAmount: MinorUnits,
): z.ZodType<{ amount: MinorUnits; date: IsoDate }, { amount: string; date: IsoDate }> {
  return z.object({
    amount: createPositiveAmountField(region).refine(
      (amount) => amount <= maxAmount,
      'ledger:goals.overdrawn',
    ),
    date: z.string(),
  });
}
