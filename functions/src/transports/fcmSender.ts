import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';
import type { PushSender } from '../services';

/** The message's shape is fixed, so an invalid argument can only be the token. */
const DEAD_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
  'messaging/invalid-argument',
];

export function createFcmSender(messaging: Pick<Messaging, 'send'>): PushSender {
  return {
    async send(token, { title, text, url }) {
      try {
        await messaging.send({
          token,
          notification: { title, body: text },
          // expo-notifications hands an FCM message's `data` to the app as `content.data`.
          data: { url },
          android: { priority: 'high', notification: { channelId: 'prices', tag: url } },
        });
        return 'sent';
      } catch (error) {
        if (error instanceof FirebaseMessagingError && DEAD_TOKEN_CODES.includes(error.code)) {
          return 'deadToken';
        }
        throw error;
      }
    },
  };
}
