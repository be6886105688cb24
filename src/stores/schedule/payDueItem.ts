import type { AmountMode } from '@/domain/calendar/dueAmounts';
import type { DueItem } from '@/domain/schedule';
import { payCardStatement } from '@/stores/cards/cardPaymentActions';
import type { Stores } from '@/stores/createStores';
import { payLoanInstallment } from '@/stores/loans/loanPaymentActions';
import type { Undo } from '@/stores/undo';

/** Logs what a payable item still lacks. */
export function payDueItem(
  stores: Stores,
  { kind, targetId, cycleKey }: Pick<DueItem, 'kind' | 'targetId' | 'cycleKey'>,
  mode: AmountMode,
): Promise<Undo> {
  return kind === 'card'
    ? payCardStatement(stores, { cardId: targetId, cycleKey, mode })
    : payLoanInstallment(stores, { loanId: targetId, cycleKey });
}
