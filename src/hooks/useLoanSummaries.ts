import { useStore } from 'zustand';
import { summarizeLoans, type LoanSummary } from '@/domain/loans/loanSummary';
import { useSetting, useStores, useToday } from './useStores';

/** Returns the same array until a loan, the day or the region changes. */
export function useLoanSummaries(): LoanSummary[] {
  const state = useStore(useStores().loans);
  return summarizeLoans(state, { today: useToday(), region: useSetting('region') });
}

export function useLoanSummary(loanId: string | undefined): LoanSummary | undefined {
  return useLoanSummaries().find(({ loan }) => loan.id === loanId);
}
