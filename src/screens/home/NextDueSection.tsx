import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DueItemRow } from '@/components/schedule/DueItemRow';
import { WeekHeatStrip } from '@/components/schedule/WeekHeatStrip';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useNextDueItems } from '@/hooks/useSchedule';
import { useCardTotals } from './useCardTotals';

const NEXT_DUE_COUNT = 5;

/** The coming week and the next payments. Renders nothing when no payment is ahead. */
export function NextDueSection(): ReactElement | null {
  const { t } = useTranslation('home');
  const { missingCurrencies } = useCardTotals();
  const items = useNextDueItems(NEXT_DUE_COUNT);
  if (items.length === 0) return null;
  return (
    <>
      <WeekHeatStrip warnedCurrencies={missingCurrencies} />
      <Section title={t('nextDue')}>
        <RowGroup>
          {items.map((item) => (
            <DueItemRow key={item.id} item={item} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
