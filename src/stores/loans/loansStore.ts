import type { StoreApi } from 'zustand/vanilla';
import { listLoanRecords } from '@/database/repositories/loans';
import { accounts, loanAdjustments, loans, loanTerms, payments } from '@/database/schema';
import { summarizeLoans, type LoansState, type LoanSummary } from '@/domain/loans/loanSummary';
import { trackLoan } from '@/domain/loans/trackLoan';
import { UserError } from '@/domain/userError';
import { getDateContext } from '@/stores/cards/cardsStore';
import type { CoreStores, Stores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';

export function createLoansStore({ database }: CoreStores): Promise<StoreApi<LoansState>> {
  return createQueryStore<LoansState>(database, {
    tables: [loans, loanTerms, loanAdjustments, payments, accounts],
    load: async (db) => ({ loans: (await listLoanRecords(db)).map(trackLoan) }),
  });
}

export function getLoanSummaries(stores: Stores): LoanSummary[] {
  return summarizeLoans(stores.loans.getState(), getDateContext(stores));
}

export function findLoanSummary(stores: Stores, loanId: string): LoanSummary | undefined {
  return getLoanSummaries(stores).find(({ loan }) => loan.id === loanId);
}

export function getLoanSummary(stores: Stores, loanId: string): LoanSummary {
  const summary = findLoanSummary(stores, loanId);
  if (!summary) throw new UserError('common:notFound.title');
  return summary;
}
