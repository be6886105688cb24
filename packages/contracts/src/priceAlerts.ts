import { z } from 'zod';
import { feedIdSchema } from './feed';
import { LANGUAGES, MAX_AMOUNT, REGIONS, type MinorUnits } from './values';

/** One Firestore batch can then replace every alert of a user. */
export const MAX_PRICE_ALERTS = 200;

const FAVORITE_DROP_PERCENT = 5;

const priceSchema = z.int().positive().max(MAX_AMOUNT);

export const priceAlertSchema = z.object({
  productId: feedIdSchema,
  targetPrice: priceSchema,
  /** The state that a new target starts in: `false` when the user knows that it is already met. */
  isArmed: z.boolean(),
});
export type PriceAlert = z.infer<typeof priceAlertSchema>;

export const pushRegistrationSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().min(1).max(4096),
  language: z.enum(LANGUAGES),
  region: z.enum(REGIONS),
  privacyMode: z.boolean(),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** The latest push that the server sent for an alert. A new target clears it. */
export const alertDeliverySchema = z.object({
  productId: feedIdSchema,
  targetPrice: priceSchema,
  price: priceSchema,
  /** Epoch milliseconds. */
  deliveredAt: z.number(),
});
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;

/** Fires once at `price` ≤ `targetPrice`, and re-arms when the price rises above the target. */
export function evaluateTargetAlert(alert: {
  price: MinorUnits;
  targetPrice: MinorUnits;
  isArmed: boolean;
}): { shouldNotify: boolean; isArmed: boolean } {
  const isMet = alert.price <= alert.targetPrice;
  return { shouldNotify: isMet && alert.isArmed, isArmed: !isMet };
}

/**
 * Fires on a drop of 5% or more from `referencePrice`: the highest price since the product was
 * favorited or last fired, so that small drops add up.
 */
export function evaluateFavoriteAlert(alert: { price: MinorUnits; referencePrice: MinorUnits }): {
  shouldNotify: boolean;
  referencePrice: MinorUnits;
} {
  const { price, referencePrice } = alert;
  const shouldNotify = price * 100 <= referencePrice * (100 - FAVORITE_DROP_PERCENT);
  return { shouldNotify, referencePrice: shouldNotify ? price : Math.max(price, referencePrice) };
}
