import { CURRENCIES } from '@duemap/contracts';
import { useMemo } from 'react';
import { z } from 'zod';
import type { DecisionRoutes } from '@/constants/routes/decisions';
import { allowBlank, createAmountField } from '@/domain/fieldSchemas';
import { MAX_NOTE_LENGTH } from '@/domain/ledger/entryForm';
import type { Currency } from '@/domain/money';
import { useLedger } from '@/hooks/useLedger';
import { useFormat, useSetting } from '@/hooks/useStores';
import { useZodForm, type ZodForm } from '@/hooks/useZodForm';

interface PurchaseValues<Amount> {
  amount: Amount;
  currency: Currency;
  categoryId: string | null;
  note: string;
}

export type PurchaseForm = ZodForm<PurchaseValues<string>, PurchaseValues<number | null>>;

/** `params` can come from a link, so values that are not valid are ignored. */
export function usePurchaseForm(params: DecisionRoutes['WhichCard']): PurchaseForm {
  const format = useFormat();
  const region = useSetting('region');
  const homeCurrency = useSetting('homeCurrency');
  const { categories } = useLedger();
  const schema = useMemo(
    () =>
      z.object({
        amount: allowBlank(createAmountField(region)),
        currency: z.enum(CURRENCIES),
        categoryId: z.string().nullable(),
        note: z.string(),
      }),
    [region],
  );
  const amount = Number(params?.amount);
  return useZodForm(schema, {
    amount: Number.isSafeInteger(amount) ? format.amountInput(amount) : '',
    currency: CURRENCIES.find((currency) => currency === params?.currency) ?? homeCurrency,
    categoryId: categories.find(({ id }) => id === params?.categoryId)?.id ?? null,
    note: z.string().max(MAX_NOTE_LENGTH).catch('').parse(params?.note),
  });
}
