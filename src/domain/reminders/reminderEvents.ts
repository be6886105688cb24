import type { ReminderRow } from '@duemap/contracts';
import { getListedAmount, isOutstanding, isOverdue } from '@/domain/calendar/dueAmounts';
import type { IsoDate } from '@/domain/dates';
import type { DueDate, DueItem, Milestone, Schedule } from '@/domain/schedule';
import type { Reminder } from './reminder';

/** Something that a reminder counts down to: a payment, or the expiry of points. */
export type ReminderEvent = DueDate & { reminder: Reminder } & (
    | { kind: Exclude<ReminderRow['event'], 'expiry'>; entry: DueItem }
    | { kind: 'expiry'; entry: Milestone }
  );

/** True for a payment that stays open after its date until the user logs it. */
export function isManualPayment(event: ReminderEvent): boolean {
  return event.kind !== 'expiry' && event.kind !== 'checkStatement' && !event.entry.isAutopay;
}

function needsReminder(item: DueItem, today: IsoDate): boolean {
  // Past its date and not overdue, an item was cleared by hand or had nothing to pay.
  return isOverdue(item) || (isOutstanding(item, 'full') && item.date >= today);
}

function getEventKind(
  item: DueItem,
  endMilestone: Milestone | undefined,
): Exclude<ReminderEvent['kind'], 'expiry'> {
  if (item.kind === 'card' && getListedAmount(item, 'full') === 0) return 'checkStatement';
  if (endMilestone?.kind === 'trialEnd' && endMilestone.date === item.nominalDate)
    return 'trialEnd';
  return item.kind === 'plan' && endMilestone?.date === item.date ? 'planEnd' : 'payment';
}

/**
 * Lists the open events of the items whose reminder is on. The end of a plan or a trial falls on a
 * payment, so the two are one event.
 */
export function listReminderEvents(
  { dueItems, milestones }: Schedule,
  remindersByTargetId: ReadonlyMap<string, Reminder>,
  today: IsoDate,
): ReminderEvent[] {
  const events: ReminderEvent[] = [];
  const endMilestones = new Map<string, Milestone>();
  for (const entry of milestones) {
    const { kind, targetId, date } = entry;
    const reminder = remindersByTargetId.get(targetId);
    if (kind === 'debtEnd' || kind === 'trialEnd') endMilestones.set(targetId, entry);
    if (kind === 'rewardExpiry' && reminder?.enabled) {
      events.push({ kind: 'expiry', entry, reminder, nominalDate: date, date });
    }
  }
  for (const entry of dueItems) {
    const { targetId, nominalDate, date } = entry;
    const reminder = remindersByTargetId.get(targetId);
    if (!reminder?.enabled || !needsReminder(entry, today)) continue;
    const kind = getEventKind(entry, endMilestones.get(targetId));
    events.push({ kind, entry, reminder, nominalDate, date });
  }
  return events;
}

/** Returns the date to quote on `fireDate`: the nominal one until it passes, then the shifted one. */
export function getQuotedDate({ nominalDate, date }: DueDate, fireDate: IsoDate): IsoDate {
  return fireDate <= nominalDate ? nominalDate : date;
}
