import { View } from 'react-native';

import { SeriesMarker } from '../../components/charts/SeriesMarker';
import { AppText, FigureText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import type { NumberRange } from '../../config/inputLimits';
import { splitsText } from '../../locales/en/splits';
import { isDisplayedTie } from '../../scenario/headline';
import { getStrategyStyle } from '../../styles/seriesStyles';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { RADII } from '../../styles/tokens';
import type { Formatter } from '../../utils/formatter';

const MARKER_SIZE = 12;
const BAR_HEIGHT = 8;

/** The 10th, 50th and 90th percentiles of net worth at the horizon. */
export type SplitRange = { debtSplitPct: number; low: number; middle: number; high: number };

type RangeRowProps = {
  range: SplitRange;
  scale: NumberRange;
  formatter: Formatter;
  isSelected: boolean;
  onPress(): void;
};

/** The position of `value` along the track. A scale with no width puts everything in the centre. */
function getPositionPct(value: number, { min, max }: NumberRange): number {
  return isDisplayedTie(max - min) ? 50 : ((value - min) / (max - min)) * 100;
}

export function RangeRow({ range, scale, formatter, isSelected, onPress }: RangeRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color } = getStrategyStyle(range.debtSplitPct);
  const share = formatter.formatPercent(range.debtSplitPct);
  const values = [range.low, range.middle, range.high];
  const amounts = values.map((value) => formatter.formatCompactMoney(value));
  const [lowPct, middlePct, highPct] = values.map((value) => getPositionPct(value, scale));

  return (
    <Touchable
      label={splitsText.ranges.row(share, amounts)}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <FigureText variant={isSelected ? 'tabularStrong' : 'tabular'} style={styles.share}>
        {share}
      </FigureText>
      <View style={styles.graphic}>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { left: `${lowPct}%`, right: `${100 - highPct}%`, backgroundColor: colors[color] },
            ]}
          />
          <View style={[styles.marker, { left: `${middlePct}%` }]}>
            <SeriesMarker color={color} shape="circle" size={MARKER_SIZE} isRinged />
          </View>
        </View>
        <View style={styles.amounts}>
          {amounts.map((amount, index) => (
            <AppText key={index} variant="tabularSmall" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {amount}
            </AppText>
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -8, padding: 8, borderRadius: 10 },
  selected: { backgroundColor: colors.accentTint },
  share: { flex: 1 },
  graphic: { flex: 5, gap: 4 },
  track: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.divider },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: RADII.pill },
  marker: { position: 'absolute', top: (BAR_HEIGHT - MARKER_SIZE) / 2, marginLeft: -MARKER_SIZE / 2 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
}));
