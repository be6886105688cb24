import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { STATUS_COLORS } from '@/constants/statusColors';
import type { DueStatus } from '@/domain/schedule';

export function StatusBadge({ status }: { status: DueStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} color={STATUS_COLORS[status]} />;
}
