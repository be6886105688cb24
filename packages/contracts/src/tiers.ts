export const TIERS = ['free', 'pro', 'max'] as const;
export type Tier = (typeof TIERS)[number];

export const LIMITED_RESOURCES = ['cards', 'subscriptions', 'plans', 'reminders'] as const;
export type LimitedResource = (typeof LIMITED_RESOURCES)[number];

export const TIER_LIMITS: Record<Tier, Record<LimitedResource, number>> = {
  free: { cards: 3, subscriptions: 5, plans: 2, reminders: 10 },
  pro: { cards: 20, subscriptions: 50, plans: 20, reminders: 100 },
  max: { cards: Infinity, subscriptions: Infinity, plans: Infinity, reminders: Infinity },
};
