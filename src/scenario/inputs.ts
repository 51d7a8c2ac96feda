import type { ScenarioInputs } from '../engine';
import { deriveTaxInputs } from './tax';
import type { ScenarioContent } from './types';

export function deriveScenarioInputs(content: ScenarioContent): ScenarioInputs {
  return {
    startYearMonth: content.startYearMonth,
    horizonYears: content.horizonYears,
    inflationPct: content.inflationPct,
    loan: content.loan,
    cashFlow: content.cashFlow,
    lumpSums: content.lumpSums,
    investment: content.investment,
    tax: deriveTaxInputs(content.region, content.tax),
  };
}
