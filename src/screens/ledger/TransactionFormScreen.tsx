import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createBlankValues, createStoredValues } from '@/components/ledger/entryFormValues';
import { NoAccountState } from '@/components/ledger/NoAccountState';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import type { RootScreenProps } from '@/constants/routes';
import { getDefaultAccount } from '@/domain/ledger/accounts';
import { isIncomingTransfer } from '@/domain/ledger/transactions';
import { useLedger } from '@/hooks/useLedger';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useFormat, useToday } from '@/hooks/useStores';
import {
  createStoredTransactionQuery,
  LAST_USED_ACCOUNT_QUERY,
} from '@/stores/ledger/ledgerQueries';
import { BalanceEntryScreen } from './BalanceEntryScreen';
import { isAwaitingRate } from './isAwaitingRate';
import { TransactionForm } from './TransactionForm';

export function TransactionFormScreen({ route }: RootScreenProps<'TransactionForm'>): ReactElement {
  const { transactionId, accountId } = route.params ?? {};
  return transactionId === undefined ? (
    <NewTransaction accountId={accountId} />
  ) : (
    <StoredTransaction key={transactionId} transactionId={transactionId} />
  );
}

function NewTransaction({ accountId }: { accountId: string | undefined }): ReactElement {
  const { t } = useTranslation('ledger');
  const { accounts } = useLedger();
  const today = useToday();
  const lastUsedId = useLiveQuery(LAST_USED_ACCOUNT_QUERY);
  const account = getDefaultAccount(accounts, accountId ?? lastUsedId);
  if (!account || lastUsedId === undefined) {
    return <StackScreen title={t('entry.new')}>{!account && <NoAccountState />}</StackScreen>;
  }
  return (
    <TransactionForm accounts={accounts} initialValues={createBlankValues(account.id, today)} />
  );
}

function StoredTransaction({ transactionId }: { transactionId: string }): ReactElement {
  const { t } = useTranslation('ledger');
  const { accounts } = useLedger();
  const format = useFormat();
  const [isIncome, setIsIncome] = useState(false);
  const stored = useLiveQuery(
    useMemo(() => createStoredTransactionQuery(transactionId), [transactionId]),
  );
  if (!stored) return <StackScreen title={t('entry.edit')}>{null}</StackScreen>;
  const { transaction, paidDebtId } = stored;
  if (!transaction) return <NotFoundScreen />;

  if (transaction.type === 'adjustment') return <BalanceEntryScreen transaction={transaction} />;
  if (isIncomingTransfer(transaction) && !isIncome) {
    return (
      <BalanceEntryScreen transaction={transaction} onCountAsIncome={() => setIsIncome(true)} />
    );
  }

  const type = isIncome ? 'income' : transaction.type;
  const values = createStoredValues({ ...transaction, type }, transaction.date, format);
  return (
    <TransactionForm
      transactionId={transactionId}
      paidDebtId={paidDebtId}
      awaitsRate={isAwaitingRate(transaction)}
      accounts={accounts.filter(({ isDemo }) => isDemo === transaction.isDemo)}
      initialValues={{ ...values, destinationId: paidDebtId ?? values.destinationId }}
    />
  );
}
