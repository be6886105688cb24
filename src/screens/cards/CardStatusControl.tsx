import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { HStack } from '@/components/ui/Stack';
import { sumPayments } from '@/domain/cards/cardBalance';
import { listConflictingPayments, listReachableStatuses } from '@/domain/cards/cardStatus';
import { CARD_STATUSES, type CardStatus, type CardSummary } from '@/domain/cards/cardSummary';
import { useAction } from '@/hooks/useAction';
import { useDateContext } from '@/hooks/useCardSummaries';
import { useFormat, useStores } from '@/hooks/useStores';
import { playSelectionHaptic, playSuccessHaptic } from '@/services/haptics';
import { setCardStatus } from '@/stores/cards/cardPaymentActions';
import { showToast } from '@/stores/toasts/toastStore';
import { StatusOption } from './StatusOption';

/** One tap sets a status, except that removing logged payments asks first. */
export function CardStatusControl({ summary }: { summary: CardSummary }): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const stores = useStores();
  const format = useFormat();
  const context = useDateContext();
  const { run, isRunning } = useAction();
  const [unconfirmedStatus, setUnconfirmedStatus] = useState<CardStatus | null>(null);
  const [chosenStatus, setChosenStatus] = useState<CardStatus | null>(null);
  // The tapped option is selected at once, while its write runs.
  const shownStatus = isRunning ? chosenStatus : summary.status;
  const reachableStatuses = useMemo(
    () => listReachableStatuses(summary, context),
    [summary, context],
  );
  const { card } = summary;

  async function saveStatus(status: CardStatus): Promise<void> {
    setChosenStatus(status);
    const undo = await setCardStatus(stores, { cardId: card.id, status });
    setUnconfirmedStatus(null);
    if (status === 'paid' || status === 'min_paid') playSuccessHaptic();
    else playSelectionHaptic();
    const message = t('status.changed', { name: card.name, status: t(`common:status.${status}`) });
    showToast(stores, { message, undo });
  }

  function selectStatus(status: CardStatus): void {
    if (status === summary.status) return;
    if (listConflictingPayments(summary, status).length > 0) setUnconfirmedStatus(status);
    else void run(() => saveStatus(status));
  }

  return (
    <HStack role="radiogroup" aria-label={t('status.label')} gap="xs" align="stretch" wraps>
      {CARD_STATUSES.map((status) => (
        <StatusOption
          key={status}
          status={status}
          isSelected={status === shownStatus}
          isDisabled={!reachableStatuses.includes(status)}
          onPress={() => selectStatus(status)}
        />
      ))}
      {unconfirmedStatus && (
        <ConfirmSheet
          title={t('status.removeTitle')}
          message={t('status.removeMessage', {
            status: t(`common:status.${unconfirmedStatus}`),
            amount: format.amount(sumPayments(summary.currentCycle.payments), card.currency),
          })}
          confirmLabel={t('status.removeConfirm')}
          isDestructive
          isBusy={isRunning}
          onConfirm={() => void run(() => saveStatus(unconfirmedStatus))}
          onClose={() => setUnconfirmedStatus(null)}
        />
      )}
    </HStack>
  );
}
