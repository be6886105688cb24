import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';
import { isDateInAnyOrder } from './dateCells';
import { assertByteCount, assertLineCount, identifyFormat } from './fileFormat';
import { countMatches } from './ranking';
import { readCsv } from './readCsv';
import { readOfx } from './readOfx';
import { readQif } from './readQif';
import { createRefusal, listValues, MAX_ROW_COUNT, type Statement } from './statement';

/** Totals and balances that may follow a table of `MAX_ROW_COUNT` transactions. */
const MAX_UNDATED_ROW_COUNT = 20;

const READERS = { csv: readCsv, ofx: readOfx, qif: readQif };

function decodeText(bytes: Uint8Array): string {
  try {
    return legacyHookDecode(bytes, detect(bytes) ?? undefined);
  } catch {
    throw createRefusal('encoding');
  }
}

function exceedsRowLimit({ rows, columns }: Statement): boolean {
  if (rows.length <= MAX_ROW_COUNT) return false;
  if (rows.length > MAX_ROW_COUNT + MAX_UNDATED_ROW_COUNT) return true;
  return countMatches(listValues(rows, columns.date), isDateInAnyOrder) > MAX_ROW_COUNT;
}

/** Reads a CSV, OFX, QFX or QIF file by its content. Throws a `UserError` for any other file. */
export function readStatement(bytes: Uint8Array): Statement {
  assertByteCount(bytes.length);
  const format = identifyFormat(bytes);
  assertLineCount(bytes, format);
  const statement = READERS[format](decodeText(bytes).replace(/\r\n?/g, '\n'));
  if (statement.rows.length === 0) throw createRefusal('noTransactions');
  if (exceedsRowLimit(statement)) throw createRefusal('tooManyRows');
  return statement;
}
