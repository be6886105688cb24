import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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

/** Says what the typed payment would do to the loan. */
export function PaymentEffect({ tracked, draft }: PaymentEffectProps): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();

  function withAmount(amount: MinorUnits): { amount: string } {
    return { amount: format.amount(amount, tracked.loan.currency) };
  }

  function listSentences(): (string | false)[] {
    const payoffAmount = getPayoffAmount(tracked, draft);
    if (draft.amount > payoffAmount) {
      return [t('errors.aboveBalance'), t('sheet.payoff', withAmount(payoffAmount))];
    }
    if (draft.amount === payoffAmount) return [t('sheet.ends')];
    if (draft.amount === 0 && draft.isExtra) {
      return [t('sheet.extraHint'), t('sheet.payoff', withAmount(payoffAmount))];
    }
    const effect = previewPayment(tracked, draft);
    return [
      effect.stillDueAmount > 0 && t('sheet.stillDue', withAmount(effect.stillDueAmount)),
      draft.amount > 0 && t('sheet.balanceAfter', withAmount(effect.balance)),
      effect.savedInterest > 0 && t('sheet.saves', withAmount(effect.savedInterest)),
      effect.savedPaymentCount > 0 && t('sheet.fewer', { count: effect.savedPaymentCount }),
    ];
  }

  return <Footnote>{listSentences().filter(Boolean).join(' ')}</Footnote>;
}
