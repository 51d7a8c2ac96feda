import { createHash } from 'node:crypto';

import { createFakeBilling } from '../dev/billing.fake';
import { interceptStatements } from '../dev/faultInjection';
import { seedDatabase } from '../dev/seedDatabase';
import { openAppStores } from '../src/stores/appStores';
import { createFakeInflationSource } from './inflation.fake';
import { createSqlJsDatabaseFile } from './sqlJsDatabaseFile';

/**
 * Services for Node. Tests steer them through `device`: the clock, the network, the file that the picker
 * returns, and `onStatement`, which runs before each SQL statement and may throw.
 */
export function createTestServices(storage = createSqlJsDatabaseFile()) {
  const device = {
    now: new Date(2027, 0, 10, 12),
    isOnline: true,
    pickedFile: null,
    onStatement: (_sql) => {},
  };
  return {
    device,
    storage,
    databaseFile: interceptStatements(storage, (sql) => device.onStatement(sql)),
    billing: createFakeBilling(),
    inflationSource: createFakeInflationSource(),
    files: {
      shareTextFile: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      pickFile: jest.fn(async () => device.pickedFile),
      deleteCachedFiles: jest.fn(async () => {}),
    },
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    isOnline: async () => device.isOnline,
    getNow: () => device.now,
    openExternalUrl: jest.fn(async () => {}),
    setNativeAppearance: jest.fn(),
  };
}

/** Makes every statement that contains `sqlFragment` fail. */
export function failStatements(services, sqlFragment) {
  services.device.onStatement = (sql) => {
    if (sql.includes(sqlFragment)) throw new Error(`Injected failure for SQL "${sqlFragment}"`);
  };
}

export async function applySeed(services, seed) {
  await seedDatabase(services, seed);
  if (seed.isPremium) services.billing.setEntitlement('premium');
}

/** Opens the stores without rendering, on a new database filled from `seed`. */
export async function openTestStores(seed = {}) {
  const services = createTestServices();
  await applySeed(services, seed);
  const { stores } = await openAppStores(services);
  return { services, stores };
}
