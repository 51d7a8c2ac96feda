import { StyleSheet, View } from 'react-native';

import { StrategyMarker } from '../../../components/charts/SeriesMarker';
import { AppText, FigureText } from '../../../components/common/AppText';
import { Card, Divider } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { ValueRow } from '../../../components/common/Rows';
import { StatisticRow } from '../../../components/common/StatisticRow';
import { resultsText } from '../../../locales/en/results';
import { strategyRowText } from '../../../locales/en/resultsReport';
import type { StrategyNote, StrategyNoteKind } from '../../../reports/strategyNotes';
import type { StrategyRow } from '../../../reports/strategyRows';
import { layoutStyles } from '../../../styles/theme';
import type { RunReport } from '../useRunReport';
import { IconNote } from './IconNote';

const text = resultsText.card;

const NOTE_ICONS: Record<StrategyNoteKind, IconName> = {
  savings: 'time-outline',
  clearable: 'flag-outline',
  remainingDebt: 'hourglass-outline',
  portfolioParts: 'pie-chart-outline',
  fullyOffset: 'swap-horizontal-outline',
  idleCash: 'pause-circle-outline',
  capDiverted: 'return-down-forward-outline',
};

type StrategyCardProps = {
  row: StrategyRow;
  notes: StrategyNote[];
  report: RunReport;
  /** Puts each statistic on its own line. */
  isStacked: boolean;
};

export function StrategyCard({ row, notes, isStacked, report: { moneyBasis, isStale } }: StrategyCardProps) {
  const { isTodaysMoney, endMonthLabel } = moneyBasis;
  const statistics = [
    { label: strategyRowText.debtFree, value: row.debtFree.text },
    {
      label: isTodaysMoney ? text.interestAsPaid : strategyRowText.totalInterest,
      value: row.totalInterest.text,
    },
    { label: strategyRowText.portfolio, value: row.portfolio.text },
  ];

  return (
    <Card testID={`strategy-card-${row.debtSplitPct}`}>
      <View style={layoutStyles.spreadRow}>
        <View style={layoutStyles.row}>
          <StrategyMarker debtSplitPct={row.debtSplitPct} isStale={isStale} />
          <AppText variant="heading" role="heading">
            {row.name}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {row.difference.text}
        </AppText>
      </View>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {isTodaysMoney ? text.todaysNetWorthCaption : text.netWorthCaption(endMonthLabel)}
        </AppText>
        <FigureText variant="amount" color={isStale ? 'textSecondary' : 'textPrimary'}>
          {row.netWorth.text}
        </FigureText>
      </View>
      <Divider />
      {isStacked ? (
        <View style={styles.lines}>
          {statistics.map((statistic) => (
            <ValueRow key={statistic.label} {...statistic} isStale={isStale} />
          ))}
        </View>
      ) : (
        <StatisticRow statistics={statistics} isStale={isStale} />
      )}
      {notes.length > 0 && (
        <>
          <Divider />
          <View style={styles.lines}>
            {notes.map((note) => (
              <IconNote key={note.kind} icon={NOTE_ICONS[note.kind]} text={note.text} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { gap: 8 } });
