import { createTransport } from 'nodemailer';
import type { Mailer } from '../services';

/** Under the app's 10 s timeout, so that a sign-in request fails with an answer. */
const CONNECTION_TIMEOUT_MS = 8_000;
const SOCKET_TIMEOUT_MS = 30_000;

interface SmtpSettings {
  host: string;
  port: number;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
  from: string;
}

export function createSmtpMailer({ from, ...server }: SmtpSettings): Mailer & { close(): void } {
  const transport = createTransport({
    ...server,
    pool: true,
    maxConnections: 10,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
    close: () => transport.close(),
  };
}
