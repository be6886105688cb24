import type { ReactElement } from 'react';
import { Amount } from '@/components/ui/Amount';
import type { TransactionType } from '@/domain/ledger/transactions';
import type { Money } from '@/domain/money';

interface EntryAmountProps extends Money {
  type: TransactionType;
  /** Signs a transfer of which only one account's side is shown. */
  showsDirection?: boolean;
}

export function EntryAmount({
  type,
  amount,
  currency,
  showsDirection = false,
}: EntryAmountProps): ReactElement {
  if (type === 'transfer' && !showsDirection) {
    return <Amount amount={Math.abs(amount)} currency={currency} color="textSecondary" />;
  }
  const isCashFlow = type === 'income' || type === 'expense';
  const cashFlowColor = amount > 0 ? 'positive' : 'text';
  return (
    <Amount
      amount={amount}
      currency={currency}
      showsPlus
      color={isCashFlow ? cashFlowColor : 'textSecondary'}
    />
  );
}
