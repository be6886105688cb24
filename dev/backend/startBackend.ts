import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { toUtcDate } from '../../functions/src/dates';
import { getEmulatorConfig, LOOPBACK_HOST, PORTS } from './addresses';
import { createAdminApp } from './adminApp';
import { createBackendControls, type ReceivedMail } from './controls';
import { startControlServer } from './controlServer';
import { startEmulators } from './emulators';
import { startMailSink } from './mailSink';
import { createSeedFeed } from './seed/createSeedFeed';

const SCHEDULE_INTERVAL_MS = 60_000;
const FEED_REQUESTS = ['getProducts', 'getOffers?region=US', 'getRates'];

export interface Backend {
  stop(): Promise<void>;
}

/** The emulator starts a process on a function's first request, which could outlast the app's 10 s. */
async function preloadFeedFunctions(host: string): Promise<void> {
  const { functionsUrl } = getEmulatorConfig(host);
  await Promise.all(
    FEED_REQUESTS.map(async (request) => (await fetch(`${functionsUrl}/${request}`)).arrayBuffer()),
  );
}

/** Starts the emulators, the mail sink and the control server, and publishes the seed feed. */
export async function startBackend({
  host = LOOPBACK_HOST,
  runsSchedules = true,
}: {
  /** The address to listen on. Any but loopback opens the backend to the local network. */
  host?: string;
  /** With `false`, scheduled functions run only through `runScheduledFunctions`. */
  runsSchedules?: boolean;
} = {}): Promise<Backend> {
  const hosts = { listenHost: host, connectHost: host === '0.0.0.0' ? LOOPBACK_HOST : host };
  const controls = createBackendControls(hosts.connectHost);
  const app = createAdminApp(hosts.connectHost);
  const mail: ReceivedMail[] = [];
  const parts: Backend[] = [{ stop: () => deleteApp(app) }];

  async function stop(): Promise<void> {
    for (const part of parts.splice(0).reverse()) await part.stop();
  }

  try {
    parts.push(await startMailSink(PORTS.smtp, (received) => mail.push(received)));
    parts.push(await startControlServer({ ...hosts, firestore: getFirestore(app), mail }));
    parts.push(await startEmulators(hosts));
    await controls.publishFeed(createSeedFeed(toUtcDate(Date.now())));
    await preloadFeedFunctions(hosts.connectHost);
  } catch (error) {
    await stop();
    throw error;
  }
  if (runsSchedules) {
    const timer = setInterval(
      () => controls.runScheduledFunctions().catch(console.error),
      SCHEDULE_INTERVAL_MS,
    );
    parts.push({ stop: async () => clearInterval(timer) });
  }
  return { stop };
}
