import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addRemindedCard, addRemindedItems, setReminder } from '@test/fixtures/reminders';
import { setTimeZone } from '@test/setTimeZone';
import { deleteCard } from '@/stores/cards/cardActions';
import { setCardStatus } from '@/stores/cards/cardPaymentActions';
import { showSystemPermissionPrompt } from './notificationPermission';
import { startReminderSync } from './startReminderSync';

let stores: TestStores;
let stopSync: () => void;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['Date'] });
  setTimeZone('America/New_York');
  stores = await createTestStores();
  stopSync = startReminderSync(stores);
});

afterEach(() => {
  stopSync();
  setTimeZone();
  jest.useRealTimers();
});

const waitForSync = () => jest.advanceTimersByTimeAsync(1_000);
const findPending = (date: string) => stores.services.push.scheduled.get(`reminder-${date}`);

describe('after a write', () => {
  it('schedules nothing until the tap has been answered', async () => {
    await addRemindedCard(stores);

    expect(stores.services.push.scheduled.size).toBe(0);
  });

  it('cancels the paid cycle and keeps the next', async () => {
    const cardId = await addRemindedCard(stores, { repeatEveryDays: 2 });
    await waitForSync();

    await setCardStatus(stores, { cardId, status: 'paid' });
    await waitForSync();

    expect([...stores.services.push.scheduled.keys()].sort()[0]).toBe('reminder-2027-02-12');
  });

  it('schedules the cycle again when its payment is undone', async () => {
    const cardId = await addRemindedCard(stores);
    const undo = await setCardStatus(stores, { cardId, status: 'paid' });
    await waitForSync();

    await undo();
    await waitForSync();

    expect(findPending('2027-01-12')).toBeDefined();
  });

  it('cancels everything for a deleted item', async () => {
    const cardId = await addRemindedCard(stores);
    await waitForSync();

    await deleteCard(stores, cardId);
    await waitForSync();

    expect(stores.services.push.scheduled.size).toBe(0);
  });

  it('touches only the notification that changed', async () => {
    const cardId = await addRemindedCard(stores);
    await waitForSync();
    const scheduleLocal = jest.spyOn(stores.services.push, 'scheduleLocal');
    const cancel = jest.spyOn(stores.services.push, 'cancel');

    await setCardStatus(stores, { cardId, status: 'min_paid' });
    await waitForSync();

    expect(scheduleLocal.mock.calls.map(([id]) => id)).toEqual(['reminder-2027-01-12']);
    expect(cancel).not.toHaveBeenCalled();
  });

  it('does not drop a request that is made during a run', async () => {
    const cardId = await addRemindedCard(stores);
    const { push } = stores.services;
    const scheduleLocal = push.scheduleLocal.bind(push);
    jest.spyOn(push, 'scheduleLocal').mockImplementation(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 5_000));
      await scheduleLocal(...parameters);
    });
    await waitForSync();

    await setReminder(stores, 'card', cardId, { enabled: false });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(push.scheduled.size).toBe(0);
  });

  it('never has more than 60 pending for 100 items as the days pass', async () => {
    await stores.settings.update({ tier: 'max', tierExpiresAt: Date.UTC(2030, 0) });
    await addRemindedItems(stores, 100, { offsetDays: [7, 3, 1, 0] });
    const { scheduled } = stores.services.push;
    const pendingCounts: number[] = [];
    jest.spyOn(stores.services.push, 'scheduleLocal').mockImplementation(async (id, when, body) => {
      if (when) pendingCounts.push(scheduled.set(id, { id, when, body }).size);
    });

    await waitForSync();
    await advanceToDate(stores, '2027-01-30');
    await waitForSync();

    expect(Math.max(...pendingCounts)).toBe(60);
  });

  it('reports a failure to schedule', async () => {
    jest.spyOn(stores.services.push, 'scheduleLocal').mockRejectedValue(new Error('refused'));

    await addRemindedCard(stores);
    await waitForSync();

    expect(stores.toasts.getState().toast?.message).toMatch(/couldn’t be scheduled/);
  });
});

describe('after a change of settings', () => {
  it.each([
    [{ privacyMode: true }, '•••• due on Fri, Jan 15'],
    [{ language: 'es' }, '$1,250.00 vence el vie, 15 ene'],
    [{ region: 'DE' }, '1.250,00\u00a0$ due on Fri, 15 Jan'],
  ] as const)('rewrites pending notifications for %j', async (changes, expectedText) => {
    await addRemindedCard(stores);
    await waitForSync();

    await stores.settings.update(changes);
    await waitForSync();

    expect(findPending('2027-01-12')?.body.text).toBe(expectedText);
  });

  it('translates the channel names and the action', async () => {
    await waitForSync();
    const configure = jest.spyOn(stores.services.push, 'configure');

    await stores.settings.update({ language: 'de' });
    await waitForSync();

    expect(configure).toHaveBeenCalledWith(
      expect.objectContaining({ markPaid: 'Als bezahlt markieren' }),
    );
  });
});

describe('09:00 local time', () => {
  it.each([
    ['2027-03-12', '2027-03-12T14:00:00.000Z'],
    ['2027-03-14', '2027-03-14T13:00:00.000Z'],
    ['2027-11-12', '2027-11-12T14:00:00.000Z'],
  ])('holds on %s, around the daylight-saving changes', async (date, expectedTime) => {
    await addRemindedCard(stores, { offsetDays: [3, 1] });
    await waitForSync();

    expect(findPending(date)?.when.toISOString()).toBe(expectedTime);
  });

  it('follows a change of time zone while the app is open', async () => {
    await addRemindedCard(stores);
    await waitForSync();

    setTimeZone('Asia/Dubai');
    await jest.advanceTimersByTimeAsync(61_000);

    expect(findPending('2027-02-12')?.when.toISOString()).toBe('2027-02-12T05:00:00.000Z');
  });

  it('delivers the day’s reminder at once on arrival where 09:00 has passed', async () => {
    await addRemindedCard(stores);
    await waitForSync();

    setTimeZone('Europe/Berlin');
    stores.services.activity.emitForeground();
    await waitForSync();

    expect(stores.services.push.delivered.map(({ id }) => id)).toEqual(['reminder-2027-01-12']);
  });

  it('does not repeat a reminder that has fired', async () => {
    const { clock, push, activity } = stores.services;
    await addRemindedCard(stores);
    await waitForSync();

    clock.setDate('2027-01-12', 10);
    push.fireDue(clock.now());
    activity.emitForeground();
    await waitForSync();

    expect(push.delivered).toHaveLength(1);
    expect(findPending('2027-01-12')).toBeUndefined();
  });
});

describe('the permission', () => {
  it('schedules as soon as it is granted at the prompt', async () => {
    stores.services.push.permission = 'undetermined';
    await addRemindedCard(stores);
    await waitForSync();

    await showSystemPermissionPrompt(stores);
    await waitForSync();

    expect(findPending('2027-01-12')).toBeDefined();
  });

  it('schedules on return from granting it in Settings', async () => {
    const { push, activity } = stores.services;
    push.permission = 'denied';
    await addRemindedCard(stores);
    await waitForSync();

    push.permission = 'granted';
    activity.emitForeground();
    await waitForSync();

    expect(findPending('2027-01-12')).toBeDefined();
  });
});
