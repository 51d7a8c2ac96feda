import { View } from 'react-native';

import { StrategyMarker } from '../../../../components/charts/SeriesMarker';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { TableHeader, TableRow, useShouldStackTable } from '../../../../components/common/Table';
import type { createPercentileTable } from '../../../../reports/uncertaintyRows';

/** Columns share the width in proportion to their longest text, in characters. */
const NAME_COLUMN_FLEX = 13;
const MIN_FIGURE_FLEX = 6;

type PercentileCardProps = { table: ReturnType<typeof createPercentileTable>; isStale: boolean };

export function PercentileCard({ table: { title, columnTitles, rows, note }, isStale }: PercentileCardProps) {
  const figureLengths = rows.flatMap(({ cells }) => cells.slice(1).map((cell) => cell.length));
  const figureFlex = Math.max(MIN_FIGURE_FLEX, ...figureLengths) + 1;
  const columns = columnTitles.map((columnTitle, index) => ({
    title: columnTitle,
    flex: index === 0 ? NAME_COLUMN_FLEX : figureFlex,
  }));
  const isStacked = useShouldStackTable(columns);
  const twoLineColumns = columns.map((column) => ({ ...column, title: column.title.replace(' ', '\n') }));

  return (
    <Card title={title}>
      <View>
        {!isStacked && <TableHeader columns={twoLineColumns} />}
        {rows.map(({ debtSplitPct, cells }) => (
          <TableRow
            key={debtSplitPct}
            columns={columns}
            cells={cells}
            isStacked={isStacked}
            leading={<StrategyMarker debtSplitPct={debtSplitPct} isStale={isStale} />}
            isStale={isStale}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {note}
      </AppText>
    </Card>
  );
}
