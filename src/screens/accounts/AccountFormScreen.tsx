import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '@/components/form/CurrencyField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { AmountField, TextField } from '@/components/form/TextField';
import { ACCOUNT_APPEARANCES } from '@/components/ledger/accountAppearance';
import { useLeaveForm } from '@/components/ledger/useLeaveForm';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { Button } from '@/components/ui/Button';
import { NotFoundScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { RootScreenProps } from '@/constants/routes';
import { createAccountSchema } from '@/domain/ledger/accountForm';
import { ASSET_ACCOUNT_TYPES, type AccountWithBalance } from '@/domain/ledger/accounts';
import { useFormId } from '@/hooks/useFormId';
import { useLedger } from '@/hooks/useLedger';
import { useFormat, useSetting, useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { saveAccount } from '@/stores/ledger/accountActions';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountFormScreen({ route }: RootScreenProps<'AccountForm'>): ReactElement {
  const accountId = route.params?.accountId;
  const { assetAccounts } = useLedger();
  const [account] = useState(() => assetAccounts.find(({ id }) => id === accountId));
  return accountId && !account ? <NotFoundScreen /> : <AccountForm account={account} />;
}

function AccountForm({ account }: { account: AccountWithBalance | undefined }): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const stores = useStores();
  const format = useFormat();
  const homeCurrency = useSetting('homeCurrency');
  const id = useFormId(account?.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useZodForm(createAccountSchema(useSetting('region')), {
    name: account?.name ?? '',
    type: account?.type ?? 'checking',
    currency: account?.currency ?? homeCurrency,
    amount: account ? format.amountInput(account.openingBalance) : '',
    isOverdrawn: account ? account.openingBalance < 0 : false,
  });
  const { control } = form;
  const leaveForm = useLeaveForm(form);
  const currency = useWatch({ control, name: 'currency' });
  const typeOptions = ASSET_ACCOUNT_TYPES.map((type) => ({
    value: type,
    label: t(`accountTypes.${type}`),
    ...ACCOUNT_APPEARANCES[type],
  }));

  return (
    <FormScreen
      title={t(account ? 'accounts.edit' : 'accounts.new')}
      form={form}
      onSubmit={(values) => saveAccount(stores, { ...values, id })}
    >
      {account?.isDemo && <DemoItemBanner />}
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label={t('common:fields.name')}
          placeholder={t('accounts.namePlaceholder')}
          autoFocus={!account}
        />
        <SelectField control={control} name="type" label={t('entry.kind')} options={typeOptions} />
        <CurrencyField control={control} name="currency" isDisabled={account !== undefined} />
      </RowGroup>
      <RowGroup>
        <AmountField
          control={control}
          name="amount"
          label={t(account ? 'accounts.openingBalance' : 'accounts.balance')}
          currency={currency}
        />
        <SwitchField control={control} name="isOverdrawn" label={t('accounts.overdrawn')} />
      </RowGroup>
      <Footnote>{t(account ? 'accounts.openingHint' : 'accounts.cardsHint')}</Footnote>
      {account && (
        <Button
          label={t('accounts.delete')}
          icon={Trash}
          variant="destructive"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {account && isDeleting && (
        <DeleteAccountSheet
          account={account}
          onDeleted={leaveForm}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
