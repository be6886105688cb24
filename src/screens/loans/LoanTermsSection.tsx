import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { getRemainingTotals } from '@/domain/loans/installments';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import { useFormat } from '@/hooks/useStores';
import { getLoanReminderTarget } from '@/stores/loans/loanActions';

const RATE_FRACTION_DIGITS = 3;

export function LoanTermsSection({ summary }: { summary: LoanSummary }): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { loan, terms, paymentCount } = summary;
  const rate = terms.annualRatePercent;
  return (
    <Section title={t('terms')} footnote={rate === null ? t('noRateNotice') : undefined}>
      <RowGroup>
        <Row
          title={t(`principal.${loan.kind}`)}
          value={format.amount(loan.principal, loan.currency)}
        />
        <Row
          title={t('rate')}
          value={rate === null ? t('unknown') : format.percent(rate / 100, RATE_FRACTION_DIGITS)}
        />
        <Row
          title={t('payment')}
          value={t(`per.${terms.frequency}`, {
            amount: format.amount(terms.paymentAmount, loan.currency),
          })}
        />
        {paymentCount !== null && paymentCount > 0 && (
          <Row
            title={t('paymentsMade')}
            value={t('countOf', {
              number: paymentCount - getRemainingTotals(summary).paymentCount,
              total: paymentCount,
            })}
          />
        )}
        {summary.status !== 'finished' && <ReminderRow target={getLoanReminderTarget(loan)} />}
      </RowGroup>
    </Section>
  );
}
