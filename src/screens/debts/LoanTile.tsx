import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DebtTile } from '@/components/debts/DebtTile';
import { LoanProgress } from '@/components/loans/LoanProgress';
import { LoanStatusBadge } from '@/components/loans/LoanStatusBadge';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useStores';

interface LoanTileProps {
  summary: LoanSummary;
  isReadOnly: boolean;
}

export function LoanTile({ summary, isReadOnly }: LoanTileProps): ReactElement {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { loan, status, balance, nextInstallment, endDate } = summary;

  function describeDate(): string | undefined {
    if (status === 'finished' && endDate) return t('paidOffOn', { date: format.date(endDate) });
    if (!nextInstallment) return undefined;
    const date = format.monthDay(nextInstallment.date);
    return t(status === 'overdue' ? 'wasDue' : 'due', { date });
  }

  return (
    <DebtTile
      name={loan.name}
      tint={status === 'finished' ? undefined : KIND_APPEARANCES[loan.kind].iconColor}
      balance={{ amount: balance, currency: loan.currency }}
      badge={<LoanStatusBadge status={status} />}
      isReadOnly={isReadOnly}
      caption={describeDate()}
      onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
    >
      <LoanProgress summary={summary} />
    </DebtTile>
  );
}
