import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { type ColorName, RADII } from '../../styles/tokens';

export type ProportionBarProps = {
  /** The share, from 0 to 1, drawn in the first colour. */
  fraction: number;
  colors: [ColorName, ColorName];
};

export function ProportionBar({ fraction, colors: [startColor, endColor] }: ProportionBarProps) {
  const { colors } = useTheme();
  const widthPct = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View style={[styles.bar, { backgroundColor: colors[endColor] }]}>
      <View style={{ width: `${widthPct}%`, backgroundColor: colors[startColor] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
});
