import type { MinorUnits } from '@/domain/money';
import { isBlankAmount, parseAmountCell, type AmountCell } from './amountCells';
import { memoize } from './memoize';
import { countMatches } from './ranking';
import { parseDirection, type Direction } from './rowTerms';
import { getCell, type RejectedRow, type StatementMapping, type TableRow } from './statement';

export type Rejection = Omit<RejectedRow, 'lineNumber'>;

type MarkParser = (mark: string) => Direction | null;

/** Beside `A` for abono, `C` is the Spanish cargo and not a credit. */
export function createMarkParser(marks: readonly string[]): MarkParser {
  const hasAbono = marks.some((mark) => /^a$/i.test(mark));
  return memoize((mark) => (hasAbono && /^c$/i.test(mark) ? 'debit' : parseDirection(mark)));
}

/** Reads the row's one amount, or its debit and its credit. */
export function readAmountCells(
  row: TableRow,
  { columns, decimalSeparator }: StatementMapping,
  parseMark: MarkParser,
): AmountCell[] | Rejection {
  const sources: [string, Direction | null][] =
    columns.amount === undefined
      ? [
          [getCell(row, columns.debit), 'debit'],
          [getCell(row, columns.credit), 'credit'],
        ]
      : [[getCell(row, columns.amount), null]];
  const mark = columns.amount === undefined ? '' : getCell(row, columns.direction);

  const amountCells: AmountCell[] = [];
  for (const [text, side] of sources) {
    if (isBlankAmount(text)) continue;
    const cell = parseAmountCell(text, decimalSeparator);
    if (!cell) return { reason: 'invalidAmount', value: text };
    const direction = side ?? (mark === '' ? cell.direction : parseMark(mark));
    if (direction === null && mark !== '' && cell.value > 0) {
      return { reason: 'unknownDirection', value: mark };
    }
    amountCells.push({ value: cell.value, direction });
  }
  return amountCells.length > 0 ? amountCells : { reason: 'missingAmount', value: '' };
}

/**
 * Returns the function that gives an amount its sign, by the conventions of all the file's `cells`.
 * Some banks write debits as positive numbers and some as negative ones; an amount whose sign goes
 * against its bank's habit is a reversal. Where only credits are marked, the rest are debits.
 */
export function createAmountSigner(cells: readonly AmountCell[]): (cell: AmountCell) => MinorUnits {
  const listAmounts = (direction: Direction | null): MinorUnits[] =>
    cells
      .filter((cell) => cell.direction === direction && cell.value !== 0)
      .map(({ value }) => value);
  const amounts = { debit: listAmounts('debit'), credit: listAmounts('credit') };
  const getUsualSign = (direction: Direction): number =>
    2 * countMatches(amounts[direction], (value) => value < 0) > amounts[direction].length ? -1 : 1;
  const factors = { debit: -getUsualSign('debit'), credit: getUsualSign('credit') };

  const marksOnlyCredits = amounts.credit.length > 0 && amounts.debit.length === 0;
  const unmarkedFactor = marksOnlyCredits && listAmounts(null).every((value) => value > 0) ? -1 : 1;
  return ({ value, direction }) => value * (direction ? factors[direction] : unmarkedFactor);
}
