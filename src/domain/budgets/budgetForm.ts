import type { Region } from '@duemap/contracts';
import { z } from 'zod';
import { createIntegerField, createPositiveAmountField } from '@/domain/fieldSchemas';
import type { Budget } from './budgets';

export function createBudgetSchema(
  region: Region,
): z.ZodType<
  Pick<Budget, 'monthlyLimit' | 'alertAtPct'>,
  { monthlyLimit: string; alertAtPct: string }
> {
  return z.object({
    monthlyLimit: createPositiveAmountField(region),
    alertAtPct: createIntegerField(1, 100, 'budgets:form.alertInvalid'),
  });
}
