import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { AppText, FigureText } from './AppText';
import { Touchable } from './Touchable';

/** The first column is left-aligned and may wrap; the others are right-aligned figures. */
export type TableColumn = { title: string; flex?: number };

export function TableHeader({ columns }: { columns: TableColumn[] }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.header]} aria-hidden>
      {columns.map(({ title, flex = 1 }, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textSecondary"
          align={index === 0 ? 'left' : 'right'}
          style={{ flex }}
        >
          {title}
        </AppText>
      ))}
    </View>
  );
}

type TableRowProps = {
  columns: TableColumn[];
  cells: string[];
  /** Shown before the first cell, such as a strategy marker. */
  leading?: ReactNode;
  isHighlighted?: boolean;
  isStale?: boolean;
  onPress?(): void;
};

/** A screen reader reads each cell with its column's title. */
export function TableRow({ columns, cells, leading, isHighlighted, isStale, onPress }: TableRowProps) {
  const styles = useStyles();
  const label = cells.map((cell, index) => `${columns[index].title} ${cell}`.trim()).join(', ');
  const textProps = {
    variant: isHighlighted ? 'tabularStrong' : 'tabular',
    color: isStale ? 'textSecondary' : 'textPrimary',
  } as const;
  const style = [styles.row, isHighlighted && styles.highlighted];

  const content = cells.map((cell, index) => {
    const { flex = 1 } = columns[index];
    return index === 0 ? (
      <View key={index} style={[styles.firstCell, { flex }]}>
        {leading}
        <AppText {...textProps} style={styles.firstCellText}>
          {cell}
        </AppText>
      </View>
    ) : (
      <FigureText key={index} {...textProps} align="right" style={{ flex }}>
        {cell}
      </FigureText>
    );
  });

  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 8,
    borderRadius: 10,
  },
  header: { alignItems: 'flex-end', paddingVertical: 4 },
  highlighted: { backgroundColor: colors.accentTint },
  firstCell: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  firstCellText: { flexShrink: 1 },
}));
