import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StrategyMarker } from '../../components/charts/SeriesMarker';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { TableHeader, TableRow, useShouldStackTable } from '../../components/common/Table';
import { splitsText } from '../../locales/en/splits';
import { formatModelMonth } from '../../reports/timeAxis';
import { isDisplayedTie } from '../../scenario/headline';
import { LockedSplitRow } from './LockedSplitRow';
import type { SplitFigures, SplitRow } from './splitRows';
import type { DisplayProps, SelectionProps } from './types';

/** The window width that the other columns and the margins take, and that of a character of net worth. */
const RESERVED_WIDTH = 260;
const CHARACTER_WIDTH = 8;
/** Columns share the width in proportion to their longest text, in characters. */
const MIN_COLUMN_FLEX = 7.5;

export function SplitsTable(props: DisplayProps & SelectionProps & { rows: SplitRow[] }) {
  const { rows, inputs, basis, formatter, isStale, selectedSplitPct, onSelect } = props;
  const { width, fontScale } = useWindowDimensions();
  const text = splitsText.table;

  const maxAmountLength = (width / fontScale - RESERVED_WIDTH) / CHARACTER_WIDTH;
  const fitsWholeAmounts = rows.every(
    ({ figures }) => !figures || formatter.formatMoney(figures.endNetWorth).length <= maxAmountLength,
  );
  const formatNetWorth = fitsWholeAmounts ? formatter.formatMoney : formatter.formatCompactMoney;

  const highestRows = rows.filter(({ figures }) =>
    isDisplayedTie(figures?.differenceFromHighest ?? Infinity),
  );
  const highestLabel = highestRows.length > 1 ? text.tie : text.highest;

  function formatDebtFreeDate(debtFreeMonth: number | null): string {
    if (debtFreeMonth === null) return text.afterHorizon;
    return debtFreeMonth === 0 ? text.noDebt : formatModelMonth(inputs.startYearMonth, debtFreeMonth);
  }

  function formatFigures({ debtFreeMonth, endNetWorth, differenceFromHighest }: SplitFigures): string[] {
    const cells = [formatDebtFreeDate(debtFreeMonth), formatNetWorth(endNetWorth)];
    if (differenceFromHighest === null) return cells;
    return [
      ...cells,
      isDisplayedTie(differenceFromHighest)
        ? highestLabel
        : formatter.formatCompactMoney(differenceFromHighest),
    ];
  }

  const cellsByRow = rows.map(({ debtSplitPct, figures }) => [
    formatter.formatPercent(debtSplitPct),
    ...(figures ? formatFigures(figures) : []),
  ]);
  const hasLockedRows = rows.some(({ figures }) => !figures);
  const titles = [text.split, text.debtFree, text.netWorth, ...(hasLockedRows ? [] : [text.difference])];
  const columns = titles.map((title, index) => ({
    title,
    flex: Math.max(MIN_COLUMN_FLEX, ...cellsByRow.map((cells) => cells[index]?.length ?? 0)),
  }));
  const isStacked = useShouldStackTable(columns);

  return (
    <Card style={styles.card}>
      <View>
        <TableHeader columns={isStacked ? columns.slice(0, 1) : columns} />
        {rows.map(({ debtSplitPct, figures, isInScenario }, rowIndex) => {
          const cells = cellsByRow[rowIndex];
          const rowProps = { columns, isHighlighted: debtSplitPct === selectedSplitPct };
          if (!figures) return <LockedSplitRow key={debtSplitPct} {...rowProps} share={cells[0]} />;
          return (
            <TableRow
              key={debtSplitPct}
              {...rowProps}
              cells={cells}
              isStacked={isStacked}
              leading={
                <View style={styles.marker}>
                  {isInScenario && <StrategyMarker debtSplitPct={debtSplitPct} isStale={isStale} />}
                </View>
              }
              isStale={isStale}
              onPress={() => onSelect(debtSplitPct)}
            />
          );
        })}
      </View>
      <AppText variant="caption" color="textSecondary">
        {text.note(basis.label)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 14, paddingTop: 12 }, marker: { width: 10 } });
