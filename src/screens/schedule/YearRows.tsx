import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { type TableColumn, TableRow } from '../../components/common/Table';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { commonText } from '../../locales/en/common';
import type { ScheduleRow } from '../../reports/scheduleRows';

type YearRowsProps = {
  row: ScheduleRow;
  createMonthlyRows(yearlyRow: ScheduleRow): ScheduleRow[];
  tableColumns: TableColumn[];
  formatFigures(row: ScheduleRow): string[];
  isStale: boolean;
  onSelectMonth(row: ScheduleRow): void;
};

const CHEVRON_SIZE = 12;

/** '2027' for twelve months that end in December, and otherwise '2027–28'. */
function formatYears({ yearMonth }: ScheduleRow): string {
  const endYear = yearMonth.slice(0, 4);
  return yearMonth.endsWith('-12') ? endYear : `${Number(endYear) - 1}–${endYear.slice(2)}`;
}

/** One year, which opens to its months. They are computed only while it is open. */
export function YearRows({ row, tableColumns, formatFigures, isStale, ...props }: YearRowsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();

  function renderRow(periodRow: ScheduleRow, isYear: boolean) {
    const monthName = commonText.monthNames[Number(periodRow.yearMonth.slice(5)) - 1];
    const chevron = (
      <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={CHEVRON_SIZE} color="accentText" />
    );
    return (
      <TableRow
        key={periodRow.label}
        columns={tableColumns}
        cells={[isYear ? formatYears(periodRow) : monthName, ...formatFigures(periodRow)]}
        firstCellLabel={periodRow.label}
        leading={isYear ? chevron : <View style={styles.indent} />}
        isExpanded={isYear ? isOpen : undefined}
        isHighlighted={isYear && isOpen}
        isStale={isStale}
        isStacked={isLargeText}
        onPress={() => (isYear ? setIsOpen(!isOpen) : props.onSelectMonth(periodRow))}
      />
    );
  }

  return (
    <View>
      {renderRow(row, true)}
      {isOpen && props.createMonthlyRows(row).map((monthlyRow) => renderRow(monthlyRow, false))}
    </View>
  );
}

const styles = StyleSheet.create({ indent: { width: CHEVRON_SIZE } });
