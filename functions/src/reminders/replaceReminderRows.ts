import {
  countReminderTargets,
  reminderUploadSchema,
  TIER_LIMITS,
  type ReminderUploadResult,
} from '@duemap/contracts';
import { readEntitlement } from '../account/entitlements';
import { ApiError, parseRequest } from '../http/apiError';
import { requireSession, type Caller } from '../http/caller';
import type { ServerServices } from '../services';
import { getScheduleReference, selectPendingRows, type ReminderSchedule } from './reminderSchedule';

/** The owner and the address come from the ID token; `body` can name neither. */
export async function replaceReminderRows(
  services: ServerServices,
  caller: Caller,
  body: unknown,
): Promise<ReminderUploadResult> {
  const { userId, verifiedEmail } = requireSession(caller);
  if (!verifiedEmail) throw new ApiError('emailRequired', 'The session has no verified address');
  const { rows, ...preferences } = parseRequest(reminderUploadSchema, body);
  const { tier } = await readEntitlement(services, userId);
  const limit = TIER_LIMITS[tier].reminders;
  if (countReminderTargets(rows) > limit) {
    throw new ApiError('limit', `Tier ${tier} allows reminders for ${limit} items`);
  }
  const storedRows = rows.map(({ targetId, ...row }) => row);
  const reference = getScheduleReference(services.firestore, userId);
  return services.firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data() as ReminderSchedule | undefined;
    const { sentUntil = 0, leaseUntil = 0, isUnsubscribed = false } = previous ?? {};
    const schedule: ReminderSchedule = {
      ...preferences,
      ...selectPendingRows(isUnsubscribed ? [] : storedRows, sentUntil, services.getNow()),
      email: verifiedEmail,
      leaseUntil,
      isUnsubscribed,
    };
    transaction.set(reference, schedule);
    return { isUnsubscribed };
  });
}
