import { sum } from 'd3-array';
import { useWindowDimensions, View } from 'react-native';

import { SeriesMarker } from '../../components/charts/SeriesMarker';
import { AppText } from '../../components/common/AppText';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { mapPair, type Pair } from './selection';
import { getSideStyle } from './sideStyles';

export type PairRow = {
  key: string;
  label: string;
  texts: Pair<string>;
  /** A caption under each text. */
  details?: Pair<string>;
  isProminent?: boolean;
};

type Sides = Pair<{ name: string; isStale?: boolean }>;

const COLUMN_GAP = 12;
/** The width of the widest digit, at the default text size. */
const DIGIT_WIDTHS = { title: 13, bodyStrong: 10.4 };
const SEPARATOR_WIDTH_RATIO = 0.45;

/** The width of the longest word of `text`, in digits. */
function measureLongestWord(text: string): number {
  const measureWord = (word: string) =>
    sum(word, (character) => (',.'.includes(character) ? SEPARATOR_WIDTH_RATIO : 1));
  return Math.max(...text.split(' ').map(measureWord));
}

/** A column for each scenario, under its name. Each row's label spans both. */
export function PairTable({ sides, rows }: { sides: Sides; rows: PairRow[] }) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  return (
    <View onLayout={onLayout}>
      <View style={[styles.columns, styles.names]} aria-hidden>
        {mapPair(sides, ({ name, isStale }, sideIndex) => (
          <View key={sideIndex} style={[layoutStyles.row, layoutStyles.fill]}>
            <SeriesMarker {...getSideStyle(sideIndex, isStale)} />
            <AppText variant="labelStrong" numberOfLines={2} style={layoutStyles.fill}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <PairTableRow key={row.key} row={row} sides={sides} columnWidth={(width - COLUMN_GAP) / 2} />
      ))}
    </View>
  );
}

/** When a word would not fit its column, the two sides stack, each behind its marker. */
function PairTableRow({ row, sides, columnWidth }: { row: PairRow; sides: Sides; columnWidth: number }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { label, texts, details } = row;
  const variant = row.isProminent ? 'title' : 'bodyStrong';
  const isStacked = texts.some(
    (text) => measureLongestWord(text) * DIGIT_WIDTHS[variant] * fontScale > columnWidth,
  );
  const spokenSides = sides.map(({ name }, index) =>
    [name, texts[index], details?.[index]].filter(Boolean).join(', '),
  );

  return (
    <View accessible role="group" aria-label={[label, ...spokenSides].join('. ')} style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={isStacked ? styles.stack : styles.columns}>
        {mapPair(sides, ({ isStale }, sideIndex) => (
          <View key={sideIndex} style={[layoutStyles.row, !isStacked && layoutStyles.fill]}>
            {isStacked && <SeriesMarker {...getSideStyle(sideIndex, isStale)} />}
            <View style={layoutStyles.fill}>
              <AppText variant={variant} color={isStale ? 'textSecondary' : 'textPrimary'}>
                {texts[sideIndex]}
              </AppText>
              {details && (
                <AppText variant="caption" color="textSecondary">
                  {details[sideIndex]}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: COLUMN_GAP },
  names: { alignItems: 'center' },
  stack: { gap: SPACING.tiny },
  row: { marginTop: 10, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.divider },
}));
