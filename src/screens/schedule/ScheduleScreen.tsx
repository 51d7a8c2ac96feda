import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card, Divider } from '../../components/common/Card';
import { PillSelector } from '../../components/common/Selectors';
import { Sheet } from '../../components/common/Sheet';
import { StatisticRow } from '../../components/common/StatisticRow';
import { ResultHeadline } from '../../components/results/ResultHeadline';
import { DisclaimerLine, PanelSection, ResultBody } from '../../components/results/ResultLayout';
import { calculateProjection } from '../../engine';
import { commonText } from '../../locales/en/common';
import { strategyRowText } from '../../locales/en/resultsReport';
import { scheduleText as text } from '../../locales/en/schedule';
import { getStrategyName } from '../../locales/en/strategies';
import type { ScreenProps } from '../../navigation/types';
import { createSchedule, listUsedColumns, type ScheduleRow } from '../../reports/scheduleRows';
import { createStrategyRows } from '../../reports/strategyRows';
import { RerunPrompt } from '../results/RerunPrompt';
import { RunDetailScreen } from '../results/RunDetailScreen';
import { TodaysMoneyCard } from '../results/TodaysMoneyCard';
import { type RunProps, useRunReport } from '../results/useRunReport';
import { PeriodBreakdown } from './PeriodBreakdown';
import { ScheduleTable } from './ScheduleTable';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>) {
  return <RunDetailScreen scenarioId={route.params.scenarioId} title={text.title} Body={ScheduleBody} />;
}

function ScheduleBody({ detail, run }: RunProps) {
  const report = useRunReport({ detail, run });
  const { inputs, results, moneyBasis, formatter, isStale } = report;
  const [selectedSplitPct, setSelectedSplitPct] = useState<number | null>(null);
  // The row outlasts `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [sheetRow, setSheetRow] = useState<ScheduleRow | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { debtSplitPct } = results.find((result) => result.debtSplitPct === selectedSplitPct) ?? results[0];
  const projection = useMemo(() => calculateProjection(inputs, debtSplitPct), [inputs, debtSplitPct]);
  const schedule = useMemo(
    () => createSchedule(projection, inputs.startYearMonth, moneyBasis),
    [projection, inputs.startYearMonth, moneyBasis],
  );
  const columns = useMemo(() => listUsedColumns([projection]), [projection]);
  const [strategy] = createStrategyRows([projection], inputs, moneyBasis, formatter);
  const totalRow = schedule.createTotalRow();
  const statistics = [
    { label: strategyRowText.debtFree, value: strategy.debtFree.text },
    { label: strategyRowText.totalInterest, value: strategy.totalInterest.text },
    { label: text.columns.invested, value: formatter.formatMoney(totalRow.values.invested) },
  ];
  const horizon = commonText.years(inputs.horizonYears);

  const openSheet = useCallback((row: ScheduleRow) => {
    setSheetRow(row);
    setIsSheetOpen(true);
  }, []);

  const panel = (
    <>
      <PanelSection>
        {isStale && <RerunPrompt detail={detail} />}
        <ResultHeadline
          caption={text.moneyInCaption(horizon)}
          figure={formatter.formatMoney(projection.totalMoneyIn)}
          isStale={isStale}
        >
          {text.sameMoney}
        </ResultHeadline>
      </PanelSection>
      <PillSelector
        label={text.strategyLabel}
        options={results.map(({ debtSplitPct: value }) => ({ value, label: getStrategyName(value) }))}
        value={debtSplitPct}
        onChange={setSelectedSplitPct}
      />
      <PanelSection>
        <StatisticRow statistics={statistics} isStale={isStale} />
      </PanelSection>
    </>
  );

  return (
    <ResultBody panel={panel}>
      <ScheduleTable schedule={schedule} usedColumns={columns} report={report} onSelectMonth={openSheet} />
      <Card title={text.totalsTitle(horizon)} testID="schedule-totals">
        <PeriodBreakdown row={totalRow} usedColumns={columns} report={report} />
        <Divider />
        <AppText variant="caption" color="textSecondary">
          {text.costsNote}
        </AppText>
      </Card>
      <TodaysMoneyCard inflationPct={inputs.inflationPct} note={text.flowsStayAsPaid} />
      {sheetRow && (
        <Sheet
          isOpen={isSheetOpen}
          title={`${strategy.name}, ${sheetRow.label}`}
          onClose={() => setIsSheetOpen(false)}
        >
          <View testID="schedule-month">
            <PeriodBreakdown row={sheetRow} usedColumns={columns} report={report} />
          </View>
          <DisclaimerLine />
        </Sheet>
      )}
    </ResultBody>
  );
}
