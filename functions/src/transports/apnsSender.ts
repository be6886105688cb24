import { Notification, type Provider } from '@parse/node-apn';
import type { PushSender } from '../services';

const DEAD_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

export function createApnsSender(provider: Provider, bundleId: string): PushSender {
  return {
    async send(token, { title, text, url }) {
      const notification = new Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body: text },
        sound: 'default',
        // expo-notifications hands an APNs payload's `body` to the app as `content.data`.
        payload: { body: { url } },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? 'no response';
      if (DEAD_TOKEN_REASONS.includes(reason)) return 'deadToken';
      throw new Error(`APNs did not accept the push: ${reason}`, { cause: failure.error });
    },
  };
}
