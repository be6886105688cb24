import { groupBy } from '@/domain/collections';
import { listDates, type DateRange, type IsoDate } from '@/domain/dates';
import { sumInHomeCurrency, type ExchangeRates, type HomeTotal } from '@/domain/exchangeRates';
import type { Currency, MinorUnits } from '@/domain/money';
import type { Milestone, Schedule } from '@/domain/schedule';
import { getOutstandingAmount, sumCashItems, type AmountMode } from './dueAmounts';

export interface CashProjection {
  /** The cash left at the end of each date, in the home currency. */
  balances: Map<IsoDate, MinorUnits>;
  /** The first date that ends below zero. */
  shortfall: { date: IsoDate; balance: MinorUnits } | null;
  /** The currencies that the balances leave out for lack of a rate. */
  missingCurrencies: Currency[];
}

interface CashProjectionInput {
  /** The balance on `range.startDate`, which already includes that date's income. */
  cashBalance: HomeTotal;
  schedule: Schedule;
  range: DateRange;
  amountMode: AmountMode;
  rates: ExchangeRates;
}

function sumIncome(milestones: readonly Milestone[], rates: ExchangeRates): HomeTotal {
  const amounts = milestones.flatMap(({ kind, amount, currency }) =>
    kind === 'payday' && currency ? [{ amount, currency }] : [],
  );
  return sumInHomeCurrency(amounts, rates);
}

/** Items that are outstanding from before `range` are taken as paid on its first date. */
export function projectCash(input: CashProjectionInput): CashProjection {
  const { schedule, range, amountMode, rates } = input;
  const dueItemsByDate = groupBy(schedule.dueItems, ({ date }) =>
    date < range.startDate ? range.startDate : date,
  );
  const milestonesByDate = groupBy(
    schedule.milestones.filter(({ date }) => date > range.startDate),
    ({ date }) => date,
  );
  const balances = new Map<IsoDate, MinorUnits>();
  const missingCurrencies = [...input.cashBalance.missingCurrencies];
  let shortfall: CashProjection['shortfall'] = null;
  let balance = input.cashBalance.total;

  for (const date of listDates(range)) {
    const income = sumIncome(milestonesByDate.get(date) ?? [], rates);
    const payments = sumCashItems(dueItemsByDate.get(date) ?? [], rates, (item) =>
      getOutstandingAmount(item, amountMode),
    );
    balance += income.total - payments.total;
    balances.set(date, balance);
    missingCurrencies.push(...income.missingCurrencies, ...payments.missingCurrencies);
    if (balance < 0) shortfall ??= { date, balance };
  }
  return { balances, shortfall, missingCurrencies: [...new Set(missingCurrencies)] };
}
