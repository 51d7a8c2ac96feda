import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type ChartScale, getNearestIndex, getPointX, getValueY } from '../../reports/chartGeometry';
import { useTheme } from '../../styles/theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { ReadoutCard } from './ReadoutCard';
import { SeriesMarker } from './SeriesMarker';
import type { ChartLine, ChartReadout } from './types';

/** A drag that starts sooner than this belongs to the scroll view. */
const HOLD_DURATION_MS = 160;
export const POINT_MARKER_SIZE = 14;

export type ChartCursorProps = {
  scale: ChartScale;
  lines: ChartLine[];
  /** The number of points between haptic ticks. */
  pointsPerTick: number;
  getReadout(index: number): ChartReadout;
  /** Called with the point that the user tapped, or on which a drag ended. */
  onSelectIndex?(index: number): void;
};

/** The cursor and its markers move on the UI thread. A drag re-renders only this component, for the text. */
export function ChartCursor({ scale, lines, pointsPerTick, getReadout, onSelectIndex }: ChartCursorProps) {
  const { colors } = useTheme();
  const cursorIndex = useSharedValue<number | null>(null);
  const [readoutIndex, setReadoutIndex] = useState<number | null>(null);

  function moveCursor({ x }: { x: number }) {
    'worklet';
    const index = getNearestIndex(scale, x);
    const previousIndex = cursorIndex.get();
    if (index === previousIndex) return;
    cursorIndex.set(index);
    scheduleOnRN(setReadoutIndex, index);
    if (
      previousIndex === null ||
      Math.ceil(index / pointsPerTick) !== Math.ceil(previousIndex / pointsPerTick)
    ) {
      scheduleOnRN(playSelectionHaptic);
    }
  }

  function selectPoint({ x }: { x: number }, didSucceed: boolean) {
    'worklet';
    if (didSucceed && onSelectIndex) scheduleOnRN(onSelectIndex, getNearestIndex(scale, x));
  }

  const drag = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(moveCursor)
    .onUpdate(moveCursor)
    .onEnd(selectPoint)
    .onFinalize(() => {
      cursorIndex.set(null);
      scheduleOnRN(setReadoutIndex, null);
    })
    .withTestId('chartDrag');
  const tap = Gesture.Tap()
    .enabled(onSelectIndex !== undefined)
    .maxDistance(8)
    .onEnd(selectPoint);

  const ruleStyle = useAnimatedStyle(() => ({
    opacity: cursorIndex.get() === null ? 0 : 1,
    transform: [{ translateX: getPointX(scale, cursorIndex.get() ?? 0) }],
  }));
  const { top, bottom } = scale.plot;

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <Animated.View
          style={[
            styles.rule,
            { top, height: bottom - top, backgroundColor: colors.textSecondary },
            ruleStyle,
          ]}
        />
        {/* Each marker copies its series to the UI thread, so markers exist only during a drag. */}
        {readoutIndex !== null &&
          lines.map((line) => (
            <CursorMarker key={line.key} scale={scale} line={line} cursorIndex={cursorIndex} />
          ))}
        {readoutIndex !== null && readoutIndex < scale.pointCount && (
          <ReadoutCard
            readout={getReadout(readoutIndex)}
            side={readoutIndex > scale.pointCount / 2 ? 'left' : 'right'}
          />
        )}
      </View>
    </GestureDetector>
  );
}

type CursorMarkerProps = { scale: ChartScale; line: ChartLine; cursorIndex: SharedValue<number | null> };

function CursorMarker({ scale, line: { values, color, shape, stroke }, cursorIndex }: CursorMarkerProps) {
  const size = stroke === 'dashed' ? 8 : POINT_MARKER_SIZE;
  const positionStyle = useAnimatedStyle(() => {
    const index = cursorIndex.get();
    const isVisible = index !== null && index < values.length;
    const pointIndex = isVisible ? index : 0;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [
        { translateX: getPointX(scale, pointIndex) - size / 2 },
        { translateY: getValueY(scale, values[pointIndex]) - size / 2 },
      ],
    };
  });
  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      <SeriesMarker color={color} shape={shape} size={size} isRinged={stroke !== 'dashed'} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: -0.5, width: 1 },
  marker: { position: 'absolute', left: 0, top: 0 },
});
