import { memo, useMemo } from 'react';

import { PanelSection, ResultBody } from '../../../components/results/ResultLayout';
import { resultsText as text } from '../../../locales/en/results';
import { createHeadlineText } from '../../../reports/headlineText';
import { calculateSavingsBaseline, createStrategyNotes } from '../../../reports/strategyNotes';
import { createStrategyRows } from '../../../reports/strategyRows';
import { RerunPrompt } from '../RerunPrompt';
import { StrategyHeadline } from '../StrategyHeadline';
import { TodaysMoneyCard } from '../TodaysMoneyCard';
import { type RunProps, type RunReport, useRunReport } from '../useRunReport';
import { BasisCard } from './BasisCard';
import { BreakEvenCard } from './BreakEvenCard';
import { CurrentLawLine } from './CurrentLawLine';
import { DetailLinks } from './DetailLinks';
import { InterestAndGainsCard } from './InterestAndGainsCard';
import { MoreStrategiesRow } from './MoreStrategiesRow';
import { ResultChart } from './ResultChart';
import { StrategyCard } from './StrategyCard';
import { TrialBar } from './TrialBar';
import { useReturnTrial } from './useReturnTrial';

type SectionProps = RunProps & { report: RunReport };

export function DeterministicTab({ detail, run }: RunProps) {
  const savedReport = useRunReport({ detail, run });
  const { report, isTrial, returnPct, tryReturn, resetTrial } = useReturnTrial(savedReport);
  const savedReturn = savedReport.formatter.formatPercent(run.inputs.investment.expectedReturnPct);

  return (
    <>
      <ResultBody panel={<SummaryPanel detail={detail} run={run} report={report} />}>
        <BreakEvenCard report={savedReport} returnPct={returnPct} onTryReturn={tryReturn} />
        <FigureCards detail={detail} run={run} report={report} />
        <DetailLinks
          scenarioId={detail.id}
          note={isTrial ? text.trial.savedReturn(savedReturn) : undefined}
        />
      </ResultBody>
      {isTrial && <TrialBar detail={detail} report={report} onReset={resetTrial} />}
    </>
  );
}

// Both sections are memoised, so a slider step renders them only in the deferred pass.
const SummaryPanel = memo(function SummaryPanel({ detail, run, report }: SectionProps) {
  const { results, inputs, moneyBasis, formatter, isStale } = report;
  return (
    <>
      <PanelSection>
        {isStale && <RerunPrompt detail={detail} />}
        <StrategyHeadline
          headline={createHeadlineText(results, inputs, moneyBasis, formatter)}
          isStale={isStale}
        />
        <CurrentLawLine detail={detail} run={run} report={report} />
      </PanelSection>
      <ResultChart report={report} />
    </>
  );
});

const FigureCards = memo(function FigureCards({ detail, run, report }: SectionProps) {
  const { results, inputs, moneyBasis, formatter } = report;
  const baseline = useMemo(() => calculateSavingsBaseline(run.inputs), [run.inputs]);
  return (
    <>
      <TodaysMoneyCard inflationPct={inputs.inflationPct} note={text.totalsStayAsPaid} />
      {createStrategyRows(results, inputs, moneyBasis, formatter).map((row, index) => (
        <StrategyCard
          key={row.debtSplitPct}
          row={row}
          notes={createStrategyNotes(results[index], { ...report, baseline })}
          report={report}
        />
      ))}
      <MoreStrategiesRow
        scenarioId={detail.id}
        shownCount={results.length}
        lockedCount={run.strategies.length - results.length}
      />
      <InterestAndGainsCard report={report} />
      <BasisCard report={report} />
    </>
  );
});
