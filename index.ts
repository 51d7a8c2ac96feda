import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { createDeviceServices } from './src/deviceServices';
import { createDeviceBilling } from './src/services/billing/deviceBilling';

registerRootComponent(createApp({ ...createDeviceServices(), billing: createDeviceBilling() }));
