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

type BankRow = Pick<Transaction, 'date' | 'amount' | 'type' | 'categoryId'>;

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

/** Returns a range that holds every row that `findPosting` can return. */
export function getSearchRange({ payment, dueDate, closingDate }: ExpectedPosting): DateRange {
  const periodDate = closingDate ?? dueDate ?? payment.date;
  const earliestDate = periodDate < payment.date ? periodDate : payment.date;
  return { ...getPostingWindow(payment.date), startDate: getPostingWindow(earliestDate).startDate };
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
  if (isDateInRange(row.date, getPostingWindow(payment.date))) return true;
  if (row.date > payment.date) return false;
  if (dueDate && isDateInRange(row.date, getPostingWindow(dueDate))) return true;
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

/**
 * Autopay logs the app's figure for a statement, which lacks any purchase that the user did not enter.
 * Its row can therefore have any amount: a credit on the card, or a debit that names the card.
 */
export function isAutopayPosting(
  row: BankRow & { description: string },
  { debt, payment, amount, dueDate = payment.date }: ExpectedPosting,
): boolean {
  if (!payment.isAutomatic || !('card' in debt) || row.type !== 'transfer') return false;
  const range = { ...getPostingWindow(payment.date), startDate: dueDate };
  if (!isDateInRange(row.date, range)) return false;
  return amount > 0
    ? row.amount > 0
    : row.amount < 0 && hasCardName(row.description, debt.card.name);
}

/** Pairs each of `postings` with at most one row. A matching amount takes precedence. */
export function matchPostings<Row extends BankRow & { description: string }>(
  rows: readonly Row[],
  postings: readonly ExpectedPosting[],
): Map<Row, ExpectedPosting> {
  const matches = new Map<Row, ExpectedPosting>();
  const unmatchedPostings: ExpectedPosting[] = [];
  for (const expected of postings) {
    const row = findPosting(
      rows.filter((item) => !matches.has(item)),
      expected,
    );
    if (row) matches.set(row, expected);
    else unmatchedPostings.push(expected);
  }
  for (const expected of unmatchedPostings) {
    const row = rows.find((item) => isAutopayPosting(item, expected) && !matches.has(item));
    if (row) matches.set(row, expected);
  }
  return matches;
}
