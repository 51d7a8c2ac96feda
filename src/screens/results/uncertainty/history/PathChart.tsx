import { memo } from 'react';
import { View } from 'react-native';

import { LineChart } from '../../../../components/charts/LineChart';
import { StrategyMarker } from '../../../../components/charts/SeriesMarker';
import { AppText, FigureText } from '../../../../components/common/AppText';
import {
  calculateHistoryPath,
  DEBT_FIRST_SPLIT_PCT,
  INVEST_FIRST_SPLIT_PCT,
  MONTHS_PER_YEAR,
  type ScenarioInputs,
} from '../../../../engine';
import { commonText } from '../../../../locales/en/common';
import { historyText } from '../../../../locales/en/history';
import { getStrategyName } from '../../../../locales/en/strategies';
import type { MoneyBasis } from '../../../../reports/moneyBasis';
import { createYearTicks, formatModelMonth } from '../../../../reports/timeAxis';
import { getHeadline } from '../../../../scenario/headline';
import { getStrategyStyle } from '../../../../styles/seriesStyles';
import { layoutStyles } from '../../../../styles/theme';
import { formatYearMonth } from '../../../../utils/dates';
import type { Formatter } from '../../../../utils/formatter';
import { getWindowYearMonth, type HistoryReplay } from './useHistoryReplay';

export type PathChartProps = {
  inputs: ScenarioInputs;
  replay: HistoryReplay;
  windowIndex: number;
  basis: MoneyBasis;
  formatter: Formatter;
};

/** Both strategies through one window. Memoised, so that a deferred `windowIndex` defers the calculation. */
export const PathChart = memo(function PathChart(props: PathChartProps) {
  const { inputs, replay, windowIndex, basis } = props;
  const { formatMoney, formatCompactMoney } = props.formatter;
  const text = historyText.path;
  const startYearMonth = getWindowYearMonth(replay, windowIndex);
  const duration = commonText.years(inputs.horizonYears);

  const paths = [DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT].map((debtSplitPct) => {
    const path = calculateHistoryPath(inputs, debtSplitPct, replay.realGrossReturns, windowIndex);
    return {
      debtSplitPct,
      name: getStrategyName(debtSplitPct),
      style: getStrategyStyle(debtSplitPct),
      values: basis.convertSeries(path.series.netWorth),
      endNetWorth: basis.convertEndBalance(path.endNetWorth),
    };
  });
  const headline = getHeadline(paths);

  const getReadout = (monthIndex: number) => ({
    title: formatModelMonth(startYearMonth, monthIndex),
    rows: paths.map(({ name, style, values }) => ({
      label: name,
      marker: style,
      values: [formatMoney(values[monthIndex])],
    })),
  });

  return (
    <>
      <LineChart
        summary={text.summary(formatYearMonth(startYearMonth))}
        lines={paths.map(({ name, style, values }) => ({ ...style, key: name, values, stroke: 'solid' }))}
        xTicks={createYearTicks(startYearMonth, inputs.horizonYears, MONTHS_PER_YEAR)}
        formatValue={formatCompactMoney}
        cursor={{ pointsPerTick: MONTHS_PER_YEAR, getReadout }}
        inset={0}
      />
      {paths.map(({ debtSplitPct, name, endNetWorth }) => (
        <View key={name} accessible style={layoutStyles.spreadRow}>
          <View style={layoutStyles.row}>
            <StrategyMarker debtSplitPct={debtSplitPct} />
            <AppText variant="label">{name}</AppText>
          </View>
          <FigureText variant="tabularStrong">{formatMoney(endNetWorth)}</FigureText>
        </View>
      ))}
      <AppText variant="label" color="textSecondary">
        {headline.kind === 'difference'
          ? text.difference(getStrategyName(headline.higherSplitPct), formatMoney(headline.amount), duration)
          : text.tie(duration)}
      </AppText>
    </>
  );
});
