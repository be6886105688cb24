import { findDecimalSeparator, parseAmountCell } from './amountCells';

describe('parseAmountCell', () => {
  it.each([
    ['1,234.56', '.', 123456],
    ['1.234,56', ',', 123456],
    ['1 234,5', ',', 123450],
    ["1'234.50", '.', 123450],
    ['1,23,456.00', '.', 12345600],
    ['-3.000', ',', -300000],
    ['.5', '.', 50],
    ['12,-', ',', 1200],
    ['$-49.25', '.', -4925],
    ['-$49.25', '.', -4925],
    ['+ £1,100.00', '.', 110000],
    ['−12,00 €', ',', -1200],
    ['($12.00)', '.', -1200],
    ['1.250,00-', ',', -125000],
    ['-75,50 TL', ',', -7550],
    ['-75,50TL', ',', -7550],
    ['AED 1,200.00', '.', 120000],
    ['AED1,200.00', '.', 120000],
    ['-2 960,15 PLN', ',', -296015],
    ['JPY1,200', '.', 120000],
    ['١٬٢٥٠٫٧٥ د.إ', '.', 125075],
    ['12.300000000000001', '.', 1230],
    ['-0.00', '.', 0],
  ])('reads %s with the separator %s as %d', (cell, separator, expected) => {
    expect(parseAmountCell(cell, separator)?.value).toBe(expected);
  });

  it.each([
    ['75,50 (B)', 'debit'],
    ['75,50 (A)', 'credit'],
    ['75,50 S', 'debit'],
    ['75,50CR', 'credit'],
    ['75,50 مدين', 'debit'],
  ])('reads the mark in %s as a %s', (cell, direction) => {
    expect(parseAmountCell(cell, ',')).toEqual({ value: 7550, direction });
  });

  it.each(['n/a', '12,50', '1.234', '1.2.3', '1e5', 'about 12', 'ATM 12', '12%', '1000000000.00'])(
    'refuses %s in a column with decimal points',
    (cell) => {
      expect(parseAmountCell(cell, '.')).toBeNull();
    },
  );
});

describe('findDecimalSeparator', () => {
  it.each([
    [['-3.000', '12,50'], ','],
    [['1,000', '12.50'], '.'],
    [['1.000.000'], ','],
    [['-3.000', '1.250'], null],
  ])('finds in %j the separator %s', (cells, expected) => {
    expect(findDecimalSeparator(cells)).toBe(expected);
  });
});
