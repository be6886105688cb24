import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import type {
  NotificationChannel,
  NotificationResponse,
  PushPermission,
  PushService,
} from '@/services/push';

const PAYABLE_CATEGORY = 'payable';
const MARK_PAID_ACTION = 'markPaid';
const WAS_PROMPTED_KEY = 'device:wasPromptedForNotifications';

const linkDataSchema = z.object({ url: z.string(), dueItemId: z.string().optional() });

// Each platform reports a trigger in its own shape, so the fire time travels in the data.
const scheduledDataSchema = linkDataSchema.extend({
  channel: z.enum(['reminders', 'prices', 'budgets']),
  fireAt: z.number(),
});

// Android 13 reports the same status before the first prompt and after one refusal, and sets
// `granted` for a permission that is held while the app's notifications are turned off.
async function getPermission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  const wasPrompted = (await AsyncStorage.getItem(WAS_PROMPTED_KEY)) !== null;
  const isFirstRequest = status === 'undetermined' || (canAskAgain && !granted && !wasPrompted);
  return isFirstRequest ? 'undetermined' : 'denied';
}

function createTrigger(
  when: Date | null,
  channelId: NotificationChannel,
): Notifications.NotificationTriggerInput {
  const { DATE, CALENDAR } = Notifications.SchedulableTriggerInputTypes;
  if (!when) return { channelId };
  if (Platform.OS === 'android') return { type: DATE, date: when, channelId };
  // iOS turns a date trigger into a countdown. A calendar trigger follows the time zone.
  return {
    type: CALENDAR,
    year: when.getFullYear(),
    month: when.getMonth() + 1,
    day: when.getDate(),
    hour: when.getHours(),
    minute: when.getMinutes(),
  };
}

/** A force stop on Android drops the alarms, although the notifications are still listed. */
async function restoreAlarms(): Promise<void> {
  for (const { id, when, body } of await devicePush.listScheduled()) {
    if (when.getTime() > Date.now()) await devicePush.scheduleLocal(id, when, body);
  }
}

function reportResponse(
  response: Notifications.NotificationResponse,
  listener: (response: NotificationResponse) => void,
): void {
  // Clearing keeps a reload from repeating the Mark paid action.
  Notifications.clearLastNotificationResponse();
  const { identifier, content } = response.notification.request;
  const { data } = linkDataSchema.safeParse(content.data);
  if (!data) return;
  void Notifications.dismissNotificationAsync(identifier);
  listener({
    ...data,
    action: response.actionIdentifier === MARK_PAID_ACTION ? 'markPaid' : 'open',
  });
}

export const devicePush: PushService = {
  async configure({ channels, markPaid }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await Notifications.setNotificationCategoryAsync(PAYABLE_CATEGORY, [
      {
        identifier: MARK_PAID_ACTION,
        buttonTitle: markPaid,
        options: { opensAppToForeground: true },
      },
    ]);
    if (Platform.OS !== 'android') return;
    for (const [channelId, name] of Object.entries(channels)) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      });
    }
    await restoreAlarms();
  },
  getPermission,
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(WAS_PROMPTED_KEY, 'true');
    return getPermission();
  },
  openSettings: () => Linking.openSettings(),
  async scheduleLocal(id, when, { title, text, ...data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body: text,
        sound: true,
        data: when ? { ...data, fireAt: when.getTime() } : data,
        ...(data.dueItemId ? { categoryIdentifier: PAYABLE_CATEGORY } : {}),
      },
      trigger: createTrigger(when, data.channel),
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.flatMap(({ identifier, content }) => {
      const { data } = scheduledDataSchema.safeParse(content.data);
      if (!data) return [];
      const { fireAt, ...link } = data;
      const body = { ...link, title: content.title ?? '', text: content.body ?? '' };
      return [{ id: identifier, when: new Date(fireAt), body }];
    });
  },
  async registerToken() {
    // The call rejects in Expo Go and in a build without push credentials.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    if (token?.type !== 'ios' && token?.type !== 'android') return null;
    return { platform: token.type, token: token.data };
  },
  onResponse(listener) {
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse, listener);
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      reportResponse(response, listener),
    );
    return () => subscription.remove();
  },
};
