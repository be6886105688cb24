import type { DebtRecord } from '@/domain/debtRecord';
import type { Stores } from '@/stores/createStores';

/** Lists every card and loan, each with its payments. */
export function listDebtRecords({ cards, loans }: Stores): DebtRecord[] {
  return [...cards.getState().records, ...loans.getState().loans];
}
