import { StyleSheet, View } from 'react-native';

import { getStrategyStyle, type SeriesStyle } from '../../styles/seriesStyles';
import { useTheme } from '../../styles/theme';

type SeriesMarkerProps = SeriesStyle & { size?: number; isRinged?: boolean };

export function SeriesMarker({ color, shape, size = 10, isRinged }: SeriesMarkerProps) {
  const { colors } = useTheme();
  const paint = isRinged
    ? { backgroundColor: colors.surface, borderColor: colors[color], borderWidth: 3 }
    : { backgroundColor: colors[color] };
  return <View style={[{ width: size, height: size }, paint, shapeStyles[shape]]} />;
}

export function StrategyMarker({ debtSplitPct, isStale }: { debtSplitPct: number; isStale?: boolean }) {
  return <SeriesMarker {...getStrategyStyle(debtSplitPct, isStale)} />;
}

const shapeStyles = StyleSheet.create({
  circle: { borderRadius: 999 },
  square: { borderRadius: 3, transform: [{ scale: 0.94 }] },
  diamond: { borderRadius: 2, transform: [{ rotate: '45deg' }, { scale: 0.86 }] },
});
