import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { listAllInstallments } from '@/domain/loans/installments';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { InstallmentRow } from './InstallmentRow';

const PREVIEW_ROW_COUNT = 4;

/** The next installments, filled up with paid ones when few are left. */
export function SchedulePreview({ summary }: { summary: LoanSummary }): ReactElement | null {
  const { t } = useTranslation('loans');
  const navigation = useAppNavigation();
  const installments = listAllInstallments(summary);
  if (installments.length === 0) return null;

  const openIndex = installments.findIndex(({ remainingAmount }) => remainingAmount > 0);
  const endIndex = openIndex < 0 ? installments.length : openIndex + PREVIEW_ROW_COUNT;
  return (
    <Section
      title={t('schedule.title')}
      action={{
        label: t('schedule.showAll'),
        onPress: () => navigation.navigate('LoanSchedule', { loanId: summary.loan.id }),
      }}
    >
      <RowGroup>
        {installments
          .slice(0, endIndex)
          .slice(-PREVIEW_ROW_COUNT)
          .map((installment) => (
            <InstallmentRow key={installment.index} summary={summary} installment={installment} />
          ))}
      </RowGroup>
    </Section>
  );
}
