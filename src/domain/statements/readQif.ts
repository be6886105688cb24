import { createRecordStatement, type RecordField, type StatementRecord } from './recordStatement';
import type { Statement } from './statement';

const FIELDS_BY_CODE: Record<string, RecordField | undefined> = {
  D: 'date',
  T: 'amount',
  U: 'amount',
  P: 'payee',
  M: 'description',
  L: 'category',
};

/** Sections that hold something other than an account's transactions. */
const LIST_SECTION = /^!type:\s*(cat|class|tag|memorized|invst|security|prices|invitem|template)/i;

/**
 * Reads QIF: one field per line, named by its first character, and `^` after each record. Dates and
 * amounts stay text, which the published parsers do not allow: they read `1,010.00` as 1.
 */
export function readQif(text: string): Statement {
  const records: StatementRecord[] = [];
  let section: 'account' | 'transactions' | 'list' = 'transactions';
  let account = '';
  let record: StatementRecord | undefined;

  for (const [index, rawLine] of text.split('\n').entries()) {
    const line = rawLine.trim();
    const code = line.charAt(0).toUpperCase();
    const field = FIELDS_BY_CODE[code];
    if (code === '^' || code === '!') record = undefined;

    if (/^!account/i.test(line)) section = 'account';
    else if (/^!type/i.test(line)) section = LIST_SECTION.test(line) ? 'list' : 'transactions';
    else if (section === 'account' && code === 'N') account = line.slice(1);
    else if (section === 'transactions' && field) {
      // A second date means that the previous record lacks its terminator.
      if (!record || (field === 'date' && record.date !== undefined)) {
        record = { lineNumber: index + 1, account };
        records.push(record);
      }
      record[field] ??= line.slice(1);
    }
  }
  return createRecordStatement('qif', records);
}
