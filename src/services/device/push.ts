import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import type { NotificationResponse, PushPermission, PushService } from '@/services/push';

const PAYABLE_CATEGORY = 'payable';
const MARK_PAID_ACTION = 'markPaid';

const linkDataSchema = z.object({ url: z.string(), dueItemId: z.string().optional() });

// iOS reports a date trigger as an interval, so the fire time travels in the data.
const scheduledDataSchema = linkDataSchema.extend({
  channel: z.enum(['reminders', 'prices', 'budgets']),
  fireAt: z.number(),
});

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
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
  },
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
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
      trigger: when
        ? {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: when,
            channelId: data.channel,
          }
        : { channelId: data.channel },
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
