import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Card } from '@/domain/cards/card';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { changeCardDueDay } from '@/stores/cards/cardActions';
import { showToast } from '@/stores/toasts/toastStore';

interface DueDayConfirmSheetProps {
  card: Card;
  dueDay: number;
  onClose: () => void;
}

export function DueDayConfirmSheet({
  card,
  dueDay,
  onClose,
}: DueDayConfirmSheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const stores = useStores();
  const navigation = useAppNavigation();
  const { run, isRunning } = useAction();
  const values = { name: card.name, day: dueDay };

  async function saveDueDay(): Promise<void> {
    const undo = await changeCardDueDay(stores, { cardId: card.id, dueDay });
    showToast(stores, { message: t('ease.changed', values), undo });
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      title={t('ease.confirmTitle')}
      message={`${t('ease.confirmMessage', values)} ${t('ease.statementDayNote')}`}
      confirmLabel={t('ease.confirm')}
      cancelLabel={t('ease.notYet')}
      isBusy={isRunning}
      onConfirm={() => void run(saveDueDay)}
      onClose={onClose}
    />
  );
}
