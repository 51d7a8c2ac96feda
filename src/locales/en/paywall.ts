import { getPlanAllowances, type PremiumFeature } from '../../config/plans';
import type { Product } from '../../services/billing/types';

const perPeriod: Record<Product['period'], string> = { month: 'a month', year: 'a year' };

export const paywallText = {
  title: 'Sparepath Premium',
  tagline: 'See the range of outcomes, not just one line.',
  featureIntroductions: {
    scenarios: `The free plan saves ${getPlanAllowances('free').maxScenarioCount} scenarios.`,
    uncertainty: 'Simulating uncertain returns is part of Premium.',
    history: 'Replaying market history is part of Premium.',
    splits: 'Comparing more than one split is part of Premium.',
    csv: 'Exporting a spreadsheet is part of Premium.',
    pdf: 'The printable report is part of Premium.',
  } satisfies Record<PremiumFeature, string>,
  benefits: {
    uncertainty: 'Up to 5,000 simulated markets',
    history: 'US shares replayed from 1871',
    splits: 'Every split, from 0% to 100%',
    scenarios: 'Unlimited saved scenarios',
    exports: 'CSV export and a PDF report',
  },
  plans: 'Plans',
  planNames: { month: 'Monthly', year: 'Yearly' } satisfies Record<Product['period'], string>,
  perPeriod,
  loadingPrices: 'Loading prices',
  buy: 'Buy',
  buyFor: ({ price, period }: Product) => `Buy for ${price} ${perPeriod[period]}`,
  buying: 'Waiting for the store',
  restore: 'Restore purchases',
  renewalTerms:
    'Renews automatically until you cancel in your store account. Cancel at least a day before renewal.',
  shortRenewalTerms: 'Renews until you cancel. Scroll for the terms.',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  unavailable: {
    title: 'The store isn’t available',
    body: 'Prices couldn’t be loaded. Check your connection, then try again.',
    action: 'Retry',
  },
  pending: {
    title: 'Waiting for approval',
    body: 'Premium unlocks as soon as the store confirms your payment. You can close this screen.',
  },
  subscribed: {
    tagline: 'You’re subscribed. Thank you.',
    manage: 'Manage subscription',
    manageTitle: 'Billed by your app store',
    manageHint: 'Change your plan or cancel in your store account. Your scenarios stay either way.',
    manageFailed: 'Couldn’t open your subscriptions. You can find them in your store account.',
  },
  activated: 'Premium is active',
  nothingToRestore: 'No subscription was found for this store account.',
  purchaseErrors: {
    refused: 'The store declined the purchase. Check the payment settings in your store account.',
    unavailable: 'Couldn’t reach the store. Check your connection and try again.',
    timeout: 'The store took too long to answer. Please try again.',
    failed: 'The purchase didn’t go through. Please try again.',
  },
  restoreFailed: 'Couldn’t restore purchases. Check your connection and store account, then try again.',
};
