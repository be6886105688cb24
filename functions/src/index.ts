import { Provider } from '@parse/node-apn';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret } from 'firebase-functions/params';
import { z } from 'zod';
import { createFunctions } from './createFunctions';
import { ApiError } from './http/apiError';
import type { ServerServices } from './services';
import { createApnsSender } from './transports/apnsSender';
import { createFcmSender } from './transports/fcmSender';
import { createSmtpMailer } from './transports/smtpMailer';

const settingsSchema = z.object({
  signingKey: z.string().min(32),
  functionsUrl: z.url({ protocol: /^https$/ }),
  smtp: z.object({
    host: z.string(),
    port: z.int(),
    auth: z.object({ user: z.string(), pass: z.string() }),
    from: z.string(),
  }),
  apns: z.object({
    bundleId: z.string(),
    production: z.boolean(),
    token: z.object({ key: z.string(), keyId: z.string(), teamId: z.string() }),
  }),
});

const settingsSecret = defineJsonSecret('SERVER_SETTINGS');

initializeApp();
// Bounds the cost of a flood of requests.
setGlobalOptions({ maxInstances: 10 });

function createServices(): ServerServices {
  const { signingKey, functionsUrl, smtp, apns } = settingsSchema.parse(settingsSecret.value());
  const { bundleId, ...providerOptions } = apns;
  return {
    auth: getAuth(),
    firestore: getFirestore(),
    mailer: createSmtpMailer({ ...smtp, requireTLS: true }),
    pushSenders: {
      android: createFcmSender(getMessaging()),
      ios: createApnsSender(new Provider(providerOptions), bundleId),
    },
    receiptVerifier: {
      verify: () => Promise.reject(new ApiError('unavailable', 'No store is connected')),
    },
    signingKey,
    functionsUrl,
    getNow: Date.now,
  };
}

module.exports = createFunctions({
  firestore: getFirestore(),
  secrets: [settingsSecret],
  createServices,
});
