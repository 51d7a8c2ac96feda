import { getPlanAllowances } from '../config/plans';
import { calculateEndNetWorth, type ScenarioInputs } from '../engine';
import { selectOuterEntries, selectUnlockedResults } from './strategies';
import type { DeterministicRun, Headline, HeadlineSummary, RunSummary, StrategyResult } from './types';

const SUMMARY_POINT_COUNT = 24;

/** Amounts are displayed in whole units, so a difference that rounds to zero is a tie. */
export function isDisplayedTie(difference: number): boolean {
  return Math.abs(difference) < 0.5;
}

/**
 * Compares the first and last of `results`, which are in descending split order: pay debt first against
 * invest first whenever both are on.
 */
export function getHeadline(results: { debtSplitPct: number; endNetWorth: number }[]): Headline {
  const first = results[0];
  const last = results[results.length - 1];
  if (first === last) return { kind: 'single', amount: first.endNetWorth, debtSplitPct: first.debtSplitPct };

  const difference = last.endNetWorth - first.endNetWorth;
  if (isDisplayedTie(difference)) return { kind: 'tie' };

  const [higher, lower] = difference > 0 ? [last, first] : [first, last];
  return {
    kind: 'difference',
    amount: Math.abs(difference),
    higherSplitPct: higher.debtSplitPct,
    lowerSplitPct: lower.debtSplitPct,
  };
}

/** The end net worth of the two splits that a headline compares, without their series. */
export function calculateOuterResults(inputs: ScenarioInputs, splitsPct: number[]) {
  return selectOuterEntries(splitsPct).map((debtSplitPct) => ({
    debtSplitPct,
    endNetWorth: calculateEndNetWorth(inputs, debtSplitPct),
  }));
}

/** The headline, and the headline's amount sampled evenly from the start to the horizon. */
function summarizeResults(results: StrategyResult[]): HeadlineSummary {
  const headline = getHeadline(results);
  const firstSeries = results[0].series.netWorth;
  const lastSeries = results[results.length - 1].series.netWorth;
  const lastMonth = firstSeries.length - 1;
  const direction = Math.sign(lastSeries[lastMonth] - firstSeries[lastMonth]);

  const getAmount = (month: number) =>
    headline.kind === 'single' ? firstSeries[month] : direction * (lastSeries[month] - firstSeries[month]);

  const points = Array.from({ length: SUMMARY_POINT_COUNT }, (_, index) => {
    const month = (index * lastMonth) / (SUMMARY_POINT_COUNT - 1);
    const fraction = month % 1;
    return Math.round(getAmount(Math.floor(month)) * (1 - fraction) + getAmount(Math.ceil(month)) * fraction);
  });
  return { headline, points };
}

/** The list's summary for either plan, because the plan can change after the run is stored. */
export function summarizeRun({ strategies: results, content }: DeterministicRun): RunSummary {
  const freeResults = selectUnlockedResults(
    results,
    content.strategies,
    getPlanAllowances('free').maxHybridCount,
  );
  const usesLockedHybrid = selectOuterEntries(results).some((result) => !freeResults.includes(result));
  const summary = { ...summarizeResults(results), currency: content.currency };
  return usesLockedHybrid ? { ...summary, freePlan: summarizeResults(freeResults) } : summary;
}
