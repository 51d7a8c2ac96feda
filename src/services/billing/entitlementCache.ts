import type { Entitlement } from './types';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** The result of the last successful check. Both timestamps are ISO instants on the device clock. */
export interface EntitlementCache {
  entitlement: Entitlement;
  entitlementCheckedAt: string | null;
  /** The latest clock reading. An earlier reading afterwards means that the clock was set back. */
  latestObservedAt: string | null;
}

export const EMPTY_ENTITLEMENT_CACHE: EntitlementCache = {
  entitlement: 'free',
  entitlementCheckedAt: null,
  latestObservedAt: null,
};

/** Records a successful check. It replaces both timestamps, which repairs the effect of a wrong clock. */
export function createCheckedCache(entitlement: Entitlement, now: Date): EntitlementCache {
  return { entitlement, entitlementCheckedAt: now.toISOString(), latestObservedAt: now.toISOString() };
}

/**
 * Records a clock reading. Invariant: the cache's age never decreases. If the clock was set back,
 * `entitlementCheckedAt` moves back by the same amount, so the cache continues to age on the new clock.
 */
export function recordClockReading(cache: EntitlementCache, now: Date): EntitlementCache {
  const ageMs = getCacheAgeMs(cache, now);
  if (ageMs === null) return cache;
  return {
    entitlement: cache.entitlement,
    entitlementCheckedAt: new Date(now.getTime() - ageMs).toISOString(),
    latestObservedAt: now.toISOString(),
  };
}

/** Returns the cached entitlement up to and including 7 days after its check, and 'free' after that. */
export function getEffectiveEntitlement(cache: EntitlementCache, now: Date): Entitlement {
  const ageMs = getCacheAgeMs(cache, now);
  return ageMs !== null && ageMs <= CACHE_LIFETIME_MS ? cache.entitlement : 'free';
}

/** Returns null if no check has succeeded or a timestamp is unreadable. */
function getCacheAgeMs(cache: EntitlementCache, now: Date): number | null {
  if (cache.entitlementCheckedAt === null) return null;
  const latestObservedMs = Date.parse(cache.latestObservedAt ?? cache.entitlementCheckedAt);
  const ageMs = Math.max(now.getTime(), latestObservedMs) - Date.parse(cache.entitlementCheckedAt);
  return Number.isNaN(ageMs) ? null : ageMs;
}
