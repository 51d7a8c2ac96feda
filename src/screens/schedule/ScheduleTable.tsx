import { range } from 'd3-array';
import { memo, useMemo, useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { DividedList } from '../../components/common/Rows';
import { SegmentedControl } from '../../components/common/Selectors';
import { type TableColumn, TableHeader } from '../../components/common/Table';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { scheduleText as text } from '../../locales/en/schedule';
import { selectFittingFormat } from '../../reports/fittedAmounts';
import type { createSchedule, ScheduleColumn, ScheduleRow } from '../../reports/scheduleRows';
import { useCardWidth } from '../results/useCardWidth';
import type { RunReport } from '../results/useRunReport';
import { listScheduleViews, type ScheduleViewName } from './scheduleViews';
import { YearRows } from './YearRows';

/** The column titles are repeated after this many years, so that they are never far off screen. */
const YEARS_PER_BLOCK = 10;
/** Widths at normal text size. A period cell holds a chevron and '2027' or '2027–28'. */
const PERIOD_WIDTHS = { calendarYear: 54, splitYear: 80 };
const MIN_FIGURE_WIDTH = 48;
const CHARACTER_WIDTH = 8;
const CELL_GAP = 4;
const MAX_TITLE_LINE_LENGTH = 11;

type ScheduleTableProps = {
  schedule: ReturnType<typeof createSchedule>;
  usedColumns: ScheduleColumn[];
  report: RunReport;
  onSelectMonth(row: ScheduleRow): void;
};

/** Breaks a long title over two lines, so that it never touches the title beside it. */
function wrapLongTitle(column: TableColumn): TableColumn {
  return column.title.length > MAX_TITLE_LINE_LENGTH
    ? { ...column, title: column.title.replace(' ', '\n') }
    : column;
}

export const ScheduleTable = memo(function ScheduleTable(props: ScheduleTableProps) {
  const { schedule, usedColumns, onSelectMonth } = props;
  const { inputs, formatter, moneyBasis, isStale } = props.report;
  const [viewName, setViewName] = useState<ScheduleViewName>('payments');
  const views = listScheduleViews(usedColumns);
  const { name, columns } = views.find((view) => view.name === viewName) ?? views[0];
  const yearlyRows = useMemo(() => schedule.createYearlyRows(), [schedule]);

  const isLargeText = useIsLargeText();
  const tableWidth = useCardWidth();
  const isCalendarYear = inputs.startYearMonth.endsWith('-01');
  const periodWidth = PERIOD_WIDTHS[isCalendarYear ? 'calendarYear' : 'splitYear'];
  const figureWidth = Math.max(MIN_FIGURE_WIDTH, (tableWidth - periodWidth) / columns.length - CELL_GAP);
  // The first month is included because its debt exceeds that of every year's end.
  const formatAmount = selectFittingFormat(
    [...yearlyRows, ...schedule.createMonthlyRows({ firstMonth: 1, lastMonth: 1 })].flatMap((row) =>
      columns.map(({ key }) => row.values[key]),
    ),
    figureWidth / CHARACTER_WIDTH,
    formatter,
  );
  const tableColumns: TableColumn[] = [
    { title: text.year, flex: periodWidth },
    ...columns.map(({ title }) => ({ title, flex: figureWidth })),
  ];
  const unitCaption =
    name === 'balances'
      ? text.balanceCaption(formatter.currency, moneyBasis.isTodaysMoney)
      : text.paidCaption(formatter.currency);

  return (
    <Card>
      <SegmentedControl
        label={text.viewLabel}
        options={views.map((view) => ({ value: view.name, label: text.views[view.name] }))}
        value={name}
        onChange={setViewName}
      />
      <AppText variant="caption" color="textSecondary">
        {[unitCaption, name === 'payments' && text.moneyInNote, text.hint].filter(Boolean).join(' ')}
      </AppText>
      {range(0, yearlyRows.length, YEARS_PER_BLOCK).map((firstIndex) => (
        <DividedList key={firstIndex}>
          {!isLargeText && <TableHeader columns={tableColumns.map(wrapLongTitle)} />}
          {yearlyRows.slice(firstIndex, firstIndex + YEARS_PER_BLOCK).map((row) => (
            <YearRows
              key={row.firstMonth}
              row={row}
              createMonthlyRows={schedule.createMonthlyRows}
              tableColumns={tableColumns}
              formatFigures={({ values }) => columns.map(({ key }) => formatAmount(values[key]))}
              isStale={isStale}
              onSelectMonth={onSelectMonth}
            />
          ))}
        </DividedList>
      ))}
    </Card>
  );
});
