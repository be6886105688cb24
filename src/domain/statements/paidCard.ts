import type { CardRecord } from '@/domain/cards/card';
import { countDaysBetween } from '@/domain/dates';
import type { PlannedRow } from './planImport';
import { hasCardName } from './rowTerms';

/** Under half a cycle, so that last month's equal payment does not match. */
const SAME_PAYMENT_DAY_COUNT = 13;

/**
 * Returns the one card that a transfer out of an ordinary account names, unless the card already
 * counts that payment: in its entered balance, or as a logged payment of the same amount.
 */
export function findPaidCard(
  { type, amount, date, description }: PlannedRow,
  records: readonly CardRecord[],
): CardRecord | undefined {
  if (type !== 'transfer' || amount >= 0) return undefined;
  const [record, otherRecord] = records.filter(({ card }) => hasCardName(description, card.name));
  if (!record || otherRecord || date <= record.card.balanceDate) return undefined;
  const isLogged = record.payments.some(
    (payment) =>
      payment.amount === -amount &&
      Math.abs(countDaysBetween(payment.date, date)) <= SAME_PAYMENT_DAY_COUNT,
  );
  return isLogged ? undefined : record;
}
