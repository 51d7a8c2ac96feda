import { loadStoreBillingModule } from '../../../modules/store-billing';
import { createStoreBilling } from './storeBilling';
import type { Billing } from './types';

/** Billing through the App Store on iOS and Google Play on Android. */
export function createDeviceBilling(): Billing {
  return createStoreBilling(loadStoreBillingModule());
}
