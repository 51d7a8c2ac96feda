import { quantile } from 'd3-array';
import fc from 'fast-check';

import { SEEDED_RUNS } from '../../test/arbitraries';
import { findMedianIndex, selectPercentiles } from './percentiles';

test.each([
  ['spread evenly', fc.integer({ min: -1e6, max: 1e6 })],
  ['with many duplicates', fc.integer({ min: 0, max: 2 })],
  ['over many orders of magnitude', fc.double({ min: -1e6, max: 1e6, noNaN: true })],
])("matches d3's linear quantiles for values %s", (_, valueArbitrary) => {
  fc.assert(
    fc.property(fc.array(valueArbitrary, { minLength: 1, maxLength: 400, size: 'max' }), (values) => {
      expect(selectPercentiles(Float64Array.from(values))).toEqual({
        p10: expect.closeTo(quantile(values, 0.1), 6),
        p50: expect.closeTo(quantile(values, 0.5), 6),
        p90: expect.closeTo(quantile(values, 0.9), 6),
      });
    }),
    SEEDED_RUNS,
  );
});

test('equal values give that value', () => {
  expect(selectPercentiles(Float64Array.of(7, 7, 7))).toEqual({ p10: 7, p50: 7, p90: 7 });
});

test('leaves the values in path order', () => {
  const values = Float64Array.of(3, 1, 2);

  selectPercentiles(values);

  expect(Array.from(values)).toEqual([3, 1, 2]);
});

test('the median index of an even count is that of the lower middle value', () => {
  expect(findMedianIndex(Float64Array.of(40, 30, 10, 20))).toBe(3);
});
