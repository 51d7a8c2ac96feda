import { PREMIUM_PRODUCTS } from '../src/config/products';
import { createFakeBilling } from './billing.fake';

afterEach(() => jest.useRealTimers());

test('offers a monthly and a yearly product', async () => {
  expect(await createFakeBilling().getProducts()).toMatchObject([
    { period: 'month', price: '$4.99' },
    { period: 'year', price: '$29.99' },
  ]);
});

test('rejects an unknown product', async () => {
  await expect(createFakeBilling().purchase('unknown')).rejects.toMatchObject({ reason: 'unavailable' });
});

test('in mode timeout, rejects after 10 s', async () => {
  jest.useFakeTimers();
  const billing = createFakeBilling();
  const onRejected = jest.fn();
  billing.setMode('timeout');
  billing.purchase(PREMIUM_PRODUCTS[0].id).catch(onRejected);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

test('in mode refuse, still lists the products', async () => {
  const billing = createFakeBilling();
  billing.setMode('refuse');
  expect(await billing.getProducts()).toHaveLength(2);
});
