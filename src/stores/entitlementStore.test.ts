import { createFakeBilling } from '../../dev/billing.fake';
import { PREMIUM_PRODUCTS } from '../config/products';
import { createCheckedCache, EMPTY_ENTITLEMENT_CACHE } from '../services/billing/entitlementCache';
import { createEntitlementStore } from './entitlementStore';

const PRODUCT_ID = PREMIUM_PRODUCTS[0].id;
const DAY_MS = 86_400_000;
const START_MS = Date.parse('2027-01-10T00:00:00Z');

let billing;
let device;
let store;

/** Creates the store from the last saved cache, as an app launch does. */
function launchStore() {
  store = createEntitlementStore({
    billing,
    isOnline: async () => device.isOnline,
    getNow: () => new Date(START_MS + device.clockOffsetMs),
    initialCache: device.savedCache,
    saveCache: async (cache) => {
      if (device.isDiskFull) throw new Error('Disk full');
      device.savedCache = cache;
    },
  });
}

function launchAsSubscriber() {
  billing.setEntitlement('premium');
  device.savedCache = createCheckedCache('premium', new Date(START_MS));
  launchStore();
}

const getEntitlement = () => store.getState().entitlement;
const purchaseProduct = () => store.getState().purchaseProduct(PRODUCT_ID);
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function refreshAt(clockOffsetMs) {
  device.clockOffsetMs = clockOffsetMs;
  await store.getState().refreshEntitlement();
  return getEntitlement();
}

/** Makes the next call of `billing[methodName]` wait, and returns the function that resolves it. */
function deferNextCall(methodName) {
  let resolveCall;
  jest.spyOn(billing, methodName).mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return resolveCall;
}

beforeEach(() => {
  billing = createFakeBilling();
  device = { isOnline: true, isDiskFull: false, clockOffsetMs: 0, savedCache: EMPTY_ENTITLEMENT_CACHE };
  launchStore();
});

describe('cache', () => {
  test('a fresh install is free', () => {
    expect(getEntitlement()).toBe('free');
  });

  test.each([
    ['premium at exactly 7 days', 7 * DAY_MS, 'premium'],
    ['free 1 ms after 7 days', 7 * DAY_MS + 1, 'free'],
  ])('before any check, a subscriber is %s', (_name, clockOffsetMs, expected) => {
    device.clockOffsetMs = clockOffsetMs;
    launchAsSubscriber();
    expect(getEntitlement()).toBe(expected);
  });

  test('failed checks keep premium until the cache expires', async () => {
    launchAsSubscriber();
    billing.setMode('fail');
    expect(await refreshAt(7 * DAY_MS)).toBe('premium');
    expect(await refreshAt(7 * DAY_MS + 1)).toBe('free');
  });

  test("the app store's offline answer does not extend it", async () => {
    launchAsSubscriber();
    device.isOnline = false;
    expect(await refreshAt(6 * DAY_MS)).toBe('premium');
    expect(await refreshAt(8 * DAY_MS)).toBe('free');
  });

  test('an online check renews it', async () => {
    launchAsSubscriber();
    await refreshAt(6 * DAY_MS);
    device.isOnline = false;
    expect(await refreshAt(13 * DAY_MS)).toBe('premium');
  });

  test('it expires without waiting for a slow check', () => {
    launchAsSubscriber();
    deferNextCall('getEntitlement');
    void refreshAt(8 * DAY_MS);
    expect(getEntitlement()).toBe('free');
  });

  test('an unreadable timestamp counts as no check', async () => {
    device.savedCache = { entitlement: 'premium', entitlementCheckedAt: 'invalid', latestObservedAt: null };
    device.isOnline = false;
    launchStore();
    expect(await refreshAt(0)).toBe('free');
  });
});

describe('clock changes', () => {
  beforeEach(() => {
    launchAsSubscriber();
    device.isOnline = false;
  });

  test('setting the clock back does not revive an expired cache after a restart', async () => {
    await refreshAt(8 * DAY_MS);
    device.clockOffsetMs = DAY_MS;
    launchStore();
    expect(await refreshAt(DAY_MS)).toBe('free');
  });

  test('the cache continues to age after the clock is set back', async () => {
    await refreshAt(6 * DAY_MS);
    await refreshAt(-100 * DAY_MS);
    expect(await refreshAt(-99 * DAY_MS)).toBe('premium');
    expect(await refreshAt(-99 * DAY_MS + 1)).toBe('free');
  });

  test('an online check repairs a cache that a future clock expired', async () => {
    await refreshAt(3650 * DAY_MS);
    device.isOnline = true;
    await refreshAt(DAY_MS);
    device.isOnline = false;
    expect(await refreshAt(8 * DAY_MS)).toBe('premium');
  });

  test('a check made with a future clock still lasts only 7 days', async () => {
    device.isOnline = true;
    await refreshAt(3650 * DAY_MS);
    device.isOnline = false;
    await refreshAt(0);
    expect(await refreshAt(8 * DAY_MS)).toBe('free');
  });
});

describe('purchaseProduct', () => {
  test('grants premium that survives a restart', async () => {
    expect(await purchaseProduct()).toBe('premium');
    launchStore();
    expect(getEntitlement()).toBe('premium');
  });

  test.each([
    ['fail', 'failed'],
    ['refuse', 'refused'],
    ['pending', 'pending'],
    ['cancel', 'cancelled'],
  ])('in mode %s, rejects as %s and stays free', async (mode, reason) => {
    billing.setMode(mode);
    await expect(purchaseProduct()).rejects.toMatchObject({ reason });
    expect(getEntitlement()).toBe('free');
  });

  test('wraps an unexpected error', async () => {
    jest.spyOn(billing, 'purchase').mockRejectedValue(new TypeError('Unexpected'));
    await expect(purchaseProduct()).rejects.toMatchObject({ name: 'BillingError', reason: 'failed' });
  });

  test('concurrent calls purchase once', async () => {
    expect(await Promise.all([purchaseProduct(), purchaseProduct()])).toEqual(['premium', 'premium']);
    expect(billing.getPurchaseCallCount()).toBe(1);
  });

  test('can be retried after a failure', async () => {
    billing.setMode('fail');
    await expect(purchaseProduct()).rejects.toThrow();
    billing.setMode('succeed');
    expect(await purchaseProduct()).toBe('premium');
  });

  test('keeps premium when the cache cannot be saved', async () => {
    device.isDiskFull = true;
    expect(await purchaseProduct()).toBe('premium');
  });

  test('the next refresh saves a purchase whose save failed', async () => {
    device.isDiskFull = true;
    await purchaseProduct();
    Object.assign(device, { isDiskFull: false, isOnline: false });
    await refreshAt(DAY_MS);
    expect(device.savedCache.entitlement).toBe('premium');
  });
});

describe('restorePurchases', () => {
  test('grants premium bought on another device', async () => {
    billing.setEntitlement('premium');
    expect(await store.getState().restorePurchases()).toBe('premium');
  });

  test('resolves to free when there is nothing to restore', async () => {
    expect(await store.getState().restorePurchases()).toBe('free');
  });

  test("offline, rejects instead of accepting the app store's cached answer", async () => {
    billing.setEntitlement('premium');
    device.isOnline = false;
    await expect(store.getState().restorePurchases()).rejects.toMatchObject({ reason: 'unavailable' });
  });

  test('concurrent calls restore once', async () => {
    const restore = jest.spyOn(billing, 'restore');
    await Promise.all([store.getState().restorePurchases(), store.getState().restorePurchases()]);
    expect(restore).toHaveBeenCalledTimes(1);
  });
});

describe('response order', () => {
  test.each([
    ['check', 'refreshEntitlement', 'getEntitlement'],
    ['restore', 'restorePurchases', 'restore'],
  ])('an older %s does not overwrite a purchase', async (_name, actionName, methodName) => {
    const resolveRequest = deferNextCall(methodName);
    const request = store.getState()[actionName]();
    await purchaseProduct();
    resolveRequest('free');
    await request;
    expect(getEntitlement()).toBe('premium');
  });

  test('a check started while the purchase sheet was open does not overwrite the purchase', async () => {
    const resolvePurchase = deferNextCall('purchase');
    const resolveCheck = deferNextCall('getEntitlement');
    const purchase = purchaseProduct();
    const check = refreshAt(0);
    resolvePurchase('premium');
    await purchase;
    resolveCheck('free');
    expect(await check).toBe('premium');
  });
});

describe('app store events', () => {
  test('an approved purchase grants premium', async () => {
    store.getState().subscribeToStoreEvents();
    billing.emitEntitlementChange('premium');
    await flushPromises();
    expect(getEntitlement()).toBe('premium');
  });

  test('a refund ends premium before the cache expires', async () => {
    launchAsSubscriber();
    store.getState().subscribeToStoreEvents();
    billing.emitEntitlementChange('free');
    await flushPromises();
    expect(getEntitlement()).toBe('free');
  });

  test('are ignored after unsubscribing', async () => {
    const unsubscribe = store.getState().subscribeToStoreEvents();
    unsubscribe();
    billing.emitEntitlementChange('premium');
    await flushPromises();
    expect(getEntitlement()).toBe('free');
  });
});
