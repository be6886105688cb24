import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoItemBanner, ReadOnlyBanner } from '@/components/notices/ItemNotices';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { SubscriptionStatusBadge } from '@/components/subscriptions/SubscriptionStatusBadge';
import { Amount } from '@/components/ui/Amount';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { EditButton } from '@/components/ui/EditButton';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { HStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/constants/routes';
import { roundAmount } from '@/domain/money';
import {
  getMonthlyCost,
  getSubscriptionStatus,
  getYearlyCost,
} from '@/domain/subscriptions/subscription';
import { useAction } from '@/hooks/useAction';
import { useFormat, useStores, useToday } from '@/hooks/useStores';
import { useSubscriptionUsage } from '@/hooks/useSubscriptionUsage';
import {
  deleteSubscription,
  setSubscriptionPaused,
} from '@/stores/subscriptions/subscriptionActions';
import { showToast } from '@/stores/toasts/toastStore';
import { BilledCardRow, ChargeHistory, NextChargeRow } from './ChargeRows';
import { useSubscription } from './useSubscription';

export function SubscriptionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'SubscriptionDetail'>): ReactElement {
  const { t } = useTranslation(['subscriptions', 'debts']);
  const { subscriptionId } = route.params;
  const stores = useStores();
  const format = useFormat();
  const today = useToday();
  const { run } = useAction();
  const subscription = useSubscription(subscriptionId);
  const isReadOnly = useSubscriptionUsage().readOnlyIds.has(subscriptionId);
  if (!subscription) return <NotFoundScreen />;

  const { name, amount, currency, cycle, startDate, billedToCardId, isPaused, isDemo } =
    subscription;
  const status = getSubscriptionStatus(subscription, today);

  async function togglePause(): Promise<void> {
    await setSubscriptionPaused(stores, subscriptionId, !isPaused);
    showToast(stores, {
      message: t(isPaused ? 'resumedToast' : 'pausedToast', { name }),
      undo: () => setSubscriptionPaused(stores, subscriptionId, isPaused),
    });
  }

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
      <Card tint={KIND_APPEARANCES.subscription.iconColor}>
        <HStack justify="space-between">
          <Text variant="subtitle" color="textSecondary">
            {t(`cycles.${cycle}`)}
          </Text>
          <SubscriptionStatusBadge status={status} />
        </HStack>
        <Amount amount={amount} currency={currency} variant="hero" />
        <StatRow>
          <Stat label={t('debts:totals.monthly')}>
            <Amount amount={roundAmount(getMonthlyCost(subscription).amount)} currency={currency} />
          </Stat>
          <Stat label={t('debts:totals.yearly')} align="flex-end">
            <Amount {...getYearlyCost(subscription)} />
          </Stat>
        </StatRow>
      </Card>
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
      <Button
        label={t(isPaused ? 'resume' : 'pause')}
        icon={isPaused ? Play : Pause}
        variant={isPaused ? 'primary' : 'secondary'}
        onPress={() => void run(togglePause)}
      />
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
