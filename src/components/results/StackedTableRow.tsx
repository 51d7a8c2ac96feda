import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { MAX_CONTENT_WIDTH } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ValueRow } from '../common/Rows';
import type { TableRow } from '../common/Table';
import { Touchable } from '../common/Touchable';

/** The mean width of a tabular character at normal text size. */
const CHARACTER_WIDTH = 7.6;
/** The gutters, the card's padding and the gaps between cells. */
const TABLE_MARGIN_WIDTH = 80;

/** Whether a table in a card is too wide for one line a row. Each `flex` is a width in characters. */
export function useShouldStackTable(columns: { flex: number }[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const characterCount = columns.reduce((sum, { flex }) => sum + flex, 0);
  return (
    characterCount * CHARACTER_WIDTH * fontScale > Math.min(width, MAX_CONTENT_WIDTH) - TABLE_MARGIN_WIDTH
  );
}

/** A `TableRow` with its first cell above the others, which carry their own column titles. */
export function StackedTableRow(props: ComponentProps<typeof TableRow>) {
  const { columns, cells, leading, isHighlighted, isStale, onPress } = props;
  const styles = useStyles();
  const entries = cells.map((value, index) => ({ label: columns[index].title, value }));
  const label = entries.map((entry) => `${entry.label} ${entry.value}`).join(', ');
  const style = [styles.row, isHighlighted && styles.highlighted];

  const content = (
    <>
      <View style={layoutStyles.row}>
        {leading}
        <AppText
          variant="bodyStrong"
          color={isStale ? 'textSecondary' : 'textPrimary'}
          style={layoutStyles.shrink}
        >
          {cells[0]}
        </AppText>
      </View>
      <View aria-hidden style={styles.values}>
        {entries.slice(1).map((entry) => (
          <ValueRow key={entry.label} {...entry} isStale={isStale} />
        ))}
      </View>
    </>
  );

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
  row: { gap: 4, marginHorizontal: -8, paddingHorizontal: 8, paddingVertical: 10, borderRadius: 10 },
  values: { paddingLeft: 18 },
  highlighted: { backgroundColor: colors.accentTint },
}));
