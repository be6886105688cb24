import { compareDates } from '@/domain/dates';
import { sumInHomeCurrency, type ExchangeRates } from '@/domain/exchangeRates';
import { getUtilization, type Currency, type MinorUnits } from '@/domain/money';
import type { CardSummary } from './cardSummary';

export interface CardTotals {
  balance: MinorUnits;
  creditLimit: MinorUnits;
  availableCredit: MinorUnits;
  utilization: number;
  missingCurrencies: Currency[];
}

/** Adds the cards up in the home currency, and leaves out those that have no rate. */
export function sumCards(summaries: readonly CardSummary[], rates: ExchangeRates): CardTotals {
  const balances = summaries.map(({ card, balance }) => ({
    amount: balance,
    currency: card.currency,
  }));
  const limits = summaries.map(({ card }) => ({
    amount: card.creditLimit,
    currency: card.currency,
  }));
  const balance = sumInHomeCurrency(balances, rates).total;
  const { total: creditLimit, missingCurrencies } = sumInHomeCurrency(limits, rates);
  return {
    balance,
    creditLimit,
    availableCredit: creditLimit - balance,
    utilization: getUtilization(balance, creditLimit),
    missingCurrencies,
  };
}

/** Puts overdue cards first, and orders the rest by their next due date. */
export function sortCardsByUrgency(summaries: readonly CardSummary[]): CardSummary[] {
  return [...summaries].sort(
    (left, right) =>
      Number(right.status === 'overdue') - Number(left.status === 'overdue') ||
      compareDates(left.nextDueDate.date, right.nextDueDate.date),
  );
}
