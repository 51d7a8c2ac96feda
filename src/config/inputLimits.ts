export type NumberRange = { min: number; max: number };

export const INPUT_LIMITS = {
  nameLength: { min: 1, max: 60 },
  amount: { min: 0, max: 100_000_000 },
  loanRatePct: { min: 0, max: 30 },
  termMonths: { min: 1, max: 600 },
  monthlySurplus: { min: 0, max: 10_000_000 },
  surplusGrowthPct: { min: -20, max: 20 },
  returnPct: { min: -20, max: 30 },
  volatilityPct: { min: 0, max: 60 },
  yieldPct: { min: 0, max: 20 },
  feePct: { min: 0, max: 10 },
  taxRatePct: { min: 0, max: 70 },
  sharePct: { min: 0, max: 100 },
  inflationPct: { min: -5, max: 20 },
  horizonYears: { min: 1, max: 50 },
  startYear: { min: 1970, max: 2100 },
} satisfies Record<string, NumberRange>;

/** `incomeYieldPct` may exceed `expectedReturnPct` by at most this many percentage points. */
export const MAX_YIELD_ABOVE_RETURN_PCT = 20;
export const MAX_LUMP_SUM_COUNT = 600;
export const MAX_RATE_CHANGE_COUNT = 50;
export const SPLIT_STEP_PCT = 10;
export const MAX_HYBRID_COUNT = 11;
