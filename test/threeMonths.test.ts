// One household from January 12 to April 12, 2027. Every expected figure is derived by hand from
// the inputs here. A euro is worth 1.10 dollars throughout.
import { sumDays } from '@/domain/calendar/periodSummary';
import { listCardPaymentOutcomes } from '@/domain/cards/cardSummary';
import { sumCards } from '@/domain/cards/cardTotals';
import { getMonthRange, listDates } from '@/domain/dates';
import { getCalendarDays, NO_FILTERS } from '@/stores/calendar/calendarDays';
import { confirmCardStatement } from '@/stores/cards/cardActions';
import { setCardStatus } from '@/stores/cards/cardPaymentActions';
import { getCardSummaries, getDateContext } from '@/stores/cards/cardsStore';
import { createSnapshotsQuery } from '@/stores/insights/recordNetWorth';
import { saveLoan } from '@/stores/loans/loanActions';
import { getLoanSummaries } from '@/stores/loans/loansStore';
import { setManualRate } from '@/stores/rates/ratesStore';
import { listOverdueItems } from '@/stores/schedule/schedule';
import { getScheduleSources } from '@/stores/schedule/scheduleSources';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';
import { purchasePlan } from '@/stores/tiers/entitlement';
import { advanceToDate, createTestStores, type TestStores } from './createTestStores';
import { addCard } from './fixtures/cards';
import {
  addAccount,
  addRecurringRule,
  addTransaction,
  CHECKING_ID,
  getBalance,
  readCashFlow,
} from './fixtures/ledger';
import { buildLoanInput, buildPlanInput, buildSubscriptionInput } from './fixtures/loans';

/** Each has a limit of 5,000 and a minimum of 35. */
const CARDS = [
  { id: 'paidInFull', balance: 1250_00, statementDay: 20, dueDay: 15 },
  { id: 'minimumPaid', balance: 900_00, statementDay: 25, dueDay: 22 },
  { id: 'neverPaid', balance: 500_00, statementDay: 3, dueDay: 28 },
  { id: 'autopayMinimum', balance: 600_00, statementDay: 5, dueDay: 31, autopay: 'minimum' },
  { id: 'autopayFull', balance: 400_00, currency: 'EUR', autopay: 'full' },
  { id: 'corrected', balance: 200_00, currency: 'EUR', statementDay: 15, dueDay: 10 },
] as const;

const CORRECTION = { cardId: 'corrected', cycleKey: '2027-01', balance: 250_00, minimum: 35_00 };

let stores: TestStores;

async function addRecords() {
  const paidFromChecking = { paymentAccountId: CHECKING_ID };
  const autopay = { ...paidFromChecking, isAutopay: true };
  await purchasePlan(stores, 'pro', 'annual');
  await setManualRate(stores, 'EUR', 1.1);
  await addAccount(stores, { openingBalance: 6000_00 });
  await addRecurringRule(stores, { amount: 1500_00 });
  await addRecurringRule(stores, { kind: 'income', categoryId: 'salary', amount: 4000_00 });
  for (const card of CARDS) await addCard(stores, { ...card, ...paidFromChecking });
  const carLoan = { annualRatePercent: 6, paymentAmount: 300_00, nextDueDate: '2027-01-31' };
  await saveLoan(stores, buildLoanInput({ ...carLoan, ...autopay }));
  await saveLoan(stores, buildPlanInput(autopay));
  await saveLoan(stores, buildPlanInput({ ...autopay, id: 'plan-2', frequency: 'monthly' }));
  for (let index = 0; index < 12; index += 1) {
    const subscription = { id: `subscription-${index}`, amount: 10_00 };
    const billedToCardId = index < 2 ? 'paidInFull' : null;
    await saveSubscription(stores, buildSubscriptionInput({ ...subscription, billedToCardId }));
  }
}

async function runUserActions(date: string) {
  if (date.endsWith('-14')) {
    await setCardStatus(stores, { cardId: 'paidInFull', status: 'paid' });
    await addTransaction(stores, { accountId: 'paidInFull', amount: 400_00 });
  }
  if (date.endsWith('-21')) {
    await setCardStatus(stores, { cardId: 'minimumPaid', status: 'min_paid' });
  }
  if (date === '2027-01-18') await confirmCardStatement(stores, CORRECTION);
  if (date === '2027-02-09') await setCardStatus(stores, { cardId: 'corrected', status: 'paid' });
}

beforeAll(async () => {
  stores = await createTestStores({ today: '2027-01-12' });
  await addRecords();
  for (const date of listDates({ startDate: '2027-01-12', endDate: '2027-04-12' })) {
    await advanceToDate(stores, date);
    await runUserActions(date);
  }
});

describe('after three months', () => {
  it('each card has its balance', () => {
    const entries = getCardSummaries(stores).map(({ card, balance }) => [card.id, balance]);

    expect(Object.fromEntries(entries)).toEqual({
      paidInFull: 400_00,
      minimumPaid: 900_00 - 3 * 35_00,
      neverPaid: 500_00,
      autopayMinimum: 600_00 - 3 * 35_00,
      autopayFull: 0,
      corrected: 0,
    });
  });

  it('the card totals convert the euro limits', () => {
    expect(sumCards(getCardSummaries(stores), stores.rates.getState())).toMatchObject({
      balance: 2190_00,
      creditLimit: 4 * 5000_00 + 2 * 5500_00,
    });
  });

  it('only the card that was never paid is overdue', () => {
    const overdueItems = listOverdueItems(getScheduleSources(stores));

    expect(overdueItems).toMatchObject([{ targetId: 'neverPaid', missedMinimum: 35_00 }]);
  });

  it('only the due dates of the card that was never paid count as late', () => {
    const outcomes = listCardPaymentOutcomes(stores.cards.getState(), getDateContext(stores));

    const lateDates = outcomes.filter(({ isOnTime }) => !isOnTime).map(({ dueDate }) => dueDate);

    expect(lateDates).toEqual(['2027-01-28', '2027-03-01', '2027-03-29']);
  });

  it('each loan has its balance', () => {
    const carLoanInterest = 40_00 + 38_70 + 37_39;

    expect(getLoanSummaries(stores).map(({ balance }) => balance)).toEqual([
      8000_00 + carLoanInterest - 3 * 300_00,
      0,
      200_00 - 3 * 50_00,
    ]);
  });

  it('the checking account has every debit once', () => {
    const cardPayments = 1250_00 + 2 * 400_00 + 6 * 35_00 + 440_00 + 275_00;
    const loanPayments = 3 * 300_00 + 7 * 50_00;

    expect(getBalance(stores)).toBe(6000_00 + 3 * 2500_00 - cardPayments - loanPayments);
  });

  it('spending counts purchases and rent, and no payment', async () => {
    expect(await readCashFlow(stores)).toMatchObject({
      income: 3 * 4000_00,
      expense: 3 * 1500_00 + 3 * 400_00,
    });
  });

  it('the net worth is the account less the cards and loans', async () => {
    const snapshots = await stores.database.read(createSnapshotsQuery('2027-04', '2027-04').load);

    expect(snapshots).toMatchObject([{ value: 9275_00 - 2190_00 - 7216_09 - 50_00 }]);
  });

  it('the calendar lists in March the payments that moved there from February 28', () => {
    const days = getCalendarDays(getScheduleSources(stores), getMonthRange('2027-03'), NO_FILTERS);
    const cardPayments = 400_00 + 35_00 + 2 * 35_00;
    const loanPayments = 2 * 300_00 + 50_00;

    expect(sumDays(days).paidTotal).toBe(cardPayments + loanPayments + 10 * 10_00 + 1500_00);
  });
});
