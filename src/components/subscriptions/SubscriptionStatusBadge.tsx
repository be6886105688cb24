import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { ColorName } from '@/constants/theme';
import type { SubscriptionStatus } from '@/domain/subscriptions/subscription';

const STATUS_COLORS: Record<SubscriptionStatus, ColorName> = {
  active: 'positive',
  trial: 'warning',
  paused: 'gray',
};

export function SubscriptionStatusBadge({ status }: { status: SubscriptionStatus }): ReactElement {
  const { t } = useTranslation('subscriptions');
  return <Badge label={t(`status.${status}`)} color={STATUS_COLORS[status]} />;
}
