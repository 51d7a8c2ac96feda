/**
 * The subscriptions that unlock premium, in display order. The ids must match App Store Connect and
 * Play Console; see docs/billing.md.
 */
export const PREMIUM_PRODUCTS = [
  { id: 'app.sparepath.premium.monthly', period: 'month' },
  { id: 'app.sparepath.premium.yearly', period: 'year' },
] as const;
