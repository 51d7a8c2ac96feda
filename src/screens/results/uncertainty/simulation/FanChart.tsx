import type { ReactNode } from 'react';

import { LineChart } from '../../../../components/charts/LineChart';
import type { ChartLine } from '../../../../components/charts/types';
import { type MonteCarloStrategy, MONTHS_PER_YEAR, type ScenarioInputs } from '../../../../engine';
import { getStrategyName } from '../../../../locales/en/strategies';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import type { MoneyBasis } from '../../../../reports/moneyBasis';
import { createYearTicks, formatModelMonth } from '../../../../reports/timeAxis';
import { getStrategyStyle } from '../../../../styles/seriesStyles';
import type { Formatter } from '../../../../utils/formatter';
import { ChartCaption } from '../ChartCaption';

type FanChartProps = {
  inputs: ScenarioInputs;
  /** Drawn as a band around its median. */
  strategy: MonteCarloStrategy;
  /** Its 10th and 90th percentiles are dashed, for comparison. */
  reference?: MonteCarloStrategy;
  basis: MoneyBasis;
  formatter: Formatter;
  isStale?: boolean;
  inset?: number;
  /** Shown between the chart and its caption. */
  children?: ReactNode;
};

export function FanChart(props: FanChartProps) {
  const { inputs, basis, isStale } = props;
  const { formatCompactMoney } = props.formatter;
  const text = uncertaintyText.fan;

  function createFan({ debtSplitPct, p10, p50, p90 }: MonteCarloStrategy) {
    const [low, middle, high] = [p10, p50, p90].map((series) => basis.convertSeries(series, MONTHS_PER_YEAR));
    return {
      name: getStrategyName(debtSplitPct),
      style: getStrategyStyle(debtSplitPct, isStale),
      low,
      middle,
      high,
      formatYear: (yearIndex: number) =>
        [low, middle, high].map((series) => formatCompactMoney(series[yearIndex])),
    };
  }

  const fan = createFan(props.strategy);
  const reference = props.reference && createFan(props.reference);
  const referenceLines: ChartLine[] = reference
    ? [
        { ...reference.style, key: 'referenceLow', values: reference.low, stroke: 'dashed' },
        { ...reference.style, key: 'referenceHigh', values: reference.high, stroke: 'dashed' },
      ]
    : [];

  const getReadout = (yearIndex: number) => ({
    title: formatModelMonth(inputs.startYearMonth, yearIndex * MONTHS_PER_YEAR),
    columnTitles: text.columnTitles,
    rows: (reference ? [fan, reference] : [fan]).map(({ name, style, formatYear }) => ({
      label: name,
      marker: style,
      values: formatYear(yearIndex),
    })),
  });

  return (
    <>
      <LineChart
        summary={text.summary(fan.name, basis.endMonthLabel, fan.formatYear(inputs.horizonYears))}
        bands={[{ key: 'range', color: fan.style.color, lowValues: fan.low, highValues: fan.high }]}
        lines={[...referenceLines, { ...fan.style, key: 'middle', values: fan.middle, stroke: 'solid' }]}
        xTicks={createYearTicks(inputs.startYearMonth, inputs.horizonYears, 1)}
        formatValue={formatCompactMoney}
        cursor={{ pointsPerTick: 1, getReadout }}
        inset={props.inset}
      />
      {props.children}
      <ChartCaption>{text.caption(fan.name, reference?.name)}</ChartCaption>
    </>
  );
}
