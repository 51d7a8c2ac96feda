import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';

const START = { x: 8, y: 76 };
const END_X = 70;
const BRANCHES = [
  { endY: 10, opacity: 1 },
  { endY: 46, opacity: 0.7 },
  { endY: 82, opacity: 0.45 },
];

/** One path forking into three, for an `accentFill` background. */
export function ThreePathsDrawing() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Canvas style={styles.canvas}>
        <Group color={colors.onAccent}>
          {BRANCHES.map(({ endY, opacity }) => (
            <Group key={endY}>
              <Path
                path={`M${START.x} ${START.y}Q48 ${START.y} ${END_X} ${endY}`}
                style="stroke"
                strokeWidth={3.5}
                opacity={opacity}
              />
              <Circle cx={END_X} cy={endY} r={7} color={colors.accentFill} />

              <Circle cx={END_X} cy={endY} r={5.5} style="stroke" strokeWidth={3} opacity={opacity} />
            </Group>
          ))}
          <Circle cx={START.x} cy={START.y} r={6} />
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' }, canvas: { width: 78, height: 92 } });
