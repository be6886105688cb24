import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { DatedInstallment, LoanSummary } from '@/domain/loans/loanSummary';
import { useAction } from '@/hooks/useAction';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useShiftReason } from '@/hooks/useShiftReason';
import { useFormat, useStores } from '@/hooks/useStores';
import { playSuccessHaptic } from '@/services/haptics';
import { payLoanInstallment } from '@/stores/loans/loanPaymentActions';
import { showToast } from '@/stores/toasts/toastStore';

/** The earliest unpaid installment, which one tap pays. */
export function NextPayment({ summary }: { summary: LoanSummary }): ReactElement | null {
  const { t } = useTranslation(['loans', 'cards']);
  const stores = useStores();
  const format = useFormat();
  const describeDay = useRelativeDay();
  const describeShift = useShiftReason();
  const { run } = useAction();
  const { loan, status, nextInstallment, overdueInstallments, overdueAmount } = summary;
  if (!nextInstallment) return null;

  const { date, remainingAmount, paidAmount } = nextInstallment;
  const isOverdue = status === 'overdue';
  const amount = format.amount(remainingAmount, loan.currency);
  const details = [
    describeDay(date),
    paidAmount > 0 && t('partlyPaid', { amount: format.amount(paidAmount, loan.currency) }),
    loan.autopayStartDate !== null && !isOverdue && t('autopay'),
  ];
  const shiftReason = describeShift(nextInstallment);

  async function payInstallment({ index }: DatedInstallment): Promise<void> {
    const undo = await payLoanInstallment(stores, { loanId: loan.id, cycleKey: String(index) });
    playSuccessHaptic();
    showToast(stores, { message: t('cards:payments.saved', { amount }), undo });
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={isOverdue ? CircleAlert : CalendarClock}
          iconColor={isOverdue ? 'negative' : 'accent'}
          title={t(isOverdue ? 'wasDue' : 'due', { date: format.monthDay(date) })}
          subtitle={details.filter(Boolean).join(' · ')}
          subtitleColor={isOverdue ? 'negative' : undefined}
          trailing={<Amount amount={remainingAmount} currency={loan.currency} />}
          control={
            <IconButton
              icon={Check}
              label={t('markPaid', { amount })}
              variant="outline"
              color="accent"
              onPress={() => void run(() => payInstallment(nextInstallment))}
            />
          }
        />
      </RowGroup>
      {shiftReason !== null && <Footnote>{shiftReason}</Footnote>}
      {overdueInstallments.length > 1 && (
        <Footnote>
          {t('overdueTotal', {
            number: overdueInstallments.length,
            amount: format.amount(overdueAmount, loan.currency),
          })}
        </Footnote>
      )}
    </>
  );
}
