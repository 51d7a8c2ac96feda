import { z } from 'zod';

import { REGIONS } from '../../../config/regions';
import { fieldSchemas } from '../../../scenario/fieldSchemas';
import * as options from '../../../scenario/options';
import { hybridSplitsSchema, lumpSumsSchema, rateChangesSchema } from '../../../scenario/schema';

/**
 * The structure of the form, in screen order. Numbers are text as typed, which `evaluateForm` validates.
 * List entries are validated by their sheets before they enter the form.
 */
export const formValuesSchema = z.object({
  balance: z.string(),
  annualRatePct: z.string(),
  termYears: z.string(),
  /** Added to `termYears`. */
  termMonths: z.string(),
  offsetBalance: z.string(),
  frequency: z.enum(options.FREQUENCIES),
  rateChanges: rateChangesSchema,
  hasOverpaymentCap: z.boolean(),
  capKind: z.enum(options.OVERPAYMENT_CAP_KINDS),
  capLimit: z.string(),
  /** 'fixedRateEnd' follows the first rate change. */
  capEnd: z.union([z.enum(['fixedRateEnd', 'none']), fieldSchemas.yearMonth]),
  acceleratedRepayment: z.boolean(),
  compounding: z.enum(options.COMPOUNDING_MODES),
  extraPaymentTarget: z.enum(options.EXTRA_PAYMENT_TARGETS),
  releasedOffsetTarget: z.enum(options.RELEASED_OFFSET_TARGETS),
  monthlySurplus: z.string(),
  surplusGrowthPct: z.string(),
  lumpSums: lumpSumsSchema,
  expectedReturnPct: z.string(),
  incomeYieldPct: z.string(),
  feePct: z.string(),
  volatilityPct: z.string(),
  reinvestIncome: z.boolean(),
  region: z.enum(REGIONS),
  bandId: z.string().nullable(),
  marginalRatePct: z.string(),
  creditedSharePct: z.string(),
  accountType: z.enum(options.ACCOUNT_TYPES),
  interestDeductible: z.boolean(),
  incomeTaxable: z.boolean(),
  /** An empty override means the region's rule. */
  dividendCreditOverridePct: z.string(),
  capitalGainsMode: z.enum(options.CAPITAL_GAINS_MODES),
  capitalGainsRateOverridePct: z.string(),
  /** null follows the term. */
  horizonYears: z.string().nullable(),
  inflationPct: z.string(),
  startYearMonth: fieldSchemas.startYearMonth,
  debtFirst: z.boolean(),
  investFirst: z.boolean(),
  isHybridOn: z.boolean(),
  hybridSplitsPct: hybridSplitsSchema,
  name: z.string(),
  currency: fieldSchemas.currency,
});

export type FormValues = z.infer<typeof formValuesSchema>;
export type ValueName = keyof FormValues;
/** The values that have a label and a "?" of their own. */
export type FieldName = Exclude<ValueName, 'termMonths' | 'hybridSplitsPct'>;
export type FieldNameOfType<Value> = {
  [Name in FieldName]: FormValues[Name] extends Value ? Name : never;
}[FieldName];

export const VALUE_NAMES = formValuesSchema.keyof().options;

/** The four entries that a first result needs. They start empty. */
export const REQUIRED_ENTRIES = ['balance', 'annualRatePct', 'termYears', 'monthlySurplus'] as const;

export function hasChangedValue(values: FormValues, baseline: FormValues, name: ValueName): boolean {
  return values[name] !== baseline[name] && JSON.stringify(values[name]) !== JSON.stringify(baseline[name]);
}
