import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { SubscriptionStatusBadge } from '@/components/subscriptions/SubscriptionStatusBadge';
import { Amount } from '@/components/ui/Amount';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { compareDates, type IsoDate } from '@/domain/dates';
import {
  getSubscriptionStatus,
  sumSubscriptionCosts,
  type Subscription,
} from '@/domain/subscriptions/subscription';
import { getNextCharge } from '@/domain/subscriptions/subscriptionSchedule';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLimitUsage } from '@/hooks/useLimitUsage';
import { useFormat, useRates, useSetting, useStores, useToday } from '@/hooks/useStores';
import { SegmentList, type SegmentProps } from './SegmentList';
import { SegmentTotal } from './SegmentTotal';

interface SubscriptionRowProps {
  subscription: Subscription;
  nextDate: IsoDate;
  isReadOnly: boolean;
}

function SubscriptionRow({
  subscription,
  nextDate,
  isReadOnly,
}: SubscriptionRowProps): ReactElement {
  const { t } = useTranslation(['subscriptions', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, name, amount, currency, cycle, isPaused } = subscription;
  const details = [
    t(`cycles.${cycle}`),
    ...(isPaused ? [] : [format.monthDay(nextDate)]),
    ...(isReadOnly ? [t('common:readOnly.badge')] : []),
  ];
  return (
    <Row
      icon={KIND_APPEARANCES.subscription.icon}
      iconColor={isPaused ? 'gray' : KIND_APPEARANCES.subscription.iconColor}
      title={name}
      subtitle={details.join(' · ')}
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

export function SubscriptionsSegment({ header, onAdd }: SegmentProps): ReactElement {
  const { t } = useTranslation(['debts', 'subscriptions']);
  const today = useToday();
  const region = useSetting('region');
  const { subscriptions } = useStore(useStores().subscriptions);
  const { readOnlyIds } = useLimitUsage('subscriptions', subscriptions);
  const { monthly, yearly } = sumSubscriptionCosts(subscriptions, useRates());

  const groups = useMemo(() => {
    const items = subscriptions
      .map((subscription) => ({
        subscription,
        nextDate: getNextCharge(subscription, today, region).date,
      }))
      .sort((left, right) => compareDates(left.nextDate, right.nextDate));
    return [
      { items: items.filter(({ subscription }) => !subscription.isPaused) },
      {
        title: t('subscriptions:status.paused'),
        items: items.filter(({ subscription }) => subscription.isPaused),
      },
    ];
  }, [subscriptions, today, region, t]);

  return (
    <SegmentList
      header={header}
      layout="rows"
      groups={groups}
      total={
        <SegmentTotal
          totals={[
            { ...monthly, label: t('totals.monthly') },
            { ...yearly, label: t('totals.yearly') },
          ]}
        />
      }
      emptyState={
        <EmptyState
          {...KIND_APPEARANCES.subscription}
          title={t('empty.subscriptions.title')}
          message={t('empty.subscriptions.message')}
          action={{ label: t('empty.subscriptions.action'), onPress: onAdd }}
        />
      }
      getItemId={({ subscription }) => subscription.id}
      renderItem={(item) => (
        <SubscriptionRow {...item} isReadOnly={readOnlyIds.has(item.subscription.id)} />
      )}
    />
  );
}
