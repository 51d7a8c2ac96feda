import { Canvas, Path } from '@shopify/react-native-skia';
import { View } from 'react-native';

import { createLinePath, createValueAxis } from '../../reports/chartGeometry';
import { useTheme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';

const HEIGHT = 42;
const STROKE_WIDTH = 3;

export function Sparkline({ values, color, width }: { values: number[]; color: ColorName; width: number }) {
  const { colors } = useTheme();
  const plot = {
    left: STROKE_WIDTH,
    top: STROKE_WIDTH,
    right: width - STROKE_WIDTH,
    bottom: HEIGHT - STROKE_WIDTH,
  };
  const path = createLinePath({ ...createValueAxis([values]), pointCount: values.length, plot }, values);
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Canvas style={{ width, height: HEIGHT }}>
        <Path
          path={path}
          color={colors[color]}
          style="stroke"
          strokeWidth={STROKE_WIDTH}
          strokeCap="round"
          strokeJoin="round"
        />
      </Canvas>
    </View>
  );
}
