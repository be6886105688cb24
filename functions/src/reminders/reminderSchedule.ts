import type { Language, Region, ReminderRow } from '@duemap/contracts';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { DAY_MS } from '../dates';

export const SCHEDULE_COLLECTION = 'reminderSchedules';

/** A reminder that could not be sent within this time is dropped. */
const MAX_DELAY_MS = DAY_MS;

/** `targetId` serves only the limit check, so it is not stored. */
export type StoredRow = Omit<ReminderRow, 'targetId'>;

/** All rows of one user. An upload is then one atomic write, however many rows it has. */
export interface ReminderSchedule {
  email: string;
  language: Language;
  region: Region;
  privacyMode: boolean;
  /** The unsent rows, soonest first. */
  rows: StoredRow[];
  nextFireAt: number | null;
  /** The `fireAt` of the last row sent. Uploading such a row again does not send it again. */
  sentUntil: number;
  /** Until this time, one run of `sendReminderEmails` is sending the due rows. */
  leaseUntil: number;
  isUnsubscribed: boolean;
}

export function getScheduleReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection(SCHEDULE_COLLECTION).doc(userId);
}

/** Returns the fields of a schedule that hold the rows still to be sent. */
export function selectPendingRows(
  rows: readonly StoredRow[],
  sentUntil: number,
  nowMs: number,
): Pick<ReminderSchedule, 'rows' | 'nextFireAt' | 'sentUntil'> {
  const pendingRows = rows
    .filter(({ fireAt }) => fireAt > Math.max(sentUntil, nowMs - MAX_DELAY_MS))
    .sort((left, right) => left.fireAt - right.fireAt);
  return { rows: pendingRows, nextFireAt: pendingRows[0]?.fireAt ?? null, sentUntil };
}

/** Does nothing without a schedule, so an old link cannot store data about a deleted account. */
export async function setUnsubscribed(
  firestore: Firestore,
  userId: string,
  isUnsubscribed: boolean,
): Promise<void> {
  const reference = getScheduleReference(firestore, userId);
  const changes: Partial<ReminderSchedule> = isUnsubscribed
    ? { isUnsubscribed, rows: [], nextFireAt: null }
    : { isUnsubscribed };
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) transaction.update(reference, changes);
  });
}
