import { shallow } from 'zustand/vanilla/shallow';
import { createLink } from '@/constants/links';
import { insertPriceDrops, writeWatch } from '@/database/repositories/deals';
import type { Product } from '@/domain/deals/product';
import { evaluateWatch, type PriceDrop } from '@/domain/deals/watch';
import { getFormatter } from '@/i18n/formatter';
import type { Stores } from '@/stores/createStores';
import { readUploadRecord } from './uploadRecord';

function notifyPriceDrop({ services, settings, i18n }: Stores, drop: PriceDrop): Promise<void> {
  const format = getFormatter(settings.getState());
  return services.push.scheduleLocal(`price:${drop.productId}`, null, {
    title: i18n.t(`deals:drops.${drop.kind}.title`),
    text: i18n.t(`deals:drops.${drop.kind}.notification`, {
      title: drop.title,
      price: format.amount(drop.price, drop.currency),
      comparedPrice: format.amount(drop.comparedPrice, drop.currency),
    }),
    channel: 'prices',
    url: createLink('ProductDetail', drop.productId),
  });
}

/**
 * Evaluates every watch whose product `findProduct` returns. The new alert state is committed before
 * any notification, so that no drop notifies twice. The server reports the targets that it holds.
 */
export async function checkPriceDrops(
  stores: Stores,
  findProduct: (productId: string) => Product | undefined,
): Promise<void> {
  const { services, deals, database } = stores;
  const uploadRecord = await readUploadRecord(services.keyValueStore);
  const drops = await database.write(async (db) => {
    const newDrops: PriceDrop[] = [];
    for (const previousWatch of deals.watches.getState().byProductId.values()) {
      const product = findProduct(previousWatch.productId);
      if (!product) continue;
      const { watch, drop } = evaluateWatch(previousWatch, product);
      const { productId, title, currency, isDemo } = watch;
      if (!shallow(watch, previousWatch)) await writeWatch(db, watch);
      if (!drop || uploadRecord?.targets[productId] === watch.targetPrice) continue;
      const id = services.crypto.createId();
      const createdAt = services.clock.now().getTime();
      newDrops.push({ ...drop, id, productId, title, currency, createdAt, isDemo });
    }
    await insertPriceDrops(db, newDrops);
    return newDrops;
  });
  for (const drop of drops) {
    if (!drop.isDemo) await notifyPriceDrop(stores, drop);
  }
}
