import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';
import { isDateInAnyOrder } from './dateCells';
import { countMatches } from './ranking';
import { readCsv } from './readCsv';
import { readOfx } from './readOfx';
import { readQif } from './readQif';
import {
  createRefusal,
  listValues,
  MAX_BYTE_COUNT,
  MAX_ROW_COUNT,
  type Statement,
} from './statement';

const SIGNATURE_LENGTH = 1024;
const MAX_CONTROL_BYTE_RATIO = 0.02;

/** Totals and balances that may follow a table of `MAX_ROW_COUNT` transactions. */
const MAX_UNDATED_ROW_COUNT = 20;

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) throw createRefusal('tooLarge');
}

/** Refuses by the first bytes, before the slower work of decoding. */
function assertTextFile(bytes: Uint8Array): void {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (start.startsWith('%PDF')) throw createRefusal('pdf');
  if (/^(PK\x03\x04|\xd0\xcf\x11\xe0)/.test(start)) throw createRefusal('workbook');
  const isUtf16 = /^(\xff\xfe|\xfe\xff)/.test(start);
  const controlByteCount = start.match(/[\x00-\x08\x0e-\x19]/g)?.length ?? 0;
  if (!isUtf16 && controlByteCount > start.length * MAX_CONTROL_BYTE_RATIO) {
    throw createRefusal('otherFile');
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return legacyHookDecode(bytes, detect(bytes) ?? undefined);
  } catch {
    throw createRefusal('encoding');
  }
}

function readText(text: string): Statement {
  const start = text.slice(0, SIGNATURE_LENGTH).trimStart();
  if (/^OFXHEADER|<\??OFX[\s>]/i.test(start)) return readOfx(text);
  if (/^!(type|account|option)|^D\d.*\n(.+\n)+\^/i.test(start)) return readQif(text);
  // Some banks name an HTML table `.xls`.
  if (/^<[^]*(<html|<table|<workbook)/i.test(start)) throw createRefusal('workbook');
  if (/^(<[?!\w]|[{[]\s*["{])/.test(start)) throw createRefusal('otherFile');
  return readCsv(text);
}

function exceedsRowLimit({ rows, columns }: Statement): boolean {
  if (rows.length <= MAX_ROW_COUNT) return false;
  if (rows.length > MAX_ROW_COUNT + MAX_UNDATED_ROW_COUNT) return true;
  return countMatches(listValues(rows, columns.date), isDateInAnyOrder) > MAX_ROW_COUNT;
}

/** Reads a CSV, OFX, QFX or QIF file by its content. Throws a `UserError` for any other file. */
export function readStatement(bytes: Uint8Array): Statement {
  assertByteCount(bytes.length);
  assertTextFile(bytes);
  const statement = readText(decodeText(bytes).replace(/\r\n?/g, '\n'));
  if (statement.rows.length === 0) throw createRefusal('noTransactions');
  if (exceedsRowLimit(statement)) throw createRefusal('tooManyRows');
  return statement;
}
