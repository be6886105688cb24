import {
  AMOUNT_MASK,
  toMinorUnits,
  type FeedProduct,
  type MinorUnits,
  type PushRegistration,
} from '@duemap/contracts';
import { formatAmount } from '../messages/format';
import { MESSAGES } from '../messages';
import type { PushMessage } from '../services';

export function createPriceDropMessage(
  product: FeedProduct,
  targetPrice: MinorUnits,
  registration: PushRegistration,
): PushMessage {
  const { priceDrop } = MESSAGES[registration.language];
  const formatPrice = (amount: MinorUnits): string =>
    registration.privacyMode
      ? AMOUNT_MASK
      : formatAmount({ amount, currency: product.currency }, registration);
  return {
    title: priceDrop.title(product.title),
    text: priceDrop.text(formatPrice(toMinorUnits(product.currentPrice)), formatPrice(targetPrice)),
    url: `duemap://product/${product.id}`,
  };
}
