import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { ValueRow } from '../../components/common/Rows';
import { scheduleText } from '../../locales/en/schedule';
import type { ScheduleColumn, ScheduleColumnKey, ScheduleRow } from '../../reports/scheduleRows';
import { formatYearMonth } from '../../utils/dates';
import type { RunReport } from '../results/useRunReport';
import { selectColumns } from './scheduleViews';

const text = scheduleText.groups;

type PeriodBreakdownProps = { row: ScheduleRow; usedColumns: ScheduleColumn[]; report: RunReport };

/** Every figure of one row, in full. The first two groups have the same sum. */
export function PeriodBreakdown({ row, usedColumns, report }: PeriodBreakdownProps) {
  const { formatter, moneyBasis, isStale } = report;
  const groups: [title: string, keys: ScheduleColumnKey[]][] = [
    [text.sources, ['moneyIn', 'taxSaved']],
    [text.uses, ['repayment', 'extraPayment', 'offsetChange', 'releasedToCash', 'invested']],
    [text.costs, ['interest', 'incomeTax']],
    [
      text.balances(formatYearMonth(row.yearMonth), moneyBasis.isTodaysMoney),
      ['debt', 'portfolio', 'netWorth'],
    ],
  ];

  return (
    <View style={styles.groups}>
      {groups.map(([groupTitle, keys]) => (
        <View key={groupTitle} style={styles.group}>
          <AppText variant="labelStrong" role="heading">
            {groupTitle}
          </AppText>
          {selectColumns(usedColumns, keys).map(({ key, title }) => (
            <ValueRow
              key={key}
              label={title}
              value={formatter.formatMoney(row.values[key])}
              isStale={isStale}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ groups: { gap: 16 }, group: { gap: 6 } });
