import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UndoableDeleteButton } from '@/components/ledger/UndoableDeleteButton';
import { createBlankValues, createStoredValues } from '@/components/ledger/entryFormValues';
import { NoAccountState } from '@/components/ledger/NoAccountState';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { RootScreenProps } from '@/constants/routes';
import { getDefaultAccount } from '@/domain/ledger/accounts';
import type { Transaction } from '@/domain/ledger/transactions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useFormat, useStores, useToday } from '@/hooks/useStores';
import {
  createStoredTransactionQuery,
  LAST_USED_ACCOUNT_QUERY,
} from '@/stores/ledger/ledgerQueries';
import { deleteTransaction } from '@/stores/ledger/transactionActions';
import { TransactionForm } from './TransactionForm';
import { TransactionRow } from './TransactionRow';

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
  const stored = useLiveQuery(
    useMemo(() => createStoredTransactionQuery(transactionId), [transactionId]),
  );
  if (!stored) return <StackScreen title={t('entry.edit')}>{null}</StackScreen>;
  const { transaction, paidDebtId } = stored;
  if (!transaction) return <NotFoundScreen />;

  const hasNoSource = transaction.type === 'transfer' && transaction.amount > 0;
  if (transaction.type === 'adjustment' || hasNoSource)
    return <BalanceEntry transaction={transaction} />;

  const values = createStoredValues(transaction, transaction.date, format);
  return (
    <TransactionForm
      transactionId={transactionId}
      paidDebtId={paidDebtId}
      accounts={accounts.filter(({ isDemo }) => isDemo === transaction.isDemo)}
      initialValues={{ ...values, destinationId: paidDebtId ?? values.destinationId }}
    />
  );
}

/** An adjustment, or a transfer from outside the ledger. Both can only be deleted. */
function BalanceEntry({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const stores = useStores();
  const format = useFormat();
  const navigation = useAppNavigation();
  const deleteButton = (
    <UndoableDeleteButton
      message={t('entry.deleted')}
      onDelete={() => deleteTransaction(stores, transaction.id)}
      onDeleted={navigation.goBack}
    />
  );
  return (
    <StackScreen title={t(`kinds.${transaction.type}`)} actions={deleteButton}>
      <RowGroup>
        <TransactionRow transaction={transaction} />
        <Row title={t('common:fields.date')} value={format.date(transaction.date)} />
      </RowGroup>
      <Footnote>{t('entry.balanceOnly')}</Footnote>
    </StackScreen>
  );
}
