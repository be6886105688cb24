import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeed } from '@/components/deals/useFeed';
import { BestCardRow } from '@/components/decisions/BestCardRow';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { RootScreenProps } from '@/constants/routes';
import { fromEpochDay } from '@/domain/dates';
import { hasPriceHistory, type Product } from '@/domain/deals/product';
import { getPriceVerdict } from '@/domain/prices/priceVerdict';
import { useFormat } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { MissingFeedState } from './FeedStates';
import { LogPriceButton } from './LogPriceButton';
import { MerchantButton } from './MerchantButton';
import { OwnProductSection } from './OwnProductSection';
import { PriceChart } from './PriceChart';
import { PriceEvidence } from './PriceEvidence';
import { PriceLows } from './PriceLows';
import { ProductHeader } from './ProductHeader';
import { ProductStar } from './StarButtons';
import { TargetRow } from './TargetRow';
import { useFindProduct, useTargetPrice, useWatches } from './useProducts';
import { VerdictSummary } from './VerdictSummary';

export function ProductDetailScreen({ route }: RootScreenProps<'ProductDetail'>): ReactElement {
  const { t } = useTranslation();
  const product = useFindProduct()(route.params.productId);
  const isLoading = useFeed(
    ({ isCacheLoaded, isRefreshing, catalog }) => !isCacheLoaded || (isRefreshing && !catalog),
  );
  if (product) return <ProductDetail key={product.id} product={product} />;
  // A link can launch the app before the cache has loaded.
  if (!isLoading) return <NotFoundScreen />;
  return (
    <StackScreen title={t('tabs.deals')}>
      <MissingFeedState />
    </StackScreen>
  );
}

function ProductDetail({ product }: { product: Product }): ReactElement {
  const { source, merchant, price, currency, url, timeline } = product;
  const { t } = useTranslation('deals');
  const format = useFormat();
  const isWatched = useWatches().has(product.id);
  const targetPrice = useTargetPrice(product.id);
  const verdict = useMemo(() => getPriceVerdict(timeline), [timeline]);
  const date = format.date(fromEpochDay(timeline.currentStep.endDay));
  const hasHistory = hasPriceHistory(product);
  const isOwn = source === 'own';
  const merchantButton = url !== null && (
    <MerchantButton merchant={merchant} url={url} variant={isOwn ? 'secondary' : 'primary'} />
  );

  return (
    <StackScreen
      title={joinLabels([product.isDemo && t('sample'), merchant]) || t('product.title')}
      actions={<ProductStar product={product} variant="header" />}
      footer={isOwn ? <LogPriceButton product={product} /> : merchantButton}
    >
      <ProductHeader product={product} />
      {hasHistory ? (
        <VerdictSummary product={product} verdict={verdict} />
      ) : (
        <Banner
          color="gray"
          message={t(source === 'delisted' ? 'product.delistedNotice' : 'product.snapshotNotice', {
            date,
          })}
        />
      )}
      {hasHistory && <PriceChart product={product} targetPrice={targetPrice} />}
      {hasHistory && <PriceLows product={product} />}
      <RowGroup>
        <TargetRow product={product} targetPrice={targetPrice} />
        {hasHistory && (
          <BestCardRow
            price={{ amount: price, currency }}
            title={product.title}
            merchant={merchant}
          />
        )}
      </RowGroup>
      {isOwn && merchantButton}
      {isWatched && !product.isDemo && <PermissionBanner reason="prices" />}
      {verdict && <PriceEvidence product={product} verdict={verdict} />}
      {source === 'feed' && <Footnote>{t('product.asOf', { date })}</Footnote>}
      {isOwn && <OwnProductSection product={product} />}
      {product.isDemo && <DemoItemBanner />}
    </StackScreen>
  );
}
