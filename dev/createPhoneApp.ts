import { registerDevMenuItems } from 'expo-dev-client';

import { createApp } from '../src/App';
import { createDeviceServices } from '../src/deviceServices';
import type { FakeBilling, FakeBillingMode } from './billing.fake';

const BILLING_MODES: FakeBillingMode[] = ['succeed', 'fail', 'timeout', 'refuse', 'pending', 'cancel'];

/** The real services with the fake billing, whose switches are in the development menu. */
export function createPhoneApp(billing: FakeBilling) {
  void registerDevMenuItems([
    ...BILLING_MODES.map((mode) => ({
      name: `Billing mode: ${mode}`,
      callback: () => billing.setMode(mode),
    })),
    { name: 'Billing: grant premium', callback: () => billing.emitEntitlementChange('premium') },
    { name: 'Billing: expire premium', callback: () => billing.emitEntitlementChange('free') },
  ]);
  return createApp({ ...createDeviceServices(), billing });
}
