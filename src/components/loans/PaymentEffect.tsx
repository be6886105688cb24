import Flag from 'lucide-react-native/icons/flag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Footnote } from '@/components/ui/Section';
import {
  getPayoffAmount,
  previewPayment,
  type LoanPaymentDraft,
} from '@/domain/loans/loanPayments';
import type { TrackedLoan } from '@/domain/loans/trackLoan';
import type { MinorUnits } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';

interface PaymentEffectProps {
  tracked: TrackedLoan;
  draft: LoanPaymentDraft;
}

/** Says what the typed payment would do to the loan, and highlights a saving. */
export function PaymentEffect({ tracked, draft }: PaymentEffectProps): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();

  function withAmount(amount: MinorUnits): { amount: string } {
    return { amount: format.amount(amount, tracked.loan.currency) };
  }

  const payoffAmount = getPayoffAmount(tracked, draft);
  const payoffText = t('sheet.payoff', withAmount(payoffAmount));
  if (draft.amount > payoffAmount) {
    return <Footnote>{`${t('errors.aboveBalance')} ${payoffText}`}</Footnote>;
  }
  if (draft.amount === payoffAmount) {
    return <Banner icon={Flag} color="positive" message={t('sheet.ends')} />;
  }
  if (draft.amount === 0 && draft.isExtra) {
    return <Footnote>{`${t('sheet.extraHint')} ${payoffText}`}</Footnote>;
  }

  const { stillDueAmount, balance, savedInterest, savedPaymentCount } = previewPayment(
    tracked,
    draft,
  );
  const message = [
    savedInterest > 0 && t('sheet.saves', withAmount(savedInterest)),
    savedPaymentCount > 0 && t('sheet.fewer', { count: savedPaymentCount }),
    stillDueAmount > 0 && t('sheet.stillDue', withAmount(stillDueAmount)),
    draft.amount > 0 && t('sheet.balanceAfter', withAmount(balance)),
  ]
    .filter(Boolean)
    .join(' ');

  return savedInterest > 0 || savedPaymentCount > 0 ? (
    <Banner icon={TrendingDown} color="positive" message={message} />
  ) : (
    <Footnote>{message}</Footnote>
  );
}
