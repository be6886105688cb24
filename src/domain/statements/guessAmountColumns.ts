import { findDecimalSeparator, isAmountCell, parseAmountCell } from './amountCells';
import { findNamedColumn, type ColumnProfile } from './columnProfile';
import { isBalanceHeader } from './headerTerms';
import { countMatches, findBest, getMatchRatio } from './ranking';
import type { ColumnIndexes } from './statement';

type AmountColumns = Pick<ColumnIndexes, 'amount' | 'debit' | 'credit'>;

interface NumberColumn extends ColumnProfile {
  /** 0 for a blank or invalid cell. */
  numbers: number[];
}

interface Candidate {
  columns: AmountColumns;
  amounts: number[];
}

const MIN_FILLED_RATIO = 0.6;

function isFilled(column: ColumnProfile | undefined): boolean {
  return column?.kind === 'number' && column.values.length === column.cells.length;
}

function guessByHeaders(columns: readonly ColumnProfile[]): AmountColumns | undefined {
  const usableColumns = columns.filter(({ kind }) => kind === 'number' || kind === 'blank');
  const debit = findNamedColumn(usableColumns, 'debit');
  const credit = findNamedColumn(usableColumns, 'credit');
  const amount = findNamedColumn(
    usableColumns.filter((column) => column.kind === 'number' && ![debit, credit].includes(column)),
    'amount',
  );
  if (debit && credit && (debit.kind === 'number' || credit.kind === 'number')) {
    return { debit: debit.index, credit: credit.index };
  }
  if (amount) return { amount: amount.index };
  // A lone debit or credit column with gaps has a counterpart whose header is unknown.
  if (isFilled(debit)) return { debit: debit?.index };
  return isFilled(credit) ? { amount: credit?.index } : undefined;
}

/** Leaves out reference numbers, when another column has a sign, a symbol or decimals. */
function listNumberColumns(columns: readonly ColumnProfile[]): NumberColumn[] {
  const numberColumns = columns.filter(({ kind }) => kind === 'number');
  const moneyColumns = numberColumns.filter(({ values }) =>
    values.some((cell) => /\D/.test(cell) && isAmountCell(cell)),
  );
  return (moneyColumns.length > 0 ? moneyColumns : numberColumns).map((column) => {
    const separator = findDecimalSeparator(column.values) ?? '.';
    const numbers = column.cells.map((cell) => parseAmountCell(cell, separator)?.value ?? 0);
    return { ...column, numbers };
  });
}

function hasNegatives({ numbers }: NumberColumn): boolean {
  return numbers.some((number) => number < 0);
}

function createPair(debit: NumberColumn, credit?: NumberColumn): Candidate {
  return {
    columns: { debit: debit.index, credit: credit?.index },
    amounts: debit.numbers.map(
      (number, row) => Math.abs(credit?.numbers[row] ?? 0) - Math.abs(number),
    ),
  };
}

/** Lists the readings of `column`, alone or with the column after it, from the most likely. */
function listCandidates(column: NumberColumn, nextColumn: NumberColumn | undefined): Candidate[] {
  const signed = { columns: { amount: column.index }, amounts: column.numbers };
  const isPair =
    nextColumn?.index === column.index + 1 &&
    nextColumn.numbers.some(Boolean) &&
    column.numbers.every((number, row) => number === 0 || nextColumn.numbers[row] === 0);
  if (!isPair) return hasNegatives(column) ? [signed] : [signed, createPair(column)];
  const pairs = [createPair(column, nextColumn), createPair(nextColumn, column)];
  return hasNegatives(nextColumn) ? pairs.reverse() : pairs;
}

/** Counts the rows whose amount is the step of a running balance, oldest or newest first. */
function countBalanceSteps(amounts: readonly number[], balances: readonly number[]): number {
  const steps = balances.slice(1).map((balance, row) => balance - (balances[row] ?? 0));
  const rows = [...steps.keys()].filter((row) => steps[row] !== 0);
  return Math.max(
    countMatches(rows, (row) => steps[row] === amounts[row + 1]),
    countMatches(rows, (row) => steps[row] === -(amounts[row] ?? 0)),
  );
}

function guessByValues(columns: readonly ColumnProfile[]): AmountColumns | undefined {
  const numberColumns = listNumberColumns(columns);
  const candidates = numberColumns
    .filter(({ header }) => !isBalanceHeader(header))
    .flatMap((column, index, others) => listCandidates(column, others[index + 1]));
  const confirmedCandidate = findBest(candidates, ({ columns: indexes, amounts }) => {
    const stepCounts = numberColumns
      .filter(({ index }) => !Object.values(indexes).includes(index))
      .map(({ numbers }) => countBalanceSteps(amounts, numbers));
    return Math.max(0, ...stepCounts);
  });
  const filledCandidate = candidates.find(
    ({ amounts }) => getMatchRatio(amounts, Boolean) >= MIN_FILLED_RATIO,
  );
  return (confirmedCandidate ?? filledCandidate ?? candidates[0])?.columns;
}

/** Finds one amount column, or a debit and a credit column. */
export function guessAmountColumns(columns: readonly ColumnProfile[]): AmountColumns {
  const textColumns = columns.filter(({ kind }) => kind === 'text');
  const mostlyInvalidColumn = findNamedColumn(textColumns, 'amount');
  const hasDigits = mostlyInvalidColumn?.values.some((cell) => /\d/.test(cell));
  return (
    guessByHeaders(columns) ??
    (hasDigits ? undefined : guessByValues(columns)) ?? { amount: mostlyInvalidColumn?.index }
  );
}
