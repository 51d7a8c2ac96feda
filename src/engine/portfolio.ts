import { MONTHS_PER_YEAR } from './calendar';
import type { StrategyPlan } from './strategyPlan';

/** One strategy on one path of returns, at the end of a month. */
type Portfolio = {
  /** Market value, before gains tax. */
  investments: number;
  /** The sum of every month's opening investments. Times the after-tax yield, it is the income so far. */
  incomeBase: number;
  /** The tax due if the investments were sold now. */
  gainsTax: number;
  /** Investments after gains tax, plus the offset and all cash. */
  value: number;
};

/** One strategy on several paths. Both arrays are indexed by path. */
export type PortfolioBatch = { plan: StrategyPlan; portfolios: Portfolio[]; netWorths: Float64Array };

/**
 * Monthly growth factors, each a gross return plus the plan's `growthAdjustment`. Path `p` reads consecutive
 * months from `growthFactors[firstIndex + p * stride]` onward.
 */
export type ReturnPaths = { growthFactors: Float64Array; firstIndex: number; stride: number };

/** A batch in the opening state, with one path for each element of `netWorths`, which it keeps up to date. */
export function createPortfolioBatch(
  plan: StrategyPlan,
  netWorths: Float64Array = new Float64Array(1),
): PortfolioBatch {
  const { debt, offset, cash } = plan.balances;
  const value = offset[0] + cash[0];
  const createPortfolio = () => ({ investments: 0, incomeBase: 0, gainsTax: 0, value });
  const portfolios = Array.from({ length: netWorths.length }, createPortfolio);
  return { plan, portfolios, netWorths: netWorths.fill(value - debt[0]) };
}

/**
 * The portfolio recurrence of every kind of run. Moves each portfolio along its own path, from the end of
 * `fromMonth` to the end of `toMonth`, and values it as if sold then.
 *
 * It takes a batch, and reads every constant before the loops, because Hermes inlines and hoists nothing.
 */
export function advancePortfolios(
  { plan, portfolios, netWorths }: PortfolioBatch,
  { growthFactors, firstIndex, stride }: ReturnPaths,
  fromMonth: number,
  toMonth: number,
): void {
  const { contributions, balances, firstContributionMonth } = plan;
  const { incomeIndexation, reinvestedYield, paidOutYield, gainsTaxRate } = plan.rates;
  const contributionBasis = plan.contributionBasis[toMonth];
  const offsetAndCash = balances.offset[toMonth] + balances.cash[toMonth];
  const debt = balances.debt[toMonth];
  // There is nothing to grow before the first contribution.
  const firstMonth = fromMonth < firstContributionMonth ? firstContributionMonth : fromMonth + 1;
  let monthOffset = firstIndex - (fromMonth + 1);

  for (let pathIndex = 0, pathCount = portfolios.length; pathIndex < pathCount; pathIndex++) {
    const portfolio = portfolios[pathIndex];
    let { investments, incomeBase } = portfolio;

    for (let month = firstMonth; month <= toMonth; month++) {
      incomeBase = incomeBase * incomeIndexation + investments;
      investments = investments * growthFactors[monthOffset + month] + contributions[month];
    }

    const gain = investments - contributionBasis - incomeBase * reinvestedYield;
    const gainsTax = gain > 0 ? gain * gainsTaxRate : 0;
    const value = investments - gainsTax + incomeBase * paidOutYield + offsetAndCash;
    portfolio.investments = investments;
    portfolio.incomeBase = incomeBase;
    portfolio.gainsTax = gainsTax;
    portfolio.value = value;
    netWorths[pathIndex] = value - debt;
    monthOffset += stride;
  }
}

/** The net worth at the horizon on each of `pathCount` paths, without the monthly series. */
export function simulateEndNetWorths(
  plan: StrategyPlan,
  paths: ReturnPaths,
  pathCount: number,
): Float64Array {
  const batch = createPortfolioBatch(plan, new Float64Array(pathCount));
  advancePortfolios(batch, paths, 0, plan.monthCount);
  return batch.netWorths;
}

/** `1 + return / 12`: the monthly gross return of a steady run, and the mean of the random draws. */
export function calculateMeanGrossReturn(expectedReturnPct: number): number {
  return 1 + expectedReturnPct / 100 / MONTHS_PER_YEAR;
}

/** One path with the same return in every month. */
export function createSteadyPath(plan: StrategyPlan, expectedReturnPct: number): ReturnPaths {
  const growthFactor = calculateMeanGrossReturn(expectedReturnPct) + plan.rates.growthAdjustment;
  return { growthFactors: new Float64Array(plan.monthCount).fill(growthFactor), firstIndex: 0, stride: 0 };
}
