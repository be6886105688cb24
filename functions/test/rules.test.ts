import { CLIENT_PATHS, LANGUAGES, MAX_AMOUNT, REGIONS } from '@duemap/contracts';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@dev/backend/addresses';
import { PUSH_REGISTRATION } from './support/fixtures';

const ALERT = { targetPrice: 9000, isArmed: true, updatedAt: serverTimestamp() };
const ALERT_PATH = `${CLIENT_PATHS.priceAlerts('owner')}/p1`;
const TOKEN_PATH = `${CLIENT_PATHS.pushTokens('owner')}/android`;
const ENTITLEMENT_PATH = CLIENT_PATHS.entitlement('owner');

let environment;
const databases = {};

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore },
  });
  databases.owner = environment.authenticatedContext('owner').firestore();
  databases['another user'] = environment.authenticatedContext('other').firestore();
  databases['a signed-out user'] = environment.unauthenticatedContext().firestore();
});

afterAll(() => environment.cleanup());

describe.each([
  ['price alerts', ALERT_PATH, ALERT],
  ['push tokens', TOKEN_PATH, PUSH_REGISTRATION],
])('%s', (_name, path, data) => {
  it('lets the owner create, update, read, list and delete', async () => {
    const document = databases.owner.doc(path);

    await assertSucceeds(document.set(data));
    await assertSucceeds(document.set(data));
    await assertSucceeds(document.get());
    await assertSucceeds(document.parent.get());
    await assertSucceeds(document.delete());
  });

  it.each(['another user', 'a signed-out user'])('denies %s everything', async (user) => {
    const document = databases[user].doc(path);

    await assertFails(document.set(data));
    await assertFails(document.get());
    await assertFails(document.parent.get());
    await assertFails(document.delete());
  });

  it('denies a query across users', async () => {
    const { owner } = databases;

    await assertFails(owner.collectionGroup(owner.doc(path).parent.id).get());
  });

  it.each([{ note: 'text' }, { tier: 'max' }, { role: 'admin' }, { delivery: { price: 1 } }])(
    'denies the extra field in %j',
    (extra) => assertFails(databases.owner.doc(path).set({ ...data, ...extra })),
  );

  it.each(Object.keys(data))('denies a document without %s', (field) => {
    const { [field]: _omitted, ...rest } = data;

    return assertFails(databases.owner.doc(path).set(rest));
  });
});

describe('price alert values', () => {
  it('accepts the largest amount', () =>
    assertSucceeds(databases.owner.doc(ALERT_PATH).set({ ...ALERT, targetPrice: MAX_AMOUNT })));

  it.each([
    { targetPrice: 0 },
    { targetPrice: 89.5 },
    { targetPrice: '90' },
    { targetPrice: MAX_AMOUNT + 1 },
    { isArmed: 'yes' },
    { updatedAt: new Date(0) },
  ])('denies %j', (change) =>
    assertFails(databases.owner.doc(ALERT_PATH).set({ ...ALERT, ...change })),
  );

  it('denies a product ID of more than 64 characters', () =>
    assertFails(databases.owner.doc(ALERT_PATH + 'x'.repeat(63)).set(ALERT)));
});

describe('push token values', () => {
  const writeToken = (change) =>
    databases.owner.doc(TOKEN_PATH).set({ ...PUSH_REGISTRATION, ...change });

  it.each([
    ...LANGUAGES.map((language) => ({ language })),
    ...REGIONS.map((region) => ({ region })),
  ])('accepts %j', (change) => assertSucceeds(writeToken(change)));

  it.each([
    { token: '' },
    { token: 'with/slash' },
    { token: 7 },
    { platform: 'ios' },
    { language: 'pt' },
    { region: 'BR' },
    { privacyMode: 1 },
  ])('denies %j', (change) => assertFails(writeToken(change)));

  it('denies a token of more than 4,096 characters', () =>
    assertFails(writeToken({ token: 'x'.repeat(4097) })));

  it('denies a third platform', () =>
    assertFails(
      databases.owner
        .doc(`${CLIENT_PATHS.pushTokens('owner')}/web`)
        .set({ ...PUSH_REGISTRATION, platform: 'web' }),
    ));
});

describe('entitlements', () => {
  it('lets the owner read', () => assertSucceeds(databases.owner.doc(ENTITLEMENT_PATH).get()));

  it.each(['another user', 'a signed-out user'])('denies %s a read', (user) =>
    assertFails(databases[user].doc(ENTITLEMENT_PATH).get()),
  );

  it('denies listing', () => assertFails(databases.owner.collection('entitlements').get()));

  it.each(['owner', 'another user', 'a signed-out user'])('denies %s a write', async (user) => {
    const document = databases[user].doc(ENTITLEMENT_PATH);

    await assertFails(document.set({ tier: 'max', term: 'annual', expiresAt: 4e12 }));
    await assertFails(document.delete());
  });
});

describe.each([
  ['users/owner', { tier: 'max', role: 'admin' }],
  ['roles/owner', { role: 'admin' }],
  ['reminderSchedules/owner', { email: 'owner@example.com', rows: [] }],
  ['feed/products-0', { version: '1' }],
  ['signInCodes/owner', { attemptCount: 0 }],
  ['rateLimits/owner', { count: 0 }],
  ['jobs/checkPriceDrops', { feedVersion: '1' }],
])('the server-only document %s', (path, data) => {
  it.each(['owner', 'another user', 'a signed-out user'])('denies %s everything', async (user) => {
    const document = databases[user].doc(path);

    await assertFails(document.get());
    await assertFails(document.set(data));
    await assertFails(document.delete());
  });
});
