import { extent, range, ticks } from 'd3-array';
import { area, line } from 'd3-shape';

type PlotArea = { left: number; top: number; right: number; bottom: number };

/** Maps `pointCount` evenly spaced points, with values from `minValue` to `maxValue`, onto `plot`. */
export type ChartScale = { plot: PlotArea; pointCount: number; minValue: number; maxValue: number };

export type ValueAxis = { minValue: number; maxValue: number; tickValues: number[] };
export type AxisTick = { index: number; label: string };

const TARGET_TICK_COUNT = 4;
/** Amounts are labelled in whole units, so a flatter axis would repeat a label. */
const MIN_VALUE_SPAN = 4;
/** More points than this are closer than three points of screen width, and only cost time. */
const DEFAULT_MAX_POINT_COUNT = 100;

/** An axis that covers every series and zero, with round ticks. */
export function createValueAxis(seriesList: number[][]): ValueAxis {
  const [lowest = 0, highest = 0] = extent(
    [0, ...seriesList.flatMap((series) => extent(series))],
    (value) => value,
  );
  const maxValue = Math.max(highest, lowest + MIN_VALUE_SPAN);
  return { minValue: lowest, maxValue, tickValues: ticks(lowest, maxValue, TARGET_TICK_COUNT) };
}

export function getPointX({ plot, pointCount }: ChartScale, index: number): number {
  'worklet';
  return plot.left + (index / Math.max(1, pointCount - 1)) * (plot.right - plot.left);
}

export function getValueY({ plot, minValue, maxValue }: ChartScale, value: number): number {
  'worklet';
  return plot.bottom - ((value - minValue) / (maxValue - minValue)) * (plot.bottom - plot.top);
}

export function getNearestIndex({ plot, pointCount }: ChartScale, x: number): number {
  'worklet';
  const fraction = (x - plot.left) / (plot.right - plot.left);
  return Math.round(Math.min(1, Math.max(0, fraction)) * (pointCount - 1));
}

function sampleIndices(pointCount: number, maxPointCount: number): number[] {
  return [...range(0, pointCount - 1, Math.ceil((pointCount - 1) / maxPointCount) || 1), pointCount - 1];
}

/** An SVG path of straight segments between data points, so it never overshoots. */
export function createLinePath(
  scale: ChartScale,
  values: number[],
  maxPointCount = DEFAULT_MAX_POINT_COUNT,
): string {
  const createPath = line<number>(
    (index) => getPointX(scale, index),
    (index) => getValueY(scale, values[index]),
  ).digits(1);
  return createPath(sampleIndices(values.length, maxPointCount)) ?? '';
}

/** An SVG path of the area between two series, or between `values` and zero. */
export function createAreaPath(
  scale: ChartScale,
  values: number[],
  baseValues?: number[],
  maxPointCount = DEFAULT_MAX_POINT_COUNT,
): string {
  const createPath = area<number>(
    (index) => getPointX(scale, index),
    (index) => getValueY(scale, baseValues?.[index] ?? 0),
    (index) => getValueY(scale, values[index]),
  ).digits(1);
  return createPath(sampleIndices(values.length, maxPointCount)) ?? '';
}
