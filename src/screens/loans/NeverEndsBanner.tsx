import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { calculateLevelPayment, PERIODS_PER_YEAR } from '@/domain/loans/amortization';
import { toRepaymentTerms } from '@/domain/loans/loan';
import type { TrackedLoan } from '@/domain/loans/trackLoan';
import { useFormat } from '@/hooks/useStores';

const SUGGESTED_TERM_YEARS = 5;

/** Names the payments that would end a debt. Renders nothing for a debt that does end. */
export function NeverEndsBanner({ tracked }: { tracked: TrackedLoan }): ReactElement | null {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { loan, terms, projection, projectionBalance } = tracked;
  if (projection.outcome === 'paidOff' || projection.requiredPayment === null) return null;

  const paymentCount = SUGGESTED_TERM_YEARS * PERIODS_PER_YEAR[terms.frequency];
  const suggested = calculateLevelPayment(projectionBalance, toRepaymentTerms(terms), paymentCount);
  const required = projection.requiredPayment;
  return (
    <Banner
      icon={TriangleAlert}
      color="negative"
      title={t(`outcome.${projection.outcome}`)}
      message={t('outcome.advice', {
        required: format.amount(required, loan.currency),
        suggested: format.amount(Math.max(suggested, required), loan.currency),
      })}
    />
  );
}
