import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from './push';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));

const WHEN = new Date(2027, 0, 12, 9);
const BODY = {
  channel: 'reminders',
  title: 'Summit Visa',
  text: '$1,250.00 due today',
  url: 'duemap://card/visa',
  dueItemId: 'card:visa:2026-12',
} as const;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

function setNativePermission(status: string, granted: boolean, canAskAgain: boolean) {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({
    status,
    granted,
    canAskAgain,
  });
}

it.each([
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['iOS after a refusal', 'denied', false, false, 'denied'],
  ['Android before the prompt', 'denied', false, true, 'undetermined'],
  ['Android with notifications turned off', 'denied', true, true, 'denied'],
  ['a grant', 'granted', true, true, 'granted'],
])('reads the permission of %s', async (_state, status, granted, canAskAgain, expected) => {
  setNativePermission(status, granted, canAskAgain);

  expect(await devicePush.getPermission()).toBe(expected);
});

it('remembers a refusal that Android reports as if it had never asked', async () => {
  setNativePermission('denied', false, true);

  await devicePush.requestPermission();

  expect(await devicePush.getPermission()).toBe('denied');
});

it('schedules by wall clock on iOS, and by instant on a channel on Android', async () => {
  const trigger = Platform.select<object>({
    ios: { type: 'calendar', year: 2027, month: 1, day: 12, hour: 9, minute: 0 },
    android: { type: 'date', date: WHEN, channelId: 'reminders' },
  });

  await devicePush.scheduleLocal('reminder', WHEN, BODY);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger }),
  );
});

it('lists a notification exactly as it was scheduled, so that it counts as unchanged', async () => {
  await devicePush.scheduleLocal('reminder', WHEN, BODY);
  const requests = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.flat();
  (Notifications.getAllScheduledNotificationsAsync as jest.Mock).mockResolvedValue(requests);

  expect(await devicePush.listScheduled()).toStrictEqual([
    { id: 'reminder', when: WHEN, body: BODY },
  ]);
});
