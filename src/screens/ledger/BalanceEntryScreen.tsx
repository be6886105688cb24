import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UndoableDeleteButton } from '@/components/ledger/UndoableDeleteButton';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { Transaction } from '@/domain/ledger/transactions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat, useStores } from '@/hooks/useStores';
import { deleteTransaction } from '@/stores/ledger/transactionActions';
import { TransactionRow } from './TransactionRow';

interface BalanceEntryScreenProps {
  transaction: Transaction;
  onCountAsIncome?: () => void;
}

/** Shows an adjustment or an incoming transfer, neither of which the form can express. */
export function BalanceEntryScreen({
  transaction,
  onCountAsIncome,
}: BalanceEntryScreenProps): ReactElement {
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
      {onCountAsIncome && (
        <Button label={t('entry.countAsIncome')} variant="secondary" onPress={onCountAsIncome} />
      )}
    </StackScreen>
  );
}
