import { INPUT_LIMITS, MAX_YIELD_ABOVE_RETURN_PCT, type NumberRange } from '../config/inputLimits';
import type { ScenarioInputs } from '../engine';

const USUAL_TRIAL_RANGE_PCT = { min: 0, max: 12 };
const TRIAL_MARGIN_PCT = 2;

/** The expected returns that validation accepts beside the entered income yield. */
export function getValidReturnRange({ incomeYieldPct }: ScenarioInputs['investment']): NumberRange {
  const { min, max } = INPUT_LIMITS.returnPct;
  return { min: Math.max(min, incomeYieldPct - MAX_YIELD_ABOVE_RETURN_PCT), max };
}

/** The usual range of the trial slider, widened to hold the entered and break-even returns, and always valid. */
export function getTrialReturnRange(
  investment: ScenarioInputs['investment'],
  breakEvenPct = investment.expectedReturnPct,
): NumberRange {
  const validRange = getValidReturnRange(investment);
  const lowestPct = Math.floor(Math.min(investment.expectedReturnPct, breakEvenPct)) - TRIAL_MARGIN_PCT;
  const highestPct = Math.ceil(Math.max(investment.expectedReturnPct, breakEvenPct)) + TRIAL_MARGIN_PCT;
  return {
    min: Math.max(validRange.min, Math.min(USUAL_TRIAL_RANGE_PCT.min, lowestPct)),
    max: Math.min(validRange.max, Math.max(USUAL_TRIAL_RANGE_PCT.max, highestPct)),
  };
}
