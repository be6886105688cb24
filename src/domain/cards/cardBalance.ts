import { groupBy } from '@/domain/collections';
import { compareDates, type IsoDate } from '@/domain/dates';
import { sumBy, type MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import type { Card, CardRecord, DailyCharge } from './card';

export const TARGET_UTILIZATION = 0.3;

export function sumPayments(payments: readonly Payment[]): MinorUnits {
  return sumBy(payments, (payment) => payment.amount);
}

/** The imported rows of the entry's own day are already in the entered balance. */
function getChargedAmount({ balanceDate }: Card, charge: DailyCharge): MinorUnits {
  return charge.enteredAmount + (charge.date > balanceDate ? charge.importedAmount : 0);
}

/** Returns the entered balance, plus charges through `date`, minus every payment since the entry. */
export function getCardBalance(
  { card, payments, dailyCharges }: CardRecord,
  date: IsoDate,
): MinorUnits {
  const lastDate = date > card.balanceDate ? date : card.balanceDate;
  const chargedAmount = sumBy(
    dailyCharges.filter((charge) => charge.date >= card.balanceDate && charge.date <= lastDate),
    (charge) => getChargedAmount(card, charge),
  );
  const paidAmount = sumPayments(payments.filter((payment) => payment.date >= card.balanceDate));
  return card.baseBalance + chargedAmount - paidAmount;
}

/** Lists the dates up to `today` that a payment or a refund ended with nothing owed, in order. */
export function listZeroBalanceDates(
  { card, payments, dailyCharges }: CardRecord,
  today: IsoDate,
): IsoDate[] {
  const changes = [
    ...dailyCharges.map((charge) => ({
      date: charge.date,
      amount: getChargedAmount(card, charge),
    })),
    ...payments.map(({ date, amount }) => ({ date, amount: -amount })),
  ]
    .filter(({ date }) => date >= card.balanceDate && date <= today)
    .sort((left, right) => compareDates(left.date, right.date));

  let balance = card.baseBalance;
  const dates: IsoDate[] = [];
  for (const [date, dayChanges] of groupBy(changes, (change) => change.date)) {
    balance += sumBy(dayChanges, ({ amount }) => amount);
    if (balance <= 0) dates.push(date);
  }
  return dates;
}

/**
 * Makes `balance` the card's balance at the end of `date`. The rows that `date` already has are
 * netted out, so that only rows added afterwards change the balance.
 */
export function enterBalance(record: CardRecord, balance: MinorUnits, date: IsoDate): CardRecord {
  const chargedAmount = record.dailyCharges.find((charge) => charge.date === date)?.enteredAmount;
  const paidAmount = sumPayments(record.payments.filter((payment) => payment.date === date));
  const baseBalance = balance - (chargedAmount ?? 0) + paidAmount;
  return { ...record, card: { ...record.card, baseBalance, balanceDate: date } };
}

/** Returns the smallest payment that brings utilization under `TARGET_UTILIZATION`, or 0. */
export function getTargetUtilizationPayment(
  balance: MinorUnits,
  creditLimit: MinorUnits,
): MinorUnits {
  const largestBalance = Math.ceil(creditLimit * TARGET_UTILIZATION) - 1;
  return Math.max(0, balance - largestBalance);
}
