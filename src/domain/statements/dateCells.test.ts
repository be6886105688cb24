import { guessDateOrder, parseDateCell } from './dateCells';

describe('parseDateCell', () => {
  it.each([
    ['2027-03-04', 'DMY'],
    ['2027/3/4', 'DMY'],
    ['04.03.27', 'DMY'],
    ['3/4/2027', 'MDY'],
    ["3/ 4'27", 'MDY'],
    ['04 03 2027', 'DMY'],
    ['20270304', 'MDY'],
    ['04032027', 'DMY'],
    ['040327', 'DMY'],
    ['20270304120000[-5:EST]', 'DMY'],
    ['2027-03-04T23:30:00-08:00', 'DMY'],
    ['04/03/2027-14:05:09', 'DMY'],
    ['3/4/2027 11:59 PM', 'MDY'],
    ['04-Mar-27', 'MDY'],
    ['04MAR2027', 'MDY'],
    ['Thursday, March 4th, 2027', 'DMY'],
    ['4. Mrz. 2027', 'DMY'],
    ['jeu. 4 mars 2027', 'DMY'],
    ['4 de marzo de 2027', 'DMY'],
    ['4 Mart 2027 Perşembe', 'DMY'],
    ['04.03.2027 Perşembe', 'DMY'],
    ['٤ مارس ٢٠٢٧', 'DMY'],
    ['4 آذار 2027', 'DMY'],
    ['٠٤/٠٣/٢٠٢٧', 'DMY'],
    ['46450', 'DMY'],
  ])('reads %s in the order %s as March 4, 2027', (cell, order) => {
    expect(parseDateCell(cell, order)).toBe('2027-03-04');
  });

  it.each(['', 'Pending', '31/02/2027', '04/03', '04/03/202', '1.250.00', '1/2/345'])(
    'refuses "%s"',
    (cell) => {
      expect(parseDateCell(cell, 'DMY')).toBeNull();
    },
  );
});

describe('guessDateOrder', () => {
  it('lets one row decide for the whole column', () => {
    const guess = guessDateOrder(['01/02/2027', '29/12/2026'], 'MDY');

    expect(guess).toEqual({ dateOrder: 'DMY', isAmbiguous: false });
  });

  it.each(['DMY', 'MDY'])('falls back on %s when both orders fit', (dateOrder) => {
    expect(guessDateOrder(['01/02/2027'], dateOrder)).toEqual({ dateOrder, isAmbiguous: true });
  });

  it('reads dates with points day first in every region', () => {
    expect(guessDateOrder(['01.02.2027'], 'MDY').dateOrder).toBe('DMY');
  });

  it('finds a leading two-digit year', () => {
    expect(guessDateOrder(['27-01-05', '27-01-09', '27-02-11'], 'DMY').dateOrder).toBe('YMD');
  });

  it('does not take the day for the year to accept an invalid date', () => {
    expect(guessDateOrder(['15/01/27', '31/02/27'], 'DMY').dateOrder).toBe('DMY');
  });
});
