import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCardsState } from '@/components/cards/NoCardsState';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { CardStack } from './CardStack';

export function CardsSection(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const summaries = useCardSummaries();

  if (summaries.length === 0) {
    return (
      <Card>
        <NoCardsState />
      </Card>
    );
  }
  const seeAllAction = {
    label: t('cards.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Debts', params: { segment: 'cards' } }),
  };
  return (
    <Section title={t('cards.title')} action={seeAllAction}>
      <CardStack summaries={summaries} />
    </Section>
  );
}
