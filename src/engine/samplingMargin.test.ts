import { calculateSamplingMargin } from './samplingMargin';

test('is close to the normal approximation for a proportion of 0.5', () => {
  expect(calculateSamplingMargin(0.5, 5000)).toBeCloseTo(1.96 * Math.sqrt(0.25 / 5000), 4);
});

test.each([0, 1])('is z^2 / (n + z^2), not 0, for a proportion of %i', (proportion) => {
  expect(calculateSamplingMargin(proportion, 500)).toBeCloseTo(3.8415 / 503.8415, 6);
});
