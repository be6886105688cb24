import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCardsState } from '@/components/cards/NoCardsState';
import { KIND_APPEARANCES, REWARD_APPEARANCE } from '@/components/schedule/kindAppearance';
import { EmptyState } from '@/components/ui/EmptyState';
import type { DebtSegment } from '@/constants/routes/loans';
import { useAddItem } from './useAddItem';

const SEGMENT_APPEARANCES = {
  ...KIND_APPEARANCES,
  subscriptions: KIND_APPEARANCES.subscription,
  rewards: REWARD_APPEARANCE,
};

export function SegmentEmptyState({ segment }: { segment: DebtSegment }): ReactElement {
  const { t } = useTranslation('debts');
  const addItem = useAddItem(segment);
  if (segment === 'cards') return <NoCardsState />;
  return (
    <EmptyState
      {...SEGMENT_APPEARANCES[segment]}
      title={t(`empty.${segment}.title`)}
      message={t(`empty.${segment}.message`)}
      action={{ label: t(`empty.${segment}.action`), onPress: addItem }}
    />
  );
}
