/** The two-sided 95% quantile of the standard normal distribution. */
const Z_95 = 1.959964;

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
