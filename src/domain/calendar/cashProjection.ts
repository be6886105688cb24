import { groupBy } from '@/domain/collections';
import { listDates, type DateRange, type IsoDate } from '@/domain/dates';
import { sumInHomeCurrency, type ExchangeRates } from '@/domain/exchangeRates';
import type { MinorUnits } from '@/domain/money';
import type { Milestone, Schedule } from '@/domain/schedule';
import { getOutstandingAmount, sumCashItems, type AmountMode } from './dueAmounts';

export interface CashProjection {
  /** The cash left at the end of each date, in the home currency. */
  balances: Map<IsoDate, MinorUnits>;
  /** The first date that ends below zero. */
  shortfall: { date: IsoDate; balance: MinorUnits } | null;
}

interface CashProjectionInput {
  /** The balance on `range.startDate`, which already includes that date's income. */
  cashBalance: MinorUnits;
  schedule: Schedule;
  range: DateRange;
  amountMode: AmountMode;
  rates: ExchangeRates;
}

function sumIncome(milestones: readonly Milestone[], rates: ExchangeRates): MinorUnits {
  const amounts = milestones.flatMap(({ kind, amount, currency }) =>
    kind === 'payday' && currency ? [{ amount, currency }] : [],
  );
  return sumInHomeCurrency(amounts, rates).total;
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
  const projection: CashProjection = { balances: new Map(), shortfall: null };
  let balance = input.cashBalance;

  for (const date of listDates(range)) {
    balance += sumIncome(milestonesByDate.get(date) ?? [], rates);
    balance -= sumCashItems(dueItemsByDate.get(date) ?? [], rates, (item) =>
      getOutstandingAmount(item, amountMode),
    ).total;
    projection.balances.set(date, balance);
    if (balance < 0) projection.shortfall ??= { date, balance };
  }
  return projection;
}
