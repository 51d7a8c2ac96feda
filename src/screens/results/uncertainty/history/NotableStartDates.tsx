import { View } from 'react-native';

import { AppText, FigureText } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import { historyText } from '../../../../locales/en/history';
import { createThemedStyles } from '../../../../styles/theme';
import { RADII, SPACING } from '../../../../styles/tokens';
import { formatYearMonth } from '../../../../utils/dates';
import { getWindowYearMonth, type HistoryReplay } from './useHistoryReplay';

type NotableStartDatesProps = {
  replay: HistoryReplay;
  selectedWindowIndex: number;
  onSelect(windowIndex: number): void;
  formatDifference(difference: number): string;
};

/** The start dates with the lowest, median and highest difference. */
export function NotableStartDates(props: NotableStartDatesProps) {
  const { replay, selectedWindowIndex, onSelect, formatDifference } = props;
  const styles = useStyles();
  const text = historyText.notableDates;
  const entries = [
    { title: text.lowest, windowIndex: replay.lowestWindowIndex },
    { title: text.median, windowIndex: replay.medianWindowIndex },
    { title: text.highest, windowIndex: replay.highestWindowIndex },
  ];

  return (
    <View style={styles.row}>
      {entries.map(({ title, windowIndex }) => {
        const difference = formatDifference(replay.differences[windowIndex]);
        const startDate = formatYearMonth(getWindowYearMonth(replay, windowIndex));
        return (
          <Touchable
            key={title}
            label={text.describe(title, difference, startDate)}
            onPress={() => onSelect(windowIndex)}
            style={[styles.tile, windowIndex === selectedWindowIndex && styles.selected]}
          >
            <AppText variant="caption" color="textSecondary">
              {title}
            </AppText>
            <FigureText variant="bodyStrong">{difference}</FigureText>
            <AppText variant="caption" color="textSecondary">
              {startDate}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, marginBottom: SPACING.tiny },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACING.small,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceInset,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentTint },
}));
