import { z } from 'zod';
import type { IsoDate } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import { UserError } from '@/domain/userError';

export const MAX_ROW_COUNT = 5000;
export const MAX_COLUMN_COUNT = 100;
export const MAX_BYTE_COUNT = 5 * 1024 * 1024;

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const COLUMN_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'direction',
  'payee',
  'description',
  'category',
  'status',
  'account',
  'currency',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const statementMappingSchema = z.object({
  /** The zero-based index of each role's column. */
  columns: z.partialRecord(z.enum(COLUMN_ROLES), z.number().int().min(0)),
  dateOrder: z.enum(DATE_ORDERS),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS),
  /** For card exports that list purchases as positive amounts. */
  invertsSigns: z.boolean(),
});

export type StatementMapping = z.infer<typeof statementMappingSchema>;
export type ColumnIndexes = StatementMapping['columns'];

export interface TableRow {
  /** The one-based line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
}

/** A file of any format as a table of text, before dates and amounts are interpreted. */
export interface Statement {
  format: 'csv' | 'ofx' | 'qif';
  /** Empty when the file has no header row. */
  headers: string[];
  rows: TableRow[];
  /** Fixed by the format, or guessed for CSV. */
  columns: ColumnIndexes;
}

export interface StatementTransaction {
  lineNumber: number;
  date: IsoDate;
  /** Negative for a debit. */
  amount: MinorUnits;
  description: string;
  category: string;
}

export type RejectionReason =
  | 'missingDate'
  | 'invalidDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'unknownDirection'
  | 'extraColumns'
  | 'pending'
  | 'canceled'
  | 'balance';

export interface RejectedRow {
  lineNumber: number;
  reason: RejectionReason;
  /** The text that caused the rejection, or that identifies the row. */
  value: string;
}

export interface ParsedStatement {
  transactions: StatementTransaction[];
  rejectedRows: RejectedRow[];
}

type RefusalCause =
  | 'tooLarge'
  | 'tooManyRows'
  | 'pdf'
  | 'workbook'
  | 'otherFile'
  | 'encoding'
  | 'noTransactions'
  | 'unclosedQuote'
  | 'truncated';

/** The refusal of a whole file. Its message names the cause and the remedy. */
export function createRefusal(cause: RefusalCause, values?: { lineNumber: number }): UserError {
  return new UserError(`statementImport:refusals.${cause}`, values);
}

export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** Returns the non-blank cells of a column. */
export function listValues(rows: readonly TableRow[], columnIndex: number | undefined): string[] {
  return rows.map((row) => getCell(row, columnIndex)).filter((cell) => cell !== '');
}

export function countColumns({ headers, rows }: Pick<Statement, 'headers' | 'rows'>): number {
  return rows.reduce((count, row) => Math.max(count, row.cells.length), headers.length);
}

/** Collapses whitespace, and removes control characters and direction marks. */
export function cleanCell(text: string): string {
  return text
    .replace(
      /[\u0000-\u0008\u000e-\u001f\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g,
      '',
    )
    .replace(/\s+/g, ' ')
    .trim();
}
