import { PREMIUM_PRODUCTS } from '../src/config/products';
import { type Billing, BillingError, type Entitlement } from '../src/services/billing/types';

const TIMEOUT_MS = 10_000;
const PRICES = { month: '$4.99', year: '$29.99' };

/**
 * 'fail' and 'timeout' affect every request. 'refuse' and 'cancel' affect `purchase` and `restore`.
 * 'pending' affects `purchase` only.
 */
export type FakeBillingMode = 'succeed' | 'fail' | 'timeout' | 'refuse' | 'pending' | 'cancel';

export interface FakeBilling extends Billing {
  setMode(mode: FakeBillingMode): void;
  /** Changes what the store account owns without an event, as a purchase on another device does. */
  setEntitlement(entitlement: Entitlement): void;
  /** Changes what the store account owns and notifies listeners, as an approval or a refund does. */
  emitEntitlementChange(entitlement: Entitlement): void;
  getPurchaseCallCount(): number;
}

/** An in-memory app store for tests and development. It starts in mode 'succeed' and owns nothing. */
export function createFakeBilling(): FakeBilling {
  const listeners = new Set<() => void>();
  let mode: FakeBillingMode = 'succeed';
  let entitlement: Entitlement = 'free';
  let purchaseCallCount = 0;

  async function simulateRequest(): Promise<void> {
    if (mode === 'fail') throw new BillingError('failed');
    if (mode === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
      throw new BillingError('timeout');
    }
  }

  async function simulateUserPrompt(): Promise<void> {
    if (mode === 'refuse') throw new BillingError('refused');
    if (mode === 'cancel') throw new BillingError('cancelled');
    await simulateRequest();
  }

  return {
    async getProducts() {
      await simulateRequest();
      return PREMIUM_PRODUCTS.map((product) => ({ ...product, price: PRICES[product.period] }));
    },
    async purchase(productId) {
      purchaseCallCount += 1;
      if (!PREMIUM_PRODUCTS.some((product) => product.id === productId)) {
        throw new BillingError('unavailable', `Unknown productId "${productId}"`);
      }
      if (mode === 'pending') throw new BillingError('pending');
      await simulateUserPrompt();
      entitlement = 'premium';
      return entitlement;
    },
    async restore() {
      await simulateUserPrompt();
      return entitlement;
    },
    async getEntitlement() {
      await simulateRequest();
      return entitlement;
    },
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSubscriptionManagement: simulateRequest,

    setMode(nextMode) {
      mode = nextMode;
    },
    setEntitlement(nextEntitlement) {
      entitlement = nextEntitlement;
    },
    emitEntitlementChange(nextEntitlement) {
      entitlement = nextEntitlement;
      listeners.forEach((listener) => listener());
    },
    getPurchaseCallCount: () => purchaseCallCount,
  };
}
