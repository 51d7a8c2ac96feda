import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

/** While `isActive`, keeps its greatest height, so that rewrapping text does not shake the content below it. */
export function GrowOnlyView({ isActive, children }: { isActive: boolean; children: ReactNode }) {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={isActive && { minHeight: height }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
