import { Parser } from 'htmlparser2';
import { createRecordStatement, type RecordField, type StatementRecord } from './recordStatement';
import { createRefusal, type Statement } from './statement';

const TRANSACTION_FIELDS = new Map<string, RecordField>([
  ['dtposted', 'date'],
  ['trnamt', 'amount'],
  ['name', 'payee'],
  ['memo', 'description'],
  ['trntype', 'status'],
]);

/**
 * Reads OFX and QFX, versions 1 (SGML) and 2 (XML). A value is the text between its tag and the next
 * tag, which holds whether or not the file closes its elements.
 */
export function readOfx(text: string): Statement {
  const records: StatementRecord[] = [];
  const source = { account: '', currency: '' };
  let record: StatementRecord | undefined;
  let openTag = '';
  let lineNumber = 1;
  let countedIndex = 0;

  function startRecord(): void {
    lineNumber += text.slice(countedIndex, parser.startIndex).split('\n').length - 1;
    countedIndex = parser.startIndex;
    record = { lineNumber, ...source };
    records.push(record);
  }

  const parser: Parser = new Parser(
    {
      onopentag(name) {
        openTag = name;
        if (name === 'stmttrn') startRecord();
      },
      ontext(value) {
        const field = TRANSACTION_FIELDS.get(openTag);
        if (record && field) record[field] = (record[field] ?? '') + value;
        if (record || value.trim() === '') return;
        if (openTag === 'acctid') source.account = value;
        if (openTag === 'curdef') source.currency = value;
      },
      onclosetag(name) {
        openTag = '';
        if (name === 'stmttrn') record = undefined;
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  parser.write(text);
  if (record) throw createRefusal('truncated');
  return createRecordStatement('ofx', records);
}
