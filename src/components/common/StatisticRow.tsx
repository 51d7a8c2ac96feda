import { StyleSheet, View } from 'react-native';

import { AppText, FigureText } from './AppText';

export type Statistic = { label: string; value: string };

/** Small labelled figures side by side. They wrap to another line, whole, when they do not fit. */
export function StatisticRow({ statistics, isStale }: { statistics: Statistic[]; isStale?: boolean }) {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }, index) => (
        <View key={label} accessible style={index < statistics.length - 1 && styles.spaced}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <FigureText variant="bodyStrong" color={isStale ? 'textSecondary' : 'textPrimary'}>
            {value}
          </FigureText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
  spaced: { flexGrow: 1 },
});
