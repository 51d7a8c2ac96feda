import { createBudget } from './budget';
import { calculateCashFlows } from './cashFlows';
import { INVEST_FIRST_SPLIT_PCT } from './comparison';
import { calculateSum } from './series';
import type { ProjectionTotals, ScenarioInputs } from './types';

export type MinimumRepaymentBaseline = Pick<ProjectionTotals, 'totalInterest' | 'debtFreeMonth'>;

/**
 * The loan with minimum repayments alone, over the same horizon: no surplus, tax saved, lump sum or
 * acceleration reaches it. The opening offset and the rate changes still apply.
 */
export function calculateMinimumRepaymentBaseline(inputs: ScenarioInputs): MinimumRepaymentBaseline {
  const baselineInputs = { ...inputs, lumpSums: [], loan: { ...inputs.loan, acceleratedRepayment: false } };
  const budget = createBudget(baselineInputs);
  const { flows, debtFreeMonth } = calculateCashFlows(baselineInputs, budget, INVEST_FIRST_SPLIT_PCT);
  return { totalInterest: calculateSum(flows.interest), debtFreeMonth };
}
