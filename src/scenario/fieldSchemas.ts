import { z } from 'zod';

import { INPUT_LIMITS, type NumberRange } from '../config/inputLimits';
import { validationText } from '../locales/en/validation';

/** Every failure, a missing or non-numeric value included, reports the one message that says what is allowed. */
function createNumberSchema({ min, max }: NumberRange, message: string) {
  return z.number(message).min(min, message).max(max, message);
}

function createIntegerSchema(range: NumberRange, message: string) {
  return createNumberSchema(range, message).refine(Number.isInteger, message);
}

const YEAR_MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

function isStartYearInRange(yearMonth: string): boolean {
  const year = Number(yearMonth.slice(0, 4));
  return year >= INPUT_LIMITS.startYear.min && year <= INPUT_LIMITS.startYear.max;
}

/** The one definition of each input's limits, shared by the editor, Settings and imported files. */
export const fieldSchemas = {
  name: z
    .string(validationText.name)
    .trim()
    .min(INPUT_LIMITS.nameLength.min, validationText.name)
    .max(INPUT_LIMITS.nameLength.max, validationText.name),
  currency: z.string(validationText.currency).regex(/^[A-Z]{3}$/, validationText.currency),
  startYearMonth: z
    .string(validationText.month)
    .regex(YEAR_MONTH_PATTERN, validationText.month)
    .refine(isStartYearInRange, validationText.month),
  yearMonth: z.string(validationText.calendarMonth).regex(YEAR_MONTH_PATTERN, validationText.calendarMonth),
  date: z.iso.date(validationText.date),
  horizonYears: createIntegerSchema(INPUT_LIMITS.horizonYears, validationText.horizon),
  inflationPct: createNumberSchema(INPUT_LIMITS.inflationPct, validationText.inflation),
  amount: createNumberSchema(INPUT_LIMITS.amount, validationText.amount),
  loanRatePct: createNumberSchema(INPUT_LIMITS.loanRatePct, validationText.loanRate),
  termMonths: createIntegerSchema(INPUT_LIMITS.termMonths, validationText.term),
  capPct: createNumberSchema(INPUT_LIMITS.sharePct, validationText.capPercent),
  monthlySurplus: createNumberSchema(INPUT_LIMITS.monthlySurplus, validationText.monthlySurplus),
  surplusGrowthPct: createNumberSchema(INPUT_LIMITS.surplusGrowthPct, validationText.surplusGrowth),
  returnPct: createNumberSchema(INPUT_LIMITS.returnPct, validationText.expectedReturn),
  volatilityPct: createNumberSchema(INPUT_LIMITS.volatilityPct, validationText.volatility),
  yieldPct: createNumberSchema(INPUT_LIMITS.yieldPct, validationText.incomeYield),
  feePct: createNumberSchema(INPUT_LIMITS.feePct, validationText.fees),
  taxRatePct: createNumberSchema(INPUT_LIMITS.taxRatePct, validationText.taxRate),
  sharePct: createNumberSchema(INPUT_LIMITS.sharePct, validationText.share),
  splitPct: createIntegerSchema(INPUT_LIMITS.sharePct, validationText.split),
};
