import { CardTimeline } from '@test/fixtures/cardTimeline';
import { getScheduleWithDueDay } from './cardSchedule';

function listRemainingAmounts(card: CardTimeline, startDate: string, endDate: string) {
  return card.getSchedule(startDate, endDate).dueItems.map((item) => item.remainingAmount);
}

describe('getCardSchedule', () => {
  it('lists an issued statement with its unpaid remainder and minimum', () => {
    const { dueItems } = new CardTimeline()
      .addPayment(10_00)
      .getSchedule('2027-01-01', '2027-01-31');

    expect(dueItems).toMatchObject([
      {
        id: 'card:card-1:2026-12',
        remainingAmount: 1240_00,
        remainingMinimum: 25_00,
        isEstimate: false,
      },
    ]);
  });

  it('estimates the minimum with no history, and never repeats the balance', () => {
    expect(listRemainingAmounts(new CardTimeline(), '2027-01-01', '2027-03-31')).toEqual([
      1250_00, 35_00, 35_00,
    ]);
  });

  it('raises only the next estimate to the unbilled balance', () => {
    const card = new CardTimeline().addPurchase(400_00);

    expect(listRemainingAmounts(card, '2027-02-01', '2027-03-31')).toEqual([400_00, 35_00]);
  });

  it('estimates the mean paid over the last three cycles', () => {
    const card = new CardTimeline().addPayment(500_00);
    card.advanceTo('2027-02-10').addPayment(100_00);
    card.advanceTo('2027-03-10').addPayment(200_00);
    card.advanceTo('2027-04-10').addPayment(330_00).advanceTo('2027-04-16');

    expect(listRemainingAmounts(card, '2027-06-01', '2027-06-30')).toEqual([210_00]);
  });

  it('shows a carried statement with nothing left and its missed minimum', () => {
    const card = new CardTimeline().advanceTo('2027-01-21');

    expect(card.getSchedule('2027-01-01', '2027-02-28').dueItems).toMatchObject([
      { status: 'carried', scheduledAmount: 0, remainingAmount: 0, missedMinimum: 35_00 },
      { status: 'unpaid', remainingAmount: 1250_00 },
    ]);
  });

  it('reports the missed minimum on one item after months away', () => {
    const card = new CardTimeline().advanceTo('2027-04-25');

    const { dueItems } = card.getSchedule('2027-01-01', '2027-05-31');

    expect(dueItems.filter((item) => item.missedMinimum)).toMatchObject([{ date: '2027-04-15' }]);
  });

  it('lists a due date that shifts into the next month in that month', () => {
    const card = new CardTimeline({ statementDay: 5, dueDay: 31 });

    const { dueItems } = card.getSchedule('2027-03-01', '2027-03-31');

    expect(dueItems.map((item) => item.date)).toEqual(['2027-03-01', '2027-03-31']);
  });

  it('lists nothing before the first cycle', () => {
    expect(new CardTimeline().getSchedule('2026-01-01', '2026-11-30')).toEqual({
      dueItems: [],
      milestones: [],
    });
  });

  it('gives the next closing the payment that brings utilization under 30%', () => {
    const { milestones } = new CardTimeline({ balance: 2000_00 }).getSchedule(
      '2027-01-01',
      '2027-02-28',
    );

    expect(milestones).toMatchObject([
      { date: '2027-01-20', amount: 500_01 },
      { date: '2027-02-20', amount: 0 },
    ]);
  });
});

it('previews another due day for future cycles', () => {
  const { record, context } = new CardTimeline();
  const range = { startDate: '2027-01-01', endDate: '2027-02-28' };

  const { dueItems } = getScheduleWithDueDay(record, 3, { ...context, range });

  expect(dueItems.map((item) => item.date)).toEqual(['2027-01-15', '2027-02-03']);
});
