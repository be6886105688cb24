import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '@/components/form/CurrencyField';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { AmountField, TextField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { addDays } from '@/domain/dates';
import { LOAN_FREQUENCIES } from '@/domain/loans/amortization';
import { createLoanFiguresSchema, type LoanFormContext } from '@/domain/loans/loanFigures';
import type { Currency } from '@/domain/money';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import type { LoanForm } from './useLoanForm';

const MAX_BACKDATED_DAYS = 366;

interface LoanFieldsProps {
  form: LoanForm;
  context: LoanFormContext;
  currency: Currency;
}

export function BasicFields({
  form: { control },
  context: { kind, isNew },
  currency,
  isCurrencyLocked,
}: LoanFieldsProps & { isCurrencyLocked: boolean }): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
  return (
    <RowGroup>
      <TextField
        control={control}
        name="name"
        label={t('common:fields.name')}
        placeholder={t(`form.placeholder.${kind}`)}
      />
      <AmountField
        control={control}
        name="principal"
        label={t(`principal.${kind}`)}
        currency={currency}
      />
      {(kind === 'line' || !isNew) && (
        <AmountField
          control={control}
          name="balance"
          label={t('form.balance')}
          currency={currency}
        />
      )}
      <CurrencyField control={control} name="currency" isDisabled={isCurrencyLocked} />
    </RowGroup>
  );
}

export function TermFields({
  form,
  context: { kind, isNew },
  currency,
  showsDateOnly,
}: LoanFieldsProps & { showsDateOnly: boolean }): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
  const { control } = form;
  const dateField = (
    <DateField
      control={control}
      name="nextDueDate"
      label={t(showsDateOnly ? 'form.firstPayment' : 'form.nextDueDate')}
      minDate={addDays(useToday(), -MAX_BACKDATED_DAYS)}
    />
  );
  if (showsDateOnly) return <RowGroup>{dateField}</RowGroup>;

  return (
    <RowGroup>
      <TextField
        control={control}
        name="annualRatePercent"
        label={t('rate')}
        isOptional
        inputMode="decimal"
        unit="%"
      />
      <SelectField
        control={control}
        name="frequency"
        label={t('form.frequency')}
        options={LOAN_FREQUENCIES.map((value) => ({ value, label: t(`frequencies.${value}`) }))}
      />
      {kind !== 'line' && (
        <TextField
          control={control}
          name="paymentCount"
          label={t(isNew ? 'form.paymentCount' : 'paymentsLeft')}
          hint={t('form.paymentCountHint')}
          isOptional
          inputMode="numeric"
        />
      )}
      <AmountField
        control={control}
        name="paymentAmount"
        label={t('payment')}
        currency={currency}
        onChangeText={() => form.setValue('paymentCount', '')}
      />
      {dateField}
      {kind !== 'line' && !isNew && (
        <TextField
          control={control}
          name="priorPaymentCount"
          label={t('form.priorPayments')}
          inputMode="numeric"
        />
      )}
    </RowGroup>
  );
}

/** For a loan that is already part-way through. */
export function PriorPaymentFields({ form, context, currency }: LoanFieldsProps): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
  const format = useFormat();
  const privacyMode = useSetting('privacyMode');
  const { control } = form;
  const { data: figures } = createLoanFiguresSchema(context).safeParse(useWatch({ control }));
  const showsBalance = figures !== undefined && !privacyMode;
  return (
    <Section title={t('form.partWay')} footnote={t('form.partWayHint')}>
      <RowGroup>
        <TextField
          control={control}
          name="priorPaymentCount"
          label={t('paymentsMade')}
          placeholder="0"
          inputMode="numeric"
        />
        <AmountField
          control={control}
          name="balance"
          label={t('form.balance')}
          currency={currency}
          isOptional={!showsBalance}
          placeholder={format.amountInput(figures?.balance ?? 0)}
        />
      </RowGroup>
    </Section>
  );
}
