// Recognizes the row of a bank's statement that a logged card or loan payment stands for.
import type { CardRecord } from './cards/card';
import {
  addDays,
  compareDates,
  countDaysBetween,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from './dates';
import type { DebtRecord } from './debtRecord';
import type { Transaction } from './ledger/transactions';
import { getTermsAt, type LoanRecords } from './loans/loan';
import { getNominalDate } from './loans/trackLoan';
import type { MinorUnits } from './money';
import type { Payment } from './payments';
import { POSTING_DELAY_DAYS } from './statements/duplicates';
import { hasCardName } from './statements/rowTerms';

/** The ratio by which a bank's exchange rate and fee may differ from the app's rate. */
const CONVERSION_TOLERANCE = 0.05;

interface BankRow extends Pick<Transaction, 'date' | 'amount' | 'type' | 'categoryId'> {
  description: string;
}

/** A user often logs a payment days after making it, so its row can also be near these dates. */
interface PaidPeriod {
  dueDate?: IsoDate;
  /** Of a card's statement. */
  closingDate?: IsoDate;
}

export interface ExpectedPosting extends PaidPeriod {
  debt: DebtRecord;
  payment: Payment;
  /** In the account's currency, signed as its statement shows it. */
  amount: MinorUnits;
}

/** Returns the dates on which a bank can post an entry of `date`. */
export function getPostingWindow(date: IsoDate): DateRange {
  return {
    startDate: addDays(date, -POSTING_DELAY_DAYS),
    endDate: addDays(date, POSTING_DELAY_DAYS),
  };
}

function getEarlierDate(optionalDate: IsoDate | undefined, date: IsoDate): IsoDate {
  return optionalDate !== undefined && optionalDate < date ? optionalDate : date;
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
  return { ...period, debt, payment, amount };
}

/** Returns a range that holds every row that can stand for `expected`. */
export function getSearchRange({ payment, dueDate, closingDate }: ExpectedPosting): DateRange {
  const { startDate } = getPostingWindow(getEarlierDate(closingDate ?? dueDate, payment.date));
  return { ...getPostingWindow(payment.date), startDate };
}

function isNearPayment({ date }: BankRow, { payment, dueDate }: ExpectedPosting): boolean {
  if (isDateInRange(date, getPostingWindow(payment.date))) return true;
  return (
    date < payment.date && dueDate !== undefined && isDateInRange(date, getPostingWindow(dueDate))
  );
}

function isExactPosting(row: BankRow, expected: ExpectedPosting): boolean {
  return row.amount === expected.amount && isNearPayment(row, expected);
}

/** A transfer is rarely anything else, so it may be further off in date and, if converted, in amount. */
function isTransferPosting(row: BankRow, expected: ExpectedPosting): boolean {
  const { payment, amount, closingDate = payment.date } = expected;
  const tolerance =
    Math.abs(amount) === payment.amount ? 0 : Math.abs(amount) * CONVERSION_TOLERANCE;
  if (row.type !== 'transfer' || Math.abs(row.amount - amount) > tolerance) return false;
  return isNearPayment(row, expected) || (row.date > closingDate && row.date < payment.date);
}

/**
 * Autopay logs the app's figure for a statement, which lacks any purchase that the user did not enter.
 * Its row can therefore have any amount: a credit on the card, or a debit that names the card.
 * Rows that start after the due date may lack the true one, so none of them qualifies.
 */
export function isAutopayPosting(
  row: BankRow,
  { debt, payment, amount, dueDate = payment.date }: ExpectedPosting,
  firstRowDate: IsoDate,
): boolean {
  if (!payment.isAutomatic || !('card' in debt) || row.type !== 'transfer') return false;
  const range = { ...getPostingWindow(payment.date), startDate: dueDate };
  if (firstRowDate > dueDate || !isDateInRange(row.date, range)) return false;
  return amount > 0
    ? row.amount > 0
    : row.amount < 0 && hasCardName(row.description, debt.card.name);
}

/** Prefers a transfer, then a row with no category, then the earliest. */
function compareCandidates(left: BankRow, right: BankRow): number {
  return (
    Number(left.type !== 'transfer') - Number(right.type !== 'transfer') ||
    Number(left.categoryId !== null) - Number(right.categoryId !== null) ||
    compareDates(left.date, right.date)
  );
}

function comparePostings(left: ExpectedPosting, right: ExpectedPosting): number {
  return compareDates(
    getEarlierDate(left.dueDate, left.payment.date),
    getEarlierDate(right.dueDate, right.payment.date),
  );
}

/** Pairs each of `postings` with at most one row. Every payment gets its surest match first. */
export function matchPostings<Row extends BankRow>(
  rows: readonly Row[],
  postings: readonly ExpectedPosting[],
  firstRowDate: IsoDate,
): Map<Row, ExpectedPosting> {
  const matches = new Map<Row, ExpectedPosting>();
  const unmatchedPostings = new Set([...postings].sort(comparePostings));
  for (const isPosting of [isExactPosting, isTransferPosting, isAutopayPosting]) {
    for (const expected of unmatchedPostings) {
      const [row] = rows
        .filter((item) => isPosting(item, expected, firstRowDate) && !matches.has(item))
        .sort(compareCandidates);
      if (!row) continue;
      matches.set(row, expected);
      unmatchedPostings.delete(expected);
    }
  }
  return matches;
}
