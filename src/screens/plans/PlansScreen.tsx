import {
  BILLING_TERMS,
  LIMITED_RESOURCES,
  TIER_LIMITS,
  TIERS,
  type BillingTerm,
  type LimitedResource,
  type Tier,
} from '@duemap/contracts';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { Banner } from '@/components/ui/Banner';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Footnote } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RootScreenProps } from '@/constants/routes';
import { useStores } from '@/hooks/useStores';
import type { BillingPlan } from '@/services/billing';
import { getCurrentTier } from '@/stores/tiers/tierGuards';
import { LimitGrid } from './LimitGrid';
import { PlanOffer, PlanOfferSkeleton } from './PlanOffer';
import { RestoreButton } from './RestoreButton';
import { TierCard } from './TierCard';
import { useBillingPlans } from './useBillingPlans';
import { useUsedCounts } from './useUsedCounts';

const RESUME_ACTIONS: Record<LimitedResource, NavigationAction> = {
  cards: StackActions.replace('CardForm'),
  subscriptions: StackActions.replace('SubscriptionForm'),
  plans: StackActions.replace('LoanForm', { kind: 'plan' }),
  // A reminder is turned on in the screen that opened Plans.
  reminders: StackActions.pop(),
};

export function PlansScreen({ route, navigation }: RootScreenProps<'Plans'>): ReactElement {
  const { t } = useTranslation('tiers');
  const stores = useStores();
  const currentTier = useStore(stores.settings, () => getCurrentTier(stores));
  const usedCounts = useUsedCounts();
  const plans = useBillingPlans();
  const [term, setTerm] = useState<BillingTerm>('monthly');
  const reachedLimit = LIMITED_RESOURCES.find((name) => name === route.params?.reachedLimit);
  const isStoreUnavailable = plans?.length === 0;

  function isLimitReached(tier: Tier, resource: LimitedResource): boolean {
    return usedCounts[resource] >= TIER_LIMITS[tier][resource];
  }

  function findPlan(tier: Tier, planTerm: BillingTerm): BillingPlan | undefined {
    return plans?.find((plan) => plan.tier === tier && plan.term === planTerm);
  }

  /** Continues with the item that the limit blocked, once `tier` has room for it. */
  function resumeAdding(tier: Tier): void {
    if (!reachedLimit || isLimitReached(tier, reachedLimit) || !navigation.isFocused()) return;
    navigation.dispatch(RESUME_ACTIONS[reachedLimit]);
  }

  function renderOffer(tier: Tier): ReactElement | null {
    if (tier === 'free' || tier === currentTier) return null;
    if (!plans) return <PlanOfferSkeleton />;
    const plan = findPlan(tier, term);
    if (!plan) return null;
    return (
      <PlanOffer
        plan={plan}
        monthlyPlan={findPlan(tier, 'monthly')}
        isRecommended={TIERS.indexOf(tier) === TIERS.indexOf(currentTier) + 1}
        onPurchased={resumeAdding}
      />
    );
  }

  return (
    <StackScreen title={t('title')} actions={<PrivacyModeButton />}>
      {reachedLimit && isLimitReached(currentTier, reachedLimit) && (
        <Banner
          icon={Lock}
          color="warning"
          title={t(`reached.${reachedLimit}`)}
          message={t('reached.message', {
            name: t(`names.${currentTier}`),
            limit: TIER_LIMITS[currentTier][reachedLimit],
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
      <RestoreButton onRestored={resumeAdding} />
      <Footnote>{t('notes.limits')}</Footnote>
      {!isStoreUnavailable && <Footnote>{t('notes.billing')}</Footnote>}
    </StackScreen>
  );
}
