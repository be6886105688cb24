import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHero } from '@/components/debts/DetailHero';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { SubscriptionStatusBadge } from '@/components/subscriptions/SubscriptionStatusBadge';
import { Amount } from '@/components/ui/Amount';
import { getSubscriptionStatus, type Subscription } from '@/domain/subscriptions/subscription';
import { useAction } from '@/hooks/useAction';
import { useStores, useToday } from '@/hooks/useStores';
import { setSubscriptionPaused } from '@/stores/subscriptions/subscriptionActions';
import { showToast } from '@/stores/toasts/toastStore';
import { SubscriptionCosts } from './SubscriptionCosts';

export function SubscriptionHero({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation('subscriptions');
  const stores = useStores();
  const status = getSubscriptionStatus(subscription, useToday());
  const { run, isRunning } = useAction();
  const { id, name, amount, currency, cycle, isPaused } = subscription;

  async function togglePause(): Promise<void> {
    await setSubscriptionPaused(stores, id, !isPaused);
    showToast(stores, {
      message: t(isPaused ? 'resumedToast' : 'pausedToast', { name }),
      undo: () => setSubscriptionPaused(stores, id, isPaused),
    });
  }

  return (
    <DetailHero
      tint={isPaused ? 'gray' : KIND_APPEARANCES.subscription.iconColor}
      label={t(`cycles.${cycle}`)}
      badge={<SubscriptionStatusBadge status={status} />}
      figure={<Amount amount={amount} currency={currency} variant="hero" />}
      actions={[
        {
          label: t(isPaused ? 'resume' : 'pause'),
          icon: isPaused ? Play : Pause,
          variant: isPaused ? 'primary' : 'secondary',
          isBusy: isRunning,
          onPress: () => void run(togglePause),
        },
      ]}
    >
      <SubscriptionCosts price={subscription} />
    </DetailHero>
  );
}
