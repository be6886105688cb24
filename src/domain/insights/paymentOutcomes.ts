import { REGIONS, type Region } from '@duemap/contracts';
import type { CardsState } from '@/domain/cards/card';
import { listCardPaymentOutcomes } from '@/domain/cards/cardSummary';
import type { DateContext } from '@/domain/dateContext';
import {
  addDays,
  addMonths,
  getClampedDate,
  getDayOfMonth,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import { listLoanPaymentOutcomes } from '@/domain/loans/loanSchedule';
import type { LoansState } from '@/domain/loans/loanSummary';
import type { PaymentOutcome } from '@/domain/payments';
import type { Settings } from '@/domain/settings';

const ON_TIME_MONTH_COUNT = 6;

export function getOnTimeRange(today: IsoDate): DateRange {
  const lastExcludedDate = getClampedDate(
    addMonths(today, -ON_TIME_MONTH_COUNT),
    getDayOfMonth(today),
  );
  return { startDate: addDays(lastExcludedDate, 1), endDate: today };
}

/**
 * Lists the statements and installments of the last six months. One that was on time under the
 * holidays of a former region stays on time.
 */
export function listPaymentOutcomes(
  cards: CardsState,
  loans: LoansState,
  { today, region, formerRegions }: DateContext & Pick<Settings, 'formerRegions'>,
): PaymentOutcome[] {
  const range = getOnTimeRange(today);

  function listRegionOutcomes(outcomeRegion: Region): PaymentOutcome[] {
    const query = { range, today, region: outcomeRegion };
    return [...listCardPaymentOutcomes(cards, query), ...listLoanPaymentOutcomes(loans, query)];
  }

  const formerOnTimeIds = REGIONS.flatMap((formerRegion) => {
    const endDate = formerRegions[formerRegion];
    if (endDate === undefined || endDate < range.startDate) return [];
    return listRegionOutcomes(formerRegion)
      .filter(({ dueDate, isOnTime }) => isOnTime && dueDate <= endDate)
      .map(({ id }) => id);
  });
  return listRegionOutcomes(region)
    .filter(({ dueDate }) => dueDate >= range.startDate)
    .map((outcome) => ({
      ...outcome,
      isOnTime: outcome.isOnTime || formerOnTimeIds.includes(outcome.id),
    }));
}
