import { CLIENT_PATHS, MAX_PRICE_ALERTS } from '@duemap/contracts';
import { FieldValue } from 'firebase-admin/firestore';
import { checkPriceDrops } from '../src/priceDrops/checkPriceDrops';
import {
  clearCollections,
  createTestServices,
  firestore,
  publish,
  silenceErrorLog,
} from './support/admin';
import { controls, createClient } from './support/client';
import { KETTLE, KETTLE_ALERT, PUSH_REGISTRATION } from './support/fixtures';

let client;
let services;
let sendToAndroid;
let sendToIos;

async function createSubscriber(registration = PUSH_REGISTRATION, alerts = [KETTLE_ALERT]) {
  const subscriber = createClient();
  await subscriber.ensureSession();
  await subscriber.replacePushRegistration(registration);
  await subscriber.replacePriceAlerts(alerts);
  return subscriber;
}

async function checkAtPrices(...prices) {
  for (const currentPrice of prices) {
    await publish({ products: [{ ...KETTLE, currentPrice }] });
    await checkPriceDrops(services);
  }
}

beforeEach(async () => {
  await clearCollections('feed', 'users', 'jobs');
  await publish({ products: [KETTLE] });
  client = await createSubscriber();
  sendToAndroid = jest.fn().mockResolvedValue('sent');
  sendToIos = jest.fn().mockResolvedValue('sent');
  services = createTestServices({
    pushSenders: { android: { send: sendToAndroid }, ios: { send: sendToIos } },
  });
});

it('acceptance check 12: a drop from 100 to 89 under a target of 90 sends one push', async () => {
  await controls.runScheduledFunctions();
  await controls.publishPrice('p1', 89);

  await controls.runScheduledFunctions();
  await controls.runScheduledFunctions();

  expect(await controls.listPushes()).toEqual([
    {
      token: 'token-1',
      title: 'Price drop: Kettle',
      text: 'Now $89.00. Your target was $90.00.',
      url: 'duemap://product/p1',
    },
  ]);
});

it.each([
  [[90.01], 0],
  [[90], 1],
  [[89, 85, 90], 1],
  [[89, 95, 88], 2],
])('over the prices %j sends %i pushes', async (prices, expectedCount) => {
  await checkAtPrices(...prices);

  expect(sendToAndroid).toHaveBeenCalledTimes(expectedCount);
});

it('checks a target uploaded after the feed was checked', async () => {
  await checkAtPrices(95);
  await client.replacePriceAlerts([{ ...KETTLE_ALERT, targetPrice: 9600 }]);

  await checkPriceDrops(services);

  expect(sendToAndroid).toHaveBeenCalledTimes(1);
});

it('does not re-arm when the app uploads the same target again', async () => {
  await checkAtPrices(89);
  await client.replacePriceAlerts([KETTLE_ALERT]);

  await checkAtPrices(88);

  expect(sendToAndroid).toHaveBeenCalledTimes(1);
});

it('sends nothing for a target that was met when it was set', async () => {
  await client.replacePriceAlerts([{ productId: 'p1', targetPrice: 12_000, isArmed: false }]);

  await checkAtPrices(100);

  expect(sendToAndroid).not.toHaveBeenCalled();
});

it('sends nothing for a removed alert', async () => {
  await client.replacePriceAlerts([]);

  await checkAtPrices(89);

  expect(sendToAndroid).not.toHaveBeenCalled();
});

it('records no delivery without a push token', async () => {
  await client.replacePushRegistration(null);

  await checkAtPrices(89);

  expect(await client.listAlertDeliveries()).toEqual([]);
});

it('tells the app what it delivered', async () => {
  await checkAtPrices(89);

  expect(await client.listAlertDeliveries()).toEqual([
    { productId: 'p1', targetPrice: 9000, price: 8900, deliveredAt: services.now },
  ]);
});

it('sends an iOS token to the iOS sender alone', async () => {
  await client.replacePushRegistration({ ...PUSH_REGISTRATION, platform: 'ios' });

  await checkAtPrices(89);

  expect([sendToIos.mock.calls.length, sendToAndroid.mock.calls.length]).toEqual([1, 0]);
});

it('sends once across overlapping runs', async () => {
  await publish({ products: [{ ...KETTLE, currentPrice: 89 }] });

  const results = await Promise.all([1, 2, 3].map(() => checkPriceDrops(services)));

  expect(sendToAndroid).toHaveBeenCalledTimes(1);
  expect(results.map(({ failedCount }) => failedCount)).toEqual([0, 0, 0]);
});

it('retries only the push that failed', async () => {
  silenceErrorLog();
  await createSubscriber({ ...PUSH_REGISTRATION, platform: 'ios' });
  sendToAndroid.mockRejectedValueOnce(new Error('FCM is unavailable'));
  await checkAtPrices(89);

  const retryResult = await checkPriceDrops(services);

  expect(retryResult).toEqual({ sentCount: 1, failedCount: 0 });
  expect([sendToAndroid.mock.calls.length, sendToIos.mock.calls.length]).toEqual([2, 1]);
});

it('deletes a dead token', async () => {
  sendToAndroid.mockResolvedValue('deadToken');
  const { userId } = await client.getSession();

  await checkAtPrices(89);

  expect((await firestore.collection(CLIENT_PATHS.pushTokens(userId)).get()).size).toBe(0);
});

it('pages through the largest upload of alerts', async () => {
  const ids = Array.from({ length: MAX_PRICE_ALERTS }, (_, index) => `product-${index}`);
  await client.replacePriceAlerts(ids.map((productId) => ({ ...KETTLE_ALERT, productId })));
  await publish({ products: ids.map((id) => ({ ...KETTLE, id, currentPrice: 89 })) });

  expect(await checkPriceDrops(services)).toEqual({ sentCount: MAX_PRICE_ALERTS, failedCount: 0 });
});

describe('with more alerts than the limit', () => {
  let alerts;

  beforeEach(async () => {
    const { userId } = await client.getSession();
    alerts = firestore.collection(CLIENT_PATHS.priceAlerts(userId));
    const batch = firestore.batch();
    for (let index = 0; index < MAX_PRICE_ALERTS; index += 1) {
      const alert = { targetPrice: 9000, isArmed: true, updatedAt: FieldValue.serverTimestamp() };
      batch.set(alerts.doc(`product-${index}`), alert);
    }
    await batch.commit();
  });

  it('deletes the oldest alert alone', async () => {
    await checkPriceDrops(services);

    const ids = (await alerts.get()).docs.map(({ id }) => id);
    expect(ids).toHaveLength(MAX_PRICE_ALERTS);
    expect(ids).not.toContain(KETTLE.id);
  });

  it('sends nothing for the deleted alert', async () => {
    await checkAtPrices(89);

    expect(sendToAndroid).not.toHaveBeenCalled();
  });
});
