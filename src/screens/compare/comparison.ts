import { sum } from 'd3-array';

import { calculateProjection, getMonthIndex, getYearMonth, MONTHS_PER_YEAR } from '../../engine';
import { createMoneyBasis, type MoneyBasis } from '../../reports/moneyBasis';
import { isRunStale } from '../../scenario/runs';
import { selectUnlockedResults } from '../../scenario/strategies';
import type { DeterministicRun, ScenarioDetail, StrategyResult } from '../../scenario/types';
import { mapPair, type Pair } from './selection';

export type RunDetail = ScenarioDetail & { run: DeterministicRun };

/** One scenario's figures. A stale side keeps the dates and currency of its run. */
export type ComparedSide = {
  name: string;
  isStale: boolean;
  run: DeterministicRun;
  result: StrategyResult;
  moneyBasis: MoneyBasis;
  endYearMonth: string;
};

export type Comparison = ReturnType<typeof createComparison>;

type ComparisonOptions = { preferredSplitPct: number | null; maxHybridCount: number; isTodaysMoney: boolean };

/** The opening offset, repayments, surpluses and lump sums up to the end of `yearMonth`. */
export function calculateMoneyIn({ run: { inputs }, result }: ComparedSide, yearMonth: string): number {
  const lastMonth = getMonthIndex(inputs.startYearMonth, yearMonth);
  const paidIn =
    lastMonth === inputs.horizonYears * MONTHS_PER_YEAR
      ? result.totalMoneyIn
      : sum(calculateProjection(inputs, result.debtSplitPct).series.moneyIn.slice(0, lastMonth + 1));
  return inputs.loan.offsetBalance + paidIn;
}

/** Monthly net worth in the side's money basis. Index 0 is the state as `startYearMonth` opens. */
export function getNetWorthFrom({ run, result, moneyBasis }: ComparedSide, startYearMonth: string): number[] {
  const openingIndex = getMonthIndex(run.inputs.startYearMonth, startYearMonth) - 1;
  return moneyBasis.convertSeries(result.series.netWorth).slice(openingIndex);
}

/** The months that both sides cover; null when one ends before the other starts. */
function findSharedPeriod(sides: Pair<ComparedSide>) {
  const [, startYearMonth] = sides.map(({ run }) => run.inputs.startYearMonth).sort();
  const [endYearMonth] = sides.map((side) => side.endYearMonth).sort();
  return startYearMonth <= endYearMonth ? { startYearMonth, endYearMonth } : null;
}

/** First side minus second, at the end of the shared period. Requires one currency. */
function calculateDifference(
  sides: Pair<ComparedSide>,
  period: { startYearMonth: string; endYearMonth: string },
) {
  const netWorths = sides.map((side) => getNetWorthFrom(side, period.endYearMonth)[1]);
  const moneyIns = sides.map((side) => calculateMoneyIn(side, period.endYearMonth));
  return { ...period, netWorth: netWorths[0] - netWorths[1], moneyIn: moneyIns[0] - moneyIns[1] };
}

export function createComparison(details: Pair<RunDetail>, options: ComparisonOptions) {
  const [first, second] = mapPair(details, ({ run }) => run);
  const results = mapPair(details, ({ run }) =>
    selectUnlockedResults(run.strategies, run.content.strategies, options.maxHybridCount),
  );
  const [firstSplitsPct, secondSplitsPct] = results.map((list) => list.map((result) => result.debtSplitPct));
  const sharedSplitsPct = firstSplitsPct.filter((splitPct) => secondSplitsPct.includes(splitPct));
  const splitPct = sharedSplitsPct.find((pct) => pct === options.preferredSplitPct) ?? sharedSplitsPct[0];

  // Each run deflates to its own start month at its own rate, so the two agree only when both are equal.
  const canUseTodaysMoney =
    first.inputs.startYearMonth === second.inputs.startYearMonth &&
    first.inputs.inflationPct === second.inputs.inflationPct;

  const sides = mapPair(details, (detail, sideIndex): ComparedSide => {
    const { run, content } = detail;
    return {
      name: content.name,
      isStale: isRunStale(detail, run),
      run,
      result: results[sideIndex].find((result) => result.debtSplitPct === splitPct) ?? results[sideIndex][0],
      moneyBasis: createMoneyBasis(run.inputs, options.isTodaysMoney && canUseTodaysMoney),
      endYearMonth: getYearMonth(run.inputs.startYearMonth, run.inputs.horizonYears * MONTHS_PER_YEAR),
    };
  });

  const isSameCurrency = first.content.currency === second.content.currency;
  const sharedPeriod = findSharedPeriod(sides);
  return {
    sides,
    sharedSplitsPct,
    hasUnsharedSplits: results.some((list) => list.length > sharedSplitsPct.length),
    canUseTodaysMoney,
    isSameCurrency,
    /** null when the currencies differ or the periods do not overlap: the sides then share no axis. */
    difference: isSameCurrency && sharedPeriod ? calculateDifference(sides, sharedPeriod) : null,
  };
}
