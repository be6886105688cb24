import { OFFER_KINDS, type OfferKind } from '@duemap/contracts';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeed } from '@/components/deals/useFeed';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { isOfferAvailable } from '@/domain/deals/offer';
import { useOffers } from '@/hooks/useOffers';
import { useSetting } from '@/hooks/useStores';
import { DealList } from './DealList';
import { MissingFeedState, NoMatchState } from './FeedStates';

export const OffersSegment = memo(function OffersSegment(): ReactElement {
  const { t } = useTranslation(['deals', 'common']);
  const region = useSetting('region');
  const offers = useOffers();
  const hasRegionalFeed = useFeed((state) => state.offerFeed?.region === region);
  const [kind, setKind] = useState<OfferKind | null>(null);
  const listKind = useDeferredValue(kind);
  const regionName = t(`common:regions.${region}`);

  const availableOffers = useMemo(
    () => offers.filter((offer) => isOfferAvailable(offer, region)),
    [offers, region],
  );
  const sections = useMemo(() => {
    const items = availableOffers.filter((offer) => listKind === null || offer.kind === listKind);
    return [{ title: regionName, items }];
  }, [availableOffers, regionName, listKind]);

  function renderEmptyState(): ReactElement {
    if (availableOffers.length > 0) return <NoMatchState onClear={() => setKind(null)} />;
    if (!hasRegionalFeed) return <MissingFeedState />;
    return (
      <EmptyState
        icon={BadgePercent}
        title={t('offers.emptyTitle')}
        message={t('offers.emptyMessage', { region: regionName })}
      />
    );
  }

  const header = (
    <ChipBar>
      {[null, ...OFFER_KINDS].map((option) => (
        <Chip
          key={option}
          label={option === null ? t('filters.all') : t(`offers.kinds.${option}`)}
          isSelected={option === kind}
          onPress={() => setKind(option)}
        />
      ))}
    </ChipBar>
  );
  return <DealList sections={sections} header={header} emptyState={renderEmptyState()} />;
});
