import { BILLING_TERMS, TIER_LIMITS, TIERS, type BillingTerm, type Tier } from '@duemap/contracts';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Footnote } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RootScreenProps } from '@/constants/routes';
import { useStores } from '@/hooks/useStores';
import type { BillingPlan } from '@/services/billing';
import { getCurrentTier } from '@/stores/tiers/tierGuards';
import { LimitGrid } from './LimitGrid';
import { PlanOffer } from './PlanOffer';
import { RestoreButton } from './RestoreButton';
import { TierCard } from './TierCard';
import { useBillingPlans } from './useBillingPlans';
import { useUsedCounts } from './useUsedCounts';

export function PlansScreen({ route, navigation }: RootScreenProps<'Plans'>): ReactElement {
  const { t } = useTranslation('tiers');
  const stores = useStores();
  const currentTier = useStore(stores.settings, () => getCurrentTier(stores));
  const usedCounts = useUsedCounts();
  const plans = useBillingPlans();
  const [term, setTerm] = useState<BillingTerm>('monthly');
  const reachedLimit = route.params?.reachedLimit;
  const limits = TIER_LIMITS[currentTier];
  const isStoreUnavailable = plans?.length === 0;

  function findPlan(tier: Tier, planTerm: BillingTerm): BillingPlan | undefined {
    return plans?.find((plan) => plan.tier === tier && plan.term === planTerm);
  }

  /** A user who was stopped at a limit continues where they were. */
  function handlePurchased(): void {
    if (reachedLimit && navigation.isFocused()) navigation.goBack();
  }

  function renderOffer(tier: Tier): ReactElement | null {
    if (tier === 'free' || tier === currentTier) return null;
    if (!plans)
      return <Button label={t('loading')} variant="secondary" isBusy onPress={() => undefined} />;
    const plan = findPlan(tier, term);
    if (!plan) return null;
    return (
      <PlanOffer
        plan={plan}
        monthlyPlan={findPlan(tier, 'monthly')}
        isRecommended={TIERS.indexOf(tier) === TIERS.indexOf(currentTier) + 1}
        onPurchased={handlePurchased}
      />
    );
  }

  return (
    <StackScreen title={t('title')} actions={<PrivacyModeButton />}>
      {reachedLimit && usedCounts[reachedLimit] >= limits[reachedLimit] && (
        <Banner
          icon={Lock}
          color="warning"
          title={t(`reached.${reachedLimit}`)}
          message={t('reached.message', {
            name: t(`names.${currentTier}`),
            limit: limits[reachedLimit],
          })}
        />
      )}
      {isStoreUnavailable ? (
        <Banner icon={Store} title={t('noStore.title')} message={t('noStore.message')} />
      ) : (
        <SegmentedControl
          label={t('term')}
          options={BILLING_TERMS.map((value) => ({ value, label: t(`terms.${value}`) }))}
          value={term}
          onChange={setTerm}
        />
      )}
      {TIERS.map((tier) => (
        <TierCard key={tier} tier={tier} isCurrent={tier === currentTier}>
          <LimitGrid tier={tier} usedCounts={usedCounts} isCurrent={tier === currentTier} />
          {renderOffer(tier)}
        </TierCard>
      ))}
      <RestoreButton />
      <Footnote>{t('notes.limits')}</Footnote>
      {!isStoreUnavailable && <Footnote>{t('notes.billing')}</Footnote>}
    </StackScreen>
  );
}
