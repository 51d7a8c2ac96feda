import { useMemo, useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { SegmentedControl } from '../../components/common/Selectors';
import { PanelSection, ResultBody } from '../../components/results/ResultLayout';
import { calculateEndNetWorth, DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT } from '../../engine';
import { sensitivityText as text } from '../../locales/en/sensitivity';
import type { ScreenProps } from '../../navigation/types';
import { createHeadlineText } from '../../reports/headlineText';
import {
  COLUMN_AXES,
  type ColumnAxis,
  createSensitivityAxes,
  doesTaxRateMatter,
} from '../../reports/sensitivityAxes';
import type { ScenarioContent } from '../../scenario/types';
import { RerunPrompt } from '../results/RerunPrompt';
import { RunDetailScreen } from '../results/RunDetailScreen';
import { StrategyHeadline } from '../results/StrategyHeadline';
import { TodaysMoneyCard } from '../results/TodaysMoneyCard';
import { useCardWidth } from '../results/useCardWidth';
import { type RunProps, useRunReport } from '../results/useRunReport';
import { SensitivityCard } from './SensitivityCard';

/** Below this card width, five columns of figures do not fit. */
const MIN_FIVE_COLUMN_WIDTH = 290;

export function SensitivityScreen({ route }: ScreenProps<'Sensitivity'>) {
  return <RunDetailScreen scenarioId={route.params.scenarioId} title={text.title} Body={SensitivityBody} />;
}

function listNotes({ loan, tax }: ScenarioContent, columnAxis: ColumnAxis, isTaxRelevant: boolean): string[] {
  const { notes } = text;
  if (columnAxis === 'loanRate')
    return loan.rateChanges.length > 0 ? [notes.loanRate, notes.rateChanges] : [notes.loanRate];
  if (!isTaxRelevant) return [notes.taxHasNoEffect];
  return [tax.bandId === null ? notes.typedTaxRate : notes.taxBands];
}

function SensitivityBody({ detail, run }: RunProps) {
  const report = useRunReport({ detail, run });
  const { inputs, moneyBasis, formatter, isStale } = report;
  const columnCount = useCardWidth() < MIN_FIVE_COLUMN_WIDTH ? 3 : 5;
  const isTaxRelevant = doesTaxRateMatter(run.content, columnCount);
  const [columnAxis, setColumnAxis] = useState<ColumnAxis>(isTaxRelevant ? 'taxRate' : 'loanRate');

  const axes = useMemo(
    () => createSensitivityAxes(run.content, columnAxis, columnCount),
    [run.content, columnAxis, columnCount],
  );
  // The grid compares these two strategies whichever ones the scenario has on.
  const ownResults = useMemo(
    () =>
      [DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT].map((debtSplitPct) => ({
        debtSplitPct,
        endNetWorth: calculateEndNetWorth(inputs, debtSplitPct),
      })),
    [inputs],
  );

  const panel = (
    <PanelSection>
      {isStale && <RerunPrompt detail={detail} />}
      <StrategyHeadline
        headline={createHeadlineText(ownResults, inputs, moneyBasis, formatter)}
        isStale={isStale}
      />
      <SegmentedControl
        label={text.axisLabel}
        options={COLUMN_AXES.map((value) => ({ value, label: text.axes[value] }))}
        value={columnAxis}
        onChange={setColumnAxis}
      />
    </PanelSection>
  );

  return (
    <ResultBody panel={panel}>
      <SensitivityCard
        key={`${run.inputsHash}-${columnAxis}-${columnCount}`}
        axes={axes}
        columnAxis={columnAxis}
        report={report}
      >
        <AppText variant="caption" color="textSecondary">
          {[text.tapHint, text.notes.returns, ...listNotes(run.content, columnAxis, isTaxRelevant)].join(' ')}
        </AppText>
      </SensitivityCard>
      <TodaysMoneyCard inflationPct={inputs.inflationPct} />
    </ResultBody>
  );
}
