const MAX_LINE_BYTE_COUNT = 75;
const FOLD = '\r\n ';

const encoder = new TextEncoder();

function foldLine(line: string): string {
  if (encoder.encode(line).length <= MAX_LINE_BYTE_COUNT) return line;
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterByteCount = encoder.encode(character).length;
    if (byteCount + characterByteCount > MAX_LINE_BYTE_COUNT) {
      foldedLine += FOLD;
      // The fold's space counts toward the new line.
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterByteCount;
  }
  return foldedLine;
}

/** Folds iCalendar text again by UTF-8 bytes, as RFC 5545 requires. ts-ics counts UTF-16 units. */
export function foldIcsLines(text: string): string {
  return text.replaceAll(FOLD, '').split('\r\n').map(foldLine).join('\r\n');
}
