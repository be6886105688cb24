import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CreditUsage, DebtProgress } from '@/components/debts/DebtProgress';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { getRepaidRatio, type LoanSummary } from '@/domain/loans/loanSummary';
import { useFormat } from '@/hooks/useStores';

/** How much of a loan or plan is repaid, or how much of a line is used. */
export function LoanProgress({ summary }: { summary: LoanSummary }): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { loan, balance, terms } = summary;
  const { kind, principal, currency } = loan;
  if (kind === 'line') {
    return <CreditUsage balance={balance} creditLimit={principal} currency={currency} />;
  }

  const ratio = getRepaidRatio(summary);
  const amountLabel =
    balance === 0
      ? t('borrowed', { amount: format.amount(principal, currency) })
      : t(`per.${terms.frequency}`, { amount: format.amount(terms.paymentAmount, currency) });
  return (
    <DebtProgress
      ratio={ratio}
      color={balance === 0 ? 'positive' : KIND_APPEARANCES[kind].iconColor}
      ratioLabel={t('repaid', { percent: format.percent(ratio) })}
      amountLabel={amountLabel}
    />
  );
}
