import { INPUT_LIMITS, type NumberRange } from '../../config/inputLimits';

const describePercentRange = (noun: string, { min, max }: NumberRange) =>
  `Enter ${noun} from ${min}% to ${max}%`.replace('-', '−');
const describeAmountRange = (max: number) => `Enter an amount from 0 to ${max / 1_000_000} million`;

export const validationText = {
  name: `Enter a name of up to ${INPUT_LIMITS.nameLength.max} characters`,
  currency: 'Choose a three-letter currency code',
  month: `Choose a month from ${INPUT_LIMITS.startYear.min} to ${INPUT_LIMITS.startYear.max}`,
  calendarMonth: 'Choose a month',
  date: 'Choose a real date',
  amount: describeAmountRange(INPUT_LIMITS.amount.max),
  monthlySurplus: describeAmountRange(INPUT_LIMITS.monthlySurplus.max),
  loanRate: describePercentRange('a rate', INPUT_LIMITS.loanRatePct),
  term: `Enter a time from 1 month to ${INPUT_LIMITS.termMonths.max / 12} years`,
  surplusGrowth: describePercentRange('growth', INPUT_LIMITS.surplusGrowthPct),
  expectedReturn: describePercentRange('a return', INPUT_LIMITS.returnPct),
  volatility: describePercentRange('a volatility', INPUT_LIMITS.volatilityPct),
  incomeYield: describePercentRange('a yield', INPUT_LIMITS.yieldPct),
  fees: describePercentRange('fees', INPUT_LIMITS.feePct),
  taxRate: describePercentRange('a rate', INPUT_LIMITS.taxRatePct),
  share: describePercentRange('a share', INPUT_LIMITS.sharePct),
  split: describePercentRange('a whole-number split', INPUT_LIMITS.sharePct),
  capPercent: describePercentRange('a limit', INPUT_LIMITS.sharePct),
  inflation: describePercentRange('inflation', INPUT_LIMITS.inflationPct),
  horizon: `Enter whole years from ${INPUT_LIMITS.horizonYears.min} to ${INPUT_LIMITS.horizonYears.max}`,
  unreadable: 'That can’t be read as a number',
  wholeMonths: 'Enter whole years and months',
  noStrategy: 'Switch on at least one strategy',
  duplicateRateChange: 'There is already a rate change in this month',
  yieldAboveReturn: (points: number) => `Enter a yield no more than ${points} points above the return`,
  outsideHorizon: (firstMonth: string, lastMonth: string) =>
    `Choose a date from ${firstMonth} to ${lastMonth}`,
  beforeStart: (firstMonth: string) => `Choose ${firstMonth} or later`,
  tooMany: (maxCount: number) => `Keep to ${maxCount} or fewer`,
};
