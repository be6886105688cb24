import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { SubscriptionStatusBadge } from '@/components/subscriptions/SubscriptionStatusBadge';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import type { IsoDate } from '@/domain/dates';
import { getSubscriptionStatus, type Subscription } from '@/domain/subscriptions/subscription';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFormat, useToday } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';

interface SubscriptionRowProps {
  subscription: Subscription;
  nextDate: IsoDate;
  isReadOnly: boolean;
}

export function SubscriptionRow({
  subscription,
  nextDate,
  isReadOnly,
}: SubscriptionRowProps): ReactElement {
  const { t } = useTranslation(['subscriptions', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const { id, name, amount, currency, cycle, isPaused } = subscription;
  const details = [
    t(`cycles.${cycle}`),
    !isPaused && format.monthDay(nextDate),
    isReadOnly && t('common:readOnly.badge'),
  ];
  return (
    <Row
      icon={isNarrow ? undefined : KIND_APPEARANCES.subscription.icon}
      iconColor={isPaused ? 'gray' : KIND_APPEARANCES.subscription.iconColor}
      title={name}
      subtitle={joinLabels(details)}
      trailing={
        <>
          <Amount amount={amount} currency={currency} />
          <SubscriptionStatusBadge status={getSubscriptionStatus(subscription, useToday())} />
        </>
      }
      onPress={() => navigation.navigate('SubscriptionDetail', { subscriptionId: id })}
    />
  );
}
