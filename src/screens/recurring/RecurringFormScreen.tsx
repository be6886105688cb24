import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import {
  createAccountDestination,
  EntryAccountFields,
} from '@/components/ledger/EntryAccountFields';
import { EntryAmountField } from '@/components/ledger/EntryAmountField';
import { EntryCategoryField } from '@/components/ledger/EntryCategoryField';
import { EntryKindControl } from '@/components/ledger/EntryKindControl';
import { UndoableDeleteButton } from '@/components/ledger/UndoableDeleteButton';
import { createBlankValues, createStoredValues } from '@/components/ledger/entryFormValues';
import { NoAccountState } from '@/components/ledger/NoAccountState';
import { useLeaveForm } from '@/components/ledger/useLeaveForm';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import type { RootScreenProps } from '@/constants/routes';
import type { Account } from '@/domain/ledger/accounts';
import type { RecurringRule } from '@/domain/ledger/recurring';
import { createRecurringSchema, getFrequency } from '@/domain/ledger/recurringForm';
import { useFormId } from '@/hooks/useFormId';
import { useLedger } from '@/hooks/useLedger';
import { useFormat, useSetting, useStores, useToday } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { deleteRecurringRule, saveRecurringRule } from '@/stores/ledger/recurringActions';
import { TimingFields } from './TimingFields';

export function RecurringFormScreen({ route }: RootScreenProps<'RecurringForm'>): ReactElement {
  const { t } = useTranslation('ledger');
  const recurringId = route.params?.recurringId;
  const ledger = useLedger();
  const [rule] = useState(() => ledger.recurringRules.find(({ id }) => id === recurringId));
  if (recurringId && !rule) return <NotFoundScreen />;

  const accounts = ledger.accounts.filter(({ isDemo }) => !rule || isDemo === rule.isDemo);
  const [firstAccount] = accounts;
  if (!firstAccount) {
    return (
      <StackScreen title={t('recurring.new')}>
        <NoAccountState />
      </StackScreen>
    );
  }
  return <RecurringForm rule={rule} accounts={accounts} defaultAccountId={firstAccount.id} />;
}

interface RecurringFormProps {
  rule: RecurringRule | undefined;
  accounts: readonly Account[];
  defaultAccountId: string;
}

function RecurringForm({ rule, accounts, defaultAccountId }: RecurringFormProps): ReactElement {
  const { t } = useTranslation('ledger');
  const stores = useStores();
  const format = useFormat();
  const today = useToday();
  const id = useFormId(rule?.id);
  const form = useZodForm(createRecurringSchema(useSetting('region'), accounts), {
    ...(rule
      ? createStoredValues(rule, rule.nextDate, format)
      : createBlankValues(defaultAccountId, today)),
    frequency: rule ? getFrequency(rule) : 'monthly',
    dayCount: rule?.intervalUnit === 'day' ? String(rule.intervalCount) : '',
    endDate: rule?.endDate ?? null,
  });
  const leaveForm = useLeaveForm(form);
  // Cards and loans are left out, because their own autopay knows what is due.
  const destinations = accounts.filter(({ type }) => type !== 'card').map(createAccountDestination);

  const deleteButton = (
    <UndoableDeleteButton
      message={t('recurring.deleted')}
      onDelete={() => deleteRecurringRule(stores, id)}
      onDeleted={leaveForm}
    />
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(rule ? 'recurring.edit' : 'recurring.new')}
        form={form}
        onSubmit={(values) => saveRecurringRule(stores, { ...values, id })}
        actions={rule && deleteButton}
      >
        <EntryKindControl />
        <EntryAmountField autoFocus={!rule} />
        <EntryCategoryField />
        <EntryAccountFields accounts={accounts} destinations={destinations} />
        <TimingFields rule={rule} />
      </FormScreen>
    </FormProvider>
  );
}
