import { StyleSheet, View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import {
  type AxisTick,
  type ChartScale,
  createValueAxis,
  getPointX,
  getValueY,
} from '../../reports/chartGeometry';
import { SPACING } from '../../styles/tokens';
import { ChartCanvas } from './ChartCanvas';
import { ChartCursor, type ChartCursorProps, POINT_MARKER_SIZE } from './ChartCursor';
import { ChartLabels, estimateLabelWidth } from './ChartLabels';
import { SeriesMarker } from './SeriesMarker';
import type { ChartAnnotation, ChartBand, ChartLine } from './types';

const DEFAULT_HEIGHT = 220;
const TOP_MARGIN = 20;
const X_AXIS_HEIGHT = 26;
const END_MARKER_MARGIN = 10;

type LineChartProps = {
  /** What a screen reader says in place of the picture. */
  summary: string;
  lines: ChartLine[];
  bands?: ChartBand[];
  annotations?: ChartAnnotation[];
  xTicks: AxisTick[];
  formatValue(value: number): string;
  /** Turns on hold and drag to read. */
  cursor?: Omit<ChartCursorProps, 'scale' | 'lines'>;
  height?: number;
  /** Space between the chart's edges and its labels. Pass 0 inside a padded card. */
  inset?: number;
  /** Series with more points are sampled evenly. */
  maxPointCount?: number;
};

/** Lines and bands over evenly spaced points, with labelled axes. */
export function LineChart(props: LineChartProps) {
  const { lines, bands = [], annotations = [], height = DEFAULT_HEIGHT, inset = SPACING.gutter } = props;
  const { width, onLayout } = useMeasuredWidth();

  const seriesList = [
    ...lines.map((line) => line.values),
    ...bands.flatMap((band) => [band.lowValues, band.highValues]),
  ];
  const { minValue, maxValue, tickValues } = createValueAxis(seriesList);
  const valueLabels = tickValues.map((value) => ({ value, label: props.formatValue(value) }));
  const scale: ChartScale = {
    minValue,
    maxValue,
    pointCount: Math.max(...seriesList.map((series) => series.length)),
    plot: {
      left: inset + Math.max(...valueLabels.map(({ label }) => estimateLabelWidth(label))) + SPACING.tiny,
      right: width - inset - END_MARKER_MARGIN,
      top: TOP_MARGIN,
      bottom: height - X_AXIS_HEIGHT,
    },
  };

  function renderEndMarker({ key, values, color, shape }: ChartLine) {
    const left = getPointX(scale, values.length - 1) - POINT_MARKER_SIZE / 2;
    const top = getValueY(scale, values[values.length - 1]) - POINT_MARKER_SIZE / 2;
    return (
      <View key={key} style={[styles.endMarker, { left, top }]}>
        <SeriesMarker color={color} shape={shape} size={POINT_MARKER_SIZE} isRinged />
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={props.summary} onLayout={onLayout} style={{ height }}>
      <ChartCanvas
        scale={scale}
        width={width}
        tickValues={tickValues}
        lines={lines}
        bands={bands}
        annotations={annotations}
        maxPointCount={props.maxPointCount}
      />
      <ChartLabels
        scale={scale}
        width={width}
        inset={inset}
        valueLabels={valueLabels}
        xTicks={props.xTicks}
        annotations={annotations}
      />
      {lines.filter((line) => line.stroke === 'solid').map(renderEndMarker)}
      {props.cursor && <ChartCursor scale={scale} lines={lines} {...props.cursor} />}
    </View>
  );
}

const styles = StyleSheet.create({ endMarker: { position: 'absolute' } });
