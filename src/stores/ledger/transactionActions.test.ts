import { createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import {
  addAccount,
  addTransaction,
  buildTransactionInput,
  CHECKING_ID,
  getBalance,
  readCashFlow,
  readTransactions,
} from '@test/fixtures/ledger';
import { buildLoanInput } from '@test/fixtures/loans';
import { getCardSummaries } from '@/stores/cards/cardsStore';
import { saveLoan } from '@/stores/loans/loanActions';
import { getLoanSummary } from '@/stores/loans/loansStore';
import { adjustBalance, deleteAccount } from './accountActions';
import { deleteTransaction, saveTransaction } from './transactionActions';

let stores: TestStores;

beforeEach(async () => {
  stores = await createTestStores();
  await addAccount(stores);
});

describe('saveTransaction', () => {
  it.each([
    ['expense', 975_00, { income: 0, expense: 25_00 }],
    ['income', 1025_00, { income: 25_00, expense: 0 }],
    ['refund', 1025_00, { income: 0, expense: -25_00 }],
    ['transfer', 975_00, { income: 0, expense: 0 }],
  ] as const)('counts a $25 %s in the balance and the totals', async (kind, balance, cashFlow) => {
    await addTransaction(stores, { kind });

    expect(getBalance(stores)).toBe(balance);
    expect(await readCashFlow(stores)).toMatchObject(cashFlow);
  });

  it('credits the received amount of a transfer between currencies', async () => {
    const destinationId = await addAccount(stores, {
      id: 'euro',
      currency: 'EUR',
      openingBalance: 0,
    });

    await addTransaction(stores, { kind: 'transfer', destinationId, toAmount: 23_00 });

    expect([getBalance(stores), getBalance(stores, destinationId)]).toEqual([975_00, 23_00]);
  });

  it('saves a double submit once', async () => {
    await Promise.all([
      addTransaction(stores, { id: 'one' }),
      addTransaction(stores, { id: 'one' }),
    ]);

    expect(await readTransactions(stores)).toHaveLength(1);
  });

  it('restores the previous values on undo', async () => {
    const id = await addTransaction(stores);
    const undo = await saveTransaction(
      stores,
      buildTransactionInput(stores, { id, amount: 90_00 }),
    );

    await undo();

    expect(getBalance(stores)).toBe(975_00);
  });

  it('changes nothing when the write fails', async () => {
    stores.services.databaseFile.remainingWriteCount = 1;

    await expect(addTransaction(stores)).rejects.toThrow();

    expect(getBalance(stores)).toBe(1000_00);
    expect(await readTransactions(stores)).toEqual([]);
  });
});

describe('deleteTransaction', () => {
  it('restores the row on undo', async () => {
    const id = await addTransaction(stores, { note: 'Lunch' });
    const rows = await readTransactions(stores);

    const undo = await deleteTransaction(stores, id);
    expect(await readTransactions(stores)).toEqual([]);
    await undo();

    expect(await readTransactions(stores)).toEqual(rows);
  });
});

describe('adjustBalance', () => {
  it('sets the balance without income or spending', async () => {
    await adjustBalance(stores, CHECKING_ID, -40_00);

    expect(getBalance(stores)).toBe(-40_00);
    expect(await readCashFlow(stores)).toMatchObject({ income: 0, expense: 0 });
  });

  it('records nothing for the same balance', async () => {
    await adjustBalance(stores, CHECKING_ID, 1000_00);

    expect(await readTransactions(stores)).toEqual([]);
  });
});

it('raises the balance of a tracked card by a purchase on it', async () => {
  const accountId = await addCard(stores, { balance: 100_00 });

  await addTransaction(stores, { accountId });

  expect(getCardSummaries(stores)[0]?.balance).toBe(125_00);
});

describe.each(['card', 'loan'] as const)('a transfer to a %s', (debtType) => {
  const destinationId = 'debt';
  const payment = { id: 'payment', kind: 'transfer', destinationId, amount: 200_00 } as const;

  function getPaidAmounts() {
    const debt =
      debtType === 'card' ? getCardSummaries(stores)[0] : getLoanSummary(stores, destinationId);
    return debt?.payments.map(({ amount }) => amount);
  }

  beforeEach(async () => {
    if (debtType === 'card') await addCard(stores, { id: destinationId });
    else await saveLoan(stores, buildLoanInput({ id: destinationId }));
    await addTransaction(stores, payment);
  });

  it('is one payment and one row, and no spending', async () => {
    expect(getPaidAmounts()).toEqual([200_00]);
    expect(await readTransactions(stores)).toMatchObject([{ type: 'transfer', amount: -200_00 }]);
  });

  it('changes the payment when it is edited', async () => {
    await addTransaction(stores, { ...payment, amount: 150_00 });

    expect(getPaidAmounts()).toEqual([150_00]);
    expect(getBalance(stores)).toBe(850_00);
  });

  it('stores both amounts when the currencies differ', async () => {
    const accountId = await addAccount(stores, { id: 'euro', currency: 'EUR' });

    await addTransaction(stores, { ...payment, accountId, amount: 180_00, toAmount: 200_00 });

    expect(getPaidAmounts()).toEqual([200_00]);
    expect(getBalance(stores, accountId)).toBe(820_00);
  });

  it('deletes the payment when it is deleted', async () => {
    await deleteTransaction(stores, payment.id);

    expect(getPaidAmounts()).toEqual([]);
    expect(getBalance(stores)).toBe(1000_00);
  });

  it('restores the payment when the delete is undone', async () => {
    const undo = await deleteTransaction(stores, payment.id);

    await undo();

    expect(getPaidAmounts()).toEqual([200_00]);
    expect(getBalance(stores)).toBe(800_00);
  });

  it('stays paid when the source account is deleted', async () => {
    await deleteAccount(stores, CHECKING_ID);

    expect(getPaidAmounts()).toEqual([200_00]);
    expect(await readTransactions(stores)).toEqual([]);
  });
});
