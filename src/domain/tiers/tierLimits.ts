import type { Tier } from '@duemap/contracts';
import { MILLISECONDS_PER_DAY } from '@/domain/dates';

const OFFLINE_GRACE_MS = 7 * MILLISECONDS_PER_DAY;

export interface LimitedItem {
  id: string;
  createdAt: number;
  isDemo: boolean;
}

export interface LimitUsage {
  limit: number;
  usedCount: number;
  canAdd: boolean;
  /** The newest items beyond the limit. They can be paid, exported and deleted, but not edited. */
  readOnlyIds: ReadonlySet<string>;
}

/** Returns the cached tier until seven days after its entitlement expires, and `free` from then. */
export function getEffectiveTier(
  cache: { tier: Tier; tierExpiresAt: number | null },
  nowMs: number,
): Tier {
  const isValid = cache.tierExpiresAt !== null && nowMs <= cache.tierExpiresAt + OFFLINE_GRACE_MS;
  return isValid ? cache.tier : 'free';
}

export function getLimitUsage(items: readonly LimitedItem[], limit: number): LimitUsage {
  const ownItems = items
    .filter((item) => !item.isDemo)
    .sort((left, right) => left.createdAt - right.createdAt);
  return {
    limit,
    usedCount: ownItems.length,
    canAdd: ownItems.length < limit,
    readOnlyIds: new Set(ownItems.slice(limit).map((item) => item.id)),
  };
}
