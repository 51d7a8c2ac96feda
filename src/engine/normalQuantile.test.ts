import { calculateNormalQuantile } from './normalQuantile';

// Expected values: Python's statistics.NormalDist().inv_cdf.
test.each([
  [0.0001, -3.719016485],
  [0.01, -2.326347874],
  [0.1, -1.281551566],
  [0.5, 0],
  [0.975, 1.959963985],
  [0.999, 3.090232306],
])('the quantile of %d is %d', (probability, expectedQuantile) => {
  expect(calculateNormalQuantile(probability)).toBeCloseTo(expectedQuantile, 7);
});
