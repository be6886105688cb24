import { useCardSummaries } from './useCardSummaries';
import { useLoanSummaries } from './useLoanSummaries';

/** Returns the payment account of the user's newest card or loan, as the default for the next. */
export function useUsualPaymentAccountId(): string | null {
  const cards = useCardSummaries().map(({ card }) => card);
  const loans = useLoanSummaries().map(({ loan }) => loan);
  const [newestDebt] = [...cards, ...loans]
    .filter(({ isDemo }) => !isDemo)
    .sort((left, right) => right.createdAt - left.createdAt);
  return newestDebt?.paymentAccountId ?? null;
}
