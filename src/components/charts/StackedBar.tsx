import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { estimateLabelWidth } from './ChartLabels';

const HEIGHT = 34;
const CORNER_RADIUS = 8;
const SEGMENT_GAP = 2;
const MIN_SEGMENT_WIDTH = 3;
const OUTLINE_WIDTH = 2;
const LABEL_PADDING = 6;
const MAX_FONT_SCALE = 1.15;

/** A negative `value` is drawn as an outline. A `value` of 0 is not drawn. */
export type BarSegment = { value: number; label: string; color: ColorName; labelColor: ColorName };

type StackedBarProps = {
  segments: BarSegment[];
  /** The sum of magnitudes that fills `width`. Bars that are compared share it. */
  maxTotal: number;
  width: number;
};

function positionSegments({ segments, maxTotal, width }: StackedBarProps) {
  const scaledWidth = width - (segments.length - 1) * SEGMENT_GAP - segments.length * MIN_SEGMENT_WIDTH;
  let nextLeft = 0;
  return segments
    .filter(({ value }) => value !== 0)
    .map((segment) => {
      const left = nextLeft;
      const segmentWidth = MIN_SEGMENT_WIDTH + (Math.abs(segment.value) / maxTotal) * scaledWidth;
      nextLeft += segmentWidth + SEGMENT_GAP;
      const hasLabel = estimateLabelWidth(segment.label) + LABEL_PADDING <= segmentWidth;
      return { ...segment, left, width: segmentWidth, hasLabel };
    });
}

/** False when a segment is too narrow for its label, so that the caller must show the values elsewhere. */
export function canLabelEverySegment(props: StackedBarProps): boolean {
  return positionSegments(props).filter(({ hasLabel }) => hasLabel).length === props.segments.length;
}

/** One horizontal bar. It is decorative: the caller labels it for a screen reader. */
export function StackedBar(props: StackedBarProps) {
  const { colors } = useTheme();
  const segments = positionSegments(props);
  return (
    <View style={styles.bar} aria-hidden>
      <Canvas style={StyleSheet.absoluteFill}>
        {segments.map(({ value, left, width, color }, index) => {
          const inset = value < 0 ? OUTLINE_WIDTH / 2 : 0;
          return (
            <RoundedRect
              key={index}
              x={left + inset}
              y={inset}
              width={width - 2 * inset}
              height={HEIGHT - 2 * inset}
              r={Math.min(CORNER_RADIUS, width / 2)}
              color={colors[color]}
              style={value < 0 ? 'stroke' : 'fill'}
              strokeWidth={OUTLINE_WIDTH}
            />
          );
        })}
      </Canvas>
      {segments
        .filter(({ hasLabel }) => hasLabel)
        .map(({ left, width, label, labelColor }) => (
          <View key={left} style={[styles.label, { left, width }]}>
            <AppText variant="captionStrong" color={labelColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, pointerEvents: 'none' },
  label: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
});
