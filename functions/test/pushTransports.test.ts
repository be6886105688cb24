import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { json as readJson } from 'node:stream/consumers';
import { Provider } from '@parse/node-apn';
import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { md, pki } from 'node-forge';
import { LOOPBACK_HOST, PROJECT_ID } from '@dev/backend/addresses';
import { createApnsSender } from '../src/transports/apnsSender';
import { createFcmSender } from '../src/transports/fcmSender';

// The real libraries run against loopback servers that answer as FCM and APNs are documented to.

const MESSAGE = { title: 'Price drop', text: 'Now $89.00', url: 'duemap://product/p1' };
const PEM = { format: 'pem', type: 'pkcs8' };

let reply;
let received;

async function respond(request, response) {
  received = { path: request.url, headers: request.headers, body: await readJson(request) };
  response.writeHead(reply.status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(reply.body));
}

async function listen(server) {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return server.address().port;
}

function createLoopbackCertificate() {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export(PEM);
  const privateKey = pki.privateKeyFromPem(key);
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject([{ name: 'commonName', value: 'test' }]);
  certificate.setIssuer(certificate.subject.attributes);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK_HOST }] },
  ]);
  certificate.sign(privateKey, md.sha256.create());
  return { key, cert: pki.certificateToPem(certificate) };
}

describe('the FCM sender', () => {
  const server = createServer(respond);
  let sender;

  const createError = (errorCode) => ({
    error: {
      details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
    },
  });

  beforeAll(async () => {
    const port = await listen(server);
    // The SDK's host is fixed, so its agent opens every connection to the loopback server.
    const httpAgent = new Agent();
    httpAgent.createConnection = () => connect(port, LOOPBACK_HOST);
    const credential = { getAccessToken: async () => ({ access_token: 'test', expires_in: 3600 }) };
    const app = initializeApp({ projectId: PROJECT_ID, credential, httpAgent }, randomUUID());
    sender = createFcmSender(getMessaging(app));
  });

  afterAll(() => void server.close());

  it('sends the link as data, on the prices channel', async () => {
    reply = { status: 200, body: { name: 'message-1' } };

    expect(await sender.send('token-1', MESSAGE)).toBe('sent');
    expect(received.body.message).toMatchObject({
      token: 'token-1',
      notification: { title: MESSAGE.title, body: MESSAGE.text },
      data: { url: MESSAGE.url },
      android: { notification: { channel_id: 'prices' } },
    });
  });

  it.each([
    [404, 'UNREGISTERED'],
    [400, 'INVALID_ARGUMENT'],
  ])('reports status %i with %s as a dead token', async (status, errorCode) => {
    reply = { status, body: createError(errorCode) };

    expect(await sender.send('token-1', MESSAGE)).toBe('deadToken');
  });

  it('rejects when the quota is exceeded', async () => {
    reply = { status: 429, body: createError('QUOTA_EXCEEDED') };

    await expect(sender.send('token-1', MESSAGE)).rejects.toMatchObject({
      code: 'messaging/message-rate-exceeded',
    });
  });
});

describe('the APNs sender', () => {
  const certificate = createLoopbackCertificate();
  const server = createSecureServer(certificate, respond);
  let provider;
  let sender;

  beforeAll(async () => {
    const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export(PEM);
    provider = new Provider({
      address: LOOPBACK_HOST,
      manageChannelsAddress: LOOPBACK_HOST,
      port: await listen(server),
      ca: [certificate.cert],
      token: { key, keyId: 'key', teamId: 'team' },
    });
    sender = createApnsSender(provider, 'test.duemap');
  });

  afterAll(async () => {
    await provider.shutdown();
    server.close();
  });

  it("sends the link in the payload's body, to the app's topic", async () => {
    reply = { status: 200 };

    expect(await sender.send('ab12', MESSAGE)).toBe('sent');
    expect(received).toMatchObject({
      path: '/3/device/ab12',
      headers: { 'apns-topic': 'test.duemap', 'apns-push-type': 'alert' },
      body: {
        aps: { alert: { title: MESSAGE.title, body: MESSAGE.text } },
        body: { url: MESSAGE.url },
      },
    });
  });

  it.each([
    [410, 'Unregistered'],
    [400, 'BadDeviceToken'],
  ])('reports status %i with %s as a dead token', async (status, reason) => {
    reply = { status, body: { reason } };

    expect(await sender.send('ab12', MESSAGE)).toBe('deadToken');
  });

  it("rejects when the server's own key is refused", async () => {
    reply = { status: 403, body: { reason: 'InvalidProviderToken' } };

    await expect(sender.send('ab12', MESSAGE)).rejects.toThrow('InvalidProviderToken');
  });
});
