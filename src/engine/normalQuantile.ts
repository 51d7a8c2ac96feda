// Coefficients of Peter Acklam's rational approximation, highest power first.
const CENTRAL_NUMERATOR = [
  -3.969683028665376e1, 2.209460984245205e2, -2.759285104469687e2, 1.38357751867269e2, -3.066479806614716e1,
  2.506628277459239,
];
const CENTRAL_DENOMINATOR = [
  -5.447609879822406e1, 1.615858368580409e2, -1.556989798598866e2, 6.680131188771972e1, -1.328068155288572e1,
  1,
];
const TAIL_NUMERATOR = [
  -7.784894002430293e-3, -3.223964580411365e-1, -2.400758277161838, -2.549732539343734, 4.374664141464968,
  2.938163982698783,
];
const TAIL_DENOMINATOR = [
  7.784695709041462e-3, 3.224671290700398e-1, 2.445134137142996, 3.754408661907416, 1,
];
const TAIL_PROBABILITY = 0.02425;

function evaluatePolynomial(coefficients: readonly number[], x: number): number {
  let result = 0;
  for (let index = 0; index < coefficients.length; index++) result = result * x + coefficients[index];
  return result;
}

/** The inverse of the standard normal distribution function, for `0 < probability < 1`, to a relative 1.2e-9. */
export function calculateNormalQuantile(probability: number): number {
  if (probability > 1 - TAIL_PROBABILITY) return -calculateNormalQuantile(1 - probability);
  if (probability < TAIL_PROBABILITY) {
    const x = Math.sqrt(-2 * Math.log(probability));
    return evaluatePolynomial(TAIL_NUMERATOR, x) / evaluatePolynomial(TAIL_DENOMINATOR, x);
  }
  const deviation = probability - 0.5;
  const x = deviation * deviation;
  return (deviation * evaluatePolynomial(CENTRAL_NUMERATOR, x)) / evaluatePolynomial(CENTRAL_DENOMINATOR, x);
}
