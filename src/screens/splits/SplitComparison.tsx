import { useCallback, useState } from 'react';

import { LoadingState } from '../../components/common/EmptyState';
import { PanelSection, ResultBody } from '../../components/results/ResultLayout';
import { calculateProjectionsInChunks, type RunOptions } from '../../engine';
import { useChunkedRun } from '../../hooks/useChunkedRun';
import { useFormatter } from '../../hooks/useFormatter';
import { useMoneyBasis } from '../../hooks/useMoneyBasis';
import { usePlanAllowances } from '../../hooks/useStores';
import { isRunStale } from '../../scenario/runs';
import { DEFAULT_SIMULATION_COUNT } from '../../stores/simulationStore';
import { RerunPrompt } from '../results/RerunPrompt';
import { TodaysMoneyCard } from '../results/TodaysMoneyCard';
import type { RunProps } from '../results/useRunReport';
import { RangesCard } from './RangesCard';
import { SplitActions } from './SplitActions';
import { listComparedSplits } from './splitChanges';
import { SplitHeadline } from './SplitHeadline';
import { createSplitRows } from './splitRows';
import { SplitSlider } from './SplitSlider';
import { SplitsTable } from './SplitsTable';

const EVEN_SPLIT_PCT = 50;

/** Every split on the inputs of `run`. Give it `run.inputsHash` as its key. */
export function SplitComparison({ detail, run }: RunProps) {
  const { strategies } = detail.content;
  // Saving a split replaces `run` with an equal one. These keep their identity, so nothing is recalculated.
  const [inputs] = useState(run.inputs);
  const [splitsPct] = useState(() => listComparedSplits(strategies));
  const [selectedSplitPct, setSelectedSplitPct] = useState(strategies.hybridSplitsPct[0] ?? EVEN_SPLIT_PCT);

  const { maxHybridCount, canSimulate } = usePlanAllowances();
  const formatter = useFormatter(run.content.currency);
  const basis = useMoneyBasis(inputs);
  const { result: projections } = useChunkedRun(
    useCallback(
      (options: RunOptions) => calculateProjectionsInChunks(inputs, splitsPct, options),
      [inputs, splitsPct],
    ),
  );
  if (!projections) return <ResultBody panel={<LoadingState />}>{null}</ResultBody>;

  const isStale = isRunStale(detail, run);
  const rows = createSplitRows(projections, strategies, maxHybridCount, basis);
  const selectedRow = rows[splitsPct.indexOf(selectedSplitPct)];
  const display = { inputs, basis, formatter, isStale };
  const selection = { selectedSplitPct, onSelect: setSelectedSplitPct };

  const panel = (
    <PanelSection>
      {isStale && <RerunPrompt detail={detail} />}
      <SplitHeadline {...display} figures={selectedRow.figures} />
      <SplitSlider {...display} {...selection} isLocked={selectedRow.figures === null} />
      <SplitActions detail={detail} row={selectedRow} />
    </PanelSection>
  );

  return (
    <ResultBody panel={panel}>
      <SplitsTable {...display} {...selection} rows={rows} />
      {!isStale && (
        <RangesCard
          {...display}
          {...selection}
          splitsPct={splitsPct}
          seed={run.inputsHash}
          simulationCount={detail.simulation?.result.simulationCount ?? DEFAULT_SIMULATION_COUNT}
          isLocked={!canSimulate}
        />
      )}
      <TodaysMoneyCard inflationPct={inputs.inflationPct} />
    </ResultBody>
  );
}
