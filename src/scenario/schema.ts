import { z } from 'zod';

import {
  MAX_HYBRID_COUNT,
  MAX_LUMP_SUM_COUNT,
  MAX_RATE_CHANGE_COUNT,
  MAX_YIELD_ABOVE_RETURN_PCT,
} from '../config/inputLimits';
import { REGIONS } from '../config/regions';
import { getYearMonth, MONTHS_PER_YEAR } from '../engine';
import { validationText } from '../locales/en/validation';
import { formatYearMonth } from '../utils/dates';
import { fieldSchemas as fields } from './fieldSchemas';
import * as options from './options';
import { listSplits } from './strategies';
import type { ScenarioContent } from './types';

const capEndSchema = fields.yearMonth.nullable();

export const rateChangesSchema = z
  .array(z.object({ effectiveYearMonth: fields.yearMonth, annualRatePct: fields.loanRatePct }))
  .max(MAX_RATE_CHANGE_COUNT, validationText.tooMany(MAX_RATE_CHANGE_COUNT));

export const lumpSumsSchema = z
  .array(z.object({ date: fields.date, amount: fields.amount, target: z.enum(options.LUMP_SUM_TARGETS) }))
  .max(MAX_LUMP_SUM_COUNT, validationText.tooMany(MAX_LUMP_SUM_COUNT));

export const hybridSplitsSchema = z
  .array(fields.splitPct)
  .max(MAX_HYBRID_COUNT, validationText.tooMany(MAX_HYBRID_COUNT));

const loanSchema = z.object({
  balance: fields.amount,
  annualRatePct: fields.loanRatePct,
  termMonths: fields.termMonths,
  frequency: z.enum(options.FREQUENCIES),
  offsetBalance: fields.amount,
  interestDeductible: z.boolean(),
  acceleratedRepayment: z.boolean(),
  compounding: z.enum(options.COMPOUNDING_MODES),
  extraPaymentTarget: z.enum(options.EXTRA_PAYMENT_TARGETS),
  releasedOffsetTarget: z.enum(options.RELEASED_OFFSET_TARGETS),
  rateChanges: rateChangesSchema,
  overpaymentCap: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('percent'), annualLimit: fields.capPct, endYearMonth: capEndSchema }),
      z.object({ kind: z.literal('amount'), annualLimit: fields.amount, endYearMonth: capEndSchema }),
    ])
    .nullable(),
});

const contentFieldsSchema = z.object({
  name: fields.name,
  region: z.enum(REGIONS),
  currency: fields.currency,
  startYearMonth: fields.startYearMonth,
  horizonYears: fields.horizonYears,
  inflationPct: fields.inflationPct,
  loan: loanSchema,
  cashFlow: z.object({ monthlySurplus: fields.monthlySurplus, surplusGrowthPct: fields.surplusGrowthPct }),
  lumpSums: lumpSumsSchema,
  investment: z.object({
    expectedReturnPct: fields.returnPct,
    volatilityPct: fields.volatilityPct,
    incomeYieldPct: fields.yieldPct,
    feePct: fields.feePct,
    accountType: z.enum(options.ACCOUNT_TYPES),
    reinvestIncome: z.boolean(),
  }),
  tax: z.object({
    bandId: z.string().nullable(),
    marginalRatePct: fields.taxRatePct,
    creditedSharePct: fields.sharePct,
    capitalGainsMode: z.enum(options.CAPITAL_GAINS_MODES),
    incomeTaxable: z.boolean(),
    dividendCreditOverridePct: fields.taxRatePct.nullable(),
    capitalGainsRateOverridePct: fields.taxRatePct.nullable(),
  }),
  strategies: z.object({
    debtFirst: z.boolean(),
    investFirst: z.boolean(),
    hybridSplitsPct: hybridSplitsSchema,
  }),
});

export type ContentIssue = { path: (string | number)[]; message: string };

function findDateIssues({ startYearMonth, horizonYears, loan, lumpSums }: ScenarioContent): ContentIssue[] {
  if (!fields.horizonYears.safeParse(horizonYears).success) return [];

  const endYearMonth = getYearMonth(startYearMonth, horizonYears * MONTHS_PER_YEAR);
  const isOutsideHorizon = (yearMonth: string) => yearMonth < startYearMonth || yearMonth > endYearMonth;
  const message = validationText.outsideHorizon(
    formatYearMonth(startYearMonth),
    formatYearMonth(endYearMonth),
  );
  const issues: ContentIssue[] = [];

  const rateChangeMonths = loan.rateChanges.map((change) => change.effectiveYearMonth);
  rateChangeMonths.forEach((yearMonth, index) => {
    const path = ['loan', 'rateChanges', index, 'effectiveYearMonth'];
    if (isOutsideHorizon(yearMonth)) issues.push({ path, message });
    else if (rateChangeMonths.indexOf(yearMonth) < index) {
      issues.push({ path, message: validationText.duplicateRateChange });
    }
  });

  const capEndYearMonth = loan.overpaymentCap?.endYearMonth;
  if (capEndYearMonth && capEndYearMonth < startYearMonth) {
    const path = ['loan', 'overpaymentCap', 'endYearMonth'];
    issues.push({ path, message: validationText.beforeStart(formatYearMonth(startYearMonth)) });
  }

  lumpSums.forEach(({ date }, index) => {
    if (isOutsideHorizon(date.slice(0, 7))) issues.push({ path: ['lumpSums', index, 'date'], message });
  });
  return issues;
}

/** The rules that span several fields. A NaN field raises no issue here; its own schema reports it. */
export function findCrossFieldIssues(content: ScenarioContent): ContentIssue[] {
  const issues = findDateIssues(content);
  if (content.investment.incomeYieldPct > content.investment.expectedReturnPct + MAX_YIELD_ABOVE_RETURN_PCT) {
    const message = validationText.yieldAboveReturn(MAX_YIELD_ABOVE_RETURN_PCT);
    issues.push({ path: ['investment', 'incomeYieldPct'], message });
  }
  if (listSplits(content.strategies).length === 0) {
    issues.push({ path: ['strategies'], message: validationText.noStrategy });
  }
  return issues;
}

/** Validates a whole scenario and strips unknown keys. */
export const scenarioContentSchema: z.ZodType<ScenarioContent> = contentFieldsSchema.superRefine(
  (content, context) => {
    for (const issue of findCrossFieldIssues(content)) context.addIssue({ code: 'custom', ...issue });
  },
);
