import type { NativePurchase, StoreBillingModule } from '../../../modules/store-billing';
import { PREMIUM_PRODUCTS } from '../../config/products';
import { runWithTimeout } from '../../utils/timeout';
import { type Billing, BillingError, type BillingErrorReason, type Entitlement, type Product } from './types';

/** Applies to queries only. A request that shows the store's sheet takes as long as the user needs. */
const QUERY_TIMEOUT_MS = 15_000;
const PREMIUM_PRODUCT_IDS: string[] = PREMIUM_PRODUCTS.map((product) => product.id);
const ISO_DURATIONS = { month: 'P1M', year: 'P1Y' };
const REASONS_BY_ERROR_CODE = new Map<unknown, BillingErrorReason>([
  ['ERR_CANCELLED', 'cancelled'],
  ['ERR_PENDING', 'pending'],
  ['ERR_NOT_ALLOWED', 'refused'],
  ['ERR_UNAVAILABLE', 'unavailable'],
]);

/** Makes every billing decision from what the native module reports. */
export function createStoreBilling(nativeModule: StoreBillingModule): Billing {
  async function getProducts(): Promise<Product[]> {
    const nativeProducts = await applyQueryTimeout(nativeModule.getProducts(PREMIUM_PRODUCT_IDS));
    // A product whose store period differs from the configured one is omitted: its label would mislead.
    const products = PREMIUM_PRODUCTS.flatMap(({ id, period }) =>
      nativeProducts
        .filter((product) => product.id === id && product.billingPeriod === ISO_DURATIONS[period])
        .map(({ price }) => ({ id, period, price })),
    );
    if (products.length === 0) {
      throw new BillingError('unavailable', `The store offers none of ${PREMIUM_PRODUCT_IDS.join(', ')}`);
    }
    return products;
  }

  /**
   * Google Play refunds a purchase that is not acknowledged within three days. Access does not wait for
   * the acknowledgement, and a failed one is retried by the next query, which reports the token again.
   */
  function acknowledgePurchases(purchases: NativePurchase[]): NativePurchase[] {
    for (const { state, acknowledgementToken } of purchases) {
      if (state === 'purchased' && acknowledgementToken) {
        nativeModule.acknowledgePurchase(acknowledgementToken).catch(() => undefined);
      }
    }
    return purchases;
  }

  async function queryPurchases(): Promise<NativePurchase[]> {
    return acknowledgePurchases(await applyQueryTimeout(nativeModule.getPurchases()));
  }

  async function openPurchaseSheet(productId: string): Promise<NativePurchase[]> {
    try {
      return acknowledgePurchases(await nativeModule.purchaseProduct(productId));
    } catch (error) {
      if (getErrorCode(error) === 'ERR_ALREADY_OWNED') return queryPurchases();
      throw error;
    }
  }

  async function purchaseProduct(productId: string): Promise<Entitlement> {
    // Google Play would sell the other plan to an existing subscriber, and bill both.
    let purchases = await queryPurchases();
    if (!hasPremiumPurchase(purchases, 'purchased') && !hasPremiumPurchase(purchases, 'pending')) {
      purchases = await openPurchaseSheet(productId);
    }
    if (deriveEntitlement(purchases) === 'premium') return 'premium';
    if (hasPremiumPurchase(purchases, 'pending')) throw new BillingError('pending');
    throw new BillingError(
      'refused',
      `The store reported no active subscription for productId "${productId}"`,
    );
  }

  async function restorePurchases(): Promise<Entitlement> {
    return deriveEntitlement(acknowledgePurchases(await nativeModule.restorePurchases()));
  }

  return {
    getProducts: () => getProducts().catch(throwBillingError),
    purchase: (productId) => purchaseProduct(productId).catch(throwBillingError),
    restore: () => restorePurchases().catch(throwBillingError),
    getEntitlement: () => queryPurchases().then(deriveEntitlement).catch(throwBillingError),
    openSubscriptionManagement: () => nativeModule.openSubscriptionManagement().catch(throwBillingError),
    addEntitlementListener(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', () => listener());
      return () => subscription.remove();
    },
  };
}

/** An unverified transaction means unknown rather than free, so it throws. */
function deriveEntitlement(purchases: NativePurchase[]): Entitlement {
  if (hasPremiumPurchase(purchases, 'purchased')) return 'premium';
  if (hasPremiumPurchase(purchases, 'unverified')) {
    throw new BillingError('failed', 'The transaction failed StoreKit verification');
  }
  return 'free';
}

function hasPremiumPurchase(purchases: NativePurchase[], state: NativePurchase['state']): boolean {
  return purchases.some(
    (purchase) => purchase.state === state && PREMIUM_PRODUCT_IDS.includes(purchase.productId),
  );
}

function applyQueryTimeout<T>(query: Promise<T>): Promise<T> {
  return runWithTimeout(query, QUERY_TIMEOUT_MS, () => new BillingError('timeout'));
}

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

function throwBillingError(error: unknown): never {
  if (error instanceof BillingError) throw error;
  throw new BillingError(REASONS_BY_ERROR_CODE.get(getErrorCode(error)) ?? 'failed', String(error));
}
