import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addTransaction, buildTransactionInput } from '@test/fixtures/ledger';
import { createCsv, importFile } from '@test/fixtures/statements';
import { confirmCardStatement, updateCardBalance } from '@/stores/cards/cardActions';
import { logCardPayment } from '@/stores/cards/cardPaymentActions';
import { getCardSummaries } from '@/stores/cards/cardsStore';
import { saveTransaction } from './transactionActions';

const cardId = 'card';
const PURCHASE = { accountId: cardId, amount: 40_00, date: '2027-01-20' };

let stores: TestStores;

const getSummary = () => getCardSummaries(stores)[0];
const getStatementBalance = () => getSummary().statements[1].balance;

// A statement of $100 closed on January 20, and is due on February 16.
beforeEach(async () => {
  stores = await createTestStores();
  await addCard(stores, { id: cardId, balance: 0 });
  await addTransaction(stores, { accountId: cardId, amount: 100_00 });
  await advanceToDate(stores, '2027-01-25');
});

describe('an unconfirmed statement', () => {
  it('includes a purchase of its closing day that is entered later', async () => {
    await addTransaction(stores, PURCHASE);

    expect(getStatementBalance()).toBe(140_00);
  });

  it('loses that purchase on undo', async () => {
    const undo = await saveTransaction(stores, buildTransactionInput(stores, PURCHASE));

    await undo();

    expect(getStatementBalance()).toBe(100_00);
  });

  it('includes the imported purchases and payments up to its closing', async () => {
    const rows = ['2027-01-15,Shop,-40', '2027-01-16,Payment,25', '2027-01-21,Fuel,-7'];

    await importFile(stores, createCsv(...rows), { accountId: cardId });

    expect(getStatementBalance()).toBe(115_00);
  });

  it('counts a backdated payment once', async () => {
    await logCardPayment(stores, { cardId, amount: 30_00, date: '2027-01-18' });

    await addTransaction(stores, PURCHASE);

    expect(getSummary().currentCycle.remainingAmount).toBe(110_00);
  });
});

it.each([
  [
    'is confirmed',
    () =>
      confirmCardStatement(stores, { cardId, cycleKey: '2027-01', balance: 100_00, minimum: 0 }),
  ],
  ['is due', () => advanceToDate(stores, '2027-02-16')],
  [
    'closed before the entered balance',
    () => updateCardBalance(stores, { cardId, balance: 500_00 }),
  ],
])('a late purchase leaves a statement that %s', async (_case, setUp) => {
  await setUp();

  await addTransaction(stores, PURCHASE);

  expect(getStatementBalance()).toBe(100_00);
});
