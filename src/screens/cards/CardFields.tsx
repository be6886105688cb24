import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '@/components/form/CurrencyField';
import { SelectField } from '@/components/form/SelectField';
import { AmountField, TextField } from '@/components/form/TextField';
import { PaymentAccountField } from '@/components/payments/PaymentAccountField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { LiveQuery } from '@/database/database';
import { hasCardTransactions } from '@/database/repositories/cards';
import { transactions } from '@/database/schema';
import { AUTOPAY_MODES } from '@/domain/cards/card';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { CardForm } from './useCardForm';

export function CardIdentityFields({ form }: { form: CardForm }): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const { control } = form;
  return (
    <RowGroup>
      <TextField
        control={control}
        name="name"
        label={t('common:fields.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="last4"
        label={t('form.last4')}
        isOptional
        inputMode="numeric"
        maxLength={4}
      />
    </RowGroup>
  );
}

interface CardAmountFieldsProps {
  form: CardForm;
  cardId: string;
  hasPayments: boolean;
}

export function CardAmountFields({
  form,
  cardId,
  hasPayments,
}: CardAmountFieldsProps): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const query = useMemo<LiveQuery<boolean>>(
    () => ({ tables: [transactions], load: (db) => hasCardTransactions(db, cardId) }),
    [cardId],
  );
  const isCurrencyLocked = useLiveQuery(query) === true || hasPayments;

  return (
    <Section title={t('form.amounts')}>
      <RowGroup>
        <CurrencyField
          control={control}
          name="currency"
          isDisabled={isCurrencyLocked}
          hint={isCurrencyLocked ? t('form.currencyLocked') : undefined}
        />
        <AmountField
          control={control}
          name="creditLimit"
          label={t('form.creditLimit')}
          currency={currency}
        />
        <AmountField control={control} name="balance" label={t('balance')} currency={currency} />
        <AmountField
          control={control}
          name="minimumDue"
          label={t('form.minimumDue')}
          currency={currency}
        />
        <TextField
          control={control}
          name="aprPercent"
          label={t('form.apr')}
          isOptional
          unit="%"
          inputMode="decimal"
        />
      </RowGroup>
    </Section>
  );
}

export function CardPayingFields({
  form,
  isDemo,
}: {
  form: CardForm;
  isDemo: boolean;
}): ReactElement {
  const { t } = useTranslation('cards');
  const { control } = form;
  const [currency, autopay] = useWatch({ control, name: ['currency', 'autopay'] });
  return (
    <Section title={t('form.paying')}>
      <RowGroup>
        <SelectField
          control={control}
          name="autopay"
          label={t('autopay.title')}
          options={AUTOPAY_MODES.map((value) => ({ value, label: t(`autopay.${value}`) }))}
          hint={autopay === 'off' ? undefined : t('form.autopayHint')}
        />
        <PaymentAccountField
          control={control}
          name="paymentAccountId"
          currency={currency}
          isDemo={isDemo}
        />
      </RowGroup>
    </Section>
  );
}
