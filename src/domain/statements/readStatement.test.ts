import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import fc from 'fast-check';
import { createCsv, createLongCsv, parseFile } from '@test/fixtures/statements';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { UserError } from '@/domain/userError';
import { listFileAccounts } from './fileContents';
import { readStatement } from './readStatement';
import { MAX_BYTE_COUNT } from './statement';

const SGML_STATEMENT = `OFXHEADER:100
DATA:OFXSGML

<OFX><BANKMSGSRSV1>
<STMTRS><CURDEF>EUR<BANKACCTFROM><ACCTID>111</BANKACCTFROM>
<STMTTRN><DTPOSTED>20270114230000[-8:PST]<TRNAMT>-12,50<NAME>Fuel &amp; Go<MEMO>
</STMTTRN>
<STMTTRN><DTPOSTED>20270115<TRNAMT>n/a<NAME>Broken</STMTTRN>
<LEDGERBAL><BALAMT>99,00</LEDGERBAL></STMTRS>
<STMTRS><BANKACCTFROM><ACCTID>222</BANKACCTFROM>
<STMTTRN><DTPOSTED>20270116<TRNAMT>40<NAME>AT&T<BANKACCTTO><ACCTID>333</BANKACCTTO></STMTTRN>
</STMTRS></BANKMSGSRSV1></OFX>`;

const QIF_STATEMENT = `!Type:Cat
NFood
DGroceries
^
!Account
NChecking
TBank
^
!Type:Bank
D1/14'27
T-1,250.00
PRent
LHousing
SHousing
$-1,000.00
^
T-3.00
^
!Account
NSavings
^
!Type:Bank
D1/15'27
T40
PInterest`;

const encodeUtf8 = (text) => new TextEncoder().encode(text);

describe('OFX', () => {
  it('reads the transactions of every account', () => {
    expect(parseFile(SGML_STATEMENT).transactions).toMatchObject([
      { date: '2027-01-14', amount: -1250, description: 'Fuel & Go' },
      { date: '2027-01-16', amount: 4000, description: 'AT&T' },
    ]);
  });

  it('rejects a record with its line', () => {
    expect(parseFile(SGML_STATEMENT).rejectedRows).toMatchObject([
      { lineNumber: 8, reason: 'invalidAmount' },
    ]);
  });

  it('names its own accounts but not the destination of a transfer', () => {
    expect(listFileAccounts(readStatement(encodeUtf8(SGML_STATEMENT)))).toEqual(['111', '222']);
  });

  it('reads the XML version', () => {
    const content = `<?xml version="1.0"?><?OFX OFXHEADER="200"?><OFX><STMTTRN>
      <DTPOSTED>20270114</DTPOSTED><TRNAMT>-12.500</TRNAMT><NAME><![CDATA[A<B]]></NAME><MEMO/>
      </STMTTRN></OFX>`;

    expect(parseFile(content, 'DE').transactions).toMatchObject([
      { amount: -1250, description: 'A<B' },
    ]);
  });
});

describe('QIF', () => {
  it('reads transactions, and no lists or splits', () => {
    expect(parseFile(QIF_STATEMENT).transactions).toMatchObject([
      { date: '2027-01-14', amount: -125000, description: 'Rent', category: 'Housing' },
      { date: '2027-01-15', amount: 4000, description: 'Interest' },
    ]);
  });

  it('rejects a record with its line', () => {
    expect(parseFile(QIF_STATEMENT).rejectedRows).toMatchObject([
      { lineNumber: 17, reason: 'missingDate' },
    ]);
  });

  it('names its accounts', () => {
    const accounts = listFileAccounts(readStatement(encodeUtf8(QIF_STATEMENT)));

    expect(accounts).toEqual(['Checking', 'Savings']);
  });
});

describe('encodings', () => {
  const encodeUtf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

  it.each([
    [
      'UTF-8 with a byte order mark',
      (text) => encodeUtf8(`\ufeff${text}`),
      'Date,Payee,Amount',
      'Café',
    ],
    ['UTF-16LE', encodeUtf16, 'التاريخ,البيان,المبلغ', 'متجر الحي'],
    ['UTF-16BE', (text) => encodeUtf16(text).swap16(), 'Tarih,Açıklama,Tutar', 'Şok İstanbul'],
    [
      'Windows-1252',
      createSinglebyteEncoder('windows-1252'),
      'Date,Libellé,Montant',
      'Café de la gare',
    ],
    [
      'Windows-1254',
      createSinglebyteEncoder('windows-1254'),
      'İşlem Tarihi,Açıklama,Tutar',
      'Maaş ödemesi',
    ],
    [
      'Windows-1256',
      createSinglebyteEncoder('windows-1256'),
      'التاريخ,البيان,المبلغ',
      'شراء من السوق',
    ],
  ])('decodes %s', (_name, encode, header, description) => {
    const bytes = encode(`${header}\r\n2027-01-14,${description},-5.00\r\n`);

    expect(parseFile(bytes).transactions).toMatchObject([{ description, amount: -500 }]);
  });
});

describe('refusals', () => {
  it.each([
    ['tooLarge', new Uint8Array(MAX_BYTE_COUNT + 1)],
    ['tooManyRows', createLongCsv(5001)],
    ['tooManyRows', createLongCsv(20_000)],
    ['pdf', '%PDF-1.7'],
    ['workbook', 'PK\x03\x04'],
    ['workbook', '<html><table></table></html>'],
    ['otherFile', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 0x0d)],
    ['otherFile', '{"transactions": []}'],
    ['noTransactions', ''],
    ['noTransactions', createCsv()],
    ['noTransactions', 'Dear customer,\nthank you.'],
    ['unclosedQuote', createCsv('1/14/27,"Rent,-5.00', '1/15/27,Fuel,-6.00')],
    ['truncated', '<OFX><STMTTRN><DTPOSTED>20270114<TRNAMT>-12'],
  ])('names the cause %s (case %#)', (cause, content) => {
    expect(() => parseFile(content)).toThrow(`statementImport:refusals.${cause}`);
  });

  it('accepts 5,000 rows between a title and a total', () => {
    const content = `My bank\n${createLongCsv(5000)}\nTotal,,-1.00`;

    expect(parseFile(content).transactions).toHaveLength(5000);
  });

  it('reads or refuses any bytes, and never fails otherwise', () => {
    const fragments = fc.constantFrom(',', ';', '"', '\n', '1/2/27', '-5', 'Date', 'Amount', 'é');
    const text = fc.array(fragments, { maxLength: 40 }).map((parts) => parts.join(''));
    fc.assert(
      fc.property(fc.oneof(text, fc.uint8Array()), (content) => {
        try {
          return Array.isArray(parseFile(content).transactions);
        } catch (error) {
          return error instanceof UserError;
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
