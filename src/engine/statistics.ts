import quickselect from 'quickselect';

export type Percentiles = { p10: number; p50: number; p90: number };

/** The two-sided 95% quantile of the standard normal distribution. */
const Z_95 = 1.959964;

/**
 * The quantile `fraction` of `values`, interpolated linearly between ranks. Reorders `values`.
 * Both ranks must lie in `leftIndex` to `rightIndex`, a range that is already partitioned from the rest.
 */
function selectQuantile(values: number[], fraction: number, leftIndex: number, rightIndex: number): number {
  const rank = (values.length - 1) * fraction;
  const lowerRank = Math.floor(rank);
  const upperRank = Math.ceil(rank);
  quickselect(values, lowerRank, leftIndex, rightIndex);
  const lowerValue = values[lowerRank];
  quickselect(values, upperRank, lowerRank, rightIndex);
  return lowerValue + (values[upperRank] - lowerValue) * (rank - lowerRank);
}

/** The 10th, 50th and 90th percentiles, by selection in linear time. Reorders `values`. */
export function selectPercentiles(values: number[]): Percentiles {
  const lastIndex = values.length - 1;
  const p50 = selectQuantile(values, 0.5, 0, lastIndex);
  const p10 = selectQuantile(values, 0.1, 0, Math.ceil(lastIndex / 2));
  const p90 = selectQuantile(values, 0.9, Math.floor(lastIndex / 2), lastIndex);
  return { p10, p50, p90 };
}

/** The index of the median of `values`; of the lower middle value when the count is even. */
export function findMedianIndex(values: readonly number[]): number {
  const reorderedValues = values.slice();
  const medianRank = Math.floor((values.length - 1) / 2);
  quickselect(reorderedValues, medianRank);
  return values.indexOf(reorderedValues[medianRank]);
}

/**
 * The distance from `proportion` to the farther end of its 95% Wilson score interval. It is close to
 * `1.96 * sqrt(p * (1 - p) / n)`, but stays positive (about `3.84 / n`) when `proportion` is 0 or 1.
 */
export function calculateSamplingMargin(proportion: number, sampleCount: number): number {
  const correction = Z_95 ** 2 / sampleCount;
  const center = (proportion + correction / 2) / (1 + correction);
  const halfWidth =
    Math.sqrt(correction * proportion * (1 - proportion) + correction ** 2 / 4) / (1 + correction);
  return Math.abs(center - proportion) + halfWidth;
}
