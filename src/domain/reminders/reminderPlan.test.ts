import fc from 'fast-check';
import { buildReminderSettings } from '@test/fixtures/reminders';
import { buildDueItem } from '@test/fixtures/schedule';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { addDays } from '@/domain/dates';
import type { DueItem } from '@/domain/schedule';
import { planEmailRows } from './emailRows';
import { planNotificationQueue } from './notificationQueue';
import { REMINDER_OFFSETS, type Reminder, type ReminderSettings } from './reminder';
import { listReminderEvents } from './reminderEvents';
import { planReminderDays } from './reminderPlan';

const TODAY = '2027-01-01';
const AMOUNT = 100_00;

function listEvents(dueItems: DueItem[], overrides: Partial<ReminderSettings> = {}) {
  const settings = buildReminderSettings(overrides);
  const reminders = dueItems.map(({ targetId, isDemo }): [string, Reminder] => [
    targetId,
    { ...settings, targetType: 'card', targetId, isDemo, createdAt: 0 },
  ]);
  return listReminderEvents({ dueItems, milestones: [] }, new Map(reminders), TODAY);
}

/** Returns the days of January 2027 on which a reminder fires. */
function listFireDays(dueItems: DueItem[], settings?: Partial<ReminderSettings>) {
  const range = { startDate: TODAY, endDate: '2027-01-31' };
  return planReminderDays(listEvents(dueItems, settings), range).map(({ date }) =>
    Number(date.slice(8)),
  );
}

describe('offsets', () => {
  it('fires on each chosen day before the date', () => {
    const fireDays = listFireDays([buildDueItem('2027-01-15', AMOUNT)], {
      offsetDays: [7, 3, 1, 0],
    });

    expect(fireDays).toEqual([8, 12, 14, 15]);
  });

  it('counts from the nominal date of a shifted item', () => {
    expect(
      listFireDays([buildDueItem('2027-01-19', AMOUNT, { nominalDate: '2027-01-16' })]),
    ).toEqual([13]);
  });

  it.each([
    ['unpaid', [12]],
    ['min_paid', [12]],
    ['paid', []],
    ['carried', []],
  ] as const)('fires for a cycle with status %s on %j', (status, expectedDays) => {
    expect(listFireDays([buildDueItem('2027-01-15', AMOUNT, { status })])).toEqual(expectedDays);
  });

  it('fires nothing for a reminder that is off', () => {
    expect(listFireDays([buildDueItem('2027-01-15', AMOUNT)], { enabled: false })).toEqual([]);
  });
});

describe('repeats', () => {
  it('runs from the first offset and past the date of an unpaid item', () => {
    const fireDays = listFireDays([buildDueItem('2027-01-15', AMOUNT)], { repeatEveryDays: 6 });

    expect(fireDays).toEqual([12, 18, 24, 30]);
  });

  it('ends on the date of an automatic payment', () => {
    const item = buildDueItem('2027-01-15', AMOUNT, { isAutopay: true });

    expect(listFireDays([item], { repeatEveryDays: 1 })).toEqual([12, 13, 14, 15]);
  });

  it('ends when the reminders of the next cycle start', () => {
    const items = [buildDueItem('2027-01-08', AMOUNT), buildDueItem('2027-01-22', AMOUNT)];

    expect(listFireDays(items, { repeatEveryDays: 10 })).toEqual([5, 15, 19, 29]);
  });

  it.each([
    ['is overdue', { status: 'overdue' }, [11, 26]],
    ['carries a missed minimum', { status: 'carried', missedMinimum: 2_500 }, [11, 26]],
    ['was cleared by hand', { status: 'unpaid' }, []],
  ] as const)('fires for a past item that %s', (_description, state, expectedDays) => {
    const fireDays = listFireDays([buildDueItem('2026-12-30', AMOUNT, state)], {
      repeatEveryDays: 15,
    });

    expect(fireDays).toEqual(expectedDays);
  });
});

describe('the notification queue', () => {
  it('leaves out demo items', () => {
    const events = listEvents([buildDueItem('2027-01-15', AMOUNT, { isDemo: true })]);

    expect(planNotificationQueue(events, TODAY).days).toEqual([]);
  });

  it('leaves out a reminder that is only sent by email', () => {
    const events = listEvents([buildDueItem('2027-01-15', AMOUNT)], { channels: ['email'] });

    expect(planNotificationQueue(events, TODAY).days).toEqual([]);
  });

  it('asks to open the app on the first day that does not fit', () => {
    const events = listEvents([buildDueItem('2027-01-04', AMOUNT)], { repeatEveryDays: 1 });

    expect(planNotificationQueue(events, TODAY).refreshDate).toBe(addDays(TODAY, 59));
  });

  it('holds at most 59 distinct days in order, each naming an item once', () => {
    const dueItem = fc
      .record({ itemIndex: fc.nat(99), dayOffset: fc.nat(365) })
      .map(({ itemIndex, dayOffset }) =>
        buildDueItem(addDays(TODAY, dayOffset), AMOUNT, { targetId: `item-${itemIndex}` }),
      );
    const settings = fc.record({
      offsetDays: fc.subarray([...REMINDER_OFFSETS], { minLength: 1 }),
      repeatEveryDays: fc.option(fc.integer({ min: 1, max: 90 })),
    });

    fc.assert(
      fc.property(fc.array(dueItem, { maxLength: 150, size: 'max' }), settings, (items, chosen) => {
        const { days } = planNotificationQueue(listEvents(items, chosen), TODAY);
        const dates = days.map(({ date }) => date);
        const listings = days.flatMap(({ date, events }) =>
          events.map(({ entry }) => date + entry.targetId),
        );

        expect(days.length).toBeLessThan(60);
        expect(dates).toEqual([...new Set(dates)].sort());
        expect(new Set(listings).size).toBe(listings.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('email rows', () => {
  const options = { today: TODAY, privacyMode: false, readOnlyIds: new Set<string>() };

  it('gives an estimate no amount', () => {
    const item = buildDueItem('2027-01-15', AMOUNT, { isEstimate: true });

    const rows = planEmailRows(listEvents([item], { channels: ['email'] }), options);

    expect(rows).toMatchObject([{ amountDue: null }]);
  });

  it('leaves out demo items', () => {
    const item = buildDueItem('2027-01-15', AMOUNT, { isDemo: true });

    expect(planEmailRows(listEvents([item], { channels: ['email'] }), options)).toEqual([]);
  });

  it('keeps the soonest 5,000 rows', () => {
    const items = Array.from({ length: 100 }, (_, index) =>
      buildDueItem('2027-01-04', AMOUNT, { targetId: `item-${index}` }),
    );
    const events = listEvents(items, { channels: ['email'], repeatEveryDays: 1 });

    const rows = planEmailRows(events, options);

    expect(rows).toHaveLength(5_000);
    expect(rows[0]?.fireAt).toBe(new Date(2027, 0, 1, 9).getTime());
  });
});
