import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Button } from '../../../components/common/Button';
import { PanelSection, ResultBody } from '../../../components/results/ResultLayout';
import { resultsText as text } from '../../../locales/en/results';
import { createHeadlineText, lacksSpareCash } from '../../../reports/headlineText';
import { RerunPrompt } from '../RerunPrompt';
import { StrategyHeadline } from '../StrategyHeadline';
import { TodaysMoneyCard } from '../TodaysMoneyCard';
import { type RunProps, type RunReport, useRunReport } from '../useRunReport';
import { BasisCard } from './BasisCard';
import { BreakEvenCard } from './BreakEvenCard';
import { CurrentLawLine } from './CurrentLawLine';
import { DetailLinks } from './DetailLinks';
import { GrowOnlyView } from './GrowOnlyView';
import { InterestAndGainsCard } from './InterestAndGainsCard';
import { MoreStrategiesRow } from './MoreStrategiesRow';
import { ResultChart } from './ResultChart';
import { StrategyCards } from './StrategyCards';
import { TrialBar } from './TrialBar';
import { useReturnTrial } from './useReturnTrial';

type SectionProps = RunProps & { report: RunReport };

export function DeterministicTab({ detail, run }: RunProps) {
  const savedReport = useRunReport({ detail, run });
  const { report, isTrial, returnPct, tryReturn, resetTrial } = useReturnTrial(savedReport);
  const savedReturn = savedReport.formatter.formatPercent(run.inputs.investment.expectedReturnPct);

  return (
    <>
      <ResultBody panel={<SummaryPanel detail={detail} run={run} report={report} isTrial={isTrial} />}>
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
const SummaryPanel = memo(function SummaryPanel({
  detail,
  run,
  report,
  isTrial,
}: SectionProps & { isTrial: boolean }) {
  const navigation = useNavigation();
  const { results, inputs, moneyBasis, formatter, isStale } = report;
  return (
    <>
      <GrowOnlyView isActive={isTrial}>
        <PanelSection>
          {isStale && <RerunPrompt detail={detail} />}
          <StrategyHeadline
            headline={createHeadlineText(results, inputs, moneyBasis, formatter)}
            isStale={isStale}
          />
          {lacksSpareCash(inputs) && !isStale && (
            <Button
              label={text.addSpareCash}
              variant="secondary"
              icon="add"
              isCompact
              onPress={() => navigation.navigate('Editor', { scenarioId: detail.id })}
            />
          )}
          <CurrentLawLine detail={detail} run={run} report={report} />
        </PanelSection>
      </GrowOnlyView>
      <ResultChart report={report} />
    </>
  );
});

const FigureCards = memo(function FigureCards({ detail, run, report }: SectionProps) {
  const { results, inputs } = report;
  return (
    <>
      <TodaysMoneyCard inflationPct={inputs.inflationPct} note={text.totalsStayAsPaid} />
      <StrategyCards report={report} savedInputs={run.inputs} />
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
