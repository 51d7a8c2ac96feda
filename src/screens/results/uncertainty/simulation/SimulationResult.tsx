import { type ReactNode, useState } from 'react';

import { PillSelector } from '../../../../components/common/Selectors';
import { PanelSection, ResultBody } from '../../../../components/results/ResultLayout';
import { DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT } from '../../../../engine';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMoneyBasis } from '../../../../hooks/useMoneyBasis';
import { usePlanAllowances } from '../../../../hooks/useStores';
import { getStrategyName } from '../../../../locales/en/strategies';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import { createPercentileTable, createTailRows } from '../../../../reports/uncertaintyRows';
import { selectUnlockedResults } from '../../../../scenario/strategies';
import type { SimulationRun } from '../../../../scenario/types';
import { TodaysMoneyCard } from '../../TodaysMoneyCard';
import { FanChart } from './FanChart';
import { MedianBelowMeanCard } from './MedianBelowMeanCard';
import { PercentileCard } from './PercentileCard';
import { SimulationHeadline } from './SimulationHeadline';
import { TailsCard } from './TailsCard';

type SimulationResultProps = {
  run: SimulationRun;
  isStale: boolean;
  panelHeader: ReactNode;
  /** Cards below the figures. */
  children: ReactNode;
};

/** A stored run, shown with its own inputs and currency. */
export function SimulationResult({ run, isStale, panelHeader, children }: SimulationResultProps) {
  const formatter = useFormatter(run.content.currency);
  const basis = useMoneyBasis(run.inputs);
  const { maxHybridCount } = usePlanAllowances();
  const [selectedSplitPct, setSelectedSplitPct] = useState<number | null>(null);

  // Empty only while every strategy that is on was added after the run.
  const strategies = selectUnlockedResults(run.result.strategies, run.content.strategies, maxHybridCount);
  const findStrategy = (splitPct: number | null) =>
    strategies.find(({ debtSplitPct }) => debtSplitPct === splitPct);
  const selected = findStrategy(selectedSplitPct) ?? strategies.at(-1);
  const reference = findStrategy(
    selected?.debtSplitPct === DEBT_FIRST_SPLIT_PCT ? INVEST_FIRST_SPLIT_PCT : DEBT_FIRST_SPLIT_PCT,
  );

  // Reversed, so that the default selection is in view however many hybrids there are.
  const strategyOptions = strategies
    .map(({ debtSplitPct }) => ({ value: debtSplitPct, label: getStrategyName(debtSplitPct) }))
    .reverse();

  const panel = (
    <>
      {panelHeader}
      <PanelSection>
        <SimulationHeadline run={run} isStale={isStale} />
      </PanelSection>
      {selected && (
        <FanChart
          inputs={run.inputs}
          strategy={selected}
          reference={reference}
          basis={basis}
          formatter={formatter}
          isStale={isStale}
        >
          <PillSelector
            label={uncertaintyText.fan.selectorLabel}
            options={strategyOptions}
            value={selected.debtSplitPct}
            onChange={setSelectedSplitPct}
          />
        </FanChart>
      )}
    </>
  );

  return (
    <ResultBody panel={panel}>
      {!isStale && <MedianBelowMeanCard run={run} basis={basis} formatter={formatter} />}
      <PercentileCard
        table={createPercentileTable(run, basis, formatter.formatCompactMoney, maxHybridCount)}
        isStale={isStale}
      />
      <TailsCard rows={createTailRows(run, basis, formatter)} basisLabel={basis.label} isStale={isStale} />
      {children}
      <TodaysMoneyCard inflationPct={run.inputs.inflationPct} />
    </ResultBody>
  );
}
