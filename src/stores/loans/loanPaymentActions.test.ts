import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addAccount, CHECKING_ID, getBalance } from '@test/fixtures/ledger';
import { buildLoanInput } from '@test/fixtures/loans';
import type { LoanInput } from '@/domain/loans/loanInput';
import { listLoanPaymentOutcomes } from '@/domain/loans/loanSchedule';
import { deleteLoan, saveLoan } from './loanActions';
import { deleteLoanPayment, logLoanPayment, payLoanInstallment } from './loanPaymentActions';
import { getLoanSummary } from './loansStore';

const loanId = 'loan-1';
let stores: TestStores;

/** 1,000 at 12%, paying 100 from January 15. The first month's interest is 10. */
function addLoan(overrides: Partial<LoanInput> = {}) {
  const terms = {
    principal: 1000_00,
    balance: 1000_00,
    annualRatePercent: 12,
    paymentAmount: 100_00,
  };
  return saveLoan(stores, buildLoanInput({ ...terms, ...overrides }));
}

function getSummary() {
  return getLoanSummary(stores, loanId);
}

function payInstallment(index: number) {
  return payLoanInstallment(stores, { loanId, cycleKey: String(index) });
}

beforeEach(async () => {
  stores = await createTestStores();
});

describe('a payment', () => {
  beforeEach(() => addLoan());

  it.each([
    ['scheduled', { amount: 100_00 }, 910_00, { index: 1, remainingAmount: 100_00 }],
    ['partial', { amount: 40_00 }, 970_00, { index: 0, remainingAmount: 60_00 }],
    ['below the interest', { amount: 4_00 }, 1000_00, { index: 0, remainingAmount: 96_00 }],
    ['above the installment', { amount: 150_00 }, 860_00, { index: 1, remainingAmount: 100_00 }],
    ['extra', { amount: 200_00, isExtra: true }, 800_00, { index: 0, remainingAmount: 100_00 }],
  ])(
    'that is %s leaves the right balance and installment',
    async (_, input, balance, nextInstallment) => {
      await logLoanPayment(stores, { loanId, ...input });

      expect(getSummary()).toMatchObject({ balance, nextInstallment });
    },
  );

  it('that is extra lowers the balance by exactly its amount after an early installment', async () => {
    await payInstallment(0);
    await logLoanPayment(stores, { loanId, amount: 200_00, isExtra: true });

    expect(getSummary().balance).toBe(710_00);
  });

  it('adds up with earlier partial payments', async () => {
    await logLoanPayment(stores, { loanId, amount: 40_00 });
    await payInstallment(0);

    expect(getSummary().payments.map(({ amount }) => amount)).toEqual([40_00, 60_00]);
  });

  it('is logged once on a double tap', async () => {
    await Promise.all([payInstallment(0), payInstallment(0)]);

    expect(getSummary().payments).toHaveLength(1);
  });

  it('can be undone', async () => {
    const undo = await payInstallment(0);
    await undo();

    expect(getSummary()).toMatchObject({ balance: 1000_00, payments: [] });
  });

  it('keeps its installment when edited', async () => {
    await logLoanPayment(stores, { id: 'first', loanId, amount: 100_00 });
    await payInstallment(1);
    await logLoanPayment(stores, { id: 'first', loanId, amount: 70_00 });

    expect(getSummary().nextInstallment).toMatchObject({ index: 0, remainingAmount: 30_00 });
  });

  it('reopens only its own installment when deleted', async () => {
    await logLoanPayment(stores, { id: 'first', loanId, amount: 100_00 });
    await payInstallment(1);
    await advanceToDate(stores, '2027-03-01');
    await deleteLoanPayment(stores, 'first');

    expect(getSummary().overdueInstallments).toMatchObject([{ index: 0 }]);
  });

  it('of the whole balance finishes a loan that is overdue', async () => {
    await advanceToDate(stores, '2027-03-01');
    await logLoanPayment(stores, { loanId, amount: 1000_00, isExtra: true });

    expect(getSummary()).toMatchObject({
      status: 'finished',
      nextInstallment: null,
      endDate: '2027-03-01',
    });
  });

  it.each([
    [{ amount: 1010_01 }, 'loans:errors.aboveBalance'],
    [{ amount: 1000_01, isExtra: true }, 'loans:errors.aboveBalance'],
    [{ amount: 0 }, 'validation:amountPositive'],
    [{ amount: 10_00, date: '2027-01-13' }, 'loans:errors.futureDate'],
  ])('of %j is refused', async (input, messageKey) => {
    await expect(logLoanPayment(stores, { loanId, ...input })).rejects.toThrow(messageKey);
  });
});

it('finishes the loan when every installment is paid', async () => {
  await addLoan();
  const paymentCount = getSummary().paymentCount!;
  for (let index = 0; index < paymentCount; index += 1) await payInstallment(index);

  expect(getSummary()).toMatchObject({ status: 'finished', balance: 0, paymentCount });
});

it('adds the unpaid interest to a debt that never ends', async () => {
  await addLoan({ paymentAmount: 6_00 });
  await payInstallment(0);

  expect(getSummary()).toMatchObject({ status: 'endless', balance: 1004_00 });
});

it('debits the payment account once', async () => {
  await addAccount(stores, { openingBalance: 500_00 });
  await addLoan({ paymentAccountId: CHECKING_ID });
  await payInstallment(0);

  expect(getBalance(stores)).toBe(400_00);
});

it('reports paid and missed installments for the health score', async () => {
  await addLoan();
  await payInstallment(0);
  await advanceToDate(stores, '2027-03-20');
  await payInstallment(1);
  const range = { startDate: '2027-01-01', endDate: '2027-04-30' };

  const outcomes = listLoanPaymentOutcomes(stores.loans.getState(), {
    range,
    today: '2027-03-20',
    region: 'US',
  });

  expect(outcomes.map(({ isOnTime }) => isOnTime)).toEqual([true, false, false]);
});

describe('autopay', () => {
  it('logs each elapsed installment once, on its shifted due date', async () => {
    await addLoan({ isAutopay: true });
    await advanceToDate(stores, '2027-03-15');
    await advanceToDate(stores, '2027-03-15');

    expect(getSummary().payments).toMatchObject(
      ['2027-01-15', '2027-02-16', '2027-03-15'].map((date) => ({ date, isAutomatic: true })),
    );
  });

  it('does not log a deleted payment again', async () => {
    await addLoan({ isAutopay: true });
    await advanceToDate(stores, '2027-01-15');
    await deleteLoanPayment(stores, getSummary().payments[0]!.id);
    await advanceToDate(stores, '2027-01-16');

    expect(getSummary().status).toBe('overdue');
  });

  it('leaves overdue what was missed before it was turned on', async () => {
    await addLoan();
    await advanceToDate(stores, '2027-01-20');
    await addLoan({ isAutopay: true });
    await advanceToDate(stores, '2027-02-20');

    expect(getSummary().overdueInstallments).toMatchObject([{ index: 0 }]);
  });
});

describe('an undo', () => {
  it('does not restore a payment of a deleted loan', async () => {
    await addLoan();
    await logLoanPayment(stores, { id: 'payment', loanId, amount: 100_00 });
    const undo = await deleteLoanPayment(stores, 'payment');
    await deleteLoan(stores, loanId);

    await expect(undo()).rejects.toThrow('common:notFound.title');
  });
});
