import { isAmountCell, isBlankAmount } from './amountCells';
import { isDateCell } from './dateCells';
import type { Table } from './findTable';
import { scoreHeader, type NamedRole } from './headerTerms';
import { findBest, getMatchRatio } from './ranking';
import { countColumns, getCell, MAX_COLUMN_COUNT } from './statement';

const SAMPLE_ROW_COUNT = 100;

/** A column keeps its kind although some of its cells are invalid. */
export const MIN_KIND_RATIO = 0.5;

export interface ColumnProfile {
  index: number;
  header: string;
  /** One cell per sampled row. */
  cells: string[];
  /** The cells that are not blank. */
  values: string[];
  kind: 'blank' | 'date' | 'number' | 'text';
}

function getKind(values: readonly string[]): ColumnProfile['kind'] {
  if (values.length === 0) return 'blank';
  if (getMatchRatio(values, isDateCell) >= MIN_KIND_RATIO) return 'date';
  return getMatchRatio(values, isAmountCell) >= MIN_KIND_RATIO ? 'number' : 'text';
}

export function profileColumns(table: Table): ColumnProfile[] {
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const length = Math.min(MAX_COLUMN_COUNT, countColumns(table));
  return Array.from({ length }, (_, index) => {
    const cells = sampleRows.map((row) => getCell(row, index));
    const values = cells.filter((cell) => !isBlankAmount(cell));
    return { index, header: table.headers[index] ?? '', cells, values, kind: getKind(values) };
  });
}

export function findNamedColumn(
  columns: readonly ColumnProfile[],
  role: NamedRole,
): ColumnProfile | undefined {
  return findBest(columns, ({ header }) => scoreHeader(header, role));
}
