import { once } from 'node:events';
import { createServer } from 'node:http';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { initializeApp } from 'firebase/app';
import { createServerClient } from '@/services/device/server/createServerClient';
import { LOOPBACK_HOST, PROJECT_ID } from '@dev/backend/addresses';
import { createClient } from './support/client';
import { KETTLE, KETTLE_ALERT } from './support/fixtures';

const PAGE = {
  version: 'v1',
  asOfDate: '2025-03-01',
  pageIndex: 0,
  pageCount: 1,
  products: [{ ...KETTLE, history: [] }],
};

let server;

/** Returns a client whose functions and Firestore are a loopback server that runs `respond`. */
async function createClientOf(respond) {
  server = createServer(respond).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, `port-${port}`));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, port);
  return createClient({ firestore, functionsUrl: `http://${LOOPBACK_HOST}:${port}` });
}

beforeAll(() => setLogLevel('silent'));

afterEach(() => {
  jest.useRealTimers();
  server?.close().closeAllConnections();
});

it.each([
  [500, 'Internal Server Error', 'refused'],
  [503, '{"error":"unavailable","message":""}', 'refused'],
  [429, '{"error":"rateLimited","message":""}', 'rateLimited'],
  [400, '{"error":"wrongCode","message":""}', 'wrongCode'],
  [400, '{"error":"expiredCode","message":""}', 'expiredCode'],
  [200, '<html>Sign in to this network</html>', 'malformed'],
  [200, '{"products":7}', 'malformed'],
  [200, 'null', 'malformed'],
])('reports status %i with %s as %s', async (status, body, kind) => {
  const client = await createClientOf((_request, response) => response.writeHead(status).end(body));

  await expect(client.getProducts()).rejects.toMatchObject({ name: 'ServerError', kind });
});

it('reports pages of two publications as malformed', async () => {
  const client = await createClientOf(({ url }, response) =>
    response.end(
      JSON.stringify({ ...PAGE, pageCount: 2, version: url.includes('?') ? 'v2' : 'v1' }),
    ),
  );

  await expect(client.getProducts()).rejects.toMatchObject({ kind: 'malformed' });
});

it('reports a dropped connection to a function as unreachable', async () => {
  const client = await createClientOf((request) => request.destroy());

  await expect(client.getRates()).rejects.toMatchObject({ kind: 'unreachable' });
});

it('reports a dropped connection to Firestore as unreachable', async () => {
  const client = await createClientOf((request) => request.destroy());
  await client.ensureSession();

  await expect(client.getEntitlement()).rejects.toMatchObject({ kind: 'unreachable' });
});

it('times out after 10 s', async () => {
  const client = await createClientOf(() => {});
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  const request = client.getRates();
  jest.advanceTimersByTime(10_000);

  await expect(request).rejects.toMatchObject({ kind: 'timeout' });
});

it('needs a session to upload price alerts', async () => {
  await expect(createClient().replacePriceAlerts([KETTLE_ALERT])).rejects.toMatchObject({
    kind: 'unauthenticated',
  });
});

it.each(Object.keys(createServerClient(null)))(
  'fails %s as unreachable with no Firebase configuration',
  async (method) => {
    await expect(createServerClient(null)[method]()).rejects.toMatchObject({ kind: 'unreachable' });
  },
);
