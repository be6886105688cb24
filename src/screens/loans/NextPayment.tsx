import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OVERDUE_APPEARANCE } from '@/components/schedule/kindAppearance';
import { PayButton } from '@/components/schedule/PayButton';
import { ShiftNote } from '@/components/schedule/ShiftNote';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOneTapPayment } from '@/hooks/useOneTapPayment';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useFormat, useStores } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { payLoanInstallment } from '@/stores/loans/loanPaymentActions';

const UPCOMING_APPEARANCE = { icon: CalendarClock, iconColor: 'accent' } as const;

/** The earliest unpaid installment, which one tap pays. */
export function NextPayment({ summary }: { summary: LoanSummary }): ReactElement | null {
  const { t } = useTranslation(['loans', 'calendar', 'cards']);
  const stores = useStores();
  const format = useFormat();
  const describeDay = useRelativeDay();
  const isNarrow = useIsNarrow();
  const { pay, isPaying } = useOneTapPayment();
  const { loan, status, nextInstallment, overdueInstallments, overdueAmount } = summary;
  if (!nextInstallment) return null;

  const { index, date, remainingAmount, paidAmount } = nextInstallment;
  const isOverdue = status === 'overdue';
  const amount = format.amount(remainingAmount, loan.currency);
  const details = [
    describeDay(date),
    paidAmount > 0 && t('partlyPaid', { amount: format.amount(paidAmount, loan.currency) }),
    loan.autopayStartDate !== null && !isOverdue && t('autopay'),
  ];

  function payInstallment(): void {
    pay(
      () => payLoanInstallment(stores, { loanId: loan.id, cycleKey: String(index) }),
      t('cards:payments.saved', { amount }),
    );
  }

  return (
    <RowGroup>
      <View>
        <Row
          {...(!isNarrow && (isOverdue ? OVERDUE_APPEARANCE : UPCOMING_APPEARANCE))}
          title={t(isOverdue ? 'wasDue' : 'due', { date: format.monthDay(date) })}
          subtitle={joinLabels(details)}
          subtitleColor={isOverdue ? 'negative' : undefined}
          trailing={<Amount amount={remainingAmount} currency={loan.currency} />}
          control={
            <PayButton
              label={t('markPaid', { amount })}
              isPaying={isPaying}
              onPress={payInstallment}
            />
          }
        />
        <ShiftNote dueDate={nextInstallment} />
      </View>
      {overdueInstallments.length > 1 && (
        <Row
          title={t('calendar:overdue.summary', { count: overdueInstallments.length })}
          trailing={<Amount amount={overdueAmount} currency={loan.currency} color="negative" />}
        />
      )}
    </RowGroup>
  );
}
