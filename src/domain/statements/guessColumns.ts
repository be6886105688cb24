import { parseAmountCell } from './amountCells';
import {
  findNamedColumn,
  MIN_KIND_RATIO,
  profileColumns,
  type ColumnProfile,
} from './columnProfile';
import { isDateInAnyOrder } from './dateCells';
import type { Table } from './findTable';
import { guessAmountColumns } from './guessAmountColumns';
import { findBest, getMatchRatio } from './ranking';
import { parseDirection, parseUnsettledStatus } from './rowTerms';
import type { ColumnIndexes } from './statement';
import { matchAnywhere, toWords } from './terms';

/** A status such as `C` for cleared, or a one-letter name, is not a debit or credit mark. */
const NON_DIRECTION_HEADER = matchAnywhere('descri|payee|status|statut|estado|durum|cleared|^card');

function findDateColumn(columns: readonly ColumnProfile[]): ColumnProfile | undefined {
  const dateColumns = columns.filter(({ kind }) => kind === 'date');
  const possibleColumns = columns.filter(
    ({ cells }) => getMatchRatio(cells, isDateInAnyOrder) >= MIN_KIND_RATIO,
  );
  return (
    findNamedColumn(possibleColumns, 'date') ??
    findNamedColumn(dateColumns, 'date') ??
    findBest(dateColumns, ({ values }) => values.length) ??
    findNamedColumn(columns, 'date')
  );
}

function isNegative(cell: string): boolean {
  return ((parseAmountCell(cell, '.') ?? parseAmountCell(cell, ','))?.value ?? 0) < 0;
}

/** A column of debit and credit marks counts only when the amounts do not carry that sign. */
function findDirectionColumn(
  columns: readonly ColumnProfile[],
  amountColumn: ColumnProfile | undefined,
): ColumnProfile | undefined {
  if (!amountColumn) return undefined;
  const hasNegativeAmounts = amountColumn.values.some(isNegative);
  return findBest(columns, ({ header, cells }) => {
    if (NON_DIRECTION_HEADER.test(toWords(header))) return 0;
    const marks = cells.filter(Boolean);
    const markRatio = getMatchRatio(marks, (cell) => parseDirection(cell) !== null);
    if (markRatio < MIN_KIND_RATIO) return 0;
    if (!hasNegativeAmounts) return markRatio;
    const debits = amountColumn.cells.filter(
      (_, row) => parseDirection(cells[row] ?? '') === 'debit',
    );
    const hasBothMarks = debits.length < marks.length;
    const hasUnsignedDebits = getMatchRatio(debits, (cell) => !isNegative(cell)) > MIN_KIND_RATIO;
    return markRatio === 1 && hasBothMarks && hasUnsignedDebits ? markRatio : 0;
  });
}

/** Descriptions are long and vary from row to row. */
function measureText({ values }: ColumnProfile): number {
  return [...new Set(values)].join('').replace(/[\d\s]/g, '').length;
}

/** Of two columns with equally good headers, one that only repeats the account's name comes last. */
function sortVaryingFirst(columns: readonly ColumnProfile[]): ColumnProfile[] {
  const isConstant = ({ values }: ColumnProfile): boolean => new Set(values).size === 1;
  return [...columns.filter((column) => !isConstant(column)), ...columns.filter(isConstant)];
}

/** Assigns roles by header where the values agree with it, and otherwise by the values alone. */
export function guessColumns(table: Table): ColumnIndexes {
  const allColumns = profileColumns(table);
  const indexes: ColumnIndexes = { date: findDateColumn(allColumns)?.index };
  const listFreeColumns = (): ColumnProfile[] =>
    allColumns.filter(({ index }) => !Object.values(indexes).includes(index));
  const listTextColumns = (): ColumnProfile[] =>
    listFreeColumns().filter(({ kind }) => kind === 'text');

  Object.assign(indexes, guessAmountColumns(listFreeColumns()));
  const amountColumn = allColumns.find(({ index }) => index === indexes.amount);
  indexes.direction = findDirectionColumn(listFreeColumns(), amountColumn)?.index;
  for (const role of ['status', 'account', 'currency'] as const) {
    indexes[role] = findNamedColumn(listFreeColumns(), role)?.index;
  }
  const isWorded = ({ values }: ColumnProfile): boolean =>
    getMatchRatio(values, (cell) => parseDirection(cell) !== null) < MIN_KIND_RATIO;
  for (const role of ['category', 'payee', 'description'] as const) {
    const columns = listTextColumns().filter(isWorded);
    indexes[role] = findNamedColumn(sortVaryingFirst(columns), role)?.index;
  }
  if (indexes.payee === undefined && indexes.description === undefined) {
    const column =
      findNamedColumn(listFreeColumns(), 'description') ?? findBest(listTextColumns(), measureText);
    indexes.description = column?.index;
  }
  indexes.status ??= listTextColumns().find(({ values }) =>
    values.some((cell) => parseUnsettledStatus(cell) === 'pending'),
  )?.index;
  return indexes;
}
