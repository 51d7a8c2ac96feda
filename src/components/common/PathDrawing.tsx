import { BlurMask, Canvas, Circle, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { RADII, SHORT_WINDOW_HEIGHT } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';

const WIDTH = 240;
const HEIGHT = 168;
const GRID_PATH = 'M28 48H212M28 84H212M28 120H212';
const BRANCHES = [
  { color: 'debtFirst', path: 'M62 84C124 84 140 104 196 126', endY: 126 },
  { color: 'investFirst', path: 'M62 84C124 84 150 80 196 40', endY: 40 },
] as const;

/** The forking path of the app's mark, starting from `icon`. It is smaller on a short screen. */
export function PathDrawing({ icon }: { icon: IconName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 0.7 : 1;

  return (
    <View
      aria-hidden
      style={[styles.frame, { marginVertical: (HEIGHT * (scale - 1)) / 2, transform: [{ scale }] }]}
    >
      <Canvas style={styles.frame}>
        <RoundedRect x={10} y={12} width={220} height={144} r={RADII.listCard} color={colors.surface} />
        <Path path={GRID_PATH} style="stroke" strokeWidth={1} color={colors.divider} />
        {BRANCHES.map(({ color, path, endY }) => (
          <Group key={color} color={colors[color]}>
            <Path path={path} style="stroke" strokeWidth={10} opacity={0.3}>
              <BlurMask blur={7} style="normal" />
            </Path>
            <Path path={path} style="stroke" strokeWidth={5} strokeCap="round" />
            <Circle cx={196} cy={endY} r={8} />
            <Circle cx={196} cy={endY} r={4} color={colors.surface} />
          </Group>
        ))}
      </Canvas>
      <View style={styles.disc}>
        <Icon name={icon} size={26} color="accentText" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: { width: WIDTH, height: HEIGHT },
  disc: {
    position: 'absolute',
    left: 28,
    top: 56,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.floating,
  },
}));
