import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoItemBanner, ReadOnlyBanner } from '@/components/notices/ItemNotices';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Banner } from '@/components/ui/Banner';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { EditButton } from '@/components/ui/EditButton';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import type { RootScreenProps } from '@/constants/routes';
import { getSubscriptionStatus } from '@/domain/subscriptions/subscription';
import { useFormat, useStores, useToday } from '@/hooks/useStores';
import { useSubscriptionUsage } from '@/hooks/useSubscriptionUsage';
import { deleteSubscription } from '@/stores/subscriptions/subscriptionActions';
import { BilledCardRow, ChargeHistory, NextChargeRow } from './ChargeRows';
import { SubscriptionHero } from './SubscriptionHero';
import { useSubscription } from './useSubscription';

export function SubscriptionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'SubscriptionDetail'>): ReactElement {
  const { t } = useTranslation('subscriptions');
  const { subscriptionId } = route.params;
  const stores = useStores();
  const format = useFormat();
  const today = useToday();
  const subscription = useSubscription(subscriptionId);
  const isReadOnly = useSubscriptionUsage().readOnlyIds.has(subscriptionId);
  if (!subscription) return <NotFoundScreen />;

  const { name, amount, currency, startDate, billedToCardId, isPaused, isDemo } = subscription;
  const status = getSubscriptionStatus(subscription, today);

  return (
    <StackScreen
      title={name}
      actions={
        !isReadOnly && (
          <EditButton onPress={() => navigation.navigate('SubscriptionForm', { subscriptionId })} />
        )
      }
    >
      {isReadOnly && <ReadOnlyBanner />}
      <SubscriptionHero subscription={subscription} />
      {status === 'paused' && <Banner icon={Pause} color="gray" message={t('pausedNotice')} />}
      {status === 'trial' && (
        <Banner
          icon={Hourglass}
          color="warning"
          message={t('trialNotice', {
            date: format.monthDay(startDate),
            amount: format.amount(amount, currency),
          })}
        />
      )}
      <RowGroup>
        {!isPaused && <NextChargeRow subscription={subscription} />}
        {billedToCardId !== null && <BilledCardRow cardId={billedToCardId} />}
        <ReminderRow target={{ targetType: 'subscription', targetId: subscriptionId, isDemo }} />
      </RowGroup>
      <ChargeHistory subscription={subscription} />
      {isDemo && <DemoItemBanner />}
      <DeleteButton
        label={t('delete.action')}
        itemName={name}
        message={t('delete.message')}
        onDelete={() => deleteSubscription(stores, subscriptionId)}
      />
    </StackScreen>
  );
}
