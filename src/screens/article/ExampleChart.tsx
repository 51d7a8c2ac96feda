import { range } from 'd3-array';

import { LineChart } from '../../components/charts/LineChart';
import type { ChartLine } from '../../components/charts/types';
import { EXAMPLE_HORIZON_YEARS } from '../../content/examples';
import type { ExampleResult, WorkedExample } from '../../content/types';
import { MONTHS_PER_YEAR } from '../../engine';
import { commonText } from '../../locales/en/common';
import { learnText } from '../../locales/en/learn';
import { formatDuration } from '../../utils/dates';
import type { Formatter } from '../../utils/formatter';

export const EXAMPLE_CHART_HEIGHT = 190;
const TICK_INTERVAL_YEARS = 5;

const text = learnText.example;

type ExampleChartProps = { example: WorkedExample; result: ExampleResult; formatter: Formatter };

export function ExampleChart({ example, result, formatter }: ExampleChartProps) {
  const { formatMoney, formatCompactMoney } = formatter;
  const lines = Object.entries(example.lines).map(
    ([key, { label, color, shape, isDashed }]): ChartLine & { label: string } => ({
      key,
      label,
      color,
      shape,
      values: result.lines[key],
      stroke: isDashed ? 'dashed' : 'solid',
    }),
  );
  const lastIndex = lines[0].values.length - 1;
  const pointsPerYear = lastIndex / EXAMPLE_HORIZON_YEARS;

  const lineSummaries = lines.map(({ label, values }) => {
    const [start, middle, end] = [0, Math.round(lastIndex / 2), lastIndex].map((index) =>
      formatMoney(values[index]),
    );
    return text.lineSummary(label, start, middle, end);
  });
  const xTicks = range(0, EXAMPLE_HORIZON_YEARS + 1, TICK_INTERVAL_YEARS).map((year) => ({
    index: year * pointsPerYear,
    label: String(year),
  }));
  const getReadout = (index: number) => ({
    title: index === 0 ? commonText.chartStart : formatDuration((index * MONTHS_PER_YEAR) / pointsPerYear),
    rows: lines.map(({ label, color, shape, values }) => ({
      label,
      marker: { color, shape },
      values: [formatMoney(values[index])],
    })),
  });

  return (
    <LineChart
      summary={text.chartSummary(example.chartCaption, EXAMPLE_HORIZON_YEARS, lineSummaries)}
      lines={lines}
      bands={result.band && [{ key: 'band', color: lines[0].color, ...result.band }]}
      xTicks={xTicks}
      formatValue={formatCompactMoney}
      cursor={{ pointsPerTick: pointsPerYear, getReadout }}
      height={EXAMPLE_CHART_HEIGHT}
      inset={0}
    />
  );
}
