import { useTranslation } from 'react-i18next';
import { hasSmallerMinimum, isOverdue, type AmountMode } from '@/domain/calendar/dueAmounts';
import { countDaysBetween, DAYS_PER_WEEK } from '@/domain/dates';
import type { DueItem } from '@/domain/schedule';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useFormat, useToday } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';

/** Returns the item's state and its most useful detail, such as "In 3 days · Min $35.00". */
export function useDueItemSubtitle(
  item: DueItem,
  { amountMode, showsDate }: { amountMode: AmountMode; showsDate: boolean },
): string {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat();
  const getRelativeDay = useRelativeDay();
  const dayCount = countDaysBetween(useToday(), item.date);

  function describeDetail(): string | null {
    const { installment, currency } = item;
    if (item.billedToCardId !== null) return t('item.billedToCard');
    if (item.kind === 'subscription') return t('item.renews');
    if (item.kind === 'bill') return t('item.bill');
    if (installment) {
      const { number, count: total } = installment;
      if (total === null) return t('item.installment', { number });
      return t(showsDate ? 'item.shortInstallmentOf' : 'item.installmentOf', { number, total });
    }
    if (item.isEstimate) return t('item.estimate');
    if (item.status === 'unpaid' && item.remainingAmount === 0) return t('item.checkStatement');
    if (!hasSmallerMinimum(item)) return null;
    return amountMode === 'minimum'
      ? t('item.minimumOf', { amount: format.amount(item.remainingAmount, currency) })
      : t('item.minimum', { amount: format.amount(item.remainingMinimum, currency) });
  }

  if (isOverdue(item)) {
    const delay =
      dayCount < 0 ? t('item.daysOverdue', { count: -dayCount }) : t('common:status.overdue');
    const isMinimumPaid =
      item.status === 'overdue' && item.paidAmount > 0 && item.remainingMinimum === 0;
    return joinLabels([delay, isMinimumPaid && t('common:status.min_paid')]);
  }
  if (item.status === 'carried') return t('item.carried');
  if (item.status !== 'unpaid' && !showsDate) return t(`common:status.${item.status}`);

  const date = dayCount <= DAYS_PER_WEEK ? getRelativeDay(item.date) : format.monthDay(item.date);
  const isAutopayDebt = item.isAutopay && item.kind !== 'subscription' && item.kind !== 'bill';
  const parts = [
    showsDate && date,
    item.status === 'unpaid' ? describeDetail() : t(`common:status.${item.status}`),
    isAutopayDebt && t('item.autopay'),
  ];
  return joinLabels(parts) || t('common:status.unpaid');
}
