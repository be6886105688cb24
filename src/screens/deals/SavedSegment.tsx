import Star from 'lucide-react-native/icons/star';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { sortProducts } from '@/domain/deals/productSearch';
import { useOffers } from '@/hooks/useOffers';
import { useRates, useStores } from '@/hooks/useStores';
import { DealList } from './DealList';
import { ServerAlertsSwitch } from './ServerAlertsSwitch';
import { useOpenSegment } from './useOpenSegment';
import { useWatchedProducts, useWatches } from './useProducts';

const RECENT_DROP_COUNT = 5;

export const SavedSegment = memo(function SavedSegment(): ReactElement {
  const { t } = useTranslation('deals');
  const openSegment = useOpenSegment();
  const rates = useRates();
  const offers = useOffers();
  const watchedProducts = useWatchedProducts();
  const watchesByProductId = useWatches();
  const drops = useStore(useStores().deals.drops, (state) => state.drops);

  const sections = useMemo(() => {
    const products = watchedProducts.map(({ product }) => product);
    const { ranked, remaining } = sortProducts(products, 'target', { rates, watchesByProductId });
    return [
      { title: t('saved.drops'), items: drops.slice(0, RECENT_DROP_COUNT) },
      { title: t('saved.targets'), items: ranked },
      { title: t('saved.favorites'), items: remaining },
      { title: t('segments.offers'), items: offers.filter((offer) => offer.isSaved) },
    ];
  }, [watchedProducts, watchesByProductId, rates, drops, offers, t]);

  const header = (
    <>
      <PermissionBanner reason="prices" />
      <ServerAlertsSwitch />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={Star}
      title={t('saved.emptyTitle')}
      message={t('saved.emptyMessage')}
      action={{ label: t('saved.browse'), onPress: () => openSegment('products') }}
    />
  );
  return <DealList sections={sections} header={header} emptyState={emptyState} />;
});
