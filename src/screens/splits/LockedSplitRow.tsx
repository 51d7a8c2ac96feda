import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import type { TableColumn } from '../../components/common/Table';
import { Touchable } from '../../components/common/Touchable';
import { splitsText } from '../../locales/en/splits';
import { createThemedStyles } from '../../styles/theme';
import { LockedFigure } from './LockedFigure';

type LockedSplitRowProps = { columns: TableColumn[]; share: string; isHighlighted: boolean };

export function LockedSplitRow({ columns, share, isHighlighted }: LockedSplitRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [splitColumn, ...figureColumns] = columns;
  return (
    <Touchable
      label={splitsText.table.lockedRow(share)}
      onPress={() => navigation.navigate('Paywall', { feature: 'splits' })}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <View style={[styles.splitCell, { flex: splitColumn.flex }]}>
        <Icon name="lock-closed" size={10} color="textSecondary" />
        <AppText variant="tabular" color="textSecondary">
          {share}
        </AppText>
      </View>
      {figureColumns.map(({ title, flex }) => (
        <View key={title} style={[styles.figureCell, { flex }]}>
          <LockedFigure width={64} />
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 4, marginHorizontal: -8, paddingHorizontal: 8, borderRadius: 10 },
  highlighted: { backgroundColor: colors.accentTint },
  splitCell: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figureCell: { alignItems: 'flex-end', justifyContent: 'center' },
}));
