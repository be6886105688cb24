import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addAccount, CHECKING_ID, getBalance, readTransactions } from '@test/fixtures/ledger';
import { buildLoanInput } from '@test/fixtures/loans';
import { logCardPayment } from '@/stores/cards/cardPaymentActions';
import { getCardSummaries } from '@/stores/cards/cardsStore';
import { saveLoan } from '@/stores/loans/loanActions';
import { logLoanPayment } from '@/stores/loans/loanPaymentActions';
import { setManualRate } from '@/stores/rates/ratesStore';
import { startPendingDebits } from './startPendingDebits';

const EURO_TERMS = { currency: 'EUR', paymentAccountId: CHECKING_ID } as const;

let stores: TestStores;

beforeEach(async () => {
  stores = await createTestStores();
  await addAccount(stores);
  await addCard(stores, { ...EURO_TERMS, id: 'card', autopay: 'full' });
  await saveLoan(stores, buildLoanInput({ ...EURO_TERMS, id: 'loan' }));
});

describe('a payment from an account with no exchange rate', () => {
  it.each([
    ['card', () => logCardPayment(stores, { cardId: 'card', amount: 100_00 })],
    ['loan', () => logLoanPayment(stores, { loanId: 'loan', amount: 100_00 })],
  ])('is refused for a %s', async (_targetType, logPayment) => {
    await expect(logPayment()).rejects.toThrow('cards:errors.missingRate');
  });

  it('is logged by autopay, so that the card does not become overdue', async () => {
    await advanceToDate(stores, '2027-01-16');

    expect(getCardSummaries(stores)[0]?.status).toBe('paid');
  });

  it('is debited once a rate arrives, when autopay logged it', async () => {
    const stop = startPendingDebits(stores);
    await advanceToDate(stores, '2027-01-16');

    await setManualRate(stores, 'EUR', 1.1);

    expect(await readTransactions(stores)).toMatchObject([
      { date: '2027-01-15', amount: -1375_00 },
    ]);
    stop();
  });
});

describe('an edited loan payment', () => {
  it('keeps the exchange rate at which it was made', async () => {
    await setManualRate(stores, 'EUR', 1.1);
    await logLoanPayment(stores, { id: 'payment', loanId: 'loan', amount: 100_00 });
    await setManualRate(stores, 'EUR', 2);

    await logLoanPayment(stores, { id: 'payment', loanId: 'loan', amount: 50_00 });

    expect(getBalance(stores)).toBe(1000_00 - 55_00);
  });
});
