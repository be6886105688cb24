import { FREE_ENTITLEMENT } from '@duemap/contracts';
import { createTestStores, type TestStores } from '@test/createTestStores';
import {
  addRemindedCard,
  addRemindedItems,
  signInWithCode,
  TEST_EMAIL,
} from '@test/fixtures/reminders';
import { setCardStatus } from '@/stores/cards/cardPaymentActions';
import { createStores } from '@/stores/createStores';
import { purchasePlan, restorePurchases } from '@/stores/tiers/entitlement';
import { getCurrentTier } from '@/stores/tiers/tierGuards';
import { deleteAccount, signOut } from './accountActions';
import { startAccountSync } from './startAccountSync';
import { uploadReminderRows } from './uploadReminderRows';

let stores: TestStores;
let stopSync: () => void;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['Date'] });
  stores = await createTestStores();
  stopSync = startAccountSync(stores);
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

const waitForSync = () => jest.advanceTimersByTimeAsync(1_000);
const getUploadedRows = () => stores.services.server.reminderUpload?.rows;

async function returnToForeground() {
  stores.services.activity.emitForeground();
  await waitForSync();
}

it('uploads nothing before a sign-in', async () => {
  await addRemindedCard(stores, { channels: ['email'] });
  await waitForSync();

  expect(stores.services.server.reminderUpload).toBeNull();
});

describe('while signed in', () => {
  beforeEach(async () => {
    await addRemindedCard(stores, { channels: ['email'] }, { id: 'visa' });
    await signInWithCode(stores);
    await waitForSync();
  });

  it('uploads the amount due and no name', () => {
    expect(getUploadedRows()?.[0]).toEqual({
      targetId: 'visa',
      targetType: 'card',
      event: 'payment',
      dueDate: '2027-01-15',
      fireAt: new Date(2027, 0, 12, 9).getTime(),
      amountDue: { amount: 125_000, currency: 'USD' },
    });
  });

  it('uploads twelve months ahead', () => {
    expect(getUploadedRows()?.at(-1)?.dueDate).toBe('2028-01-15');
  });

  it('does not upload unchanged rows, even after a restart', async () => {
    const replaceRows = jest.spyOn(stores.services.server, 'replaceReminderRows');

    await returnToForeground();
    await uploadReminderRows(await createStores(stores.services));

    expect(replaceRows).not.toHaveBeenCalled();
  });

  it('removes the uploaded amounts when Privacy Mode turns on', async () => {
    await stores.settings.update({ privacyMode: true });
    await waitForSync();

    expect(getUploadedRows()?.[0]).toMatchObject({ dueDate: '2027-01-15', amountDue: null });
  });

  it('sends a cancellation that was made offline when the network returns', async () => {
    const { server, activity } = stores.services;
    server.failure = 'unreachable';
    await setCardStatus(stores, { cardId: 'visa', status: 'paid' });
    await waitForSync();

    server.failure = null;
    activity.emitReconnect();
    await waitForSync();

    expect(getUploadedRows()?.[0]?.dueDate).toBe('2027-02-15');
  });

  it('uploads an undo after an upload whose response was lost', async () => {
    const { server } = stores.services;
    jest.spyOn(server, 'replaceReminderRows').mockImplementationOnce(async (upload) => {
      server.reminderUpload = upload;
      throw new Error('timeout');
    });
    const undo = await setCardStatus(stores, { cardId: 'visa', status: 'paid' });
    await waitForSync();

    await undo();
    await waitForSync();

    expect(getUploadedRows()?.[0]?.dueDate).toBe('2027-01-15');
  });

  it('uploads only the oldest ten items after the plan ends', async () => {
    await purchasePlan(stores, 'pro', 'monthly');
    await addRemindedItems(stores, 12, { channels: ['email'] });
    await waitForSync();

    stores.services.server.entitlement = FREE_ENTITLEMENT;
    await returnToForeground();

    expect(new Set(getUploadedRows()?.map((row) => row.targetId)).size).toBe(10);
  });

  it('removes the rows on sign-out', async () => {
    await signOut(stores);
    await waitForSync();

    expect(getUploadedRows()).toEqual([]);
    expect(stores.settings.getState().email).toBeNull();
  });

  it('stays signed in when the rows cannot be removed', async () => {
    stores.services.server.failure = 'unreachable';

    await expect(signOut(stores)).rejects.toThrow('unreachable');

    expect(stores.settings.getState().email).toBe(TEST_EMAIL);
  });

  it('uploads the rows again after a sign-out and a new sign-in', async () => {
    await signOut(stores);

    await signInWithCode(stores);

    expect(getUploadedRows()).toHaveLength(13);
  });

  it('forgets the address and the tier when the account is deleted', async () => {
    await purchasePlan(stores, 'pro', 'monthly');

    await deleteAccount(stores);

    expect(stores.settings.getState()).toMatchObject({ email: null, tier: 'free' });
  });

  it('forgets the address when the session has ended elsewhere', async () => {
    stores.services.server.session = null;

    await returnToForeground();

    expect(stores.settings.getState().email).toBeNull();
  });
});

describe('the cached tier', () => {
  it.each(['cancelled', 'pending', 'unavailable'] as const)(
    'is unchanged by a purchase that ends as %s',
    async (failure) => {
      await purchasePlan(stores, 'pro', 'monthly');
      stores.services.billing.failure = failure;

      await purchasePlan(stores, 'max', 'annual');

      expect(getCurrentTier(stores)).toBe('pro');
    },
  );

  it('is unchanged by a refresh that fails', async () => {
    await purchasePlan(stores, 'pro', 'monthly');
    stores.services.server.failure = 'timeout';

    await returnToForeground();

    expect(getCurrentTier(stores)).toBe('pro');
  });

  it.each([
    ['2027-02-17', 'pro'],
    ['2027-02-21', 'free'],
  ])('is, offline on %s, %s for a month bought on January 12', async (date, expectedTier) => {
    await purchasePlan(stores, 'pro', 'monthly');

    stores.services.clock.setDate(date);

    expect(getCurrentTier(stores)).toBe(expectedTier);
  });

  it('returns with Restore after a sign-out', async () => {
    await signInWithCode(stores);
    await purchasePlan(stores, 'max', 'annual');
    await signOut(stores);

    await restorePurchases(stores);

    expect(getCurrentTier(stores)).toBe('max');
  });
});
