import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { splitByMonth } from '@/domain/calendar/monthSpan';
import { sumDays } from '@/domain/calendar/periodSummary';
import type { IsoDate, YearMonth } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import type { DueItem, Milestone } from '@/domain/schedule';

export type AgendaRow = { key: string } & (
  | { type: 'month'; month: YearMonth; outstandingTotal: MinorUnits }
  | { type: 'day'; day: CalendarDay }
  | { type: 'dueItem'; item: DueItem; isFirst: boolean; isLast: boolean }
  | { type: 'milestone'; milestone: Milestone; isFirst: boolean; isLast: boolean }
);

/** A statement closing is listed only when a payment before it would lower utilization. */
function isActionable({ kind, amount }: Milestone): boolean {
  return kind !== 'statementClosing' || amount > 0;
}

function listDayRows(day: CalendarDay): AgendaRow[] {
  const entries = [
    ...day.dueItems.map((item) => ({ type: 'dueItem', key: item.id, item }) as const),
    ...day.milestones
      .filter(isActionable)
      .map((milestone) => ({ type: 'milestone', key: milestone.id, milestone }) as const),
  ];
  if (entries.length === 0) return [];
  return [
    { type: 'day', key: day.date, day },
    ...entries.map((entry, index) => ({
      ...entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

/** Lists the days from `today` under their months. A month's total includes its earlier days. */
export function listAgendaRows(days: readonly CalendarDay[], today: IsoDate): AgendaRow[] {
  return splitByMonth(days).flatMap(([month, monthDays]) => {
    const dayRows = monthDays.filter(({ date }) => date >= today).flatMap(listDayRows);
    if (dayRows.length === 0) return [];
    const { outstandingTotal } = sumDays(monthDays);
    return [{ type: 'month', key: month, month, outstandingTotal }, ...dayRows];
  });
}
