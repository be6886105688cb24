import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Currency } from '@/domain/money';
import { useCurrencyOptions } from '@/hooks/useCurrencyOptions';
import { SelectField, type SelectFieldProps } from './SelectField';

export function CurrencyField<Input extends FieldValues, Output>(
  props: Omit<SelectFieldProps<Input, Output, Currency>, 'label' | 'options'>,
): ReactElement {
  const { t } = useTranslation();
  return <SelectField {...props} label={t('fields.currency')} options={useCurrencyOptions()} />;
}
