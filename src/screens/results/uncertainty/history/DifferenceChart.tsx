import { bisectCenter, ticks } from 'd3-array';
import { useMemo } from 'react';

import { LineChart } from '../../../../components/charts/LineChart';
import { MONTHS_PER_YEAR } from '../../../../engine';
import { historyText } from '../../../../locales/en/history';
import type { MoneyBasis } from '../../../../reports/moneyBasis';
import { formatYearMonth } from '../../../../utils/dates';
import type { Formatter } from '../../../../utils/formatter';
import { sampleExtremeIndices } from './sampleExtremes';
import { getWindowYearMonth, type HistoryReplay } from './useHistoryReplay';

/** The chart shows the lowest and highest start date of each twelve months. */
const POINTS_PER_YEAR = 2;
const POINTS_PER_HAPTIC_TICK = 5 * POINTS_PER_YEAR;
const TARGET_TICK_COUNT = 6;

type DifferenceChartProps = {
  replay: HistoryReplay;
  basis: MoneyBasis;
  formatter: Formatter;
  selection?: { windowIndex: number; onChange(windowIndex: number): void };
  inset?: number;
};

function createStartYearTicks(replay: HistoryReplay) {
  const [firstYear, lastYear] = [0, replay.windowCount - 1].map((windowIndex) =>
    Number(getWindowYearMonth(replay, windowIndex).slice(0, 4)),
  );
  return ticks(firstYear, lastYear, TARGET_TICK_COUNT).map((year) => ({
    index: (year - firstYear) * POINTS_PER_YEAR,
    label: String(year),
  }));
}

/** Invest first minus pay debt first at the horizon, by start date. */
export function DifferenceChart({ replay, basis, formatter, selection, inset }: DifferenceChartProps) {
  const { formatSignedMoney, formatSignedCompactMoney } = formatter;
  const { windowIndices, values } = useMemo(() => {
    const indices = sampleExtremeIndices(replay.differences, MONTHS_PER_YEAR);
    const differences = indices.map((windowIndex) => replay.differences[windowIndex]);
    return { windowIndices: indices, values: differences.map(basis.convertEndBalance) };
  }, [replay, basis]);

  const getReadout = (index: number) => ({
    title: formatYearMonth(getWindowYearMonth(replay, windowIndices[index])),
    rows: [{ label: historyText.chart.difference, values: [formatSignedMoney(values[index])] }],
  });

  return (
    <LineChart
      summary={historyText.chart.summary(
        formatSignedMoney(Math.min(...values)),
        formatSignedMoney(Math.max(...values)),
      )}
      lines={[
        { key: 'difference', values, color: 'investFirst', shape: 'circle', stroke: 'thin', hasFill: true },
      ]}
      maxPointCount={values.length}
      annotations={selection && [{ index: bisectCenter(windowIndices, selection.windowIndex), label: '' }]}
      xTicks={createStartYearTicks(replay)}
      formatValue={formatSignedCompactMoney}
      cursor={{
        pointsPerTick: POINTS_PER_HAPTIC_TICK,
        getReadout,
        onSelectIndex: selection && ((index) => selection.onChange(windowIndices[index])),
      }}
      inset={inset}
    />
  );
}
