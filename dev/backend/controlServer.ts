import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { toUtcDate } from '../../functions/src/dates';
import { readProductFeed } from '../../functions/src/feed/feedDocuments';
import { parseFeedFile } from '../../functions/src/feed/feedFile';
import { publishFeed } from '../../functions/src/feed/publishFeed';
import { getEmulatorConfig, PORTS } from './addresses';
import type { ReceivedMail } from './controls';

const SCHEDULED_FUNCTIONS = ['sendReminderEmails', 'checkPriceDrops'];

const priceChangeSchema = z.object({ productId: z.string(), price: z.number() });

function publishFile(firestore: Firestore, file: unknown): Promise<void> {
  return publishFeed(firestore, parseFeedFile(file, toUtcDate(Date.now())));
}

async function publishPrice(firestore: Firestore, body: unknown): Promise<void> {
  const { productId, price } = priceChangeSchema.parse(body);
  const product = (await readProductFeed(firestore))?.products.find(({ id }) => id === productId);
  if (!product) throw new Error(`The feed has no product "${productId}"`);
  await publishFile(firestore, { products: [{ ...product, currentPrice: price }] });
}

/** The emulator has no scheduler, but serves each scheduled function at `<name>-0`. */
async function runScheduledFunctions(host: string): Promise<void> {
  await Promise.all(
    SCHEDULED_FUNCTIONS.map(async (name) => {
      const url = `${getEmulatorConfig(host).functionsUrl}/${name}-0`;
      const response = await fetch(url, { method: 'POST' });
      if (!response.ok) throw new Error(`${name} answered with status ${response.status}`);
    }),
  );
}

/** Serves the calls of `BackendControls`, and records the dev push sender's pushes. */
export async function startControlServer(options: {
  listenHost: string;
  connectHost: string;
  firestore: Firestore;
  mail: readonly ReceivedMail[];
}): Promise<{ stop(): Promise<void> }> {
  const { listenHost, connectHost, firestore, mail } = options;
  const pushes: unknown[] = [];
  const routes: Record<string, (body: unknown) => unknown> = {
    'GET /mail': () => mail,
    'GET /pushes': () => pushes,
    'POST /pushes': (push) => pushes.push(push),
    'POST /feed': (file) => publishFile(firestore, file),
    'POST /price': (change) => publishPrice(firestore, change),
    'POST /jobs': () => runScheduledFunctions(connectHost),
  };
  const server = createServer(async (request, response) => {
    // The browser preview is served from another port.
    response.setHeader('Access-Control-Allow-Origin', '*');
    try {
      const route = routes[`${request.method} ${request.url}`];
      if (!route) throw new Error(`Expected one of: ${Object.keys(routes).join(', ')}`);
      const result = await route(JSON.parse((await readText(request)) || 'null'));
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(result ?? null));
    } catch (error) {
      response.writeHead(400, { 'Content-Type': 'text/plain' }).end(String(error));
    }
  });
  await once(server.listen(PORTS.controls, listenHost), 'listening');
  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
