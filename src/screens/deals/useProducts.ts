import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFeed } from '@/components/deals/useFeed';
import { listOwnProducts, type Product } from '@/domain/deals/product';
import { createSnapshotProduct, type ProductWatch } from '@/domain/deals/watch';
import type { MinorUnits } from '@/domain/money';
import { useStores, useToday } from '@/hooks/useStores';

function useOwnProducts(): Product[] {
  const { products, prices } = useStore(useStores().deals.own);
  const today = useToday();
  return useMemo(() => listOwnProducts(products, prices, today), [products, prices, today]);
}

/** The user's own products, the samples and the feed. */
export function useProducts(): Product[] {
  const ownProducts = useOwnProducts();
  const feedProducts = useFeed((state) => state.catalog?.productsById);
  return useMemo(
    () => [...ownProducts, ...(feedProducts?.values() ?? [])],
    [ownProducts, feedProducts],
  );
}

export function useWatches(): ReadonlyMap<string, ProductWatch> {
  return useStore(useStores().deals.watches, (state) => state.byProductId);
}

export function useTargetPrice(productId: string): MinorUnits | null {
  const { watches } = useStores().deals;
  return useStore(watches, (state) => state.byProductId.get(productId)?.targetPrice ?? null);
}

/** The returned function also finds a watched product that the feed lacks. */
export function useFindProduct(): (productId: string) => Product | undefined {
  const ownProducts = useOwnProducts();
  const feedProducts = useFeed((state) => state.catalog?.productsById);
  const isFeedComplete = useFeed((state) => Boolean(state.catalog?.version));
  const watches = useWatches();
  return useMemo(
    () => (productId) => {
      const watch = watches.get(productId);
      return (
        ownProducts.find((product) => product.id === productId) ??
        feedProducts?.get(productId) ??
        (watch && createSnapshotProduct(watch, isFeedComplete))
      );
    },
    [ownProducts, feedProducts, isFeedComplete, watches],
  );
}

/** The favorites and the products with a target, newest first. */
export function useWatchedProducts(): { product: Product; watch: ProductWatch }[] {
  const watches = useWatches();
  const findProduct = useFindProduct();
  return useMemo(
    () =>
      [...watches.values()].reverse().flatMap((watch) => {
        const product = findProduct(watch.productId);
        return product ? { product, watch } : [];
      }),
    [watches, findProduct],
  );
}
