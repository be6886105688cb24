import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHero } from '@/components/debts/DetailHero';
import { StatusBadge } from '@/components/notices/StatusBadge';
import { useDueItemAppearance } from '@/components/schedule/useDueItemAppearance';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Footnote } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getListedAmount, isOverdue } from '@/domain/calendar/dueAmounts';
import type { DueItem } from '@/domain/schedule';
import { useShiftReason } from '@/hooks/useShiftReason';
import { useFormat, useToday } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';

function DueItemHero({ item }: { item: DueItem }): ReactElement {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const { iconColor } = useDueItemAppearance(item);
  const { currency, paidAmount, scheduledAmount, installment } = item;
  const isPartlyPaid = paidAmount > 0 && item.remainingAmount > 0;
  const details = joinLabels([
    installment &&
      t(installment.count === null ? 'item.installment' : 'item.installmentOf', {
        number: installment.number,
        total: installment.count,
      }),
    isPartlyPaid &&
      t('sheet.paidSoFar', {
        paid: format.amount(paidAmount, currency),
        total: format.amount(scheduledAmount, currency),
      }),
    item.isAutopay && t('item.autopay'),
  ]);

  return (
    <DetailHero
      tint={iconColor}
      label={t('sheet.due', { date: format.shortWeekdayDate(item.date) })}
      badge={
        item.isEstimate ? (
          <Badge label={t('item.estimate')} color="gray" />
        ) : (
          <StatusBadge status={isOverdue(item) ? 'overdue' : item.status} />
        )
      }
      figure={<Amount variant="hero" amount={getListedAmount(item, 'full')} currency={currency} />}
    >
      {isPartlyPaid && (
        <ProgressBar
          ratio={paidAmount / scheduledAmount}
          label={t('summary.progress')}
          color="positive"
        />
      )}
      {details !== '' && (
        <Text variant="subtitle" color="textSecondary">
          {details}
        </Text>
      )}
    </DetailHero>
  );
}

/** One payment's figures, and the notes that explain them. */
export function DueItemFacts({ item }: { item: DueItem }): ReactElement {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const today = useToday();
  const describeShift = useShiftReason();
  const shiftReason = describeShift(item);
  const { nominalDate } = item;
  const canPayByNominalDate = item.status === 'unpaid' && !item.isAutopay && nominalDate >= today;

  return (
    <>
      <DueItemHero item={item} />
      {shiftReason !== null && (
        <Banner
          color="gray"
          message={
            canPayByNominalDate
              ? `${shiftReason}. ${t('sheet.shiftNote', { date: format.monthDay(nominalDate) })}`
              : shiftReason
          }
        />
      )}
      {item.status === 'carried' && <Footnote>{t('item.carried')}</Footnote>}
      {item.isEstimate && <Footnote>{t('sheet.estimateNote')}</Footnote>}
      {item.billedToCardId !== null && <Footnote>{t('sheet.billedNote')}</Footnote>}
    </>
  );
}
