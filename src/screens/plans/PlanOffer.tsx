import type { Tier } from '@duemap/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MONTHS_PER_YEAR } from '@/domain/dates';
import { useAction } from '@/hooks/useAction';
import { useFormat, useStores } from '@/hooks/useStores';
import type { BillingFailure, BillingPlan } from '@/services/billing';
import { purchasePlan } from '@/stores/tiers/entitlement';
import { showToast } from '@/stores/toasts/toastStore';

const FAILURE_COLORS = { cancelled: 'gray', pending: 'info', unavailable: 'warning' } as const;

interface PlanOfferProps {
  plan: BillingPlan;
  /** The monthly plan of the same tier, which an annual price is compared with. */
  monthlyPlan: BillingPlan | undefined;
  isRecommended: boolean;
  onPurchased: (tier: Tier) => void;
}

/** A plan's price and its purchase button, with the outcome of a purchase that did not complete. */
export function PlanOffer({
  plan: { tier, term, price },
  monthlyPlan,
  isRecommended,
  onPurchased,
}: PlanOfferProps): ReactElement {
  const { t } = useTranslation('tiers');
  const stores = useStores();
  const { run, isRunning } = useAction();
  const [failure, setFailure] = useState<BillingFailure | null>(null);
  const format = useFormat();
  const savingRatio =
    term === 'annual' && monthlyPlan
      ? 1 - price.amount / (monthlyPlan.price.amount * MONTHS_PER_YEAR)
      : 0;

  async function handlePurchase(): Promise<void> {
    setFailure(null);
    const result = await purchasePlan(stores, tier, term);
    if (result.status !== 'ok') return setFailure(result.status);
    showToast(stores, { message: t('purchased', { name: t(`names.${result.tier}`) }) });
    onPurchased(result.tier);
  }

  return (
    <>
      <HStack justify="space-between" wraps>
        <HStack align="baseline" gap="xs">
          <Text variant="figure">{format.amount(price.amount, price.currency)}</Text>
          <Text color="textSecondary">{t(`perTerm.${term}`)}</Text>
        </HStack>
        {savingRatio > 0 && (
          <Badge color="positive" label={t('saving', { percent: format.percent(savingRatio) })} />
        )}
      </HStack>
      {failure && <Banner color={FAILURE_COLORS[failure]} message={t(`failures.${failure}`)} />}
      <Button
        label={t('choose', { name: t(`names.${tier}`) })}
        variant={isRecommended ? 'primary' : 'secondary'}
        isBusy={isRunning}
        onPress={() => void run(handlePurchase)}
      />
    </>
  );
}

export function PlanOfferSkeleton(): ReactElement {
  const { t } = useTranslation('tiers');
  return (
    <Skeleton label={t('loading')}>
      <VStack gap="md">
        <SkeletonBlock width="45%" height={34} />
        <SkeletonBlock width="100%" height={52} />
      </VStack>
    </Skeleton>
  );
}
