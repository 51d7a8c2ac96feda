import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartLegend } from '../../components/charts/ChartLegend';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import {
  calculateSensitivityGrid,
  DEBT_FIRST_SPLIT_PCT,
  INVEST_FIRST_SPLIT_PCT,
  type RunOptions,
} from '../../engine';
import { useChunkedRun } from '../../hooks/useChunkedRun';
import { commonText } from '../../locales/en/common';
import { sensitivityText as text } from '../../locales/en/sensitivity';
import { getStrategyName } from '../../locales/en/strategies';
import type { ColumnAxis, SensitivityAxes } from '../../reports/sensitivityAxes';
import { isDisplayedTie } from '../../scenario/headline';
import { getStrategyStyle } from '../../styles/seriesStyles';
import type { Formatter } from '../../utils/formatter';
import type { RunReport } from '../results/useRunReport';
import { type CellPosition, isSameCell, SensitivityGrid } from './SensitivityGrid';

type SensitivityCardProps = {
  axes: SensitivityAxes;
  columnAxis: ColumnAxis;
  report: RunReport;
  /** Shown at the end of the card. */
  children: ReactNode;
};

function describeDifference(difference: number, { formatMoney }: Formatter): string {
  if (isDisplayedTie(difference)) return text.tie;
  const higherSplitPct = difference > 0 ? INVEST_FIRST_SPLIT_PCT : DEBT_FIRST_SPLIT_PCT;
  return text.higher(getStrategyName(higherSplitPct), formatMoney(Math.abs(difference)));
}

export function SensitivityCard({ axes, columnAxis, report, children }: SensitivityCardProps) {
  const { inputs, moneyBasis, formatter, isStale } = report;
  const { returnsPct, columns, ownCell } = axes;
  const [selectedCell, setSelectedCell] = useState(ownCell);

  const calculateGrid = useCallback(
    (options: RunOptions) =>
      calculateSensitivityGrid(inputs, {
        ...options,
        returnsPct,
        columnInputs: columns.map((column) => column.inputs),
      }),
    [inputs, returnsPct, columns],
  );
  const { result, status, restartRun } = useChunkedRun(calculateGrid);
  const differences = result?.map((row) => row.map(moneyBasis.convertEndBalance));

  function describeCell(cell: CellPosition) {
    const { rowIndex, columnIndex } = cell;
    const cellInputs = text.cellInputs[columnAxis](
      formatter.formatPercent(returnsPct[rowIndex]),
      formatter.formatPercent(columns[columnIndex].ratePct),
    );
    return {
      title: isSameCell(cell, ownCell) ? text.ownInputs(cellInputs) : cellInputs,
      outcome: differences
        ? describeDifference(differences[rowIndex][columnIndex], formatter)
        : commonText.loading,
    };
  }
  const selection = describeCell(selectedCell);

  return (
    <Card>
      <View>
        <AppText variant="heading" role="heading">
          {text.gridTitle}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {text.gridCaption(moneyBasis.endMonthLabel, formatter.currency, moneyBasis.label)}
        </AppText>
      </View>
      <View style={styles.grid}>
        <SensitivityGrid
          axes={axes}
          columnTitle={text.columnTitles[columnAxis]}
          differences={differences}
          selectedCell={selectedCell}
          onSelectCell={setSelectedCell}
          getCellLabel={(cell) => Object.values(describeCell(cell)).join(': ')}
          report={report}
        />
      </View>
      <ChartLegend
        items={[
          { label: text.legend.debtFirst, ...getStrategyStyle(DEBT_FIRST_SPLIT_PCT, isStale) },
          { label: text.legend.investFirst, ...getStrategyStyle(INVEST_FIRST_SPLIT_PCT, isStale) },
        ]}
      />
      {status === 'failed' ? (
        <Notice action={{ label: commonText.retry, onPress: restartRun }}>{text.failed}</Notice>
      ) : (
        <Notice title={selection.title}>{selection.outcome}</Notice>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ grid: { marginHorizontal: -6 } });
