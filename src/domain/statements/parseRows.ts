import { groupBy } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import { sumBy } from '@/domain/money';
import type { AmountCell } from './amountCells';
import { parseDateCell } from './dateCells';
import { memoize } from './memoize';
import { countMatches, findBest } from './ranking';
import { isBalanceLabel, isTotalLabel, parseUnsettledStatus } from './rowTerms';
import {
  createAmountSigner,
  createMarkParser,
  readAmountCells,
  type Rejection,
} from './signAmounts';
import {
  getCell,
  listValues,
  type ColumnIndexes,
  type ParsedStatement,
  type Statement,
  type StatementMapping,
  type TableRow,
} from './statement';

const MAX_DESCRIPTION_LENGTH = 200;

interface ValidRow {
  row: TableRow;
  date: IsoDate;
  description: string;
  amountCells: AmountCell[];
}

function readDescription(row: TableRow, columns: ColumnIndexes): string {
  const payee = getCell(row, columns.payee);
  const description = getCell(row, columns.description);
  if (description.includes(payee)) return description;
  return payee.includes(description) ? payee : `${payee} · ${description}`;
}

/** A row with more cells than both the header and the usual row has an unquoted delimiter. */
function getMaxCellCount({ headers, rows }: Statement): number {
  if (headers.length === 0) return Infinity;
  const rowsByLength = [...groupBy(rows, (row) => row.cells.length)];
  const usualLength = findBest(rowsByLength, ([, group]) => group.length)?.[0] ?? 0;
  return Math.max(headers.length, usualLength);
}

/** Detects `12,50` written without quotes in a comma-separated file, in every row alike. */
function hasSplitAmount(row: TableRow, headerCount: number, columns: ColumnIndexes): boolean {
  if (headerCount === 0 || getCell(row, headerCount) === '') return false;
  return (
    columns.amount !== undefined && /^\d{2,3}(\.\d\d)?$/.test(getCell(row, columns.amount + 1))
  );
}

function createRowReader(
  statement: Statement,
  mapping: StatementMapping,
): (row: TableRow) => ValidRow | Rejection {
  const { columns, dateOrder } = mapping;
  const parseDate = memoize((cell) => parseDateCell(cell, dateOrder));
  const parseStatus = memoize(parseUnsettledStatus);
  const isBalance = memoize(isBalanceLabel);
  const parseMark = createMarkParser(listValues(statement.rows, columns.direction));
  const maxCellCount = getMaxCellCount(statement);

  return (row) => {
    const dateCell = getCell(row, columns.date);
    const date = parseDate(dateCell);
    const description = readDescription(row, columns);

    const status = parseStatus(getCell(row, columns.status)) ?? parseStatus(dateCell);
    if (status) return { reason: status, value: description };
    const balanceLabel = (date && description ? [description] : row.cells).find(isBalance);
    if (balanceLabel) return { reason: 'balance', value: balanceLabel };

    if (dateCell === '') return { reason: 'missingDate', value: description };
    if (!date) return { reason: 'invalidDate', value: dateCell };
    if (row.cells.length > maxCellCount || hasSplitAmount(row, statement.headers.length, columns)) {
      return { reason: 'extraColumns', value: description };
    }
    const amountCells = readAmountCells(row, mapping, parseMark);
    if (!Array.isArray(amountCells)) {
      return { ...amountCells, value: amountCells.value || description };
    }
    return { row, date, description, amountCells };
  };
}

/** Whether an undated CSV row is layout: a subheading, units under the header, or a closing total. */
function isLayoutRow({ lineNumber, cells }: TableRow, validRows: readonly ValidRow[]): boolean {
  const text = cells.join(' ');
  if (countMatches(cells, Boolean) === 1) return !/\d[.,/-]\d/.test(text);
  if (lineNumber < (validRows[0]?.row.lineNumber ?? 0)) return !/[\d٠-٩]/.test(text);
  return lineNumber > (validRows.at(-1)?.row.lineNumber ?? Infinity) && isTotalLabel(text);
}

/** Interprets every row under `mapping`. With `account`, only that account's rows are returned. */
export function parseRows(
  statement: Statement,
  mapping: StatementMapping,
  account?: string,
): ParsedStatement {
  const readRow = createRowReader(statement, mapping);
  const isSelected = (row: TableRow): boolean =>
    account === undefined || getCell(row, mapping.columns.account) === account;
  const validRows: ValidRow[] = [];
  const invalidRows: (Rejection & { row: TableRow })[] = [];
  for (const row of statement.rows) {
    const result = readRow(row);
    if ('reason' in result) invalidRows.push({ ...result, row });
    else validRows.push(result);
  }

  const mayBeLayout = (row: TableRow): boolean =>
    statement.format === 'csv' && !/\d/.test(getCell(row, mapping.columns.date));
  const rejectedRows = invalidRows
    .filter(({ row }) => isSelected(row) && !(mayBeLayout(row) && isLayoutRow(row, validRows)))
    .map(({ row, reason, value }) => ({ lineNumber: row.lineNumber, reason, value }));

  const signAmount = createAmountSigner(validRows.flatMap((row) => row.amountCells));
  const factor = mapping.invertsSigns ? -1 : 1;
  const transactions = validRows
    .filter(({ row }) => isSelected(row))
    .map(({ row, date, description, amountCells }) => ({
      lineNumber: row.lineNumber,
      date,
      amount: sumBy(amountCells, (cell) => factor * signAmount(cell)),
      description: description.slice(0, MAX_DESCRIPTION_LENGTH),
      category: getCell(row, mapping.columns.category),
    }));
  return { transactions, rejectedRows };
}
