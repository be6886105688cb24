import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import {
  addAccount,
  CHECKING_ID,
  getBalance,
  readCashFlow,
  readTransactions,
} from '@test/fixtures/ledger';
import { buildLoanInput } from '@test/fixtures/loans';
import { createCsv, importFile } from '@test/fixtures/statements';
import { setCardStatus } from '@/stores/cards/cardPaymentActions';
import { getCardSummaries } from '@/stores/cards/cardsStore';
import { deleteTransaction } from '@/stores/ledger/transactionActions';
import { saveLoan } from '@/stores/loans/loanActions';
import { deleteLoanPayment, logLoanPayment } from '@/stores/loans/loanPaymentActions';
import { getLoanSummary } from '@/stores/loans/loansStore';
import { setManualRate } from '@/stores/rates/ratesStore';
import { undoImport } from '@/stores/statementImport/importActions';

const LOAN_ROW = '2027-01-15,AUTO FINANCE,-150.00';
const OPENING_BALANCE = 1000_00;

let stores: TestStores;

const importRows = (...rows) => importFile(stores, createCsv(...rows));
const payLoan = (id = 'payment') => logLoanPayment(stores, { id, loanId: 'loan', amount: 150_00 });
const payCard = () => setCardStatus(stores, { cardId: 'card', status: 'paid' });
const payEuroCard = () => setCardStatus(stores, { cardId: 'euroCard', status: 'paid' });

// Everything is due on January 15. The cards' statements closed on December 20.
beforeEach(async () => {
  stores = await createTestStores({ today: '2027-01-02' });
  const paymentAccountId = await addAccount(stores, { openingBalance: OPENING_BALANCE });
  await setManualRate(stores, 'EUR', 1.1);
  await addCard(stores, { id: 'card', balance: 300_00, paymentAccountId });
  await addCard(stores, {
    id: 'euroCard',
    name: 'Alpen',
    balance: 100_00,
    currency: 'EUR',
    paymentAccountId,
  });
  await saveLoan(stores, buildLoanInput({ id: 'loan', paymentAccountId }));
});

describe.each([
  ['before', async (row, pay) => [await importRows(row), await pay()]],
  ['after', async (row, pay) => [await pay(), await importRows(row)]],
])('a debit that is imported %s its payment is logged', (_order, runBoth) => {
  it.each([
    ['a loan paid two days later', '2027-01-17', LOAN_ROW, payLoan, 150_00],
    ['a loan marked paid weeks later', '2027-02-05', LOAN_ROW, payLoan, 150_00],
    ['a card that it does not name', '2027-01-17', '2027-01-14,BILLPAY,-300', payCard, 300_00],
    ['a card marked paid once overdue', '2027-01-26', '2027-01-15,BILLPAY,-300', payCard, 300_00],
    [
      'a card bill paid early',
      '2027-01-14',
      '2027-01-04,Credit card payment,-300',
      payCard,
      300_00,
    ],
    [
      'a card bill at the bank’s exchange rate',
      '2027-01-15',
      '2027-01-14,Credit card payment,-112',
      payEuroCard,
      112_00,
    ],
  ])('counts once for %s', async (_case, today, row, pay, expectedDebit) => {
    await advanceToDate(stores, today);

    await runBoth(row, pay);

    expect(getBalance(stores)).toBe(OPENING_BALANCE - expectedDebit);
  });

  it.each([
    ['another amount', '2027-01-15,AUTO FINANCE,-150.01', 150_01],
    ['an unrelated date', '2027-01-05,Shoes,-150.00', 150_00],
  ])('stays apart with %s', async (_case, row, rowAmount) => {
    await advanceToDate(stores, '2027-01-17');

    await runBoth(row, payLoan);

    expect(getBalance(stores)).toBe(OPENING_BALANCE - 150_00 - rowAmount);
  });
});

it('pairs each overdue installment with the debit of its own month', async () => {
  await advanceToDate(stores, '2027-03-17');
  for (const id of ['january', 'february', 'march']) await payLoan(id);

  const record = await importRows(
    ...['03', '02', '01'].map((month) => `2027-${month}-15,AUTO,-150`),
  );

  expect(record).toBeNull();
});

it('leaves each of two equal card payments the debit near its own date', async () => {
  await setManualRate(stores, 'EUR', 3);
  await advanceToDate(stores, '2027-01-04');
  await payEuroCard();
  await advanceToDate(stores, '2027-01-14');
  await payCard();

  const record = await importRows(
    ...['04', '14'].map((day) => `2027-01-${day},Credit card payment,-300`),
  );

  expect(record).toBeNull();
});

describe('an automatic payment that the bank made for another amount', () => {
  const CHECKING_ROW = '2027-01-15,HARBOR VISA AUTOPAY,-340.00';
  const getCardBalance = () => getCardSummaries(stores)[2].balance;

  async function runAutopay(paymentAccountId) {
    const terms = { id: 'harbor', name: 'Harbor Visa', balance: 300_00, autopay: 'full' } as const;
    await addCard(stores, { ...terms, paymentAccountId });
    await advanceToDate(stores, '2027-01-17');
  }

  it.each([
    ['account', CHECKING_ID, CHECKING_ROW],
    ['card', 'harbor', '2027-01-15,Payment,340.00'],
  ])('takes the amount on the %s’s statement', async (_kind, accountId, row) => {
    await runAutopay(CHECKING_ID);

    await importFile(stores, createCsv(row), { accountId });

    expect([getBalance(stores), getCardBalance()]).toEqual([OPENING_BALANCE - 340_00, -40_00]);
  });

  it('keeps its amount when a file that starts after the due date lists another payment', async () => {
    await runAutopay(CHECKING_ID);

    await importRows('2027-01-17,HARBOR VISA PAYMENT,-20.00');

    expect([getBalance(stores), getCardBalance()]).toEqual([OPENING_BALANCE - 320_00, -20_00]);
  });

  it('does not pay again a card that has no payment account', async () => {
    await runAutopay(null);

    await importRows(CHECKING_ROW);

    expect([getBalance(stores), getCardBalance()]).toEqual([OPENING_BALANCE - 340_00, 0]);
  });
});

describe('a payment that adopted an imported debit', () => {
  let importId;
  let importedRows;
  let undoPayment;

  beforeEach(async () => {
    await advanceToDate(stores, '2027-01-17');
    importId = (await importRows(LOAN_ROW)).id;
    importedRows = await readTransactions(stores);
    undoPayment = await payLoan();
  });

  it('is no longer spending', async () => {
    expect((await readCashFlow(stores)).expense).toBe(0);
  });

  it('gives the row back on undo', async () => {
    await undoPayment();

    expect(await readTransactions(stores)).toEqual(importedRows);
  });

  it('leaves the row in the ledger when it is deleted', async () => {
    await deleteLoanPayment(stores, 'payment');

    expect(await readTransactions(stores)).toMatchObject([
      { date: '2027-01-15', amount: -150_00, note: 'AUTO FINANCE', paymentId: null },
    ]);
  });

  it('is deleted with the row', async () => {
    await deleteTransaction(stores, 'payment');

    expect([getLoanSummary(stores, 'loan').payments, getBalance(stores)]).toEqual([
      [],
      OPENING_BALANCE,
    ]);
  });

  it('keeps the row a duplicate after an edit', async () => {
    await logLoanPayment(stores, { id: 'payment', loanId: 'loan', amount: 140_00 });

    expect(await importRows(LOAN_ROW)).toBeNull();
  });

  it('keeps its debit when the import is undone', async () => {
    await undoImport(stores, importId);

    expect(getBalance(stores)).toBe(OPENING_BALANCE - 150_00);
  });
});
