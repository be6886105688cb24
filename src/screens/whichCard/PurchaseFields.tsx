import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '@/components/form/CurrencyField';
import { SelectField } from '@/components/form/SelectField';
import { AmountField, TextField } from '@/components/form/TextField';
import { useCategoryOptions } from '@/components/ledger/useCategoryOptions';
import { RowGroup } from '@/components/ui/RowGroup';
import { MAX_NOTE_LENGTH } from '@/domain/ledger/entryForm';
import type { PurchaseForm } from './usePurchaseForm';

export function PurchaseFields({ form }: { form: PurchaseForm }): ReactElement {
  const { t } = useTranslation(['decisions', 'common', 'ledger']);
  const { control } = form;
  const categoryOptions = useCategoryOptions('expense');
  return (
    <RowGroup>
      <AmountField
        control={control}
        name="amount"
        label={t('common:fields.amount')}
        currency={useWatch({ control, name: 'currency' })}
        autoFocus={form.formState.defaultValues?.amount === ''}
        onChangeText={() => void form.trigger('amount')}
      />
      <CurrencyField control={control} name="currency" />
      <SelectField
        control={control}
        name="categoryId"
        label={t('whichCard.category')}
        options={[{ value: null, label: t('common:fields.none') }, ...categoryOptions]}
      />
      <TextField
        control={control}
        name="note"
        label={t('ledger:entry.note')}
        isOptional
        maxLength={MAX_NOTE_LENGTH}
      />
    </RowGroup>
  );
}
