import fc from 'fast-check';
import { createTestStores } from '@test/createTestStores';
import {
  createBackupText,
  exportBackupText,
  readAllTables,
  restoreBackupText,
} from '@test/fixtures/backup';
import { addCard } from '@test/fixtures/cards';
import { addAccount, addTransaction, CHECKING_ID, getBalance } from '@test/fixtures/ledger';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { MAX_BACKUP_BYTES } from '@/domain/backup';
import { startDemo } from '@/stores/demo/demoActions';
import { processElapsedDays } from '@/stores/processElapsedDays';
import { setManualRate } from '@/stores/rates/ratesStore';
import { exportBackup } from './exportBackup';
import { pickBackup } from './readBackup';

const household = fc.record({
  hasDemo: fc.boolean(),
  cardBalances: fc.array(fc.nat(900_000), { maxLength: 3 }),
  expenses: fc.array(
    fc.record({
      amount: fc.integer({ min: 1, max: 99_999_999_999 }),
      note: fc.string({ unit: 'grapheme' }),
    }),
    { maxLength: 8 },
  ),
  rate: fc.integer({ min: 1, max: 9_999_999 }).map((scaledRate) => scaledRate / 10_000),
});

describe('backup and restore', () => {
  it('give identical data', async () => {
    await fc.assert(
      fc.asyncProperty(household, async ({ hasDemo, cardBalances, expenses, rate }) => {
        const source = await createTestStores();
        if (hasDemo) await startDemo(source);
        await addAccount(source);
        for (const balance of cardBalances) await addCard(source, { balance });
        for (const expense of expenses) await addTransaction(source, expense);
        await setManualRate(source, 'EUR', rate);
        await processElapsedDays(source);
        const destination = await createTestStores();
        await addCard(destination, { name: 'Replaced' });

        await restoreBackupText(destination, await exportBackupText(source));

        expect(await readAllTables(destination)).toEqual(await readAllTables(source));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 12 },
    );
  });

  it('carry the preferences but not the tier', async () => {
    const settings = { language: 'de', tier: 'max', tierExpiresAt: Number.MAX_SAFE_INTEGER };
    const source = await createTestStores({ settings });
    const destination = await createTestStores();

    await restoreBackupText(destination, await exportBackupText(source));

    expect(destination.settings.getState()).toMatchObject({ language: 'de', tier: 'free' });
  });

  it('run elapsed autopay with the rates of the restored home currency', async () => {
    const source = await createTestStores({ settings: { homeCurrency: 'EUR' } });
    await addAccount(source, { currency: 'EUR', openingBalance: 2000_00 });
    await setManualRate(source, 'GBP', 1.2);
    await addCard(source, { currency: 'GBP', autopay: 'full', paymentAccountId: CHECKING_ID });
    const destination = await createTestStores({ today: '2027-01-16' });

    await restoreBackupText(destination, await exportBackupText(source));

    expect(getBalance(destination)).toBe(2000_00 - 1500_00);
  });

  it.each([
    ['foreign', 'another format', () => 'Date,Amount\n2027-01-01,5'],
    ['foreign', 'no content', () => ''],
    ['damaged', 'a missing end', (text) => text.slice(0, -40)],
    ['damaged', 'one changed digit', (text) => text.replace('500000', '500001')],
    ['newer', 'a later version', (text) => text.replace(/"version":\d+/, '"version":999')],
  ])('refuse as %s a file with %s', async (reason, _title, alterText) => {
    const stores = await createTestStores();

    const restore = restoreBackupText(stores, alterText(await createBackupText(addCard)));

    await expect(restore).rejects.toThrow(`privacy:restore.errors.${reason}`);
  });

  it('refuse an oversized file', async () => {
    const { services } = await createTestStores();
    services.filePicker.setFile('video.mp4', new Uint8Array(MAX_BACKUP_BYTES + 1));

    await expect(pickBackup(services)).rejects.toThrow('privacy:restore.errors.oversized');
  });

  it('remove the picked file from the cache', async () => {
    const stores = await createTestStores();

    await restoreBackupText(stores, await createBackupText(addCard));

    expect(stores.services.mediaStore.files.size).toBe(0);
  });

  it('remove the exported file from the cache when the user leaves the app', async () => {
    const stores = await createTestStores();
    await exportBackup(stores);

    stores.services.activity.emitBackground();

    expect(stores.services.mediaStore.files.size).toBe(0);
  });

  it('leave the earlier data whole when any write of a restore fails', async () => {
    const text = await createBackupText(addCard);
    const stores = await createTestStores();
    await addAccount(stores);
    await addTransaction(stores);
    const earlierTables = await readAllTables(stores);

    for (let writeCount = 0; stores.cards.getState().records.length === 0; writeCount += 1) {
      expect(await readAllTables(stores)).toEqual(earlierTables);
      stores.services.databaseFile.remainingWriteCount = writeCount;
      await restoreBackupText(stores, text).catch(() => undefined);
    }
  });

  it('record no backup when the disk is full', async () => {
    const stores = await createTestStores();
    stores.services.mediaStore.isDiskFull = true;

    await expect(exportBackup(stores)).rejects.toThrow('ENOSPC');

    expect(stores.settings.getState().lastBackupAt).toBeNull();
  });
});
