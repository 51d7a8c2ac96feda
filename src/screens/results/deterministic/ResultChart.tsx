import { greatest } from 'd3-array';
import { useState } from 'react';

import { ChartLegend } from '../../../components/charts/ChartLegend';
import { LineChart } from '../../../components/charts/LineChart';
import type { ChartReadout } from '../../../components/charts/types';
import { PillSelector } from '../../../components/common/Selectors';
import { MONTHS_PER_YEAR } from '../../../engine';
import { commonText } from '../../../locales/en/common';
import { resultsText } from '../../../locales/en/results';
import { chartText } from '../../../locales/en/resultsReport';
import { getStrategyName } from '../../../locales/en/strategies';
import {
  CHART_MODES,
  type ChartMode,
  createRateChangeAnnotations,
  createResultSeries,
  getChartCaption,
} from '../../../reports/resultChartSeries';
import { createYearTicks, formatModelMonth } from '../../../reports/timeAxis';
import { getStrategyKind } from '../../../scenario/strategies';
import { getStrategyStyle } from '../../../styles/seriesStyles';
import type { RunReport } from '../useRunReport';

const text = resultsText.chart;

/** Hybrids share one colour, so the chart draws one of them at a time. */
export function ResultChart({ report }: { report: RunReport }) {
  const { results, inputs, moneyBasis, formatter, isStale } = report;
  const { startYearMonth, horizonYears } = inputs;
  const [selectedMode, setSelectedMode] = useState<ChartMode>('balances');
  const [selectedHybridPct, setSelectedHybridPct] = useState<number | null>(null);

  const modes = CHART_MODES.filter((mode) => mode !== 'difference' || results.length > 1);
  const mode = modes.includes(selectedMode) ? selectedMode : modes[0];
  const splitsPct = results.map((result) => result.debtSplitPct);
  const hybridsPct = splitsPct.filter((splitPct) => getStrategyKind(splitPct) === 'hybrid');
  const hybridPct = hybridsPct.find((splitPct) => splitPct === selectedHybridPct) ?? hybridsPct[0];
  const shownSplitsPct = splitsPct.filter(
    (splitPct) => splitPct === hybridPct || !hybridsPct.includes(splitPct),
  );

  const isShown = ({ debtSplitPct }: { debtSplitPct: number }) => shownSplitsPct.includes(debtSplitPct);
  // The first result is the baseline of a difference, even when it is a hybrid that is not shown.
  const neededResults = results
    .filter((result, index) => index === 0 || isShown(result))
    .map(({ debtSplitPct }) => ({ debtSplitPct, series: report.getSeries(debtSplitPct) }));
  const seriesList = createResultSeries(mode, neededResults, moneyBasis).filter(isShown);
  const lastMonth = horizonYears * MONTHS_PER_YEAR;
  const filledSeries = greatest(
    seriesList.filter(({ stroke }) => stroke === 'solid'),
    ({ values }) => Math.abs(values[lastMonth]),
  );
  const lines = seriesList.map((series) => ({
    ...series,
    ...getStrategyStyle(series.debtSplitPct, isStale),
    hasFill: series === filledSeries,
  }));
  const annotations = createRateChangeAnnotations(inputs, formatter);
  const formatAmount = mode === 'difference' ? formatter.formatSignedMoney : formatter.formatMoney;

  function getReadout(month: number): ChartReadout {
    return {
      title: formatModelMonth(startYearMonth, month),
      columnTitles: mode === 'balances' ? [chartText.portfolio, chartText.debt] : [chartText.modes[mode]],
      rows: shownSplitsPct.map((splitPct) => ({
        label: getStrategyName(splitPct),
        marker: getStrategyStyle(splitPct, isStale),
        values: seriesList
          .filter(({ debtSplitPct }) => debtSplitPct === splitPct)
          .map(({ values }) => formatAmount(values[month])),
      })),
    };
  }

  const endReadout = getReadout(lastMonth);
  const endValues = endReadout.rows.map(({ label, values }) =>
    [label, ...values.map((value, index) => `${endReadout.columnTitles?.[index]} ${value}`)].join(', '),
  );
  const caption = getChartCaption(mode, splitsPct[0], annotations.length > 0);

  return (
    <>
      <LineChart
        summary={text.summary(chartText.modes[mode], endReadout.title, endValues)}
        lines={lines}
        annotations={annotations}
        xTicks={createYearTicks(startYearMonth, horizonYears, MONTHS_PER_YEAR)}
        formatValue={
          mode === 'difference' ? formatter.formatSignedCompactMoney : formatter.formatCompactMoney
        }
        cursor={{ pointsPerTick: MONTHS_PER_YEAR, getReadout }}
      />
      <ChartLegend
        items={shownSplitsPct.map((splitPct) => ({
          label: getStrategyName(splitPct),
          ...getStrategyStyle(splitPct, isStale),
        }))}
        caption={`${caption}\n${commonText.chartHint}.`}
      />
      <PillSelector
        label={text.modeLabel}
        options={modes.map((value) => ({ value, label: chartText.modes[value] }))}
        value={mode}
        onChange={setSelectedMode}
      />
      {hybridsPct.length > 1 && (
        <PillSelector
          label={text.hybridLabel}
          options={hybridsPct.map((value) => ({ value, label: getStrategyName(value) }))}
          value={hybridPct}
          onChange={setSelectedHybridPct}
        />
      )}
    </>
  );
}
