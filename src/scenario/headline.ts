import type { Headline, RunSummary, StrategyResult } from './types';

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

/** The headline, and the headline's amount sampled evenly from the start to the horizon. */
export function summarizeResults(results: StrategyResult[], currency: string): RunSummary {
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
  return { headline, currency, points };
}
