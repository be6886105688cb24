import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addAccount, addRecurringRule, getBalance, readTransactions } from '@test/fixtures/ledger';
import { createCsv, importFile } from '@test/fixtures/statements';
import { getMonthRange } from '@/domain/dates';
import { getRecurringCashFlow } from '@/domain/ledger/recurring';
import { getRecurringSchedule } from '@/domain/ledger/recurringSchedule';
import { deleteRecurringRule } from './recurringActions';
import { deleteTransaction } from './transactionActions';

let stores: TestStores;

beforeEach(async () => {
  stores = await createTestStores();
  await addAccount(stores);
});

async function readPostedDates() {
  return (await readTransactions(stores)).map(({ date }) => date).reverse();
}

describe('posting', () => {
  it('catches up after months away and keeps the anchor day', async () => {
    await addRecurringRule(stores, { nextDate: '2027-01-31' });

    await advanceToDate(stores, '2027-04-15');

    expect(await readPostedDates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  it('posts an occurrence once when runs overlap', async () => {
    await addRecurringRule(stores);

    await Promise.all([advanceToDate(stores, '2027-02-01'), advanceToDate(stores, '2027-02-01')]);

    expect(await readPostedDates()).toEqual(['2027-02-01']);
  });

  it('posts the past occurrences of a backdated rule on save', async () => {
    await addRecurringRule(stores, {
      nextDate: '2026-12-29',
      intervalUnit: 'day',
      intervalCount: 7,
    });

    expect(await readPostedDates()).toEqual(['2026-12-29', '2027-01-05', '2027-01-12']);
  });

  it('does not repeat an occurrence when an edit moves the next date back', async () => {
    const id = await addRecurringRule(stores, { nextDate: '2027-01-12' });

    await addRecurringRule(stores, { id, nextDate: '2027-01-12' });

    expect(await readPostedDates()).toEqual(['2027-01-12']);
  });

  it('does not restore an occurrence that the user deleted', async () => {
    await addRecurringRule(stores, { nextDate: '2027-01-12' });
    const [posted] = await readTransactions(stores);
    await deleteTransaction(stores, posted!.id);

    await advanceToDate(stores, '2027-01-13');

    expect(await readPostedDates()).toEqual([]);
  });

  it('keeps the anchor day through an edit during a short month', async () => {
    const id = await addRecurringRule(stores, { nextDate: '2027-01-31' });
    await advanceToDate(stores, '2027-02-10');

    await addRecurringRule(stores, { id, nextDate: '2027-02-28', amount: 950_00 });
    await advanceToDate(stores, '2027-03-31');

    expect((await readPostedDates()).at(-1)).toBe('2027-03-31');
  });

  it('stops at the end date', async () => {
    await addRecurringRule(stores, { endDate: '2027-03-01' });

    await advanceToDate(stores, '2027-06-01');

    expect(await readPostedDates()).toEqual(['2027-02-01', '2027-03-01']);
  });

  it('credits the destination of a transfer', async () => {
    const destinationId = await addAccount(stores, { id: 'savings', openingBalance: 0 });

    await addRecurringRule(stores, { kind: 'transfer', destinationId, nextDate: '2027-01-12' });

    expect(getBalance(stores, destinationId)).toBe(900_00);
  });

  it('keeps what a deleted rule posted and posts no more', async () => {
    await deleteRecurringRule(stores, await addRecurringRule(stores, { nextDate: '2027-01-12' }));

    await advanceToDate(stores, '2027-03-01');

    expect(await readPostedDates()).toEqual(['2027-01-12']);
  });
});

describe('an occurrence that a statement also lists', () => {
  const importRent = (date) => importFile(stores, createCsv(`${date},LANDLORD,-900.00`));

  beforeEach(() => addRecurringRule(stores));

  it('is not imported when the bank posted it days later', async () => {
    await advanceToDate(stores, '2027-02-05');

    await importRent('2027-02-03');

    expect(await readPostedDates()).toEqual(['2027-02-01']);
  });

  it('takes the place of a row that was imported first', async () => {
    await advanceToDate(stores, '2027-01-30');
    await importRent('2027-01-29');

    await advanceToDate(stores, '2027-02-01');

    expect(await readTransactions(stores)).toMatchObject([{ date: '2027-01-29', note: 'Rent' }]);
  });
});

describe('getRecurringSchedule', () => {
  function getJanuarySchedule() {
    const query = { range: getMonthRange('2027-01'), today: '2027-01-12', region: 'US' } as const;
    return getRecurringSchedule(stores.ledger.getState(), query);
  }

  it('lists posted bills as paid and later ones as unpaid', async () => {
    await addRecurringRule(stores, {
      nextDate: '2027-01-05',
      intervalUnit: 'day',
      intervalCount: 14,
    });

    expect(getJanuarySchedule().dueItems).toMatchObject([
      { date: '2027-01-05', status: 'paid', remainingAmount: 0 },
      { date: '2027-01-19', status: 'unpaid', remainingAmount: 900_00 },
    ]);
  });

  it('lists income as a payday', async () => {
    await addRecurringRule(stores, {
      kind: 'income',
      categoryId: 'salary',
      nextDate: '2027-01-25',
    });

    expect(getJanuarySchedule()).toMatchObject({
      dueItems: [],
      milestones: [{ kind: 'payday', date: '2027-01-25', amount: 900_00 }],
    });
  });

  it('marks a bill on a tracked card as billed to it', async () => {
    const accountId = await addCard(stores);
    await addRecurringRule(stores, { accountId, nextDate: '2027-01-25' });

    expect(getJanuarySchedule().dueItems).toMatchObject([{ billedToCardId: accountId }]);
  });
});

it('averages the running rules per month', async () => {
  await addRecurringRule(stores, {
    kind: 'income',
    amount: 600_00,
    intervalUnit: 'day',
    intervalCount: 14,
  });
  await addRecurringRule(stores, { amount: 120_00, intervalCount: 12 });
  await addRecurringRule(stores, { endDate: '2027-01-20' });
  const { recurringRules, accounts } = stores.ledger.getState();

  const cashFlow = getRecurringCashFlow(recurringRules, accounts, stores.rates.getState());

  expect(cashFlow).toMatchObject({ income: 1300_00, expense: 10_00 });
});
