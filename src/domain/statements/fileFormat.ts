import { createRefusal, MAX_BYTE_COUNT, MAX_ROW_COUNT, type Statement } from './statement';

const SIGNATURE_LENGTH = 1024;
const MAX_CONTROL_BYTE_RATIO = 0.02;

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const QUOTE = 0x22;

/** More lines than a file within the row limit can have, with its titles and spacing rows. */
const MAX_LINE_COUNTS = {
  csv: 2.1 * MAX_ROW_COUNT,
  qif: 15 * MAX_ROW_COUNT,
  ofx: 25 * MAX_ROW_COUNT,
};

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) throw createRefusal('tooLarge');
}

/** Tells the format by the first bytes, since banks give their files arbitrary extensions. */
export function identifyFormat(bytes: Uint8Array): Statement['format'] {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (signature.startsWith('%PDF')) throw createRefusal('pdf');
  if (/^(PK\x03\x04|\xd0\xcf\x11\xe0)/.test(signature)) throw createRefusal('workbook');
  const hasWideCharacters = /^(\xff\xfe|\xfe\xff)/.test(signature);
  const controlByteCount = signature.match(/[\x00-\x08\x0e-\x19]/g)?.length ?? 0;
  if (!hasWideCharacters && controlByteCount > signature.length * MAX_CONTROL_BYTE_RATIO) {
    throw createRefusal('otherFile');
  }

  const start = signature.replace(/[^ -~\r\n]/g, '').trimStart();
  if (/^OFXHEADER|<\??OFX[\s>]/i.test(start)) return 'ofx';
  if (/^!(type|account|option)|^D\d[^]*[\r\n]\^/i.test(start)) return 'qif';
  // Some banks name an HTML table `.xls`.
  if (/^<[^]*(html|table|workbook)/i.test(start)) throw createRefusal('workbook');
  if (/^(<[?!\w]|[{[]\s*["{])/.test(start)) throw createRefusal('otherFile');
  return 'csv';
}

/** Refuses a file that is far too long at once. Decoding it first would take seconds on a phone. */
export function assertLineCount(bytes: Uint8Array, format: Statement['format']): void {
  let lineCount = 0;
  let isQuoted = false;
  let hasText = false;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index] ?? 0;
    if (byte === QUOTE && format === 'csv') isQuoted = !isQuoted;
    if (byte > SPACE) hasText = true;
    else if ((byte === LINE_FEED || byte === CARRIAGE_RETURN) && hasText && !isQuoted) {
      hasText = false;
      lineCount += 1;
      if (lineCount > MAX_LINE_COUNTS[format]) throw createRefusal('tooManyRows');
    }
  }
}
