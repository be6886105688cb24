import { convertIcsCalendar } from 'ts-ics';
import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { buildLoanInput, buildRewardInput, buildSubscriptionInput } from '@test/fixtures/loans';
import { saveLoan } from '@/stores/loans/loanActions';
import { saveReward } from '@/stores/rewards/rewardActions';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';
import { exportCalendar } from './exportCalendar';

async function exportText(stores: TestStores) {
  await exportCalendar(stores);
  return new TextDecoder().decode(stores.services.fileSharer.sharedFiles.at(-1)?.bytes);
}

async function exportEvents(stores: TestStores) {
  return convertIcsCalendar(undefined, await exportText(stores)).events ?? [];
}

describe('exportCalendar', () => {
  it('writes a payment as an all-day event on its shifted date', async () => {
    const stores = await createTestStores();
    await saveLoan(stores, buildLoanInput({ nextDueDate: '2027-01-18' }));

    expect((await exportText(stores)).split('\r\n')).toEqual(
      expect.arrayContaining([
        'SUMMARY:Car loan due · $150.00',
        'DTSTART;VALUE=DATE:20270119',
        'DTEND;VALUE=DATE:20270120',
      ]),
    );
  });

  it('covers twelve months from today', async () => {
    const stores = await createTestStores();
    await saveSubscription(stores, buildSubscriptionInput({ nextChargeDate: '2027-01-12' }));

    expect(await exportEvents(stores)).toHaveLength(12);
  });

  it('includes the expiry of a reward', async () => {
    const stores = await createTestStores();
    await saveReward(stores, buildRewardInput());

    expect(await exportEvents(stores)).toMatchObject([{ summary: 'Skyway Miles points expire' }]);
  });

  it('keeps the UID of a statement from its estimate to its issue', async () => {
    const stores = await createTestStores();
    await addCard(stores);
    const [, februaryEstimate] = await exportEvents(stores);

    await advanceToDate(stores, '2027-01-25');

    expect((await exportEvents(stores))[0]).toMatchObject({
      uid: februaryEstimate?.uid,
      start: februaryEstimate?.start,
    });
  });

  it('leaves amounts out in Privacy Mode', async () => {
    const stores = await createTestStores({ settings: { privacyMode: true } });
    await addCard(stores);

    const summaries = (await exportEvents(stores)).map((event) => event.summary);

    expect(new Set(summaries)).toEqual(new Set(['Summit Visa due']));
  });

  it('escapes a name that holds iCalendar syntax', async () => {
    const stores = await createTestStores({ settings: { privacyMode: true } });
    await addCard(stores, { name: 'A, B; C\r\nEND:VEVENT' });

    expect(await exportText(stores)).toContain('SUMMARY:A\\, B\\; C \\nEND:VEVENT due\r\n');
  });

  it('keeps every line of an Arabic calendar within 75 bytes', async () => {
    const stores = await createTestStores({ settings: { language: 'ar' } });
    await addCard(stores, { name: 'بطاقة مصرف الإمارات الائتمانية الذهبية' });

    const lines = (await exportText(stores)).split('\r\n');

    expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  it.each(['💳'.repeat(30), `a${'💳'.repeat(29)}`, 'بطاقة '.repeat(8).trim()])(
    'keeps the folded name %s whole',
    async (name) => {
      const stores = await createTestStores({ settings: { privacyMode: true } });
      await addCard(stores, { name });

      expect((await exportEvents(stores))[0]?.summary).toBe(`${name} due`);
    },
  );

  it('refuses when the filters leave nothing to export', async () => {
    const stores = await createTestStores({ settings: { calendarHiddenKinds: ['card'] } });
    await addCard(stores);

    await expect(exportCalendar(stores)).rejects.toThrow('calendar:export.nothing');
  });
});
