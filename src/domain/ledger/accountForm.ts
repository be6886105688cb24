import { CURRENCIES, type Region } from '@duemap/contracts';
import { z } from 'zod';
import { allowBlank, createAmountField, nameField } from '@/domain/fieldSchemas';
import type { Currency, MinorUnits } from '@/domain/money';
import { ACCOUNT_TYPES, type Account, type AccountType } from './accounts';

/** A decimal keypad has no minus key, so a switch gives the sign. */
interface BalanceFormValues {
  amount: string;
  isOverdrawn: boolean;
}

interface AccountFormValues extends BalanceFormValues {
  name: string;
  type: AccountType;
  currency: Currency;
}

function applySign(amount: MinorUnits, isOverdrawn: boolean): MinorUnits {
  return isOverdrawn ? 0 - amount : amount;
}

export function createBalanceSchema(
  region: Region,
): z.ZodType<{ balance: MinorUnits }, BalanceFormValues> {
  return z
    .object({ amount: createAmountField(region), isOverdrawn: z.boolean() })
    .transform(({ amount, isOverdrawn }) => ({ balance: applySign(amount, isOverdrawn) }));
}

export function createAccountSchema(
  region: Region,
): z.ZodType<Pick<Account, 'name' | 'type' | 'currency' | 'openingBalance'>, AccountFormValues> {
  return z
    .object({
      name: nameField,
      type: z.enum(ACCOUNT_TYPES),
      currency: z.enum(CURRENCIES),
      amount: allowBlank(createAmountField(region)),
      isOverdrawn: z.boolean(),
    })
    .transform(({ amount, isOverdrawn, ...values }) => ({
      ...values,
      openingBalance: applySign(amount ?? 0, isOverdrawn),
    }));
}
