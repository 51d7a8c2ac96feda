import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { MONTHS_PER_YEAR } from '../../engine';
import { commonText } from '../../locales/en/common';
import { compareText } from '../../locales/en/compare';
import { createYearTicks, formatModelMonth } from '../../reports/timeAxis';
import type { Formatter } from '../../utils/formatter';
import { type ComparedSide, getNetWorthFrom } from './comparison';
import type { Pair, SideIndex } from './selection';
import { getSideStyle } from './sideStyles';

const SINGLE_LINE_HEIGHT = 160;

type NetWorthChartProps = {
  sides: Pair<ComparedSide>;
  /** The sides to draw. They must be in `formatter`'s currency, and have started by `startYearMonth`. */
  sideIndices: SideIndex[];
  startYearMonth: string;
  formatter: Formatter;
};

/** Net worth by calendar month. A line stops where its scenario ends. */
export function NetWorthChart({ sides, sideIndices, startYearMonth, formatter }: NetWorthChartProps) {
  const text = compareText.chart;
  const lines = sideIndices.map((sideIndex) => {
    const side = sides[sideIndex];
    return {
      ...getSideStyle(sideIndex, side.isStale),
      key: String(sideIndex),
      stroke: 'solid' as const,
      hasFill: sideIndex === sideIndices[0],
      values: getNetWorthFrom(side, startYearMonth),
      label: side.name,
      endMonthLabel: side.moneyBasis.endMonthLabel,
    };
  });
  const monthCount = Math.max(...lines.map(({ values }) => values.length - 1));
  const lineEnds = lines.map(({ label, values, endMonthLabel }) =>
    text.lineEnd(label, formatter.formatMoney(values[values.length - 1]), endMonthLabel),
  );

  const getReadout = (index: number) => ({
    title: formatModelMonth(startYearMonth, index),
    rows: lines.map(({ label, color, shape, values }) => ({
      label,
      marker: { color, shape },
      values: [index < values.length ? formatter.formatMoney(values[index]) : text.ended],
    })),
  });

  return (
    <>
      <LineChart
        summary={text.summary(lineEnds)}
        lines={lines}
        xTicks={createYearTicks(startYearMonth, Math.floor(monthCount / MONTHS_PER_YEAR), MONTHS_PER_YEAR)}
        formatValue={formatter.formatCompactMoney}
        cursor={{ pointsPerTick: MONTHS_PER_YEAR, getReadout }}
        height={lines.length === 1 ? SINGLE_LINE_HEIGHT : undefined}
      />
      <ChartLegend
        items={lines.map(({ label, color, shape }) => ({ label, color, shape }))}
        caption={
          sides[0].moneyBasis.isTodaysMoney ? `${text.caption}, ${commonText.inTodaysMoney}` : text.caption
        }
      />
    </>
  );
}
