import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '@/components/ui/Chip';
import type { CardSummary } from '@/domain/cards/cardSummary';

/** About what fits across a phone. */
const FIRST_FRAME_CHIP_COUNT = 3;

interface CardChipsProps {
  summaries: readonly CardSummary[];
  /** Empty selects every card. */
  selectedIds: readonly string[];
  onChange: (selectedIds: readonly string[]) => void;
}

export function CardChips({ summaries, selectedIds, onChange }: CardChipsProps): ReactElement {
  const { t } = useTranslation('decisions');
  const mountedSummaries = useDeferredValue(summaries, summaries.slice(0, FIRST_FRAME_CHIP_COUNT));

  function toggleCard(cardId: string): void {
    onChange(
      selectedIds.includes(cardId)
        ? selectedIds.filter((id) => id !== cardId)
        : [...selectedIds, cardId],
    );
  }

  return (
    <ChipBar>
      <Chip
        label={t('simulator.allCards')}
        selectionRole="checkbox"
        isSelected={selectedIds.length === 0}
        onPress={() => onChange([])}
      />
      {mountedSummaries.map(({ card }) => (
        <Chip
          key={card.id}
          label={card.name}
          selectionRole="checkbox"
          isSelected={selectedIds.includes(card.id)}
          onPress={() => toggleCard(card.id)}
        />
      ))}
    </ChipBar>
  );
}
