import { MAX_AMOUNT, MAX_REMINDER_ROWS } from '@duemap/contracts';
import { createSinkMailer } from '@dev/backend/devServices';
import { startMailSink } from '@dev/backend/mailSink';
import { submitReceipt } from '../src/account/entitlements';
import { DAY_MS, MINUTE_MS } from '../src/dates';
import { getScheduleReference } from '../src/reminders/reminderSchedule';
import { replaceReminderRows } from '../src/reminders/replaceReminderRows';
import { sendReminderEmails } from '../src/reminders/sendReminderEmails';
import {
  clearCollections,
  createCaller,
  createTestServices,
  firestore,
  silenceErrorLog,
} from './support/admin';
import { createRow, createRowsForItems, createUpload } from './support/fixtures';

let services;
let caller;

function uploadRows(rows, uploader = caller) {
  return replaceReminderRows(services, uploader, createUpload(rows));
}

async function countMailAfterRun(elapsedMs = 0) {
  services.now += elapsedMs;
  await sendReminderEmails(services);
  return services.sentMail.length;
}

beforeEach(async () => {
  await clearCollections('reminderSchedules');
  services = createTestServices({ now: Date.now() + MINUTE_MS });
  caller = createCaller();
});

describe('replaceReminderRows', () => {
  const buyPro = () => submitReceipt(services, caller, { receipt: 'sandbox:pro:monthly:rows' });

  it('refuses an eleventh item on Free and keeps the earlier rows', async () => {
    await uploadRows(createRowsForItems(10));

    await expect(uploadRows(createRowsForItems(11))).rejects.toMatchObject({ code: 'limit' });

    const schedule = await getScheduleReference(firestore, caller.session.userId).get();
    expect(schedule.get('rows')).toHaveLength(10);
  });

  it('allows 100 items on Pro', async () => {
    await buyPro();

    expect(await uploadRows(createRowsForItems(100))).toEqual({ isUnsubscribed: false });
  });

  it("applies Free's limit once the entitlement has expired", async () => {
    await buyPro();
    services.now += 31 * DAY_MS;

    await expect(uploadRows(createRowsForItems(11))).rejects.toMatchObject({ code: 'limit' });
  });

  it('stores the largest upload, counting its one item and not its rows', async () => {
    const row = createRow({
      targetType: 'subscription',
      event: 'checkStatement',
      amountDue: { amount: MAX_AMOUNT, currency: 'USD' },
    });

    expect(await uploadRows(Array(MAX_REMINDER_ROWS).fill(row))).toEqual({ isUnsubscribed: false });
  });

  it.each([
    ['an item name', createUpload([createRow({ name: 'Visa' })])],
    ['another address', createUpload([], { email: 'other@example.com' })],
    ['another owner', createUpload([], { userId: 'other' })],
    ['an amount under Privacy Mode', createUpload([createRow()], { privacyMode: true })],
    ['too many rows', createUpload(Array(MAX_REMINDER_ROWS + 1).fill(createRow()))],
  ])('refuses %s', async (_name, body) => {
    await expect(replaceReminderRows(services, caller, body)).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });
});

describe('sendReminderEmails', () => {
  it('sends each row at its time', async () => {
    await uploadRows([2, 1].map((days) => createRow({ fireAt: services.now + days * DAY_MS })));

    expect(await countMailAfterRun(DAY_MS - 1)).toBe(0);
    expect(await countMailAfterRun(1)).toBe(1);
    expect(await countMailAfterRun(DAY_MS)).toBe(2);
  });

  it("joins a user's due rows in one mail", async () => {
    await uploadRows(createRowsForItems(3));

    await sendReminderEmails(services);

    expect(services.sentMail).toMatchObject([{ subject: expect.stringContaining('(+2)') }]);
  });

  it('does not send a row again after the app uploads it again', async () => {
    const rows = [createRow()];
    await uploadRows(rows);
    await sendReminderEmails(services);

    await uploadRows(rows);

    expect(await countMailAfterRun(15 * MINUTE_MS)).toBe(1);
  });

  it('sends no cancelled row', async () => {
    await uploadRows([createRow()]);
    await uploadRows([]);

    expect(await countMailAfterRun()).toBe(0);
  });

  it('drops a row that is more than a day late', async () => {
    await uploadRows([createRow()]);

    expect(await countMailAfterRun(DAY_MS)).toBe(0);
  });

  it('sends once across overlapping runs', async () => {
    await uploadRows([createRow()]);

    await Promise.all([1, 2, 3].map(() => sendReminderEmails(services)));

    expect(services.sentMail).toHaveLength(1);
  });

  it('sends once when an upload and another run happen during the send', async () => {
    const rows = [createRow()];
    await uploadRows(rows);
    const send = jest.fn().mockImplementationOnce(async () => {
      await uploadRows(rows);
      await sendReminderEmails({ ...services, mailer: { send } });
    });

    await sendReminderEmails({ ...services, mailer: { send } });

    expect(send).toHaveBeenCalledTimes(1);
  });

  it('takes over from a run that crashed, once its lease has expired', async () => {
    await uploadRows([createRow()]);
    const schedule = getScheduleReference(firestore, caller.session.userId);
    await schedule.update({ leaseUntil: services.now + MINUTE_MS });

    expect(await countMailAfterRun()).toBe(0);
    expect(await countMailAfterRun(MINUTE_MS)).toBe(1);
  });

  it('pages past a mail that fails', async () => {
    silenceErrorLog();
    await Promise.all(Array.from({ length: 105 }, () => uploadRows([createRow()], createCaller())));
    const send = jest.fn().mockRejectedValueOnce(new Error('550 Mailbox unavailable'));

    const result = await sendReminderEmails({ ...services, mailer: { send } });

    expect(result).toEqual({ sentCount: 104, failedCount: 1 });
  });

  it('sends once when SMTP is down and then back', async () => {
    silenceErrorLog();
    const recipients = [];
    const stoppedSink = await startMailSink(0, () => {});
    await stoppedSink.stop();
    services.mailer = createSinkMailer(stoppedSink.port);
    await uploadRows([createRow()]);
    const outageResult = await sendReminderEmails(services);

    const sink = await startMailSink(stoppedSink.port, ({ to }) => recipients.push(to));
    await sendReminderEmails(services);
    await sendReminderEmails(services);
    services.mailer.close();
    await sink.stop();

    expect(outageResult).toEqual({ sentCount: 0, failedCount: 1 });
    expect(recipients).toEqual([caller.session.verifiedEmail]);
  });
});
