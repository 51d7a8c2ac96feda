import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { MAX_CONTENT_WIDTH } from '../../styles/tokens';
import { AppText, FigureText } from './AppText';
import { ValueRow } from './Rows';
import { Touchable } from './Touchable';

/** The mean width of a tabular character at normal text size. */
const CHARACTER_WIDTH = 7.6;
/** The gutters, the card's padding and the gaps between cells. */
const TABLE_MARGIN_WIDTH = 80;

/** The first column is left-aligned and may wrap; the others are right-aligned figures. */
export type TableColumn = { title: string; flex?: number };

/** Whether a table in a card is too wide for one line a row. Each `flex` is a width in characters. */
export function useShouldStackTable(columns: { flex: number }[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const characterCount = columns.reduce((sum, { flex }) => sum + flex, 0);
  return (
    characterCount * CHARACTER_WIDTH * fontScale > Math.min(width, MAX_CONTENT_WIDTH) - TABLE_MARGIN_WIDTH
  );
}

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

type CellsProps = {
  columns: TableColumn[];
  cells: string[];
  /** Shown before the first cell, such as a strategy marker. */
  leading?: ReactNode;
  isHighlighted?: boolean;
  isStale?: boolean;
};

function InlineCells({ columns, cells, leading, isHighlighted, isStale }: CellsProps) {
  const styles = useStyles();
  const textProps = {
    variant: isHighlighted ? 'tabularStrong' : 'tabular',
    color: isStale ? 'textSecondary' : 'textPrimary',
  } as const;

  return cells.map((cell, index) => {
    const { flex = 1 } = columns[index];
    return index === 0 ? (
      <View key={index} style={[styles.firstCell, { flex }]}>
        {leading}
        <AppText {...textProps} style={layoutStyles.shrink}>
          {cell}
        </AppText>
      </View>
    ) : (
      <FigureText key={index} {...textProps} align="right" style={{ flex }}>
        {cell}
      </FigureText>
    );
  });
}

function StackedCells({ columns, cells: [firstCell, ...figures], leading, isStale }: CellsProps) {
  const styles = useStyles();
  return (
    <>
      <View style={layoutStyles.row}>
        {leading}
        <AppText
          variant="bodyStrong"
          color={isStale ? 'textSecondary' : 'textPrimary'}
          style={layoutStyles.shrink}
        >
          {firstCell}
        </AppText>
      </View>
      <View aria-hidden style={styles.stackedFigures}>
        {figures.map((figure, index) => (
          <ValueRow key={index} label={columns[index + 1].title} value={figure} isStale={isStale} />
        ))}
      </View>
    </>
  );
}

type TableRowProps = CellsProps & {
  /** Puts the first cell above the others, which then carry their own column titles. */
  isStacked?: boolean;
  /** What a screen reader says in place of an abbreviated first cell and its column's title. */
  firstCellLabel?: string;
  /** Defined only for a row that `onPress` expands and collapses. */
  isExpanded?: boolean;
  onPress?(): void;
};

/** A screen reader reads each cell with its column's title. */
export function TableRow({ isStacked, firstCellLabel, isExpanded, onPress, ...cellsProps }: TableRowProps) {
  const styles = useStyles();
  const { columns, cells, isHighlighted } = cellsProps;
  const cellLabels = cells.map((cell, index) => `${columns[index].title} ${cell}`.trim());
  const label = [firstCellLabel ?? cellLabels[0], ...cellLabels.slice(1)].join(', ');
  const style = [styles.row, isStacked && styles.stackedRow, isHighlighted && styles.highlighted];
  const content = isStacked ? <StackedCells {...cellsProps} /> : <InlineCells {...cellsProps} />;

  return onPress ? (
    <Touchable label={label} aria-expanded={isExpanded} onPress={() => onPress()} style={style}>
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
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 10 },
  stackedFigures: { paddingLeft: 18 },
}));
