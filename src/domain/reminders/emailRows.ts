import { MAX_AMOUNT, MAX_REMINDER_ROWS, type ReminderRow } from '@duemap/contracts';
import { getListedAmount } from '@/domain/calendar/dueAmounts';
import { addDays, toLocalInstant, type IsoDate } from '@/domain/dates';
import { REMINDER_HOUR } from './reminder';
import { getQuotedDate, type ReminderEvent } from './reminderEvents';
import { getPlanEndDate, planReminderDays, usesChannel } from './reminderPlan';

interface EmailRowOptions {
  today: IsoDate;
  privacyMode: boolean;
  /** The items beyond the tier's limit, which the server would refuse. */
  readOnlyIds: ReadonlySet<string>;
}

function getTargetType({ entry, reminder }: ReminderEvent): ReminderRow['targetType'] {
  return entry.kind === 'line' ? 'line' : reminder.targetType;
}

/** A mail cannot mark an amount as an estimate, so it carries none. */
function getMailedAmount({ kind, entry }: ReminderEvent): ReminderRow['amountDue'] {
  if (kind === 'expiry' || kind === 'checkStatement' || entry.isEstimate) return null;
  return { amount: Math.min(getListedAmount(entry, 'full'), MAX_AMOUNT), currency: entry.currency };
}

/**
 * Returns what the server needs to mail twelve months of reminders, soonest first. It starts
 * yesterday, because the server retries a failed mail for a day and never sends a row twice.
 */
export function planEmailRows(
  events: readonly ReminderEvent[],
  { today, privacyMode, readOnlyIds }: EmailRowOptions,
): ReminderRow[] {
  const emailEvents = events.filter(
    (event) => usesChannel(event, 'email') && !readOnlyIds.has(event.entry.targetId),
  );
  const range = { startDate: addDays(today, -1), endDate: getPlanEndDate(today) };
  const rows: ReminderRow[] = [];
  for (const day of planReminderDays(emailEvents, range)) {
    if (rows.length + day.events.length > MAX_REMINDER_ROWS) break;
    const fireAt = toLocalInstant(day.date, REMINDER_HOUR).getTime();
    for (const event of day.events) {
      rows.push({
        targetId: event.entry.targetId,
        targetType: getTargetType(event),
        event: event.kind,
        dueDate: getQuotedDate(event, day.date),
        fireAt,
        amountDue: privacyMode ? null : getMailedAmount(event),
      });
    }
  }
  return rows;
}
