import { createCsv, parseFile } from '@test/fixtures/statements';

const EXPECTED = [
  { date: '2027-01-14', amount: -125000, description: 'Rent' },
  { date: '2027-01-15', amount: 7550, description: 'Refund' },
];

function listAmounts(content, region) {
  return parseFile(content, region).transactions.map(({ amount }) => amount);
}

describe('CSV layouts', () => {
  it.each(
    Object.entries({
      commas: 'Date,Description,Amount\n1/14/27,Rent,"-1,250.00"\n1/15/27,Refund,75.50',
      'tabs and CR line ends':
        'Date\tAmount\tPayee\r2027-01-14\t-1250\tRent\r2027-01-15\t75.5\tRefund',
      'spaces after commas':
        'Date, Payee, Amount\n1/14/27, Rent, "(1,250.00)"\n1/15/27, Refund, 75.5',
      'title rows and a footer':
        'Bank;;\nDatum:;20.01.2027;123\n\nBuchungstag;Text;Betrag\n14.01.27;Rent;-1.250\n;;\n15.01.27;Refund;75,5\n;Summe;-1.174,50\nSeite 1',
      'a summary table above':
        'Statement date,Amount due\n1/20/27,35.00\nDate,Payee,Amount\n1/14/27,Rent,-1250\n1/15/27,Refund,75.5',
      'a long title that resembles a header':
        'Umsatzanzeige;Datum absteigend\nBank;B\nKonto;K\nKunde;N\nBuchung;Text;Betrag\n14.01.27;Rent;-1250\n15.01.27;Refund;75,5',
      'a credit column beside an unknown header':
        'Date,Payee,Uit,Credit\n1/14/27,Rent,1250.00,\n1/15/27,Refund,,75.50',
      'a repeated header':
        'Date,Payee,Amount\n1/14/27,Rent,-1250\nDate,Payee,Amount\n1/15/27,Refund,75.5',
      'French debit and credit':
        'Date;Libellé;Débit euros;Crédit euros\n14/01/2027;Rent;-1 250,00;\n15/01/2027;Refund;;75,50',
      'Spanish value date first':
        'F. Valor;F. Operación;Concepto;Importe;Saldo\n16/01/2027;14/01/2027;Rent;-1.250,00;10,00\n17/01/2027;15/01/2027;Refund;75,50;85,50',
      'Spanish cargo and abono letters':
        'Fecha;Concepto;Importe;Tipo\n14/01/2027;Rent;1.250,00;C\n15/01/2027;Refund;75,50;A',
      'Turkish debit and credit':
        'İşlem Tarihi;Açıklama;Borç;Alacak\n14.01.2027;Rent;1.250,00;0,00\n15.01.2027;Refund;0,00;75,50',
      'a Turkish direction column':
        'Tarih;Açıklama;İşlem Tutarı;Borç/Alacak\n14.01.2027;Rent;1.250,00;B\n15.01.2027;Refund;75,50;A',
      'Turkish marks in the amount':
        'Tarih;Açıklama;Tutar\n14.01.2027;Rent;1.250,00-\n15.01.2027;Refund;75,50 (A)',
      'Arabic headers and digits':
        'التاريخ,البيان,مدين,دائن,الرصيد\n١٤/٠١/٢٠٢٧,Rent,١٬٢٥٠٫٠٠,,١٠\n١٥/٠١/٢٠٢٧,Refund,,٧٥٫٥٠,٨٥٫٥٠',
      'only credits marked':
        'Date,Details,Amount\n14-Jan-27,Rent,1250.00\n15-Jan-27,Refund,75.50 CR',
      'negative credits': 'Date,Payee,Debit,Credit\n1/14/27,Rent,1250,\n1/15/27,Refund,,-75.50',
      'a currency that the app lacks':
        'Data;Opis;Kwota\n2027-01-14;Rent;-1 250,00 PLN\n2027-01-15;Refund;75,50 PLN',
      'a counterparty status beside the name':
        'Date,Name,Amount,Counterparty Status\n1/14/27,Rent,-1250,Verified\n1/15/27,Refund,75.5,Unverified',
      'the description under Reason':
        'Date,Amount,Reason,Posting Text\n1/14/27,-1250,Rent,Standing order\n1/15/27,75.5,Refund,Bank transfer',
      'a foreign amount first':
        'Date,Payee,Original amount,Amount\n1/14/27,Rent,-9.00,-1250\n1/15/27,Refund,3.00,75.5',
      'headers in another language':
        'Dag,Omschrijving,Bedrag\n14-01-2027,Rent,"-1250,00"\n15-01-2027,Refund,"75,50"',
      'no header and a reference number': '1/14/27,1041,Rent,-1250.00\n1/15/27,1042,Refund,75.50',
      'no header and the balance first': '1/14/27,Rent,10.00,-1250.00\n1/15/27,Refund,85.50,75.50',
      'no header and credits before debits':
        '1/14/27,Rent,,1250.00,10.00\n1/15/27,Refund,75.50,,85.50',
    }),
  )('reads %s', (_name, content) => {
    expect(parseFile(content)).toMatchObject({ transactions: EXPECTED, rejectedRows: [] });
  });

  it('reads -3.000 in a German file as three thousand', () => {
    expect(listAmounts('Datum;Text;Betrag\n14.01.2027;Miete;-3.000', 'DE')).toEqual([-300000]);
  });

  it('reads dates with points day first below a pending row', () => {
    const content = 'Buchungstag;Text;Betrag\noffen;Shop;-5,00\n06.10.2026;Miete;-900,00';

    expect(parseFile(content, 'US').transactions).toMatchObject([{ date: '2026-10-06' }]);
  });

  it('takes the decimal separator from the balance when the amounts do not tell', () => {
    const content = 'Datum;Text;Betrag;Saldo\n14.01.2027;Miete;-3.000;12,50';

    expect(listAmounts(content, 'US')).toEqual([-300000]);
  });

  it('keeps the signs of the file beside a type column', () => {
    const content = 'Date,Type,Amount\n1/14/27,DEBIT,-5.00\n1/15/27,CREDIT,-2.00';

    expect(listAmounts(content)).toEqual([-500, -200]);
  });

  it('reads a negative debit among positive ones as a reversal', () => {
    const content = 'Date,Payee,Debit,Credit\n1/13/27,A,5,\n1/14/27,B,6,\n1/15/27,B,-6,';

    expect(listAmounts(content)).toEqual([-500, -600, 600]);
  });

  it('joins the payee and the purpose', () => {
    const content =
      'Datum;Empfänger;Verwendungszweck;Betrag\n14.01.2027;Stadtwerke;"Strom\nJanuar";-80';

    expect(parseFile(content).transactions[0].description).toBe('Stadtwerke · Strom Januar');
  });

  it.each(['TOTAL', 'New Balance', 'Balance transfer fee'])('keeps a purchase named %s', (name) => {
    expect(listAmounts(createCsv(`1/14/27,${name},-5.00`))).toEqual([-500]);
  });
});

describe('rejected CSV rows', () => {
  it.each([
    ['2/30/27,Shop,-1.00', 'invalidDate'],
    [',Shop,-1.00', 'missingDate'],
    ['1/15/27,Shop,n/a', 'invalidAmount'],
    ['1/15/27,Shop,', 'missingAmount'],
    ['1/15/27,Shop,-1,250.00', 'extraColumns'],
    ['Pending,Shop,-1.00', 'pending'],
    ['1/15/27,Ending balance as of 1/15/27,90.00', 'balance'],
  ])('rejects "%s" as %s', (row, reason) => {
    const { transactions, rejectedRows } = parseFile(
      createCsv('1/14/27,Rent,-5.00', row, '1/16/27,Fuel,-6.00'),
    );

    expect(transactions).toHaveLength(2);
    expect(rejectedRows).toMatchObject([{ lineNumber: 3, reason }]);
  });

  it('counts blank lines and line breaks inside cells in the line number', () => {
    const content = createCsv('1/14/27,"Two\r\nlines",-5.00', '', '1/15/27,Shop,n/a');

    expect(parseFile(content).rejectedRows).toMatchObject([{ lineNumber: 5 }]);
  });

  it('names the invalid amount rather than the type beside it', () => {
    const content = 'Datum;Umsatztyp;Betrag\n14.01.2027;Eingang;12ab';

    expect(parseFile(content).rejectedRows).toMatchObject([{ value: '12ab' }]);
  });

  it('rejects rows by their status column', () => {
    const content =
      'Date,Amount,State\n1/14/27,-5,PENDING\n1/15/27,-6,DECLINED\n1/16/27,-7,COMPLETED';

    expect(parseFile(content).rejectedRows).toMatchObject([
      { reason: 'pending' },
      { reason: 'canceled' },
    ]);
  });

  it('rejects an unsigned amount whose direction is unknown', () => {
    const content = 'Date,Amount,Type\n1/14/27,5,Debit\n1/15/27,6,Credit\n1/16/27,7,Other';

    expect(parseFile(content).rejectedRows).toMatchObject([{ reason: 'unknownDirection' }]);
  });

  it('rejects decimal commas that split every amount in two', () => {
    const content = createCsv('1/14/27,Rent,-12,50', '1/15/27,Fuel,-40,10');

    expect(parseFile(content).transactions).toEqual([]);
  });

  it('reports an invalid first row of a file without a header', () => {
    const content = '2/30/27,Shop,-1.00\n1/15/27,Fuel,-6.00';

    expect(parseFile(content).rejectedRows).toMatchObject([{ lineNumber: 1 }]);
  });
});
