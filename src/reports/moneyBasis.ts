import { convertToTodaysMoney, getYearMonth, MONTHS_PER_YEAR, type ScenarioInputs } from '../engine';
import { commonText } from '../locales/en/common';
import { formatYearMonth } from '../utils/dates';

export type MoneyBasis = ReturnType<typeof createMoneyBasis>;

/** Converts balances to today's money when `isTodaysMoney`, and otherwise leaves them as they are. */
export function createMoneyBasis(inputs: ScenarioInputs, isTodaysMoney: boolean) {
  const horizonMonths = inputs.horizonYears * MONTHS_PER_YEAR;
  const endYearMonth = getYearMonth(inputs.startYearMonth, horizonMonths);
  // Cached by month, because a slider step converts thousands of points and a power is slow in Hermes.
  const factorsByMonth = new Array<number>(horizonMonths + 1);
  function convertBalance(amount: number, monthIndex: number): number {
    if (!isTodaysMoney) return amount;
    factorsByMonth[monthIndex] ??= convertToTodaysMoney(1, inputs.inflationPct, monthIndex);
    return amount * factorsByMonth[monthIndex];
  }

  return {
    isTodaysMoney,
    /** 'Dec 2051' */
    endMonthLabel: formatYearMonth(endYearMonth),
    /** 'in 2051 money' or 'in today’s money', for a balance at the horizon. */
    label: isTodaysMoney ? commonText.inTodaysMoney : commonText.inMoneyOfYear(endYearMonth.slice(0, 4)),
    convertBalance,
    convertEndBalance: (amount: number) => convertBalance(amount, horizonMonths),
    /** `monthsPerPoint` is 1 for a monthly series and 12 for a yearly one. */
    convertSeries: (series: number[], monthsPerPoint = 1) =>
      isTodaysMoney ? series.map((amount, index) => convertBalance(amount, index * monthsPerPoint)) : series,
  };
}
