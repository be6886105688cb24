import {
  calculateTermPayment,
  createLoanFiguresSchema,
  type LoanFigureValues,
  type LoanFormContext,
} from './loanFigures';

const NEW_LOAN: LoanFormContext = { kind: 'installment', region: 'US', isNew: true };

const VALUES: LoanFigureValues = {
  principal: '1,200',
  balance: '',
  priorPaymentCount: '',
  annualRatePercent: '0',
  frequency: 'monthly',
  paymentCount: '12',
  paymentAmount: '100',
};

function parseFigures(overrides: Partial<LoanFigureValues>, context = NEW_LOAN) {
  return createLoanFiguresSchema(context).safeParse({ ...VALUES, ...overrides });
}

it.each([
  ['the principal', {}, 1200_00],
  ['what the prior payments leave', { priorPaymentCount: '5' }, 700_00],
  ['the typed balance', { priorPaymentCount: '5', balance: '712.50' }, 712_50],
])('starts a new loan from %s', (_, overrides, balance) => {
  expect(parseFigures(overrides).data?.balance).toBe(balance);
});

it('starts a line with nothing drawn', () => {
  expect(parseFigures({}, { ...NEW_LOAN, kind: 'line' }).data?.balance).toBe(0);
});

it('refuses prior payments that leave nothing to pay', () => {
  expect(parseFigures({ priorPaymentCount: '12' }).error?.issues).toMatchObject([
    { path: ['priorPaymentCount'], message: 'loans:errors.nothingLeft' },
  ]);
});

it('spreads the term of a saved loan over its balance', () => {
  expect(calculateTermPayment({ ...VALUES, balance: '600' }, { ...NEW_LOAN, isNew: false })).toBe(
    50_00,
  );
});

it('computes no payment from a term of zero', () => {
  expect(calculateTermPayment({ ...VALUES, paymentCount: '0' }, NEW_LOAN)).toBeNull();
});
