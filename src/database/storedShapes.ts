import { z } from 'zod';

import { REGIONS } from '../config/regions';
import type { ScenarioInputs } from '../engine';
import * as options from '../scenario/options';
import type { ScenarioContent } from '../scenario/types';

// These schemas check structure only. Input limits are left out, so that a tighter limit in a later
// release never makes saved data unreadable.

const storedBoolean = z.coerce.boolean();
const nullableNumber = z.number().nullable();

const sharedInputsShape = {
  startYearMonth: z.string().regex(/^\d{4}-\d{2}$/),
  horizonYears: z.int().positive(),
  inflationPct: z.number(),
  loan: z.object({
    balance: z.number(),
    annualRatePct: z.number(),
    termMonths: z.int().positive(),
    frequency: z.enum(options.FREQUENCIES),
    offsetBalance: z.number(),
    interestDeductible: storedBoolean,
    acceleratedRepayment: storedBoolean,
    compounding: z.enum(options.COMPOUNDING_MODES),
    extraPaymentTarget: z.enum(options.EXTRA_PAYMENT_TARGETS),
    releasedOffsetTarget: z.enum(options.RELEASED_OFFSET_TARGETS),
    rateChanges: z.array(z.object({ effectiveYearMonth: z.string(), annualRatePct: z.number() })),
    overpaymentCap: z
      .object({
        kind: z.enum(options.OVERPAYMENT_CAP_KINDS),
        annualLimit: z.number(),
        endYearMonth: z.string().nullable(),
      })
      .nullable(),
  }),
  cashFlow: z.object({ monthlySurplus: z.number(), surplusGrowthPct: z.number() }),
  lumpSums: z.array(
    z.object({ date: z.string(), amount: z.number(), target: z.enum(options.LUMP_SUM_TARGETS) }),
  ),
  investment: z.object({
    expectedReturnPct: z.number(),
    volatilityPct: z.number(),
    incomeYieldPct: z.number(),
    feePct: z.number(),
    accountType: z.enum(options.ACCOUNT_TYPES),
    reinvestIncome: storedBoolean,
  }),
};

const sharedTaxShape = {
  marginalRatePct: z.number(),
  capitalGainsMode: z.enum(options.CAPITAL_GAINS_MODES),
  incomeTaxable: storedBoolean,
};

export const storedInputsSchema: z.ZodType<ScenarioInputs> = z.object({
  ...sharedInputsShape,
  tax: z.object({ ...sharedTaxShape, dividendCreditPct: z.number(), capitalGainsRatePct: nullableNumber }),
});

export const storedContentSchema: z.ZodType<ScenarioContent> = z.object({
  ...sharedInputsShape,
  name: z.string(),
  region: z.enum(REGIONS),
  currency: z.string(),
  tax: z.object({
    ...sharedTaxShape,
    bandId: z.string().nullable(),
    creditedSharePct: z.number(),
    dividendCreditOverridePct: nullableNumber,
    capitalGainsRateOverridePct: nullableNumber,
  }),
  strategies: z.object({
    debtFirst: storedBoolean,
    investFirst: storedBoolean,
    hybridSplitsPct: z.array(z.number()),
  }),
});
