import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAddCard } from '@/hooks/useCardSummaries';

/** `message` says what a card would make possible on this screen. */
export function NoCardsState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('cards');
  const addCard = useAddCard();
  return (
    <EmptyState
      icon={CreditCard}
      title={t('empty.title')}
      message={message ?? t('empty.message')}
      action={{ label: t('empty.action'), onPress: addCard }}
    />
  );
}
