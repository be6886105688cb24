import type { IsoDate } from '@/domain/dates';
import { sumBy, type MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import type { CardRecord } from './card';

export const TARGET_UTILIZATION = 0.3;

export function sumPayments(payments: readonly Payment[]): MinorUnits {
  return sumBy(payments, (payment) => payment.amount);
}

/** Returns the entered balance, plus charges through `date`, minus every payment since the entry. */
export function getCardBalance(
  { card, payments, dailyCharges }: CardRecord,
  date: IsoDate,
): MinorUnits {
  const lastDate = date > card.balanceDate ? date : card.balanceDate;
  const chargedAmount = sumBy(
    dailyCharges.filter((charge) => charge.date >= card.balanceDate && charge.date <= lastDate),
    (charge) => charge.enteredAmount + (charge.date > card.balanceDate ? charge.importedAmount : 0),
  );
  const paidAmount = sumPayments(payments.filter((payment) => payment.date >= card.balanceDate));
  return card.baseBalance + chargedAmount - paidAmount;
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
