import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoItemBanner, ReadOnlyBanner } from '@/components/notices/ItemNotices';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import type { RootScreenProps } from '@/constants/routes';
import type { Card } from '@/domain/cards/card';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCardLimitUsage, useCardSummary } from '@/hooks/useCardSummaries';
import { useStores } from '@/hooks/useStores';
import { deleteCard } from '@/stores/cards/cardActions';
import { showToast } from '@/stores/toasts/toastStore';
import { BalanceCard } from './BalanceCard';
import { CardDatesSection, CardTermsSection } from './CardInfoSections';
import { CardPaymentLog, StatementHistory } from './CardHistory';
import { CurrentStatement } from './CurrentStatement';
import { OverdueBanner } from './OverdueBanner';

function DeleteCardButton({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const stores = useStores();
  const navigation = useAppNavigation();
  const { run, isRunning } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndLeave(): Promise<void> {
    await deleteCard(stores, card.id);
    navigation.goBack();
    showToast(stores, { message: t('detail.deleted', { name: card.name }) });
  }

  return (
    <>
      <Button
        label={t('detail.delete')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('detail.deleteTitle', { name: card.name })}
          message={t('detail.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          isBusy={isRunning}
          onConfirm={() => void run(deleteAndLeave)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function CardDetailScreen({
  route,
  navigation,
}: RootScreenProps<'CardDetail'>): ReactElement {
  const { t } = useTranslation();
  const { cardId } = route.params;
  const summary = useCardSummary(cardId);
  const isReadOnly = useCardLimitUsage().readOnlyIds.has(cardId);
  if (!summary) return <NotFoundScreen />;

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('actions.edit')}
      onPress={() => navigation.navigate('CardForm', { cardId })}
    />
  );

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
      <DeleteCardButton card={summary.card} />
    </StackScreen>
  );
}
