import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { ExcludedCard } from '@/domain/decisions/cardRanking';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useStores';

export function ExcludedCards({ cards }: { cards: readonly ExcludedCard[] }): ReactElement | null {
  const { t } = useTranslation('decisions');
  const navigation = useAppNavigation();
  const format = useFormat();
  if (cards.length === 0) return null;

  function renderCard({ summary: { card, availableCredit }, reason }: ExcludedCard): ReactElement {
    const amount = format.amount(Math.max(0, availableCredit), card.currency);
    return (
      <Row
        key={card.id}
        icon={CreditCard}
        iconColor="gray"
        title={card.name}
        subtitle={t(`exclusions.${reason}`, { amount })}
        showsChevron
        onPress={() =>
          reason === 'missingRate'
            ? navigation.navigate('Rates')
            : navigation.navigate('CardDetail', { cardId: card.id })
        }
      />
    );
  }

  return (
    <Section title={t('whichCard.excluded')}>
      <CollapsibleRows rows={cards.map(renderCard)} />
    </Section>
  );
}
