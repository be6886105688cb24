import fc from 'fast-check';
import { TEST_TODAY } from '@test/createTestServices';
import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addHousehold } from '@test/fixtures/household';
import { buildLoanInput, buildSubscriptionInput } from '@test/fixtures/loans';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { getMonthSpan } from '@/domain/calendar/monthSpan';
import { selectNextDueItems } from '@/domain/calendar/nextDueItems';
import { sumDays } from '@/domain/calendar/periodSummary';
import { addDays, addMonths, getMonthRange, listDates, listMonths } from '@/domain/dates';
import { sumBy } from '@/domain/money';
import { DUE_ITEM_KINDS } from '@/domain/schedule';
import { getCalendarDays, NO_FILTERS } from '@/stores/calendar/calendarDays';
import { getCardSummaries } from '@/stores/cards/cardsStore';
import { saveLoan } from '@/stores/loans/loanActions';
import { getLoanSummaries } from '@/stores/loans/loansStore';
import { setManualRate } from '@/stores/rates/ratesStore';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';
import { payDueItem } from './payDueItem';
import { getOutlook, getSchedule, listOverdueItems } from './schedule';
import { getScheduleSources } from './scheduleSources';

const STORE_PROPERTY_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 10 };

const monthArbitrary = fc.integer({ min: 0, max: 36 }).map((index) => addMonths('2027-01', index));
const filtersArbitrary = fc.record({
  amountMode: fc.constantFrom('full' as const, 'minimum' as const),
  hiddenKinds: fc.subarray([...DUE_ITEM_KINDS]),
});

function listNextItems(stores: TestStores) {
  const sources = getScheduleSources(stores);
  return selectNextDueItems(getOutlook(sources).dueItems, sources.today, Infinity);
}

/** Builds a household, lets `dayCount` days pass, and pays its first `paidCount` payable items. */
async function createHousehold(dayCount: number, paidCount: number) {
  const stores = await createTestStores();
  await addHousehold(stores, 10);
  await advanceToDate(stores, addDays(TEST_TODAY, dayCount));
  const payableItems = listNextItems(stores).filter((item) => item.isPayable);
  for (const item of payableItems.slice(0, paidCount)) await payDueItem(stores, item, 'full');
  return stores;
}

const householdArbitraries = [fc.nat(90), fc.nat(3)] as const;

describe('schedule properties', () => {
  it('adds day totals up to month totals, and month totals up to the year', async () => {
    const stores = await createHousehold(20, 2);
    await setManualRate(stores, 'EUR', 1.0837);
    await saveSubscription(stores, buildSubscriptionInput({ currency: 'EUR', cycle: 'weekly' }));
    const sources = getScheduleSources(stores);

    fc.assert(
      fc.property(monthArbitrary, filtersArbitrary, (firstMonth, filters) => {
        const getTotal = (startDate: string, endDate: string) =>
          sumDays(getCalendarDays(sources, { startDate, endDate }, filters)).dueTotal;
        const months = listMonths(firstMonth, 12).map(getMonthRange);
        const year = getMonthSpan(firstMonth, 12);
        const monthTotals = months.map(({ startDate, endDate }) => getTotal(startDate, endDate));
        const dates = listDates(getMonthRange(firstMonth));

        expect(sumBy(dates, (date) => getTotal(date, date))).toBe(monthTotals[0]);
        expect(sumBy(monthTotals, Number)).toBe(getTotal(year.startDate, year.endDate));
      }),
      STORE_PROPERTY_OPTIONS,
    );
  });

  it('shows each of Home’s items unchanged on its calendar day', async () => {
    await fc.assert(
      fc.asyncProperty(...householdArbitraries, async (dayCount, paidCount) => {
        const stores = await createHousehold(dayCount, paidCount);
        const sources = getScheduleSources(stores);

        for (const item of [...listOverdueItems(sources), ...listNextItems(stores)]) {
          const range = { startDate: item.date, endDate: item.date };
          expect(getCalendarDays(sources, range, NO_FILTERS)[0]?.dueItems).toContainEqual(item);
        }
      }),
      STORE_PROPERTY_OPTIONS,
    );
  });

  it('agrees with each card’s and loan’s detail on what is overdue', async () => {
    await fc.assert(
      fc.asyncProperty(...householdArbitraries, async (dayCount, paidCount) => {
        const stores = await createHousehold(dayCount, paidCount);
        const overdueDetailIds = [...getCardSummaries(stores), ...getLoanSummaries(stores)]
          .filter(({ status }) => status === 'overdue')
          .map((summary) => ('card' in summary ? summary.card.id : summary.loan.id));

        const overdueItems = listOverdueItems(getScheduleSources(stores));

        expect(new Set(overdueItems.map((item) => item.targetId))).toEqual(
          new Set(overdueDetailIds),
        );
      }),
      STORE_PROPERTY_OPTIONS,
    );
  });

  it('agrees with each card’s detail on the next due date', async () => {
    await fc.assert(
      fc.asyncProperty(...householdArbitraries, async (dayCount, paidCount) => {
        const stores = await createHousehold(dayCount, paidCount);
        const nextDates = new Map(listNextItems(stores).map((item) => [item.targetId, item.date]));

        for (const { card, nextDueDate } of getCardSummaries(stores)) {
          expect(nextDates.get(card.id)).toBe(nextDueDate.date);
        }
      }),
      STORE_PROPERTY_OPTIONS,
    );
  });

  it('keeps a day-31 card, loan and subscription on the last day of every month', async () => {
    const stores = await createTestStores();
    await addCard(stores, { dueDay: 31, statementDay: 5 });
    await saveLoan(stores, buildLoanInput({ nextDueDate: '2027-01-31' }));
    await saveSubscription(stores, buildSubscriptionInput({ nextChargeDate: '2027-01-31' }));

    fc.assert(
      fc.property(monthArbitrary, (month) => {
        const lastDate = getMonthRange(month).endDate;
        const nominalDates = getSchedule(stores, getMonthSpan(month, 2))
          .dueItems.map((item) => item.nominalDate)
          .filter((date) => date.startsWith(month));

        expect(nominalDates).toEqual([lastDate, lastDate, lastDate]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps a payment that moved from Saturday listed until its new date', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(150), fc.nat(2), async (weekCount, elapsedDayCount) => {
        const saturday = addDays('2027-01-16', 7 * weekCount);
        const stores = await createTestStores({ today: addDays(saturday, -3) });
        await addCard(stores, { dueDay: Number(saturday.slice(8)) });
        await saveLoan(stores, buildLoanInput({ nextDueDate: saturday }));

        await advanceToDate(stores, addDays(saturday, elapsedDayCount));

        const expectedItem = { nominalDate: saturday, status: 'unpaid' };
        expect(listNextItems(stores)).toMatchObject([expectedItem, expectedItem]);
      }),
      STORE_PROPERTY_OPTIONS,
    );
  });
});

describe('getCalendarDays', () => {
  it('marks the last day of a month when its payment shifts into the next', async () => {
    const stores = await createTestStores();
    await saveLoan(stores, buildLoanInput({ nextDueDate: '2027-01-31' }));

    const days = getCalendarDays(getScheduleSources(stores), getMonthRange('2027-01'), NO_FILTERS);

    expect(days.at(-1)?.shiftedItems).toMatchObject([{ date: '2027-02-01' }]);
  });

  it('keeps the shade of an amount when other kinds are hidden', async () => {
    const stores = await createTestStores();
    await addCard(stores);
    await saveSubscription(stores, buildSubscriptionInput());
    const range = { startDate: '2027-01-14', endDate: '2027-01-14' };

    const [day] = getCalendarDays(getScheduleSources(stores), range, {
      amountMode: 'full',
      hiddenKinds: ['card'],
    });

    expect(day?.heatLevel).toBe(1);
  });
});
