import { cleanCell, type Statement } from './statement';

const FIELDS = [
  'date',
  'amount',
  'payee',
  'description',
  'category',
  'status',
  'account',
  'currency',
] as const;

export type RecordField = (typeof FIELDS)[number];

/** A transaction of a format that names its fields. */
export type StatementRecord = { lineNumber: number } & Partial<Record<RecordField, string>>;

/** Lays records out as a table, so that every format takes the same path as CSV. */
export function createRecordStatement(
  format: Statement['format'],
  records: readonly StatementRecord[],
): Statement {
  return {
    format,
    headers: [...FIELDS],
    rows: records.map((record) => ({
      lineNumber: record.lineNumber,
      cells: FIELDS.map((field) => cleanCell(record[field] ?? '')),
    })),
    columns: Object.fromEntries(FIELDS.map((field, index) => [field, index])),
  };
}
