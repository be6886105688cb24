import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SelectField } from '@/components/form/SelectField';
import { AmountField } from '@/components/form/TextField';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import type { Option } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TEXT_VARIANTS } from '@/constants/theme';
import type { Account } from '@/domain/ledger/accounts';
import { canTransfer, type EntryFormValues, type TransferParty } from '@/domain/ledger/entryForm';
import type { EntryKind } from '@/domain/ledger/transactions';
import { useSetting } from '@/hooks/useStores';
import { createAccountOption } from './accountAppearance';
import { CategoryPicker } from './CategoryPicker';

export interface Destination extends TransferParty {
  option: Option<string>;
}

interface EntryFieldsProps {
  /** `refund` is a switch on an expense. With one kind, there is nothing to choose. */
  kinds: readonly EntryKind[];
  accounts: readonly Account[];
  destinations: readonly Destination[];
  /** Offers a destination that the app does not track. */
  allowsUntracked?: boolean;
  focusesAmount: boolean;
  /** The form's other fields, which follow the accounts. */
  children: ReactNode;
}

export function createAccountDestination(account: Account): Destination {
  return { ...account, option: createAccountOption(account) };
}

/** The kind, amount, category and accounts of the `EntryFormValues` form that provides the context. */
export function EntryFields({
  kinds,
  accounts,
  destinations,
  allowsUntracked = false,
  focusesAmount,
  children,
}: EntryFieldsProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const homeCurrency = useSetting('homeCurrency');
  const { control, setValue } = useFormContext<EntryFormValues>();
  const [kind, accountId, categoryId, destinationId] = useWatch({
    control,
    name: ['kind', 'accountId', 'categoryId', 'destinationId'],
  });
  const isTransfer = kind === 'transfer';
  const offersRefund = kinds.includes('refund') && (kind === 'expense' || kind === 'refund');
  const account = accounts.find(({ id }) => id === accountId);
  const currency = account?.currency ?? homeCurrency;
  const reachable = destinations.filter((party) => account && canTransfer(account, party));
  const toCurrency = reachable.find(({ id }) => id === destinationId)?.currency ?? currency;
  const destinationOptions: Option<string | null>[] = reachable.map(({ option }) => option);
  if (allowsUntracked) {
    destinationOptions.push({
      value: null,
      label: t('entry.untracked'),
      icon: ArrowUpRight,
      iconColor: 'gray',
    });
  }

  function changeKind(nextKind: EntryKind): void {
    if ((nextKind === 'income') !== (kind === 'income')) setValue('categoryId', null);
    setValue('kind', nextKind, { shouldDirty: true });
  }

  return (
    <>
      {kinds.length > 1 && (
        <SegmentedControl
          label={t('entry.kind')}
          options={kinds
            .filter((value) => value !== 'refund')
            .map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind === 'refund' ? 'expense' : kind}
          onChange={changeKind}
        />
      )}
      <RowGroup>
        <AmountField
          control={control}
          name="amount"
          label={t('common:fields.amount')}
          currency={currency}
          autoFocus={focusesAmount}
          style={styles.amount}
        />
      </RowGroup>
      {!isTransfer && (
        <CategoryPicker
          kind={kind === 'income' ? 'income' : 'expense'}
          value={categoryId}
          onChange={(value) => setValue('categoryId', value, { shouldDirty: true })}
        />
      )}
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
        {isTransfer && toCurrency !== currency && (
          <AmountField
            control={control}
            name="toAmount"
            label={t('entry.received')}
            currency={toCurrency}
          />
        )}
        {offersRefund && (
          <SwitchRow
            title={t('kinds.refund')}
            subtitle={kind === 'refund' ? t('entry.refundHint') : undefined}
            isOn={kind === 'refund'}
            onChange={(isOn) => changeKind(isOn ? 'refund' : 'expense')}
          />
        )}
      </RowGroup>
      {children}
      {account?.isDemo && <DemoItemBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 64, fontSize: TEXT_VARIANTS.hero.size },
});
