import { useTranslation } from 'react-i18next';
import { hasSmallerMinimum, type AmountMode } from '@/domain/calendar/dueAmounts';
import type { DueItem } from '@/domain/schedule';
import { payDueItem } from '@/stores/schedule/payDueItem';
import { useOneTapPayment } from './useOneTapPayment';
import { useStores } from './useStores';

export function usePayDueItem(): (item: DueItem, mode: AmountMode) => void {
  const stores = useStores();
  const { t } = useTranslation('calendar');
  const payOnce = useOneTapPayment();
  return (item, mode) => {
    const isMinimum = item.missedMinimum || (mode === 'minimum' && hasSmallerMinimum(item));
    const message = t(isMinimum ? 'pay.minimumPaid' : 'pay.paid', { name: item.name });
    payOnce(() => payDueItem(stores, item, mode), message);
  };
}
