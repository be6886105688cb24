import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/form/SelectField';
import { AmountField } from '@/components/form/TextField';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import type { Option } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Account } from '@/domain/ledger/accounts';
import { canTransfer, type EntryFormValues, type TransferParty } from '@/domain/ledger/entryForm';
import { createAccountOption } from './accountAppearance';
import { useEntryAccount } from './useEntryAccount';

export interface Destination extends TransferParty {
  option: Option<string>;
}

export function createAccountDestination(account: Account): Destination {
  return { ...account, option: createAccountOption(account) };
}

interface EntryAccountFieldsProps {
  accounts: readonly Account[];
  destinations: readonly Destination[];
  /** Offers a destination that the app does not track. */
  allowsUntracked?: boolean;
  allowsRefund?: boolean;
}

/** The account of an entry, and the destination of a transfer or the refund switch of an expense. */
export function EntryAccountFields({
  accounts,
  destinations,
  allowsUntracked = false,
  allowsRefund = false,
}: EntryAccountFieldsProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { control, setValue } = useFormContext<EntryFormValues>();
  const [kind, destinationId] = useWatch({ control, name: ['kind', 'destinationId'] });
  const account = useEntryAccount();
  const isTransfer = kind === 'transfer';
  const reachable = destinations.filter((party) => account && canTransfer(account, party));
  const destination = reachable.find(({ id }) => id === destinationId);
  const destinationOptions: Option<string | null>[] = reachable.map(({ option }) => option);
  if (allowsUntracked) {
    destinationOptions.push({
      value: null,
      label: t('entry.untracked'),
      icon: ArrowUpRight,
      iconColor: 'gray',
    });
  }

  return (
    <>
      <RowGroup>
        <SelectField
          control={control}
          name="accountId"
          label={t(isTransfer ? 'entry.from' : 'entry.account')}
          options={accounts.map(createAccountOption)}
        />
        {isTransfer && (
          <SelectField
            control={control}
            name="destinationId"
            label={t('entry.to')}
            options={destinationOptions}
          />
        )}
        {isTransfer && destination && destination.currency !== account?.currency && (
          <AmountField
            control={control}
            name="toAmount"
            label={t('entry.received')}
            currency={destination.currency}
          />
        )}
        {allowsRefund && (kind === 'expense' || kind === 'refund') && (
          <SwitchRow
            title={t('kinds.refund')}
            subtitle={kind === 'refund' ? t('entry.refundHint') : undefined}
            isOn={kind === 'refund'}
            onChange={(isOn) =>
              setValue('kind', isOn ? 'refund' : 'expense', { shouldDirty: true })
            }
          />
        )}
      </RowGroup>
      {account?.isDemo && <DemoItemBanner />}
    </>
  );
}
