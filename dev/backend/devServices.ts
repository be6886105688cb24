import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { PushSender, ServerServices } from '../../functions/src/services';
import { createSmtpMailer } from '../../functions/src/transports/smtpMailer';
import { parseSandboxReceipt } from '../fakes/sandboxReceipt';
import { getEmulatorConfig, LOOPBACK_HOST, PORTS } from './addresses';
import { callControl } from './controls';

export function createSinkMailer(port: number): ReturnType<typeof createSmtpMailer> {
  const from = 'Duemap <mail@duemap.test>';
  return createSmtpMailer({ host: LOOPBACK_HOST, port, requireTLS: false, from });
}

/** Real SMTP to the mail sink, pushes recorded by the control server, and sandbox receipts. */
export function createDevServices(app: App, host: string): ServerServices {
  const pushSender: PushSender = {
    async send(token, message) {
      await callControl(host, '/pushes', { token, ...message });
      return 'sent';
    },
  };
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    mailer: createSinkMailer(PORTS.smtp),
    pushSenders: { android: pushSender, ios: pushSender },
    receiptVerifier: { verify: async (receipt) => parseSandboxReceipt(receipt, Date.now()) },
    signingKey: 'dev-signing-key',
    functionsUrl: getEmulatorConfig(host).functionsUrl,
    getNow: Date.now,
  };
}
