import Papa from 'papaparse';
import { findTable, isTransactionLike } from './findTable';
import { guessColumns } from './guessColumns';
import { countMatches, findBest } from './ranking';
import { cleanCell, createRefusal, type Statement, type TableRow } from './statement';

const DELIMITERS = [',', ';', '\t', '|', '؛'];
const DELIMITER_SAMPLE_LENGTH = 12_000;

/** How a bank stops a spreadsheet from reformatting a value: `="0012"`, or `'-5.00`. */
const SPREADSHEET_ESCAPE = /^="(.*)"$|^'([-+]?\d.*)$/;

function splitRecords(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // Papa Parse takes a quote that follows a space as text, and would split `, "1,000.00"`.
  const compactText = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  // Without `newline`, its detection takes quadratic time on Hermes.
  return Papa.parse<string[]>(compactText, { delimiter, newline: '\n' });
}

function cleanCells(record: readonly string[]): string[] {
  return record.map((cell) => cleanCell(cell).replace(SPREADSHEET_ESCAPE, '$1$2'));
}

/** Papa Parse's own guess counts fields, which title rows and decimal commas mislead. */
function guessDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  const countTransactions = (delimiter: string): number =>
    countMatches(splitRecords(sample, delimiter).data.map(cleanCells), isTransactionLike);
  return (
    findBest(candidates, countTransactions) ??
    findBest(candidates, (delimiter) => sample.split(delimiter).length) ??
    ','
  );
}

function countLineBreaks(record: readonly string[]): number {
  return record.join('').split('\n').length - 1;
}

function readRows(text: string): TableRow[] {
  const { data: records, errors } = splitRecords(text, guessDelimiter(text));
  const misquotedIndexes = new Set(errors.map((error) => error.row));
  const rows: TableRow[] = [];
  let lineNumber = 1;
  records.forEach((record, index) => {
    const lineBreakCount = countLineBreaks(record);
    // An unclosed quote swallows the rows after it.
    if (lineBreakCount > 0 && misquotedIndexes.has(index)) {
      throw createRefusal('unclosedQuote', { lineNumber });
    }
    const cells = cleanCells(record);
    if (cells.some((cell) => /[^-=_*]/.test(cell))) rows.push({ lineNumber, cells });
    lineNumber += 1 + lineBreakCount;
  });
  return rows;
}

export function readCsv(text: string): Statement {
  const table = findTable(readRows(text));
  return { format: 'csv', ...table, columns: guessColumns(table) };
}
