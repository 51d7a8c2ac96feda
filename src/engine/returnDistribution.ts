import { MONTHS_PER_YEAR } from './calendar';
import { calculateNormalQuantile } from './normalQuantile';
import { calculateMeanGrossReturn } from './portfolio';
import { SAMPLE_TABLE_SIZE } from './sampler';
import { calculateSum } from './series';

/** `SAMPLE_TABLE_SIZE` equally likely standard normal values: the quantile at the middle of each interval. */
export function createNormalQuantileTable(): number[] {
  const table = new Array<number>(SAMPLE_TABLE_SIZE).fill(0);
  for (let index = 0; index < SAMPLE_TABLE_SIZE / 2; index++) {
    table[index] = calculateNormalQuantile((index + 0.5) / SAMPLE_TABLE_SIZE);
    table[SAMPLE_TABLE_SIZE - 1 - index] = -table[index];
  }
  return table;
}

/**
 * Equally likely monthly gross returns, `(1 + return / 12) * exp(s * Z - s^2 / 2)` for each `Z` of
 * `normalQuantiles`, with `s^2 = ln(1 + (volatility / M)^2) / 12` and `M = (1 + return / 12)^12`.
 * The table is rescaled to that distribution's exact mean and variance, so twelve draws compound to
 * mean `M` and standard deviation `volatility`. With volatility 0, every entry is `1 + return / 12`.
 */
export function createGrossReturnTable(
  normalQuantiles: readonly number[],
  expectedReturnPct: number,
  volatilityPct: number,
): number[] {
  const meanGrossReturn = calculateMeanGrossReturn(expectedReturnPct);
  const relativeVolatility = volatilityPct / 100 / meanGrossReturn ** MONTHS_PER_YEAR;
  const logVariance = Math.log1p(relativeVolatility ** 2) / MONTHS_PER_YEAR;
  const logDeviation = Math.sqrt(logVariance);

  const shocks = normalQuantiles.map((quantile) => Math.expm1(logDeviation * quantile));
  const shockMean = calculateSum(shocks) / shocks.length;
  const shockVariance = calculateSum(shocks.map((shock) => shock * shock)) / shocks.length - shockMean ** 2;
  const scale = shockVariance > 0 ? Math.sqrt(Math.expm1(logVariance) / shockVariance) : 0;
  return shocks.map((shock) => meanGrossReturn * (1 + (shock - shockMean) * scale));
}
