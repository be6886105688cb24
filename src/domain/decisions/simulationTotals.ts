import type { CardSummary } from '@/domain/cards/cardSummary';
import { sumInHomeCurrency, type ExchangeRates, type HomeTotal } from '@/domain/exchangeRates';
import { getUtilization, sumBy, type Currency, type MinorUnits } from '@/domain/money';
import {
  simulateCard,
  SIMULATED_MONTHS,
  type CardSimulation,
  type PlannedEntry,
} from './simulation';

interface MonthTotal {
  /** 0 is today. */
  monthNumber: number;
  balance: MinorUnits;
  utilization: number;
  interest: MinorUnits;
}

export interface Simulation {
  cards: CardSimulation[];
  /** The cards' shared currency, or the home currency when they differ. */
  currency: Currency;
  missingCurrencies: Currency[];
  /** Today and each simulated month. */
  months: MonthTotal[];
  endBalance: MinorUnits;
  /** Of the cards that have an APR. */
  totalInterest: MinorUnits;
  /** False when no card that owes money has an APR. */
  hasInterestFigure: boolean;
}

export function simulateCards(
  summaries: readonly CardSummary[],
  entries: readonly PlannedEntry[],
  homeRates: ExchangeRates,
): Simulation {
  const cards = summaries.map((summary) => simulateCard(summary, entries));
  const [currency, otherCurrency] = new Set(summaries.map(({ card }) => card.currency));
  const rates = currency && !otherCurrency ? { homeCurrency: currency, quotes: {} } : homeRates;

  function sumAmounts(getAmount: (card: CardSimulation) => MinorUnits): HomeTotal {
    const amounts = cards.map((card) => ({
      amount: getAmount(card),
      currency: card.summary.card.currency,
    }));
    return sumInHomeCurrency(amounts, rates);
  }

  const limit = sumAmounts(({ summary }) => summary.card.creditLimit);
  const months = [0, ...SIMULATED_MONTHS].map((monthNumber) => {
    const index = monthNumber - 1;
    const balance = sumAmounts((card) => (card.months[index] ?? card.summary).balance).total;
    const interest = sumAmounts((card) => card.months[index]?.interest ?? 0).total;
    return { monthNumber, balance, interest, utilization: getUtilization(balance, limit.total) };
  });
  const totalInterest = sumBy(months, (month) => month.interest);

  return {
    cards,
    currency: rates.homeCurrency,
    missingCurrencies: limit.missingCurrencies,
    months,
    endBalance: months.at(-1)?.balance ?? 0,
    totalInterest,
    hasInterestFigure: totalInterest > 0 || cards.every((card) => card.isInterestKnown),
  };
}
