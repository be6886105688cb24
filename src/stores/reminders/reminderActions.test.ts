import { createTestStores, type TestStores } from '@test/createTestStores';
import { buildLoanInput } from '@test/fixtures/loans';
import { addRemindedCard, addRemindedItems, setReminder } from '@test/fixtures/reminders';
import { getCardSummaries } from '@/stores/cards/cardsStore';
import { startDemo } from '@/stores/demo/demoActions';
import { saveLoan } from '@/stores/loans/loanActions';
import { logLoanPayment } from '@/stores/loans/loanPaymentActions';
import { markDueItemPaid } from './markDueItemPaid';
import { planNotifications } from './planNotifications';
import { getReminderSettings } from './reminderActions';
import { getReminderUsage } from './reminderUsage';

const NEW_TARGET = { targetType: 'loan', targetId: 'loan-1', isDemo: false } as const;

let stores: TestStores;

beforeEach(async () => {
  stores = await createTestStores();
});

/** Adds `item-0` onward under Pro, then returns to Free, whose limit is 10. */
async function addItemsAndDowngrade(itemCount: number) {
  await stores.settings.update({ tier: 'pro', tierExpiresAt: Date.UTC(2030, 0) });
  await addRemindedItems(stores, itemCount, { offsetDays: [7, 3, 1, 0] });
  await stores.settings.update({ tier: 'free', tierExpiresAt: null });
}

describe('the reminder limit', () => {
  it.each([
    [9, true],
    [10, false],
  ])('with %i reminders on, defaults a new item to enabled: %s', async (itemCount, isEnabled) => {
    await addItemsAndDowngrade(itemCount);

    expect(getReminderSettings(stores, NEW_TARGET).enabled).toBe(isEnabled);
  });

  it('refuses an eleventh reminder', async () => {
    await addItemsAndDowngrade(10);
    await saveLoan(stores, buildLoanInput());

    await expect(setReminder(stores, 'loan', 'loan-1')).rejects.toThrow('limitReached');
  });

  it('does not count demo items', async () => {
    await startDemo(stores);

    expect(getReminderUsage(stores).usedCount).toBe(0);
  });

  it('does not count a finished loan', async () => {
    await saveLoan(stores, buildLoanInput());
    await setReminder(stores, 'loan', 'loan-1');

    await logLoanPayment(stores, { loanId: 'loan-1', amount: 800_000, isExtra: true });

    expect(getReminderUsage(stores).usedCount).toBe(0);
  });

  it('refuses to edit the newest reminder after a downgrade', async () => {
    await addItemsAndDowngrade(11);

    await expect(setReminder(stores, 'loan', 'item-10')).rejects.toThrow('readOnly');
  });

  it('lets a read-only reminder be turned off', async () => {
    await addItemsAndDowngrade(11);

    await setReminder(stores, 'loan', 'item-10', { enabled: false });

    expect(getReminderUsage(stores).usedCount).toBe(10);
  });

  it('keeps notifying for a read-only reminder', async () => {
    await addItemsAndDowngrade(11);

    expect(JSON.stringify(planNotifications(stores))).toContain('Item 11');
  });
});

it('refuses to store a repeat of 0 days, which would never end', async () => {
  const cardId = await addRemindedCard(stores);

  await expect(setReminder(stores, 'card', cardId, { repeatEveryDays: 0 })).rejects.toThrow();
});

describe('Mark paid', () => {
  it('pays once when it is tapped twice', async () => {
    await addRemindedCard(stores, {}, { id: 'visa' });

    await markDueItemPaid(stores, 'card:visa:2026-12');
    await markDueItemPaid(stores, 'card:visa:2026-12');

    expect(getCardSummaries(stores)).toMatchObject([
      { balance: 0, payments: [{ amount: 125_000 }] },
    ]);
    expect(stores.toasts.getState().toast?.message).toBe('This one is already paid');
  });

  it('pays a statement that closed while the app was in the background', async () => {
    await addRemindedCard(stores, {}, { id: 'visa' });
    stores.services.clock.setDate('2027-02-12');

    await markDueItemPaid(stores, 'card:visa:2027-01');

    expect(getCardSummaries(stores)).toMatchObject([{ status: 'paid' }]);
  });

  it('says that nothing was logged for an item that is gone', async () => {
    await markDueItemPaid(stores, 'card:deleted:2026-12');

    expect(stores.toasts.getState().toast?.message).toMatch(/nothing was logged/);
  });
});
