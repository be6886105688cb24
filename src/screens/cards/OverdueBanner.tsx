import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { CardCycle } from '@/domain/cards/cardCycles';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useAction } from '@/hooks/useAction';
import { useFormat, useStores, useToday } from '@/hooks/useStores';
import { clearCardOverdue } from '@/stores/cards/cardPaymentActions';
import { showToast } from '@/stores/toasts/toastStore';

/** Says why the card is overdue, and offers to clear that. Renders nothing for any other card. */
export function OverdueBanner({ summary }: { summary: CardSummary }): ReactElement | null {
  const { t } = useTranslation('cards');
  const stores = useStores();
  const format = useFormat();
  const today = useToday();
  const { run } = useAction();
  const { card, overdueCycle } = summary;
  if (!overdueCycle) return null;

  function describeCause(cycle: CardCycle): string {
    if (cycle.dueDate.date >= today) return t('overdue.marked');
    const date = format.monthDay(cycle.dueDate.date);
    const amount = format.amount(cycle.missedMinimum || cycle.remainingAmount, card.currency);
    if (cycle.missedMinimum > 0) return t('overdue.missedMinimum', { amount, date });
    const isMinimumPaid = cycle.isMinimumOnTime && cycle.paidAmount > 0;
    return isMinimumPaid
      ? t('overdue.minimumOnTime', { amount })
      : t('overdue.pastDue', { amount, date });
  }

  async function clearOverdue(): Promise<void> {
    const undo = await clearCardOverdue(stores, card.id);
    showToast(stores, { message: t('overdue.cleared'), undo });
  }

  return (
    <Banner
      icon={CircleAlert}
      color="negative"
      message={describeCause(overdueCycle)}
      action={{ label: t('overdue.clear'), onPress: () => void run(clearOverdue) }}
    />
  );
}
