import { useWindowDimensions, View } from 'react-native';

import { SeriesMarker } from '../../components/charts/SeriesMarker';
import { AppText } from '../../components/common/AppText';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { type Pair, SIDE_INDICES } from './selection';
import { getSideStyle } from './sideStyles';

export type PairRow = {
  key: string;
  label: string;
  texts: Pair<string>;
  /** A caption under each text. */
  details?: Pair<string>;
  isProminent?: boolean;
};

type PairTableProps = { sides: Pair<{ name: string; isStale?: boolean }>; rows: PairRow[] };

/** From this text size, two columns no longer hold an amount each, so the sides stack. */
const MIN_STACKED_FONT_SCALE = 1.3;

/** A column for each scenario, under its name. Each row's label spans both. */
export function PairTable({ sides, rows }: PairTableProps) {
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale >= MIN_STACKED_FONT_SCALE;
  const cellsStyle = isStacked ? undefined : styles.columns;
  const cellStyle = isStacked ? undefined : layoutStyles.fill;
  const markers = sides.map(({ isStale }, index) => (
    <SeriesMarker key={index} {...getSideStyle(SIDE_INDICES[index], isStale)} />
  ));

  function renderRow({ key, label, texts, details, isProminent }: PairRow) {
    const spokenSides = sides.map(({ name }, index) =>
      [name, texts[index], details?.[index]].filter(Boolean).join(', '),
    );
    return (
      <View
        key={key}
        accessible
        role="group"
        aria-label={[label, ...spokenSides].join('. ')}
        style={styles.row}
      >
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <View style={cellsStyle}>
          {sides.map(({ isStale }, index) => (
            <View key={index} style={[styles.cell, cellStyle]}>
              {isStacked && markers[index]}
              <View style={layoutStyles.fill}>
                <AppText
                  variant={isProminent ? 'title' : 'bodyStrong'}
                  color={isStale ? 'textSecondary' : 'textPrimary'}
                >
                  {texts[index]}
                </AppText>
                {details && (
                  <AppText variant="caption" color="textSecondary">
                    {details[index]}
                  </AppText>
                )}
              </View>
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <View>
      <View style={cellsStyle} aria-hidden>
        {sides.map(({ name }, index) => (
          <View key={index} style={[styles.cell, cellStyle]}>
            {markers[index]}
            <AppText variant="labelStrong" numberOfLines={2} style={layoutStyles.fill}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
      {rows.map(renderRow)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  row: { marginTop: 10, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.divider },
}));
