import { StyleSheet, View } from 'react-native';

import type { SeriesStyle } from '../../styles/seriesStyles';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SeriesMarker } from './SeriesMarker';

type ChartLegendProps = { items: (SeriesStyle & { label: string })[]; caption?: string };

export function ChartLegend({ items, caption }: ChartLegendProps) {
  return (
    <View style={styles.legend} accessible>
      <View style={styles.items}>
        {items.map(({ label, ...seriesStyle }, index) => (
          <View key={index} style={styles.item}>
            <SeriesMarker {...seriesStyle} />
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary" align="center">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 4, paddingHorizontal: SPACING.small },
  items: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14, rowGap: 2 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
