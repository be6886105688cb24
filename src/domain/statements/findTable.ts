import { isAmountCell } from './amountCells';
import { isDateCell } from './dateCells';
import { scoreHeader } from './headerTerms';
import { countMatches, findBest } from './ranking';
import { countColumns, getCell, type Statement, type TableRow } from './statement';

/** The number of leading rows that are searched for the start of the table. */
const SEARCH_ROW_COUNT = 60;

const AMOUNT_ROLES = ['amount', 'debit', 'credit'] as const;

export type Table = Pick<Statement, 'headers' | 'rows'>;

/** Whether `cells` hold a date and, in another cell, an amount. */
export function isTransactionLike(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex(isDateCell);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isAmountCell(cell));
}

function hasValue({ cells }: TableRow): boolean {
  return cells.some((cell) => isAmountCell(cell) || isDateCell(cell));
}

function isHeaderRow(row: TableRow): boolean {
  if (hasValue(row)) return false;
  const dateIndex = row.cells.findIndex((cell) => scoreHeader(cell, 'date') > 0);
  const namesAmount = (cell: string, index: number): boolean =>
    index !== dateIndex && AMOUNT_ROLES.some((role) => scoreHeader(cell, role) > 0);
  return dateIndex >= 0 && row.cells.some(namesAmount);
}

function haveSameCells(left: TableRow, right: TableRow): boolean {
  return left.cells.every((cell, index) => cell === getCell(right, index));
}

/** A summary above the table can have headers too, so the one over the most transactions wins. */
function findHeaderRow(rows: readonly TableRow[]): TableRow | undefined {
  const headerRows = rows.filter(isHeaderRow);
  return findBest([...headerRows].reverse(), (headerRow) => {
    const nextHeaderRow = headerRows.find(
      (row) => row.lineNumber > headerRow.lineNumber && !haveSameCells(row, headerRow),
    );
    const endIndex = nextHeaderRow ? rows.indexOf(nextHeaderRow) : rows.length;
    const followingRows = rows.slice(rows.indexOf(headerRow), endIndex);
    return 1 + countMatches(followingRows, (row) => isTransactionLike(row.cells));
  });
}

/** Finds the table by its values, for a file with no header or with one in unknown words. */
function findUnlabeledTable(rows: readonly TableRow[], leadingRows: readonly TableRow[]): Table {
  const transactionRows = leadingRows.filter((row) => isTransactionLike(row.cells));
  const columnCount = countColumns({ headers: [], rows: transactionRows });
  const dateIndex = findBest(
    Array.from({ length: columnCount }, (_, index) => index),
    (index) => countMatches(transactionRows, (row) => isDateCell(getCell(row, index))),
  );
  const firstRow = transactionRows.find((row) => isDateCell(getCell(row, dateIndex)));
  if (!firstRow) return { headers: [], rows: [] };

  const isFullWidth = (row: TableRow): boolean =>
    row.cells.length === firstRow.cells.length && countMatches(row.cells, Boolean) > 2;
  // Rows with an invalid date can precede the first valid one, and must be reported.
  const titleRows = rows.slice(0, rows.indexOf(firstRow));
  const lastTitleRow = titleRows.filter((row) => !isFullWidth(row) || !hasValue(row)).at(-1);
  return {
    headers: lastTitleRow && isFullWidth(lastTitleRow) ? lastTitleRow.cells : [],
    rows: rows.slice(lastTitleRow ? rows.indexOf(lastTitleRow) + 1 : 0),
  };
}

/** Drops the text after the last row that has a date or an amount. */
function dropFooter(rows: readonly TableRow[]): TableRow[] {
  const tableRows = [...rows];
  const isFooter = (row: TableRow | undefined): boolean =>
    row !== undefined && countMatches(row.cells, Boolean) <= 2 && !hasValue(row);
  while (isFooter(tableRows.at(-1))) tableRows.pop();
  return tableRows;
}

/** Separates the header and the data from title rows, repeated headers and the footer. */
export function findTable(allRows: readonly TableRow[]): Table {
  const rows = dropFooter(allRows);
  const leadingRows = rows.slice(0, SEARCH_ROW_COUNT);
  const headerRow = findHeaderRow(leadingRows);
  if (!headerRow) return findUnlabeledTable(rows, leadingRows);
  return {
    headers: headerRow.cells,
    rows: rows.slice(rows.indexOf(headerRow) + 1).filter((row) => !haveSameCells(headerRow, row)),
  };
}
