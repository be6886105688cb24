import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/form/FieldFrame';
import { SelectField } from '@/components/form/SelectField';
import type { OptionValue } from '@/components/ui/OptionSheet';
import { canConvert } from '@/domain/exchangeRates';
import type { Currency } from '@/domain/money';
import { useLedger } from '@/hooks/useLedger';
import { useRates } from '@/hooks/useStores';

interface PaymentAccountFieldProps<Input extends FieldValues, Output> extends Omit<
  FieldProps<Input, Output, OptionValue>,
  'label' | 'hint'
> {
  /** The currency of the card or loan. */
  currency: Currency;
  /** A sample is paid from sample accounts, and a user's own item from their own. */
  isDemo: boolean;
}

/** Chooses the ledger account that payments debit. */
export function PaymentAccountField<Input extends FieldValues, Output>({
  currency,
  isDemo,
  ...fieldProps
}: PaymentAccountFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const rates = useRates();
  const selectedId: OptionValue = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const accounts = useLedger().assetAccounts.filter((account) => account.isDemo === isDemo);
  const selectedAccount = accounts.find(({ id }) => id === selectedId);
  const isRateMissing = selectedAccount && !canConvert(currency, selectedAccount.currency, rates);
  const accountOptions = accounts.map((account) => ({
    value: account.id,
    label: account.name,
    subtitle: account.currency,
  }));
  return (
    <SelectField
      {...fieldProps}
      label={t('payments.account')}
      hint={isRateMissing ? t('errors.missingRate', { account: selectedAccount.name }) : undefined}
      options={[{ value: null, label: t('common:fields.none') }, ...accountOptions]}
    />
  );
}
