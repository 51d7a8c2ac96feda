import { calculateRepaymentSchedule, getMonthIndex, type ScenarioInputs } from '../engine';
import { chartText as text } from '../locales/en/resultsReport';
import { getStrategyName } from '../locales/en/strategies';
import type { StrategyResult } from '../scenario/types';
import type { Formatter } from '../utils/formatter';
import type { AxisTick } from './chartGeometry';
import type { MoneyBasis } from './moneyBasis';

export const CHART_MODES = ['balances', 'netWorth', 'difference'] as const;
export type ChartMode = (typeof CHART_MODES)[number];

/** Monthly values; index 0 is the opening state. Add `getStrategyStyle(debtSplitPct)` to draw one. */
export type ResultSeries = {
  key: string;
  debtSplitPct: number;
  values: number[];
  stroke: 'solid' | 'dashed';
};

/**
 * The lines of `results`, in their order. 'balances' has a solid portfolio and a dashed debt for each.
 * 'difference' is net worth minus that of the first result.
 */
export function createResultSeries(
  mode: ChartMode,
  results: Pick<StrategyResult, 'debtSplitPct' | 'series'>[],
  moneyBasis: MoneyBasis,
): ResultSeries[] {
  const baseline = results[0].series.netWorth;
  return results.flatMap(({ debtSplitPct, series }) => {
    const createSeries = (stroke: ResultSeries['stroke'], values: number[]) => ({
      key: `${debtSplitPct}-${stroke}`,
      debtSplitPct,
      values: moneyBasis.convertSeries(values),
      stroke,
    });
    if (mode === 'balances')
      return [createSeries('solid', series.portfolio), createSeries('dashed', series.debt)];
    if (mode === 'netWorth') return [createSeries('solid', series.netWorth)];
    const differences = series.netWorth.map((netWorth, month) => netWorth - baseline[month]);
    return [createSeries('solid', differences)];
  });
}

/** A mark, labelled with the new rate, at the start of each month in which the loan rate changes. */
export function createRateChangeAnnotations(inputs: ScenarioInputs, formatter: Formatter): AxisTick[] {
  return calculateRepaymentSchedule(inputs.loan, inputs.startYearMonth)
    .slice(1)
    .map(({ effectiveYearMonth, annualRatePct }) => ({
      index: getMonthIndex(inputs.startYearMonth, effectiveYearMonth) - 1,
      label: formatter.formatPercent(annualRatePct),
    }));
}

/** The line under a chart's legend. `baselineSplitPct` is the split of the first result. */
export function getChartCaption(mode: ChartMode, baselineSplitPct: number, hasRateChanges: boolean): string {
  const captions = {
    balances: text.balancesCaption,
    netWorth: text.netWorthCaption,
    difference: text.differenceCaption(getStrategyName(baselineSplitPct)),
  };
  return hasRateChanges ? `${captions[mode]} ${text.rateChangeCaption}` : captions[mode];
}
