import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPaymentSheet } from '@/components/cards/CardPaymentSheet';
import { LoanPaymentSheet } from '@/components/loans/LoanPaymentSheet';
import { StatusBadge } from '@/components/notices/StatusBadge';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  getListedAmount,
  hasSmallerMinimum,
  isOverdue,
  type AmountMode,
} from '@/domain/calendar/dueAmounts';
import type { MinorUnits } from '@/domain/money';
import type { DueItem } from '@/domain/schedule';
import { useOpenScheduleEntry } from '@/hooks/useOpenScheduleEntry';
import { usePayDueItem } from '@/hooks/usePayDueItem';
import { useShiftReason } from '@/hooks/useShiftReason';
import { useFormat, useToday } from '@/hooks/useStores';

function ItemFacts({ item }: { item: DueItem }): ReactElement {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const today = useToday();
  const shiftReason = useShiftReason()(item);
  const { currency, paidAmount, remainingAmount, nominalDate } = item;
  const canPayByNominalDate = item.status === 'unpaid' && !item.isAutopay && nominalDate >= today;

  return (
    <>
      <Card>
        <HStack justify="space-between" wraps>
          <Text variant="subtitle" color="textSecondary">
            {t('sheet.due', { date: format.shortWeekdayDate(item.date) })}
          </Text>
          <HStack gap="xs" wraps>
            {item.isAutopay && <Badge label={t('item.autopay')} color="info" />}
            {item.isEstimate ? (
              <Badge label={t('item.estimate')} color="gray" />
            ) : (
              <StatusBadge status={isOverdue(item) ? 'overdue' : item.status} />
            )}
          </HStack>
        </HStack>
        <Amount variant="hero" amount={getListedAmount(item, 'full')} currency={currency} />
        {paidAmount > 0 && remainingAmount > 0 && (
          <Text variant="subtitle" color="textSecondary">
            {t('sheet.paidSoFar', {
              paid: format.amount(paidAmount, currency),
              total: format.amount(item.scheduledAmount, currency),
            })}
          </Text>
        )}
      </Card>
      {shiftReason !== null && (
        <Banner
          icon={CornerDownRight}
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

interface DueItemSheetProps {
  item: DueItem;
  onClose: () => void;
}

/** One payment's figures, and the ways to pay it. */
export function DueItemSheet({ item, onClose }: DueItemSheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const payItem = usePayDueItem();
  const openEntry = useOpenScheduleEntry();
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);

  function renderPayButton(mode: AmountMode, amount: MinorUnits, isPrimary: boolean): ReactElement {
    return (
      <Button
        label={`${t(`pay.${mode}`)} · ${format.amount(amount, item.currency)}`}
        variant={isPrimary ? 'primary' : 'tinted'}
        onPress={() => {
          onClose();
          payItem(item, mode);
        }}
      />
    );
  }

  if (isEnteringAmount) {
    return item.kind === 'card' ? (
      <CardPaymentSheet cardId={item.targetId} onClose={onClose} />
    ) : (
      <LoanPaymentSheet loanId={item.targetId} cycleKey={item.cycleKey} onClose={onClose} />
    );
  }
  return (
    <Sheet title={item.name} onClose={onClose}>
      <ItemFacts item={item} />
      {item.isPayable && (
        <VStack>
          {renderPayButton(
            item.missedMinimum ? 'minimum' : 'full',
            getListedAmount(item, 'full'),
            true,
          )}
          {hasSmallerMinimum(item) && renderPayButton('minimum', item.remainingMinimum, false)}
          <Button
            label={t('pay.other')}
            variant="secondary"
            onPress={() => setIsEnteringAmount(true)}
          />
        </VStack>
      )}
      <Button
        label={t('sheet.open')}
        variant={item.isPayable ? 'plain' : 'secondary'}
        onPress={() => {
          onClose();
          openEntry(item);
        }}
      />
    </Sheet>
  );
}
