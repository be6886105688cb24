import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCardsState } from '@/components/cards/NoCardsState';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Footnote } from '@/components/ui/Section';
import type { CardSummary } from '@/domain/cards/cardSummary';
import type { PlannedEntry } from '@/domain/decisions/simulation';
import { simulateCards } from '@/domain/decisions/simulationTotals';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useRates } from '@/hooks/useStores';
import { CardChips } from './CardChips';
import { PlanSection } from './PlanSection';
import { ResultCard } from './ResultCard';
import { CardOutcomes, MonthTable } from './ResultTables';
import { SimulationWarnings } from './SimulationWarnings';

export function SimulatorScreen(): ReactElement {
  const { t } = useTranslation('decisions');
  const summaries = useCardSummaries();
  if (summaries.length > 0) return <Scenario allSummaries={summaries} />;
  return (
    <StackScreen title={t('simulator.title')}>
      <NoCardsState message={t('simulator.noCards')} />
    </StackScreen>
  );
}

function Scenario({ allSummaries }: { allSummaries: readonly CardSummary[] }): ReactElement {
  const { t } = useTranslation('decisions');
  const rates = useRates();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const [entries, setEntries] = useState<readonly PlannedEntry[]>([]);
  const simulatedIds = useDeferredValue(selectedIds);

  const summaries = useMemo(() => {
    const selection = allSummaries.filter(({ card }) => simulatedIds.includes(card.id));
    return selection.length > 0 ? selection : allSummaries;
  }, [allSummaries, simulatedIds]);
  const baseline = useMemo(() => simulateCards(summaries, [], rates), [summaries, rates]);
  const plan = useMemo(() => {
    const hasEntry = summaries.some(({ card }) => entries.some(({ cardId }) => cardId === card.id));
    return hasEntry ? simulateCards(summaries, entries, rates) : null;
  }, [summaries, entries, rates]);
  const simulation = plan ?? baseline;

  return (
    <StackScreen title={t('simulator.title')} actions={<PrivacyModeButton />}>
      {allSummaries.length > 1 && (
        <CardChips
          summaries={allSummaries}
          selectedIds={selectedIds}
          setSelectedIds={setSelectedIds}
        />
      )}
      <ResultCard plan={plan} baseline={baseline} />
      <MissingRateBanner currencies={simulation.missingCurrencies} />
      <PlanSection
        cards={summaries.map(({ card }) => card)}
        entries={entries}
        onChange={setEntries}
      />
      <SimulationWarnings simulation={simulation} />
      <MonthTable simulation={simulation} />
      {summaries.length > 1 && <CardOutcomes simulation={simulation} />}
      <Footnote>{t('simulator.assumptions')}</Footnote>
    </StackScreen>
  );
}
