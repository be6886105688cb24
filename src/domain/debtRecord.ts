import type { Card, CardRecord } from './cards/card';
import type { Loan, LoanRecords } from './loans/loan';

/** A card or a loan, with its payments. */
export type DebtRecord = CardRecord | LoanRecords;

export function getDebtItem(debt: DebtRecord): Card | Loan {
  return 'card' in debt ? debt.card : debt.loan;
}
