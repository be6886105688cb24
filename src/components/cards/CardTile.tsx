import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat, useToday } from '@/hooks/useStores';
import { CardFace } from './CardFace';
import { CardStatusBadge } from './CardStatusBadge';

interface CardTileProps {
  summary: CardSummary;
  isReadOnly?: boolean;
}

/** A card with its status and next date. A tap opens its detail. */
export function CardTile({ summary, isReadOnly = false }: CardTileProps): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const { card, currentCycle, overdueCycle, openCycle, nextDueDate } = summary;

  function getCaption(): string {
    if (overdueCycle && overdueCycle.dueDate.date < today) {
      return t('tile.wasDue', { date: format.monthDay(overdueCycle.dueDate.date) });
    }
    return currentCycle.remainingAmount === 0
      ? t('tile.closes', { date: format.monthDay(openCycle.closingDate) })
      : t('tile.due', { date: format.monthDay(nextDueDate.date) });
  }

  return (
    <CardFace
      card={card}
      balance={summary.balance}
      badge={<CardStatusBadge summary={summary} />}
      isReadOnly={isReadOnly}
      caption={getCaption()}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}
