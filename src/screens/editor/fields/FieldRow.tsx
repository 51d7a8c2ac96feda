import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Fields side by side. They stack when a field would get less than its `minWidths` entry, scaled with the text. */
export function FieldRow({ minWidths, children }: { minWidths: number[]; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.cell, { flexBasis: minWidths[index] * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 14 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
