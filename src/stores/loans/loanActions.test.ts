import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addAccount, CHECKING_ID, getBalance } from '@test/fixtures/ledger';
import { buildLoanInput, buildPlanInput } from '@test/fixtures/loans';
import { toLoanInput, type LoanInput } from '@/domain/loans/loanInput';
import { startDemo } from '@/stores/demo/demoActions';
import { deleteLoan, logLineDraw, saveLoan } from './loanActions';
import { logLoanPayment, payLoanInstallment } from './loanPaymentActions';
import { getLoanSummaries, getLoanSummary } from './loansStore';

const loanId = 'loan-1';
let stores: TestStores;

function getSummary() {
  return getLoanSummary(stores, loanId);
}

function editLoan(changes: Partial<LoanInput>) {
  return saveLoan(stores, {
    ...toLoanInput(getSummary(), stores.today.getState().today),
    ...changes,
  });
}

beforeEach(async () => {
  stores = await createTestStores();
});

describe('editing a loan that has payments', () => {
  beforeEach(async () => {
    await saveLoan(stores, buildLoanInput({ nextDueDate: '2027-01-31' }));
    await payLoanInstallment(stores, { loanId, cycleKey: '0' });
  });

  it('keeps the figures of the paid installments', async () => {
    const { history, balance } = getSummary();

    await editLoan({ annualRatePercent: 9, paymentAmount: 200_00, nextDueDate: '2027-03-05' });

    expect(getSummary()).toMatchObject({ history, balance });
  });

  it('applies the new terms from the next installment', async () => {
    await editLoan({ paymentAmount: 200_00, nextDueDate: '2027-03-05' });

    expect(getSummary().nextInstallment).toMatchObject({
      index: 1,
      date: '2027-03-05',
      remainingAmount: 200_00,
    });
  });

  it('keeps day 31 when the edit happens before a short month', async () => {
    await editLoan({ name: 'Van loan' });
    await payLoanInstallment(stores, { loanId, cycleKey: '1' });

    expect(getSummary().nextInstallment?.nominalDate).toBe('2027-03-31');
  });

  it('stores a changed balance as a correction', async () => {
    await editLoan({ balance: 7000_00 });

    expect(getSummary()).toMatchObject({ balance: 7000_00, adjustments: [{ kind: 'correction' }] });
  });

  it('keeps an overdue installment overdue', async () => {
    await advanceToDate(stores, '2027-03-10');
    await editLoan({ name: 'Van loan' });

    expect(getSummary().status).toBe('overdue');
  });

  it('moves an overdue installment that an extra payment has passed', async () => {
    await advanceToDate(stores, '2027-03-10');
    await logLoanPayment(stores, { loanId, amount: 10_00, isExtra: true });
    await editLoan({ nextDueDate: '2027-03-22' });

    expect(getSummary()).toMatchObject({
      status: 'current',
      nextInstallment: { date: '2027-03-22' },
    });
  });
});

describe('a line of credit', () => {
  function addDraw(date: string) {
    return logLineDraw(stores, { id: 'draw-1', loanId, amount: 500_00, date });
  }

  beforeEach(() => saveLoan(stores, buildLoanInput({ kind: 'line', balance: 0 })));

  it('has nothing due while nothing is drawn', async () => {
    await advanceToDate(stores, '2027-06-01');

    expect(getSummary()).toMatchObject({ status: 'unused', nextInstallment: null });
  });

  it('starts its payments after a draw', async () => {
    await advanceToDate(stores, '2027-06-01');
    await addDraw('2027-06-01');

    expect(getSummary()).toMatchObject({
      status: 'current',
      balance: 500_00,
      nextInstallment: { date: '2027-06-15' },
    });
  });

  it('takes a typed balance after a repaid draw is deleted', async () => {
    const undoDraw = await addDraw('2027-01-12');
    await logLoanPayment(stores, { loanId, amount: 500_00, isExtra: true });
    await undoDraw();
    await editLoan({ balance: 100_00 });

    expect(getSummary().balance).toBe(100_00);
  });

  it('can undo a draw', async () => {
    const undo = await addDraw('2027-01-12');
    await undo();

    expect(getSummary().balance).toBe(0);
  });
});

describe('the limit of two plans on Free', () => {
  beforeEach(async () => {
    await saveLoan(stores, buildPlanInput({ id: 'first' }));
    await saveLoan(stores, buildPlanInput({ id: 'second' }));
  });

  it('refuses a third plan', async () => {
    await expect(saveLoan(stores, buildPlanInput())).rejects.toThrow('limitReached');
  });

  it('does not count a finished plan', async () => {
    await logLoanPayment(stores, { loanId: 'first', amount: 200_00 });
    await saveLoan(stores, buildPlanInput());

    expect(getLoanSummaries(stores)).toHaveLength(3);
  });

  it('does not apply to loans', async () => {
    await saveLoan(stores, buildLoanInput());

    expect(getLoanSummaries(stores)).toHaveLength(3);
  });
});

it('keeps the ledger transfers of a deleted loan', async () => {
  await addAccount(stores, { openingBalance: 500_00 });
  await saveLoan(stores, buildLoanInput({ paymentAccountId: CHECKING_ID }));
  await payLoanInstallment(stores, { loanId, cycleKey: '0' });

  await deleteLoan(stores, loanId);

  expect([getLoanSummaries(stores), getBalance(stores)]).toEqual([[], 350_00]);
});

it.each(['2027-01-12', '2027-02-28', '2027-03-28', '2027-10-31'])(
  'has no overdue demo debt on %s',
  async (today) => {
    await advanceToDate(stores, today);
    await startDemo(stores);

    expect(getLoanSummaries(stores).map(({ status }) => status)).toEqual([
      'current',
      'current',
      'current',
      'current',
      'finished',
    ]);
  },
);
