import { MONTHS_PER_YEAR } from './calendar';
import type { StrategyPlan } from './strategyPlan';

/**
 * One strategy on several paths of returns, at the end of a month. The arrays are indexed by path. They are
 * typed because Hermes allocates for each fractional number stored in an object, which causes long GC pauses.
 */
export type PortfolioBatch = {
  plan: StrategyPlan;
  /** The market value of the investments, before gains tax. */
  marketValues: Float64Array;
  /** The sum of every month's opening market value. Times the after-tax yield, it is the income so far. */
  incomeBases: Float64Array;
  /** The tax due if the investments were sold now. */
  gainsTaxes: Float64Array;
  /** Investments after gains tax, plus the offset and all cash, minus the debt. */
  netWorths: Float64Array;
};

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
  const pathCount = netWorths.length;
  return {
    plan,
    marketValues: new Float64Array(pathCount),
    incomeBases: new Float64Array(pathCount),
    gainsTaxes: new Float64Array(pathCount),
    netWorths: netWorths.fill(offset[0] + cash[0] - debt[0]),
  };
}

/**
 * The portfolio recurrence of every kind of run. Moves each portfolio along its own path, from the end of
 * `fromMonth` to the end of `toMonth`, and values it as if sold then.
 *
 * It takes a batch, and reads every constant before the loops, because Hermes inlines and hoists nothing.
 */
export function advancePortfolios(
  { plan, marketValues, incomeBases, gainsTaxes, netWorths }: PortfolioBatch,
  { growthFactors, firstIndex, stride }: ReturnPaths,
  fromMonth: number,
  toMonth: number,
): void {
  const { contributions, balances, firstContributionMonth } = plan;
  const { incomeIndexation, reinvestedYield, paidOutYield, gainsTaxRate } = plan.rates;
  const contributionBasis = plan.contributionBasis[toMonth];
  const netWorthOutsideInvestments =
    balances.offset[toMonth] + balances.cash[toMonth] - balances.debt[toMonth];
  // There is nothing to grow before the first contribution.
  const firstMonth = fromMonth < firstContributionMonth ? firstContributionMonth : fromMonth + 1;
  let monthOffset = firstIndex - (fromMonth + 1);

  for (let pathIndex = 0, pathCount = netWorths.length; pathIndex < pathCount; pathIndex++) {
    let marketValue = marketValues[pathIndex];
    let incomeBase = incomeBases[pathIndex];

    for (let month = firstMonth; month <= toMonth; month++) {
      incomeBase = incomeBase * incomeIndexation + marketValue;
      marketValue = marketValue * growthFactors[monthOffset + month] + contributions[month];
    }

    const gain = marketValue - contributionBasis - incomeBase * reinvestedYield;
    const gainsTax = gain > 0 ? gain * gainsTaxRate : 0;
    marketValues[pathIndex] = marketValue;
    incomeBases[pathIndex] = incomeBase;
    gainsTaxes[pathIndex] = gainsTax;
    netWorths[pathIndex] = marketValue - gainsTax + incomeBase * paidOutYield + netWorthOutsideInvestments;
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
