// Recognizes the row of a bank's statement that a logged card or loan payment stands for.
import type { CardRecord } from './cards/card';
import { addDays, compareDates, countDaysBetween, type DateRange, type IsoDate } from './dates';
import type { DebtRecord } from './debtRecord';
import type { Transaction } from './ledger/transactions';
import { getTermsAt, type LoanRecords } from './loans/loan';
import { getNominalDate } from './loans/trackLoan';
import type { MinorUnits } from './money';
import type { Payment } from './payments';
import { POSTING_DELAY_DAYS } from './statements/duplicates';

/** The ratio by which a bank's exchange rate and fee may differ from the app's rate. */
const CONVERSION_TOLERANCE = 0.05;

type BankRow = Pick<Transaction, 'date' | 'amount' | 'type' | 'categoryId'>;

/** A user often logs a payment days after making it, so its row can also be near these dates. */
interface PaidPeriod {
  dueDate?: IsoDate;
  /** Of a card's statement. */
  closingDate?: IsoDate;
}

export interface ExpectedPosting extends PaidPeriod {
  payment: Payment;
  /** In the account's currency, signed as its statement shows it. */
  amount: MinorUnits;
}

function countDaysApart(left: IsoDate, right: IsoDate): number {
  return Math.abs(countDaysBetween(left, right));
}

/** Returns the dates of the statement whose due date is nearest to the payment. */
function findCardPeriod({ statements }: CardRecord, { date }: Payment): PaidPeriod {
  const [statement] = [...statements].sort(
    (left, right) =>
      countDaysApart(left.nominalDueDate, date) - countDaysApart(right.nominalDueDate, date),
  );
  return { dueDate: statement?.nominalDueDate, closingDate: statement?.closingDate };
}

function findLoanPeriod(records: LoanRecords, { kind, cycleKey }: Payment): PaidPeriod {
  const index = Number(cycleKey);
  return kind === 'extra' ? {} : { dueDate: getNominalDate(getTermsAt(records, index), index) };
}

export function getExpectedPosting(
  debt: DebtRecord,
  payment: Payment,
  amount: MinorUnits,
): ExpectedPosting {
  const period = 'card' in debt ? findCardPeriod(debt, payment) : findLoanPeriod(debt, payment);
  return { ...period, payment, amount };
}

/** Returns a range that holds every row that `findPosting` can return. */
export function getPostingRange({ payment, dueDate, closingDate }: ExpectedPosting): DateRange {
  const periodDate = closingDate ?? dueDate ?? payment.date;
  const earliestDate = periodDate < payment.date ? periodDate : payment.date;
  return {
    startDate: addDays(earliestDate, -POSTING_DELAY_DAYS),
    endDate: addDays(payment.date, POSTING_DELAY_DAYS),
  };
}

function hasMatchingAmount(row: BankRow, { payment, amount }: ExpectedPosting): boolean {
  const isConverted = Math.abs(amount) !== payment.amount;
  const tolerance = isConverted && row.type === 'transfer' ? CONVERSION_TOLERANCE : 0;
  return Math.abs(row.amount - amount) <= Math.abs(amount) * tolerance;
}

function hasMatchingDate(
  row: BankRow,
  { payment, dueDate, closingDate }: ExpectedPosting,
): boolean {
  if (countDaysApart(row.date, payment.date) <= POSTING_DELAY_DAYS) return true;
  if (row.date > payment.date) return false;
  if (dueDate && countDaysApart(row.date, dueDate) <= POSTING_DELAY_DAYS) return true;
  return row.type === 'transfer' && closingDate !== undefined && row.date > closingDate;
}

/** Of several matching rows, prefers a transfer, then one with no category, then the earliest. */
export function findPosting<Row extends BankRow>(
  rows: readonly Row[],
  expected: ExpectedPosting,
): Row | undefined {
  const [posting] = rows
    .filter((row) => hasMatchingAmount(row, expected) && hasMatchingDate(row, expected))
    .sort(
      (left, right) =>
        Number(left.type !== 'transfer') - Number(right.type !== 'transfer') ||
        Number(left.categoryId !== null) - Number(right.categoryId !== null) ||
        compareDates(left.date, right.date),
    );
  return posting;
}
