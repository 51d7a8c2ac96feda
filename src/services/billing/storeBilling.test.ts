import { PREMIUM_PRODUCTS } from '../../config/products';
import { createStoreBilling } from './storeBilling';

const [MONTHLY_ID, YEARLY_ID] = PREMIUM_PRODUCTS.map((product) => product.id);

const createPurchase = (state, overrides = {}) => ({ productId: MONTHLY_ID, state, ...overrides });
const createNativeError = (code) => Object.assign(new Error('Native failure'), { code });
const createUnsettledPromise = () => new Promise(() => {});

let nativeModule;
let billing;

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule = {
    getProducts: jest.fn(),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn(),
    restorePurchases: jest.fn(),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    openSubscriptionManagement: jest.fn(),
    addListener: jest.fn(),
  };
  billing = createStoreBilling(nativeModule);
});

afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  test("returns the store's prices with monthly first", async () => {
    nativeModule.getProducts.mockResolvedValue([
      { id: YEARLY_ID, price: '34,99 €', billingPeriod: 'P1Y' },
      { id: MONTHLY_ID, price: '5,99 €', billingPeriod: 'P1M' },
    ]);
    expect(await billing.getProducts()).toEqual([
      { id: MONTHLY_ID, period: 'month', price: '5,99 €' },
      { id: YEARLY_ID, period: 'year', price: '34,99 €' },
    ]);
  });

  test('omits a product whose store period differs from the configured period', async () => {
    nativeModule.getProducts.mockResolvedValue([
      { id: MONTHLY_ID, price: '$4.99', billingPeriod: 'P1W' },
      { id: YEARLY_ID, price: '$29.99', billingPeriod: 'P1Y' },
    ]);
    expect(await billing.getProducts()).toEqual([{ id: YEARLY_ID, period: 'year', price: '$29.99' }]);
  });

  test('rejects as unavailable when the store offers no product', async () => {
    nativeModule.getProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toMatchObject({ reason: 'unavailable' });
  });
});

describe('purchase', () => {
  test('resolves to premium when purchased', async () => {
    nativeModule.purchaseProduct.mockResolvedValue([createPurchase('purchased')]);
    expect(await billing.purchase(MONTHLY_ID)).toBe('premium');
    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(MONTHLY_ID);
  });

  test.each([
    ['ERR_CANCELLED', 'cancelled'],
    ['ERR_PENDING', 'pending'],
    ['ERR_NOT_ALLOWED', 'refused'],
    ['ERR_UNAVAILABLE', 'unavailable'],
    ['ERR_FAILED', 'failed'],
    [undefined, 'failed'],
  ])('rejects native code %s as %s', async (code, reason) => {
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError(code));
    await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({ name: 'BillingError', reason });
  });

  test.each([
    ['pending', 'pending'],
    ['unverified', 'failed'],
    ['suspended', 'refused'],
  ])('rejects a purchase in state %s as %s', async (state, reason) => {
    nativeModule.purchaseProduct.mockResolvedValue([createPurchase(state)]);
    await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({ reason });
  });

  test('resolves to premium when the sheet reports that the product is already owned', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError('ERR_ALREADY_OWNED'));
    nativeModule.getPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([createPurchase('purchased')]);
    expect(await billing.purchase(MONTHLY_ID)).toBe('premium');
  });

  test('rejects as refused when the product is already owned but not active', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError('ERR_ALREADY_OWNED'));
    await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({ reason: 'refused' });
  });

  test('does not sell the other plan to a subscriber', async () => {
    nativeModule.getPurchases.mockResolvedValue([createPurchase('purchased')]);
    expect(await billing.purchase(YEARLY_ID)).toBe('premium');
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('does not start a second purchase while one is pending', async () => {
    nativeModule.getPurchases.mockResolvedValue([createPurchase('pending')]);
    await expect(billing.purchase(YEARLY_ID)).rejects.toMatchObject({ reason: 'pending' });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('has no timeout while the sheet is open', async () => {
    const oneHourMs = 3_600_000;
    nativeModule.purchaseProduct.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, oneHourMs, [createPurchase('purchased')])),
    );
    const purchase = billing.purchase(MONTHLY_ID);
    await jest.advanceTimersByTimeAsync(oneHourMs);
    expect(await purchase).toBe('premium');
  });
});

describe('getEntitlement', () => {
  test.each([
    ['an active subscription', [createPurchase('purchased')], 'premium'],
    ['an expired subscription, which the store omits', [], 'free'],
    ['a refunded subscription', [createPurchase('revoked')], 'free'],
    ['a suspended subscription', [createPurchase('suspended')], 'free'],
    ['a pending purchase', [createPurchase('pending')], 'free'],
    ['an unrelated product', [createPurchase('purchased', { productId: 'other' })], 'free'],
  ])('derives the entitlement for %s', async (_name, purchases, expected) => {
    nativeModule.getPurchases.mockResolvedValue(purchases);
    expect(await billing.getEntitlement()).toBe(expected);
  });

  test('rejects instead of reporting free when verification fails', async () => {
    nativeModule.getPurchases.mockResolvedValue([createPurchase('unverified')]);
    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'failed' });
  });
});

test.each([
  ['getProducts', 'getProducts'],
  ['getEntitlement', 'getPurchases'],
])('%s times out after 15 s', async (methodName, nativeMethodName) => {
  nativeModule[nativeMethodName].mockImplementation(createUnsettledPromise);
  const result = billing[methodName]().catch((error) => error.reason);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toBe('timeout');
});

describe('restore', () => {
  test('resolves to premium for a purchase from another device', async () => {
    nativeModule.restorePurchases.mockResolvedValue([createPurchase('purchased')]);
    expect(await billing.restore()).toBe('premium');
  });

  test('resolves to free when there is nothing to restore', async () => {
    nativeModule.restorePurchases.mockResolvedValue([]);
    expect(await billing.restore()).toBe('free');
  });

  test('rejects as cancelled when the sign-in prompt is dismissed', async () => {
    nativeModule.restorePurchases.mockRejectedValue(createNativeError('ERR_CANCELLED'));
    await expect(billing.restore()).rejects.toMatchObject({ reason: 'cancelled' });
  });
});

describe('acknowledgement', () => {
  const unacknowledgedPurchase = createPurchase('purchased', { acknowledgementToken: 'token' });

  test.each([
    ['a new purchase', 'purchase', 'purchaseProduct'],
    ['a purchase that completed while the app was closed', 'getEntitlement', 'getPurchases'],
    ['a restored purchase', 'restore', 'restorePurchases'],
  ])('is sent for %s', async (_name, methodName, nativeMethodName) => {
    nativeModule[nativeMethodName].mockResolvedValue([unacknowledgedPurchase]);
    await billing[methodName](MONTHLY_ID);
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  test.each([
    ['a pending purchase', createPurchase('pending', { acknowledgementToken: 'token' })],
    ['an acknowledged purchase', createPurchase('purchased', { acknowledgementToken: null })],
  ])('is not sent for %s', async (_name, purchase) => {
    nativeModule.getPurchases.mockResolvedValue([purchase]);
    await billing.getEntitlement();
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('does not withhold premium when it fails', async () => {
    nativeModule.purchaseProduct.mockResolvedValue([unacknowledgedPurchase]);
    nativeModule.acknowledgePurchase.mockRejectedValue(createNativeError('ERR_UNAVAILABLE'));
    expect(await billing.purchase(MONTHLY_ID)).toBe('premium');
  });

  test('is retried by the next check after a failure', async () => {
    nativeModule.getPurchases.mockResolvedValue([unacknowledgedPurchase]);
    nativeModule.acknowledgePurchase.mockRejectedValueOnce(createNativeError('ERR_UNAVAILABLE'));
    await billing.getEntitlement();
    await billing.getEntitlement();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

test('addEntitlementListener forwards native events until the listener is removed', () => {
  const nativeListeners = new Set<() => void>();
  nativeModule.addListener.mockImplementation((_eventName, nativeListener) => {
    nativeListeners.add(nativeListener);
    return { remove: () => nativeListeners.delete(nativeListener) };
  });
  const emitEvent = () => nativeListeners.forEach((nativeListener) => nativeListener());
  const listener = jest.fn();

  const removeListener = billing.addEntitlementListener(listener);
  emitEvent();
  removeListener();
  emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('openSubscriptionManagement rejects with a BillingError', async () => {
  nativeModule.openSubscriptionManagement.mockRejectedValue(createNativeError('ERR_FAILED'));
  await expect(billing.openSubscriptionManagement()).rejects.toMatchObject({ reason: 'failed' });
});
