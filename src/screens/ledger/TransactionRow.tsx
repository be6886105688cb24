import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryAmount } from '@/components/ledger/EntryAmount';
import { getEntryAppearance } from '@/components/ledger/entryAppearance';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import type { Transaction } from '@/domain/ledger/transactions';
import { useCategoryName, useLedger } from '@/hooks/useLedger';
import { joinLabels } from '@/i18n/joinLabels';
import { isAwaitingRate } from './isAwaitingRate';

interface TransactionRowProps {
  transaction: Transaction;
  /** The account that the list is filtered by. A transfer then shows that account's side. */
  viewedAccountId: string | undefined;
  onPress: () => void;
}

export function TransactionRow({
  transaction,
  viewedAccountId,
  onPress,
}: TransactionRowProps): ReactElement | null {
  const { t } = useTranslation('ledger');
  const { accounts, categories } = useLedger();
  const getCategoryName = useCategoryName();
  const { type, note, amount, toAmount } = transaction;
  const account = accounts.find(({ id }) => id === transaction.accountId);
  const destination = accounts.find(({ id }) => id === transaction.toAccountId);
  if (!account) return null;

  function getLabel(): string {
    if (transaction.paymentId) return t('kinds.payment');
    const hasCategory = type === 'income' || type === 'expense';
    return hasCategory ? getCategoryName(transaction.categoryId) : t(`kinds.${type}`);
  }

  const label = getLabel();
  const title = note || (destination && t('list.transferTo', { name: destination.name }));
  const isIncoming = destination && destination.id === viewedAccountId && toAmount !== null;
  const isExternal = !destination && !transaction.paymentId;
  const money = isIncoming
    ? { amount: toAmount, currency: destination.currency }
    : { amount, currency: account.currency };

  return (
    <Row
      {...getEntryAppearance(transaction, categories)}
      title={title || label}
      subtitle={joinLabels([title && label, account.id !== viewedAccountId && account.name])}
      maxSubtitleLineCount={1}
      trailing={
        !isIncoming && isAwaitingRate(transaction) ? (
          <Badge label={t('list.awaitsRate')} color="warning" />
        ) : (
          <EntryAmount
            {...money}
            type={type}
            showsDirection={viewedAccountId !== undefined || isExternal}
          />
        )
      }
      onPress={onPress}
    />
  );
}
