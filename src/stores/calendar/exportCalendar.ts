import { generateIcsCalendar, type IcsDateObject, type IcsEvent } from 'ts-ics';
import { getOutstandingAmount, isOutstanding } from '@/domain/calendar/dueAmounts';
import { filterSchedule } from '@/domain/calendar/scheduleFilter';
import {
  addDays,
  addMonths,
  getClampedDate,
  getDayOfMonth,
  getYearMonth,
  MILLISECONDS_PER_DAY,
  MONTHS_PER_YEAR,
  toEpochDay,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import { isEnding, type DueItem } from '@/domain/schedule';
import { UserError } from '@/domain/userError';
import { getFormatter } from '@/i18n/formatter';
import { joinLabels } from '@/i18n/joinLabels';
import type { Stores } from '@/stores/createStores';
import { getDueItemLink } from '@/stores/schedule/dueItemLink';
import { getSchedule } from '@/stores/schedule/schedule';
import { shareExport } from '@/stores/shareExport';
import { foldIcsLines } from './foldIcsLines';

function getExportRange(today: IsoDate): DateRange {
  const lastMonth = addMonths(getYearMonth(today), MONTHS_PER_YEAR);
  return {
    startDate: today,
    endDate: addDays(getClampedDate(lastMonth, getDayOfMonth(today)), -1),
  };
}

/** ts-ics writes an all-day date from the UTC fields of the instant. */
function toIcsDate(date: IsoDate): IcsDateObject {
  return { type: 'DATE', date: new Date(toEpochDay(date) * MILLISECONDS_PER_DAY) };
}

function createEvent(
  stores: Stores,
  entry: { id: string; date: IsoDate },
  title: string,
): IcsEvent {
  return {
    uid: `${entry.id}@duemap`,
    // ts-ics escapes a line feed but not a carriage return.
    summary: title.replaceAll('\r', ' '),
    stamp: { date: stores.services.clock.now() },
    start: toIcsDate(entry.date),
    end: toIcsDate(addDays(entry.date, 1)),
    timeTransparent: 'TRANSPARENT',
  };
}

function createDueEvent(stores: Stores, item: DueItem): IcsEvent {
  const { t } = stores.i18n;
  const settings = stores.settings.getState();
  const amount = getOutstandingAmount(item, settings.calendarAmountMode);
  const showsAmount = !settings.privacyMode && amount > 0;
  const title = joinLabels([
    t('calendar:export.eventTitle', { name: item.name }),
    showsAmount && getFormatter(settings).amount(amount, item.currency),
    showsAmount && item.isEstimate && t('calendar:item.estimate'),
  ]);
  return { ...createEvent(stores, item, title), url: getDueItemLink(item) };
}

function listEvents(stores: Stores): IcsEvent[] {
  const { calendarHiddenKinds, calendarAmountMode } = stores.settings.getState();
  const schedule = getSchedule(stores, getExportRange(stores.today.getState().today));
  const { dueItems, milestones } = filterSchedule(schedule, calendarHiddenKinds);
  return [
    ...dueItems
      .filter((item) => isOutstanding(item, calendarAmountMode))
      .map((item) => createDueEvent(stores, item)),
    ...milestones.filter(isEnding).map((milestone) => {
      const title = stores.i18n.t(`calendar:milestones.${milestone.kind}`, {
        name: milestone.name,
      });
      return createEvent(stores, milestone, title);
    }),
  ];
}

/** Shares the next twelve months as an iCalendar file. A later export repeats each event's UID. */
export async function exportCalendar(stores: Stores): Promise<void> {
  const events = listEvents(stores);
  if (events.length === 0) throw new UserError('calendar:export.nothing');
  const text = generateIcsCalendar({
    version: '2.0',
    prodId: '-//Duemap//Payment calendar//EN',
    name: stores.i18n.t('appName'),
    events,
  });
  await shareExport(stores.services, {
    name: 'duemap.ics',
    mimeType: 'text/calendar',
    bytes: new TextEncoder().encode(foldIcsLines(text)),
  });
}
