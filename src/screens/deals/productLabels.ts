import type { TFunction } from 'i18next';
import type { ColorName } from '@/constants/theme';
import type { Product } from '@/domain/deals/product';
import { convertAmount, type ExchangeRates } from '@/domain/exchangeRates';
import { YEAR_WINDOW_DAYS, type PriceWindow } from '@/domain/prices/priceTimeline';
import type { Formatter } from '@/i18n/formatter';

type Translate = TFunction<'deals'>;

export interface ColoredLabel {
  label: string;
  color: ColorName;
}

export function formatLowName(t: Translate, windowDays: PriceWindow): string {
  return windowDays === YEAR_WINDOW_DAYS ? t('lows.yearly') : t('lows.days', { windowDays });
}

/** The one thing to know about a price. A warning outranks a low. */
export function getProductBadge(t: Translate, product: Product): ColoredLabel | null {
  if (product.source === 'delisted') return { label: t('delisted'), color: 'gray' };
  if (product.source === 'snapshot') return { label: t('product.lastKnown'), color: 'gray' };
  if (product.change?.kind === 'raisedBeforeSale') {
    return { label: t('change.raisedTitle'), color: 'warning' };
  }
  return product.lowBadge && { label: formatLowName(t, product.lowBadge), color: 'positive' };
}

/** Returns `−22%`, or `null` without a discount that rounds to at least 1%. */
export function formatDiscount(format: Formatter, { change }: Product): string | null {
  return change && Math.round(change.discountRatio * 100) > 0
    ? format.percent(-change.discountRatio)
    : null;
}

/** Returns `≈ $95.20` for a product in a foreign currency with a rate, and otherwise `null`. */
export function formatHomePrice(
  format: Formatter,
  { price, currency }: Product,
  rates: ExchangeRates,
): string | null {
  if (currency === rates.homeCurrency) return null;
  const homePrice = convertAmount({ amount: price, currency }, rates.homeCurrency, rates);
  return homePrice === null ? null : `≈\u00a0${format.amount(homePrice, rates.homeCurrency)}`;
}
