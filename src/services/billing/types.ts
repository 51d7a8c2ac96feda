export type Entitlement = 'free' | 'premium';

export interface Product {
  id: string;
  period: 'month' | 'year';
  /** The store's localised price for one period, such as "$4.99". */
  price: string;
}

/** The app store's billing. Every method that returns a promise rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Opens the store's purchase sheet. Every outcome other than ownership rejects. */
  purchase(productId: string): Promise<Entitlement>;
  /** Resolves to 'free' when there is nothing to restore. May prompt for the store account's password. */
  restore(): Promise<Entitlement>;
  /** Never prompts. On an offline device the store may answer from its own cache. */
  getEntitlement(): Promise<Entitlement>;
  /**
   * Calls `listener` when the entitlement may have changed outside a `purchase` call, such as on an
   * approval, a renewal or a refund. Returns a function that removes the listener.
   */
  addEntitlementListener(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}

export type BillingErrorReason =
  /** The purchase awaits approval or payment. Its completion arrives through the entitlement listener. */
  | 'pending'
  /** The user dismissed the store's sheet. */
  | 'cancelled'
  /** The store does not allow this account or device to pay. */
  | 'refused'
  /** The store cannot be reached, or does not offer the product. */
  | 'unavailable'
  | 'timeout'
  | 'failed';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, message = `Billing request ended with reason "${reason}"`) {
    super(message);
    this.reason = reason;
  }
}

/** Returns a `BillingError` unchanged, and wraps any other thrown value with reason 'failed'. */
export function convertToBillingError(error: unknown): BillingError {
  return error instanceof BillingError ? error : new BillingError('failed', String(error));
}
