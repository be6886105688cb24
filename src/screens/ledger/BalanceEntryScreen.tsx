import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UndoableDeleteButton } from '@/components/ledger/UndoableDeleteButton';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Footnote } from '@/components/ui/Section';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { Transaction } from '@/domain/ledger/transactions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';
import { useFormat, useStores } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { deleteTransaction } from '@/stores/ledger/transactionActions';

interface BalanceEntryScreenProps {
  transaction: Transaction;
  onCountAsIncome?: () => void;
}

/** Shows an adjustment or an incoming transfer, neither of which the form can express. */
export function BalanceEntryScreen({
  transaction,
  onCountAsIncome,
}: BalanceEntryScreenProps): ReactElement {
  const { t } = useTranslation('ledger');
  const stores = useStores();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { accountId, amount, date, note } = transaction;
  const account = useLedger().accounts.find(({ id }) => id === accountId);
  const deleteButton = (
    <UndoableDeleteButton
      message={t('entry.deleted')}
      onDelete={() => deleteTransaction(stores, transaction.id)}
      onDeleted={navigation.goBack}
    />
  );
  return (
    <StackScreen title={t(`kinds.${transaction.type}`)} actions={deleteButton}>
      {account && (
        <Card tint="gray">
          <Stat label={account.name}>
            <Amount amount={amount} currency={account.currency} variant="hero" showsPlus />
          </Stat>
          <Text variant="subtitle" color="textSecondary">
            {joinLabels([format.date(date), note])}
          </Text>
        </Card>
      )}
      <Footnote>{t('entry.balanceOnly')}</Footnote>
      {onCountAsIncome && (
        <Button label={t('entry.countAsIncome')} variant="secondary" onPress={onCountAsIncome} />
      )}
    </StackScreen>
  );
}
