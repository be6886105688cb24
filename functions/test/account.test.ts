import { CLIENT_PATHS } from '@duemap/contracts';
import { FakeBillingService } from '@dev/fakes/fakeBilling';
import { getScheduleReference } from '../src/reminders/reminderSchedule';
import { auth, clearCollections, createEmailAddress, firestore } from './support/admin';
import { controls, createClient, fetchFunction, postToFunction, signIn } from './support/client';
import {
  createRow,
  createRowsForItems,
  createUpload,
  KETTLE_ALERT,
  PUSH_REGISTRATION,
} from './support/fixtures';

let client;
let email;

async function listReminderMail() {
  await controls.runScheduledFunctions();
  return (await controls.listMail()).filter(
    ({ to, headers }) => to === email && headers['list-unsubscribe'],
  );
}

async function addAlertTokenAndPurchase(owner) {
  await new FakeBillingService(owner).purchase('pro', 'annual');
  await owner.replacePriceAlerts([KETTLE_ALERT]);
  await owner.replacePushRegistration(PUSH_REGISTRATION);
}

async function countServerRows(userId) {
  const alerts = await firestore.collection(CLIENT_PATHS.priceAlerts(userId)).get();
  const tokens = await firestore.collection(CLIENT_PATHS.pushTokens(userId)).get();
  const documents = await firestore.getAll(
    firestore.doc(CLIENT_PATHS.entitlement(userId)),
    getScheduleReference(firestore, userId),
  );
  return alerts.size + tokens.size + documents.filter(({ exists }) => exists).length;
}

beforeEach(async () => {
  // Every request of this file comes from one IP address.
  await clearCollections('rateLimits');
  client = createClient();
  email = createEmailAddress();
});

describe('email sign-in', () => {
  it('leads from a code to one reminder at the SMTP server', async () => {
    await signIn(client, email);
    await client.replaceReminderRows(createUpload([createRow()]));
    await controls.runScheduledFunctions();

    expect(await listReminderMail()).toMatchObject([
      {
        subject: 'Card payment due · Friday, January 15',
        text: expect.stringContaining('$1,250.00'),
        html: expect.stringContaining('$1,250.00'),
      },
    ]);
  });

  it('opens the same account on another phone', async () => {
    const session = await signIn(client, email);

    expect(await signIn(createClient(), email)).toEqual({ userId: session.userId, email });
  });

  it('replies alike for an address with and without an account', async () => {
    await signIn(client, email);
    const replies = [];

    for (const address of [email, createEmailAddress()]) {
      const response = await postToFunction('requestSignInCode', {
        email: address,
        language: 'en',
      });
      replies.push([response.status, await response.text()]);
    }

    expect(replies[0]).toEqual(replies[1]);
  });

  it("carries over an anonymous session's rows", async () => {
    await addAlertTokenAndPurchase(client);
    const anonymous = await client.getSession();

    const { userId } = await signIn(client, email);

    expect([await countServerRows(anonymous.userId), await countServerRows(userId)]).toEqual([
      0, 3,
    ]);
  });

  it('takes nothing from the email account that was signed in before', async () => {
    const first = await signIn(client, email);
    await addAlertTokenAndPurchase(client);

    await signIn(client, createEmailAddress());

    expect(await countServerRows(first.userId)).toBe(3);
  });

  it('has no session after signing out', async () => {
    await signIn(client, email);

    await client.signOut();

    expect(await client.getSession()).toBeNull();
  });
});

it('starts one anonymous session for concurrent callers', async () => {
  const [first, second] = await Promise.all([client.ensureSession(), client.ensureSession()]);

  expect(first).toEqual({ userId: second.userId, email: null });
});

it('moves a restored purchase to the caller', async () => {
  const billing = new FakeBillingService(client);
  await billing.purchase('max', 'monthly');
  const otherBilling = new FakeBillingService(createClient());
  otherBilling.receipt = billing.receipt;

  await otherBilling.restore();

  expect(await otherBilling.currentTier()).toMatchObject({ tier: 'max', term: 'monthly' });
  expect(await billing.currentTier()).toMatchObject({ tier: 'free' });
});

it("reports the tier's limit to the app", async () => {
  await signIn(client, email);

  await expect(
    client.replaceReminderRows(createUpload(createRowsForItems(11))),
  ).rejects.toMatchObject({ kind: 'limit' });
});

describe('the unsubscribe link', () => {
  let link;

  async function isUnsubscribed() {
    return (await client.replaceReminderRows(createUpload([]))).isUnsubscribed;
  }

  beforeEach(async () => {
    await signIn(client, email);
    await client.replaceReminderRows(createUpload([createRow()]));
    const [{ headers }] = await listReminderMail();
    link = new URL(headers['list-unsubscribe'].slice(1, -1));
  });

  it('changes nothing when it is only opened', async () => {
    expect(await (await fetch(link)).text()).toContain('Stop email reminders?');
    expect(await isUnsubscribed()).toBe(false);
  });

  it('stops the mail of later uploads too', async () => {
    await fetch(link, { method: 'POST' });

    const result = await client.replaceReminderRows(
      createUpload([createRow({ fireAt: Date.now() })]),
    );

    expect(result).toEqual({ isUnsubscribed: true });
    expect(await listReminderMail()).toHaveLength(1);
  });

  it('is undone by signing in again', async () => {
    await fetch(link, { method: 'POST' });

    await signIn(client, email);

    expect(await isUnsubscribed()).toBe(false);
  });

  it('is refused for another user', async () => {
    link.searchParams.set('user', 'another-user');

    expect((await fetch(link, { method: 'POST' })).status).toBe(403);
  });
});

describe('deleting the account', () => {
  it('removes every row, the account and the session', async () => {
    const { userId } = await signIn(client, email);
    await addAlertTokenAndPurchase(client);
    await client.replaceReminderRows(createUpload([createRow()]));

    await client.deleteAccount();

    expect(await countServerRows(userId)).toBe(0);
    expect((await auth.getUsers([{ email }])).users).toEqual([]);
    expect(await client.getSession()).toBeNull();
  });

  it("deletes only the caller's rows, whomever the request names", async () => {
    const other = createClient();
    await addAlertTokenAndPurchase(other);
    const { userId } = await other.getSession();
    await client.ensureSession();

    await postToFunction('deleteAccount', { userId }, await client.getIdToken());

    expect(await countServerRows(userId)).toBe(3);
  });

  it('succeeds when an earlier request already deleted it', async () => {
    await auth.deleteUser((await client.ensureSession()).userId);

    await client.deleteAccount();

    expect(await client.getSession()).toBeNull();
  });
});

describe.each(['replaceReminderRows', 'submitReceipt', 'deleteAccount'])('%s', (name) => {
  it('refuses a request with no token', async () => {
    expect((await postToFunction(name, {})).status).toBe(401);
  });

  it('refuses a malformed token', async () => {
    expect((await postToFunction(name, {}, 'not-a-token')).status).toBe(401);
  });

  it("refuses a deleted account's token", async () => {
    await auth.deleteUser((await client.ensureSession()).userId);

    expect((await postToFunction(name, {}, await client.getIdToken())).status).toBe(401);
  });

  it('refuses GET', async () => {
    expect((await fetchFunction(name)).status).toBe(405);
  });
});

it('refuses reminder rows from an anonymous session', async () => {
  await client.ensureSession();

  const response = await postToFunction(
    'replaceReminderRows',
    createUpload([]),
    await client.getIdToken(),
  );

  expect(await response.json()).toMatchObject({ error: 'emailRequired' });
});
