import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import {
  createAccountDestination,
  EntryAccountFields,
} from '@/components/ledger/EntryAccountFields';
import { EntryAmountField } from '@/components/ledger/EntryAmountField';
import { EntryCategoryField } from '@/components/ledger/EntryCategoryField';
import { EntryKindControl } from '@/components/ledger/EntryKindControl';
import { UndoableDeleteButton } from '@/components/ledger/UndoableDeleteButton';
import { useLeaveForm } from '@/components/ledger/useLeaveForm';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { Account } from '@/domain/ledger/accounts';
import {
  createEntrySchema,
  MAX_NOTE_LENGTH,
  type EntryFormValues,
} from '@/domain/ledger/entryForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormId } from '@/hooks/useFormId';
import { useSetting, useStores, useToday } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import {
  deleteTransaction,
  saveTransaction,
  type TransactionInput,
} from '@/stores/ledger/transactionActions';
import { showToast } from '@/stores/toasts/toastStore';
import { useDebtDestinations } from './useDebtDestinations';

interface TransactionFormProps {
  transactionId?: string;
  /** The card or loan that the edited transaction paid. */
  paidDebtId?: string;
  awaitsRate?: boolean;
  accounts: readonly Account[];
  initialValues: EntryFormValues;
}

export function TransactionForm({
  transactionId,
  paidDebtId,
  awaitsRate = false,
  accounts,
  initialValues,
}: TransactionFormProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const stores = useStores();
  const navigation = useAppNavigation();
  const today = useToday();
  const id = useFormId(transactionId);
  const isNew = transactionId === undefined;
  const isPayment = paidDebtId !== undefined;

  // A saved payment stays with its debt, and any other saved transaction cannot become a payment.
  const debts = useDebtDestinations(paidDebtId).filter((debt) => isNew || debt.id === paidDebtId);
  const assetAccounts = accounts.filter(({ type }) => type !== 'card');
  const destinations = isPayment
    ? debts
    : [...assetAccounts.map(createAccountDestination), ...debts];

  const form = useZodForm(
    createEntrySchema(useSetting('region'), [...accounts, ...debts]),
    initialValues,
  );
  const { control } = form;
  const leaveForm = useLeaveForm(form);
  const [kind, destinationId] = useWatch({ control, name: ['kind', 'destinationId'] });
  const paidDebt = debts.find((debt) => kind === 'transfer' && debt.id === destinationId);

  async function submitTransaction(values: Omit<TransactionInput, 'id'>): Promise<void> {
    const undo = await saveTransaction(stores, { ...values, id });
    showToast(stores, { message: t('entry.saved'), undo });
  }

  const deleteButton = (
    <UndoableDeleteButton
      message={t('entry.deleted')}
      onDelete={() => deleteTransaction(stores, id)}
      onDeleted={leaveForm}
    />
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(isNew ? 'entry.new' : 'entry.edit')}
        form={form}
        onSubmit={submitTransaction}
        actions={!isNew && deleteButton}
      >
        {awaitsRate && (
          <Banner
            color="warning"
            icon={TriangleAlert}
            message={t('entry.awaitsRate')}
            // A new rate sets the stored amount, which would leave this form's values stale.
            action={{
              label: t('common:missingRate.action'),
              onPress: () => navigation.replace('Rates'),
            }}
          />
        )}
        {!isPayment && <EntryKindControl />}
        <EntryAmountField autoFocus={isNew} />
        <EntryCategoryField />
        <EntryAccountFields
          accounts={accounts}
          destinations={destinations}
          allowsUntracked={!isPayment}
          allowsRefund
        />
        <RowGroup>
          <DateField
            control={control}
            name="date"
            label={t('common:fields.date')}
            maxDate={today}
          />
          <TextField
            control={control}
            name="note"
            label={t('entry.note')}
            isOptional
            maxLength={MAX_NOTE_LENGTH}
          />
        </RowGroup>
        {paidDebt && <Footnote>{t('entry.paymentHint', { name: paidDebt.option.label })}</Footnote>}
      </FormScreen>
    </FormProvider>
  );
}
