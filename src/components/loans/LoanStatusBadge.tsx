import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { ColorName } from '@/constants/theme';
import type { LoanStatus } from '@/domain/loans/loanSummary';

const STATUS_COLORS: Record<LoanStatus, ColorName> = {
  current: 'positive',
  overdue: 'negative',
  endless: 'warning',
  finished: 'positive',
  unused: 'gray',
};

export function LoanStatusBadge({ status }: { status: LoanStatus }): ReactElement {
  const { t } = useTranslation('loans');
  return <Badge label={t(`status.${status}`)} color={STATUS_COLORS[status]} />;
}
