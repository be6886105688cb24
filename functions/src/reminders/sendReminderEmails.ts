import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../dates';
import { sendForEachDocument, updateIfUnchanged, type JobResult } from '../documents';
import { createReminderMail } from '../mail/reminderMail';
import type { ServerServices } from '../services';
import { SCHEDULE_COLLECTION, selectPendingRows, type ReminderSchedule } from './reminderSchedule';
import { createUnsubscribeUrl } from './unsubscribe';

/** Longer than the function's timeout, so a lease expires only after its run has ended. */
const LEASE_MS = 10 * MINUTE_MS;

/** Reads the schedule again, since the app may have replaced its rows during the send. */
async function releaseLease(
  { firestore, getNow }: ServerServices,
  reference: DocumentReference,
  sentUntil: number,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const schedule = (await transaction.get(reference)).data() as ReminderSchedule | undefined;
    if (!schedule) return;
    const pending = selectPendingRows(schedule.rows, sentUntil, getNow());
    transaction.update(reference, { ...pending, leaseUntil: 0 });
  });
}

async function sendDueRows(
  services: ServerServices,
  document: QueryDocumentSnapshot,
): Promise<boolean> {
  const schedule = document.data() as ReminderSchedule;
  const nowMs = services.getNow();
  if (schedule.leaseUntil > nowMs) return false;
  if (!(await updateIfUnchanged(document, { leaseUntil: nowMs + LEASE_MS }))) return false;
  let { sentUntil } = schedule;
  try {
    const { rows } = selectPendingRows(schedule.rows, sentUntil, nowMs);
    const dueRows = rows.filter(({ fireAt }) => fireAt <= nowMs);
    if (dueRows.length === 0) return false;
    const unsubscribeUrl = createUnsubscribeUrl(services, document.id, schedule.language);
    await services.mailer.send(createReminderMail({ ...schedule, rows: dueRows, unsubscribeUrl }));
    sentUntil = Math.max(...dueRows.map(({ fireAt }) => fireAt));
    return true;
  } finally {
    await releaseLease(services, document.ref, sentUntil);
  }
}

/** Sends each user one mail with all of their due rows. A failed mail stays due for the next run. */
export function sendReminderEmails(services: ServerServices): Promise<JobResult> {
  const dueSchedules = services.firestore
    .collection(SCHEDULE_COLLECTION)
    .where('nextFireAt', '<=', services.getNow())
    .orderBy('nextFireAt');
  return sendForEachDocument(dueSchedules, (document) => sendDueRows(services, document));
}
