import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Footnote, Section } from '@/components/ui/Section';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { getYear } from '@/domain/dates';
import { isEnding } from '@/domain/schedule';
import { useToday } from '@/hooks/useStores';
import { MilestoneRow } from './MilestoneRow';

interface YearEndingsProps {
  year: number;
  days: readonly CalendarDay[];
}

/** The debts, trials and rewards that have yet to end in `year`. Renders nothing for a past year. */
export function YearEndings({ year, days }: YearEndingsProps): ReactElement | null {
  const { t } = useTranslation('calendar');
  const today = useToday();
  if (year < getYear(today)) return null;
  const endings = days
    .filter(({ date }) => date >= today)
    .flatMap(({ milestones }) => milestones.filter(isEnding));

  return (
    <Section title={t('year.ahead')}>
      {endings.length === 0 && <Footnote>{t('year.nothingEnds', { year })}</Footnote>}
      <CollapsibleRows
        listId={year}
        rows={endings.map((milestone) => (
          <MilestoneRow key={milestone.id} milestone={milestone} showsDate />
        ))}
      />
    </Section>
  );
}
