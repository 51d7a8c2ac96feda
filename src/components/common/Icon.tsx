import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { type ColorName, RADII } from '../../styles/tokens';
import { AppText } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control around an icon carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'textPrimary',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconTile({ name, color = 'accentText' }: { name: IconName; color?: ColorName }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={name} size={20} color={color} />
    </View>
  );
}

/** A recessed disc that holds an icon or a two-letter code. */
export function InsetDisc(props: { icon: IconName } | { code: string }) {
  const styles = useStyles();
  return (
    <View style={styles.disc} aria-hidden>
      {'icon' in props ? (
        <Icon name={props.icon} color="accentText" />
      ) : (
        <AppText variant="labelStrong" color="accentText" maxFontSizeMultiplier={1.4}>
          {props.code}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => {
  const centered = {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceInset,
  } as const;
  return {
    tile: { ...centered, width: 38, height: 38, borderRadius: 10 },
    disc: { ...centered, width: 48, height: 48, borderRadius: RADII.pill, boxShadow: shadows.inset },
  };
});
