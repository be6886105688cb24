import { createEntrySchema, NO_DESTINATION, type EntryFormValues } from './entryForm';
import { createRecurringSchema, type RecurringFormValues } from './recurringForm';

const PARTIES = [
  { id: 'checking', currency: 'USD', isDemo: false },
  { id: 'savings', currency: 'USD', isDemo: false },
  { id: 'euro', currency: 'EUR', isDemo: false },
  { id: 'sample', currency: 'USD', isDemo: true },
] as const;

const TRANSFER: EntryFormValues = {
  kind: 'transfer',
  amount: '100',
  accountId: 'checking',
  categoryId: null,
  destinationId: 'savings',
  toAmount: '',
  note: ' Rent ',
  date: '2027-01-12',
};

describe('createEntrySchema', () => {
  const schema = createEntrySchema('US', PARTIES);

  it.each([
    [{ amount: '0' }, 'amount'],
    [{ destinationId: NO_DESTINATION }, 'destinationId'],
    [{ destinationId: 'checking' }, 'destinationId'],
    [{ destinationId: 'sample' }, 'destinationId'],
    [{ destinationId: 'euro' }, 'toAmount'],
  ])('refuses %j at the field %s', (changes, field) => {
    expect(schema.safeParse({ ...TRANSFER, ...changes }).error?.issues[0]?.path).toEqual([field]);
  });

  it('keeps both amounts of a transfer between currencies', () => {
    const entry = schema.parse({ ...TRANSFER, destinationId: 'euro', toAmount: '92,50' });

    expect(entry).toMatchObject({ amount: 100_00, toAmount: 92_50 });
  });

  it('ignores the hidden received amount of a transfer in one currency', () => {
    expect(schema.parse({ ...TRANSFER, toAmount: 'abc' }).toAmount).toBeNull();
  });
});

describe('createRecurringSchema', () => {
  const schema = createRecurringSchema('US', PARTIES);
  const values: RecurringFormValues = {
    ...TRANSFER,
    frequency: 'custom',
    dayCount: '10',
    endDate: null,
  };

  it('reads a custom interval', () => {
    expect(schema.parse(values)).toMatchObject({
      note: 'Rent',
      intervalUnit: 'day',
      intervalCount: 10,
      nextDate: '2027-01-12',
    });
  });

  it.each([
    [{ dayCount: '0' }, 'dayCount'],
    [{ dayCount: '366' }, 'dayCount'],
    [{ note: ' ' }, 'note'],
    [{ amount: '' }, 'amount'],
    [{ destinationId: NO_DESTINATION }, 'destinationId'],
  ])('refuses %j at the field %s', (changes, field) => {
    expect(schema.safeParse({ ...values, ...changes }).error?.issues[0]?.path).toEqual([field]);
  });
});
