import { getAbsoluteMonth, getMonthIndex, MONTHS_PER_YEAR } from './calendar';
import { calculateMonthlyRate, calculateRepaymentSchedule } from './repayment';
import { allocateSeries, createZeroSeries } from './series';
import type { LumpSumTarget, ScenarioInputs } from './types';

/** The monthly series that every strategy shares. Index 0 is unused and holds 0. */
export type Budget = {
  monthCount: number;
  monthlyLoanRate: Float64Array;
  /** After the term, the last repayment stays in the budget. */
  scheduledRepayment: Float64Array;
  surplus: Float64Array;
  lumpSums: Record<LumpSumTarget, Float64Array>;
  moneyIn: number[];
};

export function createBudget(inputs: ScenarioInputs): Budget {
  const { startYearMonth, horizonYears, loan, cashFlow } = inputs;
  const monthCount = horizonYears * MONTHS_PER_YEAR;

  const monthlyLoanRate = createZeroSeries(monthCount);
  const scheduledRepayment = createZeroSeries(monthCount);
  const schedule = calculateRepaymentSchedule(loan, startYearMonth);
  const firstMonths = schedule.map((entry) => getMonthIndex(startYearMonth, entry.effectiveYearMonth));
  schedule.forEach(({ annualRatePct, monthlyRepayment }, entryIndex) => {
    const firstMonth = firstMonths[entryIndex];
    const nextEntryMonth = firstMonths[entryIndex + 1] ?? monthCount + 1;
    monthlyLoanRate.fill(calculateMonthlyRate(annualRatePct, loan.compounding), firstMonth, nextEntryMonth);
    scheduledRepayment.fill(monthlyRepayment, firstMonth, nextEntryMonth);
  });

  const surplus = createZeroSeries(monthCount);
  for (let yearIndex = 0; yearIndex < horizonYears; yearIndex++) {
    const firstMonth = yearIndex * MONTHS_PER_YEAR + 1;
    const amount = cashFlow.monthlySurplus * (1 + cashFlow.surplusGrowthPct / 100) ** yearIndex;
    surplus.fill(amount, firstMonth, firstMonth + MONTHS_PER_YEAR);
  }

  const moneyIn = allocateSeries(monthCount);
  for (let month = 1; month <= monthCount; month++)
    moneyIn[month] = scheduledRepayment[month] + surplus[month];

  const lumpSums = {
    debt: createZeroSeries(monthCount),
    invest: createZeroSeries(monthCount),
    offset: createZeroSeries(monthCount),
    strategy: createZeroSeries(monthCount),
  };
  const monthBeforeStart = getAbsoluteMonth(startYearMonth) - 1;
  inputs.lumpSums.forEach(({ date, amount, target }) => {
    const month = getAbsoluteMonth(date) - monthBeforeStart;
    if (month >= 1 && month <= monthCount) {
      lumpSums[target][month] += amount;
      moneyIn[month] += amount;
    }
  });

  return { monthCount, monthlyLoanRate, scheduledRepayment, surplus, lumpSums, moneyIn };
}
