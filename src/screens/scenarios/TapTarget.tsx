import { useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { Touchable, type TouchableProps } from '../../components/common/Touchable';

/** The horizontal distance at which `Swipeable` starts to drag. */
const MAX_TAP_DISTANCE = 10;

/**
 * A `Touchable` that ignores a press which ends away from where it began. A swiped card moves with the
 * finger, so the touch never leaves the card's bounds and would otherwise count as a press.
 */
export function TapTarget({ onTap, ...touchableProps }: TouchableProps & { onTap(): void }) {
  const startXRef = useRef(0);

  function recordTouchStart({ nativeEvent }: GestureResponderEvent) {
    startXRef.current = nativeEvent.pageX;
    return false;
  }

  function handlePress(event?: GestureResponderEvent) {
    // A press from a screen reader or a keyboard has no position.
    const endX = event?.nativeEvent.pageX;
    if (!endX || Math.abs(endX - startXRef.current) <= MAX_TAP_DISTANCE) onTap();
  }

  return (
    <View onStartShouldSetResponderCapture={recordTouchStart}>
      <Touchable {...touchableProps} onPress={handlePress} />
    </View>
  );
}
