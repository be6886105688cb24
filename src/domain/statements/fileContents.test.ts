import { createCsv } from '@test/fixtures/statements';
import { listFileCurrencies } from './fileContents';
import { readStatement } from './readStatement';

describe('listFileCurrencies', () => {
  it.each([
    ['no currency', createCsv('1/14/27,Rent,-5.00'), []],
    ['a code in the header', 'Date,Payee,Amount (SEK)\n1/14/27,Rent,-5.00', ['SEK']],
    ['a currency column', 'Date,Amount,Currency\n1/14/27,-5.00,TL', ['TRY']],
    ['a code in a later row', createCsv('1/14/27,A,€-5', '1/15/27,B,-6 PLN'), ['EUR', 'PLN']],
    ['a code in the credit column', 'Date,Debit,Credit\n1/14/27,5,\n1/15/27,,6 CZK', ['CZK']],
  ])('finds %s', (_name, content, expected) => {
    const statement = readStatement(new TextEncoder().encode(content));

    expect(listFileCurrencies(statement, undefined)).toEqual(expected);
  });
});
