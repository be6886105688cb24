import { useTranslation } from 'react-i18next';
import { hasSmallerMinimum, type AmountMode } from '@/domain/calendar/dueAmounts';
import type { DueItem } from '@/domain/schedule';
import { payDueItem } from '@/stores/schedule/payDueItem';
import { useOneTapPayment } from './useOneTapPayment';
import { useStores } from './useStores';

interface DueItemPayment {
  payItem(item: DueItem, mode: AmountMode): void;
  isPaying: boolean;
}

export function usePayDueItem(): DueItemPayment {
  const stores = useStores();
  const { t } = useTranslation('calendar');
  const { pay, isPaying } = useOneTapPayment();

  function payItem(item: DueItem, mode: AmountMode): void {
    const isMinimum = item.missedMinimum || (mode === 'minimum' && hasSmallerMinimum(item));
    const message = t(isMinimum ? 'pay.minimumPaid' : 'pay.paid', { name: item.name });
    pay(() => payDueItem(stores, item, mode), message);
  }

  return { payItem, isPaying };
}
