import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import type { MonteCarloResult } from '../../engine';
import { splitsText } from '../../locales/en/splits';
import { isDisplayedTie } from '../../scenario/headline';
import { RangeRow, type SplitRange } from './RangeRow';
import type { DisplayProps, SelectionProps } from './types';

/** One bar for each split, on a common scale. `result.strategies` is ascending, and ends with 100% to debt. */
export function RangeChart(props: DisplayProps & SelectionProps & { result: MonteCarloResult }) {
  const { result, inputs, basis, formatter, selectedSplitPct, onSelect } = props;
  const text = splitsText.ranges;

  const ranges = result.strategies.map(({ debtSplitPct, p10, p50, p90 }): SplitRange => {
    const [low, middle, high] = [p10, p50, p90].map((series) =>
      basis.convertEndBalance(series[inputs.horizonYears]),
    );
    return { debtSplitPct, low, middle, high };
  });
  const scale = {
    min: Math.min(...ranges.map(({ low }) => low)),
    max: Math.max(...ranges.map(({ high }) => high)),
  };
  const debtFirstRange = ranges[ranges.length - 1];
  const selectedRange = ranges.find(({ debtSplitPct }) => debtSplitPct === selectedSplitPct);

  function describeChange(change: number): string {
    if (isDisplayedTie(change)) return text.unchanged;
    return (change < 0 ? text.lower : text.higher)(formatter.formatMoney(Math.abs(change)));
  }

  return (
    <>
      <Notice>
        {selectedRange && selectedRange !== debtFirstRange
          ? text.comparison(
              formatter.formatPercent(selectedSplitPct),
              describeChange(selectedRange.low - debtFirstRange.low),
              describeChange(selectedRange.high - debtFirstRange.high),
            )
          : text.selectHint}
      </Notice>
      <View>
        <View style={styles.header} aria-hidden>
          {[splitsText.table.split, text.axis].map((title) => (
            <AppText key={title} variant="caption" color="textSecondary">
              {title}
            </AppText>
          ))}
        </View>
        {ranges.map((range) => (
          <RangeRow
            key={range.debtSplitPct}
            range={range}
            scale={scale}
            formatter={formatter}
            isSelected={range === selectedRange}
            onPress={() => onSelect(range.debtSplitPct)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {text.note(formatter.formatNumber(result.simulationCount), basis.label)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingBottom: 4 },
});
