import type { CardSummary } from '@/domain/cards/cardSummary';
import { countDaysBetween, type IsoDate } from '@/domain/dates';
import { convertAmount, type ExchangeRates } from '@/domain/exchangeRates';
import { getUtilization, type MinorUnits, type Money } from '@/domain/money';

const WEIGHTS = { timing: 0.4, utilization: 0.4, availableCredit: 0.2 };
const REFERENCE_DAY_COUNT = 60;

type RankReason =
  | 'onlyOption'
  | 'longestTime'
  | 'lowestUtilization'
  | 'mostCredit'
  | 'balanced'
  | 'dueSooner'
  | 'higherUtilization'
  | 'lessCredit'
  | 'tied';

/** Why a purchase would, or might, accrue interest from its first day. */
type InterestRisk = 'overdue' | 'carrying' | 'minimumOnly';

interface Candidate {
  summary: CardSummary;
  /** The purchase in the card's currency. */
  amount: MinorUnits;
  /** In the purchase's currency, so that cards compare. */
  availableCredit: MinorUnits;
  dueDate: IsoDate;
  dayCount: number;
  utilizationAfter: number;
}

export interface RankedCard extends Candidate {
  score: number;
  reason: RankReason;
  interestRisk: InterestRisk | null;
}

export interface ExcludedCard {
  summary: CardSummary;
  reason: 'insufficientCredit' | 'missingRate';
}

export interface CardRanking {
  /** Best first. */
  ranked: RankedCard[];
  excluded: ExcludedCard[];
}

interface RankingContext {
  today: IsoDate;
  rates: ExchangeRates;
}

function evaluateCard(
  summary: CardSummary,
  purchase: Money,
  { today, rates }: RankingContext,
): Candidate | ExcludedCard {
  const { currency, creditLimit } = summary.card;
  const amount = convertAmount(purchase, currency, rates);
  const availableCredit = convertAmount(
    { amount: summary.availableCredit, currency },
    purchase.currency,
    rates,
  );
  if (amount === null || availableCredit === null) return { summary, reason: 'missingRate' };
  if (amount > summary.availableCredit) return { summary, reason: 'insufficientCredit' };
  const dueDate = summary.openCycle.dueDate.date;
  return {
    summary,
    amount,
    availableCredit,
    dueDate,
    dayCount: countDaysBetween(today, dueDate),
    utilizationAfter: getUtilization(summary.balance + amount, creditLimit),
  };
}

function calculateScore(candidate: Candidate, largestCredit: MinorUnits): number {
  return (
    WEIGHTS.timing * (candidate.dayCount / REFERENCE_DAY_COUNT) +
    WEIGHTS.utilization * (1 - candidate.utilizationAfter) +
    WEIGHTS.availableCredit * (candidate.availableCredit / largestCredit)
  );
}

/** Each factor as a value of which more is better, with the reason for leading or trailing in it. */
const FACTORS = [
  { lead: 'longestTime', trail: 'dueSooner', getValue: (card: Candidate) => card.dayCount },
  {
    lead: 'lowestUtilization',
    trail: 'higherUtilization',
    getValue: (card: Candidate) => -card.utilizationAfter,
  },
  { lead: 'mostCredit', trail: 'lessCredit', getValue: (card: Candidate) => card.availableCredit },
] as const;

/** Names the first factor in which `card` beats all others, or else the first in which it trails `best`. */
function findReason(card: Candidate, best: Candidate, all: readonly Candidate[]): RankReason {
  if (all.length === 1) return 'onlyOption';
  const leadingFactor = FACTORS.find(({ getValue }) =>
    all.every((other) => other === card || getValue(other) < getValue(card)),
  );
  if (leadingFactor) return leadingFactor.lead;
  if (card === best) return 'balanced';
  return FACTORS.find(({ getValue }) => getValue(card) < getValue(best))?.trail ?? 'tied';
}

function getInterestRisk(
  { status, cycles, balance }: CardSummary,
  today: IsoDate,
): InterestRisk | null {
  if (status === 'overdue') return 'overdue';
  if (status === 'paid' || balance <= 0) return null;
  const lastDueCycle = cycles.filter(({ dueDate }) => dueDate.date < today).at(-1);
  if (lastDueCycle && (lastDueCycle.status === 'carried' || lastDueCycle.remainingAmount > 0))
    return 'carrying';
  return status === 'min_paid' ? 'minimumOnly' : null;
}

/** Ranks the cards for a purchase of a positive amount made today. Ties keep the cards' order. */
export function rankCards(
  summaries: readonly CardSummary[],
  purchase: Money,
  context: RankingContext,
): CardRanking {
  const results = summaries.map((summary) => evaluateCard(summary, purchase, context));
  const candidates = results.filter((result) => 'amount' in result);
  // Conversion can round a tiny credit down to 0, which must not become the divisor.
  const largestCredit = Math.max(1, ...candidates.map(({ availableCredit }) => availableCredit));
  const scored = candidates
    .map((candidate) => ({ ...candidate, score: calculateScore(candidate, largestCredit) }))
    .sort((left, right) => right.score - left.score);
  return {
    ranked: scored.map((card) => ({
      ...card,
      reason: findReason(card, scored[0] ?? card, scored),
      interestRisk: getInterestRisk(card.summary, context.today),
    })),
    excluded: results.filter((result) => 'reason' in result),
  };
}
