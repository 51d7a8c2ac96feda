import type { CapitalGainsMode, ScenarioInputs } from './types';

export type EffectiveTaxRates = { incomeRatePct: number; gainsRatePct: number };

const TAXABLE_GAIN_SHARE: Record<CapitalGainsMode, number> = {
  none: 0,
  discount50: 0.5,
  inclusion50: 0.5,
  full: 1,
  indexed: 1,
};

/** The rates on investment income and gains, after the dividend credit, taxable share and account type. */
export function getEffectiveTaxRates({ investment, tax }: ScenarioInputs): EffectiveTaxRates {
  if (investment.accountType === 'sheltered') return { incomeRatePct: 0, gainsRatePct: 0 };
  return {
    incomeRatePct: tax.incomeTaxable ? Math.max(0, tax.marginalRatePct - tax.dividendCreditPct) : 0,
    gainsRatePct: TAXABLE_GAIN_SHARE[tax.capitalGainsMode] * (tax.capitalGainsRatePct ?? tax.marginalRatePct),
  };
}
