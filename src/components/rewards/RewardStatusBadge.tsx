import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { ColorName } from '@/constants/theme';
import type { RewardStatus } from '@/domain/rewards/reward';

const STATUS_COLORS: Record<RewardStatus, ColorName> = {
  active: 'positive',
  expiring: 'warning',
  expired: 'gray',
};

export function RewardStatusBadge({ status }: { status: RewardStatus }): ReactElement {
  const { t } = useTranslation('rewards');
  return <Badge label={t(`status.${status}`)} color={STATUS_COLORS[status]} />;
}
