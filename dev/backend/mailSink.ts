import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './addresses';
import type { ReceivedMail } from './controls';

interface MailSink {
  port: number;
  stop(): Promise<void>;
}

/** An SMTP server on loopback that delivers nothing. A `port` of 0 takes any free port. */
export async function startMailSink(
  port: number,
  onMail: (mail: ReceivedMail) => void,
): Promise<MailSink> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(({ subject = '', text = '', html, headerLines }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join(', ');
          const headers = Object.fromEntries(
            headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()]),
          );
          onMail({ to, subject, text, html: html || '', headers });
        })
        .then(() => callback(), callback);
    },
  });
  // A client that disconnects is reported here, and `once` below reports a port in use.
  server.on('error', () => {});
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    port: (server.server.address() as AddressInfo).port,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
