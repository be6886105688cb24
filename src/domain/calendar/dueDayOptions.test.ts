import { buildCardRecord } from '@test/fixtures/cards';
import { buildDueItem, USD_RATES } from '@test/fixtures/schedule';
import {
  getPreviewRange,
  listDueDayOptions,
  previewDueDay,
  suggestDueDay,
  type DueDayContext,
} from './dueDayOptions';
import { findBusiestWeek, sumDays } from './periodSummary';

const DATE_CONTEXT = { today: '2027-01-12', region: 'US' } as const;
const CARD_DUE_DAY = 15;

/** A card that pays 200 on the 15th, beside 900 of rent on `rentDay`, from March to May. */
function buildContext(rentDay: string): DueDayContext {
  const record = buildCardRecord(DATE_CONTEXT, { dueDay: CARD_DUE_DAY, minimumDue: 200_00 });
  return {
    ...DATE_CONTEXT,
    record,
    range: getPreviewRange(record),
    otherItems: ['03', '04', '05'].map((month) =>
      buildDueItem(`2027-${month}-${rentDay}`, 900_00, { kind: 'bill', targetId: 'rent' }),
    ),
    amountMode: 'full',
    rates: USD_RATES,
    peakDayTotal: 1100_00,
  };
}

describe('due day options', () => {
  it('suggests a day that takes the card out of the rent week', () => {
    const context = buildContext('16');

    const dueDay = suggestDueDay(listDueDayOptions(context), CARD_DUE_DAY);

    expect(previewDueDay(context, dueDay!).busiestWeekTotal).toBe(900_00);
  });

  it('suggests a lighter week for the card even when the busiest week cannot change', () => {
    const context = buildContext('02');
    context.otherItems.push(buildDueItem('2027-04-14', 100_00, { kind: 'bill', targetId: 'gas' }));
    const options = listDueDayOptions(context);

    const dueDay = suggestDueDay(options, CARD_DUE_DAY);

    expect(options).toContainEqual({ dueDay, busiestWeekTotal: 900_00, cardWeekTotal: 200_00 });
  });

  it('suggests nothing when the card already has a week to itself', () => {
    expect(suggestDueDay(listDueDayOptions(buildContext('02')), CARD_DUE_DAY)).toBeNull();
  });

  it('previews the same total on every day that can be suggested', () => {
    const context = buildContext('16');

    const totals = Array.from(
      { length: 28 },
      (_, index) => sumDays(previewDueDay(context, index + 1).days).dueTotal,
    );

    expect(new Set(totals)).toEqual(new Set([3300_00]));
  });

  it('lists for each day the busiest week of its preview', () => {
    const context = buildContext('16');

    for (const { dueDay, busiestWeekTotal } of listDueDayOptions(context)) {
      expect(busiestWeekTotal).toBe(findBusiestWeek(previewDueDay(context, dueDay).days)?.total);
    }
  });
});
