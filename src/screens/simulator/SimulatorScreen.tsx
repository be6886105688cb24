import Check from 'lucide-react-native/icons/check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCardsState } from '@/components/cards/NoCardsState';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Footnote } from '@/components/ui/Section';
import type { CardSummary } from '@/domain/cards/cardSummary';
import type { PlannedEntry } from '@/domain/decisions/simulation';
import { simulateCards } from '@/domain/decisions/simulationTotals';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useRates } from '@/hooks/useStores';
import { PlanSection } from './PlanSection';
import { ResultCard } from './ResultCard';
import { CardOutcomes, MonthTable } from './ResultTables';
import { SimulationWarnings } from './SimulationWarnings';

interface ScenarioProps {
  summaries: readonly CardSummary[];
  entries: readonly PlannedEntry[];
  onEntriesChange: (entries: readonly PlannedEntry[]) => void;
}

function Scenario({ summaries, entries, onEntriesChange }: ScenarioProps): ReactElement {
  const { t } = useTranslation('decisions');
  const rates = useRates();
  const plan = useMemo(() => simulateCards(summaries, entries, rates), [summaries, entries, rates]);
  const baseline = useMemo(() => simulateCards(summaries, [], rates), [summaries, rates]);
  const cards = summaries.map(({ card }) => card);
  const hasPlan = entries.some((entry) => cards.some(({ id }) => id === entry.cardId));
  return (
    <>
      <ResultCard plan={hasPlan ? plan : null} baseline={baseline} />
      <MissingRateBanner currencies={plan.missingCurrencies} />
      <SimulationWarnings simulation={plan} />
      <PlanSection cards={cards} entries={entries} onChange={onEntriesChange} />
      <MonthTable simulation={plan} />
      {cards.length > 1 && <CardOutcomes simulation={plan} />}
      <Footnote>{t('simulator.assumptions')}</Footnote>
    </>
  );
}

export function SimulatorScreen(): ReactElement {
  const { t } = useTranslation('decisions');
  const allSummaries = useCardSummaries();
  const [hiddenIds, setHiddenIds] = useState<readonly string[]>([]);
  const [entries, setEntries] = useState<readonly PlannedEntry[]>([]);
  const summaries = useMemo(
    () => allSummaries.filter(({ card }) => !hiddenIds.includes(card.id)),
    [allSummaries, hiddenIds],
  );

  function toggleCard(cardId: string): void {
    setHiddenIds((ids) =>
      ids.includes(cardId) ? ids.filter((id) => id !== cardId) : [...ids, cardId],
    );
  }

  if (allSummaries.length === 0) {
    return (
      <StackScreen title={t('simulator.title')}>
        <NoCardsState message={t('simulator.noCards')} />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('simulator.title')}>
      <ChipBar>
        {allSummaries.map(({ card }) => (
          <Chip
            key={card.id}
            label={card.name}
            icon={hiddenIds.includes(card.id) ? undefined : Check}
            selectionRole="checkbox"
            isSelected={!hiddenIds.includes(card.id)}
            onPress={() => toggleCard(card.id)}
          />
        ))}
      </ChipBar>
      {summaries.length > 0 ? (
        <Scenario summaries={summaries} entries={entries} onEntriesChange={setEntries} />
      ) : (
        <EmptyState
          icon={SlidersHorizontal}
          title={t('simulator.noSelection.title')}
          message={t('simulator.noSelection.message')}
        />
      )}
    </StackScreen>
  );
}
