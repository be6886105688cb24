import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardTile } from '@/components/cards/CardTile';
import { NoCardsState } from '@/components/cards/NoCardsState';
import { sortCardsByUrgency, sumCards } from '@/domain/cards/cardTotals';
import { useCardLimitUsage, useCardSummaries } from '@/hooks/useCardSummaries';
import { useRates } from '@/hooks/useStores';
import { SegmentList, type SegmentProps } from './SegmentList';
import { SegmentTotal } from './SegmentTotal';

export function CardsSegment({ header }: SegmentProps): ReactElement {
  const { t } = useTranslation('cards');
  const summaries = useCardSummaries();
  const { readOnlyIds } = useCardLimitUsage();
  const groups = useMemo(() => [{ items: sortCardsByUrgency(summaries) }], [summaries]);
  const { balance, availableCredit, missingCurrencies } = sumCards(summaries, useRates());

  return (
    <SegmentList
      header={header}
      layout="cards"
      groups={groups}
      total={
        <SegmentTotal
          totals={[
            { label: t('totalBalance'), total: balance, missingCurrencies },
            { label: t('available'), total: availableCredit, missingCurrencies },
          ]}
        />
      }
      emptyState={<NoCardsState />}
      getItemId={({ card }) => card.id}
      renderItem={(summary) => (
        <CardTile summary={summary} isReadOnly={readOnlyIds.has(summary.card.id)} />
      )}
    />
  );
}
