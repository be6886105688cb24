import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoItemBanner, ReadOnlyBanner } from '@/components/notices/ItemNotices';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { EditButton } from '@/components/ui/EditButton';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import type { RootScreenProps } from '@/constants/routes';
import { useCardLimitUsage, useCardSummary } from '@/hooks/useCardSummaries';
import { useStores } from '@/hooks/useStores';
import { deleteCard } from '@/stores/cards/cardActions';
import { BalanceCard } from './BalanceCard';
import { CardDatesSection, CardTermsSection } from './CardInfoSections';
import { CardPaymentLog, StatementHistory } from './CardHistory';
import { CurrentStatement } from './CurrentStatement';
import { OverdueBanner } from './OverdueBanner';

export function CardDetailScreen({
  route,
  navigation,
}: RootScreenProps<'CardDetail'>): ReactElement {
  const { t } = useTranslation('cards');
  const stores = useStores();
  const { cardId } = route.params;
  const summary = useCardSummary(cardId);
  const isReadOnly = useCardLimitUsage().readOnlyIds.has(cardId);
  if (!summary) return <NotFoundScreen />;

  const editButton = <EditButton onPress={() => navigation.navigate('CardForm', { cardId })} />;

  return (
    <StackScreen key={cardId} title={summary.card.name} actions={!isReadOnly && editButton}>
      {isReadOnly && <ReadOnlyBanner />}
      <BalanceCard summary={summary} isReadOnly={isReadOnly} />
      <OverdueBanner summary={summary} />
      <CurrentStatement summary={summary} />
      <CardDatesSection summary={summary} />
      <CardPaymentLog summary={summary} />
      <StatementHistory summary={summary} />
      <CardTermsSection summary={summary} />
      {summary.card.isDemo && <DemoItemBanner />}
      <DeleteButton
        label={t('detail.delete')}
        itemName={summary.card.name}
        message={t('detail.deleteMessage')}
        onDelete={() => deleteCard(stores, cardId)}
      />
    </StackScreen>
  );
}
