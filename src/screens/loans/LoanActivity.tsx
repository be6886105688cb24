import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistorySection } from '@/components/payments/HistorySection';
import { PaymentLog } from '@/components/payments/PaymentLog';
import { EditPaymentSheet } from '@/components/payments/PaymentSheet';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Amount } from '@/components/ui/Amount';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { getPaymentNumber, type LoanAdjustment } from '@/domain/loans/loan';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import type { Currency } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import { useAction } from '@/hooks/useAction';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFormat, useStores } from '@/hooks/useStores';
import { deleteLoanAdjustment } from '@/stores/loans/loanActions';
import { deleteLoanPayment, logLoanPayment } from '@/stores/loans/loanPaymentActions';
import { showToast } from '@/stores/toasts/toastStore';

const ADJUSTMENT_APPEARANCES = {
  draw: KIND_APPEARANCES.line,
  correction: { icon: Scale, iconColor: 'gray' },
} as const;

interface AdjustmentRowProps {
  adjustment: LoanAdjustment;
  currency: Currency;
}

function AdjustmentRow({ adjustment, currency }: AdjustmentRowProps): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
  const stores = useStores();
  const isNarrow = useIsNarrow();
  const { run } = useAction();
  const name = t(`adjustments.${adjustment.kind}`);
  const date = useFormat().date(adjustment.date);

  async function deleteAdjustment(): Promise<void> {
    const undo = await deleteLoanAdjustment(stores, adjustment);
    showToast(stores, { message: t('common:delete.done', { name }), undo });
  }

  return (
    <Row
      {...(!isNarrow && ADJUSTMENT_APPEARANCES[adjustment.kind])}
      title={name}
      subtitle={date}
      trailing={<Amount amount={adjustment.amount} currency={currency} showsPlus />}
      control={
        <IconButton
          icon={Trash}
          label={t('adjustments.delete', { name, date })}
          variant="plain"
          color="textSecondary"
          onPress={() => void run(deleteAdjustment)}
        />
      }
    />
  );
}

/** The payments, draws and balance corrections of a loan. */
export function LoanActivity({ summary }: { summary: LoanSummary }): ReactElement {
  const { t } = useTranslation(['loans', 'calendar', 'cards']);
  const stores = useStores();
  const [paymentId, setPaymentId] = useState<string | null>(null);
  const { loan, payments, adjustments } = summary;
  const { currency } = loan;

  function getPaymentTitle({ kind, cycleKey }: Payment): string {
    if (kind === 'extra') return t('cards:payments.kinds.extra');
    if (loan.kind === 'line') return t('cards:payments.kinds.other');
    return t('calendar:item.installment', {
      number: getPaymentNumber(loan, Number(cycleKey)),
    });
  }

  return (
    <>
      <PaymentLog
        payments={payments}
        currency={currency}
        getTitle={getPaymentTitle}
        onSelect={({ id }) => setPaymentId(id)}
      />
      {(loan.kind === 'line' || adjustments.length > 0) && (
        <HistorySection
          title={t(loan.kind === 'line' ? 'adjustments.draws' : 'adjustments.corrections')}
          emptyMessage={t('adjustments.noDraws')}
          items={adjustments}
          renderItem={(item) => (
            <AdjustmentRow key={item.id} adjustment={item} currency={currency} />
          )}
        />
      )}
      {paymentId !== null && (
        <EditPaymentSheet
          paymentId={paymentId}
          currency={currency}
          onSave={(values) => logLoanPayment(stores, { ...values, id: paymentId, loanId: loan.id })}
          onDelete={() => deleteLoanPayment(stores, paymentId)}
          onClose={() => setPaymentId(null)}
        />
      )}
    </>
  );
}
