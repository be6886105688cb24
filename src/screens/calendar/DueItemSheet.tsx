import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPaymentSheet } from '@/components/cards/CardPaymentSheet';
import { LoanPaymentSheet } from '@/components/loans/LoanPaymentSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { getListedAmount, hasSmallerMinimum, type AmountMode } from '@/domain/calendar/dueAmounts';
import type { MinorUnits } from '@/domain/money';
import type { DueItem } from '@/domain/schedule';
import { useOpenScheduleEntry } from '@/hooks/useOpenScheduleEntry';
import { usePayDueItem } from '@/hooks/usePayDueItem';
import { useFormat } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { DueItemFacts } from './DueItemFacts';

interface DueItemSheetProps {
  item: DueItem;
  onClose: () => void;
}

/** One payment's figures, and the ways to pay it. */
export function DueItemSheet({ item, onClose }: DueItemSheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const { payItem } = usePayDueItem();
  const openEntry = useOpenScheduleEntry();
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);

  function renderPayButton(
    mode: AmountMode,
    amount: MinorUnits,
    variant: 'primary' | 'tinted',
  ): ReactElement {
    const label = t(item.kind === 'card' ? `pay.${mode}` : 'pay.installment');
    return (
      <Button
        label={joinLabels([label, format.amount(amount, item.currency)])}
        variant={variant}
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
      <DueItemFacts item={item} />
      {item.isPayable && (
        <VStack>
          {renderPayButton(
            item.missedMinimum ? 'minimum' : 'full',
            getListedAmount(item, 'full'),
            'primary',
          )}
          {hasSmallerMinimum(item) && renderPayButton('minimum', item.remainingMinimum, 'tinted')}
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
