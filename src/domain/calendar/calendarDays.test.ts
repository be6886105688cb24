import { buildDueItem, buildJanuary, buildPaidItem, USD_RATES } from '@test/fixtures/schedule';
import type { DueItem } from '@/domain/schedule';
import type { CalendarOptions } from './calendarDays';
import { getPeakDayTotal } from './dueAmounts';

const DATE = '2027-01-15';
const CARRIED = { status: 'carried', remainingAmount: 0, remainingMinimum: 0 } as const;

function buildDay(dueItems: DueItem[], options?: Partial<CalendarOptions>) {
  return buildJanuary(dueItems, options).find(({ date }) => date === DATE);
}

describe('buildCalendarDays', () => {
  it.each([
    ['free', []],
    ['confirmed', [buildDueItem(DATE, 100_00), buildPaidItem(DATE, 100_00)]],
    ['estimated', [buildDueItem(DATE, 100_00), buildDueItem(DATE, 100_00, { isEstimate: true })]],
    ['paid', [buildPaidItem(DATE, 100_00)]],
    ['carried', [buildDueItem(DATE, 100_00, CARRIED)]],
    ['overdue', [buildDueItem(DATE, 100_00, { status: 'overdue' })]],
    ['overdue', [buildDueItem(DATE, 100_00, { ...CARRIED, missedMinimum: 25_00 })]],
  ])('marks a day %s (case %#)', (status, dueItems) => {
    expect(buildDay(dueItems)?.status).toBe(status);
  });

  it('takes the heat from what is still unpaid', () => {
    const day = buildDay([buildDueItem(DATE, 50_00), buildPaidItem(DATE, 950_00)]);

    expect(day).toMatchObject({ outstandingTotal: 50_00, paidTotal: 950_00, heatLevel: 1 });
  });

  it('counts only the minimum in minimum mode', () => {
    const day = buildDay([buildDueItem(DATE, 900_00)], { amountMode: 'minimum' });

    expect(day?.outstandingTotal).toBe(25_00);
  });

  it('treats a paid minimum as paid in minimum mode', () => {
    const item = buildDueItem(DATE, 900_00, { status: 'min_paid', remainingMinimum: 0 });

    expect(buildDay([item], { amountMode: 'minimum' })?.status).toBe('paid');
  });

  it('converts another currency to the home currency', () => {
    const day = buildDay([buildDueItem(DATE, 100_00, { currency: 'EUR' })]);

    expect(day?.outstandingTotal).toBe(110_00);
  });

  it('marks the day of an item with no rate, and names the currency that it leaves out', () => {
    const day = buildDay([buildDueItem(DATE, 100_00, { currency: 'TRY' })]);

    expect(day).toMatchObject({
      status: 'confirmed',
      outstandingTotal: 0,
      missingCurrencies: ['TRY'],
    });
  });

  it('lists an item that is billed to a card without adding it to the total', () => {
    const item = buildDueItem(DATE, 15_99, { kind: 'subscription', billedToCardId: 'card-2' });

    expect(buildDay([item])).toMatchObject({ dueItems: [item], outstandingTotal: 0 });
  });

  it('notes a shifted item on its nominal date', () => {
    const item = buildDueItem('2027-01-19', 100_00, { nominalDate: DATE });

    expect(buildDay([item])).toMatchObject({ dueItems: [], shiftedItems: [item] });
  });
});

describe('getPeakDayTotal', () => {
  it('adds the paid and the unpaid items of a day', () => {
    const items = [
      buildDueItem('2027-01-04', 500_00),
      buildDueItem(DATE, 300_00),
      buildPaidItem(DATE, 400_00),
    ];

    expect(getPeakDayTotal(items, USD_RATES)).toBe(700_00);
  });
});
