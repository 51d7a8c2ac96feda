import { useEffect, useReducer } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../styles/tokens';
import { playSelectionHaptic } from '../../utils/haptics';
import { ProportionBar, type ProportionBarProps } from './ProportionBar';

export const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type SliderProps = {
  label: string;
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  /** The track's two colours, and the value at which they meet (the thumb, by default). */
  colors: ProportionBarProps['colors'];
  boundaryValue?: number;
};

/** The thumb follows the finger on the UI thread; `onChange` is called only when the step changes. */
export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  colors,
  boundaryValue = value,
}: SliderProps) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const travel = width - THUMB_SIZE;
  const draggedValue = useSharedValue<number | null>(null);
  const [releaseCount, countRelease] = useReducer((count: number) => count + 1, 0);

  // The thumb returns to `value` only after React has rendered the last step, so it never jumps back.
  useEffect(() => draggedValue.set(null), [releaseCount, draggedValue]);

  function snapToStep(rawValue: number): number {
    'worklet';
    const snappedValue = Number((Math.round(rawValue / step) * step).toFixed(6));
    return Math.min(max, Math.max(min, snappedValue));
  }

  function reportValue(nextValue: number) {
    playSelectionHaptic();
    onChange(nextValue);
  }

  function moveThumb({ x }: { x: number }) {
    'worklet';
    const nextValue = snapToStep(min + ((x - THUMB_SIZE / 2) / travel) * (max - min));
    if (nextValue !== (draggedValue.get() ?? value)) scheduleOnRN(reportValue, nextValue);
    draggedValue.set(nextValue);
  }

  function releaseThumb() {
    'worklet';
    scheduleOnRN(countRelease);
  }

  // A vertical movement fails the drag, so the surrounding scroll view keeps it.
  const drag = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(moveThumb)
    .onEnd(releaseThumb)
    .withTestId(label);
  const tap = Gesture.Tap().maxDistance(8).onStart(moveThumb).onEnd(releaseThumb);

  const thumbStyle = useAnimatedStyle(() => {
    const fraction = ((draggedValue.get() ?? value) - min) / (max - min);
    return { transform: [{ translateX: Math.min(1, Math.max(0, fraction)) * travel }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // Not role="slider": it would take precedence, and iOS maps it to no trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={Math.floor(min)}
        aria-valuemax={Math.ceil(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(snapToStep(value + (nativeEvent.actionName === 'increment' ? step : -step)))
        }
        onLayout={onLayout}
        style={styles.slider}
      >
        <ProportionBar
          colors={colors}
          fraction={(THUMB_SIZE / 2 + ((boundaryValue - min) / (max - min)) * travel) / width}
        />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 5px rgba(0, 0, 0, 0.35)',
  },
}));
