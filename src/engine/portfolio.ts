import { MONTHS_PER_YEAR } from './calendar';
import { createSeries } from './series';
import type { StrategyPlan } from './strategyPlan';

/** The part of a strategy that depends on the path of returns. */
export type PortfolioState = {
  /** Market value, before gains tax. */
  investments: number;
  /** The sum of every month's opening investments. Times the after-tax yield, it is the income so far. */
  incomeBase: number;
};

export function createPortfolioState(): PortfolioState {
  return { investments: 0, incomeBase: 0 };
}

/**
 * The portfolio recurrence of every kind of run. Moves `state` from the end of `fromMonth` to the end of
 * `toMonth`. Month `m` grows by `growthFactors[factorOffset + m]`, a gross return plus `growthAdjustment`.
 */
export function advancePortfolio(
  state: PortfolioState,
  plan: StrategyPlan,
  growthFactors: readonly number[],
  factorOffset: number,
  fromMonth: number,
  toMonth: number,
): void {
  const { invested } = plan.flows;
  const { incomeIndexation } = plan.rates;
  let { investments, incomeBase } = state;
  for (let month = fromMonth + 1; month <= toMonth; month++) {
    incomeBase = incomeBase * incomeIndexation + investments;
    investments = investments * growthFactors[factorOffset + month] + invested[month];
  }
  state.investments = investments;
  state.incomeBase = incomeBase;
}

/** The tax due if the investments were sold at the end of `month`. */
export function calculateGainsTax(state: PortfolioState, plan: StrategyPlan, month: number): number {
  const { rates } = plan;
  const gain = state.investments - plan.contributionBasis[month] - state.incomeBase * rates.reinvestedYield;
  return gain > 0 ? gain * rates.gainsTaxRate : 0;
}

export function calculatePaidOutIncome(state: PortfolioState, plan: StrategyPlan): number {
  return state.incomeBase * plan.rates.paidOutYield;
}

/** Investments after gains tax, plus the offset and cash. */
export function calculatePortfolioValue(state: PortfolioState, plan: StrategyPlan, month: number): number {
  const { offset, cash } = plan.balances;
  const investmentsAfterTax = state.investments - calculateGainsTax(state, plan, month);
  return investmentsAfterTax + calculatePaidOutIncome(state, plan) + offset[month] + cash[month];
}

export function calculateNetWorth(state: PortfolioState, plan: StrategyPlan, month: number): number {
  return calculatePortfolioValue(state, plan, month) - plan.balances.debt[month];
}

/** The net worth at the horizon along one path, without the monthly series. */
export function simulateEndNetWorth(
  plan: StrategyPlan,
  growthFactors: readonly number[],
  factorOffset = 0,
): number {
  const state = createPortfolioState();
  advancePortfolio(state, plan, growthFactors, factorOffset, 0, plan.monthCount);
  return calculateNetWorth(state, plan, plan.monthCount);
}

/** `1 + return / 12`: the monthly gross return of a steady run, and the mean of the random draws. */
export function calculateMeanGrossReturn(expectedReturnPct: number): number {
  return 1 + expectedReturnPct / 100 / MONTHS_PER_YEAR;
}

/** Growth factors for the same return in every month, indexed by month. */
export function createSteadyGrowthFactors(plan: StrategyPlan, expectedReturnPct: number): number[] {
  const growthFactor = calculateMeanGrossReturn(expectedReturnPct) + plan.rates.growthAdjustment;
  return createSeries(plan.monthCount, growthFactor);
}
