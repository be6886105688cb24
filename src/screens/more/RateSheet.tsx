import type { Currency } from '@duemap/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { createDecimalField } from '@/domain/fieldSchemas';
import { useAction } from '@/hooks/useAction';
import { useFormat, useRates, useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { setManualRate } from '@/stores/rates/ratesStore';

export const RATE_FRACTION_DIGITS = 4;
const MAX_RATE = 10_000;
const INVALID_RATE = 'settings:rates.invalid';

const rateSchema = z.object({
  rate: createDecimalField(MAX_RATE, INVALID_RATE).refine((rate) => rate > 0, INVALID_RATE),
});

interface RateSheetProps {
  currency: Currency;
  onClose: () => void;
}

export function RateSheet({ currency, onClose }: RateSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const stores = useStores();
  const format = useFormat();
  const { run } = useAction();
  const { homeCurrency, quotes } = useRates();
  const quote = quotes[currency];
  const form = useZodForm(rateSchema, {
    rate: quote ? format.numberInput(Number(quote.rate.toFixed(RATE_FRACTION_DIGITS))) : '',
  });

  async function removeRate(): Promise<void> {
    await setManualRate(stores, currency, null);
    onClose();
  }

  return (
    <FormSheet
      title={t(`common:currencies.${currency}`)}
      form={form}
      onSubmit={({ rate }) => setManualRate(stores, currency, rate)}
      onClose={onClose}
    >
      <RowGroup>
        <TextField
          control={form.control}
          name="rate"
          label={t('rates.field', { currency })}
          unit={homeCurrency}
          inputMode="decimal"
          autoFocus
        />
      </RowGroup>
      {quote?.source === 'manual' && (
        <Button
          label={t('rates.remove')}
          variant="secondary"
          onPress={() => void run(removeRate)}
        />
      )}
    </FormSheet>
  );
}
