import { StyleSheet, View } from 'react-native';

import { type AxisTick, type ChartScale, getPointX, getValueY } from '../../reports/chartGeometry';
import { AppText } from '../common/AppText';

/** Axis labels have fixed room. The chart's spoken summary and the tables carry the same figures at any size. */
const MAX_FONT_SCALE = 1.15;
const LABEL_HEIGHT = 18;
const CHARACTER_WIDTH = 7.4;
const LABEL_GAP = 4;

export function estimateLabelWidth(label: string): number {
  return Math.ceil(label.length * CHARACTER_WIDTH) + LABEL_GAP;
}

/** Centres each label on its point, from `minLeft` to the chart's edge. One that would overlap is dropped; the last never is. */
function positionLabels(ticks: AxisTick[], scale: ChartScale, minLeft: number, chartWidth: number) {
  const positioned: { label: string; left: number; width: number }[] = [];
  for (const { index, label } of [...ticks].reverse()) {
    const width = estimateLabelWidth(label);
    const left = Math.max(
      minLeft,
      Math.min(chartWidth - width - LABEL_GAP, getPointX(scale, index) - width / 2),
    );
    const nextLeft = positioned.at(-1)?.left ?? Infinity;
    if (left + width <= nextLeft) positioned.push({ label, left, width });
  }
  return positioned;
}

type ChartLabelsProps = {
  scale: ChartScale;
  width: number;
  inset: number;
  valueLabels: { value: number; label: string }[];
  xTicks: AxisTick[];
  annotations: AxisTick[];
};

export function ChartLabels({ scale, width, inset, valueLabels, xTicks, annotations }: ChartLabelsProps) {
  const textProps = {
    variant: 'caption',
    color: 'textSecondary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  const renderRow = (ticks: AxisTick[], top: number, minLeft: number) =>
    positionLabels(ticks, scale, minLeft, width).map(({ label, left, width: labelWidth }) => (
      <View
        key={left}
        style={[
          styles.label,
          styles.centered,
          { top, left: left - LABEL_GAP, width: labelWidth + 2 * LABEL_GAP },
        ]}
      >
        <AppText {...textProps} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    ));

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      {valueLabels.map(({ value, label }) => (
        <AppText
          key={value}
          {...textProps}
          style={[styles.label, { left: inset, top: getValueY(scale, value) - LABEL_HEIGHT }]}
        >
          {label}
        </AppText>
      ))}
      {renderRow(xTicks, scale.plot.bottom + 8, 0)}
      {/* The top value label can be on this row, to the left of the plot. */}
      {renderRow(annotations, scale.plot.top - LABEL_HEIGHT, scale.plot.left)}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' }, centered: { alignItems: 'center' } });
