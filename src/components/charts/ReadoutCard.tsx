import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SeriesMarker } from './SeriesMarker';
import type { ChartReadout } from './types';

const MAX_FONT_SCALE = 1.3;

/** The values under the cursor, in the top corner away from it. */
export function ReadoutCard({ readout, side }: { readout: ChartReadout; side: 'left' | 'right' }) {
  const styles = useStyles();
  const { title, columnTitles, rows } = readout;
  const textProps = {
    variant: 'tabularSmall',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View style={[styles.card, { [side]: SPACING.small }]}>
      <View style={styles.labelColumn}>
        <AppText {...textProps} style={styles.title}>
          {title}
        </AppText>
        {rows.map(({ label, marker }, index) => (
          <View key={index} style={styles.label}>
            {marker && <SeriesMarker {...marker} size={8} />}
            <AppText {...textProps} color="textSecondary" style={styles.labelColumn}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {rows[0].values.map((_, columnIndex) => (
        <View key={columnIndex} style={styles.valueColumn}>
          <AppText {...textProps} color="textSecondary">
            {columnTitles?.[columnIndex]}
          </AppText>
          {rows.map(({ values }, rowIndex) => (
            <AppText key={rowIndex} {...textProps}>
              {values[columnIndex]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    position: 'absolute',
    top: -SPACING.small,
    maxWidth: '95%',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  title: { fontWeight: '600' },
  labelColumn: { flexShrink: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  valueColumn: { alignItems: 'flex-end', justifyContent: 'flex-end' },
}));
