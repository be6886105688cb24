import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { findCoveredInstallment } from '@/domain/loans/loanPayments';
import { useFormId } from '@/hooks/useFormId';
import { useLoanSummary } from '@/hooks/useLoanSummaries';
import { useStores, useToday } from '@/hooks/useStores';
import { logLoanPayment } from '@/stores/loans/loanPaymentActions';
import { PaymentEffect } from './PaymentEffect';

const PAYMENT_MODES = ['scheduled', 'partial', 'extra'] as const;

interface LoanPaymentSheetProps {
  loanId: string;
  /** The installment to pay. The default is the earliest unpaid one. */
  cycleKey?: string;
  onClose: () => void;
}

export function LoanPaymentSheet({
  loanId,
  cycleKey,
  onClose,
}: LoanPaymentSheetProps): ReactElement | null {
  const { t } = useTranslation(['loans', 'cards']);
  const stores = useStores();
  const today = useToday();
  const id = useFormId();
  const summary = useLoanSummary(loanId);
  const [mode, setMode] = useState<(typeof PAYMENT_MODES)[number]>('scheduled');
  if (!summary) return null;

  const { loan } = summary;
  const isExtra = mode === 'extra';
  const installment = findCoveredInstallment(summary, { isExtra: false, cycleKey });
  const scheduledAmount = installment?.remainingAmount ?? 0;
  return (
    <PaymentSheet
      title={t('cards:payments.payCard', { name: loan.name })}
      currency={loan.currency}
      isDemo={loan.isDemo}
      defaults={{ amount: scheduledAmount, date: today, sourceAccountId: loan.paymentAccountId }}
      renderHeader={(_draft, setAmount) => (
        <SegmentedControl
          label={t('sheet.mode')}
          options={PAYMENT_MODES.map((value) => ({ value, label: t(`sheet.modes.${value}`) }))}
          value={mode}
          onChange={(value) => {
            setMode(value);
            setAmount(value === 'scheduled' ? scheduledAmount : null);
          }}
        />
      )}
      renderPreview={({ amount, date }) => (
        <PaymentEffect
          tracked={summary}
          draft={{ amount: amount ?? 0, date, isExtra, cycleKey: isExtra ? null : cycleKey }}
        />
      )}
      onSave={(values) => logLoanPayment(stores, { ...values, id, loanId, isExtra, cycleKey })}
      onClose={onClose}
    />
  );
}
