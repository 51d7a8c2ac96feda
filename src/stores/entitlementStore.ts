import { createStore, type StoreApi } from 'zustand';

import {
  createCheckedCache,
  type EntitlementCache,
  getEffectiveEntitlement,
  recordClockReading,
} from '../services/billing/entitlementCache';
import {
  type Billing,
  BillingError,
  convertToBillingError,
  type Entitlement,
} from '../services/billing/types';

interface EntitlementStoreDependencies {
  billing: Billing;
  isOnline: () => Promise<boolean>;
  getNow: () => Date;
  initialCache: EntitlementCache;
  saveCache: (cache: EntitlementCache) => Promise<void>;
}

interface EntitlementState {
  /** The effective entitlement: the cached one while the cache is valid, otherwise 'free'. */
  entitlement: Entitlement;
  /** Expires the cache if it is due, then checks with the app store. Never rejects. */
  refreshEntitlement: () => Promise<void>;
  /** Refreshes on each app store event. Returns a function that unsubscribes. */
  subscribeToStoreEvents: () => () => void;
  /** Rejects with a `BillingError`. Concurrent calls share one purchase. */
  purchaseProduct: (productId: string) => Promise<Entitlement>;
  /** Rejects with a `BillingError`. Concurrent calls share one request. */
  restorePurchases: () => Promise<Entitlement>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(dependencies: EntitlementStoreDependencies): EntitlementStore {
  const { billing, isOnline, getNow, initialCache, saveCache } = dependencies;

  return createStore<EntitlementState>((set, get) => {
    let cache = initialCache;
    // Requests are numbered, so that a slow response cannot overwrite the response to a later request.
    let latestSequenceNumber = 0;
    let appliedSequenceNumber = 0;
    let activePurchase: Promise<Entitlement> | null = null;
    let activeRestore: Promise<Entitlement> | null = null;

    async function updateCache(nextCache: EntitlementCache): Promise<void> {
      cache = nextCache;
      set({ entitlement: getEffectiveEntitlement(cache, getNow()) });
      try {
        await saveCache(cache);
      } catch {
        // The in-memory cache stays in effect, and the next refresh saves it again.
      }
    }

    async function applyResponse(entitlement: Entitlement, sequenceNumber: number): Promise<void> {
      if (sequenceNumber < appliedSequenceNumber) return;
      appliedSequenceNumber = sequenceNumber;
      await updateCache(createCheckedCache(entitlement, getNow()));
    }

    /** Offline, the app stores answer from their own caches, which must not count as a check. */
    async function requestOnline(request: () => Promise<Entitlement>): Promise<Entitlement> {
      if (!(await isOnline())) throw new BillingError('unavailable', 'The device is offline');
      return request();
    }

    async function checkEntitlement(): Promise<void> {
      const sequenceNumber = ++latestSequenceNumber;
      try {
        await applyResponse(await requestOnline(() => billing.getEntitlement()), sequenceNumber);
      } catch {
        // A failed check means unknown, not free: the cache applies until it expires.
      }
    }

    async function runUserRequest(request: () => Promise<Entitlement>): Promise<Entitlement> {
      const sequenceNumber = ++latestSequenceNumber;
      try {
        const entitlement = await requestOnline(request);
        // A grant also supersedes the checks that started while the app store's sheet was open.
        await applyResponse(entitlement, entitlement === 'premium' ? ++latestSequenceNumber : sequenceNumber);
        return get().entitlement;
      } catch (error) {
        throw convertToBillingError(error);
      }
    }

    return {
      entitlement: getEffectiveEntitlement(cache, getNow()),

      async refreshEntitlement() {
        await Promise.all([updateCache(recordClockReading(cache, getNow())), checkEntitlement()]);
      },

      subscribeToStoreEvents() {
        return billing.addEntitlementListener(() => void get().refreshEntitlement());
      },

      purchaseProduct(productId) {
        activePurchase ??= runUserRequest(() => billing.purchase(productId)).finally(() => {
          activePurchase = null;
        });
        return activePurchase;
      },

      restorePurchases() {
        activeRestore ??= runUserRequest(() => billing.restore()).finally(() => {
          activeRestore = null;
        });
        return activeRestore;
      },
    };
  });
}
