import {
  memo,
  useDeferredValue,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '@/components/ui/Chip';
import type { Card } from '@/domain/cards/card';
import type { CardSummary } from '@/domain/cards/cardSummary';

/** About what fits across a phone. */
const FIRST_FRAME_CHIP_COUNT = 3;

type SelectionSetter = Dispatch<SetStateAction<readonly string[]>>;

interface CardChipProps {
  card: Card;
  isSelected: boolean;
  setSelectedIds: SelectionSetter;
}

const CardChip = memo(function CardChip({ card, isSelected, setSelectedIds }: CardChipProps) {
  return (
    <Chip
      label={card.name}
      selectionRole="checkbox"
      isSelected={isSelected}
      onPress={() =>
        setSelectedIds((ids) =>
          isSelected ? ids.filter((id) => id !== card.id) : [...ids, card.id],
        )
      }
    />
  );
});

interface CardChipsProps {
  summaries: readonly CardSummary[];
  /** Empty selects every card. */
  selectedIds: readonly string[];
  setSelectedIds: SelectionSetter;
}

export function CardChips({
  summaries,
  selectedIds,
  setSelectedIds,
}: CardChipsProps): ReactElement {
  const { t } = useTranslation('decisions');
  const mountedSummaries = useDeferredValue(summaries, summaries.slice(0, FIRST_FRAME_CHIP_COUNT));

  return (
    <ChipBar>
      <Chip
        label={t('simulator.allCards')}
        selectionRole="checkbox"
        isSelected={selectedIds.length === 0}
        onPress={() => setSelectedIds([])}
      />
      {mountedSummaries.map(({ card }) => (
        <CardChip
          key={card.id}
          card={card}
          isSelected={selectedIds.includes(card.id)}
          setSelectedIds={setSelectedIds}
        />
      ))}
    </ChipBar>
  );
}
