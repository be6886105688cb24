import { PRODUCT_CATEGORIES } from '@duemap/contracts';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeed } from '@/components/deals/useFeed';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import {
  EMPTY_PRODUCT_FILTER,
  filterProducts,
  sortProducts,
  type ProductFilter,
  type ProductSort,
} from '@/domain/deals/productSearch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRates, useStores } from '@/hooks/useStores';
import { DealList } from './DealList';
import { MissingFeedState, NoMatchState } from './FeedStates';
import { ProductFilters } from './ProductFilters';
import { TargetReachedCard } from './TargetReachedCard';
import { useProducts } from './useProducts';

const NO_WATCHES = new Map();

export const ProductsSegment = memo(function ProductsSegment({
  sort,
}: {
  sort: ProductSort;
}): ReactElement {
  const { t } = useTranslation('deals');
  const navigation = useAppNavigation();
  const products = useProducts();
  const rates = useRates();
  const hasCatalog = useFeed((state) => state.catalog !== null);
  // Only this sort reads the watches, so under the others a star does not sort again.
  const watchesByProductId = useStore(useStores().deals.watches, (state) =>
    sort === 'target' ? state.byProductId : NO_WATCHES,
  );
  const [filter, setFilter] = useState(EMPTY_PRODUCT_FILTER);
  const listFilter = useDeferredValue(filter);
  const { query, ...chipFilter } = filter;

  const changeFilter = useCallback(
    (changes: Partial<ProductFilter>) => setFilter((current) => ({ ...current, ...changes })),
    [],
  );
  const categories = useMemo(
    () =>
      PRODUCT_CATEGORIES.filter((option) => products.some(({ category }) => category === option)),
    [products],
  );
  const sortedProducts = useMemo(
    () => sortProducts(products, sort, { rates, watchesByProductId }),
    [products, sort, rates, watchesByProductId],
  );
  const sections = useMemo(
    () =>
      (['ranked', 'remaining'] as const).map((group) => ({
        title: t(`sort.${sort}.${group}`),
        items: filterProducts(sortedProducts[group], listFilter),
      })),
    [sortedProducts, listFilter, sort, t],
  );

  function renderEmptyState(): ReactElement {
    const { isOwnOnly } = listFilter;
    if (!isOwnOnly && !hasCatalog && products.length === 0) return <MissingFeedState />;
    if (products.some(({ source }) => !isOwnOnly || source === 'own')) {
      return <NoMatchState onClear={() => setFilter(EMPTY_PRODUCT_FILTER)} />;
    }
    return (
      <EmptyState
        icon={PackagePlus}
        title={t(isOwnOnly ? 'own.emptyTitle' : 'feed.emptyTitle')}
        message={t('own.emptyMessage')}
        action={{ label: t('own.add'), onPress: () => navigation.navigate('ProductForm') }}
      />
    );
  }

  const header = (
    <>
      <SearchField
        placeholder={t('filters.search')}
        value={query}
        onChange={(text) => changeFilter({ query: text })}
      />
      <ProductFilters {...chipFilter} categories={categories} onChange={changeFilter} />
      {listFilter.query === '' && <TargetReachedCard />}
    </>
  );
  return (
    <DealList sections={sections} header={header} emptyState={renderEmptyState()} order={sort} />
  );
});
